import { DAY_MS } from "../../../time/instant";

/** Two items can match if their keys are equal and their intervals, which include both ends, overlap. */
export interface KeyedInterval {
  key: string;
  startMs: number;
  endMs: number;
}

export function appendToIndex<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key);
  if (values) values.push(value);
  else index.set(key, [value]);
}

/** One bucket per key and UTC day keeps a lookup short, however often the key recurs. */
function listBucketKeys({ key, startMs, endMs }: KeyedInterval): string[] {
  const bucketKeys: string[] = [];
  for (let epochDay = Math.floor(startMs / DAY_MS); epochDay * DAY_MS <= endMs; epochDay += 1) {
    bucketKeys.push(`${key} ${epochDay}`);
  }
  return bucketKeys;
}

/**
 * Pairs `items` with `knownItems` one to one, largest overlap first, and returns the known ID of each paired item.
 * The earlier of `knownItems` wins a tie.
 */
export function matchByOverlap<Item>(
  knownItems: (Item & { id: string })[],
  items: Item[],
  getInterval: (item: Item) => KeyedInterval,
): Map<Item, string> {
  if (knownItems.length === 0 || items.length === 0) return new Map();

  const buckets = new Map<string, { id: string; interval: KeyedInterval }[]>();
  for (const knownItem of knownItems) {
    const entry = { id: knownItem.id, interval: getInterval(knownItem) };
    for (const bucketKey of listBucketKeys(entry.interval)) appendToIndex(buckets, bucketKey, entry);
  }

  const candidates: { item: Item; id: string; overlapMs: number }[] = [];
  for (const item of items) {
    const itemInterval = getInterval(item);
    for (const { id, interval } of listBucketKeys(itemInterval).flatMap((bucketKey) => buckets.get(bucketKey) ?? [])) {
      const overlapMs = Math.min(interval.endMs, itemInterval.endMs) - Math.max(interval.startMs, itemInterval.startMs);
      if (overlapMs >= 0) candidates.push({ item, id, overlapMs });
    }
  }

  const idsByItem = new Map<Item, string>();
  const claimedIds = new Set<string>();
  for (const { item, id } of candidates.sort((a, b) => b.overlapMs - a.overlapMs)) {
    if (idsByItem.has(item) || claimedIds.has(id)) continue;
    idsByItem.set(item, id);
    claimedIds.add(id);
  }
  return idsByItem;
}

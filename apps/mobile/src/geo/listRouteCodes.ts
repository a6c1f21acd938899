/** Returns the airports of `legs` in order. A connection appears once, and a ground transfer as both airports. */
export function listRouteCodes(legs: { from: string; to: string }[]): string[] {
  return legs.flatMap(({ from, to }) => [from, to]).filter((code, index, codes) => code !== codes[index - 1]);
}

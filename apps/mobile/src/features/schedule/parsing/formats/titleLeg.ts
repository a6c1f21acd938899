import type { NormalizedEvent, Row } from "../rows";

const TITLE_PATTERN =
  /^(?<deadhead>(?:DH|DD|D|O) )?(?<carrier>[A-Z][A-Z\d]|\d[A-Z]) ?(?<number>\d{1,4})[ :|]+(?<from>[A-Z]{3}) ?- ?(?<to>[A-Z]{3})\b/;

/**
 * Flight and route in the title. The event runs from departure to arrival.
 *
 *     UA1862 IAH-SLC
 */
export function extractTitleLeg(event: NormalizedEvent): Row[] {
  const { deadhead, carrier, number, from, to } = TITLE_PATTERN.exec(event.title.toUpperCase())?.groups ?? {};
  if (!from || !to) return [];

  return [
    {
      type: "leg",
      flight: `${carrier}${Number(number)}`,
      from,
      to,
      departure: { epochMs: event.startMs },
      arrival: { epochMs: event.endMs },
      isDeadhead: Boolean(deadhead),
    },
  ];
}

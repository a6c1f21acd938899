const TIME_PATTERN = /^(?<hour>\d{1,2}?)[:.h]?(?<minute>[0-5]\d)?(?:(?<meridiem>[ap])\.?m?\.?)?$/;

/** Reads a time as people type it: "06:30", "0630", "6.30", "6h30", "7" or "6:30 p.m.". */
export function parseMinuteOfDay(text: string): number | undefined {
  const groups = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ""))?.groups;
  const hour = Number(groups?.hour);
  if (!groups || hour > (groups.meridiem ? 12 : 23)) return undefined;

  const hourOfDay = groups.meridiem ? (hour % 12) + (groups.meridiem === "p" ? 12 : 0) : hour;
  return hourOfDay * 60 + Number(groups.minute ?? 0);
}

import type { Hotel } from "./rows";

const MAX_LINE_LENGTH = 200;
const PHONE_LINE_PATTERN = /^[+(\d][\d ()./-]{5,24}\d$/;
/** A colon, a phone number, or both, at the end of a line. */
const NAME_SUFFIX_PATTERN = /(?: ?[:,] ?| )(?<phone>[+(\d][\d ()./-]{7,24}\d(?: ?(?:x|ext\.?) ?\d{1,5})?)$| ?:$/i;

/** `lines` starts with the hotel's name. The phone number ends that line or is one of the later `lines`. */
export function parseHotel([firstLine = "", ...laterLines]: string[]): Hotel | undefined {
  if (firstLine.length > MAX_LINE_LENGTH || PHONE_LINE_PATTERN.test(firstLine)) return undefined;

  const suffix = NAME_SUFFIX_PATTERN.exec(firstLine);
  const name = firstLine.slice(0, suffix?.index);
  if (!name) return undefined;

  const phone = suffix?.groups?.phone ?? laterLines.find((line) => PHONE_LINE_PATTERN.test(line));
  return phone ? { name, phone } : { name };
}

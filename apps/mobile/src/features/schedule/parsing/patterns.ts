// Pattern fragments that the formats share. They match the normalized text that `NormalizedEvent` describes.

export type Groups = Partial<Record<string, string>>;

export const DEADHEAD_WORDS = "DEADHEAD|POSITIONING|PAX|MEP|DHD|DH|DD";

/** An optional deadhead marker and its separator: "DH ", "(DH) ", "D ", "DEADHEAD:". */
export const MARKER = String.raw`(?:[(\[]?(?<marker>${DEADHEAD_WORDS}|D|O)[)\] :-]{1,2})?`;

/** "DL1234", "LH 098", "G74418", "EZY8347" or "2318". */
export const FLIGHT = String.raw`(?<flight>(?:[A-Z]{3}|[A-Z][A-Z\d] ?|\d[A-Z] ?)?\d{1,4}[A-Z]?)`;

/** Two IATA or ICAO codes: "ATL-DEN" or "EDDH-LEPA". */
export const ROUTE = String.raw`(?<from>[A-Z]{3,4})-(?<to>[A-Z]{3,4})\b`;

/** "0705", "07:05" or "7:05 AM". */
export const TIME = String.raw`(?:\d{4}|\d\d?:\d\d(?: ?[AP]M\b)?)`;

export const WEEKDAY = "(?<weekday>SU|MO|TU|WE|TH|FR|SA)";

/** Local block times: "0705-0812" or "07:05L-08:12L". */
export const LOCAL_TIMES = `(?<departure>${TIME})L?-(?<arrival>${TIME})L?`;

/** UTC block times: "1305Z-1412Z". */
export const UTC_TIMES = `(?<departure>${TIME})Z-(?<arrival>${TIME})Z`;

/** A template tag that compiles its raw text into a pattern in which `^` and `$` match at each line. */
export function compilePattern(template: TemplateStringsArray, ...fragments: string[]): RegExp {
  return new RegExp(String.raw(template, ...fragments), "m");
}

export function matchGroups(pattern: RegExp, text: string): Groups | undefined {
  return pattern.exec(text)?.groups;
}

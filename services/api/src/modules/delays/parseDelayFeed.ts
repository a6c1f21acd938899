import { XMLParser, XMLValidator } from "fast-xml-parser";

import { parseDurationMinutes, parseEndTime, parseUpdateTime } from "./parseFeedTimes.ts";
import type { DelayProgram } from "./schemas.ts";

export interface DelaySnapshot {
  updatedAt: string;
  delayPrograms: DelayProgram[];
}

const ROOT_ELEMENT = "AIRPORT_STATUS_INFORMATION";

const PROGRAM_ELEMENTS = [
  { type: "ground_stop", path: ["Delay_type", "Ground_Stop_List", "Program"] },
  { type: "ground_delay", path: ["Delay_type", "Ground_Delay_List", "Ground_Delay"] },
] as const;

/** The authority's airport identifiers that differ from the IATA code. */
const IATA_CODES: Record<string, string> = {
  BBG: "BKG",
  CRQ: "CLD",
  GPI: "FCA",
  GSN: "SPN",
  HXD: "HHH",
  IWA: "AZA",
  JQF: "USA",
  NYL: "YUM",
  SAW: "MQT",
  SGJ: "UST",
  UNV: "SCE",
};

// Any element can repeat, so all are parsed as arrays.
const parser = new XMLParser({ isArray: () => true, parseTagValue: false });

function selectElements(element: unknown, [name, ...remainingPath]: readonly string[]): unknown[] {
  if (name === undefined) return [element];
  if (typeof element !== "object" || element === null) return [];

  const children = (element as Record<string, unknown[]>)[name] ?? [];
  return children.flatMap((child) => selectElements(child, remainingPath));
}

/** Returns the text of the first child called `name` with single spaces, or "" if there is none. */
function getChildText(element: unknown, name: string): string {
  const [child] = selectElements(element, [name]);
  return typeof child === "string" ? child.replace(/\s+/g, " ") : "";
}

function parseProgram(element: unknown, type: DelayProgram["type"], updatedAt: string): DelayProgram {
  const identifier = getChildText(element, "ARPT").toUpperCase();
  return {
    airport: IATA_CODES[identifier] ?? identifier,
    type,
    reason: getChildText(element, "Reason") || null,
    endAt: parseEndTime(getChildText(element, "End_Time"), updatedAt),
    averageDelayMinutes: parseDurationMinutes(getChildText(element, "Avg")),
  };
}

/** Keeps one program per airport and type: the one that ends last. */
function removeDuplicates(programs: DelayProgram[]): DelayProgram[] {
  const programsByKey = new Map<string, DelayProgram>();
  for (const program of programs) {
    const key = `${program.airport}:${program.type}`;
    const previous = programsByKey.get(key);
    if (!previous || (program.endAt ?? "") > (previous.endAt ?? "")) programsByKey.set(key, program);
  }
  return [...programsByKey.values()];
}

/** Parses the authority's airport status XML. Throws on a malformed document. */
export function parseDelayFeed(xml: string): DelaySnapshot {
  // The parser alone accepts a truncated document, and the validator alone accepts an HTML page.
  const validation = XMLValidator.validate(xml);
  if (validation !== true) throw new Error(`The delay feed is not well-formed XML: ${validation.err.msg}`);
  const [root] = selectElements(parser.parse(xml), [ROOT_ELEMENT]);
  if (root === undefined) throw new Error(`The delay feed's root element is not ${ROOT_ELEMENT}`);

  const updatedAt = parseUpdateTime(getChildText(root, "Update_Time"));
  const programs = PROGRAM_ELEMENTS.flatMap(({ type, path }) =>
    selectElements(root, path).map((element) => parseProgram(element, type, updatedAt)),
  );
  return { updatedAt, delayPrograms: removeDuplicates(programs.filter(({ airport }) => /^\w+$/.test(airport))) };
}

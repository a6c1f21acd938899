import { normalizeText } from "../format/text";

/** Lower is better. */
export const MATCH_RANKS = { code: -1, exact: 0, prefix: 1, wordPrefixes: 2, substring: 3 };

const MIN_SUBSTRING_LENGTH = 3;

/** Letters that Unicode does not decompose into a base letter and an accent, and marks that act as apostrophes. */
const TRANSLITERATIONS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
  "\u02bb": "",
  "\u2018": "",
};

const ABBREVIATIONS = new Map(Object.entries({ saint: "st", sankt: "st", sainte: "ste", fort: "ft", mount: "mt" }));
const EXPANSIONS = new Map(Object.entries({ st: "saint", ste: "sainte", ft: "fort", mt: "mount" }));

const TRANSLITERATION_PATTERN = new RegExp(`[${Object.keys(TRANSLITERATIONS).join("")}]`, "g");

/** The spellings of a name, in two forms that `includes` can search. */
export interface SearchKey {
  /** " st louis saint louis" */
  spaced: string;
  /** "|stlouis|saintlouis|" */
  compact: string;
}

/** Returns one of `MATCH_RANKS`, or undefined if the name does not match. */
type NameMatcher = (key: SearchKey) => number | undefined;

export function normalizeName(name: string): string {
  const lowercaseName = name.toLowerCase();
  // Most names are plain ASCII words, and Unicode normalization would dominate the first search.
  if (/^[a-z]+(?: [a-z]+)*$/.test(lowercaseName)) return lowercaseName;
  return normalizeText(lowercaseName.replace(TRANSLITERATION_PATTERN, (letter) => TRANSLITERATIONS[letter] ?? letter));
}

export function createSearchKey(name: string): SearchKey {
  const literal = normalizeName(name);
  if (!literal.includes(" ")) return { spaced: ` ${literal}`, compact: `|${literal}|` };

  const spellings = [literal];
  const words = literal.split(" ");
  for (const replacements of [ABBREVIATIONS, EXPANSIONS]) {
    if (words.some((word) => replacements.has(word))) {
      spellings.push(words.map((word) => replacements.get(word) ?? word).join(" "));
    }
  }
  return { spaced: ` ${spellings.join(" ")}`, compact: `|${spellings.join("|").replaceAll(" ", "")}|` };
}

/** Matches names against `query`, ignoring case, accents, punctuation and spacing. A blank `query` matches nothing. */
export function createNameMatcher(query: string): NameMatcher {
  const words = normalizeName(query).split(" ");
  const firstWord = words[0];
  const compactQuery = words.join("");

  return ({ spaced, compact }) => {
    if (!firstWord || !compact.includes(firstWord)) return undefined;
    if (compact.includes(`|${compactQuery}|`)) return MATCH_RANKS.exact;
    if (compact.includes(`|${compactQuery}`)) return MATCH_RANKS.prefix;
    if (words.every((word) => spaced.includes(` ${word}`))) return MATCH_RANKS.wordPrefixes;
    if (compactQuery.length >= MIN_SUBSTRING_LENGTH && compact.includes(compactQuery)) return MATCH_RANKS.substring;
    return undefined;
  };
}

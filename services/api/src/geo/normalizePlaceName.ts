/** NFKD can turn one character into 18, and the result must fit in an index entry. */
const MAX_NORMALIZED_LENGTH = 240;

/**
 * Returns a key that ignores case, accents, punctuation, spacing, "&" for "and" and a leading "the".
 * The app matches hotel names by the same rule.
 */
export function normalizePlaceName(name: string): string {
  return name
    .replaceAll("&", " and ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim()
    .replace(/^the /, "")
    .slice(0, MAX_NORMALIZED_LENGTH);
}

import { getRandomBytes } from "expo-crypto";

/** 32 characters, so that each random byte maps to one without bias. */
const ID_ALPHABET = "23456789abcdefghijkmnpqrstuvwxyz";

export function createRandomId(length = 20): string {
  return Array.from(getRandomBytes(length), (byte) => ID_ALPHABET.charAt(byte % ID_ALPHABET.length)).join("");
}

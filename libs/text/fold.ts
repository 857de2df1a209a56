import { visibleText } from "./characters";

/** The form in which two texts that differ only by case are equal, in any script. */
export function foldCase(text: string): string {
  // Upper case last: it merges ß with ss, and σ with ς.
  return text.toLowerCase().toUpperCase().normalize("NFC");
}

/** The form in which two names that read alike are equal: blind to case, spacing and unseen characters. */
export function foldName(name: string): string {
  return foldCase(visibleText(name));
}

// Latin, Greek and Cyrillic accents, and the optional vowel points of Hebrew and
// Arabic. The marks of other scripts are part of a word's spelling.
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652]/g;

// Stroked letters have no decomposition, and phone keyboards curl quotes.
const PLAIN: Record<string, string> = {
  Ø: "O",
  Ł: "L",
  Đ: "D",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

/** Like `foldCase`, and blind to accents too. */
export function foldForSearch(text: string): string {
  return foldCase(text.normalize("NFD").replace(ACCENTS, "")).replace(
    NOT_PLAIN,
    (character) => PLAIN[character] ?? character,
  );
}

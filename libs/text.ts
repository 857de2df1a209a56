/** The form in which two texts that differ only by case are equal, in any script. */
export function foldCase(text: string): string {
  // Upper case last: it merges ß with ss, and σ with ς.
  return text.toLowerCase().toUpperCase().normalize("NFC");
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

/** Counts characters as SQLite does, so that an emoji is one and not two. */
export function fitsLength(text: string, max: number): boolean {
  return (
    text.length <= max || (text.length <= max * 2 && [...text].length <= max)
  );
}

const wholeNumber = new Intl.NumberFormat("en");

export function formatCount(count: number): string {
  return wholeNumber.format(count);
}

export function nounFor(count: number, noun: string): string {
  return count === 1 ? noun : `${noun.replace(/ry$/, "rie")}s`;
}

/** "1 expense", "3 categories". */
export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${nounFor(count, noun)}`;
}

/** "a", "a and b", "a, b and c". */
export function listed(parts: string[]): string {
  return parts.length > 1
    ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`
    : parts.join("");
}

type Part = string | null | undefined | false;

/** Joins the parts that are present with a middle dot. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** The same for a screen reader, which pauses at commas. */
export function spoken(...parts: Part[]): string {
  return parts.filter(Boolean).join(", ");
}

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

/** A letter outside ASCII, with any voicing mark of kana or further parts of a Hangul syllable. */
const FOREIGN_LETTER = /[^\0-\x7f][\u3099\u309a\uff9e\uff9f\u1160-\u11ff]*/g;

// Each letter is worked out once, since on Android every `normalize` crosses to Java.
const letters = new Map<string, string>();

function foldLetter(letter: string): string {
  let folded = letters.get(letter);
  if (folded === undefined) {
    const bare = foldCase(letter.normalize("NFKD").replace(ACCENTS, ""));
    folded = PLAIN[bare] ?? bare;
    letters.set(letter, folded);
  }
  return folded;
}

/**
 * Blind to accents and to the width of letters. ASCII is left as it is, which costs
 * nothing, so match the result without regard to case.
 */
export function foldForSearch(text: string): string {
  return text.replace(FOREIGN_LETTER, foldLetter);
}

/** Counts characters as SQLite does, so that an emoji is one and not two. */
export function fitsLength(text: string, max: number): boolean {
  return (
    text.length <= max || (text.length <= max * 2 && [...text].length <= max)
  );
}

// Control and format characters, variation selectors, and letters that are drawn as nothing.
const UNSEEN =
  /(?!\s)[\p{Cc}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|[\ufe00-\ufe0f]|\u034f/gu;

/** What a reader sees of a text, with single spaces between its words. */
export function visibleText(text: string): string {
  return text.replace(UNSEEN, "").replace(/\s+/g, " ").trim();
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Fences in right-to-left text, so that it cannot reorder the words and figures around it. */
export function isolated(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** At most `max` characters, the last of them an ellipsis if any were cut. */
export function shortened(text: string, max: number): string {
  if (fitsLength(text, max)) return text;
  return `${[...text.slice(0, max * 2)]
    .slice(0, max - 1)
    .join("")
    .trimEnd()}…`;
}

// A flag is two code points, and other emoji are joined from several. Hermes has no `Intl.Segmenter`.
const FIRST_CHARACTER =
  /^(?:[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d.)*)/u;

export function initialOf(text: string): string {
  return (FIRST_CHARACTER.exec(text)?.[0] ?? "").toUpperCase();
}

/** SQLite would cut a text at a NUL, and spoil half of a surrogate pair. */
export function isStorable(text: string): boolean {
  // With the u flag, the surrogate range matches only a half that stands alone.
  return !/[\0\ud800-\udfff]/u.test(text);
}

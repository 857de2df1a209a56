import type { Expense } from "../records";
import { foldForSearch } from "../text/fold";

/** A hit further into a note than this would be past the end of its row. */
const NOTE_IN_VIEW = 16;

function patternsFor(typed: string): RegExp[] {
  return (foldForSearch(typed).match(/\S+/g) ?? []).map(
    (word) => new RegExp(word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"), "i"),
  );
}

/** A test for expenses that have each typed word somewhere in their name or note. */
export function containing(
  typed: string,
): (expense: Pick<Expense, "name" | "note">) => boolean {
  const patterns = patternsFor(typed);
  if (patterns.length === 0) return () => true;

  const has = (text: string, word: RegExp): boolean =>
    word.test(foldForSearch(text));
  return ({ name, note }) =>
    patterns.every(
      (word) => has(name, word) || (note !== null && has(note, word)),
    );
}

/** The note, from just before the first word that only the note has. */
export function noteExcerpt(
  { name, note }: Expense,
  typed: string,
): string | null {
  if (note === null) return null;
  const word = patternsFor(typed).find(
    (pattern) => !pattern.test(foldForSearch(name)),
  );
  const hit = word ? foldForSearch(note).search(word) : -1;
  if (hit <= NOTE_IN_VIEW) return note;

  // Folding can lengthen a letter, so the hit may lie earlier in the note itself.
  let start = hit;
  while (foldForSearch(note.slice(0, start)).length > hit) start -= 1;
  const lead = /\S{0,10}\s?\S{0,4}$/u.exec(note.slice(0, start))?.[0] ?? "";
  return `…${lead}${note.slice(start)}`;
}

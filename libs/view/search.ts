import { ascending } from "../collections";
import type { Expense } from "../records";
import { foldForSearch } from "../text/fold";

type Folded = { name: string; note: string };

// Folding is the slow part of a search, and an expense object never changes.
const folded = new WeakMap<Expense, Folded>();

function foldedTextOf(expense: Expense): Folded {
  let text = folded.get(expense);
  if (!text) {
    text = {
      name: foldForSearch(expense.name),
      note: foldForSearch(expense.note ?? ""),
    };
    folded.set(expense, text);
  }
  return text;
}

/** A test for expenses whose name or note holds the text. */
export function containing(typed: string): (expense: Expense) => boolean {
  const needle = foldForSearch(typed.trim());
  if (needle === "") return () => true;
  return (expense) => {
    const { name, note } = foldedTextOf(expense);
    return name.includes(needle) || note.includes(needle);
  };
}

/**
 * The latest expense for each past name that has a word starting with the text.
 * The name itself comes first, then names that start with it, each by recency.
 */
export function suggestionsFor(
  typed: string,
  past: readonly Expense[],
  limit: number,
): Expense[] {
  const needle = foldForSearch(typed.trim());
  if (needle === "") return [];

  const latest = new Map<string, Expense>();
  for (const expense of past) {
    const { name } = foldedTextOf(expense);
    const matches = name.startsWith(needle) || name.includes(` ${needle}`);
    if (matches && expense.updatedAt >= (latest.get(name)?.updatedAt ?? "")) {
      latest.set(name, expense);
    }
  }

  const rank = (name: string): number =>
    Number(name === needle) + Number(name.startsWith(needle));
  return [...latest]
    .sort(
      ([aName, a], [bName, b]) =>
        rank(bName) - rank(aName) || ascending(b.updatedAt, a.updatedAt),
    )
    .slice(0, limit)
    .map(([, expense]) => expense);
}

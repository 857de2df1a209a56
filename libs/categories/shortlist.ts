import { ascending, byId } from "../collections";
import type { Instant } from "../instants";
import type { Category, Expense } from "../records";

export const SHORTLIST_LENGTH = 8;

/**
 * The ids of the categories that an event uses most, in the order that it first used
 * them. So a chip keeps its place as more is logged.
 */
export function favouriteCategories(expenses: readonly Expense[]): string[] {
  const uses = new Map<string, { count: number; since: Instant }>();
  for (const { categoryId, createdAt } of expenses) {
    if (categoryId === null) continue;
    const use = uses.get(categoryId) ?? { count: 0, since: createdAt };
    use.count += 1;
    if (createdAt < use.since) use.since = createdAt;
    uses.set(categoryId, use);
  }
  return [...uses]
    .sort(([, a], [, b]) => b.count - a.count || ascending(a.since, b.since))
    .slice(0, SHORTLIST_LENGTH)
    .sort(
      ([aId, a], [bId, b]) =>
        ascending(a.since, b.since) || ascending(aId, bId),
    )
    .map(([id]) => id);
}

/** The favourites and then the others, up to `length`. The chosen ones are always among them. */
export function shortlist(
  categories: readonly Category[],
  favourites: readonly (string | null)[],
  chosen: readonly (string | null)[],
  length: number,
): Category[] {
  const known = byId(categories);
  const ordered = [
    ...new Set([
      ...favourites.flatMap((id) => known.get(id ?? "") ?? []),
      ...categories,
    ]),
  ];
  const isChosen = ({ id }: Category): boolean => chosen.includes(id);
  let room = length - ordered.filter(isChosen).length;
  return ordered.filter((category) => isChosen(category) || room-- > 0);
}

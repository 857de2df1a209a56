import { ascending, firstSorted } from "../collections";
import type { Expense } from "../records";
import { foldForSearch } from "../text/fold";

/** A name that has been logged before. */
export type Purchase = {
  latest: Expense;
  count: number;
  /** Whether it is from the event in hand. Another event's amount may be in another currency. */
  own: boolean;
};
export type Purchases = ReadonlyMap<string, Purchase>;

const MOST_SUGGESTIONS = 6;
const MOST_REPEATS = 3;

function keyFor(name: string): string {
  return foldForSearch(name.trim()).toUpperCase();
}

const byRecency = (a: Expense, b: Expense): number =>
  ascending(b.date, a.date) || ascending(b.createdAt, a.createdAt);

/** Each name once, added to any found `before`. One that this event has hides the same name in the others. */
export function purchasesIn(
  eventId: string,
  expenses: readonly Expense[],
  before: Purchases = new Map(),
): Purchases {
  const purchases = new Map(before);
  for (const expense of expenses) {
    if (expense.kind === "refund") continue;
    const key = keyFor(expense.name);
    const own = expense.eventId === eventId;
    const known = purchases.get(key);
    if (!known || (own && !known.own)) {
      purchases.set(key, { latest: expense, count: 1, own });
    } else if (own === known.own) {
      known.count += 1;
      if (byRecency(expense, known.latest) < 0) known.latest = expense;
    }
  }
  return purchases;
}

export function usualCategory(
  name: string,
  purchases: Purchases,
): string | null {
  return purchases.get(keyFor(name))?.latest.categoryId ?? null;
}

function mostRecent(
  purchases: Purchase[],
  count = MOST_SUGGESTIONS,
): Purchase[] {
  return firstSorted(purchases, count, (a, b) => byRecency(a.latest, b.latest));
}

function mostRepeatedThenLatest(purchases: Purchases): Purchase[] {
  const own = [...purchases.values()].filter((purchase) => purchase.own);
  const repeated = firstSorted(
    own.filter(({ count }) => count > 1),
    MOST_REPEATS,
    (a, b) => b.count - a.count || byRecency(a.latest, b.latest),
  );
  return [...new Set([...repeated, ...mostRecent(own)])];
}

/** This event's come first. Within each, the name itself, then names that start with the text, then words that do. */
function matching(needle: string, purchases: Purchases): Purchase[] {
  const ranks: Purchase[][] = [[], [], [], [], [], []];
  const laterWord = ` ${needle}`;
  purchases.forEach((purchase, key) => {
    const starts = key.startsWith(needle);
    if (!starts && !key.includes(laterWord)) return;
    const rank = key === needle ? 0 : starts ? 1 : 2;
    ranks[purchase.own ? rank : rank + 3]?.push(purchase);
  });
  return ranks.flatMap((rank) => mostRecent(rank));
}

export function suggestionsFor(
  typed: string,
  purchases: Purchases,
): Purchase[] {
  const needle = keyFor(typed);
  const found =
    needle === ""
      ? mostRepeatedThenLatest(purchases)
      : matching(needle, purchases);
  return found.slice(0, MOST_SUGGESTIONS);
}

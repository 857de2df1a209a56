export function byId<T extends { id: string }>(
  records: readonly T[],
): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Orders numbers, and strings that sort as written: days, instants and ids. */
export function ascending<T extends string | number>(a: T, b: T): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function chunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** The list with the item added, or without it if it was there. */
export function toggled<T>(items: readonly T[], item: T): T[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

/** Adds items to a sorted list. It finds each one's place by halving, so a few items cost a few comparisons. */
export function insertSorted<T>(
  sorted: readonly T[],
  items: readonly T[],
  compare: (a: T, b: T) => number,
): T[] {
  const merged: T[] = [];
  let next = 0;
  for (const item of [...items].sort(compare)) {
    let low = next;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compare(sorted[middle]!, item) < 0) low = middle + 1;
      else high = middle;
    }
    while (next < low) merged.push(sorted[next++]!);
    merged.push(item);
  }
  return merged.concat(sorted.slice(next));
}

/** The entries of `next` that `base` does not already have. */
export function changedEntries<T extends object>(
  base: T,
  next: Partial<T>,
): Partial<T> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([key, value]) => value !== base[key as keyof T],
    ),
  ) as Partial<T>;
}

/** Hermes has no `Map.groupBy`. */
export function groupBy<T, Key>(
  items: readonly T[],
  keyOf: (item: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<T>(
  items: readonly T[],
  valueOf: (item: T) => number,
): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** The first few in an order, without sorting the thousands behind them. */
export function firstSorted<T>(
  items: readonly T[],
  count: number,
  compare: (a: T, b: T) => number,
): T[] {
  let first: T[] = [];
  for (const item of items) {
    if (first.length < count || compare(item, first.at(-1)!) < 0) {
      first = [...first, item].sort(compare).slice(0, count);
    }
  }
  return first;
}

/** The value that occurs most often, and of several the first. */
export function commonest<T>(values: readonly T[]): T | undefined {
  const groups = [...groupBy(values, (value) => value).values()];
  return firstSorted(groups, 1, (a, b) => b.length - a.length)[0]?.[0];
}

import { categoryFinder } from "../categories/categories";
import { byId } from "../collections";
import type { Category } from "../records";
import { foldCase } from "../text/fold";
import type { Backup } from "./format";
import { byValue, type TieBreak } from "./merge-fields";

type CategoryMatch = {
  /** The file's categories that the device lacks. */
  unmatched: Category[];
  /** Points one of the file's records at the device's own category. */
  adopt<T extends { categoryId: string | null }>(record: T): T;
  winsTie: TieBreak;
};

/** Matches the file's categories to the device's, by id and then by name. */
export function matchCategories(mine: Category[], file: Backup): CategoryMatch {
  const myIds = byId(mine);
  const named = categoryFinder(mine);
  const matches = new Map<unknown, Category>();
  for (const { id, name } of file.categories) {
    const match = myIds.get(id) ?? named(name);
    if (match) matches.set(id, match);
  }
  const shared = new Map<unknown, Category>(byId([...matches.values()]));

  /**
   * Deleting or renaming a category is each phone's own affair, and stamps no expense.
   * So only a full backup settles a tie: it fills an empty category, and chooses
   * between two that both sides have.
   */
  function categoryWinsTie(theirs: unknown, own: unknown): boolean {
    if (file.scope === "event") return false;
    const [a, b] = [shared.get(theirs), shared.get(own)];
    return a && b ? foldCase(a.name) > foldCase(b.name) : own === null;
  }

  return {
    unmatched: file.categories.filter(({ id }) => !matches.has(id)),
    adopt(record) {
      const categoryId =
        matches.get(record.categoryId)?.id ?? record.categoryId;
      return categoryId === record.categoryId
        ? record
        : { ...record, categoryId };
    },
    winsTie: (field, theirs, own) =>
      field === "categoryId"
        ? categoryWinsTie(theirs, own)
        : byValue(field, theirs, own),
  };
}

import { fieldsOf, fieldStampsOf, historyOf } from "../changes/stamps";
import { latest } from "../instants";
import type { BudgetEvent, Expense } from "../records";
import { canHold } from "./upgrade";

/** Whether the file's value takes a field that both sides changed at the same instant. */
export type TieBreak = (
  field: string,
  theirs: unknown,
  mine: unknown,
) => boolean;

/** Any order will do, so long as both phones use the same one. */
export const byValue: TieBreak = (_, theirs, mine) =>
  JSON.stringify(theirs) > JSON.stringify(mine);

/**
 * Takes each field from the side that changed it last, of those that a file of this
 * version can hold. Returns `mine` itself if the file has nothing newer.
 */
export function mergeFields<T extends BudgetEvent | Expense>(
  mine: T,
  theirs: T,
  version: number,
  winsTie = byValue,
): T {
  const fields = fieldsOf(mine).filter((field) => canHold(version, field));
  // Nearly every record of a large file ends here.
  const unedited =
    !mine.stamps && !theirs.stamps && mine.updatedAt === theirs.updatedAt;
  if (unedited && fields.every((field) => mine[field] === theirs[field])) {
    return mine;
  }

  const stamps = fieldStampsOf(mine);
  const theirStamps = fieldStampsOf(theirs);
  const taken = fields.filter((field) =>
    theirStamps[field] === stamps[field]
      ? mine[field] !== theirs[field] &&
        winsTie(field, theirs[field], mine[field])
      : theirStamps[field]! > stamps[field]!,
  );
  const updatedAt = latest([mine.updatedAt, theirs.updatedAt]);
  if (taken.length === 0 && updatedAt === mine.updatedAt) return mine;

  const merged = { ...mine };
  for (const field of taken) {
    Object.assign(merged, { [field]: theirs[field] });
    stamps[field] = theirStamps[field]!;
  }
  return { ...merged, ...historyOf(stamps, mine.createdAt, updatedAt) };
}

import * as z from "zod";
import { labelsFrom } from "../categories/categories";
import { byId, chunks } from "../collections";
import { AppError } from "../errors";
import {
  BATCH_SIZE,
  letScreenDraw,
  trackProgress,
  type OnProgress,
} from "../progress";
import {
  categoryBudgetSchema,
  categorySchema,
  deletionSchema,
  eventSchema,
  expenseSchema,
} from "../records";
import {
  assertCount,
  countRecords,
  keyOf,
  RECORD_KINDS,
  type RecordKind,
} from "../repository";
import { foldCase } from "../text/fold";
import { currencySymbolSchema, instantSchema } from "../values";
import { assertBackupVersion, FORMAT_TAG, type Backup } from "./format";
import { firstFault, refusal } from "./refusal";
import { canHold, upgraderFrom, withStarterIcon } from "./upgrade";

const list = z.custom<unknown[]>(Array.isArray, "Must be a list");
const optionalList = list.nullish().transform((records) => records ?? []);
const tagged = z.looseObject({ format: z.literal(FORMAT_TAG) });
const optionalSymbol = currencySymbolSchema.nullable().default(null);

const envelopeSchema = z.object({
  exportedAt: instantSchema.nullable().default(null),
  currencySymbol: optionalSymbol,
  scope: z
    .enum(["all", "event"], "Must be all or event")
    .nullish()
    .transform((scope) => scope ?? "all"),
  categories: list,
  events: list,
  expenses: list,
  deletions: optionalList,
  categoryBudgets: optionalList,
});

/** The rules that hold between records, where each record is valid alone. */
function assertLinks(backup: Backup): void {
  function refuseAny<Kind extends RecordKind>(
    kind: Kind,
    isBad: (record: Backup[Kind][number]) => boolean,
    fault: string,
  ): void {
    const index = backup[kind].findIndex(isBad);
    if (index >= 0) throw refusal(kind, index, backup[kind][index], fault);
  }
  function repeats<T>(valueOf: (record: T) => string): (record: T) => boolean {
    const seen = new Set<string>();
    return (record) => seen.size === seen.add(valueOf(record)).size;
  }
  const events = byId(backup.events);
  const deleted = byId(backup.deletions);

  for (const kind of RECORD_KINDS) {
    refuseAny(kind, repeats(keyOf), "reference: Is repeated in the file");
  }
  refuseAny(
    "categories",
    repeats(({ name }) => foldCase(name)),
    "name: Is repeated in the file",
  );
  refuseAny(
    "expenses",
    ({ id }) => deleted.has(id),
    "which is also listed as deleted",
  );
  for (const kind of ["expenses", "deletions", "categoryBudgets"] as const) {
    refuseAny(
      kind,
      ({ eventId }) => !events.has(eventId),
      "whose event is not in the file",
    );
  }
}

/** Checks the contents of a JSON or .db backup, of any version so far. One bad record refuses them all. */
export async function validateBackup(
  contents: unknown,
  onProgress?: OnProgress,
): Promise<Backup> {
  const header = tagged.safeParse(contents).data;
  if (!header) throw new AppError("not-a-backup");
  const { schemaVersion } = header;
  assertBackupVersion(schemaVersion);
  if (!canHold(schemaVersion, "categoryBudgets")) header.categoryBudgets = [];

  const parsed = envelopeSchema.safeParse(header);
  if (parsed.error) {
    throw new AppError("backup-damaged", {
      detail: `Its ${firstFault(parsed.error)}.`,
    });
  }
  const envelope = parsed.data;
  for (const kind of RECORD_KINDS) assertCount(kind, envelope[kind].length);

  const upgrade = upgraderFrom(schemaVersion);
  const advance = trackProgress(countRecords(envelope), onProgress);
  async function validateAll<T>(
    kind: RecordKind,
    schema: z.ZodType<T>,
  ): Promise<T[]> {
    const valid: T[] = [];
    for (const batch of chunks(envelope[kind], BATCH_SIZE)) {
      if (valid.length > 0) await letScreenDraw();
      for (const record of batch) {
        const result = schema.safeParse(upgrade(record));
        if (!result.success) {
          throw refusal(kind, valid.length, record, firstFault(result.error));
        }
        valid.push(result.data);
      }
      advance(batch.length);
    }
    return valid;
  }

  const categories = await validateAll("categories", categorySchema);
  const backup: Backup = {
    ...envelope,
    schemaVersion,
    categories: canHold(schemaVersion, "icon")
      ? categories
      : categories.map(withStarterIcon),
    events: await validateAll(
      "events",
      eventSchema.extend({ currencySymbol: optionalSymbol }),
    ),
    expenses: await validateAll("expenses", z.compile(expenseSchema)),
    deletions: await validateAll("deletions", deletionSchema),
    categoryBudgets: await validateAll("categoryBudgets", categoryBudgetSchema),
  };
  assertLinks(backup);

  // An unknown category is no reason to refuse a file. It counts as deleted.
  const labelOf = labelsFrom(categories);
  for (const expense of backup.expenses) {
    expense.categoryId = labelOf(expense.categoryId).id;
  }
  const categoryBudgets = backup.categoryBudgets.filter(
    ({ categoryId }) => labelOf(categoryId).id !== null,
  );
  return { ...backup, categoryBudgets };
}

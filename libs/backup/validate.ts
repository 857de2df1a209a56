import * as z from "zod";
import { labelsFrom } from "../categories";
import { byId, chunks } from "../collections";
import { AppError } from "../errors";
import { MAX_LENGTH } from "../limits";
import {
  BATCH_SIZE,
  letScreenDraw,
  trackProgress,
  type OnProgress,
} from "../progress";
import {
  categorySchema,
  currencySymbolSchema,
  deletionSchema,
  eventSchema,
  expenseSchema,
  instantSchema,
  type Records,
} from "../records";
import {
  assertExpenseCount,
  countRecords,
  RECORD_KINDS,
  type RecordKind,
} from "../repository";
import { foldCase } from "../text/fold";
import { assertBackupVersion, FORMAT_TAG, type Backup } from "./format";

const list = z.custom<unknown[]>(Array.isArray, "Must be a list");
const tagged = z.looseObject({ format: z.literal(FORMAT_TAG) });
const named = z.object({ name: z.string().trim().min(1) });

const envelopeSchema = z.object({
  exportedAt: instantSchema.nullable().default(null),
  currencySymbol: currencySymbolSchema.nullable().default(null),
  scope: z
    .enum(["all", "event"], "Must be all or event")
    .nullish()
    .transform((scope) => scope ?? "all"),
  categories: list,
  events: list,
  expenses: list,
  deletions: list.nullish().transform((deletions) => deletions ?? []),
});

const NOUNS: Record<RecordKind, string> = {
  categories: "Category",
  events: "Event",
  expenses: "Expense",
  deletions: "Deletion",
};

function refusal(
  kind: RecordKind,
  index: number,
  record: unknown,
  fault: string,
): AppError {
  const name = named.safeParse(record).data?.name.slice(0, MAX_LENGTH.name);
  const subject = `${NOUNS[kind]} ${index + 1}${name ? ` (“${name}”)` : ""}`;
  return new AppError("bad-record", { detail: `${subject}, ${fault}.` });
}

function firstFault({ issues: [issue] }: z.ZodError): string {
  return issue?.path.length
    ? `${issue.path.join(".")}: ${issue.message}`
    : "which has no fields";
}

/** The rules that hold between records, where each record is valid alone. */
function assertLinks(records: Records): void {
  function refuseAny<Kind extends RecordKind>(
    kind: Kind,
    isBad: (record: Records[Kind][number]) => boolean,
    fault: string,
  ): void {
    const index = records[kind].findIndex(isBad);
    if (index >= 0) throw refusal(kind, index, records[kind][index], fault);
  }
  function repeats<T>(keyOf: (record: T) => string): (record: T) => boolean {
    const seen = new Set<string>();
    return (record) => seen.size === seen.add(keyOf(record)).size;
  }
  const events = byId(records.events);
  const deleted = byId(records.deletions);

  for (const kind of RECORD_KINDS) {
    refuseAny(
      kind,
      repeats(({ id }) => id),
      "id: Is repeated in the file",
    );
  }
  refuseAny(
    "categories",
    repeats(({ name }) => foldCase(name)),
    "name: Is repeated in the file",
  );
  refuseAny(
    "expenses",
    ({ id }) => deleted.has(id),
    "id: Is also listed as deleted",
  );
  for (const kind of ["expenses", "deletions"] as const) {
    refuseAny(
      kind,
      ({ eventId }) => !events.has(eventId),
      "eventId: Its event is not in the file",
    );
  }
}

/** Checks the contents of a JSON or .db backup. One bad record refuses them all. */
export async function validateBackup(
  contents: unknown,
  onProgress?: OnProgress,
): Promise<Backup> {
  const header = tagged.safeParse(contents);
  if (!header.success) throw new AppError("not-a-backup");
  assertBackupVersion(header.data.schemaVersion);

  const { data: envelope, error } = envelopeSchema.safeParse(contents);
  if (error) {
    throw new AppError("backup-damaged", { detail: `${firstFault(error)}.` });
  }
  assertExpenseCount(envelope.expenses.length);

  const advance = trackProgress(countRecords(envelope), onProgress);
  async function validateAll<T>(
    kind: RecordKind,
    unchecked: unknown[],
    rules: z.ZodType<T>,
  ): Promise<T[]> {
    const valid: T[] = [];
    for (const batch of chunks(unchecked, BATCH_SIZE)) {
      if (valid.length > 0) await letScreenDraw();
      for (const record of batch) {
        const result = rules.safeParse(record);
        if (!result.success) {
          throw refusal(kind, valid.length, record, firstFault(result.error));
        }
        valid.push(result.data);
      }
      advance(batch.length);
    }
    return valid;
  }

  const records: Records = {
    categories: await validateAll(
      "categories",
      envelope.categories,
      categorySchema,
    ),
    events: await validateAll("events", envelope.events, eventSchema),
    expenses: await validateAll("expenses", envelope.expenses, expenseSchema),
    deletions: await validateAll(
      "deletions",
      envelope.deletions,
      deletionSchema,
    ),
  };
  assertLinks(records);

  // An unknown category is no reason to refuse an expense: it becomes uncategorised.
  const labelOf = labelsFrom(records.categories);
  for (const expense of records.expenses) {
    expense.categoryId = labelOf(expense.categoryId).id;
  }
  return { ...envelope, ...records };
}

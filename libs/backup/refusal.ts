import * as z from "zod";
import { AppError } from "../errors";
import { MAX_LENGTH } from "../limits";
import type { RecordKind } from "../repository";
import { quoted } from "../text/words";

const NOUNS: Record<RecordKind, string> = {
  categories: "Category",
  events: "Event",
  expenses: "Expense",
  deletions: "Deleted expense",
  categoryBudgets: "Category budget",
};

/** For the keys of a file that are not plain words already. */
const PLAIN_WORDS: Record<string, string> = {
  id: "reference",
  eventId: "event",
  categoryId: "category",
  amountMinor: "amount",
  budgetMinor: "budget",
  paidMinor: "paid so far",
  dueDate: "due date",
  currencySymbol: "currency symbol",
  categoryBudgets: "category budgets",
  createdAt: "time added",
  updatedAt: "time changed",
  stamps: "times changed",
  deletedAt: "time deleted",
  exportedAt: "time exported",
};

const named = z.object({ name: z.string().trim().min(1) });

export function firstFault({ issues: [issue] }: z.ZodError): string {
  const key = issue?.path[0]?.toString();
  return key
    ? `${PLAIN_WORDS[key] ?? key}: ${issue?.message}`
    : "which is empty";
}

/** "Expense 2 (“Band”), amount: Must be above zero." */
export function refusal(
  kind: RecordKind,
  index: number,
  record: unknown,
  fault: string,
): AppError {
  const name = named.safeParse(record).data?.name.slice(0, MAX_LENGTH.name);
  const subject = `${NOUNS[kind]} ${index + 1}${name ? ` (${quoted(name)})` : ""}`;
  return new AppError("bad-record", { detail: `${subject}, ${fault}.` });
}

import * as z from "zod";
import { BLANK_EXPENSE } from "../changes/expenses";
import type { Money } from "../money/money";
import { owedOn, type Charge } from "../money/totals";
import type { Expense, ExpenseFields } from "../records";
import { daySchema, idSchema, nameSchema, noteSchema } from "../values";
import { newCategorySchema } from "./category";
import {
  asTyped,
  minorIn,
  requiredAmount,
  typedAmount,
  typedName,
  type Typed,
} from "./typed";

export const PAYMENT_NAMES = {
  paid: "Paid",
  unpaid: "Not fully paid",
  refund: "Refund",
};
export type Payment = keyof typeof PAYMENT_NAMES;
export const PAYMENTS = Object.keys(PAYMENT_NAMES) as Payment[];

export type ExpenseFormFields = ExpenseFields & {
  eventId: string;
  /** The name under "New category". Null while that field is closed. */
  newCategory: string | null;
};
export type ExpenseInput = Typed<
  Omit<ExpenseFormFields, "kind">,
  "amountMinor" | "paidMinor" | "note"
> & { payment: Payment };

type Owing = Pick<Expense, "amountMinor" | "paidMinor" | "dueDate">;

/** The fields that a choice of payment stands for. Those that it hides stay as stored, unless they would contradict it. */
function paymentFields(
  payment: Payment,
  typed: Owing,
  stored: Owing | undefined,
): Owing & Pick<Expense, "kind"> {
  if (payment === "unpaid") return { ...typed, kind: "expense" };
  const kept = {
    kind: payment === "refund" ? "refund" : "expense",
    amountMinor: typed.amountMinor,
    paidMinor: stored?.paidMinor ?? null,
    dueDate: stored?.dueDate ?? null,
  } as const;
  return owedOn(kept) > 0 ? { ...kept, paidMinor: null } : kept;
}

export function expenseFormSchema(
  money: Money,
  stored?: Expense,
): z.ZodType<ExpenseFormFields, ExpenseInput> {
  const fields = z.object({
    eventId: idSchema,
    name: typedName(nameSchema),
    amountMinor: requiredAmount(money),
    categoryId: idSchema.nullable(),
    newCategory: newCategorySchema,
    date: daySchema,
    payment: z.enum(PAYMENTS),
    paidMinor: typedAmount(money).transform((minor) => minor ?? 0),
    dueDate: daySchema.nullable(),
    note: noteSchema,
  });

  return z
    .transform((input: ExpenseInput) =>
      // A hidden field must not hold up a save.
      input.payment === "unpaid" ? input : { ...input, paidMinor: "" },
    )
    .pipe(fields)
    .refine(({ paidMinor, amountMinor }) => paidMinor <= amountMinor, {
      path: ["paidMinor"],
      error: "That is more than the amount",
    })
    .transform(({ payment, ...typed }) => ({
      ...typed,
      ...paymentFields(payment, typed, stored),
    }));
}

export function expenseInput(
  expense: ExpenseFields & { eventId: string },
  money: Money,
): ExpenseInput {
  const {
    name,
    amountMinor,
    kind,
    paidMinor,
    dueDate,
    categoryId,
    date,
    note,
  } = expense;
  const unpaid = owedOn(expense) > 0;
  return {
    eventId: expense.eventId,
    name,
    amountMinor: asTyped(amountMinor || null, money),
    categoryId,
    newCategory: null,
    date,
    payment: kind === "refund" ? "refund" : unpaid ? "unpaid" : "paid",
    paidMinor: asTyped((unpaid && paidMinor) || null, money),
    dueDate,
    note: note ?? "",
  };
}

/** What the input would add to its event, with an amount that cannot be read yet as nothing. */
export function typedCharge(input: ExpenseInput, money: Money): Charge {
  return {
    ...BLANK_EXPENSE,
    kind: input.payment === "refund" ? "refund" : "expense",
    amountMinor: minorIn(input.amountMinor, money),
    date: input.date,
  };
}

import * as z from "zod";
import type { Day } from "../days";
import type { Money } from "../money/money";
import { daySchema } from "../values";
import { requiredAmount, type Typed } from "./typed";

export type PaymentFields = { amountMinor: number; dueDate: Day | null };

export function paymentFormSchema(
  money: Money,
  owedMinor: number,
): z.ZodType<PaymentFields, Typed<PaymentFields, "amountMinor">> {
  return z.object({
    amountMinor: requiredAmount(money).refine(
      (minor) => minor <= owedMinor,
      `That is more than the ${money.format(owedMinor)} left to pay`,
    ),
    dueDate: daySchema.nullable(),
  });
}

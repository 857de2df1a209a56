import * as z from "zod";
import { MAX_AMOUNT_MINOR } from "../limits";
import { calculate, type SumFault } from "../money/calculate";
import type { Money } from "../money/money";
import { visibleText } from "../text/characters";

// A form's schema turns what is typed (its Input) into what is stored (its Fields).
// Keys stand in the order of the screen, so the first fault is the topmost.

/** `Fields` as a form holds it, with `Keys` as typed text. */
export type Typed<Fields, Keys extends keyof Fields> = Omit<Fields, Keys> &
  Record<Keys, string>;

/** Stricter than a stored name, which may be a blank one that an earlier release let in. */
export function typedName(stored: z.ZodString): z.ZodString {
  return stored.refine((name) => visibleText(name) !== "", "Enter a name");
}

/** A typed amount in minor units, or null if the field is empty. */
export function typedAmount(
  money: Money,
  negative = "An amount cannot be negative",
): z.ZodType<number | null, string> {
  const messagesFor = (
    typed: string,
  ): Record<Exclude<SumFault, "missing">, string> => ({
    negative,
    "not-an-amount": `That is not an amount. Type it like ${money.formatBare(1250_50)}`,
    "too-precise": "Use no more than 2 decimals",
    "thousands-or-decimals": `For thousands, type ${typed.replace(/\P{Nd}/gu, "")}. Use no more than 2 decimals`,
    "division-by-zero": "You cannot divide by zero",
    "too-large": `The maximum is ${money.formatBare(MAX_AMOUNT_MINOR)}`,
  });
  return z.string().transform((typed, context) => {
    const amount = calculate(typed, money);
    if ("minor" in amount) return amount.minor;
    if (amount.fault !== "missing") {
      context.addIssue(messagesFor(typed)[amount.fault]);
    }
    return null;
  });
}

const NOT_ABOVE_ZERO = "Enter an amount above zero";

export function requiredAmount(money: Money): z.ZodType<number, string> {
  return typedAmount(money, NOT_ABOVE_ZERO).pipe(
    z.number("Enter an amount").positive(NOT_ABOVE_ZERO),
  );
}

/** The reverse of `typedAmount`. */
export function asTyped(
  minor: number | null | undefined,
  money: Money,
): string {
  return typeof minor === "number" ? money.formatBare(minor) : "";
}

/** For a figure that follows the typing: the amount so far, or 0 if it cannot be read. */
export function minorIn(typed: string, money: Money): number {
  const amount = calculate(typed, money);
  return "minor" in amount ? amount.minor : 0;
}

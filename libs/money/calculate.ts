import { chunks } from "../collections";
import { MAX_AMOUNT_MINOR } from "../limits";
import { smallestUnitOf } from "./currencies";
import type { Money } from "./money";
import type { AmountFault } from "./parse-amount";

export const OPERATORS = ["+", "−", "×", "÷"] as const;
export type Operator = (typeof OPERATORS)[number];

export type SumFault = AmountFault | "division-by-zero";
export type Calculated =
  { minor: number; isSum?: boolean } | { fault: SumFault };

const SPELLINGS: Record<string, Operator> = {
  "-": "−",
  "–": "−",
  "*": "×",
  "/": "÷",
};
const OPERATOR = /([-+−–×÷*/])/;
const TRAILING_OPERATOR = new RegExp(`\\s*${OPERATOR.source}\\s*$`);
const MAX_NUMBERS = 100;

/** Exact, so that 100 ÷ 3 × 3 is 100. */
type Fraction = [numerator: bigint, denominator: bigint];

const add = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [
  a * d + c * b,
  b * d,
];
const times = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * c, b * d];

/** Works out a typed amount, which may be a sum with no brackets. It is rounded once, half up. */
export function calculate(typed: string, money: Money): Calculated {
  const alone = money.parse(typed);
  if ("minor" in alone || alone.fault !== "not-an-amount") return alone;

  const parts = ["+", ...typed.replace(TRAILING_OPERATOR, "").split(OPERATOR)];
  if (parts.length > MAX_NUMBERS * 2) return alone;

  let total: Fraction = [0n, 1n];
  let term: Fraction = [0n, 1n];
  for (const [sign = "", number = ""] of chunks(parts, 2)) {
    const operand = money.parse(number);
    if ("fault" in operand) {
      return operand.fault === "missing" ? alone : operand;
    }
    if (parts.length === 2) return operand;

    const minor = BigInt(operand.minor);
    const operator = SPELLINGS[sign] ?? sign;
    if (operator === "÷" && minor === 0n) return { fault: "division-by-zero" };
    if (operator === "×") term = times(term, [minor, 100n]);
    else if (operator === "÷") term = times(term, [100n, minor]);
    else {
      [total, term] = [
        add(total, term),
        [operator === "+" ? minor : -minor, 100n],
      ];
    }
  }

  const [numerator, denominator] = add(total, term);
  if (numerator < 0n) return { fault: "negative" };
  const unit = BigInt(smallestUnitOf(money.symbol));
  const minor = Number(
    ((numerator * 200n + denominator * unit) / (denominator * unit * 2n)) *
      unit,
  );
  return minor > MAX_AMOUNT_MINOR
    ? { fault: "too-large" }
    : { minor, isSum: true };
}

/** What a field holds after an operator's key is pressed. It takes the place of one just before it. */
export function withOperator(typed: string, operator: Operator): string {
  const start = typed.replace(TRAILING_OPERATOR, "");
  return start.trim() === "" ? "" : start + operator;
}

/** "$360.00", if what is typed is a sum that can be worked out. */
export function resultOfSum(typed: string, money: Money): string | null {
  const result = calculate(typed, money);
  return "minor" in result && result.isSum ? money.format(result.minor) : null;
}

import { MAX_AMOUNT_MINOR } from "../limits";

export type AmountFault =
  | "missing"
  | "not-an-amount"
  | "too-precise"
  | "thousands-or-decimals"
  | "negative"
  | "too-large";
export type ParsedAmount = { minor: number } | { fault: AmountFault };

const DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// Not the cent sign: "50¢" would become a hundred times as much.
const CURRENCY_SIGN = /(?![¢￠])(?:^\p{Sc}|\p{Sc}$)/u;
const MINUS = /^[-−–]\s*/;
const LAST_MARK = /^(.*)([.,٫])(\d*)$/;
// Threes (1,234,567) or the Indian twos (12,34,567), with one mark throughout.
const GROUPED = [
  /^[1-9]\d{0,2}([., '٬])\d{3}(?:\1\d{3})*$/,
  /^[1-9]\d?([., '٬])(?:\d\d\1)+\d{3}$/,
];

/** Unicode keeps each script's digits in a run that starts at zero. */
function latinDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

export function plainCharacters(text: string): string {
  if (/^[!-~]*$/.test(text)) return text;
  return text
    .replace(DIRECTION_MARKS, "")
    .replace(/(?!\d)\p{Nd}/gu, latinDigit)
    .replace(/\s/g, " ")
    .replace(/’/g, "'")
    .replace(/．/g, ".")
    .replace(/，/g, ",")
    .trim();
}

function withoutSymbol(text: string, symbol: string): string {
  const isSymbol = (part: string): boolean =>
    symbol !== "" && part.toLowerCase() === symbol.toLowerCase();
  const rest = text.slice(symbol.length);
  // In "Rs.50" the dot may belong to the symbol or to the amount.
  const ambiguous = /\p{L}$/u.test(symbol) && rest.startsWith(".");

  if (isSymbol(text.slice(0, symbol.length)) && !ambiguous) return rest;
  if (isSymbol(text.slice(-symbol.length))) {
    return text.slice(0, -symbol.length);
  }
  return text.replace(CURRENCY_SIGN, "");
}

/** The digits of a whole number, or null unless its grouping is well formed. */
function wholeDigits(text: string, decimalMark?: string): string | null {
  if (/^\d*$/.test(text)) return text;
  const mark = GROUPED.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return mark && mark !== decimalMark ? text.replace(/\D/g, "") : null;
}

function readNumber(text: string, groupingMark: string): ParsedAmount {
  if (!/\d/.test(text)) return { fault: "not-an-amount" };

  const loneMark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  if (loneMark && loneMark !== groupingMark) {
    return { fault: "thousands-or-decimals" };
  }
  const whole = wholeDigits(text);
  if (whole !== null) return { minor: Number(`${whole}00`) };

  const [, before = text, mark, decimals = ""] = LAST_MARK.exec(text) ?? [];
  const units = wholeDigits(before, mark);
  if (units === null) return { fault: "not-an-amount" };
  if (decimals.length > 2) return { fault: "too-precise" };
  return { minor: Number(units + decimals.padEnd(2, "0")) };
}

/**
 * Reads an amount as people type or paste it, without rounding or guessing. Both
 * "." and "," serve as the decimal mark, since keypads often offer the wrong one.
 */
export function parseAmount(
  typed: string,
  { symbol, groupingMark }: { symbol: string; groupingMark: string },
): ParsedAmount {
  const text = plainCharacters(typed);
  if (text === "") return { fault: "missing" };

  const bare = withoutSymbol(
    text.replace(MINUS, ""),
    plainCharacters(symbol),
  ).trim();
  const amount = readNumber(bare.replace(MINUS, ""), groupingMark);
  if ("fault" in amount) return amount;
  if (MINUS.test(text) || MINUS.test(bare)) return { fault: "negative" };
  return amount.minor > MAX_AMOUNT_MINOR ? { fault: "too-large" } : amount;
}

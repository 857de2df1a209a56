import type { Locale } from "../ports";
import { isolated } from "../text/characters";
import { parseAmount, type ParsedAmount } from "./parse-amount";

/** Writes and reads amounts for one locale and currency symbol. */
export type Money = {
  symbol: string;
  /** "$1,234.50" */
  format(minor: number): string;
  /** "1,234.50", as a field holds it. */
  formatBare(minor: number): string;
  /** "60%" or "33.3%", with the same decimal mark as the amounts beside it. */
  formatShare(percent: number): string;
  parse(typed: string): ParsedAmount;
};

const MARKS = /\P{Nd}/gu;

// A formatter is slow to build on a phone.
const formatters: Record<string, Intl.NumberFormat> = {};

function twoDecimalsIn(tag: string): Intl.NumberFormat {
  return (formatters[tag] ??= new Intl.NumberFormat(tag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }));
}

export function createMoney(locale: Locale, symbol: string): Money {
  const numbers = twoDecimalsIn(locale.tag);
  const usualMarks = numbers.format(1_000_000).match(MARKS) ?? [];
  const usualDecimalMark = usualMarks.at(-1) ?? ".";
  const decimalMark = locale.decimalMark ?? usualDecimalMark;
  const groupingMark = locale.groupingMark ?? usualMarks.at(-2) ?? "";
  const prefix = isolated(symbol) + (/[\p{L}.]$/u.test(symbol) ? "\u00a0" : "");

  // The largest possible total has 15 digits, all of which a double keeps.
  const formatBare = (minor: number): string =>
    numbers
      .format(minor / 100)
      .replace(MARKS, (mark) =>
        mark === usualDecimalMark ? decimalMark : groupingMark,
      );

  return {
    symbol,
    formatBare,
    format: (minor) => prefix + formatBare(minor),
    formatShare: (percent) => `${String(percent).replace(".", decimalMark)}%`,
    parse: (typed) => parseAmount(typed, { symbol, groupingMark }),
  };
}

import type { Locale } from "../ports";
import { isolated } from "../text/characters";
import { smallestUnitOf } from "./currencies";
import { parseAmount, type ParsedAmount } from "./parse-amount";

/** Writes and reads amounts for one locale and currency symbol. */
export type Money = {
  symbol: string;
  decimalMark: string;
  groupingMark: string;
  /** "$1,234.50", "−$69.50" or "¥980". */
  format(minor: number): string;
  /** "1,234.50", as a field holds it. */
  formatBare(minor: number): string;
  /** "60%" or "33.3%", with the same decimal mark as the amounts beside it. A share is never nothing, so 0 is "<0.1%". */
  formatShare(percent: number): string;
  parse(typed: string): ParsedAmount;
};

const MARKS = /\P{Nd}/gu;

// A formatter is slow to build on a phone.
const formatters: Record<string, Intl.NumberFormat> = {};

function formatterFor(tag: string, decimals: number): Intl.NumberFormat {
  return (formatters[`${tag} ${decimals}`] ??= new Intl.NumberFormat(tag, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }));
}

export function createMoney(locale: Locale, symbol: string): Money {
  const hasCents = smallestUnitOf(symbol) === 1;
  const usualMarks =
    formatterFor(locale.tag, 2).format(1_000_000).match(MARKS) ?? [];
  const usualDecimalMark = usualMarks.at(-1) ?? ".";
  const decimalMark = locale.decimalMark ?? usualDecimalMark;
  const groupingMark = locale.groupingMark ?? usualMarks.at(-2) ?? "";
  const prefix = isolated(symbol) + (/[\p{L}.]$/u.test(symbol) ? "\u00a0" : "");

  // The largest possible total has 15 digits, all of which a double keeps.
  const formatBare = (minor: number): string =>
    formatterFor(locale.tag, hasCents || minor % 100 !== 0 ? 2 : 0)
      .format(minor / 100)
      .replace(MARKS, (mark) =>
        mark === usualDecimalMark ? decimalMark : groupingMark,
      );

  return {
    symbol,
    decimalMark,
    groupingMark,
    formatBare,
    format: (minor) =>
      (minor < 0 ? "−" : "") + prefix + formatBare(Math.abs(minor)),
    formatShare: (percent) =>
      `${String(percent || "<0.1").replace(".", decimalMark)}%`,
    parse: (typed) => parseAmount(typed, { symbol, groupingMark }),
  };
}

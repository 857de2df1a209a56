import {
  parseAmount,
  plainCharacters,
  type AmountFault,
} from "../money/parse-amount";
import { unreadable, type Reading } from "./reading";

const CURRENCY = [
  "[A-Z]{0,3}[$£¥]",
  "(?![¢￠])\\p{Sc}",
  "kr\\.?|zł|Kč|lei|Ft|Rp|Rs\\.?|R|円|元|원",
  "AED|AUD|BRL|CAD|CHF|CLP|CNY|CZK|DKK|EUR|GBP|HKD|HUF|IDR|ILS|INR|ISK|JPY|KRW",
  "MXN|MYR|NGN|NOK|NZD|PHP|PLN|RON|SEK|SGD|THB|TRY|TWD|USD|VND|ZAR",
].join("|");

// The number itself is left to the amount parser. A leading apostrophe is how a sheet keeps one as text.
const DRESSED_NUMBER = new RegExp(
  `^'?([-−–+(]?) ?(${CURRENCY})? *([-−–(]?) ?([.,]?\\d(?:[\\d.,'٫٬ ]*\\d)?\\.?)(?:[.,][-–])? ?(\\)?) ?(${CURRENCY})? ?([-−)]?)$`,
  "iu",
);

type Dressed = { number: string; negative: boolean; currency: string };

/** Takes a cell apart into its number, its sign and its currency. Null if it has anything else, as a sum or a range does. */
export function undress(cell: string): Dressed | null {
  const match = cell.length < 40 && DRESSED_NUMBER.exec(plainCharacters(cell));
  if (!match) return null;
  const [, outer, before, inner, number = "", closing, after, last] = match;
  const signs = [outer, inner, closing, last].join("");
  if (!/^(\+?|[-−–]|\(\))$/.test(signs)) return null;
  return {
    number,
    negative: !["", "+"].includes(signs),
    currency: before ?? after ?? "",
  };
}

/** The grouping mark that a number proves, if it can be read one way only. */
function provenGroupingMark(number: string): string | null {
  const marks = number.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  if (!last || /^[1-9]\d{0,2}[.,]\d{3}$/.test(number)) return null;
  if (marks.at(-2) === last) return /[.,]\d{3}$/.test(number) ? last : null;
  return last === "." ? "," : ".";
}

/** Judged for a whole table. If its cells disagree there is none, and so "1.250" is refused. */
export function groupingMarkOf(
  cells: readonly string[],
  deviceMark: string,
): string {
  const proven = new Set(
    cells.map((cell) => provenGroupingMark(undress(cell)?.number ?? "")),
  );
  proven.delete(null);
  return proven.size > 1 ? "" : ([...proven][0] ?? deviceMark);
}

const FAULTS: Partial<Record<AmountFault, string>> = {
  "thousands-or-decimals": "could be thousands or decimals",
  "too-precise": "has more than 2 decimals",
  "too-large": "is above the maximum",
};

/** A negative or bracketed cell gives a negative amount. */
export function readAmountCell(
  cell: string,
  groupingMark: string,
): Reading<{ minor: number; currency: string }> {
  const dressed = undress(cell);
  // A sheet may pad decimals with zeros, which is safe to undo only where they cannot be thousands.
  const number =
    dressed && provenGroupingMark(dressed.number)
      ? dressed.number.replace(/^(\d*[.,]\d\d)0+$/, "$1")
      : dressed?.number;
  const amount = parseAmount(number ?? "", { symbol: "", groupingMark });
  if ("fault" in amount) {
    return unreadable(cell, FAULTS[amount.fault] ?? "is not an amount");
  }
  return {
    minor: dressed?.negative ? -amount.minor : amount.minor,
    currency: dressed?.currency ?? "",
  };
}

/** Many sheets say only whether a bill is paid. */
export function readYesOrNo(cell: string): boolean | null {
  if (/^(y|yes|true|paid|x|✓|✔|✅|ja|oui|s[ií])\ufe0f?$/i.test(cell)) {
    return true;
  }
  return /^(n|no|false|unpaid|not yet|[-–]|nein|non)$/i.test(cell)
    ? false
    : null;
}

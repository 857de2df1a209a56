import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { daysBetween, shiftDay, type Day } from "../days";
import { plainCharacters } from "../money/parse-amount";
import { foldForSearch } from "../text/fold";
import { unreadable, type Reading } from "./reading";

export type DateOrder = "day-first" | "month-first";

const TIME = /(?:T|,?\s+)\d\d?:\d\d.*$/;
const YEAR_FIRST =
  /^(\d{4})(?:[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?|(\d\d)(\d\d))$/;
const YEAR_LAST =
  /^(?:\p{L}+\.?,? )?(\d\d?)([-/.]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d)?)?$/u;
/** A date that has lost its format is a count of days from this one. */
const SERIAL = { pattern: /^[3-6]\d{4}$/, dayZero: "1899-12-30" };

/** How the name of each month starts, in English, German, French, Spanish, Italian, Dutch and Portuguese. */
const MONTHS = [
  "jan|ene|gen",
  "feb|fev",
  "mar|mrz|maa|mrt",
  "apr|avr|abr",
  "may|mai|mag|mei",
  "jun|juin|giu",
  "jul|juil|lug",
  "aug|aou|ago",
  "sep|set",
  "oct|okt|ott|out",
  "nov",
  "dec|dez|dic",
].map((starts) => new RegExp(`^(?:${starts})`, "i"));

type Parts = { year?: string; month: string; day: string };

/** "Nov 14, 2026", "Saturday 14th November" or "14-Nov-26". */
function partsInWords(text: string): Parts | null {
  const words = foldForSearch(text).match(/[a-z]{3,}/gi) ?? [];
  const numbers = text.match(/\d+/g) ?? [];
  // The last, since a weekday may start as a month does.
  const month = MONTHS.findIndex((start) => start.test(words.at(-1) ?? "")) + 1;
  const [day, year] =
    numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
  if (month === 0 || !day || words.length > 2 || numbers.length > 2) {
    return null;
  }
  return { year, month: String(month), day };
}

function partsOf(cell: string, order: DateOrder): Parts | null {
  const text = plainCharacters(cell).replace(TIME, "");
  const [, year, ...rest] = YEAR_FIRST.exec(text) ?? [];
  const [month, day] = rest.filter(Boolean);
  if (month && day) return { year, month, day };

  const [, first, , second, lastYear] = YEAR_LAST.exec(text) ?? [];
  if (!first || !second) return partsInWords(text);
  return order === "day-first"
    ? { year: lastYear, month: second, day: first }
    : { year: lastYear, month: first, day: second };
}

function dayFrom({ year = "", month, day }: Parts): Day | null {
  const iso = [
    year.length === 2 ? `20${year}` : year,
    month.padStart(2, "0"),
    day.padStart(2, "0"),
  ].join("-");
  return iso.length === 10 && isValid(parseISO(iso)) ? iso : null;
}

/** A cell with no year takes the one that puts it nearest to today. */
export function readDateCell(
  cell: string,
  order: DateOrder,
  today: Day,
): Reading<{ day: Day; yearAssumed?: boolean }> {
  if (SERIAL.pattern.test(cell)) {
    return { day: shiftDay(SERIAL.dayZero, Number(cell)) };
  }

  const parts = partsOf(cell, order);
  const years = parts?.year
    ? [parts.year]
    : [-1, 0, 1].map((step) => String(Number(today.slice(0, 4)) + step));
  const [day] = years
    .flatMap((year) => (parts && dayFrom({ ...parts, year })) ?? [])
    .sort(
      (a, b) =>
        Math.abs(daysBetween(a, today)) - Math.abs(daysBetween(b, today)),
    );
  return day
    ? { day, yearAssumed: !parts?.year }
    : unreadable(cell, "is not a date");
}

/** The day that a cell names if the day comes first, and if the month does. A leap year stands in for none. */
function bothWays(cell: string): (Day | null)[] {
  return (["day-first", "month-first"] as const).map((order) => {
    const parts = partsOf(cell, order);
    return parts && dayFrom({ ...parts, year: parts.year ?? "2000" });
  });
}

export function looksLikeDate(cell: string): boolean {
  return !/^\d+\.\d+$/.test(cell) && bothWays(cell).some(Boolean);
}

/**
 * Judged for a whole table. `matters` is whether any cell reads differently in the
 * two orders, and `proven` is the order of all that can be read one way only.
 */
export function dateOrderOf(cells: readonly string[]): {
  matters: boolean;
  proven: DateOrder | null;
} {
  const proven = new Set<DateOrder>();
  let matters = false;
  for (const cell of new Set(cells)) {
    const [dayFirst, monthFirst] = bothWays(cell);
    if (dayFirst === monthFirst) continue;
    matters = true;
    if (!dayFirst || !monthFirst) {
      proven.add(dayFirst ? "day-first" : "month-first");
    }
  }
  return { matters, proven: proven.size === 1 ? [...proven][0]! : null };
}

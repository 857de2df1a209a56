import { ascending } from "../collections";
import { daysBetween, type Day } from "../days";
import { sumsBy } from "../money/totals";
import type { Expense } from "../records";

export type TrendPoint = { day: Day; totalMinor: number };

/** The total spent by the end of each day that has any spending. */
export function runningTotals(expenses: readonly Expense[]): TrendPoint[] {
  let totalMinor = 0;
  return [...sumsBy("date", expenses)]
    .sort(([a], [b]) => ascending(a, b))
    .map(([day, amountMinor]) => ({
      day,
      totalMinor: (totalMinor += amountMinor),
    }));
}

export type TrendShape = {
  line: string;
  area: string;
  end: { x: number; y: number };
  budgetY: number;
};

/** Steps in a box whose origin is its top left. Every day is equally wide, so a weekend is two steps. */
export function trendShape(
  points: readonly TrendPoint[],
  budgetMinor: number,
  { width, height }: { width: number; height: number },
): TrendShape {
  const offsets = points.map(({ day }) => daysBetween(points[0]!.day, day));
  const days = (offsets.at(-1) ?? 0) + 1;
  const totals = points.map(({ totalMinor }) => totalMinor);
  const top = totals.reduce((a, b) => Math.max(a, b), Math.max(budgetMinor, 1));
  const bottom = totals.reduce((a, b) => Math.min(a, b), 0);

  const rounded = (value: number): number => Math.round(value * 10) / 10;
  const yOf = (minor: number): number =>
    rounded(((top - minor) / (top - bottom)) * height);
  const steps = totals.map(
    (total, index) =>
      `H${rounded((offsets[index]! / days) * width)}V${yOf(total)}`,
  );
  const line = `M0 ${yOf(0)}${steps.join("")}H${width}`;

  return {
    line,
    area: `${line}V${yOf(0)}Z`,
    end: { x: width, y: yOf(totals.at(-1) ?? 0) },
    budgetY: yOf(budgetMinor),
  };
}

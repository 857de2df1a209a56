import * as fc from "fast-check";
import { anyRecords, CATEGORIES } from "@/test/arbitraries";
import { anExpense, EVENT_ID } from "@/test/builders";
import { budgetsIn } from "../../categories/budgets";
import { labelsFrom } from "../../categories/categories";
import { sumBy } from "../../collections";
import { sumOf } from "../../money/totals";
import { slicesOf } from "../breakdown";
import { runningTotals, trendShape } from "../trend";

it("has differences that sum to the budgets less the total spent, and lists every budget", () => {
  fc.assert(
    fc.property(anyRecords, ({ expenses, categoryBudgets }) => {
      const slices = slicesOf(
        expenses,
        labelsFrom(CATEGORIES),
        budgetsIn(EVENT_ID, categoryBudgets),
      );
      const budgeted = sumBy(categoryBudgets, ({ amountMinor }) => amountMinor);
      expect(sumBy(slices, ({ budgetMinor }) => budgetMinor)).toBe(budgeted);
      expect(sumBy(slices, ({ differenceMinor }) => differenceMinor)).toBe(
        budgeted - sumOf(expenses),
      );
    }),
  );
});

it("has a chart that ends at the total spent, and stays in its box", () => {
  fc.assert(
    fc.property(anyRecords, ({ events: [{ budgetMinor }], expenses }) => {
      const points = runningTotals(expenses);
      expect(points.at(-1)?.totalMinor ?? 0).toBe(sumOf(expenses));
      const { line } = trendShape(points, budgetMinor, {
        width: 100,
        height: 100,
      });
      expect(
        line
          .split(/[MHV ]/)
          .filter((number) => !(number >= 0 && number <= 100)),
      ).toEqual([]);
    }),
  );
});

it("draws a weekend as two steps of equal width", () => {
  const points = runningTotals(
    ["2027-01-02", "2027-01-03"].map((date) => anExpense({ date })),
  );
  expect(trendShape(points, 100_00, { width: 200, height: 100 })).toMatchObject(
    {
      line: "M0 100H0V70H100V40H200",
      budgetY: 0,
    },
  );
});

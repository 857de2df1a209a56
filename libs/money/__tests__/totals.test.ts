import * as fc from "fast-check";
import { anyAmount, anyExpenses, CATEGORIES } from "@/test/arbitraries";
import { aCategory, anExpense } from "@/test/builders";
import { labelsFrom } from "../../categories/categories";
import { sumBy } from "../../collections";
import { slicesOf } from "../../report/breakdown";
import { arcPath, arcsOf } from "../../report/donut";
import { balanceOf, headlineInFull } from "../balance";
import { createMoney } from "../money";
import { sumOf } from "../totals";

const money = createMoney({ tag: "en-US" }, "$");
const labelOf = labelsFrom(CATEGORIES);
const slicesFor = (...amounts) =>
  slicesOf(
    amounts.map((amountMinor, index) =>
      anExpense({ amountMinor, categoryId: CATEGORIES[index - 1]?.id ?? null }),
    ),
    labelOf,
  );

describe("an event's balance", () => {
  it.each([
    [1000_00, 350_50, "$649.50 remaining", 35, 0.3505],
    [40_00, 23_00, "$17.00 remaining", 58, 0.575],
    [100_00, 100_00, "$0.00 remaining", 100, 1],
    [100_00, 120_00, "Over by $20.00", 120, 1],
    [100_00, -5_00, "$105.00 remaining", 0, 0],
    [0, 64_20, "No budget set", null, 0],
  ])(
    "with a budget of %d and %d spent reads %s",
    (budgetMinor, spentMinor, words, percentUsed, fill) => {
      const balance = balanceOf({ budgetMinor, spentMinor });
      expect(headlineInFull(balance, money)).toBe(words);
      expect(balance).toMatchObject({ percentUsed, fill });
    },
  );

  it("adds up to the budget exactly", () => {
    fc.assert(
      fc.property(anyAmount, anyExpenses, (budgetMinor, expenses) => {
        const { remainingMinor } = balanceOf({
          budgetMinor,
          spentMinor: sumOf(expenses),
        });
        const exact = expenses.reduce(
          (left, { kind, amountMinor }) =>
            left - BigInt(kind === "refund" ? -amountMinor : amountMinor),
          BigInt(budgetMinor),
        );
        expect(String(remainingMinor)).toBe(String(exact));
      }),
    );
  });
});

describe("the breakdown", () => {
  it("lists the largest first, with shares to one decimal", () => {
    const rows = slicesFor(10_00, 20_00, 30_00).map(
      ({ category, share }) => `${category.name} ${money.formatShare(share)}`,
    );
    expect(rows).toEqual(["Décor 50%", "Venue 33.3%", "Uncategorised 16.7%"]);
  });

  it("has slices that sum to the total spent", () => {
    fc.assert(
      fc.property(anyExpenses, (expenses) => {
        const slices = slicesOf(expenses, labelOf);
        expect(sumBy(slices, (slice) => slice.amountMinor)).toBe(
          sumOf(expenses),
        );
        expect(slices).toHaveLength(
          new Set(expenses.map(({ categoryId }) => categoryId)).size,
        );
      }),
    );
  });

  it("gives no slice and no share to a category that nets to zero or less", () => {
    const [venue, decor] = CATEGORIES.map(({ id }) => ({ categoryId: id }));
    const refund = anExpense({ ...decor, kind: "refund", amountMinor: 10_00 });
    const slices = slicesOf(
      [refund, anExpense({ ...venue, amountMinor: 60_00 })],
      labelOf,
    );
    expect(slices).toMatchObject([
      { share: 100 },
      { amountMinor: -10_00, share: null },
    ]);
    expect(arcsOf(slices)).toMatchObject([{ path: arcPath(0, 1) }]);

    const nothing = slicesOf([refund, { ...refund, kind: "expense" }], labelOf);
    expect([nothing, arcsOf(nothing)]).toMatchObject([
      [{ amountMinor: 0, share: null }],
      [],
    ]);
  });

  it("never shows a share as nothing", () => {
    expect(money.formatShare(slicesFor(99_999_00, 1)[1].share)).toBe("<0.1%");
  });

  it("draws one slice as a full ring", () => {
    expect(arcsOf(slicesFor(5_00))).toMatchObject([
      { path: arcPath(0, 1), colour: "#8E8E93" },
    ]);
  });

  it("draws 90% as 90% of the ring, and 50 slivers as one arc", () => {
    const categories = Array.from({ length: 51 }, () => aCategory());
    const slices = slicesOf(
      categories.map(({ id }, index) =>
        anExpense({ categoryId: id, amountMinor: index ? 2_00 : 900_00 }),
      ),
      labelsFrom(categories),
    );
    expect(slices).toHaveLength(51);
    expect(arcsOf(slices)).toMatchObject([
      { path: arcPath(0.0025, 0.8975) },
      { key: "slivers" },
    ]);
  });
});

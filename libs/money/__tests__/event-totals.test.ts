import * as fc from "fast-check";
import { anyFilter, anyRecords, CATEGORIES } from "@/test/arbitraries";
import { anEvent, anExpense } from "@/test/builders";
import { phoneWith } from "@/test/phones";
import { labelsFrom } from "../../categories/categories";
import { sumBy } from "../../collections";
import { shiftDay } from "../../days";
import { slicesOf } from "../../report/breakdown";
import { withDayHeadings } from "../../view/day-groups";
import { applyFilter } from "../../view/filter";
import { toPayItems } from "../../view/to-pay";
import { NO_TOTALS, overdueLabel, withCharges } from "../event-totals";
import { leftToday } from "../left-today";
import { createMoney } from "../money";
import { sumOf } from "../totals";

const totalled = (event, added) =>
  withCharges({ ...anEvent(event), ...NO_TOTALS }, { added });

it("has the same totals as SQL, and days, categories and filters each sum to them", async () => {
  await fc.assert(
    fc.asyncProperty(anyRecords, anyFilter, async (records, filter) => {
      const { events, expenses } = records;
      const { repository } = await phoneWith(0, records);
      const [{ lastUsedAt, ...stored }] = (await repository.overview()).events;
      expect(totalled(events[0], expenses)).toEqual(stored);
      expect(withCharges(stored, { removed: expenses, added: [] })).toEqual(
        totalled(events[0], []),
      );

      const shown = applyFilter(expenses, filter);
      const hidden = expenses.filter((expense) => !shown.includes(expense));
      expect([
        sumBy(
          withDayHeadings(expenses),
          ({ subtotalMinor = 0 }) => subtotalMinor,
        ),
        sumBy(
          slicesOf(expenses, labelsFrom(CATEGORIES)),
          ({ amountMinor }) => amountMinor,
        ),
        sumOf(shown) + sumOf(hidden),
      ]).toEqual(Array(3).fill(stored.spentMinor));
      expect(
        sumBy(
          toPayItems(expenses, "2027-02-20"),
          ({ owedMinor = 0 }) => owedMinor,
        ),
      ).toBe(stored.toPayMinor);
    }),
  );
});

it("counts a payment as overdue from the day after it is due", () => {
  const dueDate = "2027-01-04";
  const event = totalled({}, [
    anExpense({ dueDate, paidMinor: 0 }),
    anExpense({ dueDate, paidMinor: 30_00 }),
    anExpense({ dueDate, paidMinor: 0, kind: "refund" }),
  ]);
  expect(overdueLabel(event, dueDate)).toBeNull();
  expect(overdueLabel(event, "2027-01-05")).toBe("1 overdue");
});

const japan = { budgetMinor: 300_000_00, currencySymbol: "¥", days: 14 };
const weekend = { budgetMinor: 100_00, days: 3 };

it.each([
  [japan, 7, { 2: 180_000, 7: 3280 }, "¥11,720 left today of ¥15,000"],
  [
    japan,
    7,
    { 2: 180_000, 7: 3280, 12: 8000 },
    "¥10,720 left today of ¥14,000",
  ],
  [japan, 1, {}, "¥21,428 left today of ¥21,428"],
  [weekend, 1, { 1: 40 }, "$6.67 over today's $33.33"],
  [weekend, 2, { 1: 100 }, null],
  [weekend, 0, {}, null],
  [weekend, 4, {}, null],
  [{ ...weekend, budgetMinor: 0 }, 1, {}, null],
])("%j on day %d, having spent %j, reads %j", (fields, day, spent, words) => {
  const dayNumbered = (number) => shiftDay("2027-01-02", Number(number));
  const event = totalled(
    { ...fields, date: dayNumbered(1) },
    Object.entries(spent).map(([on, amount]) =>
      anExpense({ date: dayNumbered(on), amountMinor: amount * 100 }),
    ),
  );
  const left = leftToday(
    event,
    dayNumbered(day),
    createMoney({ tag: "en-US" }, event.currencySymbol),
  );
  expect(left && left.lead + left.rest).toBe(words);
});

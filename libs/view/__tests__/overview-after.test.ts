import * as fc from "fast-check";
import { anyRecords } from "@/test/arbitraries";
import { anExpense, EVENT_ID, nextId, someRecords } from "@/test/builders";
import { phoneWith } from "@/test/phones";
import { deletionOf, repeatOf } from "../../changes/expenses";
import { edited } from "../../changes/stamps";
import { withDayHeadings } from "../day-groups";
import { listAfter } from "../expense-list";
import { overviewAfter } from "../overview-after";
import { DEFAULT_VIEW } from "../view-prefs";

const later = new Date("2030-01-01");
const WRITES = {
  "a new expense": (expense) => ({
    put: { expenses: [repeatOf(expense, nextId(), later)] },
  }),
  "an edit": (expense) => ({
    put: {
      expenses: [edited(expense, { paidMinor: 1, date: "2027-02-14" }, later)],
    },
  }),
  "a deletion": (expense) => deletionOf(expense, later),
};

it.each(Object.keys(WRITES))(
  "after %s, has what a fresh reading has",
  async (write) => {
    await fc.assert(
      fc.asyncProperty(anyRecords, async (records) => {
        fc.pre(records.expenses.length > 0);
        const { repository } = await phoneWith(0, records);
        const changes = WRITES[write](records.expenses[0]);
        const patch = listAfter(
          EVENT_ID,
          { view: DEFAULT_VIEW, expenses: records.expenses },
          changes,
          "en",
        );
        const patched = overviewAfter(
          await repository.overview(),
          changes,
          new Map([[EVENT_ID, patch]]),
        );
        await repository.write(changes);
        expect(patched).toEqual(await repository.overview());
      }),
      { numRuns: 40 },
    );
  },
);

it("asks for a fresh reading if the event's list is not at hand", async () => {
  const { repository } = await phoneWith(0, someRecords());
  expect(
    overviewAfter(
      await repository.overview(),
      { put: { expenses: [anExpense()] } },
      new Map(),
    ),
  ).toBeNull();
});

it("gives a day that is cut off at the end of a page its whole subtotal", () => {
  const expenses = [
    anExpense(),
    anExpense(),
    anExpense({ date: "2027-01-01" }),
  ];
  expect(withDayHeadings(expenses, 1)).toEqual([
    { day: "2027-01-02", subtotalMinor: 60_00 },
    expenses[0],
  ]);
});

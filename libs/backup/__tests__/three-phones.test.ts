import * as fc from "fast-check";
import { CATEGORIES } from "@/test/arbitraries";
import {
  aBudget,
  anEvent,
  anExpense,
  NOW,
  someRecords,
  uuid,
} from "@/test/builders";
import { fakeClock } from "@/test/fakes";
import {
  exportJson,
  importInto,
  merging,
  phones,
  phoneWith,
} from "@/test/phones";
import { deletionOf } from "../../changes/expenses";
import { edited, fieldsOf, newHistory } from "../../changes/stamps";
import { shiftDay } from "../../days";
import { stampAfter } from "../../instants";
import { EVENT_TYPES, EXPENSE_KINDS } from "../../records";
import { keyOf } from "../../repository";

const EVENTS = [1, 2, 3].map((number) => anEvent({ id: uuid(number) }));
const START = someRecords({
  categories: CATEGORIES,
  events: EVENTS,
  expenses: [1, 1, 2].map((number) => anExpense({ eventId: uuid(number) })),
});

const VALUES = {
  name: (n) => `Name ${n}`,
  note: (n) => (n % 4 ? `Note ${n}` : null),
  date: (n) => shiftDay("2027-01-01", n),
  type: (n) => EVENT_TYPES[n % 5],
  budgetMinor: (n) => n,
  currencySymbol: (n) => "$€¥"[n % 3],
  days: (n) => n + 1,
  amountMinor: (n) => n,
  kind: (n) => EXPENSE_KINDS[n % 2],
  paidMinor: (n) => (n % 4 ? n : null),
  dueDate: (n) => shiftDay("2027-05-01", n),
  categoryId: (n) => CATEGORIES[n % 4]?.id ?? null,
};

const anyHistory = fc.array(
  fc.record({
    side: fc.nat(2),
    step: fc.constantFrom(
      "add",
      "editEvent",
      "editExpense",
      "editExpense",
      "budget",
      "delete",
      "receive",
      "receive",
      "receiveAndKeep",
    ),
    pick: fc.nat(11),
    field: fc.nat(7),
    value: fc.integer({ min: 1, max: 99 }),
    wait: fc.constantFrom(0, 0, 1, 5000, -9000),
  }),
  { minLength: 15, maxLength: 45, size: "max" },
);
const anySkews = fc.constantFrom(
  [0, 0, 0],
  [0, 1, -3_600_000],
  [0, 0, 86_400_000 * 400],
);

/** Plays a history, and returns its own account of each edit and deletion. */
async function play(history, skews) {
  const clocks = skews.map((skew) => fakeClock(new Date(NOW.getTime() + skew)));
  const [edits, deletions] = [[], []];

  for (const { side, step, pick, field, value, wait } of history) {
    clocks[side].advance(wait);
    const now = clocks[side].now();
    const { repository } = phones[side];
    const records = await repository.records();
    const from = (list, index = pick) => list[index % list.length];

    if (step === "add") {
      const expense = anExpense({
        eventId: from(EVENTS).id,
        ...newHistory(now),
      });
      await repository.write({ put: { expenses: [expense] } });
      edits.push({
        key: expense.id,
        field: "name",
        value: expense.name,
        at: expense.updatedAt,
      });
    } else if (step.startsWith("edit")) {
      const kind = step === "editEvent" ? "events" : "expenses";
      const before = from(records[kind]);
      if (!before) continue;
      const name = from(fieldsOf(before), field);
      const after = edited(before, { [name]: VALUES[name](value) }, now);
      await repository.write({ put: { [kind]: [after] } });
      if (after !== before) {
        edits.push({
          key: after.id,
          field: name,
          value: after[name],
          at: after.updatedAt,
        });
      }
    } else if (step === "budget") {
      const budget = aBudget(from(CATEGORIES, field), {
        eventId: from(EVENTS).id,
        amountMinor: value - 1,
      });
      const last =
        records.categoryBudgets.find(
          (other) => keyOf(other) === keyOf(budget),
        ) ?? budget;
      budget.updatedAt = stampAfter(last.updatedAt, now);
      await repository.write({ put: { categoryBudgets: [budget] } });
      edits.push({
        key: keyOf(budget),
        field: "amountMinor",
        value: budget.amountMinor,
        at: budget.updatedAt,
      });
    } else if (step === "delete" && records.expenses.length > 0) {
      const changes = deletionOf(from(records.expenses), now);
      await repository.write(changes);
      deletions.push(...changes.put.deletions);
    } else if (step.startsWith("receive")) {
      const file = await exportJson(
        phones[(side + 1 + (value % 2)) % 3],
        EVENTS[pick % 4]?.id,
      );
      const keep = step === "receive" ? [] : deletions.map(keyOf);
      await importInto(phones[side], file, merging(now, { keep }));
    }
  }
  return { edits, deletions };
}

it("three phones end the same, and lose an edit only to a later edit of that field or a later deletion", async () => {
  await fc.assert(
    fc.asyncProperty(anyHistory, anySkews, async (history, skews) => {
      for (const side of phones.keys()) await phoneWith(side, START);
      const { edits, deletions } = await play(history, skews);

      // Twice round the ring takes everything to everyone.
      for (const side of [0, 1, 2, 0, 1, 2]) {
        await importInto(
          phones[(side + 1) % 3],
          await exportJson(phones[side]),
          merging(NOW),
        );
      }
      const ends = await Promise.all(
        phones.map(
          async ({ repository }) =>
            new Map(
              Object.values(await repository.records())
                .flat()
                .map((record) => [keyOf(record), record]),
            ),
        ),
      );
      expect(ends.slice(1)).toEqual([ends[0], ends[0]]);

      // Of two edits at the same instant, either may win.
      const standing = edits.filter(
        (edit) =>
          !edits.some(
            (other) =>
              other !== edit &&
              other.key === edit.key &&
              other.field === edit.field &&
              other.at >= edit.at,
          ) &&
          !deletions.some(
            ({ id, deletedAt }) => id === edit.key && deletedAt > edit.at,
          ),
      );
      expect(standing.map(({ key, field }) => ends[0].get(key)[field])).toEqual(
        standing.map(({ value }) => value),
      );
    }),
  );
});

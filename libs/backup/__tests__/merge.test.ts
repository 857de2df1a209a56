import * as fc from "fast-check";
import { anyRecords } from "@/test/arbitraries";
import {
  aBackup,
  aCategory,
  aDeletion,
  aFirstLaunch,
  anEvent,
  anExpense,
  EVENT_ID,
  NOW,
  someRecords,
  uuid,
} from "@/test/builders";
import { fakeClock } from "@/test/fakes";
import { installWith } from "@/test/sqlite";
import { importInto, phones, phoneWith } from "@/test/two-phones";
import { deletionOf } from "../../changes/expenses";
import { stampsFor } from "../../changes/stamps";
import { byId } from "../../collections";
import { planMerge } from "../plan";
import { backupToJson, recordsOfEvent } from "../write";

const shareEvent = async ({ repository }) =>
  backupToJson(
    aBackup({
      ...recordsOfEvent(await repository.records(), EVENT_ID),
      scope: "event",
    }),
  );

const merging =
  (now, keepAll = false) =>
  (device, backup) => {
    const keep = new Set(
      keepAll
        ? [...device.expenses, ...backup.expenses].map(({ id }) => id)
        : [],
    );
    return planMerge(device, backup, { keep, symbol: null }, now);
  };

it("merges twice as it merges once", async () => {
  const sameIds = (records) => ({
    ...records,
    expenses: records.expenses.map((expense, index) => ({
      ...expense,
      id: uuid(index + 9 + records.deletions.length),
    })),
  });
  await fc.assert(
    fc.asyncProperty(
      anyRecords.map(sameIds),
      anyRecords.map(sameIds),
      async (mine, theirs) => {
        const device = await phoneWith(0, mine);
        const once = await importInto(device, aBackup(theirs), merging(NOW));
        expect(await importInto(device, aBackup(theirs), merging(NOW))).toEqual(
          once,
        );
      },
    ),
  );
});

it("shares one event, and nothing of any other", async () => {
  const [music, secret] = [aCategory(), aCategory({ name: "Secret" })];
  const other = { eventId: uuid(2) };
  const shared = someRecords({
    categories: [music],
    expenses: [anExpense({ categoryId: music.id })],
    deletions: [aDeletion()],
  });
  const device = await installWith(shared);
  await device.repository.write({
    put: {
      categories: [secret],
      events: [anEvent({ id: other.eventId })],
      expenses: [anExpense({ ...other, categoryId: secret.id })],
      deletions: [aDeletion(other)],
    },
  });
  expect(JSON.parse(await shareEvent(device))).toEqual(
    aBackup({ ...shared, scope: "event" }),
  );
});

describe("two phones with clocks that disagree", () => {
  const STEPS = {
    add: ({ now, value, categoryId }) => ({
      put: {
        expenses: [
          anExpense({
            amountMinor: value,
            categoryId,
            ...stampsFor(undefined, now),
          }),
        ],
      },
    }),
    edit: ({ now, value, expense }) =>
      expense && {
        put: {
          expenses: [
            { ...expense, amountMinor: value, ...stampsFor(expense, now) },
          ],
        },
      },
    delete: ({ now, expense }) => expense && deletionOf(expense, now),
    rebudget: ({ now, value, event }) => ({
      put: {
        events: [{ ...event, budgetMinor: value, ...stampsFor(event, now) }],
      },
    }),
    dropCategory: ({ categoryId }) =>
      categoryId && { remove: { categories: [categoryId] } },
  };
  const anyHistory = fc.array(
    fc.record({
      side: fc.nat(1),
      step: fc.constantFrom(...Object.keys(STEPS), "receive", "receiveAndKeep"),
      value: fc.integer({ min: 1, max: 99 }),
      wait: fc.constantFrom(0, 1, 5000, -9000),
    }),
    { maxLength: 40, size: "max" },
  );
  const shown = ({ events, expenses, deletions }) => [
    events,
    byId(expenses.map(({ categoryId, ...rest }) => rest)),
    byId(deletions),
  ];

  it("show the same expenses once they have swapped files", async () => {
    await fc.assert(
      fc.asyncProperty(
        anyHistory,
        fc.constantFrom(0, 1, -3_600_000, 86_400_000 * 400),
        async (history, skew) => {
          const clocks = [
            fakeClock(),
            fakeClock(new Date(NOW.getTime() + skew)),
          ];
          const start = someRecords({ expenses: [anExpense(), anExpense()] });
          for (const side of [0, 1]) {
            await phoneWith(side, { ...start, ...aFirstLaunch().put });
          }

          for (const { side, step, value, wait } of history) {
            clocks[side].advance(wait);
            const now = clocks[side].now();
            if (step in STEPS) {
              const { events, expenses, categories } =
                await phones[side].repository.records();
              const picked = {
                event: events[0],
                expense: expenses[value % expenses.length],
                categoryId: categories[value % 7]?.id ?? null,
              };
              await phones[side].repository.write(
                STEPS[step]({ now, value, ...picked }) ?? {},
              );
            } else {
              await importInto(
                phones[side],
                await shareEvent(phones[1 - side]),
                merging(now, step === "receiveAndKeep"),
              );
            }
          }

          const files = await Promise.all(phones.map(shareEvent));
          const [a, b] = await Promise.all(
            phones.map((phone, side) =>
              importInto(phone, files[1 - side], merging(clocks[side].now())),
            ),
          );
          expect(shown(a)).toEqual(shown(b));
        },
      ),
    );
  });
});

it("settles a tie in the same way on both phones", async () => {
  const cake = anExpense();
  const sides = [40_00, 50_00].map((amountMinor) =>
    someRecords({ expenses: [{ ...cake, amountMinor }] }),
  );
  for (const side of [0, 1]) {
    const phone = await phoneWith(side, sides[side]);
    const merged = await importInto(
      phone,
      aBackup(sides[1 - side]),
      merging(NOW),
    );
    expect(merged.expenses).toMatchObject([{ amountMinor: 50_00 }]);
  }
});

it("lets a deletion remove an expense of its own event only", async () => {
  const cake = anExpense();
  const file = aBackup({
    events: [anEvent({ id: uuid(2) })],
    deletions: [aDeletion({ id: cake.id, eventId: uuid(2) })],
  });
  const phone = await phoneWith(0, someRecords({ expenses: [cake] }));
  expect(await importInto(phone, file, merging(NOW))).toMatchObject({
    expenses: [cake],
    deletions: [],
  });
});

import { byId } from "@/libs/collections";
import { MAX_AMOUNT_MINOR, MAX_RECORDS } from "@/libs/limits";
import { DEFAULT_SETTINGS } from "@/libs/records";
import { listAfter } from "@/libs/view/expense-list";
import { DEFAULT_VIEW } from "@/libs/view/view-prefs";
import {
  aBudget,
  aCategory,
  aDeletion,
  anEvent,
  anExpense,
  EARLIER,
  EVENT_ID,
  NOW,
  someRecords,
  uuid,
} from "./builders";
import { createMemoryRepository } from "./memory-repository";
import { installWith } from "./sqlite";

const music = aCategory();
const trip = anEvent({ id: uuid(2), name: "Lisbon trip" });
const band = anExpense({
  name: "Band",
  amountMinor: 500_00,
  stamps: { name: EARLIER },
  categoryId: music.id,
});
const cake = anExpense({
  name: "'); DROP TABLE expenses; --",
  note: 'Two "tiers"\n🎂',
});
const train = anExpense({
  name: "Train",
  eventId: trip.id,
  categoryId: music.id,
});
const records = someRecords({
  categories: [music],
  events: [anEvent(), trip],
  expenses: [band, cake, train],
  deletions: [aDeletion()],
  categoryBudgets: [aBudget(music)],
});

describe.each([
  ["SQLite", async () => (await installWith({})).repository],
  ["in-memory", async () => createMemoryRepository()],
])("the %s repository", (_, create) => {
  let repository;
  beforeEach(async () => {
    repository = await create();
    await repository.write({ put: records });
  });
  const eventNames = async () =>
    (await repository.overview()).events.map(({ name }) => name);

  it("returns whole records, as they were written", async () => {
    expect(await repository.records()).toEqual(records);
    expect(await repository.expensesOf(EVENT_ID)).toEqual([band, cake]);
    expect(await repository.expensesOf(uuid(404))).toEqual([]);
  });

  it("returns one event's records, with every category", async () => {
    expect(await repository.records(trip.id)).toEqual(
      someRecords({ categories: [music], events: [trip], expenses: [train] }),
    );
  });

  it("counts the expenses that were changed or deleted after an instant", async () => {
    expect(await repository.changesSince(null)).toEqual({
      count: 4,
      oldestAt: EARLIER,
    });
    expect(await repository.changesSince(EARLIER)).toEqual({
      count: 1,
      oldestAt: NOW.toISOString(),
    });
  });

  it("keeps one budget for each event and category, which goes with the category", async () => {
    const raised = aBudget(music, { amountMinor: 900_00 });
    await repository.write({ put: { categoryBudgets: [raised] } });
    expect((await repository.records()).categoryBudgets).toEqual([raised]);
    await repository.write({ remove: { categories: [music.id] } });
    expect((await repository.records()).categoryBudgets).toEqual([]);
  });

  it("totals each event and counts each category's expenses", async () => {
    await repository.write({
      put: { expenses: [anExpense({ amountMinor: MAX_AMOUNT_MINOR })] },
      remove: { expenses: [train.id] },
    });
    expect(await repository.overview()).toMatchObject({
      events: [
        { spentMinor: MAX_AMOUNT_MINOR + 530_00, expenseCount: 3 },
        { spentMinor: 0, expenseCount: 0 },
      ],
    });
    expect(await repository.categoryUse()).toEqual({ [music.id]: 1 });
  });

  it("orders events by the latest edit or deletion in them", async () => {
    const edited = { ...train, updatedAt: "2027-02-01T00:00:00.000Z" };
    await repository.write({ put: { expenses: [edited] } });
    expect(await eventNames()).toEqual(["Lisbon trip", "Garden wedding"]);
    expect(await repository.latestExpenses(1)).toEqual([edited]);

    await repository.write({
      put: {
        deletions: [aDeletion({ deletedAt: "2027-03-01T00:00:00.000Z" })],
      },
    });
    expect(await eventNames()).toEqual(["Garden wedding", "Lisbon trip"]);
  });

  it("keeps the expenses of an event or category that is overwritten", async () => {
    await repository.write({
      put: {
        events: [anEvent({ name: "Renamed" })],
        categories: [{ ...music, name: "Sound" }],
      },
    });
    expect(await eventNames()).toContain("Renamed");
    expect(await repository.expensesOf(EVENT_ID)).toEqual([band, cake]);
  });

  it("removes an event with its expenses and deletions", async () => {
    await repository.write({ remove: { events: [EVENT_ID] } });
    expect(await repository.records()).toEqual({
      categories: [music],
      events: [trip],
      expenses: [train],
      deletions: [],
      categoryBudgets: [],
    });
  });

  it("leaves a removed category's expenses uncategorised, and not edited", async () => {
    await repository.write({ remove: { categories: [music.id] } });
    expect(await repository.expensesOf(EVENT_ID)).toEqual([
      { ...band, categoryId: null },
      cake,
    ]);
  });

  it("clears the records and keeps the settings", async () => {
    await repository.write({
      settings: { pinHash: "ab", currencySymbol: "€" },
    });
    await repository.write({ clear: true, put: { events: [trip] } });
    expect(await repository.records()).toEqual(someRecords({ events: [trip] }));
    expect((await repository.overview()).settings).toEqual({
      ...DEFAULT_SETTINGS,
      pinHash: "ab",
      currencySymbol: "€",
    });
  });

  it("applies none of a write that fails", async () => {
    const changes = {
      clear: true,
      put: { events: [trip], expenses: [band] },
      settings: { currencySymbol: "€" },
    };
    await expect(repository.write(changes)).rejects.toThrow(/^Could not save$/);
    expect(await repository.records()).toEqual(records);
    expect((await repository.overview()).settings).toEqual(DEFAULT_SETTINGS);
  });

  it("keeps calls that overlap apart, and in order", async () => {
    const results = await Promise.allSettled([
      repository.write({ clear: true, put: { expenses: [band] } }),
      repository.write({ remove: { expenses: [band.id] } }),
      repository.expensesOf(EVENT_ID),
    ]);
    expect(results).toMatchObject([
      { status: "rejected" },
      { status: "fulfilled" },
      { value: [cake] },
    ]);
  });

  it.each([
    {
      remove: { expenses: [band.id] },
      put: { expenses: [{ ...cake, name: "Tart" }, anExpense()] },
    },
    { remove: { categories: [music.id] } },
    { remove: { events: [trip.id] } },
    { remove: { events: [EVENT_ID] } },
    { put: { expenses: [{ ...cake, eventId: trip.id }] } },
    { clear: true, put: { events: [anEvent()], expenses: [cake] } },
  ])("agrees with the patch that loaded lists get (%#)", async (changes) => {
    await repository.write(changes);
    const list = { view: DEFAULT_VIEW, expenses: [band, cake] };
    expect(await repository.expensesOf(EVENT_ID)).toEqual(
      listAfter(EVENT_ID, list, changes, "en").list.expenses,
    );
  });

  it("holds 50,000 expenses, and lets them be edited but not added to", async () => {
    const progress = [];
    const expenses = Array.from({ length: MAX_RECORDS.expenses - 3 }, () =>
      anExpense(),
    );
    await repository.write({ put: { expenses } }, (fraction) =>
      progress.push(fraction),
    );
    expect(progress.at(-1)).toBe(1);

    await repository.write({ put: { expenses: [{ ...band, name: "DJ" }] } });
    await expect(
      repository.write({ put: { expenses: [anExpense()] } }),
    ).rejects.toThrow("50,000 expenses");
    expect(byId(await repository.expensesOf(EVENT_ID)).size).toBe(
      MAX_RECORDS.expenses - 1,
    );
  });
});

import * as fc from "fast-check";
import { anyRecords } from "@/test/arbitraries";
import {
  aBackup,
  aBudget,
  aCategory,
  aDeletion,
  anEvent,
  anExpense,
  EVENT_ID,
  NOW,
  someRecords,
  uuid,
} from "@/test/builders";
import { exportJson, importInto, merging, phoneWith } from "@/test/phones";
import { installWith } from "@/test/sqlite";
import { categoryFinder, labelsFrom } from "../../categories/categories";
import { edited } from "../../changes/stamps";
import { reverting } from "../../changes/undo";
import { byId } from "../../collections";
import { RECORD_KINDS } from "../../repository";
import { validateBackup } from "../validate";

it("merges twice as it merges once, and can be undone", async () => {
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

        const { changes } = merging(NOW)(
          mine,
          await validateBackup(aBackup(theirs)),
        );
        await device.repository.write(reverting(changes, mine));
        const undone = await device.repository.records();
        for (const kind of RECORD_KINDS) {
          expect(new Set(undone[kind])).toEqual(new Set(mine[kind]));
        }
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
  expect(JSON.parse(await exportJson(device, EVENT_ID))).toEqual(
    aBackup({ ...shared, scope: "event" }),
  );
});

describe("two organisers who each change something, and then swap files", () => {
  const [food, transport, venue, decor] = [
    "Food & Drink",
    "Transport",
    "Venue",
    "Decor",
  ].map((name) => aCategory({ name }));
  const cake = anExpense({ amountMinor: 90_00 });
  const band = anExpense({ name: "Band", paidMinor: 0 });
  const tea = anExpense({ name: "Tea", categoryId: food.id });
  const taxi = anExpense({ name: "Taxi", categoryId: transport.id });

  const edit =
    (kind, { id }, fields) =>
    (records, now) => ({
      put: { [kind]: [edited(byId(records[kind]).get(id), fields, now)] },
    });
  const budgetFor =
    ({ name }) =>
    ({ categories }, now) => ({
      put: {
        categoryBudgets: [
          aBudget(categoryFinder(categories)(name), {
            updatedAt: now.toISOString(),
          }),
        ],
      },
    });

  /** B has the same category names under ids of its own, and makes its change later. */
  async function swapAfter(...changes) {
    const categories = [food, transport, venue, decor];
    const a = await phoneWith(
      0,
      someRecords({
        categories,
        expenses: [cake, band, tea, taxi],
        categoryBudgets: [aBudget(food)],
      }),
    );
    const b = await phoneWith(1, {
      categories: categories.map(({ name }) => aCategory({ name })),
    });
    await importInto(b, await exportJson(a, EVENT_ID), merging(NOW));

    for (const [side, { repository }] of [a, b].entries()) {
      const now = new Date(NOW.getTime() + side * 1000);
      await repository.write(
        changes[side]?.(await repository.records(), now) ?? {},
      );
    }
    const [fromA, fromB] = [
      await exportJson(a, EVENT_ID),
      await exportJson(b, EVENT_ID),
    ];
    return [
      await importInto(a, fromB, merging(NOW)),
      await importInto(b, fromA, merging(NOW)),
    ];
  }

  it.each([
    ["events", anEvent(), { budgetMinor: 5000_00 }, { note: "Parking" }],
    ["expenses", cake, { amountMinor: 450_00 }, { note: "Lemon" }],
    ["expenses", band, { paidMinor: 10_00 }, { name: "Quartet" }],
    ["expenses", cake, { amountMinor: 450_00 }, { amountMinor: 120_00 }],
  ])(
    "both end with the later edit of each field (%#)",
    async (kind, record, first, second) => {
      for (const records of await swapAfter(
        edit(kind, record, first),
        edit(kind, record, second),
      )) {
        expect(byId(records[kind]).get(record.id)).toMatchObject({
          ...first,
          ...second,
        });
      }
    },
  );

  it("both end with each one's category budget", async () => {
    for (const { categories, categoryBudgets } of await swapAfter(
      budgetFor(venue),
      budgetFor(decor),
    )) {
      const names = categoryBudgets.map(
        ({ categoryId }) => labelsFrom(categories)(categoryId).name,
      );
      expect(names.sort()).toEqual(["Decor", "Food & Drink", "Venue"]);
    }
  });

  it("a renamed category keeps its expenses and its budget, and gets no twin", async () => {
    const catering = { ...food, name: "Catering" };
    const [a] = await swapAfter(
      () => ({ put: { categories: [catering] } }),
      edit("expenses", tea, { amountMinor: 4_00 }),
    );
    expect(a).toMatchObject({
      categories: [catering, transport, venue, decor],
      categoryBudgets: [aBudget(food)],
    });
    expect(byId(a.expenses).get(tea.id)).toMatchObject({
      amountMinor: 4_00,
      categoryId: food.id,
    });
  });

  it("a deleted category stays deleted", async () => {
    const [a] = await swapAfter(() => ({
      remove: { categories: [transport.id] },
    }));
    expect(a.categories).toEqual([food, venue, decor]);
    expect(byId(a.expenses).get(taxi.id).categoryId).toBeNull();
  });
});

describe("a later file", () => {
  const cake = anExpense();
  const unpaid = edited(
    cake,
    { paidMinor: 0, name: "Tart" },
    new Date("2027-01-05"),
  );
  const later = {
    note: "Ask about parking",
    updatedAt: "2027-01-06T10:00:00.000Z",
  };
  const mergeIn = async (fields) =>
    (
      await importInto(
        await phoneWith(0, someRecords({ expenses: [unpaid] })),
        aBackup(fields),
        merging(NOW),
      )
    ).expenses[0];

  it("of version 1 changes only the fields that it can hold", async () => {
    expect(
      await mergeIn({ schemaVersion: 1, expenses: [{ ...cake, ...later }] }),
    ).toMatchObject({
      ...later,
      name: "Cake",
      paidMinor: 0,
    });
  });

  it("whose stamps an editor left behind wins every field", async () => {
    const stale = {
      ...cake,
      ...later,
      stamps: { date: "2027-01-03T00:00:00.000Z" },
    };
    expect(await mergeIn({ expenses: [stale] })).toEqual({ ...cake, ...later });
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

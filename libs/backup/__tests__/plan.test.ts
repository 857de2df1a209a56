import {
  aBackup,
  aCategory,
  aDeletion,
  aFirstLaunch,
  anEvent,
  anExpense,
  EARLIER,
  NOW,
  someRecords,
  uuid,
} from "@/test/builders";
import { installWith } from "@/test/sqlite";
import { describePlan, describeResult } from "../describe";
import { modesFor, planMerge, planReplace, symbolsClash } from "../plan";
import { validateBackup } from "../validate";

const LATER = "2027-01-05T00:00:00.000Z";
const cake = anExpense();

async function merge(mine, theirs, keep = []) {
  const { repository } = await installWith(someRecords(mine));
  const plan = planMerge(
    await repository.records(),
    await validateBackup(aBackup(theirs)),
    { keep: new Set(keep), symbol: null },
    NOW,
  );
  await repository.write(plan.changes);
  return { plan, ...(await repository.records()) };
}

describe("merging a co-organiser's file", () => {
  const mine = aFirstLaunch().put.categories;
  const theirs = aFirstLaunch().put.categories.map((category) => ({
    ...category,
    name: category.name.toUpperCase(),
    colour: "#000000",
  }));
  const band = anExpense({
    name: "Band",
    amountMinor: 500_00,
    updatedAt: LATER,
  });
  const phoneA = {
    categories: mine,
    expenses: [
      { ...cake, updatedAt: "2027-01-03T10:00:00.000Z" },
      band,
      anExpense({ name: "Flowers", amountMinor: 80_00 }),
    ],
  };
  const phoneB = {
    categories: theirs,
    expenses: [
      { ...cake, amountMinor: 35_00, updatedAt: "2027-01-03T09:00:00.5-01:00" },
      { ...band, amountMinor: 450_00, updatedAt: EARLIER },
      anExpense({
        name: "Hall",
        amountMinor: 200_00,
        categoryId: theirs[0].id,
      }),
    ],
  };

  it("takes the newer of each record, and keeps the device's categories", async () => {
    const { plan, categories, expenses } = await merge(phoneA, phoneB);
    expect(categories).toEqual(mine);
    expect(expenses).toMatchObject([
      { amountMinor: 35_00 },
      { amountMinor: 500_00 },
      { name: "Flowers" },
      { name: "Hall", categoryId: mine[0].id },
    ]);
    expect(plan.totals).toMatchObject([
      { name: "Garden wedding", beforeMinor: 610_00, afterMinor: 815_00 },
    ]);
    expect(describePlan(plan)).toBe("Adds 1 expense. Updates 1 expense.");
  });

  it("changes nothing the second time", async () => {
    const { plan, ...once } = await merge(phoneA, phoneB);
    const { plan: again, ...twice } = await merge(once, phoneB);
    expect(twice).toEqual(once);
    expect([plan, again].map(describeResult)).toEqual([
      "Added 1 expense. Updated 1 expense.",
      "Already up to date.",
    ]);
  });
});

it("matches a category by id before its name", async () => {
  const [music, sound] = [aCategory(), aCategory({ name: "Sound" })];
  const merged = await merge(
    { categories: [music, sound] },
    {
      categories: [{ ...music, name: "Sound" }],
      expenses: [{ ...cake, categoryId: music.id }],
    },
  );
  expect(merged).toMatchObject({
    categories: [music, sound],
    expenses: [{ categoryId: music.id }],
  });
});

it("fills an empty category on a tie, and only then", async () => {
  const music = aCategory();
  const theirs = {
    categories: [music],
    expenses: [{ ...cake, categoryId: music.id }],
  };
  expect((await merge({ expenses: [cake] }, theirs)).expenses).toEqual(
    theirs.expenses,
  );
  expect(
    (await merge({ expenses: [{ ...cake, updatedAt: LATER }] }, theirs))
      .expenses[0].categoryId,
  ).toBeNull();
});

describe("a deletion", () => {
  const deletedAt = (time) => ({
    deletions: [aDeletion({ id: cake.id, deletedAt: time })],
  });
  const present = { expenses: [cake] };

  describe.each([
    ["file", (deleted, keep) => merge(present, deleted, keep)],
    ["device", (deleted, keep) => merge(deleted, present, keep)],
  ])("in the %s", (deletedBy, mergeWith) => {
    it("beats an older record, and the plan names it", async () => {
      expect(await mergeWith(deletedAt(LATER))).toMatchObject({
        expenses: [],
        ...deletedAt(LATER),
        plan: { disputed: [{ expense: cake, deletedBy }] },
      });
    });

    it("loses a tie with a record", async () => {
      expect(await mergeWith(deletedAt(EARLIER))).toMatchObject({
        ...present,
        deletions: [],
        plan: { disputed: [] },
      });
    });

    it("loses to Keep, even if it is stamped in the future", async () => {
      expect(
        await mergeWith(deletedAt("2030-01-01T00:00:00.000Z"), [cake.id]),
      ).toMatchObject({
        expenses: [{ ...cake, updatedAt: "2030-01-01T00:00:00.001Z" }],
        deletions: [],
        plan: { totals: [{ afterMinor: 30_00 }] },
      });
    });
  });

  it("is stored when it arrives, and the newest stays", async () => {
    expect(await merge({}, deletedAt(LATER))).toMatchObject(deletedAt(LATER));
    expect(await merge(deletedAt(EARLIER), deletedAt(LATER))).toMatchObject(
      deletedAt(LATER),
    );
    expect(await merge(deletedAt(LATER), deletedAt(EARLIER))).toMatchObject(
      deletedAt(LATER),
    );
  });

  it("never applies to an event: one that the device lacks comes in whole", async () => {
    const trip = anEvent({ id: uuid(2) });
    expect(await merge({ events: [trip] }, present)).toMatchObject({
      events: [trip, anEvent()],
      ...present,
      plan: { totals: [{ beforeMinor: null, afterMinor: 30_00 }] },
    });
  });
});

describe("the currency symbol", () => {
  const euros = aBackup({ currencySymbol: "€" });
  const [used, empty] = [someRecords(), someRecords({ events: [] })];
  const settingsAfterMerge = (device, symbol) =>
    planMerge(device, euros, { keep: new Set(), symbol }, NOW).changes.settings;

  it("comes from the file on Replace, and on a Merge into an app with no events", () => {
    expect(planReplace(used, euros).changes.settings).toEqual({
      currencySymbol: "€",
    });
    expect(
      planReplace(used, aBackup({ currencySymbol: null })).changes.settings,
    ).toBeUndefined();
    expect(settingsAfterMerge(empty, null)).toEqual({ currencySymbol: "€" });
  });

  it("must be chosen when the two differ", () => {
    expect([
      symbolsClash(used, "$", euros),
      symbolsClash(used, "€", euros),
      symbolsClash(empty, "$", euros),
    ]).toEqual([true, false, false]);
    expect(settingsAfterMerge(used, "$")).toEqual({ currencySymbol: "$" });
  });
});

it("refuses a merge that would pass the limit on expenses", () => {
  const half = () => ({
    expenses: Array.from({ length: 25_001 }, () => anExpense()),
  });
  const { refusal } = planMerge(
    someRecords(half()),
    aBackup(half()),
    { keep: new Set(), symbol: null },
    NOW,
  );
  expect(refusal.title).toContain("50,000 expenses");
});

it("says what Replace removes", () => {
  expect(
    describePlan(
      planReplace(someRecords({ expenses: [cake, anExpense()] }), aBackup()),
    ),
  ).toBe("Removes the 1 event and 2 expenses on this device first.");
});

it.each([
  ["json", "all", ["merge", "replace"]],
  ["json", "event", ["merge"]],
  ["db", "all", ["replace"]],
])("offers a %s file of scope %s: %j", (kind, scope, modes) => {
  expect(modesFor({ kind, backup: { scope } })).toEqual(modes);
});

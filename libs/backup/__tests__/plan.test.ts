import {
  aBackup,
  aBudget,
  aCategory,
  aDeletion,
  aFirstLaunch,
  anEvent,
  anExpense,
  EARLIER,
  EVENT_ID,
  NOW,
  someRecords,
  uuid,
} from "@/test/builders";
import { merging } from "@/test/phones";
import { installWith } from "@/test/sqlite";
import { edited } from "../../changes/stamps";
import { createMoney } from "../../money/money";
import { describePlan, describeResult } from "../describe";
import { describeDifference, describeTotals } from "../describe-difference";
import { firstChoices, modesFor, planMerge, planReplace } from "../plan";
import { previewLines } from "../preview-lines";
import { validateBackup } from "../validate";

const LATER = "2027-01-05T00:00:00.000Z";
const cake = anExpense();

async function merge(mine, theirs, keep = [], skip = []) {
  const { repository } = await installWith(someRecords(mine));
  const plan = merging(NOW, { keep, skip })(
    { ...(await repository.records()), currencySymbol: "£" },
    await validateBackup(aBackup(theirs)),
  );
  await repository.write(plan.changes);
  return { plan, ...(await repository.records()) };
}

function previewOf({ events }, unfolded = []) {
  const money = createMoney({ tag: "en-US" }, "$");
  const wording = {
    money,
    moneyBefore: money,
    labelOf: () => aCategory(),
    nameDay: String,
  };
  return previewLines(events, unfolded).map((line) => {
    if (line.type === "fold") return `${line.hidden} more`;
    return line.type === "heading"
      ? describeTotals(line.of, wording).join("")
      : Object.values(describeDifference(line.difference, wording)).join(": ");
  });
}

it("names each change with its old and new value, and folds a long list", async () => {
  const [taxi, music] = [
    anExpense({ name: "Taxi", updatedAt: LATER }),
    aCategory(),
  ];
  const { plan } = await merge(
    {
      categories: [music],
      expenses: [cake],
      deletions: [aDeletion({ id: taxi.id, deletedAt: EARLIER })],
    },
    {
      categories: [music],
      events: [edited(anEvent(), { budgetMinor: 100_00 }, NOW)],
      expenses: [
        ...Array.from({ length: 9 }, () => anExpense({ name: "Tea" })),
        taxi,
        edited(cake, { paidMinor: 10_00, note: "Lemon" }, NOW),
      ],
      categoryBudgets: [aBudget(music)],
    },
  );
  expect(previewOf(plan)).toEqual([
    "Remaining $970.00 → Over by $230.00",
    "Budget: $1,000.00 → $100.00",
    "Budget for Music: none → $200.00",
    "Cake · 2027-01-02: Paid: in full → $10.00\nNote: none → “Lemon”",
    "Taxi · 2027-01-02: $30.00, brought back, since it was changed after you deleted it",
    ...Array(4).fill("Tea · 2027-01-02: $30.00"),
    "5 more",
  ]);
  expect(previewOf(plan, [`${EVENT_ID} added`])).toHaveLength(14);
});

it("leaves out an unticked event, with all that only it needs", async () => {
  const [trip, music] = [anEvent({ id: uuid(2) }), aCategory()];
  const ofTrip = { eventId: trip.id, categoryId: music.id };
  const { plan, ...merged } = await merge(
    { events: [] },
    {
      categories: [music],
      events: [anEvent(), trip],
      expenses: [cake, anExpense(ofTrip)],
      deletions: [aDeletion({ eventId: trip.id })],
      categoryBudgets: [aBudget(music, ofTrip)],
    },
    [],
    [trip.id],
  );
  expect(merged).toEqual(someRecords({ expenses: [cake] }));
});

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
    expect(previewOf(plan)).toEqual([
      "Remaining $390.00 → $185.00",
      "Cake · 2027-01-02: $30.00 → $35.00",
      "Hall · 2027-01-02: $200.00",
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
        plan: { events: [{ differences: [{ expense: cake, deletedBy }] }] },
      });
    });

    it("loses a tie with a record", async () => {
      expect(await mergeWith(deletedAt(EARLIER))).toMatchObject({
        ...present,
        deletions: [],
      });
    });

    it("loses to Keep, even if it is stamped in the future", async () => {
      expect(
        await mergeWith(deletedAt("2030-01-01T00:00:00.000Z"), [cake.id]),
      ).toMatchObject({
        expenses: [
          {
            ...cake,
            updatedAt: "2030-01-01T00:00:00.001Z",
            stamps: { kept: "2030-01-01T00:00:00.001Z" },
          },
        ],
        deletions: [],
        plan: { events: [{ after: { spentMinor: 30_00 } }] },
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
      plan: { events: [{ before: null, after: { spentMinor: 30_00 } }] },
    });
  });
});

describe("the currency symbol", () => {
  const euros = aBackup({ currencySymbol: "€" });
  const device = someRecords({ currencySymbol: "£" });

  it("in Settings comes from the file on Replace, and never on Merge", () => {
    expect(planReplace(device, euros).changes.settings).toEqual({
      currencySymbol: "€",
    });
    expect(
      merging(NOW)({ ...device, events: [] }, euros).changes.settings,
    ).toBeUndefined();
  });

  it.each([
    ["€", "€"],
    [null, "£"],
  ])(
    "of a new event from a version 1 file in %s is %s",
    async (currencySymbol, taken) => {
      const { events } = await merge(
        { events: [anEvent({ currencySymbol: "¥" })] },
        {
          schemaVersion: 1,
          currencySymbol,
          events: [anEvent({ updatedAt: LATER }), anEvent({ id: uuid(2) })],
        },
      );
      expect(events).toMatchObject([
        { currencySymbol: "¥" },
        { currencySymbol: taken },
      ]);
    },
  );
});

it("refuses a merge that would pass the limit on expenses", () => {
  const half = () => ({
    expenses: Array.from({ length: 25_001 }, () => anExpense()),
  });
  const { refusal } = planMerge(
    someRecords(half()),
    aBackup(half()),
    { keep: new Set(), skip: new Set() },
    NOW,
  );
  expect(refusal.title).toContain("50,000 expenses");
});

it("says what Replace removes", () => {
  expect(
    describePlan(
      planReplace(
        someRecords({ expenses: [cake, anExpense()] }),
        aBackup({ expenses: [cake] }),
      ),
    ),
  ).toBe(
    "Removes the 1 event and 2 expenses on this device first. 1 expense on this device is not in the file.",
  );
});

it.each([
  ["json", "all", ["merge", "replace"]],
  ["json", "event", ["merge"]],
  ["db", "all", ["replace"]],
])("offers a %s file of scope %s: %j", (kind, scope, modes) => {
  expect(modesFor({ kind, backup: { scope } })).toEqual(modes);
  const preselected = (hasEvents) =>
    firstChoices({ kind, backup: { scope } }, hasEvents).mode;
  expect([true, false].map(preselected)).toEqual([modes[0], modes.at(-1)]);
});

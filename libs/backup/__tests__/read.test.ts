import {
  aBackup,
  aCategory,
  aDeletion,
  anEvent,
  anExpense,
  aPickedFile,
  uuid,
} from "@/test/builders";
import { explain } from "../../errors";
import { MAX_RECORDS } from "../../limits";
import { readBackup } from "../read";

const food = aCategory({ name: "Food & Drink" });
const cake = anExpense({
  id: "00000000-0000-4000-8000-00000000cafe",
  categoryId: food.id,
});
const clean = aBackup({ categories: [food], expenses: [cake] });
const withCake = (fields) => ({ ...clean, expenses: [{ ...cake, ...fields }] });

const read = async (content) =>
  (await readBackup(aPickedFile(content, "notes.txt"))).backup;
const refusalOf = (content) => read(content).then(() => "accepted", explain);

it.each([
  [
    "a byte-order mark and CRLF",
    `\ufeff${JSON.stringify(clean, null, "\t").replaceAll("\n", "\r\n")}\r\n`,
  ],
  ["unknown keys", { ...withCake({ paid: true }), pinHash: "ab" }],
  [
    "absent nullable keys",
    JSON.stringify(clean, (_, value) => value ?? undefined),
  ],
  ["no list of deletions", { ...clean, deletions: undefined }],
  ["an id in capitals", withCake({ id: cake.id.toUpperCase() })],
  [
    "another spelling of the same instants",
    withCake({
      createdAt: "2027-01-02T10:00:00Z",
      updatedAt: "2027-01-02T19:00:00+09:00",
    }),
  ],
  [
    "an instant as SQL tools write it",
    withCake({ createdAt: "2027-01-02 05:00:00-0500" }),
  ],
  ["spaces around text", withCake({ name: " Cake ", note: " " })],
])("reads a file with %s as it reads a clean one", async (_, content) => {
  expect(await read(content)).toEqual({
    ...clean,
    format: undefined,

    scope: "all",
  });
});

it("leaves an expense with an unknown category uncategorised", async () => {
  expect((await read(withCake({ categoryId: uuid(404) }))).expenses).toEqual([
    { ...cake, categoryId: null },
  ]);
});

it.each([
  "",
  "milk\neggs",
  '["milk", "eggs"]',
  "null",

  JSON.stringify({ ...clean, format: "other" }),
  Buffer.from("Café", "latin1"),
])("says that it is not a backup (%#)", async (content) => {
  expect((await refusalOf(content)).title).toBe(
    "File is not a backup from this app",
  );
});

it.each([
  JSON.stringify(clean).slice(0, 300),
  Buffer.from('{"format": "event-budget-backup", "name": "é').subarray(0, -1),
])("calls a backup that was cut short damaged (%#)", async (content) => {
  expect((await refusalOf(content)).title).toBe("Backup is damaged");
});

it("gives each new key its default, where it is absent or the file is version 1", async () => {
  const { kind, paidMinor, dueDate, stamps, ...old } = cake;
  for (const content of [
    { ...clean, expenses: [old], categoryBudgets: undefined },
    {
      ...withCake({ kind: "food", paidMinor: 5 }),
      schemaVersion: 1,
      categoryBudgets: 7,
    },
  ]) {
    expect(await read(content)).toMatchObject({
      expenses: [cake],
      categoryBudgets: [],
    });
  }
});

it("counts an unknown icon as none", async () => {
  expect(
    (await read({ ...clean, categories: [{ ...food, icon: "unicorn" }] }))
      .categories,
  ).toEqual([food]);
});

it("checks the version before the records", async () => {
  expect(
    (
      await refusalOf({
        format: clean.format,
        schemaVersion: 3,
        expenses: "new shape",
      })
    ).title,
  ).toBe("Backup is from a newer version");
});

it.each([
  [
    "Expense 1 (“Cake”), whose event is not in the file.",
    withCake({ eventId: uuid(404) }),
  ],
  [
    "Expense 1 (“Cake”), date: Must be a real date, written like 2027-06-12.",
    withCake({ date: "2027-02-30" }),
  ],
  [
    "Expense 1 (“Cake”), amount: Must be a whole number of cents.",
    withCake({ amountMinor: 30.5 }),
  ],
  [
    "Expense 1 (“Cake”), amount: Must be above zero.",
    withCake({ amountMinor: 0 }),
  ],
  [
    "Expense 1 (“Cake”), time changed: Must be written like 2027-06-12T09:30:00Z.",
    withCake({ updatedAt: "soon" }),
  ],
  [
    "Expense 1 (“Cake”), time changed: Must be within the years 0000 to 9999.",
    withCake({ updatedAt: "9999-12-31T23:00:00-05:00" }),
  ],
  ["Expense 1, name: Must be text.", withCake({ name: undefined })],
  [
    "Expense 2 (“Band”), reference: Is repeated in the file.",
    { ...clean, expenses: [cake, { ...cake, name: "Band" }] },
  ],
  ["Expense 2, which is empty.", { ...clean, expenses: [cake, null] }],
  [
    "Expense 1 (“Cake”), which is also listed as deleted.",
    { ...clean, deletions: [aDeletion({ id: cake.id })] },
  ],
  [
    "Deleted expense 1, whose event is not in the file.",
    { ...clean, deletions: [aDeletion({ eventId: uuid(404) })] },
  ],
  [
    "Event 1 (“Garden wedding”), budget: Cannot be negative.",
    { ...clean, events: [anEvent({ budgetMinor: -1 })] },
  ],
  [
    "Category 2 (“FOOD & DRINK”), name: Is repeated in the file.",
    { ...clean, categories: [food, aCategory({ name: "FOOD & DRINK" })] },
  ],
  [
    "Category 1 (“Music”), colour: Must be written like #2F7DE1.",
    { ...clean, categories: [aCategory({ colour: "url(x)" })] },
  ],
  ["Its events: Must be a list.", { ...clean, events: undefined }],
])("refuses the file with: %s", async (detail, content) => {
  expect(await refusalOf(content)).toMatchObject({ detail });
});

it.each([
  ["expenses", "50,000 expenses"],
  ["events", "10,000 events"],
  ["categories", "2,000 categories"],
  ["deletions", "500,000 notes of deleted expenses"],
])("refuses too many %s before it looks at any", async (kind, limit) => {
  const content = { ...clean, [kind]: Array(MAX_RECORDS[kind] + 1).fill(0) };
  expect((await refusalOf(content)).title).toContain(limit);
});

it("refuses a file over the limit without reading it, and lets go of it", async () => {
  const file = {
    name: "film.mp4",
    size: 150_000_001,
    read: jest.fn(),
    release: jest.fn(),
  };
  await expect(readBackup(file)).rejects.toThrow("150 MB");
  expect(file.read).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
});

it("says so when the file cannot be read", async () => {
  await expect(
    readBackup({
      ...aPickedFile(clean),
      read: () => Promise.reject(new Error("EIO")),
    }),
  ).rejects.toThrow("File could not be read");
});

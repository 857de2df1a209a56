import { edited } from "@/libs/changes/stamps";
import { aBackup, aCategory, anEvent, NOW, uuid } from "@/test/builders";
import { altered, markedAsWal } from "@/test/sqlite";
import {
  asFile,
  expect,
  expectRows,
  PIN,
  storedBytes,
  test,
  TWO_EVENTS,
} from "./fixtures";

const HASH_OR_SALT = /[\da-f]{32}/;

test("a .db file moves everything to another phone, without the PIN or deleted text", async ({
  wedding: app,
  other,
}) => {
  await app.tap(/^Flowers/, "Delete expense", "Back", "Settings");
  await app.setPin(PIN);
  const file = await app.download("Export .db");
  expect(file.buffer.toString("latin1")).not.toMatch(/Flowers|bouquets/);
  expect(file.buffer.toString("latin1")).not.toMatch(HASH_OR_SALT);

  await other.createEvent("Old party", "5");
  await other.tap("Back", "Settings");
  await other.pickFile(file);
  await expect(other.page.getByRole("radio")).toContainText([
    "Removes the 1 event and 0 expenses",
  ]);
  await other.tap("Confirm import", "Back");
  await expect(other.button(/, Spent /)).toContainText([
    "$470.00 remaining",
    "Over by $20.00",
  ]);
  await expect(other.item("Old party")).toBeHidden();
});

test("a .db file is checked before anything changes", async ({
  planned: app,
}) => {
  await app.tap("Settings");
  const { buffer } = await app.download("Export .db");
  const pick = (bytes) =>
    app.pickFile({ name: "copy.db", buffer: Buffer.from(bytes) });

  for (const [bytes, message] of [
    [buffer.subarray(0, -1), "The file is incomplete"],
    [Buffer.from(buffer).fill(7, 200), "Part of the file cannot be read"],
    [
      await altered(undefined, "CREATE TABLE notes (text)"),
      "File is not a backup from this app",
    ],
    [
      await altered(buffer, "UPDATE settings SET schemaVersion = 3"),
      "Backup is from a newer version",
    ],
    [
      await altered(buffer, "CREATE VIEW all_events AS SELECT * FROM events"),
      "added instructions",
    ],
    [
      await altered(
        buffer,
        "PRAGMA ignore_check_constraints=ON; UPDATE expenses SET amountMinor = 0",
      ),
      "(“Cake”), amount",
    ],
  ]) {
    await pick(bytes);
    await expect(app.alert).toContainText(message);
  }

  await pick(markedAsWal(buffer));
  await expect(app.radio("Replace all data")).toContainText(
    "Removes the 2 events and 5 expenses",
  );
  await app.tap("Confirm import", "Back");
  await expect(app.item("Garden wedding")).toContainText("$390.00");
});

test("a merge shows each event in its own currency, leaves one out, and can be undone", async ({
  planned: app,
}) => {
  const [wedding] = TWO_EVENTS.events;
  const file = asFile({
    ...TWO_EVENTS,
    events: [
      edited(wedding, { budgetMinor: 5000_00 }, NOW),
      anEvent({ id: uuid(3), name: "Paris", currencySymbol: "€" }),
      anEvent({ id: uuid(4), name: "Private" }),
    ],
    expenses: [],
  });
  await app.tap("Settings");
  await app.pickFile(file);
  await app.tap("Cancel", "Back");
  await expect(app.button("Resume")).toBeHidden();

  await app.tap("Settings");
  await app.pickFile(file);
  for (const text of [
    "Remaining $390.00 → $4,390.00",
    "$1,000.00 → $5,000.00",
    "New · Remaining €1,000.00",
  ]) {
    await expect(app.text(text)).toBeVisible();
  }
  await app.checkbox("Private").click();
  await app.tap("Confirm import", "Back");
  const cards = app.button(/, Spent /);
  await expect(cards).toContainText([
    "$4,390.00",
    "Over by $20.00",
    "€1,000.00",
  ]);
  await expect(cards).toHaveCount(3);
  await app.tap("Undo");
  await expect(cards).toContainText(["$390.00 remaining", "Over by $20.00"]);
  await expect(cards).toHaveCount(2);
});

test("a new phone imports from its empty list, and ends up the same as the old", async ({
  app,
}) => {
  await app.pickFile(asFile([]));
  await expect(app.alert).toContainText("File is not a backup from this app");
  await app.pickFile(asFile(aBackup({ categories: [aCategory()] })));
  await expect(app.radio("Replace all data")).toBeChecked();
  await app.tap("Confirm import", "Settings", "Categories");
  await expect(app.button(/ expenses$/)).toHaveAccessibleName(/^Music/);
});

test("deleting an event can be undone, with its expenses and its sort", async ({
  wedding: app,
}) => {
  await app.sortBy("Name, Z to A");
  await app.tap(
    "Edit event",
    "Delete event",
    "Delete",
    "Undo",
    /^Garden wedding/,
  );
  await expectRows(app, "Hall", "Flowers", "Cake");
});

test("Erase leaves no trace in the database file or the preferences", async ({
  wedding: app,
  page,
}) => {
  await app.sortBy("Name, A to Z");
  await app.tap("Back", "Settings");
  await app.setPin(PIN);
  const traces = async () => {
    const bytes = await storedBytes(page);
    return [/Garden wedding/, /Flowers/, /viewprefs/, HASH_OR_SALT].filter(
      (trace) => trace.test(bytes),
    );
  };
  expect(await traces()).toHaveLength(4);
  await app.erase("Erase all data");
  expect(await traces()).toEqual([]);
});

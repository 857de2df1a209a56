import { planMerge, planReplace } from "@/libs/backup/plan";
import { rootCause } from "@/libs/errors";
import { SCHEMA_VERSION } from "@/libs/records";
import {
  aBackup,
  aCategory,
  aDeletion,
  aFirstLaunch,
  anEvent,
  anExpense,
  NOW,
  someRecords,
} from "@/test/builders";
import { installWith, sqliteDevice } from "@/test/sqlite";
import MIGRATIONS from "../migrations/statements.json";

const categoryNames = async ({ repository }) =>
  (await repository.overview()).categories.map(({ name }) => name);

it("has one migration for each schema version", () => {
  expect(MIGRATIONS).toHaveLength(SCHEMA_VERSION);
});

it("seeds six categories once, and not again when they are deleted", async () => {
  const install = await installWith();
  expect(await categoryNames(install)).toEqual([
    "Venue",
    "Food & Drink",
    "Transport",
    "Decor",
    "Gifts",
    "Other",
  ]);
  await install.repository.write({ clear: true });
  expect(
    await categoryNames(await install.openStorage(aFirstLaunch())),
  ).toEqual([]);
});

it.each([
  [
    "UPDATE settings SET schemaVersion = 3",
    "Your data is from a newer version",
  ],
  ["DROP TABLE settings", "Bunting could not open its data"],
  ["DELETE FROM settings", "Bunting could not open its data"],
])("leaves the file alone after %s", async (statement, message) => {
  const { file, openStorage } = await installWith();
  await file.query(statement);
  const before = Buffer.from(await file.serialize());
  await expect(openStorage(aFirstLaunch())).rejects.toThrow(message);
  expect(before.equals(await file.serialize())).toBe(true);
});

it("leaves a newer version's journal mode alone", async () => {
  const { file, openStorage } = await installWith();
  await file.query(
    "UPDATE settings SET schemaVersion = 3; PRAGMA journal_mode = WAL",
  );
  await expect(openStorage(aFirstLaunch())).rejects.toThrow(
    "Your data is from a newer version",
  );
  expect(await file.query("PRAGMA journal_mode")).toEqual([["wal"]]);
});

it("refuses a file that is not a database", async () => {
  const { openStorage } = await sqliteDevice(Buffer.from("junk".repeat(500)));
  await expect(openStorage(aFirstLaunch())).rejects.toThrow(
    "Bunting could not open its data",
  );
});

it.each([
  { expenses: [anExpense({ amountMinor: 0 })] },
  { expenses: [anExpense({ amountMinor: 1.5 })] },
  { expenses: [anExpense({ name: "" })] },
  { events: [anEvent({ type: "funeral" })] },
  { events: [anEvent({ budgetMinor: -1 })] },
])("has a constraint against a bad record (%#)", async (put) => {
  const { repository } = await installWith(someRecords());
  const error = await repository.write({ put }).catch((failure) => failure);
  expect(rootCause(error).message).toContain("CHECK constraint failed");
  expect(error.message).toBe("Could not save");
});

it("overwrites deleted text in its own file", async () => {
  const secret = anExpense({ name: "Engagement ring" });
  const { file, repository } = await installWith(
    someRecords({ expenses: [secret, anExpense()] }),
  );
  const stored = async () => Buffer.from(await file.serialize()).toString();
  expect(await stored()).toContain(secret.name);
  await repository.write({ remove: { expenses: [secret.id] } });
  expect(await stored()).not.toContain(secret.name);
});

describe.each([
  ["Replace", planReplace],
  [
    "Merge",
    (device, backup) =>
      planMerge(device, backup, { keep: new Set(), skip: new Set() }, NOW),
  ],
])("%s leaves every record as it was", (_, plan) => {
  const cake = anExpense();
  const records = someRecords({
    categories: [aCategory()],
    expenses: [cake],
    deletions: [aDeletion()],
  });
  const { changes } = plan(
    records,
    aBackup({
      currencySymbol: "€",
      categories: [aCategory({ name: "Rings" })],
      expenses: Array.from({ length: 3000 }, () => anExpense()),
      deletions: [aDeletion({ id: cake.id })],
    }),
  );

  async function expectRefused({ repository }) {
    await expect(repository.write(changes)).rejects.toThrow(
      "Could not save — device storage may be full",
    );
    expect(await repository.records()).toEqual(records);
    expect((await repository.overview()).settings.currencySymbol).toBe("$");
  }

  it("when the disk fills up, and works once there is room", async () => {
    const install = await installWith(records);
    await install.fillDisk();
    await expectRefused(install);

    await install.freeDisk();
    await install.repository.write(changes);
    expect((await install.repository.records()).expenses).toHaveLength(3000);
  });

  it("when any one of its statements fails", async () => {
    const rehearsal = await installWith(records);
    const statements = jest.spyOn(rehearsal.file, "query");
    await rehearsal.repository.write(changes);
    expect(statements.mock.calls.length).toBeGreaterThan(6);

    for (const failing of statements.mock.calls.keys()) {
      const install = await installWith(records);
      const { query } = install.file;
      let count = 0;
      install.file.query = (...call) =>
        count++ === failing
          ? Promise.reject(new Error("I/O error"))
          : query(...call);
      await expectRefused(install);
    }
  });
});

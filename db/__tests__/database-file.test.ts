import { readBackup } from "@/libs/backup/read";
import { deletionOf } from "@/libs/changes/expenses";
import { explain } from "@/libs/errors";
import { MAX_MEGABYTES, MAX_RECORDS } from "@/libs/limits";
import {
  aCategory,
  aFirstLaunch,
  anExpense,
  aPickedFile,
  NOW,
  someRecords,
} from "@/test/builders";
import { altered, installWith, markedAsWal } from "@/test/sqlite";

const records = someRecords({ expenses: [anExpense()] });
let install, exported;

beforeEach(async () => {
  install = await installWith(records);
  exported = await install.databaseFile.exportCopy();
});
const read = (bytes) =>
  readBackup(aPickedFile(bytes, "backup.json"), install.databaseFile);

describe("traces", () => {
  const lock = {
    pinHash: "5ec2e7".repeat(10),
    pinSalt: "5a17".repeat(8),
    lockUntil: "2031-03-03T03:03:03.000Z",
  };
  const ring = anExpense({ name: "Surprise ring" });
  const tracesIn = (bytes) =>
    [...Object.values(lock), ring.name, "Garden wedding"].filter((text) =>
      Buffer.from(bytes).includes(text),
    );

  beforeEach(async () => {
    const filler = Array.from({ length: 300 }, () => anExpense());
    await install.repository.write({
      put: { expenses: [ring, ...filler] },
      settings: lock,
    });
    expect(tracesIn(await install.file.serialize())).toHaveLength(5);
  });

  it("of the PIN and of deleted text are not in an export", async () => {
    await install.repository.write(deletionOf(ring, NOW));
    expect(tracesIn(await install.databaseFile.exportCopy())).toEqual([
      "Garden wedding",
    ]);
    expect((await install.repository.overview()).settings).toMatchObject(lock);
  });

  it("of anything are not in the live file after Erase", async () => {
    await install.repository.write(aFirstLaunch());
    expect(tracesIn(await install.file.serialize())).toEqual([]);
  });
});

it("exports a write that is still under way", async () => {
  void install.repository.write({
    put: { expenses: [anExpense({ name: "Just added" })] },
    settings: { currencySymbol: "€" },
  });
  expect(await read(await install.databaseFile.exportCopy())).toMatchObject({
    kind: "db",
    backup: { currencySymbol: "€", expenses: [{}, { name: "Just added" }] },
  });
});

it("stores the longest expenses compactly enough for a full export to fit the file limit", async () => {
  const category = aCategory();
  const longest = {
    name: "🎂".repeat(60),
    note: "🎂".repeat(500),
    categoryId: category.id,
  };
  const expenses = Array.from({ length: 1000 }, () =>
    anExpense({ ...longest, id: crypto.randomUUID() }),
  );
  await install.repository.write({ put: { categories: [category], expenses } });
  const perExpense =
    ((await install.databaseFile.exportCopy()).length - exported.length) /
    expenses.length;
  expect(perExpense * MAX_RECORDS.expenses).toBeLessThan(
    MAX_MEGABYTES.backup * 1e6,
  );
});

it.each([
  "ANALYZE; CREATE TABLE scratch (x); ALTER TABLE expenses ADD position",
  "PRAGMA page_size=65536; VACUUM",
])("imports a file after a desktop tool has run %s", async (sql) => {
  expect((await read(await altered(exported, sql))).backup).toMatchObject(
    records,
  );
});

it("imports a file that a desktop tool has left in WAL mode", async () => {
  expect((await read(markedAsWal(exported))).backup).toMatchObject(records);
});

describe("refusals", () => {
  const refusalOf = (bytes) =>
    read(bytes).then(
      () => "accepted",
      (error) => Object.values(explain(error)).join(": "),
    );

  it.each([
    ["by one byte", (length) => length - 1],
    ["by half", (length) => length / 2],
    ["within its header", () => 20],
  ])("a file cut short %s", async (_, keep) => {
    expect(await refusalOf(exported.slice(0, keep(exported.length)))).toMatch(
      "Backup is damaged: The file is incomplete",
    );
  });

  it("a file with a page overwritten", async () => {
    const pageSize = Buffer.from(exported).readUInt16BE(16);
    expect(await refusalOf(exported.fill(0xff, -pageSize))).toMatch(
      "Backup is damaged",
    );
  });

  it("another app's database", async () => {
    for (const table of ["notes", "settings"]) {
      expect(
        await refusalOf(
          await altered(
            undefined,
            `CREATE TABLE ${table} (x); INSERT INTO ${table} VALUES (1)`,
          ),
        ),
      ).toMatch("File is not a backup from this app");
    }
  });

  it.each([
    [
      "UPDATE settings SET schemaVersion = 3; DROP TABLE expenses",
      "Backup is from a newer version",
    ],
    [
      "CREATE TRIGGER t AFTER INSERT ON events BEGIN DELETE FROM expenses; END",
      "added instructions",
    ],
    [
      "ALTER TABLE expenses RENAME TO e; CREATE VIEW expenses AS SELECT * FROM e",
      "added instructions",
    ],
    [
      "ALTER TABLE expenses ADD twice AS (amountMinor * 2)",
      "added instructions",
    ],
    ["DROP TABLE categories", "lacks one of the lists"],
    ["ALTER TABLE expenses RENAME date TO day", "Backup is damaged"],
    ["UPDATE expenses SET date = '2027-02-30'", "Expense 1 (“Cake”), date"],
    [
      "PRAGMA ignore_check_constraints=ON; UPDATE expenses SET amountMinor = -5",
      "Expense 1 (“Cake”), amount",
    ],
    ["DELETE FROM events", "whose event is not in the file"],
  ])("a file after %s", async (sql, message) => {
    expect(await refusalOf(await altered(exported, sql))).toMatch(message);
  });
});

import { readFileSync } from "node:fs";
import { readBackup } from "@/libs/backup/read";
import { aPickedFile } from "@/test/builders";
import { altered, installWith, sqliteDevice } from "@/test/sqlite";
import MIGRATIONS from "../migrations/statements.json";

const VERSION_1 = readFileSync("test/backups/version-1.db");
const RELEASED = [...MIGRATIONS[1]];
afterEach(() => (MIGRATIONS[1] = [...RELEASED]));

async function imported(bytes) {
  const { databaseFile } = await installWith();
  return (await readBackup(aPickedFile(bytes), databaseFile)).backup;
}

it("loses no row when a migration rebuilds a parent table", async () => {
  MIGRATIONS[1].push(
    "PRAGMA foreign_keys = ON",
    "CREATE TABLE rebuilt AS SELECT * FROM events",
    "DROP TABLE events",
    "ALTER TABLE rebuilt RENAME TO events",
    "CREATE UNIQUE INDEX events_id ON events (id)",
  );
  expect((await imported(VERSION_1)).expenses).toHaveLength(17);
  const { repository } = await (await sqliteDevice(VERSION_1)).openStorage({});
  expect((await repository.records()).expenses).toHaveLength(17);
});

it.each([
  ["the disk is full", (device) => device.fillDisk()],
  ["its last statement fails", () => MIGRATIONS[1].push("DROP TABLE absent")],
  ["it would leave orphans", () => MIGRATIONS[1].push("DELETE FROM events")],
])("leaves the file as it was, and says so, when %s", async (_, spoil) => {
  const device = await sqliteDevice(VERSION_1);
  const before = Buffer.from(await device.file.serialize());
  await spoil(device);
  await expect(device.openStorage({})).rejects.toThrow(
    "could not upgrade its data",
  );
  expect(before.equals(await device.file.serialize())).toBe(true);
});

it("imports an older file whose category a desktop tool has deleted", async () => {
  const backup = await imported(
    await altered(VERSION_1, "DELETE FROM categories"),
  );
  expect(backup.expenses.map(({ categoryId }) => categoryId)).toEqual(
    Array(17).fill(null),
  );
});

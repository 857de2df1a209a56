import initSqlJs from "sql.js/dist/sql-wasm.js";
import { sqliteStorage } from "@/db/open-storage";
import { aFirstLaunch } from "./builders";

export const sqlJs = initSqlJs();

/** A connection to real SQLite, in memory. */
export async function connect(bytes?) {
  const database = new (await sqlJs).Database(bytes && Uint8Array.from(bytes));
  const pragmas = [];
  return {
    async query(sql, params = []) {
      if (/^PRAGMA \w+ =/.test(sql)) pragmas.push(sql);
      return database.exec(sql, params)[0]?.values ?? [];
    },
    async exec(sql) {
      await this.query(sql);
    },
    async inTransaction() {
      try {
        database.run("BEGIN; ROLLBACK");
        return false;
      } catch {
        return true;
      }
    },
    async serialize() {
      // sql.js reopens the database to export it, which resets its pragmas.
      const exported = database.export();
      for (const pragma of pragmas) database.run(pragma);
      return exported;
    },
    close: async () => database.close(),
  };
}

/** An engine whose file outlives the app, as a phone's does. */
export async function sqliteDevice(bytes?) {
  const file = { ...(await connect(bytes)), close: async () => {} };
  return {
    file,
    openStorage: sqliteStorage({ open: async () => file, openCopy: connect }),
    /** From now on SQLite reports a full disk whenever it needs another page. */
    fillDisk: () => file.query("PRAGMA max_page_count = 1"),
    freeDisk: () => file.query("PRAGMA max_page_count = 1000000"),
  };
}

/** A new install, holding these records in place of the seeded ones if any are given. */
export async function installWith(records?) {
  const device = await sqliteDevice();
  const storage = await device.openStorage(
    records ? { put: records } : aFirstLaunch(),
  );
  return { ...device, ...storage };
}

/** The bytes of a database after another tool has run these statements on it. */
export async function altered(bytes, sql) {
  const connection = await connect(bytes);
  await connection.query(sql);
  return connection.serialize();
}

/** As a desktop tool leaves a file in WAL mode. `altered` cannot, since sql.js drops the mark on export. */
export const markedAsWal = (bytes) => Uint8Array.from(bytes).fill(2, 18, 20);

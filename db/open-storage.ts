import { AppError, failAs } from "@/libs/errors";
import type { OpenStorage, Storage } from "@/libs/ports";
import { createQueue } from "@/libs/queue";
import { NO_PIN, SCHEMA_VERSION } from "@/libs/records";
import type { Changes } from "@/libs/repository";
import { assertCounts } from "./bulk";
import {
  ormOn,
  withCopy,
  type Connection,
  type SqliteEngine,
} from "./connection";
import { migrate, versionOf } from "./migrate";
import { readCopy } from "./read-copy";
import { createSqliteRepository } from "./sqlite-repository";
import { settings } from "./tables";

const PRAGMAS = [
  // Large pages make fewer reads and writes, and waste little room beside the longest expenses.
  "page_size = 16384",
  "cache_size = -16000",
  "secure_delete = ON",
  "temp_store = MEMORY",
];

/** Writes nothing to a database that is unreadable or from a newer version. */
async function prepare(connection: Connection, seed: Changes): Promise<void> {
  await connection.exec(PRAGMAS.map((pragma) => `PRAGMA ${pragma};`).join(""));

  const version = await versionOf(connection);
  if (version > SCHEMA_VERSION) throw new AppError("data-too-new");
  if (version === 0) await migrate(connection, version, seed);
  else if (version < SCHEMA_VERSION) {
    await migrate(connection, version).catch(failAs("upgrade-failed"));
  }
  await connection.exec("PRAGMA foreign_keys = ON");
  // Still the rollback journal, without making and deleting a file for each write.
  // After the version check, because leaving WAL mode rewrites the file.
  await connection.exec("PRAGMA journal_mode = TRUNCATE");
}

async function exportable(copy: Connection): Promise<Uint8Array> {
  await assertCounts(ormOn(copy));
  await ormOn(copy).update(settings).set(NO_PIN);
  await copy.query("VACUUM");
  return copy.serialize();
}

async function open(engine: SqliteEngine, seed: Changes): Promise<Storage> {
  const connection = await engine.open();
  try {
    await prepare(connection, seed);
  } catch (error) {
    await connection.close();
    throw error;
  }

  // With one connection, a queue is what keeps other calls out of a transaction.
  const enqueue = createQueue();
  return {
    repository: createSqliteRepository(connection, enqueue),
    databaseFile: {
      exportCopy: async () =>
        withCopy(
          engine,
          await enqueue(() => connection.serialize()),
          exportable,
        ),
      readCopy: (bytes) => readCopy(engine, bytes),
    },
  };
}

export function sqliteStorage(engine: SqliteEngine): OpenStorage {
  return (seed) => open(engine, seed).catch(failAs("cannot-open"));
}

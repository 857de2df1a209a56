import { getTableName } from "drizzle-orm";
import { assertBackupVersion, FORMAT_TAG } from "@/libs/backup/format";
import { canHold } from "@/libs/backup/upgrade";
import { AppError, failAs } from "@/libs/errors";
import { SCHEMA_VERSION } from "@/libs/records";
import { RECORD_KINDS } from "@/libs/repository";
import { assertCounts, selectRecords } from "./bulk";
import {
  ormOn,
  withCopy,
  type Connection,
  type SqliteEngine,
} from "./connection";
import { migrate, versionOf } from "./migrate";
import { settings } from "./tables";

/** Offsets into a SQLite file: https://sqlite.org/fileformat.html#the_database_header */
const HEADER = {
  pageSize: 16,
  writeVersion: 18,
  readVersion: 19,
  pageCount: 28,
  end: 100,
};
const ROLLBACK_JOURNAL = 1;

const CORRUPT = "Part of the file cannot be read. Export it again.";

/** A file that lacks only its last few bytes can pass SQLite's own check. */
function isWhole(bytes: Uint8Array): boolean {
  if (bytes.length < HEADER.end) return false;
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const pageSize = header.getUint16(HEADER.pageSize);
  return (
    bytes.length ===
    (pageSize === 1 ? 65_536 : pageSize) * header.getUint32(HEADER.pageCount)
  );
}

/** Refuses a file that would run code of its own when it is read. */
async function assertPlainTables(copy: Connection): Promise<void> {
  // Triggers, views and virtual tables are the objects with no pages of their own.
  const active = await copy.query(
    "SELECT 1 FROM sqlite_master WHERE coalesce(rootpage, 0) = 0",
  );
  const computed = async (): Promise<unknown[]> =>
    copy.query(
      "SELECT 1 FROM sqlite_master AS t, pragma_table_xinfo(t.name) WHERE t.type = 'table' AND hidden",
    );
  if (active.length > 0 || (await computed()).length > 0) {
    throw new AppError("not-a-backup", {
      detail:
        "Another program has added instructions to it, which Bunting will not run.",
    });
  }
}

async function readContents(copy: Connection): Promise<unknown> {
  const tables = (
    await copy.query(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND rootpage > 0",
    )
  ).flat();
  if (!tables.includes(getTableName(settings))) {
    throw new AppError("not-a-backup");
  }

  // First, because a newer version may have any other tables.
  const version = await versionOf(copy).catch(failAs("not-a-backup"));
  assertBackupVersion(version);
  await assertPlainTables(copy);

  // The validator refuses a bad value by name, which the integrity check would not.
  await copy.query("PRAGMA ignore_check_constraints = ON");
  const [verdict] = (await copy.query("PRAGMA integrity_check(1)")).flat();
  if (verdict !== "ok") {
    throw new AppError("backup-damaged", { detail: CORRUPT });
  }

  if (
    RECORD_KINDS.some(
      (kind) => canHold(version, kind) && !tables.includes(kind),
    )
  ) {
    throw new AppError("not-a-backup", {
      detail: "It lacks one of the lists that every backup has.",
    });
  }
  if (version < SCHEMA_VERSION) await migrate(copy, version);

  const orm = ormOn(copy);
  await assertCounts(orm);
  const [stored] = await orm
    .select({ currencySymbol: settings.currencySymbol })
    .from(settings);
  return {
    format: FORMAT_TAG,
    schemaVersion: SCHEMA_VERSION,
    ...stored,
    ...(await selectRecords(orm)),
  };
}

/** Reads a .db backup in a temporary copy. The live database is never involved. */
export async function readCopy(
  engine: SqliteEngine,
  file: Uint8Array,
): Promise<unknown> {
  if (!isWhole(file)) {
    throw new AppError("backup-damaged", {
      detail: "The file is incomplete or has the wrong length. Copy it again.",
    });
  }
  // A database in memory cannot use the write-ahead log that desktop tools turn on.
  const bytes = new Uint8Array(file).fill(
    ROLLBACK_JOURNAL,
    HEADER.writeVersion,
    HEADER.readVersion + 1,
  );
  return withCopy(engine, bytes, readContents).catch(
    failAs("backup-damaged", CORRUPT),
  );
}

import { SCHEMA_VERSION } from "@/libs/records";
import type { Changes } from "@/libs/repository";
import { applyChanges } from "./apply-changes";
import { ormOn, transact, type Connection } from "./connection";
import MIGRATIONS from "./migrations/statements.json";
import { settings } from "./tables";

/** The version that a database carries, or 0 if it is empty. Rejects if it is not one of ours. */
export async function versionOf(connection: Connection): Promise<number> {
  const objects = await connection.query("SELECT 1 FROM sqlite_master LIMIT 1");
  if (objects.length === 0) return 0;

  const [row] = await ormOn(connection)
    .select({ version: settings.schemaVersion })
    .from(settings);
  if (!row || !Number.isInteger(row.version) || row.version < 1) {
    throw new Error("The database has no version");
  }
  return row.version;
}

/** Brings a database from `version` to the current one, and writes `seed`, or else leaves it as it was. */
export async function migrate(
  connection: Connection,
  version: number,
  seed: Changes = {},
): Promise<void> {
  const orm = ormOn(connection);
  const countOrphans = async (): Promise<number> =>
    (await connection.query("PRAGMA foreign_key_check")).length;

  // Off, so that rebuilding a table does not cascade. Inside the transaction
  // the pragma does nothing, so no migration can turn it back on.
  await connection.query("PRAGMA foreign_keys = OFF");
  await transact(connection, async () => {
    // A backup may come with orphans, which its validation names or mends.
    const orphans = await countOrphans();
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await connection.query(statement);
    }
    const set = { schemaVersion: SCHEMA_VERSION };
    await orm
      .insert(settings)
      .values({ id: 1, ...set })
      .onConflictDoUpdate({ target: settings.id, set });
    await applyChanges(orm, seed);
    if ((await countOrphans()) > orphans) {
      throw new Error("A migration left records without their parent");
    }
  });
}

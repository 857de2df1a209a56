import { SCHEMA_VERSION } from "@/libs/records";
import { ormOn, type Connection } from "./connection";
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

/** Brings a database from `version` to the current one. The caller provides the transaction. */
export async function migrate(
  connection: Connection,
  version: number,
): Promise<void> {
  for (const statement of MIGRATIONS.slice(version).flat()) {
    await connection.query(statement);
  }

  const set = { schemaVersion: SCHEMA_VERSION };
  await ormOn(connection)
    .insert(settings)
    .values({ id: 1, ...set })
    .onConflictDoUpdate({ target: settings.id, set });
}

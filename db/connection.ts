import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

export type SqlValue = string | number | null;

/** One open SQLite database. */
export interface Connection {
  /** Runs one statement, and returns each row as a list of values. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements in one call to native code, and drops their rows. */
  exec(sql: string): Promise<void>;
  inTransaction(): Promise<boolean>;
  serialize(): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface SqliteEngine {
  /** Opens the app's own database file. */
  open(): Promise<Connection>;
  /** Opens a temporary database that starts as these bytes. */
  openCopy(bytes: Uint8Array): Promise<Connection>;
}

export type Orm = SqliteRemoteDatabase;

export function ormOn(connection: Connection): Orm {
  return drizzle(async (sql, params) => ({
    rows: await connection.query(sql, params),
  }));
}

export async function transact(
  connection: Connection,
  work: () => Promise<void>,
): Promise<void> {
  await connection.exec("BEGIN IMMEDIATE");
  try {
    await work();
    await connection.exec("COMMIT");
  } catch (error) {
    // On a full disk SQLite may have rolled back already. The first error is the one to report.
    if (await connection.inTransaction()) {
      await connection.exec("ROLLBACK").catch(() => {});
    }
    throw error;
  }
}

export async function withCopy<T>(
  engine: SqliteEngine,
  bytes: Uint8Array,
  work: (copy: Connection) => Promise<T>,
): Promise<T> {
  const copy = await engine.openCopy(bytes);
  try {
    await copy.query("PRAGMA temp_store = MEMORY");
    return await work(copy);
  } finally {
    await copy.close();
  }
}

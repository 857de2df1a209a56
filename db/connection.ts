import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

export type SqlValue = string | number | null;

/** One open SQLite database. */
export interface Connection {
  /** Runs one statement, and returns each row as a list of values. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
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

/** Runs a job once every job before it has ended. */
export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** With one connection, a queue is what keeps other calls out of a transaction. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  const forget = (): void => {};
  return (job) => {
    const result = last.then(job);
    last = result.then(forget, forget);
    return result;
  };
}

export async function transact(
  connection: Connection,
  work: () => Promise<void>,
): Promise<void> {
  await connection.query("BEGIN IMMEDIATE");
  try {
    await work();
    await connection.query("COMMIT");
  } catch (error) {
    // On a full disk SQLite may have rolled back already. The first error is the one to report.
    if (await connection.inTransaction()) {
      await connection.query("ROLLBACK").catch(() => {});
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

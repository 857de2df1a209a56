import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import { BATCH_SIZE } from "@/libs/progress";
import type { Records } from "@/libs/records";
import { assertCount, RECORD_KINDS, type RecordKind } from "@/libs/repository";
import type { Orm } from "./connection";
import { RECORD_TABLES } from "./tables";

// Rows cross to and from SQLite as one JSON text per batch. That is several times
// quicker than a crossing per value, and no batch can exceed the limit on variables.

type Row = Record<string, unknown>;

const COMMA = sql`, `;

/** Turns what SQLite holds into what the table declares, as Drizzle's own queries do. */
function decodeRows(table: SQLiteTable, rows: Row[]): void {
  for (const [key, column] of Object.entries(getTableColumns(table))) {
    if (["string", "number"].includes(column.dataType)) continue;
    for (const row of rows) {
      if (row[key] !== null) row[key] = column.mapFromDriverValue(row[key]);
    }
  }
}

/** Whole records, in the order that they were added. */
export async function selectRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  condition?: SQL,
): Promise<Table["$inferSelect"][]> {
  const members = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${key}, ${column}`,
  );
  const rows: Table["$inferSelect"][] = [];
  let unread = sql`1`;

  for (;;) {
    const [[json, lastRowId] = ["[]", ""]] = await orm.values<
      [string, string]
    >(sql`
      SELECT json_group_array(json_object(${sql.join(members, COMMA)})), CAST(max(position) AS TEXT)
      FROM (
        SELECT rowid AS position, * FROM ${table}
        WHERE ${and(condition, unread)} ORDER BY rowid LIMIT ${BATCH_SIZE}
      ) AS ${table}`);
    const batch: Table["$inferSelect"][] = JSON.parse(json);
    decodeRows(table, batch);
    rows.push(...batch);
    if (batch.length < BATCH_SIZE) return rows;
    unread = sql`rowid > CAST(${lastRowId} AS INTEGER)`;
  }
}

/** Every record, or one event's with all of the categories. */
export async function selectRecords(
  orm: Orm,
  eventId?: string,
): Promise<Records> {
  const { categories, events, expenses, deletions, categoryBudgets } =
    RECORD_TABLES;
  const own = (column: SQLiteColumn): SQL | undefined =>
    eventId === undefined ? undefined : eq(column, eventId);
  return {
    categories: await selectRows(orm, categories),
    events: await selectRows(orm, events, own(events.id)),
    expenses: await selectRows(orm, expenses, own(expenses.eventId)),
    deletions: await selectRows(orm, deletions, own(deletions.eventId)),
    categoryBudgets: await selectRows(
      orm,
      categoryBudgets,
      own(categoryBudgets.eventId),
    ),
  };
}

export async function assertCounts(orm: Orm): Promise<void> {
  for (const kind of RECORD_KINDS) {
    assertCount(kind, await orm.$count(RECORD_TABLES[kind]));
  }
}

/** Updates in place, because `INSERT OR REPLACE` on an event would cascade to its expenses. */
export async function upsertRows(
  orm: Orm,
  table: SQLiteTable,
  rows: Row[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([key]) => sql.identifier(key));
  const values = columns.map((_, index) => sql.raw(`value ->> ${index}`));
  const updates = names
    .filter(({ value }) => value !== "id")
    .map((name) => sql`${name} = excluded.${name}`);
  const json = JSON.stringify(
    rows.map((row) =>
      columns.map(([key, column]) =>
        row[key] === null ? null : column.mapToDriverValue(row[key]),
      ),
    ),
  );

  await orm.run(sql`
    INSERT INTO ${table} (${sql.join(names, COMMA)})
    SELECT ${sql.join(values, COMMA)} FROM json_each(${json}) WHERE true
    ON CONFLICT DO UPDATE SET ${sql.join(updates, COMMA)}`);
}

export async function deleteRows(
  orm: Orm,
  kind: RecordKind,
  keys: string[],
): Promise<void> {
  const table = RECORD_TABLES[kind];
  const key =
    "id" in table
      ? table.id
      : sql`${table.eventId} || ' ' || ${table.categoryId}`;
  // By rowid, which visits each page once. Ids are random, and would come back to it again and again.
  await orm.delete(table).where(sql`rowid IN (
    SELECT rowid FROM ${table} WHERE ${key} IN (SELECT value FROM json_each(${JSON.stringify(keys)}))
  )`);
}

import { and, getTableColumns, sql, type SQL } from "drizzle-orm";
import { BATCH_SIZE } from "@/libs/progress";
import type { Records } from "@/libs/records";
import type { RecordKind } from "@/libs/repository";
import type { Orm } from "./connection";
import { RECORD_TABLES } from "./tables";

// Rows cross to and from SQLite as one JSON text per batch. That is several times
// quicker than a crossing per value, and no batch can exceed the limit on variables.

type RecordTable = (typeof RECORD_TABLES)[RecordKind];

const COMMA = sql`, `;

/** Whole records, in the order that they were added. */
export async function selectRows<Table extends RecordTable>(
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
    rows.push(...batch);
    if (batch.length < BATCH_SIZE) return rows;
    unread = sql`rowid > CAST(${lastRowId} AS INTEGER)`;
  }
}

export async function selectRecords(orm: Orm): Promise<Records> {
  return {
    categories: await selectRows(orm, RECORD_TABLES.categories),
    events: await selectRows(orm, RECORD_TABLES.events),
    expenses: await selectRows(orm, RECORD_TABLES.expenses),
    deletions: await selectRows(orm, RECORD_TABLES.deletions),
  };
}

/** Updates in place, because `INSERT OR REPLACE` on an event would cascade to its expenses. */
export async function upsertRows(
  orm: Orm,
  table: RecordTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const keys = Object.keys(getTableColumns(table));
  const names = keys.map((key) => sql.identifier(key));
  const values = keys.map((_, index) => sql.raw(`value ->> ${index}`));
  const updates = names
    .filter(({ value }) => value !== "id")
    .map((name) => sql`${name} = excluded.${name}`);
  const json = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));

  await orm.run(sql`
    INSERT INTO ${table} (${sql.join(names, COMMA)})
    SELECT ${sql.join(values, COMMA)} FROM json_each(${json}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${sql.join(updates, COMMA)}`);
}

export async function deleteRows(
  orm: Orm,
  table: RecordTable,
  ids: string[],
): Promise<void> {
  await orm
    .delete(table)
    .where(
      sql`${table.id} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`,
    );
}

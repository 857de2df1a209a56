import { eq, sql } from "drizzle-orm";
import { failAs, rootCause } from "@/libs/errors";
import type { Instant } from "@/libs/instants";
import type { Queue } from "@/libs/queue";
import type { ChangeCount, Repository } from "@/libs/repository";
import { applyChanges } from "./apply-changes";
import { selectRecords, selectRows } from "./bulk";
import { ormOn, transact, type Connection, type Orm } from "./connection";
import { selectCategoryUse, selectOverview } from "./overview";
import { deletions, expenses } from "./tables";

function failWrite(error: unknown): never {
  const refused = /constraint failed/i.test(String(rootCause(error)));
  return failAs(refused ? "write-refused" : "write-failed")(error);
}

async function countChanges(orm: Orm, since: Instant): Promise<ChangeCount> {
  const [[count, oldestAt] = [0, null]] = await orm.values<
    [number, Instant | null]
  >(sql`
    SELECT count(*), min(stamp) FROM (
      SELECT ${expenses.updatedAt} AS stamp FROM ${expenses}
      UNION ALL SELECT ${deletions.deletedAt} FROM ${deletions}
    ) WHERE stamp > ${since}`);
  return { count, oldestAt };
}

export function createSqliteRepository(
  connection: Connection,
  enqueue: Queue,
): Repository {
  const orm = ormOn(connection);
  return {
    overview: () => enqueue(() => selectOverview(orm)),
    categoryUse: () => enqueue(() => selectCategoryUse(orm)),
    records: (eventId) => enqueue(() => selectRecords(orm, eventId)),
    changesSince: (instant) => enqueue(() => countChanges(orm, instant ?? "")),
    expensesOf: (eventId) =>
      enqueue(() => selectRows(orm, expenses, eq(expenses.eventId, eventId))),
    latestExpenses: (limit) =>
      enqueue(() =>
        selectRows(
          orm,
          expenses,
          sql`rowid IN (SELECT rowid FROM ${expenses} ORDER BY rowid DESC LIMIT ${limit})`,
        ),
      ),

    write: (changes, onProgress) =>
      enqueue(async () => {
        await transact(connection, () =>
          applyChanges(orm, changes, onProgress),
        ).catch(failWrite);
        // Gives an emptied file's space back. `secure_delete` has wiped it already,
        // so a disk too full for this is no failure.
        if (changes.clear && !changes.put?.expenses) {
          await connection.query("VACUUM").catch(() => {});
        }
      }),
  };
}

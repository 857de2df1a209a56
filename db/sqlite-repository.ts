import { desc, eq } from "drizzle-orm";
import { failAs, rootCause } from "@/libs/errors";
import type { Repository } from "@/libs/repository";
import { applyChanges } from "./apply-changes";
import { selectRecords, selectRows } from "./bulk";
import { ormOn, transact, type Connection, type Queue } from "./connection";
import { selectOverview } from "./overview";
import { expenses } from "./tables";

function failWrite(error: unknown): never {
  const refused = /constraint failed/i.test(String(rootCause(error)));
  return failAs(refused ? "write-refused" : "write-failed")(error);
}

export function createSqliteRepository(
  connection: Connection,
  enqueue: Queue,
): Repository {
  const orm = ormOn(connection);
  return {
    overview: () => enqueue(() => selectOverview(orm)),
    records: () => enqueue(() => selectRecords(orm)),
    expensesOf: (eventId) =>
      enqueue(() => selectRows(orm, expenses, eq(expenses.eventId, eventId))),
    latestExpenses: (limit) =>
      enqueue(() =>
        orm
          .select()
          .from(expenses)
          .orderBy(desc(expenses.updatedAt))
          .limit(limit),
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

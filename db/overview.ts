import { count, eq, getTableColumns, isNotNull, sql } from "drizzle-orm";
import type { Settings } from "@/libs/records";
import { byLastUse, type Overview } from "@/libs/repository";
import { selectRows } from "./bulk";
import type { Orm } from "./connection";
import {
  categories,
  categoryBudgets,
  deletions,
  events,
  expenses,
  settings,
} from "./tables";

async function selectSettings(orm: Orm): Promise<Settings> {
  const { id, ...columns } = getTableColumns(settings);
  const [row] = await orm.select(columns).from(settings).where(eq(id, 1));
  if (!row) throw new Error("The settings row is missing");
  return row;
}

const UNPAID = sql`
  FROM ${expenses}
  WHERE eventId = ${events.id} AND paidMinor < amountMinor AND kind = 'expense'`;

/** One event's `Totals`, by the same sums as `withCharges`, and its `lastUsedAt`. */
const TOTALS = sql`
  SELECT json_object(
    'expenseCount', coalesce(sum(logged), 0),
    'spentMinor', coalesce(sum(net), 0),
    'spentByDay', json_group_object(day, net) FILTER (
      WHERE net != 0 AND julianday(day) - julianday(${events.date}) BETWEEN 0 AND ${events.days} - 1
    ),
    'toPayMinor', (SELECT coalesce(sum(amountMinor - paidMinor), 0) ${UNPAID}),
    'dueByDay', json((
      SELECT json_group_object(dueDate, due)
      FROM (SELECT dueDate, count(*) AS due ${UNPAID} AND dueDate IS NOT NULL GROUP BY dueDate)
    )),
    'lastUsedAt', max(
      ${events.updatedAt},
      coalesce(max(changedAt), ''),
      (SELECT coalesce(max(deletedAt), '') FROM ${deletions} WHERE eventId = ${events.id})
    )
  )
  FROM (
    SELECT date AS day, count(*) AS logged, max(updatedAt) AS changedAt,
      sum(iif(kind = 'refund', -amountMinor, amountMinor)) AS net
    FROM ${expenses} WHERE eventId = ${events.id} GROUP BY date
  )`;

export async function selectOverview(orm: Orm): Promise<Overview> {
  const [stored, allEvents, allCategories, budgets, [[json] = ["{}"]]] =
    await Promise.all([
      selectSettings(orm),
      selectRows(orm, events),
      selectRows(orm, categories),
      selectRows(orm, categoryBudgets),
      orm.values<[string]>(
        sql`SELECT json_group_object(id, json((${TOTALS}))) FROM ${events}`,
      ),
    ]);
  const totals = JSON.parse(json);
  return {
    settings: stored,
    events: allEvents
      .map((event) => ({ ...event, ...totals[event.id] }))
      .sort(byLastUse),
    categories: allCategories,
    categoryBudgets: budgets,
  };
}

export async function selectCategoryUse(
  orm: Orm,
): Promise<Record<string, number>> {
  const rows = await orm
    .select({ id: expenses.categoryId, uses: count() })
    .from(expenses)
    .where(isNotNull(expenses.categoryId))
    .groupBy(expenses.categoryId);
  return Object.fromEntries(rows.map(({ id, uses }) => [id, uses]));
}

import { count, eq, getTableColumns, isNotNull, sql } from "drizzle-orm";
import type { Settings } from "@/libs/records";
import { byLastUse, type EventSummary, type Overview } from "@/libs/repository";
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

// The same sums as `withCharges` in libs/money/event-totals.ts.
const NET = sql`iif(kind = 'refund', -amountMinor, amountMinor)`;
const OWN = sql`FROM ${expenses} WHERE eventId = ${events.id}`;
const UNPAID = sql`${OWN} AND kind = 'expense' AND paidMinor < amountMinor`;

const TOTALS = sql`(
  SELECT json_object(
    'expenseCount', count(*),
    'spentMinor', coalesce(sum(${NET}), 0),
    'toPayMinor', (SELECT coalesce(sum(amountMinor - paidMinor), 0) ${UNPAID}),
    'spentByDay', json((SELECT json_group_object(day, net) FROM (
      SELECT date AS day, sum(${NET}) AS net ${OWN}
      AND ${events.days} IS NOT NULL AND date >= ${events.date}
      AND julianday(date) - julianday(${events.date}) < ${events.days}
      GROUP BY date HAVING net != 0
    ))),
    'dueByDay', json((SELECT json_group_object(dueDate, due) FROM (
      SELECT dueDate, count(*) AS due ${UNPAID} AND dueDate IS NOT NULL GROUP BY dueDate
    ))),
    'lastUsedAt', max(
      ${events.updatedAt},
      coalesce(max(updatedAt), ''),
      (SELECT coalesce(max(deletedAt), '') FROM ${deletions} WHERE eventId = ${events.id})
    )
  ) ${OWN}
)`;

async function selectEventSummaries(orm: Orm): Promise<EventSummary[]> {
  const [stored, [[json] = ["{}"]]] = await Promise.all([
    selectRows(orm, events),
    orm.values<[string]>(
      sql`SELECT json_group_object(id, json(${TOTALS})) FROM ${events}`,
    ),
  ]);
  const totals = JSON.parse(json);
  return stored
    .map((event) => ({ ...event, ...totals[event.id] }))
    .sort(byLastUse);
}

async function selectCategoryUse(orm: Orm): Promise<Record<string, number>> {
  const rows = await orm
    .select({ id: expenses.categoryId, uses: count() })
    .from(expenses)
    .where(isNotNull(expenses.categoryId))
    .groupBy(expenses.categoryId);
  return Object.fromEntries(rows.map(({ id, uses }) => [id, uses]));
}

export async function selectOverview(orm: Orm): Promise<Overview> {
  const [stored, summaries, allCategories, budgets, categoryUse] =
    await Promise.all([
      selectSettings(orm),
      selectEventSummaries(orm),
      selectRows(orm, categories),
      selectRows(orm, categoryBudgets),
      selectCategoryUse(orm),
    ]);
  return {
    settings: stored,
    events: summaries,
    categories: allCategories,
    categoryBudgets: budgets,
    categoryUse,
  };
}

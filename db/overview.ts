import {
  count,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  max,
  sql,
} from "drizzle-orm";
import type { Settings } from "@/libs/records";
import type { EventSummary, Overview } from "@/libs/repository";
import { selectRows } from "./bulk";
import type { Orm } from "./connection";
import { categories, deletions, events, expenses, settings } from "./tables";

async function selectSettings(orm: Orm): Promise<Settings> {
  const { id, ...columns } = getTableColumns(settings);
  const [row] = await orm.select(columns).from(settings).where(eq(id, 1));
  if (!row) throw new Error("The settings row is missing");
  return row;
}

function selectEventSummaries(orm: Orm): Promise<EventSummary[]> {
  const lastDeletion = orm
    .select({ at: max(deletions.deletedAt) })
    .from(deletions)
    .where(eq(deletions.eventId, events.id));
  const lastUsedAt = sql<string>`max(
    ${events.updatedAt}, coalesce(${max(expenses.updatedAt)}, ''), coalesce(${lastDeletion}, '')
  )`.as("lastUsedAt");

  return orm
    .select({
      ...getTableColumns(events),
      spentMinor: sql<number>`coalesce(sum(${expenses.amountMinor}), 0)`,
      expenseCount: count(expenses.eventId),
      lastUsedAt,
    })
    .from(events)
    .leftJoin(expenses, eq(expenses.eventId, events.id))
    .groupBy(events.id)
    .orderBy(desc(lastUsedAt), events.id);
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
  const [stored, summaries, allCategories, categoryUse] = await Promise.all([
    selectSettings(orm),
    selectEventSummaries(orm),
    selectRows(orm, categories),
    selectCategoryUse(orm),
  ]);
  return {
    settings: stored,
    events: summaries,
    categories: allCategories,
    categoryUse,
  };
}

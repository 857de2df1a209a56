import { ascending, byId } from "@/libs/collections";
import { AppError } from "@/libs/errors";
import { sumOf } from "@/libs/money/totals";
import { DEFAULT_SETTINGS } from "@/libs/records";
import {
  assertExpenseCount,
  countRecords,
  RECORD_KINDS,
  type Repository,
} from "@/libs/repository";

const perKind = (listOf) =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, listOf(kind)]));

function without(records, remove) {
  const left = perKind((kind) =>
    records[kind].filter(
      ({ id, eventId }) =>
        !remove[kind]?.includes(id) && !remove.events?.includes(eventId),
    ),
  );
  const expenses = left.expenses.map((expense) =>
    remove.categories?.includes(expense.categoryId)
      ? { ...expense, categoryId: null }
      : expense,
  );
  return { ...left, expenses };
}

function checkReferences({ categories, events, expenses, deletions }) {
  const parents = byId([...categories, ...events]);
  const isOrphan = ({ eventId, categoryId }) =>
    !parents.has(eventId) || (categoryId && !parents.has(categoryId));
  if ([...expenses, ...deletions].some(isOrphan)) {
    throw new AppError("write-refused");
  }
}

export function createMemoryRepository(): Repository {
  let records = perKind(() => []);
  let settings = DEFAULT_SETTINGS;
  const of = (kind, id) =>
    records[kind].filter(({ eventId }) => eventId === id);

  function summarise(event) {
    const expenses = of("expenses", event.id);
    const stamps = [event, ...expenses, ...of("deletions", event.id)].map(
      (record) => record.updatedAt ?? record.deletedAt,
    );
    return {
      ...event,
      spentMinor: sumOf(expenses),
      expenseCount: expenses.length,
      lastUsedAt: stamps.sort().at(-1),
    };
  }

  return {
    async overview() {
      const categoryUse = {};
      for (const { categoryId } of records.expenses) {
        if (categoryId) {
          categoryUse[categoryId] = (categoryUse[categoryId] ?? 0) + 1;
        }
      }
      const events = records.events
        .map(summarise)
        .sort(
          (a, b) =>
            ascending(b.lastUsedAt, a.lastUsedAt) || ascending(a.id, b.id),
        );
      return { settings, events, categories: records.categories, categoryUse };
    },
    records: async () => records,
    expensesOf: async (eventId) => of("expenses", eventId),
    latestExpenses: async (limit) =>
      records.expenses
        .toSorted((a, b) => ascending(b.updatedAt, a.updatedAt))
        .slice(0, limit),

    async write(
      { clear, remove = {}, put = {}, settings: changed },
      onProgress,
    ) {
      const kept = clear ? perKind(() => []) : without(records, remove);
      const next = perKind((kind) => [
        ...byId([...kept[kind], ...(put[kind] ?? [])]).values(),
      ]);
      checkReferences(next);
      assertExpenseCount(next.expenses.length);
      records = next;
      settings = { ...settings, ...changed };
      if (countRecords(put) > 0) onProgress?.(1);
    },
  };
}

import { byId } from "@/libs/collections";
import { AppError } from "@/libs/errors";
import { NO_TOTALS, withCharges } from "@/libs/money/event-totals";
import { DEFAULT_SETTINGS } from "@/libs/records";
import {
  assertCount,
  byLastUse,
  countRecords,
  keyOf,
  RECORD_KINDS,
  type Repository,
} from "@/libs/repository";

const perKind = (listOf) =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, listOf(kind)]));

function without(records, remove) {
  const left = perKind((kind) =>
    records[kind].filter(
      (record) =>
        !remove[kind]?.includes(keyOf(record)) &&
        !remove.events?.includes(record.eventId),
    ),
  );
  const expenses = left.expenses.map((expense) =>
    remove.categories?.includes(expense.categoryId)
      ? { ...expense, categoryId: null }
      : expense,
  );
  const categoryBudgets = left.categoryBudgets.filter(
    ({ categoryId }) => !remove.categories?.includes(categoryId),
  );
  return { ...left, expenses, categoryBudgets };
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
      ...withCharges({ ...event, ...NO_TOTALS }, { added: expenses }),
      lastUsedAt: stamps.sort().at(-1),
    };
  }

  return {
    async categoryUse() {
      const categoryUse = {};
      for (const { categoryId } of records.expenses) {
        if (categoryId) {
          categoryUse[categoryId] = (categoryUse[categoryId] ?? 0) + 1;
        }
      }
      return categoryUse;
    },
    async overview() {
      const events = records.events.map(summarise).sort(byLastUse);
      const { categories, categoryBudgets } = records;
      return { settings, events, categories, categoryBudgets };
    },
    async records(eventId) {
      const others = records.events.filter(
        ({ id }) => eventId && id !== eventId,
      );
      return without(records, { events: others.map(keyOf) });
    },
    async changesSince(instant) {
      const stamps = [...records.expenses, ...records.deletions]
        .map((record) => record.updatedAt ?? record.deletedAt)
        .filter((stamp) => stamp > (instant ?? ""));
      return { count: stamps.length, oldestAt: stamps.sort()[0] ?? null };
    },
    expensesOf: async (eventId) => of("expenses", eventId),
    latestExpenses: async (limit) => records.expenses.slice(-limit),

    async write(
      { clear, remove = {}, put = {}, settings: changed },
      onProgress,
    ) {
      const kept = clear ? perKind(() => []) : without(records, remove);
      const next = perKind((kind) => [
        ...new Map(
          [...kept[kind], ...(put[kind] ?? [])].map((record) => [
            keyOf(record),
            record,
          ]),
        ).values(),
      ]);
      checkReferences(next);
      for (const kind of RECORD_KINDS) assertCount(kind, next[kind].length);
      records = next;
      settings = { ...settings, ...changed };
      if (countRecords(put) > 0) onProgress?.(1);
    },
  };
}

import { QueryCache, QueryClient } from "@tanstack/react-query";
import { readExportLog, type ExportLog } from "@/libs/backup/export-log";
import type { Instant } from "@/libs/instants";
import type { LogError } from "@/libs/ports";
import type { Expense, Records } from "@/libs/records";
import type { ChangeCount, Overview } from "@/libs/repository";
import type { EventExpenses } from "@/libs/view/expense-list";
import { sortExpenses } from "@/libs/view/sort";
import { readViewPrefs } from "@/libs/view/view-prefs";
import type { OpenServices } from "./services";

export type Sources = Pick<
  OpenServices,
  "repository" | "preferences" | "locale"
>;

type Query<Data> = {
  queryKey: readonly string[];
  queryFn(): Promise<Data>;
  retry?: boolean;
  gcTime?: number;
  structuralSharing?: boolean;
};

export const EXPENSE_LISTS = ["expense-lists"] as const;

export function createCache(logError: LogError): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    defaultOptions: {
      // Only the app's own writes change its data, and nothing needs a network.
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
      },
    },
  });
}

export function overviewQuery({ repository }: Sources): Query<Overview> {
  return {
    queryKey: ["overview"],
    queryFn: () => repository.overview(),
    // No screen offers to read it again, so it keeps trying by itself.
    retry: true,
  };
}

export function expenseListQuery(
  { repository, preferences, locale }: Sources,
  eventId: string,
): Query<EventExpenses> {
  return {
    queryKey: [...EXPENSE_LISTS, eventId],
    async queryFn() {
      // The rows come last, so that no write can slip in between their reading and their caching.
      const view = await readViewPrefs(preferences, eventId);
      const expenses = await repository.expensesOf(eventId);
      return { view, expenses: sortExpenses(expenses, view, locale.tag) };
    },
    // A write keeps the objects of untouched rows, so there is nothing to compare.
    structuralSharing: false,
  };
}

/** How far back into other events the name suggestions look. */
const LATEST_FOR_SUGGESTIONS = 1_000;

export function latestExpensesQuery({ repository }: Sources): Query<Expense[]> {
  return {
    queryKey: ["latest-expenses"],
    queryFn: () => repository.latestExpenses(LATEST_FOR_SUGGESTIONS),
    gcTime: 0,
  };
}

/** Every record on the device. That is a lot to hold, so it is not kept for long. */
export function recordsQuery({ repository }: Sources): Query<Records> {
  return {
    queryKey: ["records"],
    queryFn: () => repository.records(),
    structuralSharing: false,
    gcTime: 30_000,
  };
}

export function exportLogQuery({ preferences }: Sources): Query<ExportLog> {
  return {
    queryKey: ["export-log"],
    queryFn: () => readExportLog(preferences),
  };
}

/** Counts that few screens show, which are read again only when one of those is open. */
export const COUNTS = ["counts"] as const;

export function categoryUseQuery({
  repository,
}: Sources): Query<Record<string, number>> {
  return {
    queryKey: [...COUNTS, "category-use"],
    queryFn: () => repository.categoryUse(),
    gcTime: 0,
  };
}

export function changesSinceQuery(
  { repository }: Sources,
  instant: Instant | null,
): Query<ChangeCount> {
  return {
    queryKey: [...COUNTS, "changes", instant ?? ""],
    queryFn: () => repository.changesSince(instant),
  };
}

import type { QueryClient } from "@tanstack/react-query";
import type { Changes } from "@/libs/repository";
import { listAfter, type EventExpenses } from "@/libs/view/expense-list";
import {
  CHANGE_COUNTS,
  EXPENSE_LISTS,
  overviewQuery,
  recordsQuery,
  type Sources,
} from "./queries";

/** Brings what is cached up to date with a write. */
export async function refreshCache(
  cache: QueryClient,
  sources: Sources,
  changes: Changes,
): Promise<void> {
  // An import that is resumed later must plan against the data as it is then.
  cache.removeQueries({
    queryKey: recordsQuery(sources).queryKey,
    type: "inactive",
  });

  // Counted again only when the reminder is next in view.
  void cache.invalidateQueries({ queryKey: CHANGE_COUNTS });

  const { queryKey, queryFn: readOverview } = overviewQuery(sources);
  try {
    cache.setQueryData(queryKey, await readOverview());
  } catch (error) {
    void cache.invalidateQueries({ queryKey });
    throw error;
  } finally {
    // In the same turn as the overview, so that the totals and the rows change in one render.
    const lists = cache.getQueriesData<EventExpenses>({
      queryKey: EXPENSE_LISTS,
    });
    for (const [key, list] of lists) {
      const eventId = String(key.at(-1));
      cache.setQueryData(
        key,
        list && listAfter(eventId, list, changes, sources.locale.tag),
      );
    }
  }
}

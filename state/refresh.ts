import { notifyManager, type QueryClient } from "@tanstack/react-query";
import type { Changes, Overview } from "@/libs/repository";
import {
  listAfter,
  type EventExpenses,
  type ListPatch,
} from "@/libs/view/expense-list";
import { overviewAfter } from "@/libs/view/overview-after";
import {
  COUNTS,
  EXPENSE_LISTS,
  overviewQuery,
  recordsQuery,
  type Sources,
} from "./queries";

/** Patches the lists, and the overview too if it can. Returns whether it could. */
function patchCache(
  cache: QueryClient,
  sources: Sources,
  changes: Changes,
): boolean {
  const patches = new Map<string, ListPatch>();
  for (const [key, list] of cache.getQueriesData<EventExpenses>({
    queryKey: EXPENSE_LISTS,
  })) {
    const eventId = String(key.at(-1));
    if (list) {
      patches.set(
        eventId,
        listAfter(eventId, list, changes, sources.locale.tag),
      );
    }
    cache.setQueryData(key, patches.get(eventId)?.list);
  }

  const { queryKey } = overviewQuery(sources);
  const { data, isInvalidated } = cache.getQueryState<Overview>(queryKey) ?? {};
  const patched =
    data && !isInvalidated && overviewAfter(data, changes, patches);
  return Boolean(patched && cache.setQueryData(queryKey, patched));
}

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
  void cache.invalidateQueries({ queryKey: COUNTS });

  // In one batch, so that the totals and the rows change in one render.
  if (notifyManager.batch(() => patchCache(cache, sources, changes))) return;

  const { queryKey, queryFn: readOverview } = overviewQuery(sources);
  try {
    cache.setQueryData(queryKey, await readOverview());
  } catch (error) {
    void cache.invalidateQueries({ queryKey });
    throw error;
  }
}

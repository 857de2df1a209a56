import {
  MutationObserver,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { toast } from "sonner-native";
import type { OnProgress } from "@/libs/progress";
import type { Expense } from "@/libs/records";
import type { Changes } from "@/libs/repository";
import { eventExpensesAfter } from "@/libs/view/expense-list";
import { outdatesViewPrefs, pruneViewPrefs } from "@/libs/view/view-prefs";
import { draftsAtom, type Draft } from "@/state/atoms";
import { cacheKeys } from "@/state/cache-keys";
import { haptics } from "@/state/haptics";
import { useServices } from "../app/use-services";

function patchExpenseLists(cache: QueryClient, changes: Changes): void {
  for (const [queryKey, expenses] of cache.getQueriesData<Expense[]>({
    queryKey: cacheKeys.expenseLists,
  })) {
    const eventId = String(queryKey.at(-1));
    if (expenses) {
      cache.setQueryData(
        queryKey,
        eventExpensesAfter(eventId, expenses, changes),
      );
    }
  }
}

function draftsAfter(
  drafts: Draft[],
  { clear, remove = {} }: Changes,
): Draft[] {
  const isOrphan = ({ href }: Draft): boolean =>
    clear ||
    Object.values(remove)
      .flat()
      .some((id) => href.includes(id));
  return drafts.filter((draft) => !isOrphan(draft));
}

/** The one way that screens write. It resolves once everything in memory shows the change. */
export function useCommit(): (
  changes: Changes,
  onProgress?: OnProgress,
) => Promise<void> {
  const { repository, preferences, guard } = useServices();
  const cache = useQueryClient();
  const setDrafts = useSetAtom(draftsAtom);

  async function refresh(changes: Changes): Promise<void> {
    haptics.commit();
    guard.adopt(changes.settings ?? {});
    setDrafts((drafts) => draftsAfter(drafts, changes));
    // An import that is resumed later must plan against the data as it is then.
    cache.removeQueries({ queryKey: cacheKeys.records, type: "inactive" });
    // A pending Undo would have no event to put its expense back in.
    if (changes.clear || changes.remove?.events) toast.dismiss();

    if (outdatesViewPrefs(changes)) {
      // The write itself has succeeded, and must not be reported as failed.
      await pruneViewPrefs(preferences, changes).catch(() => {});
      await cache.refetchQueries({ queryKey: cacheKeys.allViewPrefs });
    }
    // Set together, so that the totals and the rows change in one render.
    cache.setQueryData(cacheKeys.overview, await repository.overview());
    patchExpenseLists(cache, changes);
  }

  // Not `useMutation`, which would render the caller again while the write is under way.
  return (changes, onProgress) =>
    new MutationObserver(cache, {
      mutationFn: () => repository.write(changes, onProgress),
      onSuccess: () => refresh(changes),
    }).mutate();
}

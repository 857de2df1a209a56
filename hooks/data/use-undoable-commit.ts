import { useQueryClient } from "@tanstack/react-query";
import type { OnProgress } from "@/libs/progress";
import type { Category } from "@/libs/records";
import type { Changes } from "@/libs/repository";
import {
  eventsLosingViews,
  readViewPrefs,
  writeViewPrefs,
  type ViewPrefs,
} from "@/libs/view/view-prefs";
import { expenseListQuery, overviewQuery } from "@/state/queries";
import type { UndoOffer } from "@/state/undo";
import { useServices } from "../app/use-services";

type UndoableCommit = (
  changes: Changes,
  /** Makes the write that takes them back, from the categories as they are by then. */
  reverse: (categories: Category[]) => Changes,
  onProgress?: OnProgress,
) => Promise<UndoOffer["undo"]>;

/** Commits, and resolves to an Undo that also brings back the sorts and filters of removed events. */
export function useUndoableCommit(): UndoableCommit {
  const services = useServices();
  const { commit, preferences, logError } = services;
  const cache = useQueryClient();

  async function restoreView([eventId, view]: readonly [
    string,
    ViewPrefs,
  ]): Promise<void> {
    await writeViewPrefs(preferences, eventId, view).catch(logError);
    const { queryKey } = expenseListQuery(services, eventId);
    await cache.refetchQueries({ queryKey });
  }

  return async (changes, reverse, onProgress) => {
    const eventIds = await eventsLosingViews(preferences, changes).catch(
      () => [],
    );
    const views = await Promise.all(
      eventIds.map(
        async (id) => [id, await readViewPrefs(preferences, id)] as const,
      ),
    );
    await commit(changes, onProgress);

    return async () => {
      const { categories } = await cache.ensureQueryData(
        overviewQuery(services),
      );
      await commit(reverse(categories));
      await Promise.all(views.map(restoreView));
    };
  };
}

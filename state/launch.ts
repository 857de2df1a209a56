import type { QueryClient } from "@tanstack/react-query";
import { createStore } from "jotai";
import { firstLaunch } from "@/libs/changes/first-launch";
import { createDayNames } from "@/libs/days";
import { failAs } from "@/libs/errors";
import { createGuard } from "@/libs/lock/guard";
import { pruneViewPrefs } from "@/libs/view/view-prefs";
import { createCommit, type ChangeListener } from "./commit";
import { pruneDrafts } from "./drafts";
import { lockedAtom } from "./lock";
import { createCache, overviewQuery } from "./queries";
import { refreshCache } from "./refresh";
import type { OpenServices, Services } from "./services";
import { pruneSheet } from "./staged-sheet";
import type { Store } from "./store";
import { pruneUndo } from "./undo";

export type Launched = {
  services: OpenServices;
  cache: QueryClient;
  store: Store;
};

/** Opens the storage and reads what the first screen needs, including whether that is the lock. */
export async function launch(services: Services): Promise<Launched> {
  const { newId, clock, files, haptics, locale, preferences, logError } =
    services;
  const storage = await services.openStorage(firstLaunch(newId, clock.now()));
  const opened = { ...services, ...storage };
  const overview = await storage.repository
    .overview()
    .catch(failAs("cannot-open"));

  const cache = createCache(logError);
  cache.setQueryData(overviewQuery(opened).queryKey, overview);
  const store = createStore();
  store.set(lockedAtom, overview.settings.pinHash !== null);
  const guard = createGuard(opened, overview.settings);

  const listeners: ChangeListener[] = [
    (changes) => refreshCache(cache, opened, changes),
    (changes) => pruneViewPrefs(preferences, changes),
    (changes) => pruneDrafts(store, changes),
    (changes) => pruneSheet(store, changes),
    (changes) => pruneUndo(store, changes),
    ({ settings = {} }) => guard.adopt(settings),
    () => haptics.confirm(),
  ];
  const commit = createCommit(storage.repository, listeners, logError);

  // Not right after sharing, when the receiving app may still be reading the file.
  files.clearCache().catch(logError);

  const dayNames = createDayNames(locale.tag);
  return { services: { ...opened, commit, guard, dayNames }, cache, store };
}

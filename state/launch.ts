import { notifyManager, QueryClient } from "@tanstack/react-query";
import { createStore } from "jotai";
import type { OpenServices, Services } from "@/hooks/app/use-services";
import { firstLaunch } from "@/libs/changes/first-launch";
import { createDayNames } from "@/libs/days";
import { failAs } from "@/libs/errors";
import { createGuard } from "@/libs/lock/guard";
import { createSorter } from "@/libs/view/sort";
import { lockedAtom } from "./atoms";
import { cacheKeys } from "./cache-keys";

export type Launched = {
  services: OpenServices;
  cache: QueryClient;
  store: ReturnType<typeof createStore>;
};

// By default screens hear of new data after a timer, which shows the old balance for a frame.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

function createCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only the app's own writes change its data, and none of them needs a network.
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Opens the storage and reads what the first screen needs, including whether that is the lock. */
export async function launch(services: Services): Promise<Launched> {
  const { openStorage, newId, clock, hasher, files, locale } = services;
  const storage = await openStorage(firstLaunch(newId, clock.now()));
  const overview = await storage.repository
    .overview()
    .catch(failAs("cannot-open"));

  const cache = createCache();
  cache.setQueryData(cacheKeys.overview, overview);
  const store = createStore();
  store.set(lockedAtom, overview.settings.pinHash !== null);

  // Not right after sharing, when the receiving app may still be reading the file.
  files.clearCache().catch(() => {});

  const guard = createGuard(
    { repository: storage.repository, clock, hasher },
    overview.settings,
  );
  const localised = {
    dayNames: createDayNames(locale.tag),
    sort: createSorter(locale.tag),
  };
  return {
    services: { ...services, ...storage, ...localised, guard },
    cache,
    store,
  };
}

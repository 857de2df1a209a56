import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  DEFAULT_VIEW,
  readViewPrefs,
  writeViewPrefs,
  type ViewPrefs,
} from "@/libs/view/view-prefs";
import { cacheKeys } from "@/state/cache-keys";
import { useServices } from "../app/use-services";

/** An event's sort and filter, undefined until they are read, and a way to change them. */
export function useViewPrefs(
  eventId: string,
): [ViewPrefs | undefined, (change: Partial<ViewPrefs>) => void] {
  const { preferences } = useServices();
  const cache = useQueryClient();
  const queryKey = cacheKeys.viewPrefsOf(eventId);
  const { data } = useQuery({
    queryKey,
    queryFn: () => readViewPrefs(preferences, eventId),
  });

  function change(part: Partial<ViewPrefs>): void {
    const next = {
      ...DEFAULT_VIEW,
      ...cache.getQueryData<ViewPrefs>(queryKey),
      ...part,
    };
    cache.setQueryData(queryKey, next);
    // On a full disk the choice still holds until the app closes.
    writeViewPrefs(preferences, eventId, next).catch(() => {});
  }

  return [data, change];
}

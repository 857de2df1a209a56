import type { QueryClient } from "@tanstack/react-query";
import { withView, type EventExpenses } from "@/libs/view/expense-list";
import { writeViewPrefs, type ViewPrefs } from "@/libs/view/view-prefs";
import { notifyScreens } from "./notify";
import { expenseListQuery } from "./queries";
import type { OpenServices } from "./services";

/** Changes the sort or filter of a list that has been read. */
export function changeView(
  cache: QueryClient,
  services: OpenServices,
  eventId: string,
  change: Partial<ViewPrefs>,
): void {
  const { preferences, locale, logError } = services;
  const next = cache.setQueryData<EventExpenses>(
    expenseListQuery(services, eventId).queryKey,
    (list) => list && withView(list, change, locale.tag),
  );
  notifyScreens();
  // On a full disk the choice still holds until the app closes.
  if (next) writeViewPrefs(preferences, eventId, next.view).catch(logError);
}

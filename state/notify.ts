import { notifyManager } from "@tanstack/react-query";

// Screens hear of new data after a timer. That spares a form which has just saved a
// render before it closes, but would show the old balance for a frame once it has.

const waiting: (() => void)[] = [];

/** Tells the screens now, in the same render as whatever else is changing. */
export function notifyScreens(): void {
  for (const notify of waiting.splice(0)) notify();
}

notifyManager.setScheduler((notify) => {
  waiting.push(notify);
  setTimeout(notifyScreens);
});

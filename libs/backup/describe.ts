import { counted, listed } from "../text/words";
import type { ImportPlan, Tally } from "./plan";

/** "2 events and 1 category", or "" for nothing at all. */
function spelledOut({ events, expenses, categories }: Tally): string {
  const counts = { event: events, expense: expenses, category: categories };
  return listed(
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => counted(count, noun)),
  );
}

function sentences(byVerb: Record<string, Tally>): string {
  return Object.entries(byVerb)
    .filter(([, tally]) => spelledOut(tally) !== "")
    .map(([verb, tally]) => `${verb} ${spelledOut(tally)}.`)
    .join(" ");
}

/** What a plan would do, for the preview. */
export function describePlan({
  mode,
  added,
  updated,
  removed,
}: ImportPlan): string {
  if (mode === "replace") {
    const lost = `${counted(removed.events, "event")} and ${counted(removed.expenses, "expense")}`;
    return removed.events > 0
      ? `Removes the ${lost} on this device first.`
      : "This device has no events to remove. Its categories are replaced.";
  }
  return (
    sentences({ Adds: added, Updates: updated, Removes: removed }) ||
    "Nothing to add, update or remove."
  );
}

/** What a plan did, for the toast. */
export function describeResult({
  mode,
  added,
  updated,
  removed,
}: ImportPlan): string {
  return mode === "replace"
    ? sentences({ Imported: added }) || "Imported an empty backup."
    : sentences({ Added: added, Updated: updated, Removed: removed }) ||
        "Already up to date.";
}

import { counted, listed } from "../text/words";
import type { ImportPlan, Tally } from "./plan";

/** "2 events and 1 category", or "" for nothing at all. */
function spelledOut({
  events = 0,
  expenses = 0,
  categories = 0,
  categoryBudgets = 0,
}: Tally): string {
  const counts = {
    event: events,
    expense: expenses,
    category: categories,
    "category budget": categoryBudgets,
  };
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

function describeReplace({
  removed: { events = 0, expenses = 0 },
  lostExpenses,
}: ImportPlan): string {
  if (events === 0) {
    return "This device has no events to remove. Its categories are replaced.";
  }
  const lost =
    lostExpenses === 0
      ? "Every expense on this device is in the file."
      : `${counted(lostExpenses, "expense")} on this device ${lostExpenses === 1 ? "is" : "are"} not in the file.`;
  return `Removes the ${counted(events, "event")} and ${counted(expenses, "expense")} on this device first. ${lost}`;
}

/** What a plan would do, for the preview. */
export function describePlan(plan: ImportPlan): string {
  const { mode, added, updated, removed } = plan;
  if (mode === "replace") return describeReplace(plan);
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

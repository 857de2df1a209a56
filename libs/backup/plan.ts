import { byId } from "../collections";
import type { Explanation } from "../errors";
import { MAX_RECORDS } from "../limits";
import { sumsBy } from "../money/totals";
import type { BudgetEvent, Expense, Records, Settings } from "../records";
import { keyOf, tooMany, type Changes } from "../repository";
import { differencesOf, type Difference } from "./differences";
import type { Backup, BackupFile } from "./format";
import { mergeRecords, type MergeChoices } from "./merge";

export type ImportMode = "merge" | "replace";
export type ImportChoices = MergeChoices & { mode: ImportMode };
export type Tally = Partial<
  Record<"events" | "expenses" | "categories" | "categoryBudgets", number>
>;

/** What an import is planned against. */
export type Device = Records & Pick<Settings, "currencySymbol">;

export type EventTotal = BudgetEvent & { spentMinor: number };

/** What an import does to one event. */
export type EventPlan = {
  event: BudgetEvent;
  /** Null where the device does not have it. */
  before: EventTotal | null;
  after: EventTotal | null;
  differences: Difference[];
};

/** An import's write, with the account of it that the preview shows. */
export type ImportPlan = {
  mode: ImportMode;
  changes: Changes;
  added: Tally;
  updated: Tally;
  removed: Tally;
  /** How many of the device's expenses a Replace would lose, since the file lacks them. */
  lostExpenses: number;
  /** Why it cannot be applied. */
  refusal: Explanation | null;
  events: EventPlan[];
};

export function modesFor({ kind, backup }: BackupFile): ImportMode[] {
  if (kind === "db") return ["replace"];
  return backup.scope === "event" ? ["merge"] : ["merge", "replace"];
}

/** Merge where it can, except on a new phone, which is to end up the same as the old one. */
export function firstChoices(
  file: BackupFile,
  hasEvents: boolean,
): ImportChoices {
  const mode = modesFor(file).at(hasEvents ? 0 : -1)!;
  return { mode, keep: new Set(), skip: new Set() };
}

/** An event with no symbol in the file keeps its own, or else takes the file's or the device's. */
function withSymbols(
  backup: Backup,
  own: BudgetEvent[],
  deviceSymbol: string,
): Backup & Records {
  const known = byId(own);
  const events = backup.events.map((event) => ({
    ...event,
    currencySymbol:
      event.currencySymbol ??
      known.get(event.id)?.currencySymbol ??
      backup.currencySymbol ??
      deviceSymbol,
  }));
  return { ...backup, events };
}

function eventTotals(
  events: BudgetEvent[],
  expenses: Expense[],
): Map<string, EventTotal> {
  const spent = sumsBy("eventId", expenses);
  return byId(
    events.map((event) => ({ ...event, spentMinor: spent.get(event.id) ?? 0 })),
  );
}

function eventPlans(
  shown: BudgetEvent[],
  device: Records,
  outcome: Pick<Records, "events" | "expenses">,
  differences = new Map<string, Difference[]>(),
): EventPlan[] {
  const before = eventTotals(device.events, device.expenses);
  const after = eventTotals(outcome.events, outcome.expenses);
  return shown.map((event) => ({
    event: after.get(event.id) ?? event,
    before: before.get(event.id) ?? null,
    after: after.get(event.id) ?? null,
    differences: differences.get(event.id) ?? [],
  }));
}

export function planReplace(device: Device, backup: Backup): ImportPlan {
  const { schemaVersion, exportedAt, scope, currencySymbol, ...put } =
    withSymbols(backup, [], device.currencySymbol);
  const inFile = new Set(put.expenses.map(keyOf));
  const tally = ({ events, expenses }: Records): Tally => ({
    events: events.length,
    expenses: expenses.length,
  });

  return {
    mode: "replace",
    changes: {
      clear: true,
      put,
      settings: { currencySymbol: currencySymbol ?? device.currencySymbol },
    },
    added: { ...tally(put), categories: put.categories.length },
    updated: {},
    removed: tally(device),
    lostExpenses: device.expenses.filter(({ id }) => !inFile.has(id)).length,
    refusal: null,
    events: eventPlans(
      [...byId([...device.events, ...put.events]).values()],
      device,
      put,
    ),
  };
}

export function planMerge(
  device: Device,
  backup: Backup,
  choices: MergeChoices,
  now: Date,
): ImportPlan {
  const file = withSymbols(backup, device.events, device.currencySymbol);
  const merge = mergeRecords(device, file, choices, now);
  const { put, remove } = merge;
  const differences = differencesOf(device, merge);

  const expenses = byId([...device.expenses, ...put.expenses]);
  const addedExpenses = expenses.size - device.expenses.length;
  for (const id of remove.expenses) expenses.delete(id);
  const events = byId([...device.events, ...put.events]);
  const counts = {
    categories: device.categories.length + put.categories.length,
    events: events.size,
    expenses: expenses.size,
    deletions:
      byId([...device.deletions, ...put.deletions]).size -
      remove.deletions.length,
  };
  const overLimit = (Object.keys(counts) as (keyof typeof counts)[]).find(
    (kind) => counts[kind] > Math.max(MAX_RECORDS[kind], device[kind].length),
  );

  const lists = [...differences.values()];
  const countOf = (wanted: Difference["type"]): number =>
    lists.flat().filter(({ type }) => type === wanted).length;
  const outcome = {
    events: [...events.values()],
    expenses: [...expenses.values()],
  };

  return {
    mode: "merge",
    changes: { put, remove },
    added: {
      events: events.size - device.events.length,
      expenses: addedExpenses,
      categories: put.categories.length,
    },
    updated: {
      events: lists.filter(([first]) => first?.type === "event").length,
      expenses: countOf("changed"),
      categoryBudgets: countOf("budget"),
    },
    removed: { expenses: remove.expenses.length },
    lostExpenses: 0,
    refusal: overLimit ? tooMany(overLimit).explanation : null,
    events: eventPlans(file.events, device, outcome, differences),
  };
}

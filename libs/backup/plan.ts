import { byId } from "../collections";
import { AppError, type Explanation } from "../errors";
import { MAX_EXPENSES } from "../limits";
import { sumsBy } from "../money/totals";
import type { Records } from "../records";
import type { Changes } from "../repository";
import type { Backup, BackupFile } from "./format";
import { mergeRecords, type Disputed } from "./merge";

export type ImportMode = "merge" | "replace";
export type Tally = { events: number; expenses: number; categories: number };

export type TotalChange = {
  name: string;
  /** Null for an event that is new to the device. */
  beforeMinor: number | null;
  afterMinor: number;
};

/** An import's write, with the account of it that the preview shows. */
export type ImportPlan = {
  mode: ImportMode;
  changes: Changes;
  added: Tally;
  updated: Tally;
  removed: Tally;
  /** Why it cannot be applied. */
  refusal: Explanation | null;
  totals: TotalChange[];
  disputed: Disputed[];
};

type MergeChoices = {
  /** The ids of the disputed expenses that are ticked "Keep". */
  keep: ReadonlySet<string>;
  /** The symbol chosen, where the two clash. */
  symbol: string | null;
};

export type ImportChoices = MergeChoices & { mode: ImportMode };

/** The ways that a file can be imported, the preselected one first. */
export function modesFor({
  kind,
  backup,
}: BackupFile): [ImportMode, ...ImportMode[]] {
  if (kind === "db") return ["replace"];
  return backup.scope === "event" ? ["merge"] : ["merge", "replace"];
}

export function firstChoices(file: BackupFile): ImportChoices {
  return { mode: modesFor(file)[0], keep: new Set(), symbol: null };
}

/** Whether a merge would mix two currency symbols, so that the person must choose one. */
export function symbolsClash(
  device: Records,
  deviceSymbol: string,
  { currencySymbol }: Backup,
): boolean {
  return (
    device.events.length > 0 &&
    currencySymbol !== null &&
    currencySymbol !== deviceSymbol
  );
}

function tally(count: (kind: keyof Tally) => number): Tally {
  return {
    events: count("events"),
    expenses: count("expenses"),
    categories: count("categories"),
  };
}

function adopting(currencySymbol: string | null): Changes {
  return currencySymbol === null ? {} : { settings: { currencySymbol } };
}

export function planReplace(device: Records, backup: Backup): ImportPlan {
  const { categories, events, expenses, deletions } = backup;
  return {
    mode: "replace",
    changes: {
      clear: true,
      put: { categories, events, expenses, deletions },
      ...adopting(backup.currencySymbol),
    },
    added: tally((kind) => backup[kind].length),
    updated: tally(() => 0),
    removed: tally((kind) => device[kind].length),
    refusal: null,
    totals: [],
    disputed: [],
  };
}

export function planMerge(
  device: Records,
  backup: Backup,
  { keep, symbol }: MergeChoices,
  now: Date,
): ImportPlan {
  const { put, remove, disputed } = mergeRecords(device, backup, keep, now);
  const changes = {
    put,
    remove,
    ...adopting(device.events.length === 0 ? backup.currencySymbol : symbol),
  };
  const updated = tally((kind) => {
    const known = new Set(device[kind].map(({ id }) => id));
    return put[kind].filter(({ id }) => known.has(id)).length;
  });

  const survivors = byId([...device.expenses, ...put.expenses]);
  for (const id of remove.expenses) survivors.delete(id);
  const merged = [...survivors.values()];
  const before = sumsBy("eventId", device.expenses);
  const after = sumsBy("eventId", merged);
  const myEvents = byId(device.events);
  const touched = new Set([
    ...put.events.map(({ id }) => id),
    ...put.expenses.map(({ eventId }) => eventId),
    ...disputed.map(({ expense }) => expense.eventId),
  ]);
  const totals = [...byId([...device.events, ...put.events]).values()]
    .filter(({ id }) => touched.has(id) || before.get(id) !== after.get(id))
    .map(({ id, name }) => ({
      name,
      beforeMinor: myEvents.has(id) ? (before.get(id) ?? 0) : null,
      afterMinor: after.get(id) ?? 0,
    }));

  return {
    mode: "merge",
    changes,
    added: tally((kind) => put[kind].length - updated[kind]),
    updated,
    removed: { events: 0, expenses: remove.expenses.length, categories: 0 },
    refusal:
      merged.length > MAX_EXPENSES
        ? new AppError("too-many-expenses").explanation
        : null,
    totals,
    disputed,
  };
}

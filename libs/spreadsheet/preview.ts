import type { Day } from "../days";
import type { Money } from "../money/money";
import type { Expense } from "../records";
import { isolated } from "../text/characters";
import { groupingMarkOf } from "./amount-cells";
import {
  COLUMN_KEYS,
  COLUMNS,
  type ColumnChoice,
  type ColumnKey,
} from "./columns";
import { dateOrderOf, type DateOrder } from "./date-cells";
import {
  closingSum,
  isNamedAsTotal,
  LOOKS_LIKE_TOTAL,
  repeatFinder,
  usualCurrency,
} from "./doubts";
import {
  nameForUnread,
  readRows,
  type ReadRow,
  type SheetExpense,
} from "./read-rows";
import { cellsIn, type Table } from "./table";

/** How to read a table. Null leaves a matter to be judged from its cells. */
export type SheetChoices = {
  columns: ColumnChoice;
  dateOrder: DateOrder | null;
  signsReversed: boolean | null;
};

export type PreviewRow = Pick<
  ReadRow,
  "line" | "name" | "expense" | "remark"
> & {
  /** Why it cannot be added or, if it has an expense, why it starts unticked. */
  reason: string | null;
};

export type SheetPreview = {
  rows: PreviewRow[];
  /** "unknown" needs an answer before anything is added. Null if no date depends on it. */
  dateOrder: DateOrder | "unknown" | null;
  /** Null if few amounts are negative. */
  signsReversed: boolean | null;
};

export type SheetTarget = {
  expenses: readonly Expense[];
  money: Money;
  today: Day;
};

function reversed(expense: SheetExpense): SheetExpense {
  return { ...expense, kind: expense.kind === "refund" ? "expense" : "refund" };
}

/** Every row of a table as it would be saved, or with the reason that it would not. */
export function previewSheet(
  table: Table,
  choices: SheetChoices,
  { expenses, money, today }: SheetTarget,
): SheetPreview {
  const { columns } = choices;
  const cellsOf = (...keys: ColumnKey[]): string[] =>
    keys.flatMap((key) => cellsIn(table.rows, columns[key]));

  const { matters, proven } = dateOrderOf(cellsOf("date", "dueDate"));
  const dateOrder = choices.dateOrder ?? proven;
  const read = readRows(table, {
    columns,
    groupingMark: groupingMarkOf(
      cellsOf("amountMinor", "paidMinor"),
      money.groupingMark,
    ),
    dateOrder: dateOrder ?? "day-first",
    today,
  });

  // What the app wrote itself means what it says, however much it looks like a total or a bank's file.
  const isOwnFile = COLUMN_KEYS.every(
    (key, index) => table.headers[index] === COLUMNS[key].title,
  );
  const isOwnRow = ({ cells }: ReadRow): boolean =>
    isOwnFile &&
    (["date", "paidMinor"] as const).every(
      (key) => cells[COLUMN_KEYS.indexOf(key)],
    );
  const foreign = read.filter((row) => !isOwnRow(row));
  const totals = new Set<ReadRow | undefined>(
    foreign.filter((row) => isNamedAsTotal(row, columns)),
  );
  totals.add(closingSum(foreign.filter((row) => !totals.has(row))));

  const entries = read.filter((row) => row.expense && !totals.has(row));
  const negatives = entries.filter(
    ({ expense }) => expense?.kind === "refund",
  ).length;
  const mayBeBank = !isOwnFile && negatives * 3 > entries.length;
  const signsReversed = mayBeBank
    ? (choices.signsReversed ?? negatives * 2 > entries.length)
    : null;
  const currency = usualCurrency(entries, money.symbol);
  const isRepeat = repeatFinder(expenses);

  function reasonFor(
    row: ReadRow,
    expense: SheetExpense | null,
  ): string | null {
    if (totals.has(row)) return LOOKS_LIKE_TOTAL;
    if (!expense) return row.fault;
    if (isRepeat(expense, row.dated)) return "Already in this event";
    return row.currency && row.currency !== currency
      ? `In ${isolated(row.currency)}, which is not converted`
      : null;
  }

  const above = table.preamble.map((row) => ({
    line: row.line,
    name: nameForUnread(row, {}),
    expense: null,
    remark: null,
    reason: "Above the table",
  }));
  const rows = read.map((row): PreviewRow => {
    const expense =
      row.expense && signsReversed ? reversed(row.expense) : row.expense;
    return {
      line: row.line,
      name: row.name,
      expense,
      remark: row.remark,
      reason: reasonFor(row, expense),
    };
  });

  return {
    rows: [...above, ...rows],
    dateOrder: matters ? (dateOrder ?? "unknown") : null,
    signsReversed,
  };
}

/** The ticks that the person has changed, by line. */
export type Ticks = Record<number, boolean>;

export function isTicked(
  { line, expense, reason }: PreviewRow,
  ticks: Ticks,
): boolean {
  return expense !== null && (ticks[line] ?? reason === null);
}

export function tickedExpenses(
  { rows }: SheetPreview,
  ticks: Ticks,
): SheetExpense[] {
  return rows
    .filter((row) => isTicked(row, ticks))
    .map(({ expense }) => expense!);
}

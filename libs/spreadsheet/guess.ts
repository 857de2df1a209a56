import { categoryFinder } from "../categories/categories";
import { firstSorted } from "../collections";
import type { Money } from "../money/money";
import type { Category } from "../records";
import {
  groupingMarkOf,
  readAmountCell,
  readYesOrNo,
  undress,
} from "./amount-cells";
import {
  COLUMNS,
  EXACT_MATCH,
  headerScore,
  headerWords,
  type ColumnChoice,
  type ColumnKey,
} from "./columns";
import { looksLikeDate } from "./date-cells";
import { cellsIn, type Table } from "./table";

/** The first rows say enough about a column. */
const SAMPLE_ROWS = 100;

/** Headers of figures that are not what was spent. */
const OTHER_FIGURES =
  /(^| )(balance|running|cumulative|remaining|outstanding|left|owed|due|difference|variance|saldo|solde|#|no|nr|id|row|number|qty|quantity|rate|year)( |$)/;
/** These serve only where nothing better does. */
const PLANNED =
  /(^| )(budget|budgeted|estimate|estimated|planned|unit|each|per)( |$)/;
/** A column of people, and not of payments. */
const PAYER = /paid by|payer/;

type Profile = {
  index: number;
  header: string;
  cells: string[];
  /** The share of its cells that are of each kind. */
  dates: number;
  amounts: number;
  /** Row by row, with NaN where there is no amount. */
  values: number[];
};

function shareOf(cells: string[], test: (cell: string) => unknown): number {
  return cells.filter(test).length / Math.max(1, cells.length);
}

function profilesOf({ headers, rows }: Table, money: Money): Profile[] {
  const sample = rows.slice(0, SAMPLE_ROWS);
  return headers.map((header, index) => {
    const cells = cellsIn(sample, index);
    const mark = groupingMarkOf(cells, money.groupingMark);
    return {
      index,
      header,
      cells,
      dates: shareOf(cells, looksLikeDate),
      amounts: shareOf(cells, (cell) => undress(cell) && !looksLikeDate(cell)),
      values: sample.map((row) => {
        const amount = readAmountCell(row.cells[index] ?? "", mark);
        return "minor" in amount ? amount.minor : NaN;
      }),
    };
  });
}

/** Whether nearly every step down a column is the size that `stepAt` gives. */
function climbsBy(
  { values }: Profile,
  stepAt: (row: number) => number | undefined,
): boolean {
  const steps = values
    .slice(1)
    .map((value, row) => Math.abs(value - values[row]!));
  const fitting = steps.filter(
    (step, row) => step > 0 && step === Math.abs(stepAt(row + 1) ?? NaN),
  );
  return (
    fitting.length >= Math.max(2, steps.filter(Number.isFinite).length * 0.7)
  );
}

/** A row number, or a running total or balance of another column, from either end. */
function isCounter(column: Profile, all: Profile[]): boolean {
  const follows = ({ values }: Profile): boolean =>
    climbsBy(column, (row) => values[row]) ||
    climbsBy(column, (row) => values[row - 1]);
  const isRowNumber =
    headerScore(column.header, "amountMinor") === 0 &&
    climbsBy(column, () => 1_00);
  return isRowNumber || all.some((other) => other !== column && follows(other));
}

/** By their headers, and then by their contents. */
export function guessColumns(
  table: Table,
  categories: readonly Category[],
  money: Money,
): ColumnChoice {
  const all = profilesOf(table, money);
  const choice: ColumnChoice = {};
  const free = (): Profile[] =>
    all.filter(({ index }) => !Object.values(choice).includes(index));

  function take(key: ColumnKey, scoreOf: (column: Profile) => number): void {
    const scored = free().map((column) => ({
      index: column.index,
      score: scoreOf(column),
    }));
    const [best] = firstSorted(scored, 1, (a, b) => b.score - a.score);
    if (best && best.score > 0) choice[key] ??= best.index;
  }

  const says = (pattern: RegExp, { header }: Profile): boolean =>
    pattern.test(headerWords(header));
  const isText = (column: Profile): boolean =>
    column.cells.length > 0 && column.dates + column.amounts < 0.5;
  const mayBeSpent = (column: Profile): boolean =>
    column.amounts > 0 &&
    !says(OTHER_FIGURES, column) &&
    !isCounter(column, all);

  const suits: Record<ColumnKey, (column: Profile) => boolean> = {
    dueDate: (column) => column.amounts < 0.5,
    date: (column) => column.dates >= 0.5,
    paidMinor: (column) =>
      !says(PAYER, column) &&
      shareOf(
        column.cells,
        (cell) => !undress(cell) && readYesOrNo(cell) === null,
      ) <= 0.5 &&
      column.dates < 0.5,
    amountMinor: (column) => mayBeSpent(column) && !says(PLANNED, column),
    categoryId: (column) => column.amounts < 0.5,
    name: isText,
    note: (column) => column.dates < 0.5,
    currency: (column) => column.amounts < 0.5,
  };
  const keys = Object.keys(suits) as ColumnKey[];

  // The app's own titles are taken at their word.
  for (const key of keys) {
    take(key, ({ header }) =>
      Number(headerWords(header) === headerWords(COLUMNS[key].title)),
    );
  }
  for (const least of [EXACT_MATCH, 0]) {
    for (const key of keys) {
      take(
        key,
        (column) =>
          (headerScore(column.header, key) - least) *
          Number(suits[key](column)),
      );
    }
  }

  const moneyLike = ({ cells, amounts }: Profile): number =>
    amounts + shareOf(cells, (cell) => /\D|\d\d/.test(cell));
  take("amountMinor", (column) =>
    mayBeSpent(column) && column.amounts >= 0.5 ? moneyLike(column) : 0,
  );
  if (choice.amountMinor === undefined) {
    // A sheet whose only figures are under "Paid".
    [choice.amountMinor, choice.paidMinor] = [choice.paidMinor, undefined];
  }
  take("date", ({ dates, cells }) => (dates >= 0.5 ? cells.length : 0));

  const named = categoryFinder(categories);
  const texts = (): Profile[] => free().filter(isText);
  if (choice.name !== undefined || texts().length > 1) {
    take("categoryId", ({ cells }) => shareOf(cells, named) - 0.4);
  }
  take("name", (column) =>
    isText(column) ? new Set(column.cells).size + column.cells.length : 0,
  );
  if (!table.headers.some(Boolean)) {
    take("note", (column) => Number(isText(column)));
  }
  return choice;
}

import { commonest } from "../collections";
import { AppError } from "../errors";
import { bytesOf } from "../picked-file";
import type { PickedFile } from "../ports";
import { assertCount } from "../repository";
import { undress } from "./amount-cells";
import { COLUMN_KEYS, headerScore } from "./columns";
import { looksLikeDate } from "./date-cells";
import { splitRows, type SheetRow } from "./split";

export type Table = {
  /** One for each column. They are all empty if the sheet has no header. */
  headers: string[];
  rows: SheetRow[];
  /** How many cells a row ought to have. */
  width: number;
  /** Rows above the header that have an amount, and so may be more than a title. */
  preamble: SheetRow[];
};

/** The header is within this many rows of the top. */
const TOP_ROWS = 20;
const MAX_COLUMNS = 200;

const filledCount = ({ cells }: SheetRow): number =>
  cells.filter(Boolean).length;
const hasAmount = ({ cells }: SheetRow): boolean => cells.some(undress);
const isAllWords = (row: SheetRow): boolean =>
  filledCount(row) > 1 && !hasAmount(row) && !row.cells.some(looksLikeDate);

function namesColumns({ cells }: SheetRow): boolean {
  const named = cells.filter((cell) =>
    COLUMN_KEYS.some((key) => headerScore(cell, key) > 0),
  );
  return named.length > 1;
}

/** A row of words that names columns, or else one that is fuller than all above it and stands right over figures. */
function headerIndexIn(top: SheetRow[]): number {
  const known = top.findIndex((row) => isAllWords(row) && namesColumns(row));
  if (known >= 0) return known;

  const firstFigures = top.findIndex(
    (row) => filledCount(row) > 1 && hasAmount(row),
  );
  const [above, below] = [top[firstFigures - 1], top[firstFigures]];
  return above &&
    below &&
    isAllWords(above) &&
    filledCount(above) >= filledCount(below)
    ? firstFigures - 1
    : -1;
}

/** Finds the table in CSV text or pasted cells, under any titles. */
export function readTable(text: string): Table {
  const all = splitRows(text);
  const start = all.findIndex((row) => filledCount(row) > 1);
  if (
    start < 0 ||
    all.some(({ cells }) => cells.slice(MAX_COLUMNS).some(Boolean))
  ) {
    throw new AppError("no-table");
  }

  const headerIndex = headerIndexIn(all.slice(0, TOP_ROWS));
  const header = all[headerIndex];
  const rows = all.slice(header ? headerIndex + 1 : start);
  if (rows.length === 0) throw new AppError("no-table");
  assertCount("expenses", rows.length);

  const usualWidth = commonest(rows.map(({ cells }) => cells.length))!;
  const width = Math.max(header?.cells.length ?? 0, usualWidth);
  return {
    headers: Array.from(
      { length: Math.min(width, MAX_COLUMNS) },
      (_, index) => header?.cells[index] ?? "",
    ),
    rows,
    width: header?.cells.length ?? usualWidth,
    preamble: all
      .slice(0, Math.max(0, headerIndex))
      .filter((row) => filledCount(row) > 1 && hasAmount(row)),
  };
}

export async function readTableFile(file: PickedFile): Promise<Table> {
  const bytes = await bytesOf(file, "spreadsheet");
  try {
    return readTable(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw error instanceof AppError ? error : new AppError("not-a-spreadsheet");
  }
}

/** The cells of a column that have anything in them. */
export function cellsIn(
  rows: readonly SheetRow[],
  column: number | undefined,
): string[] {
  return rows.map(({ cells }) => cells[column ?? -1] ?? "").filter(Boolean);
}

/** Its header, or else its place, as a sheet counts. */
export function columnName({ headers }: Table, column: number): string {
  return (
    headers[column] ||
    `Column ${column < 26 ? String.fromCharCode(65 + column) : column + 1}`
  );
}

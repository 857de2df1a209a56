import type { Day } from "../days";
import { MAX_LENGTH } from "../limits";
import type { ExpenseFields } from "../records";
import { fitsLength, isStorable, shortened } from "../text/characters";
import { dotted } from "../text/words";
import { readAmountCell, readYesOrNo } from "./amount-cells";
import { FORMULA_START, type ColumnChoice, type ColumnKey } from "./columns";
import { readDateCell, type DateOrder } from "./date-cells";
import type { Reading } from "./reading";
import type { SheetRow } from "./split";
import type { Table } from "./table";

export type SheetExpense = Omit<ExpenseFields, "categoryId"> & {
  categoryName: string | null;
};

/** A row as far as it can be read. It has either an expense or a fault. */
export type ReadRow = SheetRow & {
  name: string;
  currency: string;
  /** Whether the sheet gives its date, in this row or one above. */
  dated: boolean;
  expense: SheetExpense | null;
  fault: string | null;
  /** What was changed or assumed in reading it. */
  remark: string | null;
};

type Format = {
  columns: ColumnChoice;
  groupingMark: string;
  dateOrder: DateOrder;
  today: Day;
};

function withoutEscape(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell)
    ? cell.slice(1)
    : cell;
}

/** A name that is too long is kept whole in the note. */
function fitted(
  name: string,
  note: string,
): Pick<SheetExpense, "name" | "note"> & { noteCut: boolean } {
  const whole = fitsLength(name, MAX_LENGTH.name)
    ? note
    : `${name}\n${note}`.trim();
  return {
    name: shortened(name, MAX_LENGTH.name),
    note: shortened(whole, MAX_LENGTH.note) || null,
    noteCut: !fitsLength(whole, MAX_LENGTH.note),
  };
}

function isSplitAt(cells: string[], column = 0): boolean {
  return /^[^.,]*\d,\d/.test(cells.slice(column, column + 2).join());
}

function readPaid(
  cell: string,
  groupingMark: string,
): Reading<{ minor: number }> {
  const inFull = cell === "" ? false : readYesOrNo(cell);
  return inFull === null
    ? readAmountCell(cell, groupingMark)
    : { minor: inFull ? Infinity : 0 };
}

/** Reads each row with its signs as written, so that a negative amount is a refund. */
export function readRows(
  { rows, width }: Table,
  { columns, groupingMark, dateOrder, today }: Format,
): ReadRow[] {
  // A sheet has few dates, and many rows of each.
  const dates = new Map<string, ReturnType<typeof readDateCell>>();
  function readDate(cell: string): ReturnType<typeof readDateCell> {
    if (!dates.has(cell)) dates.set(cell, readDateCell(cell, dateOrder, today));
    return dates.get(cell)!;
  }
  let dateCell = "";

  function readExpense({ cells }: SheetRow): Reading<{
    expense: SheetExpense;
    currency: string;
    remark: string;
  }> {
    const cell = (key: ColumnKey): string => cells[columns[key] ?? -1] ?? "";
    const text = (key: ColumnKey): string => withoutEscape(cell(key));
    dateCell = cell("date") || dateCell;

    if (cell("amountMinor") === "") return { fault: "No amount" };
    const amount = readAmountCell(cell("amountMinor"), groupingMark);
    if ("fault" in amount) return amount;
    if (amount.minor === 0) return { fault: "The amount is zero" };
    // As when "1,250.00" is not quoted. Every later cell would be in the wrong column.
    if (cells.length > width && isSplitAt(cells, columns.amountMinor)) {
      return { fault: "Its amount seems to be split over two cells" };
    }
    if (cell("name") === "") return { fault: "No name" };
    if (!cells.every(isStorable)) {
      return { fault: "Has a character that cannot be saved" };
    }

    const date = dateCell ? readDate(dateCell) : { day: today };
    if ("fault" in date) return date;
    const due = cell("dueDate") ? readDate(cell("dueDate")) : null;
    if (due && "fault" in due) return due;
    const paid =
      columns.paidMinor === undefined
        ? { minor: Infinity }
        : readPaid(cell("paidMinor"), groupingMark);
    if ("fault" in paid) return paid;

    const amountMinor = Math.abs(amount.minor);
    const { name, note, noteCut } = fitted(text("name"), text("note"));
    return {
      expense: {
        name,
        note,
        amountMinor,
        kind: amount.minor < 0 ? "refund" : "expense",
        paidMinor:
          Math.abs(paid.minor) < amountMinor ? Math.abs(paid.minor) : null,
        dueDate: due?.day ?? null,
        categoryName:
          shortened(text("categoryId"), MAX_LENGTH.categoryName) || null,
        date: date.day,
      },
      currency: text("currency") || amount.currency,
      remark: dotted(
        (date.yearAssumed || due?.yearAssumed) && "Year assumed",
        noteCut && "Note shortened",
      ),
    };
  }

  return rows.map((row) => {
    const reading = readExpense(row);
    const read = "fault" in reading ? null : reading;
    return {
      line: row.line,
      cells: row.cells,
      name: read?.expense.name ?? nameForUnread(row, columns),
      currency: read?.currency ?? "",
      dated: dateCell !== "",
      expense: read?.expense ?? null,
      fault: "fault" in reading ? reading.fault : null,
      remark: read?.remark || null,
    };
  });
}

export function nameForUnread(
  { line, cells }: SheetRow,
  columns: ColumnChoice,
): string {
  const words =
    cells[columns.name ?? -1] || cells.find((cell) => /\p{L}/u.test(cell));
  return shortened(words ?? `Row ${line}`, MAX_LENGTH.name);
}

import { unparse } from "papaparse";
import type { LabelOf } from "../categories/categories";
import { netOf } from "../money/totals";
import type { Expense } from "../records";

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";

/** Papaparse's own pattern misses text with a line break, and the full-width signs. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

export function expensesToCsv(
  expenses: readonly Expense[],
  labelOf: LabelOf,
): string {
  const rows = expenses.map((expense) => [
    expense.date,
    expense.name,
    labelOf(expense.categoryId).name,
    // An object, so that its minus sign is not taken for a formula.
    { toString: () => (netOf(expense) / 100).toFixed(2) },
    expense.note ?? "",
  ]);
  const header = ["Date", "Name", "Category", "Amount", "Note"];
  return (
    BYTE_ORDER_MARK +
    unparse([header, ...rows], { escapeFormulae: FORMULA_START })
  );
}

import { unparse } from "papaparse";
import type { LabelOf } from "../categories/categories";
import type { Money } from "../money/money";
import type { Expense } from "../records";
import { COLUMNS, FORMULA_START } from "./columns";

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";

/** Where the decimal mark is a comma, spreadsheets expect semicolons. */
export function expensesToCsv(
  expenses: readonly Expense[],
  labelOf: LabelOf,
  money: Money,
): string {
  const [delimiter, decimalMark] =
    money.decimalMark === "," ? [";", ","] : [",", "."];
  const columns = Object.values(COLUMNS);

  function cellFor(value: string | number | null): string | null {
    if (typeof value === "number") {
      return (value / 100).toFixed(2).replace(".", decimalMark);
    }
    return value && FORMULA_START.test(value) ? `'${value}` : value;
  }

  const rows = expenses.map((expense) =>
    columns.map(({ write }) => cellFor(write(expense, labelOf, money.symbol))),
  );
  return (
    BYTE_ORDER_MARK +
    unparse([columns.map(({ title }) => title), ...rows], { delimiter })
  );
}

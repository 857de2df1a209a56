import { labelsFrom } from "@/libs/categories/categories";
import { createMoney } from "@/libs/money/money";
import { addingSheet } from "@/libs/spreadsheet/changes";
import { guessColumns } from "@/libs/spreadsheet/guess";
import { previewSheet, tickedExpenses } from "@/libs/spreadsheet/preview";
import { readTable } from "@/libs/spreadsheet/table";
import { aFirstLaunch, EVENT_ID, nextId, NOW } from "./builders";

/** Reads a sheet as the screen does with nothing changed, into an event that has these expenses. */
export function addSheet(
  text,
  {
    tag = "en-US",
    expenses = [],
    categories = aFirstLaunch().put.categories,
    ...chosen
  } = {},
) {
  const money = createMoney({ tag }, "$");
  const table = readTable(text.replace(/^\ufeff/, ""));
  const choices = {
    columns: guessColumns(table, categories, money),
    dateOrder: null,
    signsReversed: null,
    ...chosen,
  };
  const preview = previewSheet(table, choices, {
    expenses,
    money,
    today: "2027-01-08",
  });
  const { put } = addingSheet(
    tickedExpenses(preview, {}),
    { eventId: EVENT_ID, categories, expenses },
    nextId,
    NOW,
  );
  const labelOf = labelsFrom([...categories, ...put.categories]);

  return {
    ...preview,
    expenses: put.expenses.map((expense) => ({
      ...expense,
      category: labelOf(expense.categoryId).name,
    })),
    newCategories: put.categories.map(({ name }) => name),
    leftOut: preview.rows
      .filter(({ reason }) => reason)
      .map(({ name, reason }) => `${name}: ${reason}`),
  };
}

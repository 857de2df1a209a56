import * as fc from "fast-check";
import { anyExpenses, CATEGORIES } from "@/test/arbitraries";
import { anExpense } from "@/test/builders";
import { addSheet } from "@/test/spreadsheet";
import { labelsFrom } from "../../categories/categories";
import { createMoney } from "../../money/money";
import { netOf, owedOn } from "../../money/totals";
import { expensesToCsv } from "../write";

const labelOf = labelsFrom(CATEGORIES);
const csvIn = (tag, expenses, symbol = "€") =>
  expensesToCsv(expenses, labelOf, createMoney({ tag }, symbol));

it("follows the phone's region, and keeps text as text", () => {
  const expenses = [
    anExpense({
      name: "=1+1",
      amountMinor: 1234_50,
      paidMinor: 0,
      dueDate: "2027-05-01",
    }),
    anExpense({ kind: "refund", note: "-two tiers\n-lemon" }),
  ];
  const lines = [
    "\ufeffDate,Name,Category,Amount,Note,Paid so far,Due date,Currency",
    "2027-01-02,'=1+1,Uncategorised,1234.50,,0.00,2027-05-01,€",
    '2027-01-02,Cake,Uncategorised,-30.00,"\'-two tiers\n-lemon",-30.00,,€',
  ].join("\r\n");
  expect(csvIn("en-GB", expenses)).toBe(lines);
  expect(csvIn("fr-FR", expenses)).toBe(
    lines.replaceAll(",", ";").replaceAll(".", ","),
  );
});

it("adds the same expenses to an empty event in any region, and none to its own", () => {
  const region = fc.constantFrom(
    "en-US",
    "de-DE",
    "fr-FR",
    "de-CH",
    "ar-EG",
    "en-IN",
  );
  const awkward = fc.subarray(
    [
      "=SUM(A1)",
      "'=1",
      "-5",
      "@home",
      "Total",
      'a;b,"c"\td',
      "two\r\nlines",
    ].map((name) => anExpense({ name, note: name })),
  );
  const seen = ({ name, note, date, dueDate, ...rest }) => [
    name,
    note,
    date,
    dueDate,
    netOf(rest),
    owedOn(rest),
    rest.categoryId,
  ];

  fc.assert(
    fc.property(
      anyExpenses,
      awkward,
      region,
      region,
      fc.constantFrom("$", "¥", "CHF", ""),
      (some, more, from, tag, symbol) => {
        const expenses = [...some, ...more];
        fc.pre(expenses.length > 0);
        const csv = csvIn(from, expenses, symbol);
        expect(
          addSheet(csv, { tag, categories: CATEGORIES }).expenses.map(seen),
        ).toEqual(expenses.map(seen));
        expect(
          addSheet(csv, { tag, categories: CATEGORIES, expenses }).expenses,
        ).toEqual([]);
      },
    ),
  );
});

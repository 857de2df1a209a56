import * as fc from "fast-check";
import { anyExpenses } from "@/test/arbitraries";
import { anExpense, EVENT_ID, uuid } from "@/test/builders";
import { sumOf } from "../../money/totals";
import { listAfter } from "../expense-list";
import { sortExpenses } from "../sort";
import { DEFAULT_VIEW } from "../view-prefs";

const anySort = fc.record({
  sortField: fc.constantFrom("date", "name", "amount"),
  sortDir: fc.constantFrom("asc", "desc"),
});
const names = (expenses) => expenses.map(({ name }) => name);

it.each([
  ["de-DE", ["apfel", "Äpfel", "Band", "zelt"]],
  ["sv-SE", ["apelsin", "Zon", "Äpple", "Öl"]],
  ["en-US", ["cake", "Table 2", "Table 10"]],
])("orders names as %s does", (locale, ordered) => {
  const expenses = ordered.toReversed().map((name) => anExpense({ name }));
  expect(
    names(
      sortExpenses(expenses, { sortField: "name", sortDir: "asc" }, locale),
    ),
  ).toEqual(ordered);
});

it("breaks ties by creation in the sort's direction, then by id", () => {
  const createdAt = "2027-01-05T00:00:00.000Z";
  const expenses = [
    anExpense({ name: "c", id: uuid(2), createdAt }),
    anExpense({ name: "b", id: uuid(1), createdAt }),
    anExpense({ name: "a" }),
  ];
  const sort = (rows, order) => sortExpenses(rows, order, "en-US");
  expect(
    names(sort(expenses, { sortField: "amount", sortDir: "asc" })),
  ).toEqual(["a", "b", "c"]);
  expect(names(sort(expenses, { sortField: "date", sortDir: "desc" }))).toEqual(
    ["b", "c", "a"],
  );
});

it("puts the same rows in order", () => {
  const compare = {
    date: (a, b) => Date.parse(a.date) - Date.parse(b.date),
    name: (a, b) =>
      a.name.localeCompare(b.name, "en-US", {
        numeric: true,
        sensitivity: "accent",
      }),
    amount: (a, b) => sumOf([a]) - sumOf([b]),
  };
  fc.assert(
    fc.property(anyExpenses, anySort, (expenses, sort) => {
      const sorted = sortExpenses(expenses, sort, "en-US");
      const rising = sort.sortDir === "asc" ? sorted : sorted.toReversed();
      expect(new Set(sorted)).toEqual(new Set(expenses));
      expect(rising).toEqual(rising.toSorted(compare[sort.sortField]));
    }),
  );
});

it("gives the same order after changes as a fresh sort does", () => {
  fc.assert(
    fc.property(anyExpenses, anySort, (expenses, sort) => {
      const view = { ...DEFAULT_VIEW, ...sort };
      const list = {
        view,
        expenses: sortExpenses(expenses.slice(3), sort, "en-US"),
      };
      const changed = expenses
        .slice(0, -1)
        .map((expense, index) =>
          index === 4
            ? { ...expense, name: "Edited", amountMinor: 1 }
            : expense,
        );
      const changes = {
        remove: { expenses: expenses.slice(-1).map(({ id }) => id) },
        put: { expenses: changed.slice(0, 5) },
      };
      expect(listAfter(EVENT_ID, list, changes, "en-US").list.expenses).toEqual(
        sortExpenses(changed, sort, "en-US"),
      );
    }),
  );
});

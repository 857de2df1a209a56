import * as fc from "fast-check";
import { anyExpenses, anyFilter } from "@/test/arbitraries";
import { anExpense, uuid } from "@/test/builders";
import { sumOf } from "../../money/totals";
import { isExpense, withDayHeadings } from "../day-groups";
import { applyFilter, countFilters, NO_FILTER } from "../filter";
import { noteExcerpt } from "../search";

const only = (expenses, filter) =>
  applyFilter(expenses, { ...NO_FILTER, ...filter });

it.each([
  ["γάμος", "ΓΑΜΟΣ", true],
  ["γαμος", "γαμοστολισμός", true],
  ["торт", "Торт", true],
  ["cafe", "Café Central", true],
  ["Café", "Cafe\u0301", true],
  ["STRASSE", "Straße", true],
  ["istanbul", "İSTANBUL", true],
  ["lodz", "Łódź", true],
  ["10%", "10% tip", true],
  ["%", "Cake", false],
  ["_", "Cake", false],
  [".*", "Cake", false],
  ["ring's", "Ring's box", true],
  ["ring's", "Ring’s box", true],
  ["かき", "かぎ", false],
  ["ガイド", "ｶﾞｲﾄﾞ", true],
  ["atm", "ＡＴＭ fee", true],
  ["taxi venue", "Taxi to venue", true],
  ["cake wedding", "Wedding cake", true],
  ["thank you", "Thank-you cards", true],
  ["cake  stand", "Cake\nstand", true],
  ["taxi hotel", "Taxi to venue", false],
])("searching for %j in %j finds it: %s", (text, held, found) => {
  const expenses = [
    anExpense({ name: held }),
    anExpense({ name: "Z", note: held }),
  ];
  expect(only(expenses, { text })).toEqual(found ? expenses : []);
});

describe("a filter", () => {
  const venue = uuid(7);
  const expenses = [
    anExpense({
      name: "Hall",
      amountMinor: 200_00,
      date: "2027-01-01",
      categoryId: venue,
    }),
    anExpense({
      name: "Tent",
      amountMinor: 50_00,
      date: "2027-01-02",
      categoryId: venue,
    }),
    anExpense({ name: "Tip", amountMinor: 5_00, date: "2027-01-03" }),
  ];

  it.each([
    [{ text: " " }, 0, "Hall Tent Tip"],
    [{ categoryIds: [venue] }, 1, "Hall Tent"],
    [{ includeUncategorised: true }, 1, "Tip"],
    [{ categoryIds: [venue], includeUncategorised: true }, 1, "Hall Tent Tip"],
    [{ from: "2027-01-02", to: "2027-01-03" }, 1, "Tent Tip"],
    [{ minMinor: 50_00, maxMinor: 200_00 }, 1, "Hall Tent"],
    [{ maxMinor: 0 }, 1, ""],
    [
      { text: "t", categoryIds: [venue], to: "2027-01-02", minMinor: 0 },
      4,
      "Tent",
    ],
  ])("%j counts as %d and shows %j", (filter, count, shown) => {
    expect(countFilters({ ...NO_FILTER, ...filter })).toBe(count);
    expect(
      only(expenses, filter)
        .map(({ name }) => name)
        .join(" "),
    ).toBe(shown);
  });

  it("shows what each of its parts shows, with day subtotals that sum to those rows", () => {
    fc.assert(
      fc.property(anyExpenses, anyFilter, (all, filter) => {
        const { categoryIds, includeUncategorised, ...rest } = filter;
        const parts = [
          { categoryIds, includeUncategorised },
          ...Object.entries(rest).map(([key, value]) => ({ [key]: value })),
        ];
        const items = withDayHeadings(applyFilter(all, filter));
        const rows = items.filter(isExpense);

        expect(rows).toEqual(parts.reduce(only, all));
        expect(
          items.reduce((sum, { subtotalMinor = 0 }) => sum + subtotalMinor, 0),
        ).toBe(sumOf(rows));
      }),
    );
  });
});

it("finds words across the name and the note, and shows a hit that is deep in the note", () => {
  const runners = anExpense({
    name: "Table runners",
    note: "Dyed to match, in stone-washed linen",
  });
  expect(only([runners], { text: "linen table" })).toEqual([runners]);
  expect(noteExcerpt(runners, "linen table")).toMatch(/^….{0,6}washed linen$/);
  expect(noteExcerpt(runners, "dyed")).toBe(runners.note);
});

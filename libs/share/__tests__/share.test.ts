import { aCategory, anEvent, anExpense } from "@/test/builders";
import { labelsFrom } from "../../categories/categories";
import { createDayNames } from "../../days";
import { createMoney } from "../../money/money";
import { exportName } from "../file-name";
import { reportToHtml } from "../report";

const category = aCategory({ name: "@<i>Food</i>" });
const labelOf = labelsFrom([category]);
const expenses = [
  anExpense({ name: "=1+1", amountMinor: 1234_50, categoryId: category.id }),
  anExpense({
    name: "<b>Cake</b>",
    amountMinor: 5,
    note: "-two tiers\n-lemon",
  }),
  anExpense({ name: '"Tea", milk', amountMinor: 80_60 }),
  anExpense({ name: "Торт", amountMinor: 1_00, note: "first\nsecond" }),
];

describe("the report", () => {
  const report = (fields) =>
    reportToHtml({
      event: anEvent({ name: "</title><script>" }),
      expenses,
      budgets: new Map(),
      labelOf,
      money: createMoney({ tag: "en-US" }, "<p>"),
      dayNames: createDayNames("en-US"),
      today: "2027-01-08",
      ...fields,
    });

  it("escapes every text that a person can type, and loads nothing", () => {
    expect(report()).not.toMatch(/<(script|b|i|p)>|src=|href=|url\(/);
    expect(report()).toContain("&#60;b&#62;Cake&#60;/b&#62;");
  });

  it("gives the same totals as the screens", () => {
    for (const figure of ["1,316.15", "132% used", "93.8%", "4 expenses"]) {
      expect(report()).toContain(figure);
    }
    expect(report()).toMatch(/Over by \S+316\.15/);
  });

  it("has budgets, payments and refunds only where the event does", () => {
    const words = (fields) =>
      report({ money: createMoney({ tag: "en-US" }, "¥"), ...fields })
        .replace(/<style>.*<\/style>/s, "")
        .replace(/(\s|<[^>]+>)+/g, " ");
    expect(words()).not.toMatch(/Difference|To pay|Refund/);

    const full = words({
      budgets: new Map([[category.id, 400_00]]),
      expenses: [
        anExpense({
          name: "Hall",
          amountMinor: 500_00,
          paidMinor: 100_00,
          dueDate: "2027-01-04",
          categoryId: category.id,
        }),
        anExpense({ kind: "refund" }),
      ],
    });
    for (const line of [
      "Paid ¥70 To pay · 1 overdue ¥400",
      "¥400 ¥500 −¥100 100%",
      "Total ¥400 ¥470 −¥70",
      "Hall Jan 4, 2027, overdue ¥500 ¥100 ¥400",
      "Cake Refund Uncategorised −¥30",
    ]) {
      expect(full).toContain(line);
    }
  });

  it("has words for no budget and no expenses", () => {
    expect(
      report({ event: anEvent({ budgetMinor: 0 }), expenses: [] }),
    ).toMatch(/No budget set.*No expenses yet/s);
  });
});

it.each([
  [undefined, ""],
  ["Garden wedding", "Garden-wedding-"],
  ["../../Mum's 60th: <party>?", "Mums-60th-party-"],
  ["Свадьба\u202e 🎉", "Свадьба-"],
  ["🎉", ""],
  ["𠮷".repeat(60), `${"𠮷".repeat(48)}-`],
])("names the file for %j", (subject, part) => {
  expect(exportName("json", new Date(2027, 0, 8, 19, 2), subject)).toBe(
    `event-budget-${part}20270108-1902.json`,
  );
});

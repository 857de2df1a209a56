import { aCategory, anEvent, anExpense, EVENT_ID, uuid } from "@/test/builders";
import { changedFields } from "../../changes/stamps";
import { createMoney } from "../../money/money";
import { owedOn } from "../../money/totals";
import { NO_FILTER } from "../../view/filter";
import { categoryFormSchema } from "../category";
import { currencyFormSchema } from "../currency";
import { errorsIn, isDirty } from "../edits";
import { eventFormSchema, eventInput } from "../event";
import { expenseFormSchema, expenseInput } from "../expense";
import { filterFormSchema } from "../filter";

const money = createMoney({ tag: "en-US" }, "$");
const FORMS = {
  expense: [
    expenseFormSchema(money),
    {
      name: "Cake",
      amountMinor: "30",
      categoryId: null,
      newCategory: null,
      date: "2027-01-08",
      eventId: EVENT_ID,
      payment: "paid",
      paidMinor: "",
      dueDate: null,
      note: "",
    },
  ],
  event: [eventFormSchema(money), eventInput(anEvent(), money)],
  category: [
    categoryFormSchema(aCategory({ name: "Food & Drink\u200b" }), [
      aCategory({ name: "Food & Drink" }),
      aCategory({ name: "Décor" }),
      aCategory({ name: "Straße" }),
    ]),
    { name: "Music", colour: "#12A594", icon: null },
  ],
  currency: [currencyFormSchema, { changesEvents: true }],
  filter: [
    filterFormSchema(money, []),
    { ...NO_FILTER, minMinor: "", maxMinor: "" },
  ],
};
const submit = (form, typed) =>
  FORMS[form][0].safeParse({ ...FORMS[form][1], ...typed });

it.each([
  [
    "expense",
    { name: " Cake ", note: " \n", newCategory: " " },
    { name: "Cake", amountMinor: 30_00, note: null, newCategory: null },
  ],
  ["expense", { name: "🎂".repeat(60) }, { name: "🎂".repeat(60) }],
  ["expense", { payment: "unpaid" }, { kind: "expense", paidMinor: 0 }],
  [
    "expense",
    { payment: "refund", paidMinor: "junk", dueDate: "2027-05-01" },
    { kind: "refund", paidMinor: null, dueDate: null },
  ],
  ["event", { budgetMinor: "" }, { budgetMinor: 0 }],
  ["event", { date: "2027-01-03", lastDay: "2027-01-16" }, { days: 14 }],
  ["event", { date: "2027-01-03", lastDay: "2027-01-03" }, { days: null }],
  ["category", { name: "Decor" }, { name: "Decor" }],
  ["category", { name: "Food & Drink\u200b" }, { colour: "#12A594" }],
  ["expense", { name: "👨‍👩‍👧" }, { name: "👨‍👩‍👧" }],
  ["filter", { categoryIds: [uuid(404)] }, { categoryIds: [] }],
  ["currency", { currencySymbol: " kr. " }, { currencySymbol: "kr." }],
  [
    "filter",
    { minMinor: "5", maxMinor: "5" },
    { minMinor: 5_00, maxMinor: 5_00 },
  ],
])("the %s form takes %j", (form, typed, stored) => {
  expect(submit(form, typed).data).toMatchObject(stored);
});

it.each([
  ["expense", { name: "  " }, "Enter a name"],
  ["expense", { name: "\u200b" }, "Enter a name"],
  ["event", { name: "\u2060 \u3164" }, "Enter a name"],
  ["category", { name: "\u200d" }, "Enter a name"],
  ["category", { name: "Food  & Drink" }, "already exists"],
  ["category", { name: "food\u00a0&\u200b drink" }, "already exists"],
  ["category", { name: "Uncate\u00adgorised" }, "kept for expenses"],
  ["expense", { name: "x".repeat(61) }, "Use 60 characters or fewer"],
  ["expense", { name: "a\0b" }, "cannot be saved"],
  ["expense", { note: "half \ud83c" }, "cannot be saved"],
  ["expense", { note: "x".repeat(501) }, "Use 500 characters or fewer"],
  ["expense", { amountMinor: "" }, "Enter an amount"],
  ["expense", { amountMinor: "0" }, "above zero"],
  ["expense", { amountMinor: "-5" }, "above zero"],
  ["expense", { amountMinor: "1.234" }, "2 decimals"],
  ["expense", { amountMinor: "100000000" }, "The maximum is 99,999,999.99"],
  ["expense", { amountMinor: "5k" }, "not an amount"],
  [
    "expense",
    { newCategory: "UNCATEGORISED" },
    "kept for expenses with no category",
  ],
  ["expense", { paidMinor: "31", payment: "unpaid" }, "more than the amount"],
  ["event", { budgetMinor: "-1" }, "cannot be negative"],
  ["event", { lastDay: "2027-01-16" }, "the first day too"],
  ["event", { lastDay: "2027-01-02", date: "2027-01-03" }, "before the first"],
  ["event", { lastDay: "2028-01-04", date: "2027-01-03" }, "up to 366 days"],
  ["category", { name: "DE\u0301COR" }, "already exists"],
  ["category", { name: "strasse" }, "already exists"],
  ["currency", { currencySymbol: "EURO" }, "Use 3 characters or fewer"],
  ["currency", { currencySymbol: "1" }, "part of an amount"],
  ["filter", { to: "2027-01-01", from: "2027-01-02" }, "before the start"],
  ["filter", { maxMinor: "4", minMinor: "5" }, "below the minimum"],
])("the %s form refuses %j", (form, typed, message) => {
  expect(submit(form, typed).error.issues[0]).toMatchObject({
    path: [Object.keys(typed)[0]],
    message: expect.stringContaining(message),
  });
});

it("shows how to type thousands where their mark is not the device's", () => {
  const schema = eventFormSchema(
    createMoney(
      { tag: "de-AT", decimalMark: ",", groupingMark: "\u00a0" },
      "€",
    ),
  );
  expect(
    errorsIn({ ...FORMS.event[1], budgetMinor: "12.000" }, schema),
  ).toEqual({
    budgetMinor: "For thousands, type 12000. Use no more than 2 decimals",
  });
});

it.each([
  [{ amountMinor: "30.00" }, false],
  [{ name: "Cake " }, false],
  [{ newCategory: "" }, false],
  [{ amountMinor: "31" }, true],
  [{ amountMinor: "" }, true],
])("after %j, the form is dirty: %s", (edits, dirty) => {
  const [schema, initial] = FORMS.expense;
  expect(isDirty(initial, { ...initial, ...edits }, schema)).toBe(dirty);
});

it("leaves a settled bill's payment alone, unless a higher amount would reopen it", () => {
  const settled = anExpense({ paidMinor: 30_00, dueDate: "2027-05-01" });
  const save = (typed) =>
    expenseFormSchema(money, settled).parse({
      ...expenseInput(settled, money),
      ...typed,
    });
  expect(
    changedFields(settled, { ...settled, ...save({ note: "Lemon" }) }),
  ).toEqual(["note"]);
  expect(owedOn(save({ amountMinor: "40" }))).toBe(0);
});

import { anExpense, EVENT_ID, uuid } from "@/test/builders";
import { purchasesIn, suggestionsFor, usualCategory } from "../suggestions";

const on = (day, name, fields) =>
  anExpense({ name, date: `2027-01-0${day}`, ...fields });
const elsewhere = { eventId: uuid(2) };
const purchases = purchasesIn(EVENT_ID, [
  on(9, "Flour", elsewhere),
  on(9, "FLOWERS", elsewhere),
  on(2, "Flowers", { categoryId: uuid(8) }),
  on(1, "flowers", { categoryId: uuid(7) }),
  on(5, "Dried flowers"),
  on(4, "Flowers for the arch"),
  on(6, "Cauliflowers"),
  on(7, "Flowers returned", { kind: "refund" }),
]);

it.each([
  [" ", ["Flowers", "Cauliflowers", "Dried flowers", "Flowers for the arch"]],
  ["FLOWERS", ["Flowers", "Flowers for the arch", "Dried flowers"]],
  ["flo", ["Flowers for the arch", "Flowers", "Dried flowers", "Flour"]],
])("for %j suggests %j", (typed, names) => {
  expect(
    suggestionsFor(typed, purchases).map(({ latest }) => latest.name),
  ).toEqual(names);
});

it("knows the latest category of a name that is typed in full", () => {
  expect(
    ["flowers ", "flower"].map((name) => usualCategory(name, purchases)),
  ).toEqual([uuid(8), null]);
});

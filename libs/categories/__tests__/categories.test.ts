import {
  aBudget,
  aCategory,
  aFirstLaunch,
  anExpense,
  EVENT_ID,
  nextId,
  NOW,
} from "@/test/builders";
import { keyOf } from "../../repository";
import { initialOf } from "../../text/characters";
import { changedBudgets } from "../budgets";
import { newCategory } from "../categories";
import { colourDistance } from "../colours";
import { likelyIcon } from "../icons";
import { favouriteCategories, shortlist } from "../shortlist";

it.each([
  ["Hotel", "bed-double"],
  ["Flowers", "flower-2"],
  ["Groceries", "shopping-cart"],
  ["Bride's dresses", "shirt"],
  ["Cafés", "coffee"],
  ["Carpets", null],
])("suggests for %j the icon %j", (name, icon) => {
  expect(likelyIcon(name)).toBe(icon);
});

it.each([
  ["🇯🇵 Photos", "🇯🇵"],
  ["👨‍👩‍👧 Family", "👨‍👩‍👧"],
  ["e\u0301clairs", "E\u0301"],
])("keeps the first character of %j whole", (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});

it("lists an event's categories in the order it first used them, and always the chosen one", () => {
  const all = [..."ABCDEFGHIJKL"].map((name) => aCategory({ name }));
  const expenses = [10, 3, 3, 3].map((index, day) =>
    anExpense({
      categoryId: all[index].id,
      createdAt: `2027-01-0${day + 1}T00:00:00.000Z`,
    }),
  );
  const names = (chosen) =>
    shortlist(all, favouriteCategories(expenses), chosen, 8)
      .map(({ name }) => name)
      .join("");
  expect([names([null]), names([all[11].id])]).toEqual([
    "KDABCEFG",
    "KDABCEFL",
  ]);
});

it("gives each new category a colour unlike the others in its event", () => {
  const { categories } = aFirstLaunch().put;
  const inEvent = categories.slice(1, 3);
  for (const name of ["Hotels", "Tours", "Tickets", "Tips"]) {
    const added = newCategory(
      { id: nextId(), name },
      categories,
      new Set(inEvent.map(keyOf)),
      NOW,
    );
    for (const { colour } of inEvent) {
      expect(colourDistance(added.colour, colour)).toBeGreaterThan(100);
    }
    categories.push(added);
    inEvent.push(added);
  }
});

it("stamps only the budgets that change, and keeps a cleared one as 0", () => {
  const [same, cleared, absent] = [aCategory(), aCategory(), aCategory()];
  const amounts = { [same.id]: 200_00, [cleared.id]: 0, [absent.id]: 0 };
  expect(
    changedBudgets(EVENT_ID, amounts, [aBudget(same), aBudget(cleared)], NOW),
  ).toEqual([
    aBudget(cleared, { amountMinor: 0, updatedAt: NOW.toISOString() }),
  ]);
});

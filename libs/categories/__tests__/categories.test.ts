import { aCategory, anExpense } from "@/test/builders";
import { initialOf } from "../../text/characters";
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

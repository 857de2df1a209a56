import { byId } from "../collections";
import { UNCATEGORISED, type Category } from "../records";
import { foldCase, foldName } from "../text/fold";
import { distinctColour, SWATCHES } from "./colours";
import { likelyIcon } from "./icons";

export const STARTER_CATEGORIES: Pick<Category, "name" | "colour" | "icon">[] =
  [
    { name: "Venue", colour: SWATCHES.Indigo, icon: "landmark" },
    { name: "Food & Drink", colour: SWATCHES.Orange, icon: "utensils" },
    { name: "Transport", colour: SWATCHES.Cyan, icon: "bus" },
    { name: "Decor", colour: SWATCHES.Pink, icon: "flower-2" },
    { name: "Gifts", colour: SWATCHES.Green, icon: "gift" },
    { name: "Other", colour: SWATCHES.Brown, icon: "shapes" },
  ];

/** A category, or the lack of one, as a screen shows it. */
export type CategoryLabel = Pick<Category, "name" | "colour" | "icon"> & {
  id: string | null;
};
export type LabelOf = (categoryId: string | null) => CategoryLabel;

export function labelsFrom(categories: readonly Category[]): LabelOf {
  const known = byId(categories);
  return (categoryId) => known.get(categoryId ?? "") ?? UNCATEGORISED;
}

/** Finds categories by a name as it reads. Of two that differ only in spacing, the exact one wins. */
export function categoryFinder(
  categories: readonly Category[],
): (name: string) => Category | undefined {
  const indexBy = (fold: (name: string) => string): Map<string, Category> =>
    new Map(categories.map((category) => [fold(category.name), category]));
  const [exact, loose] = [indexBy(foldCase), indexBy(foldName)];
  return (name) => exact.get(foldCase(name)) ?? loose.get(foldName(name));
}

/** `neighbourIds` are the categories that it will share an event with. */
export function newCategory(
  { id, name }: Pick<Category, "id" | "name">,
  categories: readonly Category[],
  neighbourIds: ReadonlySet<string | null>,
  now: Date,
): Category {
  const coloursOf = (some: readonly Category[]): string[] =>
    some.map(({ colour }) => colour);
  const neighbours = categories.filter((other) => neighbourIds.has(other.id));
  return {
    id,
    name,
    colour: distinctColour(coloursOf(neighbours), coloursOf(categories)),
    icon: likelyIcon(name),
    createdAt: now.toISOString(),
  };
}

import { byId } from "../collections";
import { UNCATEGORISED, type Category } from "../records";
import { foldCase, foldName } from "../text/fold";
import { likelyIcon } from "./icons";

export const SWATCHES = {
  Indigo: "#5B5BD6",
  Blue: "#2F7DE1",
  Cyan: "#0E9AB5",
  Teal: "#12A594",
  Green: "#2E9E5B",
  Olive: "#7C9A1E",
  Gold: "#B98900",
  Orange: "#E8710A",
  Red: "#E5534B",
  Pink: "#D6409F",
  Purple: "#9A4FD1",
  Brown: "#A18072",
} as const;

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

export function leastUsedColour(categories: readonly Category[]): string {
  const uses = (colour: string): number =>
    categories.filter((category) => category.colour.toUpperCase() === colour)
      .length;
  return Object.values(SWATCHES).reduce((least, colour) =>
    uses(colour) < uses(least) ? colour : least,
  );
}

/** The category with this name, or a new one if there is none. */
export function categoryNamed(
  name: string,
  categories: readonly Category[],
  newId: () => string,
  now: Date,
): Category {
  return (
    categoryFinder(categories)(name) ?? {
      id: newId(),
      name,
      colour: leastUsedColour(categories),
      icon: likelyIcon(name),
      createdAt: now.toISOString(),
    }
  );
}

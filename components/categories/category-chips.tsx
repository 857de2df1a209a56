import { useState, type ReactNode } from "react";
import { Chip } from "@/components/ui/chip";
import { Swatch } from "@/components/ui/icon";
import { HStack } from "@/components/ui/layout";
import { useCategories, useCategoryBudgets } from "@/hooks/data/use-overview";
import { useSpending } from "@/hooks/data/use-spending";
import { budgetsIn } from "@/libs/categories/budgets";
import {
  favouriteCategories,
  shortlist,
  SHORTLIST_LENGTH,
} from "@/libs/categories/shortlist";
import { CategoryGlyph } from "./category-tile";

/** How many more each press of More shows. */
const PAGE = 100;

type Props = {
  role: "radio" | "checkbox";
  label: string;
  noneLabel: string;
  eventId: string;
  /** Null stands for no category. */
  chosen: (string | null)[];
  onPress(id: string | null): void;
  /** Further chips. */
  children?: ReactNode;
};

/** A few categories, this event's first, with the rest behind More. */
export function CategoryChips({
  role,
  label,
  noneLabel,
  eventId,
  chosen,
  onPress,
  children,
}: Props): ReactNode {
  const categories = useCategories();
  const expenses = useSpending(eventId).spending?.expenses;
  const [length, setLength] = useState(SHORTLIST_LENGTH);
  // Worked out once, so that no chip moves between two expenses of a run.
  const [favourites, setFavourites] = useState<string[]>();
  if (expenses && !favourites) setFavourites(favouriteCategories(expenses));
  const budgeted = budgetsIn(eventId, useCategoryBudgets());
  const shown = shortlist(
    categories,
    [...(favourites ?? []), ...budgeted.keys()],
    chosen,
    length,
  );

  return (
    <HStack wrap role="group" aria-label={label}>
      {shown.map((category) => (
        <Chip
          key={category.id}
          role={role}
          label={category.name}
          lead={
            category.icon ? (
              <CategoryGlyph category={category} size={16} />
            ) : (
              <Swatch colour={category.colour} />
            )
          }
          chosen={chosen.includes(category.id)}
          onPress={() => onPress(category.id)}
        />
      ))}
      <Chip
        role={role}
        label={noneLabel}
        chosen={chosen.includes(null)}
        onPress={() => onPress(null)}
      />
      {shown.length < categories.length && (
        <Chip
          icon="chevron-down"
          label="More"
          onPress={() => setLength(length + PAGE)}
        />
      )}
      {children}
    </HStack>
  );
}

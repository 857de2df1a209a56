import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice, QueryFallback } from "@/components/screen/notice";
import { Group, ListRow } from "@/components/ui/list";
import { SIZE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import { useCategories } from "@/hooks/data/use-overview";
import { routes } from "@/libs/routes";
import { counted, spoken } from "@/libs/text/words";
import { categoryUseQuery } from "@/state/queries";
import { CategoryTile } from "./category-tile";

export function CategoryList(): ReactNode {
  const categories = useCategories();
  const categoryUse = useQuery(categoryUseQuery(useServices()));
  const edit = (id?: string): void => router.navigate(routes.categoryForm(id));

  if (categories.length === 0) {
    return (
      <Notice
        icon="tag"
        title="No categories"
        detail="Categories show where an event's money goes."
        action={{ label: "Create category", onPress: edit }}
      />
    );
  }
  if (!categoryUse.data) return <QueryFallback query={categoryUse} />;
  return (
    <Group>
      {categories.map((category) => {
        const { id, name } = category;
        const uses = counted(categoryUse.data[id] ?? 0, "expense");
        return (
          <ListRow
            key={id}
            lead={<CategoryTile category={category} size={SIZE.smallTile} />}
            label={name}
            value={uses}
            aria-label={spoken(name, uses)}
            accessibilityHint="Edits this category"
            onPress={() => edit(id)}
          />
        );
      })}
    </Group>
  );
}

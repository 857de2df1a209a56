import { router } from "expo-router";
import type { ReactNode } from "react";
import { CategoryList } from "@/components/categories/category-list";
import { Screen, ScreenBody, ScreenHeader } from "@/components/screen/screen";
import { IconButton } from "@/components/ui/button";
import { routes } from "@/libs/routes";

export default function CategoriesRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Categories">
        <IconButton
          icon="plus"
          label="Add category"
          onPress={() => router.navigate(routes.categoryForm())}
        />
      </ScreenHeader>
      <ScreenBody>
        <CategoryList />
      </ScreenBody>
    </Screen>
  );
}

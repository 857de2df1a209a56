import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CategoryForm } from "@/components/categories/category-form";
import { NotFound } from "@/components/screen/not-found";
import { useCategories } from "@/hooks/data/use-overview";
import { useRecord } from "@/hooks/data/use-record";

export default function CategoryFormRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const category = useRecord(useCategories(), id);
  return id && !category ? (
    <NotFound what="Category" />
  ) : (
    <CategoryForm key={id} category={category} />
  );
}

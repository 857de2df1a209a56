import { useState, type ReactNode } from "react";
import { DeleteButton } from "@/components/ui/delete-button";
import { TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/form-screen";
import { useServices } from "@/hooks/app/use-services";
import { useCommit } from "@/hooks/data/use-commit";
import { useCategories, useCategoryUse } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { categoryNamed } from "@/libs/categories";
import { categoryFormSchema, type CategoryFields } from "@/libs/forms/settings";
import type { Category } from "@/libs/records";
import { routes } from "@/libs/routes";
import { counted } from "@/libs/text/words";
import { ColourField } from "./colour-field";

export function CategoryForm({ category }: { category?: Category }): ReactNode {
  const { clock, newId } = useServices();
  const categories = useCategories();
  const commit = useCommit();
  const [start] = useState(
    () => category ?? categoryNamed("", categories, newId, clock.now()),
  );
  const uses = useCategoryUse()[start.id] ?? 0;
  const form = useForm({
    title: category ? "Edit category" : "New category",
    href: routes.categoryForm(category?.id),
    schema: categoryFormSchema(categories.filter(({ id }) => id !== start.id)),
    initial: () => ({ name: start.name, colour: start.colour }),
  });

  const save = (fields: CategoryFields): Promise<void> =>
    commit({ put: { categories: [{ ...start, ...fields }] } });

  const remove = (): void =>
    form.leaveAfter(() => commit({ remove: { categories: [start.id] } }));

  const footer = category && (
    <DeleteButton
      label="Delete category"
      name={category.name}
      consequence={
        uses > 0
          ? `${counted(uses, "expense")} will become uncategorised.`
          : "No expenses use it."
      }
      onDelete={remove}
    />
  );

  return (
    <FormScreen form={form} onSave={save} footer={footer}>
      <TextField
        label="Name"
        autoFocus={!category}
        enterKeyHint="done"
        {...form.field("name")}
      />
      <ColourField
        value={form.values.colour}
        onChange={(colour) => form.set({ colour })}
      />
    </FormScreen>
  );
}

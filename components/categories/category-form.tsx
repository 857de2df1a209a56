import { useState, type ReactNode } from "react";
import { DeleteRow } from "@/components/fields/delete-row";
import { TextField } from "@/components/fields/field";
import { FormScreen } from "@/components/screen/form-screen";
import { useServices } from "@/hooks/app/use-services";
import { useCategoryNamed } from "@/hooks/data/use-category-named";
import { useCategories, useCategoryUse } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { likelyIcon, type CategoryIcon } from "@/libs/categories/icons";
import { categoryFormSchema, type CategoryFields } from "@/libs/forms/category";
import type { Category } from "@/libs/records";
import { routes } from "@/libs/routes";
import { counted } from "@/libs/text/words";
import { ColourField } from "./colour-field";
import { IconField } from "./icon-field";

export function CategoryForm({ category }: { category?: Category }): ReactNode {
  const { commit } = useServices();
  const named = useCategoryNamed();
  const categories = useCategories();
  const [start] = useState(() => category ?? named(""));
  const uses = useCategoryUse()[start.id] ?? 0;
  const form = useForm({
    title: category ? "Edit category" : "New category",
    href: routes.categoryForm(category?.id),
    needs: { categories: category?.id },
    subject: ({ name }) => name,
    schema: () => categoryFormSchema(start, categories),
    initial: { name: start.name, colour: start.colour, icon: start.icon },
  });
  const [iconChosen, setIconChosen] = useState(category !== undefined);

  function rename(name: string): void {
    form.set(iconChosen ? { name } : { name, icon: likelyIcon(name) });
  }

  function chooseIcon(icon: CategoryIcon | null): void {
    setIconChosen(true);
    form.set({ icon });
  }

  const save = (fields: CategoryFields): Promise<void> =>
    commit({ put: { categories: [{ ...start, ...fields }] } });

  const remove = (): void =>
    form.leaveAfter(() => commit({ remove: { categories: [start.id] } }));

  return (
    <FormScreen form={form} onSubmit={() => form.submitAndLeave(save)}>
      <TextField
        label="Name"
        autoFocus={!category}
        enterKeyHint="done"
        {...form.field("name")}
        onChangeText={rename}
      />
      <ColourField
        value={form.values.colour}
        onChange={(colour) => form.set({ colour })}
      />
      <IconField category={form.values} onChange={chooseIcon} />
      {category && (
        <DeleteRow
          label="Delete category"
          name={category.name}
          consequence={
            uses > 0
              ? `${counted(uses, "expense")} will become uncategorised.`
              : "No expenses use it."
          }
          onDelete={remove}
        />
      )}
    </FormScreen>
  );
}

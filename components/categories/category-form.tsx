import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { DeleteRow } from "@/components/fields/delete-row";
import { TextField } from "@/components/fields/field";
import { FormScreen } from "@/components/screen/form-screen";
import { useServices } from "@/hooks/app/use-services";
import { useCategories, useCategoryBudgets } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { newCategory } from "@/libs/categories/categories";
import { likelyIcon, type CategoryIcon } from "@/libs/categories/icons";
import { categoryFormSchema, type CategoryFields } from "@/libs/forms/category";
import type { Category } from "@/libs/records";
import { routes } from "@/libs/routes";
import { counted, nounFor } from "@/libs/text/words";
import { categoryUseQuery } from "@/state/queries";
import { ColourField } from "./colour-field";
import { IconField } from "./icon-field";

function consequenceOf(uses: number, budgets: number): string {
  const forExpenses =
    uses > 0
      ? `${counted(uses, "expense")} will become uncategorised.`
      : "No expenses use it.";
  return budgets > 0
    ? `${forExpenses} Its ${nounFor(budgets, "budget")} in ${counted(budgets, "event")} will be removed too.`
    : forExpenses;
}

export function CategoryForm({ category }: { category?: Category }): ReactNode {
  const { commit, newId, clock } = useServices();
  const categories = useCategories();
  const [start] = useState(
    () =>
      category ??
      newCategory(
        { id: newId(), name: "" },
        categories,
        new Set(),
        clock.now(),
      ),
  );
  const budgets = useCategoryBudgets().filter(
    ({ categoryId, amountMinor }) => categoryId === start.id && amountMinor > 0,
  ).length;
  const uses = useQuery(categoryUseQuery(useServices())).data;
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
      {category && uses && (
        <DeleteRow
          label="Delete category"
          name={category.name}
          consequence={consequenceOf(uses[category.id] ?? 0, budgets)}
          onDelete={remove}
        />
      )}
    </FormScreen>
  );
}

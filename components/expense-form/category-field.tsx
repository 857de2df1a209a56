import { useState, type ReactNode } from "react";
import { Field, Input } from "@/components/fields/field";
import { TextButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { HStack } from "@/components/ui/layout";
import { useServices } from "@/hooks/app/use-services";
import { useTask } from "@/hooks/app/use-task";
import { useCategoryNamed } from "@/hooks/data/use-category-named";
import { useCategories } from "@/hooks/data/use-overview";
import type { Form } from "@/hooks/forms/use-form";
import { categoryNameSchema } from "@/libs/forms/category";
import type { ExpenseFormFields, ExpenseInput } from "@/libs/forms/expense";

type Props = { form: Form<ExpenseInput, ExpenseFormFields> };

function NewCategoryInput({ form }: Props): ReactNode {
  const { commit } = useServices();
  const named = useCategoryNamed();
  const task = useTask();
  const [tried, setTried] = useState(false);

  const name = categoryNameSchema.safeParse(form.values.newCategory);
  const error =
    (tried ? name.error?.issues[0]?.message : form.errorOf("newCategory")) ??
    task.failure?.title;

  async function add(): Promise<void> {
    if (!name.success) return setTried(true);
    const category = named(name.data);
    await commit({ put: { categories: [category] } });
    form.set({ categoryId: category.id, newCategory: null });
  }

  return (
    <Field error={error}>
      <Input
        {...form.field("newCategory")}
        label="New category"
        placeholder="Category name"
        error={error}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => task.run(add)}
        after={<TextButton bold label="Add" onPress={() => task.run(add)} />}
      />
    </Field>
  );
}

export function CategoryField({ form }: Props): ReactNode {
  const { categoryId, newCategory } = form.values;
  // A name that is typed under "New category" is the one that Save will use.
  const chosenId = newCategory?.trim() ? undefined : categoryId;
  const choose = (id: string | null): void =>
    form.set({ categoryId: id, newCategory: null });

  return (
    <Field label="Category">
      <HStack wrap role="group" aria-label="Category">
        {useCategories().map(({ id, name, colour }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            colour={colour}
            chosen={id === chosenId}
            onPress={() => choose(id)}
          />
        ))}
        <Chip
          role="radio"
          label="None"
          chosen={chosenId === null}
          onPress={() => choose(null)}
        />
        {newCategory === null && (
          <Chip
            icon="plus"
            label="New category"
            onPress={() => form.set({ newCategory: "" })}
          />
        )}
      </HStack>
      {newCategory !== null && <NewCategoryInput form={form} />}
    </Field>
  );
}

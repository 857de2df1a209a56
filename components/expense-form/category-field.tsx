import { useState, type ReactNode } from "react";
import { TextButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Field, Input } from "@/components/ui/field";
import { HStack } from "@/components/ui/layout";
import { useServices } from "@/hooks/app/use-services";
import { useTask } from "@/hooks/app/use-task";
import { useCommit } from "@/hooks/data/use-commit";
import { useCategories } from "@/hooks/data/use-overview";
import type { Form } from "@/hooks/forms/use-form";
import { categoryNamed } from "@/libs/categories";
import type { ExpenseFields, ExpenseInput } from "@/libs/forms/expense";
import { categorySchema } from "@/libs/records";

type Props = { form: Form<ExpenseInput, ExpenseFields> };

function NewCategoryInput({ form }: Props): ReactNode {
  const { newId, clock } = useServices();
  const categories = useCategories();
  const commit = useCommit();
  const task = useTask();
  const [tried, setTried] = useState(false);

  const name = categorySchema.shape.name.safeParse(form.values.newCategory);
  const error =
    (tried ? name.error?.issues[0]?.message : form.errorOf("newCategory")) ??
    task.failure?.title;

  async function add(): Promise<void> {
    if (!name.success) return setTried(true);
    const category = categoryNamed(name.data, categories, newId, clock.now());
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

/** Tapping the chosen category leaves the expense uncategorised again. */
export function CategoryField({ form }: Props): ReactNode {
  const { categoryId, newCategory } = form.values;
  // A name that is typed under "New category" is the one that Save will use.
  const chosenId = newCategory?.trim() ? null : categoryId;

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
            onPress={() =>
              form.set({
                categoryId: id === chosenId ? null : id,
                newCategory: null,
              })
            }
          />
        ))}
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

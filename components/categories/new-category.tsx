import { useState, type ReactNode } from "react";
import { Field, Input } from "@/components/fields/field";
import { TextButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { useServices } from "@/hooks/app/use-services";
import { useTask } from "@/hooks/app/use-task";
import { useCategoryNamed } from "@/hooks/data/use-category-named";
import type { FormFields } from "@/hooks/forms/use-fields";
import { categoryNameSchema } from "@/libs/forms/category";

type Props = {
  form: Pick<
    FormFields<{ newCategory: string | null }>,
    "values" | "field" | "set"
  >;
};

/** Opens `NewCategoryInput`, in a form that is about something else. */
export function NewCategoryChip({ form }: Props): ReactNode {
  if (form.values.newCategory !== null) return null;
  return (
    <Chip
      icon="plus"
      label="New category"
      onPress={() => form.set({ newCategory: "" })}
    />
  );
}

/** `onAdded` must close it, by setting `newCategory` to null. */
export function NewCategoryInput({
  form,
  eventId,
  onAdded,
}: Props & { eventId: string; onAdded(categoryId: string): void }): ReactNode {
  const { commit } = useServices();
  const named = useCategoryNamed();
  const task = useTask();
  const [tried, setTried] = useState(false);

  const input = form.field("newCategory");
  const name = categoryNameSchema.safeParse(input.value);
  const error =
    (tried ? name.error?.issues[0]?.message : input.error) ??
    task.failure?.title;

  async function add(): Promise<void> {
    if (!name.success) return setTried(true);
    const category = named(name.data, eventId);
    await commit({ put: { categories: [category] } });
    onAdded(category.id);
  }

  return (
    <Field error={error}>
      <Input
        {...input}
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

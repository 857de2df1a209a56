import { useState, type ReactNode } from "react";
import { CategoryChips } from "@/components/categories/category-chips";
import { Field, Input } from "@/components/fields/field";
import { TextButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { useServices } from "@/hooks/app/use-services";
import { useTask } from "@/hooks/app/use-task";
import { useCategoryNamed } from "@/hooks/data/use-category-named";
import type { Form } from "@/hooks/forms/use-form";
import { categoryNameSchema } from "@/libs/forms/category";
import type { ExpenseFormFields, ExpenseInput } from "@/libs/forms/expense";

type Props = {
  form: Form<ExpenseInput, ExpenseFormFields>;
  eventId: string;
  onChoose(categoryId: string | null): void;
};

function NewCategoryInput({ form, onChoose }: Props): ReactNode {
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
    onChoose(category.id);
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

export function CategoryField(props: Props): ReactNode {
  const { form, eventId, onChoose } = props;
  const { categoryId, newCategory } = form.values;

  return (
    <Field>
      <CategoryChips
        key={eventId}
        role="radio"
        label="Category"
        noneLabel="None"
        eventId={eventId}
        // A name that is typed under "New category" is the one that Save will use.
        chosen={newCategory?.trim() ? [] : [categoryId]}
        onPress={onChoose}
      >
        {newCategory === null && (
          <Chip
            icon="plus"
            label="New category"
            onPress={() => form.set({ newCategory: "" })}
          />
        )}
      </CategoryChips>
      {newCategory !== null && <NewCategoryInput {...props} />}
    </Field>
  );
}

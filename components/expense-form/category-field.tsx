import type { ReactNode } from "react";
import { CategoryChips } from "@/components/categories/category-chips";
import {
  NewCategoryChip,
  NewCategoryInput,
} from "@/components/categories/new-category";
import { Field } from "@/components/fields/field";
import type { Form } from "@/hooks/forms/use-form";
import type { ExpenseFormFields, ExpenseInput } from "@/libs/forms/expense";

type Props = {
  form: Form<ExpenseInput, ExpenseFormFields>;
  eventId: string;
  onChoose(categoryId: string | null): void;
};

export function CategoryField({ form, eventId, onChoose }: Props): ReactNode {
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
        <NewCategoryChip form={form} />
      </CategoryChips>
      {newCategory !== null && (
        <NewCategoryInput form={form} eventId={eventId} onAdded={onChoose} />
      )}
    </Field>
  );
}

import { useState } from "react";
import type { FormFields } from "@/hooks/forms/use-fields";
import type { ExpenseInput } from "@/libs/forms/expense";
import { asTyped } from "@/libs/forms/typed";
import type { Money } from "@/libs/money/money";
import {
  usualCategory,
  type Purchase,
  type Purchases,
} from "@/libs/view/suggestions";

type Autofill = {
  typeName(name: string): void;
  pick(purchase: Purchase): void;
  chooseCategory(categoryId: string | null): void;
};

/** Fills in what a past purchase knows, and never overwrites an amount that the person has typed. */
export function useAutofill(
  form: FormFields<ExpenseInput>,
  purchases: Purchases,
  money: Money,
): Autofill {
  const { values } = form;
  const [categoryChosen, setCategoryChosen] = useState(
    values.categoryId !== null,
  );
  /** The category from before a typed name picked one, to go back to if the name goes on. */
  const [guess, setGuess] = useState<{
    name: string;
    before: string | null;
  } | null>(null);
  const [suggestedAmount, setSuggestedAmount] = useState("");

  return {
    typeName(name) {
      if (categoryChosen) return form.set({ name });
      const before =
        guess?.name === values.name ? guess.before : values.categoryId;
      const usual = usualCategory(name, purchases);
      setGuess(usual === null ? null : { name, before });
      form.set({ name, categoryId: usual ?? before });
    },

    pick({ latest: { name, categoryId, amountMinor }, own }) {
      const untyped = ["", suggestedAmount].includes(values.amountMinor.trim());
      const amount = untyped
        ? asTyped(own ? amountMinor : null, money)
        : values.amountMinor;
      setGuess(null);
      if (untyped) setSuggestedAmount(amount);
      form.set({
        name,
        amountMinor: amount,
        ...(categoryId && { categoryId, newCategory: null }),
      });
      form.focus(
        "amountMinor",
        untyped ? { start: 0, end: amount.length } : undefined,
      );
    },

    chooseCategory(categoryId) {
      setCategoryChosen(true);
      form.set({ categoryId, newCategory: null });
    },
  };
}

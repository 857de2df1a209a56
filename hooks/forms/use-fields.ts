import { useFormik } from "formik";
import { useState } from "react";
import type { TextInput } from "react-native";
import type * as z from "zod";
import { changedEntries } from "@/libs/collections";
import type { Day } from "@/libs/days";
import { errorsIn, isDirty } from "@/libs/forms/edits";
import { useResumedEdits } from "./use-draft";

type TextKey<Input> = {
  [Key in keyof Input]: Input[Key] extends string | null ? Key : never;
}[keyof Input] &
  string;

type Selection = { start: number; end: number };

export type FieldBinding = {
  value: string;
  selection: Selection | undefined;
  onPressIn(): void;
  error: string | undefined;
  onChangeText(text: string): void;
  ref(input: TextInput | null): void;
};

export type DayBinding = {
  day: Day | null;
  error: string | undefined;
  onChange(day: Day | null): void;
};

export type FormFields<Input> = {
  values: Input;
  /** What the person has changed. Every other value follows `initial`. */
  edits: Partial<Input>;
  dirty: boolean;
  set(change: Partial<Input>): void;
  reset(edits?: Partial<Input>): void;
  errorOf(name: keyof Input & string): string | undefined;
  /** Shows every error, and focuses the first bad field. */
  showErrors(): Promise<void>;
  /** The props that tie a text field to a value. */
  field(name: TextKey<Input>): FieldBinding;
  dayField(name: TextKey<Input>): DayBinding;
  /** A selection holds until the person types or taps in the field. */
  focus(name: TextKey<Input>, selection?: Selection): void;
};

export type FieldOptions<Input, Fields> = {
  /** A function, since how an amount is read depends on the currency that is chosen. */
  schema(values: NoInfer<Input>): z.ZodType<Fields, Input>;
  /** Read on every render, so an untouched field keeps up with its record and with the calendar. */
  initial: Input;
  /** Shows errors while typing, and not only after a try to save. */
  eager?: boolean;
};

export function useFields<Input extends object, Fields extends object>({
  schema,
  initial,
  eager = false,
}: FieldOptions<Input, Fields>): FormFields<Input> {
  const [selected, setSelected] = useState<{
    name: string;
    selection: Selection;
  } | null>(null);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const {
    values: edits,
    errors,
    setValues,
    resetForm,
    validateForm,
  } = useFormik<Partial<Input>>({
    initialValues: useResumedEdits<Input>(),
    validate: (typed) => {
      const input = { ...initial, ...typed };
      return errorsIn(input, schema(input));
    },
    validateOnMount: eager,
    // A form can have two ways to save, so neither is Formik's.
    onSubmit() {},
  });

  const values = { ...initial, ...edits };
  const errorOf = (name: keyof Input): string | undefined =>
    errors[name] as string | undefined;
  function focus(name: string, selection?: Selection): void {
    setSelected(selection ? { name, selection } : null);
    inputs.get(name)?.focus();
  }

  function set(change: Partial<Input>): void {
    // Once a message shows, it goes with the keystroke that mends it.
    const revalidate = eager || Object.keys(errors).length > 0;
    void setValues(
      (current) => changedEntries(initial, { ...current, ...change }),
      revalidate,
    );
  }

  return {
    values,
    edits,
    dirty: isDirty(initial, values, schema(values)),
    set,
    reset: (next = {}) => resetForm({ values: next }),
    errorOf,
    async showErrors() {
      const [firstBad = ""] = Object.keys(await validateForm());
      focus(firstBad);
    },
    field: (name) => ({
      value: String(values[name] ?? ""),
      error: errorOf(name),
      selection: selected?.name === name ? selected.selection : undefined,
      onPressIn: () => setSelected(null),
      onChangeText(text) {
        setSelected(null);
        set({ [name]: text } as Partial<Input>);
      },
      ref: (input) => void inputs.set(name, input),
    }),
    dayField: (name) => ({
      day: values[name] as Day | null,
      error: errorOf(name),
      onChange: (day) => set({ [name]: day } as Partial<Input>),
    }),
    focus,
  };
}

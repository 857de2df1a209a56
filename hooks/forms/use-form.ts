import { useFormik } from "formik";
import { useState } from "react";
import type { TextInput } from "react-native";
import type * as z from "zod";
import type { Explanation } from "@/libs/errors";
import { haptics } from "@/state/haptics";
import { useTask } from "../app/use-task";
import { useKeepOnLock, useResumedInput } from "./use-draft";
import { useLeaveForm, type LeaveForm } from "./use-leave-form";

type TextKey<Input> = {
  [Key in keyof Input]: Input[Key] extends string | null ? Key : never;
}[keyof Input] &
  string;

type Save<Fields> = (fields: Fields) => Promise<void> | void;

export type FieldBinding = {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  ref(input: TextInput | null): void;
};

export type Form<Input, Fields> = LeaveForm & {
  title: string;
  values: Input;
  dirty: boolean;
  /** Why the last save failed. The input is kept. */
  failure: Explanation | null;
  set(change: Partial<Input>): void;
  reset(values: Input): void;
  errorOf(name: keyof Input & string): string | undefined;
  /** The props that tie a text field to a value. */
  field(name: TextKey<Input>): FieldBinding;
  focus(name: TextKey<Input>): void;
  /** Calls `save` if the input is valid. If not, shows why and focuses the first bad field. */
  submit(save: Save<Fields>): void;
  submitAndLeave(save: Save<Fields>): void;
  /** For a write that does not use the input, such as a delete. */
  leaveAfter(job: () => Promise<void>, navigate?: () => void): void;
};

type Options<Input, Fields> = {
  title: string;
  /** The form's own address, at which a draft is resumed. */
  href: string;
  schema: z.ZodType<Fields, Input>;
  initial: () => Input;
  /** Shows errors while typing, and not only after a try to save. */
  eager?: boolean;
};

/** The first message for each field, in the order of the fields. */
function faultsIn(values: unknown, schema: z.ZodType): Record<string, string> {
  const faults: Record<string, string> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ??
    []) {
    faults[String(path[0])] ??= message;
  }
  return faults;
}

export function useForm<Input extends Record<string, unknown>, Fields>({
  title,
  href,
  schema,
  initial,
  eager = false,
}: Options<Input, Fields>): Form<Input, Fields> {
  const [pristine, setPristine] = useState(initial);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const task = useTask();
  const { values, errors, setValues, resetForm, validateForm } =
    useFormik<Input>({
      initialValues: useResumedInput<Input>(href) ?? pristine,
      validate: (typed) => faultsIn(typed, schema),
      validateOnMount: eager,
      // A form can have two ways to save, so each goes through `submit`.
      onSubmit() {},
    });

  const dirty = Object.keys(values).some(
    (name) => values[name] !== pristine[name],
  );
  const leaving = useLeaveForm(dirty);
  useKeepOnLock(dirty ? { href, title, values } : null);

  const errorOf = (name: string): string | undefined =>
    errors[name] as string | undefined;
  const focus = (name: string): void => inputs.get(name)?.focus();

  function set(change: Partial<Input>): void {
    // Once a message shows, it goes with the keystroke that mends it.
    const revalidate = eager || Object.keys(errors).length > 0;
    void setValues((current) => ({ ...current, ...change }), revalidate);
  }

  function submit(save: Save<Fields>): void {
    task.run(async () => {
      const parsed = schema.safeParse(values);
      if (parsed.success) return save(parsed.data);
      haptics.refuse();
      const [firstBad = ""] = Object.keys(await validateForm());
      focus(firstBad);
    });
  }

  return {
    ...leaving,
    title,
    values,
    dirty,
    failure: task.failure,
    set,
    focus,
    errorOf,
    reset(next) {
      setPristine(next);
      resetForm({ values: next });
    },
    field: (name) => ({
      value: String(values[name] ?? ""),
      error: errorOf(name),
      onChangeText: (text) => set({ [name]: text } as Partial<Input>),
      ref: (input) => void inputs.set(name, input),
    }),
    submit,
    leaveAfter: (job, navigate) =>
      task.run(() => job().then(() => leaving.leave(navigate))),
    submitAndLeave: (save) =>
      submit(async (fields) => {
        await save(fields);
        leaving.leave();
      }),
  };
}

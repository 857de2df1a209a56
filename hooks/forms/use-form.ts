import { useStore } from "jotai";
import { useLayoutEffect, useRef } from "react";
import type { Explanation } from "@/libs/errors";
import { keepDraft, type Draft } from "@/state/drafts";
import { lockedAtom } from "@/state/lock";
import { useServices } from "../app/use-services";
import { useTask } from "../app/use-task";
import { useOnLock } from "./use-draft";
import { useFields, type FieldOptions, type FormFields } from "./use-fields";
import { useLeaveForm, type LeaveForm } from "./use-leave-form";

/** Most writes end sooner, and a flicker would only distract. */
const BUSY_AFTER_MS = 120;

type Save<Fields> = (fields: Fields) => Promise<unknown> | void;

export type Form<Input, Fields> = FormFields<Input> &
  Pick<LeaveForm, "interrupted"> & {
    title: string;
    busy: boolean;
    /** Why the last write failed. The input is kept. */
    failure: Explanation | null;
    cancel(): void;
    /** Calls `save` if the input is valid and has changed, and then leaves. */
    submitAndLeave(save: Save<Fields>): void;
    /** Calls `save` if the input is valid, changed or not, and then leaves. */
    submitAnyway(save: Save<Fields>, navigate?: () => void): void;
    /** Empties the form at once and saves meanwhile, so that typing can go on. */
    submitAndContinue(save: Save<Fields>): void;
    /** For a write that does not use the input, such as a delete. */
    leaveAfter(job: () => Promise<void>, navigate?: () => void): void;
  };

type Options<Input, Fields> = FieldOptions<Input, Fields> &
  Pick<Draft, "title" | "href" | "needs"> & {
    subject(values: Input): Draft["subject"];
    /** The part of `initial` that a new form would lack, and a draft must therefore bring. */
    inherited?: NoInfer<Partial<Input>> | null;
  };

/** A form's fields, with its ways to save and to leave. Nothing typed is lost on any of them. */
export function useForm<Input extends object, Fields extends object>({
  title,
  href,
  needs,
  subject,
  inherited,
  ...options
}: Options<Input, Fields>): Form<Input, Fields> {
  const { haptics, newId } = useServices();
  const store = useStore();
  const task = useTask(BUSY_AFTER_MS);
  const fields = useFields(options);
  const { dirty, edits } = fields;
  const { leave, interrupted } = useLeaveForm({ dirty, busy: task.busy });

  const unsaved = { ...inherited, ...edits };
  const draft = dirty
    ? { title, href, needs, subject: subject(fields.values), edits: unsaved }
    : null;
  const latestDraft = useRef(draft);
  useLayoutEffect(() => {
    latestDraft.current = draft;
  });
  // Each resolves to whether its write succeeded.
  const savingInput = useRef<Promise<boolean>>(null);
  const savingEarlier = useRef<Promise<boolean>>(null);

  function setAside(input: typeof draft): void {
    if (input) keepDraft(store, { id: newId(), ...input });
  }
  useOnLock(async () => (await savingInput.current) || setAside(draft));

  function run(job: () => Promise<void> | void): void {
    task.run(async () => {
      // A form that is sliding away has saved already.
      if (await savingInput.current) return;
      if ((await savingEarlier.current) !== false) await job();
    });
  }

  function submit(job: (valid: Fields) => Promise<void> | void): void {
    run(() => {
      const parsed = options.schema(fields.values).safeParse(fields.values);
      if (parsed.success) return job(parsed.data);
      haptics.refuse();
      return fields.showErrors();
    });
  }

  async function trySave(save: Save<Fields>, valid: Fields): Promise<boolean> {
    try {
      await save(valid);
      return true;
    } catch (error) {
      task.fail(error);
      return false;
    }
  }

  function submitAnyway(save: Save<Fields>, navigate?: () => void): void {
    submit(async (valid) => {
      savingInput.current = trySave(save, valid);
      if (await savingInput.current) leave(navigate);
    });
  }

  /** Puts back the input that could not be saved. What was typed since becomes a draft. */
  function restore(): void {
    if (store.get(lockedAtom)) return setAside(draft);
    setAside(latestDraft.current);
    fields.reset(unsaved);
  }

  return {
    ...fields,
    title,
    interrupted,
    busy: task.busy,
    failure: task.failure,
    cancel: () => run(() => leave()),
    leaveAfter: (job, navigate) => run(() => job().then(() => leave(navigate))),

    submitAnyway,
    submitAndLeave: (save) => submitAnyway(dirty ? save : () => {}),

    submitAndContinue: (save) =>
      submit((valid) => {
        fields.reset();
        savingEarlier.current = trySave(save, valid).then((saved) => {
          savingEarlier.current = null;
          if (!saved) restore();
          return saved;
        });
      }),
  };
}

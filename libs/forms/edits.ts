import type * as z from "zod";

/** An empty field is no value, and the order of a set of choices does not count. */
function comparable(value: unknown): unknown {
  return Array.isArray(value) ? [...value].sort().join() : (value ?? "");
}

export function differs<Values extends object>(a: Values, b: Values): boolean {
  return (Object.keys(a) as (keyof Values)[]).some(
    (key) => comparable(a[key]) !== comparable(b[key]),
  );
}

/** Whether saving would store anything new. "30" in place of "30.00" would not. */
export function isDirty<Input extends object, Fields extends object>(
  initial: Input,
  values: Input,
  schema: z.ZodType<Fields, Input>,
): boolean {
  if (!differs(initial, values)) return false;
  const before = schema.safeParse(initial).data;
  const after = before && schema.safeParse(values).data;
  return !before || !after || differs(before, after);
}

/** The first message for each field, in the order of the fields. */
export function errorsIn(
  values: unknown,
  schema: z.ZodType,
): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ??
    []) {
    errors[String(path[0])] ??= message;
  }
  return errors;
}

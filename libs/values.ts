import * as z from "zod";
import { MAX_AMOUNT_MINOR, MAX_LENGTH } from "./limits";
import { fitsLength, isStorable } from "./text/characters";

// The schemas of single values. Their messages reach people, in forms and in an import's refusal.

const CANONICAL_INSTANT = /^\d{4}-.{14}\.\d{3}Z$/;

export function textSchema(max: number): z.ZodString {
  return z
    .string("Must be text")
    .trim()
    .refine((value) => fitsLength(value, max), `Use ${max} characters or fewer`)
    .refine(isStorable, "Remove the character that cannot be saved");
}

export function minorUnitsSchema(least: 0 | 1): z.ZodInt {
  return z
    .int("Must be a whole number of cents")
    .min(least, least === 0 ? "Cannot be negative" : "Must be above zero")
    .max(MAX_AMOUNT_MINOR, "Is above the maximum");
}

export const idSchema = z
  .guid("Is missing, or is not one that Bunting gave")
  .toLowerCase();
export const daySchema = z.iso.date(
  "Must be a real date, written like 2027-06-12",
);
export const nameSchema = textSchema(MAX_LENGTH.name).min(1, "Enter a name");

export const noteSchema = textSchema(MAX_LENGTH.note).transform(
  (value) => value || null,
);

export const instantSchema = z
  .string("Must be text")
  // SQL tools write a space for the T, and some leave the colon out of the offset.
  .overwrite((value) =>
    value.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"),
  )
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: "Must be written like 2027-06-12T09:30:00Z",
    }),
  )
  .overwrite((value) =>
    CANONICAL_INSTANT.test(value) ? value : new Date(value).toISOString(),
  )
  .regex(CANONICAL_INSTANT, "Must be within the years 0000 to 9999");

export const currencySymbolSchema = textSchema(
  MAX_LENGTH.currencySymbol,
).refine(
  (value) => !/\p{Nd}|^[\s.,'’+−-]+$/u.test(value),
  "Use a sign or letters, so that it cannot be read as part of an amount",
);

import * as z from "zod";
import { currencySymbolSchema } from "../values";

export const currencyFormSchema = z.object({
  currencySymbol: currencySymbolSchema,
  /** Whether the events that use the old symbol take the new one. */
  changesEvents: z.boolean(),
});

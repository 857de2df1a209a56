import * as z from "zod";
import { currencySymbolSchema } from "../records";

export const currencyFormSchema = z.object({
  currencySymbol: currencySymbolSchema,
});

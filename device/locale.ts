import { getLocales } from "expo-localization";
import type { Locale } from "@/libs/ports";

export function phoneLocale(): Locale {
  const [
    { languageTag, decimalSeparator, digitGroupingSeparator, currencySymbol },
  ] = getLocales();
  return {
    tag: languageTag,
    decimalMark: decimalSeparator,
    groupingMark: digitGroupingSeparator,
    currencySymbol,
  };
}

import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";
import { Chip } from "@/components/ui/chip";
import { HStack } from "@/components/ui/layout";
import { useServices } from "@/hooks/app/use-services";
import { useDefaultSymbol, useEvents } from "@/hooks/data/use-overview";
import { COMMON_SYMBOLS } from "@/libs/money/currencies";
import { currencySymbolSchema } from "@/libs/values";

const RECENT_EVENTS = 10;

/** For the field beside the chips, in which any other symbol is typed. */
export const SYMBOL_INPUT: TextInputProps = {
  placeholder: "Up to 3 characters",
  autoCapitalize: "none",
  autoCorrect: false,
};

/** The phone's own symbol, those in use and the common ones, each a tap away. */
export function SymbolChips({
  value,
  onChange,
}: {
  value: string;
  onChange(symbol: string): void;
}): ReactNode {
  const own = [
    useServices().locale.currencySymbol,
    useDefaultSymbol(),
    ...useEvents()
      .slice(0, RECENT_EVENTS)
      .map(({ currencySymbol }) => currencySymbol),
  ].flatMap((symbol) => currencySymbolSchema.safeParse(symbol).data || []);

  return (
    <HStack wrap role="radiogroup" aria-label="Common symbols">
      {[...new Set([...own, ...COMMON_SYMBOLS])].map((symbol) => (
        <Chip
          key={symbol}
          role="radio"
          label={symbol}
          chosen={symbol === value.trim()}
          onPress={() => onChange(symbol)}
        />
      ))}
    </HStack>
  );
}

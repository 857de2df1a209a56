import type { ReactNode } from "react";
import { Field } from "@/components/fields/field";
import { Chip } from "@/components/ui/chip";
import { HStack } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";

type Props = {
  mine: string;
  theirs: string;
  chosen: string | null;
  onChoose(symbol: string): void;
};

const shown = (symbol: string): string => symbol || "no symbol";

export function SymbolChoice({
  mine,
  theirs,
  chosen,
  onChoose,
}: Props): ReactNode {
  return (
    <Field label="Choose a currency symbol">
      <Text type="caption">
        This device uses {shown(mine)} and the file uses {shown(theirs)}.
        Amounts are not converted.
      </Text>
      <HStack wrap role="radiogroup" aria-label="Currency symbol">
        {[mine, theirs].map((symbol) => (
          <Chip
            key={symbol}
            role="radio"
            label={`Use ${shown(symbol)}`}
            chosen={symbol === chosen}
            onPress={() => onChoose(symbol)}
          />
        ))}
      </HStack>
    </Field>
  );
}

import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useFit } from "@/components/ui/fitted-text";
import { HStack, layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { widthInEms } from "@/components/ui/text-width";
import { SPACE, TYPE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import type { FieldBinding } from "@/hooks/forms/use-fields";
import type { Money } from "@/libs/money/money";
import { Field, useFieldStyles, useInputBox } from "./field";

type Props = FieldBinding & {
  money: Money;
  selectTextOnFocus?: boolean;
  /** Says what the amount comes to. */
  children: ReactNode;
};

/** The large box for a form's main amount. */
export function AmountField({
  money,
  error,
  children,
  ...input
}: Props): ReactNode {
  const field = useFieldStyles();
  const { boxStyle, inputProps } = useInputBox("Amount", error);
  const room = useViewport().width - SPACE.gutter * 4;
  const fit = useFit(
    widthInEms(money.symbol + input.value),
    "heroFigure",
    room,
  );

  return (
    <Field error={error}>
      <View style={[boxStyle, styles.box]}>
        <HStack gap="xs">
          <Text aria-hidden type="title" tone="muted" allowFontScaling={false}>
            {money.symbol}
          </Text>
          <TextInput
            {...input}
            {...inputProps}
            {...fit}
            inputMode="decimal"
            enterKeyHint="done"
            placeholder={money.formatBare(0)}
            style={[field.text, TYPE.heroFigure, layout.fill, fit.style]}
          />
        </HStack>
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: SPACE.md } });

import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import { Figure } from "@/components/ui/figure";
import { useFit } from "@/components/ui/fitted-text";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-set";
import { HStack, layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { Strong, Text } from "@/components/ui/text";
import { widthInEms } from "@/components/ui/text-width";
import { themed } from "@/components/ui/theme";
import { SIZE, SPACE, TYPE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import type { FormFields } from "@/hooks/forms/use-fields";
import {
  OPERATORS,
  resultOfSum,
  withOperator,
  type Operator,
} from "@/libs/money/calculate";
import type { Money } from "@/libs/money/money";
import { Field, useFieldStyles, useInputBox } from "./field";

const KEYS: Record<Operator, { label: string; icon: IconName }> = {
  "+": { label: "Plus", icon: "plus" },
  "−": { label: "Minus", icon: "minus" },
  "×": { label: "Times", icon: "x" },
  "÷": { label: "Divided by", icon: "divide" },
};
const KEYS_WIDTH = SIZE.touch * 2 + 1;

/** The width that the box has for its digits and its lines. */
function useRoom(): number {
  return useViewport().width - SPACE.gutter * 2 - KEYS_WIDTH - SPACE.xl;
}

/** A line in an `AmountField`. */
export function AmountNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Figure type="caption" tone="muted" room={useRoom()}>
      {children}
    </Figure>
  );
}

type Props = {
  form: Pick<FormFields<{ amountMinor: string }>, "field" | "focus">;
  money: Money;
  /** Stands over the digits. */
  flags?: string;
  selectTextOnFocus?: boolean;
  /** What the amount leaves. It follows the result of a sum, on the same line. */
  outcome: ReactNode;
  /** Further `AmountNote`s. */
  children?: ReactNode;
};

/** The large box for a form's main amount, with the keys for a sum that a decimal pad lacks. */
export function AmountField({
  form,
  money,
  flags = "",
  selectTextOnFocus,
  outcome,
  children,
}: Props): ReactNode {
  const { error, ...input } = form.field("amountMinor");
  const styles = useStyles();
  const field = useFieldStyles();
  const { boxStyle, inputProps } = useInputBox("Amount", error);
  const room = useRoom() - widthInEms(money.symbol) * TYPE.header.fontSize;
  const fit = useFit(widthInEms(input.value), "amount", room);
  const sum = resultOfSum(input.value, money);

  function press(operator: Operator): void {
    const text = withOperator(input.value, operator);
    input.onChangeText(text);
    form.focus("amountMinor", { start: text.length, end: text.length });
  }

  return (
    <Field error={error}>
      <HStack gap="xs" style={[boxStyle, styles.box]}>
        <View style={styles.main}>
          {flags !== "" && (
            <Text type="badge" tone="accent">
              {flags}
            </Text>
          )}
          <HStack gap="hair">
            <Text
              aria-hidden
              type="header"
              tone="muted"
              allowFontScaling={false}
            >
              {money.symbol}
            </Text>
            <TextInput
              {...input}
              {...inputProps}
              {...fit}
              inputMode="decimal"
              selectTextOnFocus={selectTextOnFocus}
              placeholder={money.formatBare(0)}
              style={[field.text, styles.digits, fit.style]}
            />
          </HStack>
          <AmountNote>
            {sum && (
              <>
                = <Strong tone="text">{sum}</Strong> ·{" "}
              </>
            )}
            {outcome}
          </AmountNote>
          {children}
        </View>
        <View style={styles.keys}>
          {OPERATORS.map((operator) => (
            <Tappable
              key={operator}
              isKey
              aria-label={KEYS[operator].label}
              onPress={() => press(operator)}
              style={[layout.centred, styles.key]}
            >
              <Icon name={KEYS[operator].icon} size={18} tone="accent" />
            </Tappable>
          ))}
        </View>
      </HStack>
    </Field>
  );
}

const useStyles = themed(({ fieldSeparator }) => ({
  box: { paddingRight: 0 },
  main: { flex: 1, paddingVertical: SPACE.hair },
  // As tall as a thumb, without pushing the lines around it apart.
  digits: {
    ...TYPE.amount,
    flex: 1,
    minHeight: SIZE.touch,
    marginVertical: -SPACE.xs,
  },
  keys: {
    width: KEYS_WIDTH,
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "space-around",
    borderLeftWidth: 1,
    borderLeftColor: fieldSeparator,
  },
  key: { width: SIZE.touch, height: SIZE.touch },
}));

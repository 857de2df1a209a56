import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Field, useFieldStyles, useInputBox } from "@/components/fields/field";
import { Figure } from "@/components/ui/figure";
import { HStack, layout } from "@/components/ui/layout";
import { Strong, Text } from "@/components/ui/text";
import { SPACE, TYPE } from "@/components/ui/tokens";
import type { FieldBinding } from "@/hooks/forms/use-fields";
import { balanceOf } from "@/libs/money/balance";
import type { Money } from "@/libs/money/money";

/** This many characters fit on the narrowest phone at full size. */
const ROOM = 9;

const OUTCOMES = {
  within: "Leaves",
  over: "Over by",
  "no-budget": "Total spent",
};

type Props = FieldBinding & {
  money: Money;
  budgetMinor: number;
  /** What the event has spent, leaving out the expense in the form. */
  othersMinor: number;
};

/** The large amount box, which says what the typed amount would leave. */
export function AmountField({
  money,
  budgetMinor,
  othersMinor,
  error,
  ...input
}: Props): ReactNode {
  const field = useFieldStyles();
  const { boxStyle, inputProps } = useInputBox("Amount", error);

  const typed = money.parse(input.value);
  const spentMinor = othersMinor + ("minor" in typed ? typed.minor : 0);
  const { standing, remainingMinor } = balanceOf({ budgetMinor, spentMinor });
  const over = standing === "over";

  const placeholder = money.formatBare(0);
  const scale = Math.max(
    0.5,
    Math.min(1, ROOM / (input.value.length + money.symbol.length)),
  );
  const digits = {
    ...TYPE.heroFigure,
    fontSize: TYPE.heroFigure.fontSize * scale,
    letterSpacing: -scale,
  };

  return (
    <Field label="Amount" error={error}>
      <View style={[boxStyle, styles.box]}>
        <View>
          {/* The input spans the box, so an unseen copy of its text shows the symbol where to stand. */}
          <HStack
            aria-hidden
            gap="xs"
            style={[StyleSheet.absoluteFill, layout.centred]}
          >
            <View style={styles.side}>
              <Text
                type="title"
                tone="muted"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {money.symbol}
              </Text>
            </View>
            <Text
              numberOfLines={1}
              allowFontScaling={false}
              style={[digits, styles.unseen]}
            >
              {input.value || placeholder}
            </Text>
            <View style={styles.side} />
          </HStack>
          <TextInput
            {...input}
            {...inputProps}
            inputMode="decimal"
            enterKeyHint="done"

            allowFontScaling={false}
            placeholder={placeholder}

            style={[field.text, digits, styles.input]}
          />
        </View>
        <Figure
          type="chip"
          tone={over ? "danger" : "muted"}
          style={styles.outcome}
        >
          {OUTCOMES[standing]}{" "}
          <Strong tone={over ? "danger" : "text"}>
            {money.format(Math.abs(remainingMinor))}
          </Strong>
        </Figure>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingBottom: SPACE.md, overflow: "hidden" },
  side: { flex: 1, alignItems: "flex-end" },
  unseen: { opacity: 0 },
  input: { position: "relative", minHeight: 60, textAlign: "center" },
  outcome: { alignSelf: "center" },
});

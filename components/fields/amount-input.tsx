import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/ui/figure";
import { LEAST_TEXT_SIZE } from "@/components/ui/fitted-text";
import { Text } from "@/components/ui/text";
import { widthInEms } from "@/components/ui/text-width";
import { SIZE, SPACE, TYPE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { resultOfSum } from "@/libs/money/calculate";
import type { Money } from "@/libs/money/money";
import { Field, Input, type InputProps } from "./field";
import { inFieldRow } from "./field-row";

/** A box's padding and border, and the gap after its symbol. */
const BOX_EDGES = (SPACE.md + SIZE.border) * 2 + SPACE.sm;

type Props = InputProps & {
  money: Money;
  value: string;
  /** For the end of a list row, whose name is label enough. Otherwise it goes in a `FieldRow`. */
  inListRow?: boolean;
};

/** A small amount field. Its box widens, and then its digits shrink, so that every one shows. */
export function AmountInput({ money, inListRow, ...props }: Props): ReactNode {
  const { symbol } = money;
  const { width, fontScale } = useViewport();
  const sum = resultOfSum(props.value, money);
  const ems = widthInEms(symbol + (props.value || props.placeholder));
  const room =
    width -
    SPACE.gutter * 2 -
    BOX_EDGES -
    (inListRow ? SIZE.tile + SPACE.md : 0);
  // Its own size, since the width of the box is worked out from it.
  const fontSize = Math.min(
    TYPE.body.fontSize * fontScale,
    Math.max(room / ems, LEAST_TEXT_SIZE),
  );
  const sized = { allowFontScaling: false, style: { fontSize } };
  const needed = ems * fontSize + BOX_EDGES;

  return (
    <Field
      label={inListRow ? undefined : props.label}
      error={props.error}
      style={
        inListRow ? [styles.inListRow, { width: needed }] : inFieldRow(needed)
      }
    >
      <Input
        {...props}
        {...sized}
        inputMode="decimal"
        before={
          symbol !== "" &&
          !(inListRow && props.value === "") && (
            <Text tone="muted" {...sized}>
              {symbol}
            </Text>
          )
        }
      />
      {sum && (
        <Figure type="caption" tone="muted">
          = {sum}
        </Figure>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  inListRow: { minWidth: 116, maxWidth: "100%" },
});

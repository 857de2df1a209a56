import type { ReactNode } from "react";
import { Figure } from "@/components/ui/figure";
import { useFit } from "@/components/ui/fitted-text";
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

/** A labelled amount for a `FieldRow`. Its box widens, and then its digits shrink, so that every one shows. */
export function AmountInput({
  money,
  ...props
}: InputProps & { money: Money; value: string }): ReactNode {
  const { symbol } = money;
  const sum = resultOfSum(props.value, money);
  const { width, fontScale } = useViewport();
  const ems = widthInEms(symbol + props.value);
  const fit = useFit(ems, "body", width - SPACE.gutter * 2 - BOX_EDGES);
  const needed = ems * TYPE.body.fontSize * fontScale + BOX_EDGES;

  return (
    <Field label={props.label} error={props.error} style={inFieldRow(needed)}>
      <Input
        {...props}
        {...fit}
        inputMode="decimal"
        before={
          symbol !== "" && (
            <Text tone="muted" {...fit}>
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

import type { ReactNode } from "react";
import { useFit } from "@/components/ui/fitted-text";
import { Text } from "@/components/ui/text";
import { widthInEms } from "@/components/ui/text-width";
import { SIZE, SPACE, TYPE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { Field, Input, type InputProps } from "./field";
import { inFieldRow } from "./field-row";

/** A box's padding and border, and the gap after its symbol. */
const BOX_EDGES = (SPACE.md + SIZE.border) * 2 + SPACE.sm;

/** A labelled amount for a `FieldRow`. Its box widens, and then its digits shrink, so that every one shows. */
export function AmountInput({
  symbol,
  ...props
}: InputProps & { symbol: string; value: string }): ReactNode {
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
    </Field>
  );
}

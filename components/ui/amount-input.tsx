import type { ReactNode } from "react";
import { useMoney } from "@/hooks/data/use-overview";
import { Input, type InputProps } from "./field";
import { Text } from "./text";

export function AmountInput(props: InputProps): ReactNode {
  const { symbol } = useMoney();
  return (
    <Input
      {...props}
      inputMode="decimal"
      before={symbol !== "" && <Text tone="muted">{symbol}</Text>}
    />
  );
}

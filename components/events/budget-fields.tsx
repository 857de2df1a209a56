import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { AmountInput } from "@/components/fields/amount-input";
import { Field, TextField, useFieldStyles } from "@/components/fields/field";
import { FieldRow } from "@/components/fields/field-row";
import { Revealed } from "@/components/fields/revealed";
import { SYMBOL_INPUT, SymbolChips } from "@/components/fields/symbol-chips";
import { Icon } from "@/components/ui/icon";
import { HStack, VStack } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useMoney } from "@/hooks/data/use-overview";
import type { Form } from "@/hooks/forms/use-form";
import type { EventInput } from "@/libs/forms/event";
import type { EventFields } from "@/libs/records";
import { currencySymbolSchema } from "@/libs/values";

/** The budget, and beside it the currency, whose choice opens underneath. */
export function BudgetFields({
  form,
}: {
  form: Form<EventInput, EventFields>;
}): ReactNode {
  const field = useFieldStyles();
  const [asked, setAsked] = useState(false);
  const open = asked || form.errorOf("currencySymbol") !== undefined;
  const typed = form.values.currencySymbol;
  const money = useMoney(currencySymbolSchema.safeParse(typed).data ?? "");

  function choose(currencySymbol: string): void {
    form.set({ currencySymbol });
    setAsked(false);
  }

  return (
    <VStack>
      <FieldRow>
        <AmountInput
          money={money}
          label="Budget"
          placeholder={money.formatBare(0)}
          enterKeyHint="done"
          {...form.field("budgetMinor")}
        />
        <Field label="Currency">
          <Tappable
            aria-label="Currency"
            accessibilityHint={money.symbol}
            aria-expanded={open}
            onPress={() => {
              Keyboard.dismiss();
              setAsked(!open);
            }}
          >
            <HStack
              spread
              style={[field.box, styles.opener, open && field.focused]}
            >
              <Text>{money.symbol || "None"}</Text>
              <Icon name="chevron-down" size={16} tone="muted" />
            </HStack>
          </Tappable>
        </Field>
      </FieldRow>
      {open && (
        <Revealed>
          <VStack>
            <SymbolChips value={typed} onChange={choose} />
            <TextField
              label="Symbol"
              {...SYMBOL_INPUT}
              {...form.field("currencySymbol")}
            />
            <Text type="caption" tone="muted">
              For this event only. Amounts are not converted.
            </Text>
          </VStack>
        </Revealed>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ opener: { minWidth: 88 } });

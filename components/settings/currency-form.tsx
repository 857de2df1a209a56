import { useState, type ReactNode } from "react";
import { Field, TextField } from "@/components/fields/field";
import { SYMBOL_INPUT, SymbolChips } from "@/components/fields/symbol-chips";
import { FormScreen } from "@/components/screen/form-screen";
import { Figure } from "@/components/ui/figure";
import { layout, VStack } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { TickOption } from "@/components/ui/tick-row";
import { RADIUS, SPACE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import { useDefaultSymbol, useEvents } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { edited } from "@/libs/changes/stamps";
import { currencyFormSchema } from "@/libs/forms/currency";
import { createMoney } from "@/libs/money/money";
import { routes } from "@/libs/routes";
import { isolated } from "@/libs/text/characters";
import { counted } from "@/libs/text/words";

export function CurrencyForm(): ReactNode {
  const { locale, clock, commit } = useServices();
  const [symbol] = useState(useDefaultSymbol());
  const events = useEvents().filter(
    ({ currencySymbol }) => currencySymbol === symbol,
  );
  const form = useForm({
    title: "Currency",
    href: routes.currency,
    schema: () => currencyFormSchema,
    needs: {},
    subject: ({ currencySymbol }) => currencySymbol,
    initial: { currencySymbol: symbol, changesEvents: true },
    eager: true,
  });
  const typed = form.values.currencySymbol.trim();
  const preview = createMoney(
    locale,
    form.errorOf("currencySymbol") ? symbol : typed,
  );

  const save = ({
    currencySymbol,
    changesEvents,
  }: typeof form.values): Promise<void> =>
    commit({
      settings: { currencySymbol },
      put: {
        events: (changesEvents ? events : []).map((event) =>
          edited(event, { currencySymbol }, clock.now()),
        ),
      },
    });

  return (
    <FormScreen form={form} onSubmit={() => form.submitAndLeave(save)}>
      <VStack
        accessible
        gap="hair"
        style={[layout.centred, useStyles().preview]}
      >
        <Text type="caption" tone="onHero">
          Preview
        </Text>
        <Figure type="heroFigure" tone="onHero">
          {preview.format(1234_50)}
        </Figure>
      </VStack>
      <TextField
        label="Currency symbol"
        {...SYMBOL_INPUT}
        {...form.field("currencySymbol")}
      />
      <Field label="Common symbols">
        <SymbolChips
          value={typed}
          onChange={(currencySymbol) => form.set({ currencySymbol })}
        />
      </Field>
      {events.length > 0 && (
        <TickOption
          label={`Also change the ${counted(events.length, "event")} in ${isolated(symbol) || "no currency"}`}
          ticked={form.values.changesEvents}
          onChange={(changesEvents) => form.set({ changesEvents })}
        />
      )}
      <Text type="caption" tone="muted">
        New events start with this symbol. Amounts are not converted.
      </Text>
    </FormScreen>
  );
}

const useStyles = themed(({ hero }) => ({
  preview: {
    padding: SPACE.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: hero,
  },
}));

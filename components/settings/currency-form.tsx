import type { ReactNode } from "react";
import { Field, TextField } from "@/components/fields/field";
import { FormScreen } from "@/components/screen/form-screen";
import { Chip } from "@/components/ui/chip";
import { Figure } from "@/components/ui/figure";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import { useMoney } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { currencyFormSchema } from "@/libs/forms/currency";
import { createMoney } from "@/libs/money/money";
import { routes } from "@/libs/routes";

const COMMON_SYMBOLS = [
  "$",
  "€",
  "£",
  "¥",
  "₹",
  "₩",
  "₱",
  "₦",

  "R$",
  "CHF",
  "kr",
  "zł",
  "Rp",
];

export function CurrencyForm(): ReactNode {
  const { locale, commit } = useServices();
  const { symbol } = useMoney();
  const form = useForm({
    title: "Currency",
    href: routes.currency,
    schema: currencyFormSchema,
    needs: {},
    subject: ({ currencySymbol }) => currencySymbol,
    initial: { currencySymbol: symbol },
    eager: true,
  });
  const typed = form.values.currencySymbol.trim();
  const preview = createMoney(
    locale,
    form.errorOf("currencySymbol") ? symbol : typed,
  );

  return (
    <FormScreen form={form} onSave={(settings) => commit({ settings })}>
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
        placeholder="Up to 3 characters"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field("currencySymbol")}
      />
      <Field label="Common symbols">
        <HStack wrap role="radiogroup" aria-label="Common symbols">
          {COMMON_SYMBOLS.map((common) => (
            <Chip
              key={common}
              role="radio"
              label={common}
              chosen={common === typed}
              onPress={() => form.set({ currencySymbol: common })}
            />
          ))}
        </HStack>
      </Field>
      <Text type="caption" tone="muted">
        The symbol is used for every event. Amounts are not converted.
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

import type { ReactNode } from "react";
import { Chip } from "@/components/ui/chip";
import { Field, TextField } from "@/components/ui/field";
import { Figure } from "@/components/ui/figure";
import { FormScreen } from "@/components/ui/form-screen";
import { layout, Pile, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE } from "@/components/ui/tokens";
import { routes } from "@/hooks/routes";
import { useCommit } from "@/hooks/use-commit";
import { useForm } from "@/hooks/use-form";
import { useMoney } from "@/hooks/use-overview";
import { useServices } from "@/hooks/use-services";
import { currencyFormRules } from "@/libs/forms/settings";
import { createMoney } from "@/libs/money";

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
  const { locale } = useServices();
  const { symbol } = useMoney();
  const commit = useCommit();
  const form = useForm({
    title: "Currency",
    href: routes.currency,
    rules: currencyFormRules,
    initial: () => ({ currencySymbol: symbol }),
    eager: true,
  });
  const typed = form.values.currencySymbol.trim();
  const preview = createMoney(
    locale,
    form.errorOf("currencySymbol") ? symbol : typed,
  );

  return (
    <FormScreen form={form} onSave={(settings) => commit({ settings })}>
      <Pile accessible gap="hair" style={[layout.centred, useStyles().preview]}>
        <Text type="caption" tone="onHero">
          Preview
        </Text>
        <Figure type="heroFigure" tone="onHero">
          {preview.format(1234_50)}
        </Figure>
      </Pile>
      <TextField
        label="Currency symbol"
        placeholder="Up to 3 characters"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field("currencySymbol")}
      />
      <Field label="Common symbols">
        <Row wrap role="radiogroup" aria-label="Common symbols">
          {COMMON_SYMBOLS.map((common) => (
            <Chip
              key={common}
              role="radio"
              label={common}
              chosen={common === typed}
              onPress={() => form.set({ currencySymbol: common })}
            />
          ))}
        </Row>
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

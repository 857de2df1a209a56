import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { Strong } from "@/components/ui/text";
import { usePalette } from "@/components/ui/theme";
import { SIZE, SPACE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { useToday } from "@/hooks/app/use-today";
import { useMoney } from "@/hooks/data/use-overview";
import { overdueLabel, paidOf } from "@/libs/money/event-totals";
import { leftToday } from "@/libs/money/left-today";
import { routes } from "@/libs/routes";
import { spoken } from "@/libs/text/words";
import type { HeroProps } from "./hero-figures";

/** The lines under the summary, each only for an event that has a use for it. */
export function HeroFoot({ event, look }: HeroProps): ReactNode {
  const money = useMoney(event.currencySymbol);
  const today = useToday();
  const daily = leftToday(event, today, money);
  const overdue = overdueLabel(event, today);
  const paid = `${money.format(paidOf(event))} paid`;
  const toPay = money.format(event.toPayMinor);
  const room = useViewport().width - SPACE.gutter * 6;
  const { ink } = look;
  const strip = [styles.strip, { backgroundColor: usePalette()[look.foot] }];

  return (
    <>
      {daily && (
        <View accessible style={[strip, styles.slim]}>
          <Icon name="sun" size={16} tone={ink} />
          <Figure type="detail" tone={ink} room={room} lines={1}>
            <Strong>{daily.lead}</Strong>
            {daily.rest}
          </Figure>
        </View>
      )}
      {event.toPayMinor > 0 && (
        <Tappable
          aria-label={spoken(`To pay ${toPay}`, paid, overdue)}
          onPress={() => router.navigate(routes.toPay(event.id))}
          style={strip}
        >
          <Icon
            name={overdue ? "circle-alert" : "clock"}
            size={16}
            tone={ink}
          />
          <Figure
            type="detail"
            tone={ink}
            room={room}
            lines={1}
            style={layout.fill}
          >
            {paid} · <Strong>{toPay} to pay</Strong>
          </Figure>
          <Icon name="chevron-right" size={16} tone={ink} />
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: 6,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,

    outlineOffset: -SPACE.xs,
  },
  slim: { minHeight: SIZE.chip },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge, BADGE_ROOM } from "@/components/ui/badge";
import { Figure } from "@/components/ui/figure";
import { FittedText } from "@/components/ui/fitted-text";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { SPACE, type Tone } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { useToday } from "@/hooks/app/use-today";
import { useMoney } from "@/hooks/data/use-overview";
import {
  balanceOf,
  headline,
  HEADLINE_LABELS,
  headlineInFull,
  usedLabel,
} from "@/libs/money/balance";
import { overdueLabel } from "@/libs/money/event-totals";
import type { EventSummary } from "@/libs/repository";
import { COMPACT_HEIGHT } from "./use-collapse";

/** Red on blue cannot be read, so an event that is over has a card of its own. */
export const HERO_LOOKS = {
  usual: {
    ground: "hero",
    ink: "onHero",
    emphasis: "onHero",
    track: "heroTrack",
    badge: "heroBadge",
    foot: "heroFoot",
  },
  over: {
    ground: "dangerTint",
    ink: "text",
    emphasis: "danger",
    track: "dangerWash",
    badge: "dangerWash",
    foot: "dangerWash",
  },
} satisfies Record<string, Record<string, Tone>>;

export type HeroProps = {
  event: EventSummary;
  look: (typeof HERO_LOOKS)[keyof typeof HERO_LOOKS];
};

function useRoom(): number {
  return useViewport().width - (SPACE.gutter + SPACE.lg) * 2;
}

function UsedBadge({ event, look }: HeroProps): ReactNode {
  const used = usedLabel(balanceOf(event));
  return used && <Badge label={used} ground={look.badge} ink={look.ink} />;
}

export function HeroFigures({ event, look }: HeroProps): ReactNode {
  const money = useMoney(event.currencySymbol);
  const { short } = useViewport();
  const balance = balanceOf(event);
  const overdue = overdueLabel(event, useToday());
  const hasBudget = balance.standing !== "no-budget";
  // Large text keeps to these widths, so that a small phone still shows rows underneath.
  const room = useRoom();
  const label = { tone: look.ink, room: room / 3, lines: 1 };
  const stats = { "Total spent": event.spentMinor, Budget: event.budgetMinor };

  return (
    <View style={[styles.figures, short && styles.tight]}>
      <View accessible>
        <HStack spread wrap>
          <FittedText type="caption" {...label}>
            {HEADLINE_LABELS[balance.standing]}
          </FittedText>
          <HStack gap="xs">
            {overdue && <Badge label={overdue} ground="card" ink="danger" />}
            <UsedBadge event={event} look={look} />
          </HStack>
        </HStack>
        <Figure
          type={short ? "cardFigure" : "heroFigure"}
          tone={look.emphasis}
          room={room}
          lines={1}
        >
          {hasBudget
            ? headline(balance, money)
            : money.format(event.spentMinor)}
        </Figure>
      </View>
      {hasBudget ? (
        <>
          <ProgressBar
            label="Budget used"
            fraction={balance.fill}
            solid={balance.paidFill}
            tone={look.emphasis}
            track={look.track}
          />
          <HStack wrap gap="md" style={styles.stats}>
            {Object.entries(stats).map(([name, minor]) => (
              <VStack key={name} accessible gap="hair" style={styles.stat}>
                <FittedText type="caption" {...label}>
                  {name}
                </FittedText>
                <Figure
                  type="header"
                  tone={look.ink}
                  room={(room - SPACE.md) / 2}
                >
                  {money.format(minor)}
                </Figure>
              </VStack>
            ))}
          </HStack>
        </>
      ) : (
        <Text type="chip" tone={look.ink}>
          {headline(balance, money)}
        </Text>
      )}
    </View>
  );
}

/** The same, in one line. */
export function HeroLine({ event, look }: HeroProps): ReactNode {
  const money = useMoney(event.currencySymbol);
  const balance = balanceOf(event);
  return (
    <HStack accessible style={styles.line}>
      <Figure
        type="header"
        tone={look.emphasis}
        room={useRoom() - BADGE_ROOM * 2}
        lines={1}
        style={layout.fill}
      >
        {balance.standing === "no-budget"
          ? `${money.format(event.spentMinor)} spent`
          : headlineInFull(balance, money)}
      </Figure>
      <UsedBadge event={event} look={look} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.md, paddingVertical: 18, paddingHorizontal: SPACE.lg },
  tight: { gap: SPACE.sm, paddingVertical: 10 },
  stats: { rowGap: SPACE.sm },
  stat: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
  line: {
    position: "absolute",
    width: "100%",
    height: COMPACT_HEIGHT,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
});

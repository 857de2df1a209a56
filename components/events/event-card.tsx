import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Figure } from "@/components/ui/figure";
import { FittedText } from "@/components/ui/fitted-text";
import { Icon, IconTile } from "@/components/ui/icon";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Tappable } from "@/components/ui/tappable";
import { Strong, Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SIZE, SPACE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { useServices } from "@/hooks/app/use-services";
import { useReadAhead } from "@/hooks/data/use-expenses";
import { useMoney } from "@/hooks/data/use-overview";
import type { Day } from "@/libs/days";
import { describeEvent } from "@/libs/events/describe";
import {
  balanceOf,
  headline,
  headlineInFull,
  usedLabel,
} from "@/libs/money/balance";
import { overdueLabel } from "@/libs/money/event-totals";
import { leftToday } from "@/libs/money/left-today";
import type { EventSummary } from "@/libs/repository";
import { routes } from "@/libs/routes";
import { dotted, spoken } from "@/libs/text/words";
import { CardNote } from "./card-note";
import { EVENT_ICONS } from "./event-icons";

const TONES = { within: "text", over: "danger", "no-budget": "muted" } as const;

const ROOMY_WIDTH = 360;

function Stat({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <Figure type="caption" tone="muted">
      {label} <Strong tone="text">{amount}</Strong>
    </Figure>
  );
}

export const EventCard = memo(function EventCard({
  event,
  today,
}: {
  event: EventSummary;
  today: Day;
}): ReactNode {
  const styles = useStyles();
  const money = useMoney(event.currencySymbol);
  useReadAhead(event);
  const words = describeEvent(event, useServices().dayNames, today);
  const about = dotted(words.type, words.progress ?? words.dates);
  const daily = leftToday(event, today, money);
  const toPay =
    event.toPayMinor > 0 && `${money.format(event.toPayMinor)} to pay`;
  const overdue = overdueLabel(event, today);
  const balance = balanceOf(event);
  const used = usedLabel(balance);
  const spent = money.format(event.spentMinor);
  const budget = used && money.format(event.budgetMinor);

  // A narrow card has room for the name or for the word, and the name matters more.
  const { width, fontScale } = useViewport();
  const roomy = width >= ROOMY_WIDTH * fontScale;
  const addSize = { width: roomy ? 104 : SIZE.touch };

  return (
    <View>
      <Tappable
        aria-label={spoken(
          event.name,
          about,
          headlineInFull(balance, money),
          used,
          `Spent ${spent}`,
          budget && `Budget ${budget}`,
          daily?.brief,
          toPay,
          overdue,
        )}
        onPress={() => router.navigate(routes.event(event.id))}
        style={styles.card}
      >
        <HStack gap="md">
          <IconTile name={EVENT_ICONS[event.type]} />
          <VStack fill gap="hair">
            <Text type="header">{event.name}</Text>
            {about !== "" && (
              <Text type="caption" tone="muted">
                {about}
              </Text>
            )}
          </VStack>
          <View style={addSize} />
        </HStack>
        <VStack>
          <HStack spread wrap>
            <Figure
              type={used ? "cardFigure" : "header"}
              tone={TONES[balance.standing]}
            >
              {headline(balance, money)}
              {balance.standing === "within" && (
                <Text tone="muted"> remaining</Text>
              )}
            </Figure>
            {used && (
              <Text type="caption" tone="muted">
                {used}
              </Text>
            )}
          </HStack>
          <ProgressBar
            key={event.id}
            label="Budget used"
            fraction={balance.fill}
            solid={balance.paidFill}
            tone={balance.standing === "over" ? "danger" : "accent"}
          />
          <HStack spread wrap>
            <Stat label="Spent" amount={spent} />
            {budget && <Stat label="Budget" amount={budget} />}
          </HStack>
        </VStack>
        {daily && (
          <CardNote icon="sun" text={daily.brief} alarming={daily.over} />
        )}
        {toPay && <CardNote icon="clock" text={toPay} warning={overdue} />}
      </Tappable>
      {/* Beside the card and not inside it, where a screen reader could not reach it. */}
      <Tappable
        aria-label={`New expense for ${event.name}`}
        onPress={() => router.navigate(routes.expenseForm(event.id))}
        style={[styles.add, addSize]}
      >
        <HStack gap="xs" style={[layout.centred, styles.addFace]}>
          <Icon name="plus" size={16} tone="accent" />
          {roomy && (
            <FittedText type="chip" tone="accent" room={68}>
              Expense
            </FittedText>
          )}
        </HStack>
      </Tappable>
    </View>
  );
});

const useStyles = themed(({ card, accentTint }) => ({
  add: {
    position: "absolute",
    top: 14,
    right: SPACE.gutter,
    paddingVertical: (SIZE.touch - SIZE.chip) / 2,
  },
  addFace: {
    height: SIZE.chip,
    borderRadius: RADIUS.pill,
    backgroundColor: accentTint,
  },
  card: {
    gap: SPACE.md,
    marginBottom: SPACE.md,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: card,
  },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { Figure } from "@/components/ui/figure";
import { FittedText } from "@/components/ui/fitted-text";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE, type Tone } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { useMoney } from "@/hooks/data/use-overview";
import {
  balanceOf,
  headline,
  HEADLINE_LABELS,
  headlineInFull,
  usedLabel,
} from "@/libs/money/balance";
import { useOpenEvent } from "./event-context";
import { COMPACT_HEIGHT, useRising } from "./use-collapse";

function Stat({
  label,
  amount,
  tone,
}: {
  label: string;
  amount: string;
  tone: Tone;
}): ReactNode {
  return (
    <VStack accessible gap="hair" style={useStyles().stat}>
      <Text type="caption" tone={tone}>
        {label}
      </Text>
      <Figure type="header" tone={tone}>
        {amount}
      </Figure>
    </VStack>
  );
}

/** The event's summary. Once `compact`, one line takes the place of the rest. */
export function HeroCard({ compact }: { compact: boolean }): ReactNode {
  const { event, collapse } = useOpenEvent();
  const room = useViewport().width - (SPACE.gutter + SPACE.lg) * 2;
  const money = useMoney(event.currencySymbol);
  const styles = useStyles();

  const balance = balanceOf(event);
  const used = usedLabel(balance);
  const spent = money.format(event.spentMinor);
  const over = balance.standing === "over";
  const ink = over ? "text" : "onHero";
  const emphasis = over ? "danger" : "onHero";

  const rising = useRising(collapse);
  const fading = useAnimatedStyle(
    () => ({ opacity: withTiming(compact ? 0 : 1, { duration: 120 }) }),
    [compact],
  );

  const badge = used && (
    <View style={[styles.badge, over && styles.overBadge]}>
      <FittedText type="badge" tone={ink} room={BADGE_ROOM}>
        {used}
      </FittedText>
    </View>
  );

  return (
    // The card slides up inside a frame of its own shape, which keeps its top corners round.
    <View role="region" aria-label="Summary" style={styles.frame}>
      <Animated.View style={[styles.card, over && styles.overCard, rising]}>
        <Animated.View
          aria-hidden={compact}
          onLayout={collapse.onHeroLayout}
          style={[styles.full, fading]}
        >
          <View accessible>
            <HStack spread wrap>
              <Text type="caption" tone={ink}>
                {HEADLINE_LABELS[balance.standing]}
              </Text>
              {badge}
            </HStack>
            <Figure type="heroFigure" tone={emphasis} room={room} lines={1}>
              {used ? headline(balance, money) : spent}
            </Figure>
          </View>
          {used ? (
            <>
              <ProgressBar
                label="Budget used"
                fraction={balance.fill}
                tone={emphasis}
                track={over ? "dangerTint" : "heroTrack"}
              />
              <HStack wrap gap="md" style={styles.stats}>
                <Stat label="Total spent" amount={spent} tone={ink} />
                <Stat
                  label="Budget"
                  amount={money.format(event.budgetMinor)}
                  tone={ink}
                />
              </HStack>
            </>
          ) : (
            <Text type="chip" tone={ink}>
              {headline(balance, money)}
            </Text>
          )}
        </Animated.View>
      </Animated.View>
      {compact && (
        <HStack accessible style={styles.line}>
          <Figure
            type="header"
            tone={emphasis}
            room={room - BADGE_ROOM * 2}
            lines={1}
            style={layout.fill}
          >
            {used ? headlineInFull(balance, money) : `${spent} spent`}
          </Figure>
          {badge}
        </HStack>
      )}
    </View>
  );
}

/** For each of its two words. */
const BADGE_ROOM = 40;

const useStyles = themed(({ hero, heroBadge, dangerTint, danger }) => ({
  frame: {
    borderRadius: RADIUS.hero,
    overflow: "hidden",
    pointerEvents: "none",
  },
  card: { borderRadius: RADIUS.hero, backgroundColor: hero },
  // Red on blue cannot be read.
  overCard: { backgroundColor: dangerTint },
  full: { gap: SPACE.md, paddingVertical: 18, paddingHorizontal: SPACE.lg },
  stats: { rowGap: SPACE.sm },
  stat: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
  line: {
    position: "absolute",
    width: "100%",
    height: COMPACT_HEIGHT,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: heroBadge,
  },
  overBadge: { backgroundColor: `${danger}26` },
}));

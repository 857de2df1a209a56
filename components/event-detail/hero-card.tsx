import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { Figure } from "@/components/ui/figure";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE, type Tone } from "@/components/ui/tokens";
import { useMoney } from "@/hooks/data/use-overview";
import {
  balanceOf,
  headline,
  headlineInFull,
  usedLabel,
} from "@/libs/money/balance";
import { useOpenEvent } from "./event-context";
import { COMPACT_HEIGHT } from "./use-collapse";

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
    <VStack accessible fill gap="hair">
      <Figure type="caption" tone={tone}>
        {label}
      </Figure>
      <Figure type="header" tone={tone}>
        {amount}
      </Figure>
    </VStack>
  );
}

/** The event's summary. Once `compact`, one line takes the place of the rest. */
export function HeroCard({ compact }: { compact: boolean }): ReactNode {
  const { event, collapse } = useOpenEvent();
  const { shrunk, range, onHeroLayout } = collapse;
  const money = useMoney();
  const styles = useStyles();

  const balance = balanceOf(event);
  const used = usedLabel(balance);
  const spent = money.format(event.spentMinor);
  const over = balance.standing === "over";
  const ink = over ? "text" : "onHero";
  const emphasis = over ? "danger" : "onHero";

  const height = useAnimatedStyle(
    () => ({ height: COMPACT_HEIGHT + range - shrunk.get() }),
    [range],
  );
  const fading = useAnimatedStyle(
    () => ({ opacity: withTiming(compact ? 0 : 1, { duration: 120 }) }),
    [compact],
  );

  const badge = used && (
    <View style={[styles.badge, over && styles.overBadge]}>
      <Figure type="badge" tone={ink}>
        {used}
      </Figure>
    </View>
  );

  return (
    <Animated.View
      role="region"
      aria-label="Summary"
      style={[styles.card, over && styles.overCard, height]}
    >
      <Animated.View
        aria-hidden={compact}
        onLayout={onHeroLayout}
        style={[styles.full, fading]}
      >
        <View accessible>
          <HStack spread wrap>
            <Text type="caption" tone={ink}>
              {used ? "Remaining" : "Total spent"}
            </Text>
            {badge}
          </HStack>
          <Figure type="heroFigure" tone={emphasis}>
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
            <HStack gap="md">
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
      {compact && (
        <HStack accessible style={styles.line}>
          <Figure type="header" tone={emphasis} style={layout.fill}>
            {used ? headlineInFull(balance, money) : `${spent} spent`}
          </Figure>
          {badge}
        </HStack>
      )}
    </Animated.View>
  );
}

const useStyles = themed(({ hero, heroBadge, dangerTint, danger }) => ({
  card: {
    borderRadius: RADIUS.hero,
    backgroundColor: hero,
    overflow: "hidden",
  },
  // Red on blue cannot be read.
  overCard: { backgroundColor: dangerTint },
  full: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    gap: SPACE.md,
    paddingVertical: 18,
    paddingHorizontal: SPACE.lg,
  },
  line: { flex: 1, paddingLeft: SPACE.lg, paddingRight: SPACE.md },
  badge: {
    maxWidth: "36%",
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: heroBadge,
  },
  overBadge: { backgroundColor: `${danger}26` },
}));

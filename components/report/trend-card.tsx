import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { HStack, VStack } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/components/ui/theme";
import { SPACE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import type { Money } from "@/libs/money/money";
import type { Expense } from "@/libs/records";
import {
  runningTotals,
  trendShape,
  type TrendPoint,
} from "@/libs/report/trend";
import { spoken } from "@/libs/text/words";

const HEIGHT = 116;
/** The dot at the end, for which the chart leaves room on every side. */
const DOT = 4;
const DASHES = "4 4";

type Props = {
  expenses: readonly Expense[];
  budgetMinor: number;
  money: Money;
};

/** The running total against the budget. It shows once there are two days of spending. */
export function TrendCard({ expenses, budgetMinor, money }: Props): ReactNode {
  const { dayNames } = useServices();
  const palette = usePalette();
  const today = useToday();
  const width = useViewport().width - SPACE.gutter * 4 - DOT * 2;
  const points = runningTotals(expenses);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;

  const shape = trendShape(points, budgetMinor, { width, height: HEIGHT });
  const budget = budgetMinor > 0 && `Budget ${money.format(budgetMinor)}`;
  const tone = budget && last.totalMinor > budgetMinor ? "danger" : "accent";
  const passed =
    budget && points.find(({ totalMinor }) => totalMinor > budgetMinor);
  const reading = ({ day, totalMinor }: TrendPoint): string =>
    `${money.format(totalMinor)} on ${dayNames.plain(day)}`;
  const summary = spoken(
    `Spending over time, from ${reading(first)} to ${reading(last)}`,
    budget,
    passed && `passed on ${dayNames.plain(passed.day)}`,
  );

  return (
    <Card>
      <Text role="heading" type="strong">
        Spending over time
      </Text>
      <VStack accessible role="img" aria-label={summary} gap="xs">
        {budget && (
          <HStack>
            <Svg width={20} height={2}>
              <Path
                d="M0 1H20"
                stroke={palette.muted}
                strokeDasharray={DASHES}
              />
            </Svg>
            <Figure type="small" tone="muted">
              {budget}
            </Figure>
          </HStack>
        )}
        <Svg
          width={width + DOT * 2}
          height={HEIGHT + DOT * 2}
          viewBox={`-${DOT} -${DOT} ${width + DOT * 2} ${HEIGHT + DOT * 2}`}
        >
          <Path d={shape.area} fill={palette[`${tone}Tint`]} />
          {budget && (
            <Path
              d={`M0 ${shape.budgetY}H${width}`}
              stroke={palette.muted}
              strokeDasharray={DASHES}
            />
          )}
          <Path
            d={shape.line}
            fill="none"
            stroke={palette[tone]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle
            cx={shape.end.x}
            cy={shape.end.y}
            r={DOT}
            fill={palette[tone]}
          />
        </Svg>
        <HStack spread wrap>
          {[first, last].map(({ day }) => (
            <Text key={day} type="small" tone="muted">
              {dayNames.brief(day, today)}
            </Text>
          ))}
        </HStack>
      </VStack>
    </Card>
  );
}

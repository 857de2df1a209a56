import type { Day } from "../days";
import { progressOf } from "../events/schedule";
import type { BudgetEvent } from "../records";
import { balanceOf, type Leftover } from "./balance";
import { smallestUnitOf } from "./currencies";
import type { Totals } from "./event-totals";
import type { Money } from "./money";

/** "¥11,720 left today" and " of ¥15,000", or "$6.67 over" and " today's $33.33". */
type LeftToday = Leftover & {
  /** The shortest that makes sense alone. */
  brief: string;
};

/** Shares what remained this morning evenly among the days that are left. Null if that comes to nothing. */
export function leftToday(
  event: BudgetEvent & Totals,
  today: Day,
  money: Money,
): LeftToday | null {
  const progress = progressOf(event, today);
  if (!progress || event.budgetMinor === 0) return null;

  const spentToday = event.spentByDay[today] ?? 0;
  const daysLeft = progress.days - progress.day + 1;
  const unit = smallestUnitOf(event.currencySymbol);
  const available = balanceOf(event).remainingMinor + spentToday;
  const allowance = Math.floor(available / (daysLeft * unit)) * unit;
  if (allowance <= 0) return null;

  const over = spentToday > allowance;
  const gap = money.format(Math.abs(allowance - spentToday));
  const lead = over ? `${gap} over` : `${gap} left today`;
  const rest = ` ${over ? "today's" : "of"} ${money.format(allowance)}`;
  return { over, lead, rest, brief: over ? lead + rest : lead };
}

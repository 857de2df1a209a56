import { sumBy } from "../collections";
import type { Day } from "../days";
import { spanOf, type Schedule } from "../events/schedule";
import { formatCount } from "../text/words";
import { isOverdue, netOf, owedOn, type Charge } from "./totals";

/** An event's figures. None depends on what day it is, so none goes stale at midnight. */
export type Totals = {
  expenseCount: number;
  spentMinor: number;
  toPayMinor: number;
  /** For the days that an event of several days lasts. Days of nothing are absent. */
  spentByDay: Record<Day, number>;
  /** How many unpaid expenses are due on each day. */
  dueByDay: Record<Day, number>;
};

export const NO_TOTALS: Totals = {
  expenseCount: 0,
  spentMinor: 0,
  toPayMinor: 0,
  spentByDay: {},
  dueByDay: {},
};

function addOn(byDay: Record<Day, number>, day: Day, amount: number): void {
  byDay[day] = (byDay[day] ?? 0) + amount;
  if (byDay[day] === 0) delete byDay[day];
}

/** An event as it would be without some expenses, and with others. `db/overview.ts` has the same sums in SQL. */
export function withCharges<Event extends Schedule & Totals>(
  event: Event,
  {
    removed = [],
    added,
  }: { removed?: readonly Charge[]; added: readonly Charge[] },
): Event {
  const next = {
    ...event,
    spentByDay: { ...event.spentByDay },
    dueByDay: { ...event.dueByDay },
  };
  const span = spanOf(event);

  function count(charge: Charge, sign: 1 | -1): void {
    const { date, dueDate } = charge;
    next.expenseCount += sign;
    next.spentMinor += sign * netOf(charge);
    next.toPayMinor += sign * owedOn(charge);
    if (dueDate && owedOn(charge) > 0) addOn(next.dueByDay, dueDate, sign);
    if (span && date >= span.first && date <= span.last) {
      addOn(next.spentByDay, date, sign * netOf(charge));
    }
  }
  for (const charge of removed) count(charge, -1);
  for (const charge of added) count(charge, 1);
  return next;
}

export function paidOf({ spentMinor, toPayMinor }: Totals): number {
  return spentMinor - toPayMinor;
}

/** "1 overdue", or null if nothing is. */
export function overdueLabel({ dueByDay }: Totals, today: Day): string | null {
  const count = sumBy(Object.entries(dueByDay), ([day, due]) =>
    isOverdue(day, today) ? due : 0,
  );
  return count > 0 ? `${formatCount(count)} overdue` : null;
}

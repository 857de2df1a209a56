import type { ReactNode } from "react";
import { Figure } from "@/components/ui/figure";
import { Strong } from "@/components/ui/text";
import { useMoney } from "@/hooks/data/use-overview";
import type { Day } from "@/libs/days";
import { balanceOf } from "@/libs/money/balance";
import { leftToday } from "@/libs/money/left-today";
import type { EventSummary } from "@/libs/repository";

const OUTCOMES = {
  within: "Leaves",
  over: "Over by",
  "no-budget": "Total spent",
};

/** What the event would be left with, once the expense in the form is saved. */
export function Outcome({
  event,
  today,
}: {
  event: EventSummary;
  today: Day;
}): ReactNode {
  const money = useMoney(event.currencySymbol);
  const { standing, remainingMinor } = balanceOf(event);
  const over = standing === "over";
  const daily = leftToday(event, today, money);

  return (
    <>
      <Figure type="caption" tone={over ? "danger" : "muted"}>
        {OUTCOMES[standing]}{" "}
        <Strong tone={over ? "danger" : "text"}>
          {money.format(
            standing === "within" ? remainingMinor : -remainingMinor,
          )}
        </Strong>
      </Figure>
      {daily && (
        <Figure type="caption" tone={daily.over ? "danger" : "muted"}>
          <Strong tone={daily.over ? "danger" : "text"}>{daily.lead}</Strong>
          {daily.rest}
        </Figure>
      )}
    </>
  );
}

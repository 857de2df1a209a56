import { useState, type ReactNode } from "react";
import { Sheet } from "@/components/overlays/overlay";
import { TextButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list";
import { useServices } from "@/hooks/app/use-services";
import { useEvents } from "@/hooks/data/use-overview";
import { balanceOf, headlineInFull } from "@/libs/money/balance";
import { createMoney } from "@/libs/money/money";
import type { BudgetEvent } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";
import { dotted } from "@/libs/text/words";
import { EVENT_ICONS } from "./event-icons";

const PAGE = 30;

type Props = {
  title: string;
  /** The event that an amount was typed for. */
  from: BudgetEvent;
  /** With none, it lists every event but `from`. */
  chosenId?: string;
  onChoose(event: EventSummary): void;
  onClose(): void;
};

export function EventChooser({
  title,
  from,
  chosenId,
  onChoose,
  onClose,
}: Props): ReactNode {
  const { locale } = useServices();
  const events = useEvents().filter(
    ({ id }) => chosenId !== undefined || id !== from.id,
  );
  const [length, setLength] = useState(PAGE);

  function hintFor(event: EventSummary): string {
    const money = createMoney(locale, event.currencySymbol);
    return dotted(
      headlineInFull(balanceOf(event), money),
      event.currencySymbol !== from.currencySymbol &&
        "The amount is not converted",
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {events.slice(0, length).map((event) => (
        <ListRow
          key={event.id}
          icon={EVENT_ICONS[event.type]}
          label={event.name}
          hint={hintFor(event)}
          trail={event.id === chosenId && <Icon name="check" tone="accent" />}
          onPress={() => {
            onClose();
            onChoose(event);
          }}
        />
      ))}
      {events.length > length && (
        <TextButton label="More" onPress={() => setLength(length + PAGE)} />
      )}
    </Sheet>
  );
}

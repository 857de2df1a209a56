import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { EventChooser } from "@/components/events/event-chooser";
import { useTitleRoom } from "@/components/screen/modal-screen";
import { FittedText } from "@/components/ui/fitted-text";
import { Icon } from "@/components/ui/icon";
import { Tappable } from "@/components/ui/tappable";
import { SIZE, SPACE } from "@/components/ui/tokens";
import type { BudgetEvent } from "@/libs/records";

type Props = {
  event: BudgetEvent;
  from: BudgetEvent;
  onChange(eventId: string): void;
};

/** Names the form's event under its title, and leads to the choice of another. */
export function EventLink({ event, from, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`Event: ${event.name}`}
        onPress={() => setChoosing(true)}
        style={styles.link}
      >
        <FittedText
          type="caption"
          tone="accent"
          room={useTitleRoom() - SPACE.gutter}
          lines={1}
          centred
        >
          {event.name}
        </FittedText>
        <Icon name="chevron-down" size={14} tone="accent" />
      </Tappable>
      {choosing && (
        <EventChooser
          title="Event"
          from={from}
          chosenId={event.id}
          onChoose={({ id }) => onChange(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // It reaches up over the title, to be as tall as a thumb.
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.hair,
    minHeight: SIZE.touch,
    marginTop: -SPACE.xl,
    paddingTop: SPACE.xl,
  },
});

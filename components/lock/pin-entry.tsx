import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";
import { Announcement } from "@/components/ui/announcement";
import { FailureNote } from "@/components/ui/failure-note";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { SPACE, type Tone } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import { useTask } from "@/hooks/app/use-task";
import { PIN_LENGTH } from "@/libs/lock/pin-hash";
import { NumberPad } from "./number-pad";
import { PinDots } from "./pin-dots";

export type PinEntryProps = {
  prompt: string;
  /** Stands under the dots. */
  status?: ReactNode;
  disabled?: boolean;
  keyTone?: Tone;
  above?: ReactNode;
  below?: ReactNode;
  /** Hears when an entry is being checked or stored, which cannot be cancelled. */
  onBusyChange?(busy: boolean): void;
  /** Gets the PIN on its sixth digit, and resolves to whether it is accepted. */
  onEnter(pin: string): Promise<boolean>;
};

export function PinEntry({
  prompt,
  status,
  disabled = false,
  keyTone = "field",
  above,
  below,
  onBusyChange,
  onEnter,
}: PinEntryProps): ReactNode {
  const { haptics } = useServices();
  const task = useTask();
  const [digits, setDigits] = useState("");
  const [refusals, setRefusals] = useState(0);
  // Quick thumbs can press two keys before one render.
  const latest = useRef(digits);
  useLayoutEffect(() => onBusyChange?.(task.busy), [onBusyChange, task.busy]);

  function show(next: string): void {
    latest.current = next;
    setDigits(next);
  }

  async function submit(): Promise<void> {
    if (await onEnter(latest.current).finally(() => show(""))) return;
    haptics.refuse();
    setRefusals((count) => count + 1);
  }

  function change(next: string): void {
    if (disabled || latest.current.length === PIN_LENGTH) return;
    show(next.replace(/\D/g, ""));
    if (latest.current.length === PIN_LENGTH) task.run(submit);
  }

  function press(key: string): void {
    if (key === "Backspace") change(latest.current.slice(0, -1));
    else if (/^\d$/.test(key)) change(latest.current + key);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={layout.grow}
    >
      <View
        tabIndex={-1}
        onKeyDown={({ nativeEvent }) => press(nativeEvent.key)}
        style={[layout.centred, layout.noOutline, styles.entry]}
      >
        {/* On a phone, only a text input hears a hardware keyboard. */}
        <TextInput
          aria-hidden
          tabIndex={-1}
          autoFocus
          secureTextEntry
          caretHidden
          contextMenuHidden
          showSoftInputOnFocus={false}
          autoComplete="off"
          importantForAutofill="no"
          maxLength={PIN_LENGTH}
          blurOnSubmit={false}
          value={digits}
          onChangeText={change}
          style={styles.unseen}
        />
        {above}
        <Text role="heading" type="title" centred>
          {prompt}
        </Text>
        <PinDots count={digits.length} refusals={refusals} />
        <View style={styles.status}>
          {task.failure ? <FailureNote failure={task.failure} /> : status}
        </View>
        <NumberPad
          disabled={disabled}
          keyTone={keyTone}
          onDigit={press}
          onDelete={() => press("Backspace")}
        />
        {below}
      </View>
    </ScrollView>
  );
}

export function PinWarning({ children }: { children: string }): ReactNode {
  return (
    <Announcement role="alert" type="chip" tone="danger" centred>
      {children}
    </Announcement>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexGrow: 1,
    gap: SPACE.gutter,
    padding: SPACE.gutter,
  },
  unseen: { position: "absolute", top: 0, width: 1, height: 1, opacity: 0 },
  status: { alignSelf: "stretch", minHeight: SPACE.lg },
});

import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "@/components/ui/text";
import { usePinCheck } from "@/hooks/lock/use-pin-check";
import { counted } from "@/libs/text/words";
import { PinEntry, PinWarning, type PinEntryProps } from "./pin-entry";

type Props = Omit<PinEntryProps, "onEnter" | "status" | "disabled"> & {
  onPass(): Promise<void> | void;
};

/** Asks for the current PIN. Wrong entries count toward one lockout, wherever they are made. */
export function PinChallenge({ onPass, ...entry }: Props): ReactNode {
  const { attempt, attemptsLeft, secondsLeft } = usePinCheck();
  const lockedOut = secondsLeft > 0;
  // Spoken once, and not at every tick.
  useEffect(() => {
    if (lockedOut) {
      AccessibilityInfo.announceForAccessibility("Too many attempts");
    }
  }, [lockedOut]);

  async function check(pin: string): Promise<boolean> {
    const right = await attempt(pin);
    if (right) await onPass();
    return right;
  }

  const status = lockedOut ? (
    <Text role="timer" type="chip" tone="danger" centred>
      Too many attempts. Try again in {secondsLeft} s
    </Text>
  ) : (
    attemptsLeft !== null && (
      <PinWarning>{`Wrong PIN. ${counted(attemptsLeft, "attempt")} left`}</PinWarning>
    )
  );

  return (
    <PinEntry {...entry} status={status} disabled={lockedOut} onEnter={check} />
  );
}

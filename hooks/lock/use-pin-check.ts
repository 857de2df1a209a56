import { useEffect, useState } from "react";
import { useServices } from "../app/use-services";

const TICK_MS = 250;

export type PinCheck = {
  attempt(pin: string): Promise<boolean>;
  /** Counts down during a lockout, and is otherwise 0. */
  secondsLeft: number;
  /** Null unless the last entry was wrong. */
  attemptsLeft: number | null;
};

export function usePinCheck(): PinCheck {
  const { guard } = useServices();
  const [lockoutMs, setLockoutMs] = useState(() => guard.lockoutMs());
  const [attemptsLeft, setAttemptsLeft] = useState<number | null>(null);
  const lockedOut = lockoutMs > 0;

  useEffect(() => {
    if (!lockedOut) return;
    const timer = setInterval(() => setLockoutMs(guard.lockoutMs()), TICK_MS);
    return () => clearInterval(timer);
  }, [lockedOut, guard]);

  async function attempt(pin: string): Promise<boolean> {
    const right = await guard.attempt(pin);
    const lockout = guard.lockoutMs();
    setLockoutMs(lockout);
    setAttemptsLeft(right || lockout > 0 ? null : guard.attemptsLeft());
    return right;
  }

  return { attempt, attemptsLeft, secondsLeft: Math.ceil(lockoutMs / 1000) };
}

import type { Clock, Hasher, LogError } from "../ports";
import type { LockSettings } from "../records";
import type { Repository } from "../repository";
import { pinMatches } from "./pin-hash";

const MAX_ATTEMPTS = 5;
const LOCKOUT_MS = 30_000;
const MAX_AWAY_MS = 60_000;

/** Decides who gets in, and when the app locks. */
export interface Guard {
  /** Resolves to whether the PIN is right. During a lockout no PIN is. */
  attempt(pin: string): Promise<boolean>;
  attemptsLeft(): number;
  /** How much of the lockout remains, or 0. */
  lockoutMs(): number;
  /** Call when the app goes to the background. */
  leave(): void;
  /** Call when it returns. Says whether it must lock. */
  comeBack(): boolean;
  /** How often the app has been away long enough to lock, with or without a PIN. */
  longAbsences(): number;
  /** Takes in settings that another write has stored, such as a new PIN. */
  adopt(stored: Partial<LockSettings>): void;
}

type GuardNeeds = {
  repository: Pick<Repository, "write">;
  clock: Clock;
  hasher: Hasher;
  logError: LogError;
};

export function createGuard(
  { repository, clock, hasher, logError }: GuardNeeds,
  stored: LockSettings,
): Guard {
  // Memory is the authority and storage its copy, so that a full disk neither
  // locks the owner out nor skips the lock.
  const state = { ...stored };
  // A launch always locks, so an absence from before it does not count.
  let leftAt: Date | null = null;
  let longAbsences = 0;
  let mostLockoutMs = LOCKOUT_MS;

  async function remember(settings: Partial<LockSettings>): Promise<void> {
    Object.assign(state, settings);
    await repository.write({ settings }).catch(logError);
  }

  function fromNow(milliseconds: number): string {
    return new Date(clock.now().getTime() + milliseconds).toISOString();
  }

  function lockoutMs(): number {
    if (state.lockUntil === null) return 0;
    const left = Math.max(
      0,
      Date.parse(state.lockUntil) - clock.now().getTime(),
    );
    // A clock that is set back can neither revive a lockout nor lengthen it.
    if (left === 0) void remember({ lockUntil: null });
    else if (left > mostLockoutMs) {
      void remember({ lockUntil: fromNow(mostLockoutMs) });
    }
    mostLockoutMs = Math.min(left, mostLockoutMs);
    return mostLockoutMs;
  }

  function countFailure(): Promise<void> {
    const failedAttempts = state.failedAttempts + 1;
    if (failedAttempts < MAX_ATTEMPTS) return remember({ failedAttempts });
    mostLockoutMs = LOCKOUT_MS;
    return remember({ failedAttempts: 0, lockUntil: fromNow(LOCKOUT_MS) });
  }

  return {
    lockoutMs,
    attemptsLeft: () => MAX_ATTEMPTS - state.failedAttempts,

    async attempt(pin) {
      const { pinHash, pinSalt } = state;
      if (pinHash === null || pinSalt === null || lockoutMs() > 0) return false;
      // Counted as wrong until proved right, so that closing the app wins no free guess.
      await countFailure();
      const right = await pinMatches(hasher, pin, { pinHash, pinSalt });
      if (right) await remember({ failedAttempts: 0, lockUntil: null });
      return right;
    },

    // Noted even with no PIN, since one may be on its way to storage.
    leave() {
      leftAt ??= clock.now();
      if (state.pinHash !== null) {
        void remember({ lastBackgroundAt: leftAt.toISOString() });
      }
    },

    comeBack() {
      if (leftAt === null) return false;
      const awayMs = clock.now().getTime() - leftAt.getTime();
      leftAt = null;
      if (state.lastBackgroundAt) void remember({ lastBackgroundAt: null });
      if (awayMs >= 0 && awayMs < MAX_AWAY_MS) return false;
      longAbsences += 1;
      return state.pinHash !== null;
    },

    longAbsences: () => longAbsences,

    adopt(settings) {
      Object.assign(state, settings);
    },
  };
}

import { AppError, rootCause } from "@/libs/errors";

/** Writes to the system's log. Only the root cause, since Drizzle's wrapper quotes the values being saved. */
export function logError(error: unknown): void {
  const cause = rootCause(error);
  // eslint-disable-next-line no-console -- The one place that may.
  if (!(cause instanceof AppError)) console.warn(cause);
}

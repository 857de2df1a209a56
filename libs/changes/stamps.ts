import { stampAfter, type Instant } from "../instants";

type Stamps = { createdAt: Instant; updatedAt: Instant };

/** The stamps of a new record, or of an edit to `previous`. */
export function stampsFor(previous: Stamps | undefined, now: Date): Stamps {
  return previous
    ? {
        createdAt: previous.createdAt,
        updatedAt: stampAfter(previous.updatedAt, now),
      }
    : { createdAt: now.toISOString(), updatedAt: now.toISOString() };
}

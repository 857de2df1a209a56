/**
 * A moment as `Date.toISOString` writes it. Every stored instant has this one
 * spelling, so instants compare correctly as strings, in SQL too.
 */
export type Instant = string;

const LAST_MILLISECOND = Date.parse("9999-12-31T23:59:59.999Z");

/** The stamp for a change: later than the last one, even on a clock that runs behind. */
export function stampAfter(last: Instant, now: Date): Instant {
  const next = Math.max(now.getTime(), Date.parse(last) + 1);
  return new Date(Math.min(next, LAST_MILLISECOND)).toISOString();
}

/** Of none, the empty text, which comes before every instant. */
export function latest(instants: readonly Instant[]): Instant {
  return instants.reduce((a, b) => (b > a ? b : a), "");
}

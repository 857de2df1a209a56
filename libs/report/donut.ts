import { sumBy } from "../collections";
import type { Slice } from "./breakdown";

/** The ring's measures, in the units of a square SVG view box. */
export const DONUT = { size: 200, radius: 87, thickness: 26 } as const;

// Fractions of a full turn.
const GAP = 0.005;
const SLIVER = 0.01;

/** Lighter than the grey of Uncategorised. */
const SLIVERS_COLOUR = "#C4C4CC";

export type Arc = { key: string; colour: string; path: string };

function point(turn: number): string {
  const centre = DONUT.size / 2;
  const x = centre + DONUT.radius * Math.sin(turn * 2 * Math.PI);
  const y = centre - DONUT.radius * Math.cos(turn * 2 * Math.PI);
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}

/** Drawn in two halves, because one SVG arc cannot make a full circle. */
export function arcPath(from: number, to: number): string {
  const arc = `A${DONUT.radius} ${DONUT.radius} 0 0 1`;
  return `M${point(from)}${arc} ${point((from + to) / 2)}${arc} ${point(to)}`;
}

/** A path to stroke for each slice, true to size and clockwise from the top. Slivers share one arc. */
export function arcsOf(slices: readonly Slice[]): Arc[] {
  const drawn = slices.filter(({ share }) => share !== null);
  const total = sumBy(drawn, ({ amountMinor }) => amountMinor);
  const parts = drawn.map(({ category, amountMinor }) => ({
    key: String(category.id),
    colour: category.colour,
    sweep: amountMinor / total,
  }));
  const slivers = parts.filter(({ sweep }) => sweep < SLIVER);
  if (slivers.length > 1) {
    const sweep = sumBy(slivers, (sliver) => sliver.sweep);
    parts.splice(-slivers.length, slivers.length, {
      key: "slivers",
      colour: SLIVERS_COLOUR,
      sweep,
    });
  }

  let turn = 0;
  return parts.map(({ sweep, ...arc }) => {
    const margin = parts.length > 1 ? Math.min(GAP / 2, sweep / 4) : 0;
    const from = turn;
    turn += sweep;
    return { ...arc, path: arcPath(from + margin, turn - margin) };
  });
}

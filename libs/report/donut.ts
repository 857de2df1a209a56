import { sumBy } from "../collections";
import type { Slice } from "./breakdown";

/** The ring's measures, in the units of a square SVG view box. */
export const DONUT = { size: 200, radius: 87, thickness: 26 } as const;

// Fractions of a full turn.
const GAP = 0.005;
const LEAST_SWEEP = 0.011;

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

/** A path to stroke for each slice, clockwise from the top. The thinnest is still visible. */
export function arcsOf(all: readonly Slice[]): Arc[] {
  const slices = all.filter(({ share }) => share !== null);
  const total = sumBy(slices, ({ amountMinor }) => amountMinor);
  const weightOf = (slice: Slice): number =>
    Math.max(slice.amountMinor / total, LEAST_SWEEP);
  const totalWeight = slices.reduce((sum, slice) => sum + weightOf(slice), 0);
  const margin = slices.length > 1 ? GAP / totalWeight / 2 : 0;

  let turn = 0;
  return slices.map((slice) => {
    const from = turn;
    turn += weightOf(slice) / totalWeight;
    const { name, colour } = slice.category;
    return { key: name, colour, path: arcPath(from + margin, turn - margin) };
  });
}

import { groupBy } from "../collections";
import type { Difference } from "./differences";
import type { EventPlan } from "./plan";

/** A longer run of one type of difference folds. */
const SHOWN_UNFOLDED = 4;

export type PreviewLine = { of: EventPlan } & (
  | { type: "heading" }
  | { type: "difference"; difference: Difference }
  | { type: "fold"; key: string; hidden: number }
);

/** The preview as one flat list. `unfolded` has the keys of the folds that were opened. */
export function previewLines(
  events: EventPlan[],
  unfolded: readonly string[],
): PreviewLine[] {
  const lines: PreviewLine[] = [];
  for (const of of events) {
    lines.push({ of, type: "heading" });
    for (const [type, run] of groupBy(of.differences, ({ type }) => type)) {
      const key = `${of.event.id} ${type}`;
      const folded = run.length > SHOWN_UNFOLDED + 1 && !unfolded.includes(key);
      for (const difference of folded ? run.slice(0, SHOWN_UNFOLDED) : run) {
        lines.push({ of, type: "difference", difference });
      }
      if (folded) {
        lines.push({
          of,
          type: "fold",
          key,
          hidden: run.length - SHOWN_UNFOLDED,
        });
      }
    }
  }
  return lines;
}

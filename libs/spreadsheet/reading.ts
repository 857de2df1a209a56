import { shortened } from "../text/characters";
import { quoted } from "../text/words";

/** What a cell holds, or why it cannot be read. */
export type Reading<Value> = Value | { fault: string };

/** Enough of a cell to find it by. */
const CELL_START = 24;

/** "“TBC” is not an amount" */
export function unreadable(cell: string, why: string): { fault: string } {
  return { fault: `${quoted(shortened(cell, CELL_START))} ${why}` };
}

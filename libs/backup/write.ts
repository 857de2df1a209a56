import { chunks } from "../collections";
import {
  BATCH_SIZE,
  letScreenDraw,
  trackProgress,
  type OnProgress,
} from "../progress";
import { SCHEMA_VERSION, type Records } from "../records";
import { assertCount, countRecords, RECORD_KINDS } from "../repository";
import { FORMAT_TAG, type Backup } from "./format";

/** Leaves out the categories that nothing uses, which a shared event must not give away. */
export function withUsedCategories(records: Records): Records {
  const used = new Set(
    [...records.expenses, ...records.categoryBudgets].map(
      ({ categoryId }) => categoryId,
    ),
  );
  return {
    ...records,
    categories: records.categories.filter(({ id }) => used.has(id)),
  };
}

/** The text of a JSON backup, with one record to a line. */
export async function backupToJson(
  backup: Omit<Backup, "schemaVersion">,
  onProgress?: OnProgress,
): Promise<string> {
  const { exportedAt, currencySymbol, scope } = backup;
  const header = {
    format: FORMAT_TAG,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    currencySymbol,
    ...(scope === "event" && { scope }),
  };
  const members = Object.entries(header).map(
    ([key, value]) => `\n  "${key}": ${JSON.stringify(value)}`,
  );
  // Joined once, since each join makes another copy of what may be 100 MB.
  const parts = ["{", members.join(",")];

  const advance = trackProgress(countRecords(backup), onProgress);
  for (const kind of RECORD_KINDS) {
    assertCount(kind, backup[kind].length);
    parts.push(`,\n  "${kind}": [`);
    for (const [index, batch] of chunks<unknown>(
      backup[kind],
      BATCH_SIZE,
    ).entries()) {
      if (index > 0) {
        parts.push(",");
        await letScreenDraw();
      }
      parts.push(
        batch.map((record) => `\n    ${JSON.stringify(record)}`).join(","),
      );
      advance(batch.length);
    }
    parts.push("\n  ]");
  }
  return [...parts, "\n}\n"].join("");
}

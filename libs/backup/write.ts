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
    ([key, value]) => `"${key}": ${JSON.stringify(value)}`,
  );

  const advance = trackProgress(countRecords(backup), onProgress);
  for (const kind of RECORD_KINDS) {
    assertCount(kind, backup[kind].length);
    const batches: string[] = [];
    for (const batch of chunks<unknown>(backup[kind], BATCH_SIZE)) {
      if (batches.length > 0) await letScreenDraw();
      batches.push(
        batch.map((record) => `\n    ${JSON.stringify(record)}`).join(","),
      );
      advance(batch.length);
    }
    members.push(`"${kind}": [${batches.join(",")}\n  ]`);
  }
  return `{\n  ${members.join(",\n  ")}\n}\n`;
}

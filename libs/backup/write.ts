import { chunks } from "../collections";
import {
  BATCH_SIZE,
  letScreenDraw,
  trackProgress,
  type OnProgress,
} from "../progress";
import { SCHEMA_VERSION, type Records } from "../records";
import { countRecords, RECORD_KINDS } from "../repository";
import { FORMAT_TAG, type Backup } from "./format";

/** One event, its expenses and deletions, and the categories that those expenses use. */
export function recordsOfEvent(records: Records, eventId: string): Records {
  const expenses = records.expenses.filter(
    (expense) => expense.eventId === eventId,
  );
  const used = new Set(expenses.map((expense) => expense.categoryId));
  return {
    categories: records.categories.filter(({ id }) => used.has(id)),
    events: records.events.filter(({ id }) => id === eventId),
    expenses,
    deletions: records.deletions.filter(
      (deletion) => deletion.eventId === eventId,
    ),
  };
}

/** The text of a JSON backup, with one record to a line. */
export async function backupToJson(
  backup: Backup,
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

import { chunks, sumBy } from "../collections";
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

function joinBytes(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumBy(parts, ({ length }) => length));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

/** A JSON backup in UTF-8, with one record to a line. */
export async function backupToJson(
  backup: Omit<Backup, "schemaVersion">,
  onProgress?: OnProgress,
): Promise<Uint8Array> {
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
  // Encoded a part at a time, so that what may be 100 MB is never one string.
  const parts: Uint8Array[] = [];
  const write = (text: string): number =>
    parts.push(new TextEncoder().encode(text));
  write(`{${members.join(",")}`);

  const advance = trackProgress(countRecords(backup), onProgress);
  for (const kind of RECORD_KINDS) {
    assertCount(kind, backup[kind].length);
    write(`,\n  "${kind}": [`);
    const batches = chunks<unknown>(backup[kind], BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      if (index > 0) {
        write(",");
        await letScreenDraw();
      }
      write(batch.map((record) => `\n    ${JSON.stringify(record)}`).join(","));
      advance(batch.length);
    }
    write("\n  ]");
  }
  write("\n}\n");
  return joinBytes(parts);
}

import { chunks } from "@/libs/collections";
import { BATCH_SIZE, trackProgress, type OnProgress } from "@/libs/progress";
import {
  assertExpenseCount,
  countRecords,
  RECORD_KINDS,
  type Changes,
} from "@/libs/repository";
import { deleteRows, upsertRows } from "./bulk";
import type { Orm } from "./connection";
import { expenses, RECORD_TABLES, settings } from "./tables";

const CHILDREN_FIRST = [...RECORD_KINDS].reverse();

/** The statements of one write. The caller provides the transaction. */
export async function applyChanges(
  orm: Orm,
  changes: Changes,
  onProgress?: OnProgress,
): Promise<void> {
  const { clear, remove = {}, put = {} } = changes;

  for (const kind of CHILDREN_FIRST) {
    if (clear) await orm.delete(RECORD_TABLES[kind]);
    else if (remove[kind]?.length) {
      await deleteRows(orm, RECORD_TABLES[kind], remove[kind]);
    }
  }

  const advance = trackProgress(countRecords(put), onProgress);
  for (const kind of RECORD_KINDS) {
    for (const batch of chunks<Record<string, unknown>>(
      put[kind] ?? [],
      BATCH_SIZE,
    )) {
      await upsertRows(orm, RECORD_TABLES[kind], batch);
      advance(batch.length);
    }
  }
  if (put.expenses?.length) assertExpenseCount(await orm.$count(expenses));

  if (changes.settings) await orm.update(settings).set(changes.settings);
}

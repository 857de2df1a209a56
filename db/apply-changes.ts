import { sql } from "drizzle-orm";
import { chunks } from "@/libs/collections";
import { MAX_RECORDS } from "@/libs/limits";
import { BATCH_SIZE, trackProgress, type OnProgress } from "@/libs/progress";
import {
  countRecords,
  RECORD_KINDS,
  tooMany,
  type Changes,
  type RecordKind,
} from "@/libs/repository";
import { deleteRows, upsertRows } from "./bulk";
import type { Orm } from "./connection";
import { deletions, RECORD_TABLES, settings } from "./tables";

const CHILDREN_FIRST = [...RECORD_KINDS].reverse();

/** A table that is past its limit already can still be edited. */
async function keepWithinLimit(
  orm: Orm,
  kind: RecordKind,
  before: number,
): Promise<void> {
  const count = await orm.$count(RECORD_TABLES[kind]);
  const excess = count - Math.max(before, MAX_RECORDS[kind]);
  if (excess <= 0) return;
  if (kind !== "deletions") throw tooMany(kind);

  // A limit must never block a delete, so the oldest deletions make room.
  const oldest = orm
    .select({ id: deletions.id })
    .from(deletions)
    .orderBy(deletions.deletedAt)
    .limit(excess);
  await orm.delete(deletions).where(sql`${deletions.id} IN ${oldest}`);
}

/** The statements of one write. The caller provides the transaction. */
export async function applyChanges(
  orm: Orm,
  changes: Changes,
  onProgress?: OnProgress,
): Promise<void> {
  const { clear, remove = {}, put = {} } = changes;

  for (const kind of CHILDREN_FIRST) {
    if (clear) await orm.delete(RECORD_TABLES[kind]);
    else if (remove[kind]?.length) await deleteRows(orm, kind, remove[kind]);
  }

  const advance = trackProgress(countRecords(put), onProgress);
  for (const kind of RECORD_KINDS) {
    const records: Record<string, unknown>[] = put[kind] ?? [];
    if (records.length === 0) continue;

    const before = await orm.$count(RECORD_TABLES[kind]);
    for (const batch of chunks(records, BATCH_SIZE)) {
      await upsertRows(orm, RECORD_TABLES[kind], batch);
      advance(batch.length);
    }
    if (before + records.length > MAX_RECORDS[kind]) {
      await keepWithinLimit(orm, kind, before);
    }
  }

  if (changes.settings) await orm.update(settings).set(changes.settings);
}

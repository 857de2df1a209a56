import { addDays } from "date-fns/addDays";
import * as z from "zod";
import { dayOf, type Day } from "../days";
import type { Instant } from "../instants";
import type { KeyValueStore } from "../ports";
import { readPreference } from "../preferences";
import type { ChangeCount } from "../repository";
import { instantSchema } from "../values";

const REMIND_AFTER = { changes: 20, days: 7 };
const SNOOZE_DAYS = 30;

export const EXPORT_LOG_KEY = "export-log";

const exportLogSchema = z.object({
  /** When everything was last exported. */
  exportedAt: instantSchema.nullable(),
  /** When the reminder was last dismissed. */
  dismissedAt: instantSchema.nullable(),
});

export type ExportLog = z.output<typeof exportLogSchema>;

export function readExportLog(store: KeyValueStore): Promise<ExportLog> {
  return readPreference(store, EXPORT_LOG_KEY, exportLogSchema, {
    exportedAt: null,
    dismissedAt: null,
  });
}

export function isBackupDue(
  { dismissedAt }: ExportLog,
  { count, oldestAt }: ChangeCount,
  today: Day,
): boolean {
  const hasPassed = (days: number, since: Instant | null): boolean =>
    since === null || dayOf(addDays(since, days)) <= today;
  return (
    count >= REMIND_AFTER.changes &&
    hasPassed(REMIND_AFTER.days, oldestAt) &&
    hasPassed(SNOOZE_DAYS, dismissedAt)
  );
}

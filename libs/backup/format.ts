import { AppError } from "../errors";
import type { Instant } from "../instants";
import { SCHEMA_VERSION, type BudgetEvent, type Records } from "../records";

export const FORMAT_TAG = "event-budget-backup";

/** What a backup holds, in either file format. */
export type Backup = Omit<Records, "events"> & {
  /** A file may leave an event's symbol out. */
  events: (Omit<BudgetEvent, "currencySymbol"> & {
    currencySymbol: string | null;
  })[];
  /** The version that it was written in, which says what it could hold. */
  schemaVersion: number;
  exportedAt: Instant | null;
  currencySymbol: string | null;
  /** "event" marks one shared event, which can only be merged. */
  scope: "all" | "event";
};

export type BackupFile = { name: string; kind: "json" | "db"; backup: Backup };

export function assertBackupVersion(
  version: unknown,
): asserts version is number {
  if (
    typeof version !== "number" ||
    !Number.isInteger(version) ||
    version < 1
  ) {
    throw new AppError("not-a-backup", {
      detail: "It does not say which version of Bunting made it.",
    });
  }
  if (version > SCHEMA_VERSION) throw new AppError("backup-too-new");
}

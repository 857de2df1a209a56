import { planMerge } from "@/libs/backup/plan";
import { readBackup } from "@/libs/backup/read";
import { backupToJson, withUsedCategories } from "@/libs/backup/write";
import { aBackup, aPickedFile } from "./builders";
import { installWith } from "./sqlite";

// Property tests reuse three installs, since a new one for each run would exhaust sql.js's memory.
export let phones;
beforeAll(async () => {
  phones = [await installWith(), await installWith(), await installWith()];
});

/** One of the phones, emptied and given these records. */
export async function phoneWith(side, put) {
  await phones[side].repository.write({ clear: true, put });
  return phones[side];
}

export async function importInto({ repository, databaseFile }, content, plan) {
  const { backup } = await readBackup(aPickedFile(content), databaseFile);
  const { currencySymbol } = (await repository.overview()).settings;
  const device = { ...(await repository.records()), currencySymbol };
  await repository.write(plan(device, backup).changes);
  return repository.records();
}

export const merging =
  (now, { keep = [], skip = [] } = {}) =>
  (device, backup) =>
    planMerge(
      device,
      backup,
      { keep: new Set(keep), skip: new Set(skip) },
      now,
    );

/** A phone's full backup, or one of its events. */
export async function exportJson({ repository }, eventId?) {
  const records = await repository.records(eventId);
  const bytes = await backupToJson(
    aBackup(
      eventId ? { ...withUsedCategories(records), scope: "event" } : records,
    ),
  );
  return new TextDecoder().decode(bytes);
}

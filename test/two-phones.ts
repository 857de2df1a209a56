import { readBackup } from "@/libs/backup/read";
import { aPickedFile } from "./builders";
import { installWith } from "./sqlite";

// Property tests reuse two installs, since a new one for each run would exhaust sql.js's memory.
export let phones;
beforeAll(async () => {
  phones = [await installWith(), await installWith()];
});

/** One of the two phones, emptied and given these records. */
export async function phoneWith(side, put) {
  await phones[side].repository.write({ clear: true, put });
  return phones[side];
}

export async function importInto({ repository, databaseFile }, content, plan) {
  const { backup } = await readBackup(aPickedFile(content), databaseFile);
  await repository.write(plan(await repository.records(), backup).changes);
  return repository.records();
}

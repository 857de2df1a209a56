import { readFileSync } from "node:fs";
import { readBackup } from "@/libs/backup/read";
import { aFirstLaunch, aPickedFile } from "./builders";
import { installWith, sqliteDevice } from "./sqlite";

// Each release's exports are kept here as it wrote them, and must always open whole.
describe.each(["version-1"])("%s", (release) => {
  const bytesOf = (extension) =>
    readFileSync(`test/backups/${release}.${extension}`);
  const { categories, events, expenses, deletions } = JSON.parse(
    bytesOf("json"),
  );
  const records = { categories, events, expenses, deletions };

  it.each(["json", "db"])("imports from a .%s file", async (extension) => {
    const { databaseFile } = await installWith();
    const { backup } = await readBackup(
      aPickedFile(bytesOf(extension)),
      databaseFile,
    );
    expect(backup).toMatchObject({ ...records, currencySymbol: "€" });
  });

  it("opens as the app's own database", async () => {
    const { openStorage } = await sqliteDevice(bytesOf("db"));
    const { repository } = await openStorage(aFirstLaunch());
    expect(await repository.records()).toMatchObject(records);
  });
});

import { pbkdf2Sync } from "node:crypto";
import { readFileSync } from "node:fs";
import { altered } from "@/test/sqlite";
import { expect, expectRows, PIN, test } from "./fixtures";

/** Puts these bytes in the place of the app's database. The browser keeps it behind a header of its own. */
const overwriteDatabase = (page, bytes) =>
  page.evaluate(
    async (database) => {
      const entries = [await navigator.storage.getDirectory()];
      for (const entry of entries) {
        if (entry.kind === "directory") {
          entries.push(...(await Array.fromAsync(entry.values())));
          continue;
        }
        const old = await (await entry.getFile()).arrayBuffer();
        const start = new TextDecoder("latin1")
          .decode(old)
          .indexOf("SQLite format 3");
        if (start < 0) continue;
        const file = await entry.createWritable();
        await file.write(
          new Blob([old.slice(0, start), Uint8Array.from(database)]),
        );
        await file.close();
      }
    },
    [...bytes],
  );

test("release 1.0's database upgrades in place, with its PIN, sort and filter", async ({
  app,
  page,
}) => {
  const { events } = JSON.parse(readFileSync("test/backups/version-1.json"));
  const hash = pbkdf2Sync(
    PIN,
    Buffer.from("5a17", "hex"),
    100_000,
    32,
    "sha256",
  ).toString("hex");
  const database = await altered(
    readFileSync("test/backups/version-1.db"),
    `UPDATE settings SET pinHash = '${hash}', pinSalt = '5a17'`,
  );
  const view =
    '{"sortField":"amount","sortDir":"asc","filter":{"text":"","categoryIds":[],"includeUncategorised":false,"from":null,"to":null,"minMinor":200000,"maxMinor":null}}';

  await app.text("No events yet").waitFor();
  await page.goto("/metadata.json");
  // The app's worker takes a moment to let go of the file.
  await expect(() => overwriteDatabase(page, database)).toPass();
  await page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [`viewprefs:${events[0].id}`, view],
  );

  for (const launch of ["upgrading", "upgraded"]) {
    await page.goto("/");
    await app.enterPin(PIN);
    await app.item("Garden wedding").click();
    await expect(app.summary, launch).toContainText("€8,553.60");
    await expectRows(app, "Marquee hire", "Caterer", "Garden deposit");
  }
});

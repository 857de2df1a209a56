import { readFileSync } from "node:fs";
import { planReplace } from "@/libs/backup/plan";
import { DEFAULT_SETTINGS } from "@/libs/records";
import { RECORD_KINDS } from "@/libs/repository";
import { aFirstLaunch, NOW } from "./builders";
import { importInto, merging } from "./phones";
import { altered, installWith, sqliteDevice } from "./sqlite";

const bytesOf = (release, extension) =>
  readFileSync(`test/backups/${release}.${extension}`);
const listsOf = (contents) =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, contents[kind]]));
const addTo = (records, fields) =>
  records.map((record) => ({ ...record, ...fields }));

/** What each release's records must read as today, to the last field of the last row. */
const TODAY = {
  "version-1": ({ categories, events, expenses, deletions }) => ({
    categories: categories.map((category, index) => ({
      ...category,
      icon: ["landmark", "utensils", "bus", "flower-2", "gift", "shapes"][
        index
      ],
    })),
    events: addTo(events, { currencySymbol: "€", days: null, stamps: null }),
    expenses: addTo(expenses, {
      kind: "expense",
      paidMinor: null,
      dueDate: null,
      stamps: null,
    }),
    deletions,
    categoryBudgets: [],
  }),
  "version-2": listsOf,
};

// Each release's exports are kept here as it wrote them, and must always open whole.
describe.each(Object.keys(TODAY))("%s", (release) => {
  const contents = JSON.parse(bytesOf(release, "json"));
  const records = TODAY[release](contents);

  it.each(["json", "db"])("replaces from a .%s file", async (extension) => {
    const install = await installWith();
    expect(
      await importInto(install, bytesOf(release, extension), planReplace),
    ).toEqual(records);
    expect((await install.repository.overview()).settings.currencySymbol).toBe(
      "€",
    );
  });

  it.each(["all", "event"])("merges from a file of scope %s", async (scope) => {
    const merged = await importInto(
      await installWith({}),
      { ...contents, scope },
      merging(NOW),
    );
    expect(listsOf(merged)).toEqual(records);
  });

  it("opens as the app's own database, with its PIN", async () => {
    const { openStorage } = await sqliteDevice(
      await altered(
        bytesOf(release, "db"),
        "UPDATE settings SET pinHash = 'ab', pinSalt = 'cd'",
      ),
    );
    const { repository } = await openStorage(aFirstLaunch());
    expect(await repository.records()).toEqual(records);
    expect((await repository.overview()).settings).toEqual({
      ...DEFAULT_SETTINGS,
      currencySymbol: "€",
      pinHash: "ab",
      pinSalt: "cd",
    });
  });
});

import { fakeKeyValueStore } from "@/test/fakes";
import { NO_FILTER } from "../filter";
import { pruneViewPrefs, readViewPrefs, writeViewPrefs } from "../view-prefs";

const defaults = { sortField: "date", sortDir: "desc", filter: NO_FILTER };
const chosen = {
  sortField: "amount",
  sortDir: "asc",
  filter: { ...NO_FILTER, categoryIds: ["x", "y"] },
};

it.each([
  "{",
  "null",
  "[]",
  '{"sortField":"colour"}',
  JSON.stringify({ ...chosen, filter: { text: 5 } }),
])("reads %s as the defaults", async (stored) => {
  expect(
    await readViewPrefs(fakeKeyValueStore({ "viewprefs:a": stored }), "a"),
  ).toEqual(defaults);
});

it("gives the defaults when the read fails", async () => {
  expect(
    await readViewPrefs({ getItem: () => Promise.reject(new Error()) }, "a"),
  ).toEqual(defaults);
});

it("keeps preferences per event, and never past their subject", async () => {
  const store = fakeKeyValueStore({ other: "1" });
  await writeViewPrefs(store, "a", chosen);
  await writeViewPrefs(store, "b", chosen);

  expect(await readViewPrefs(store, "b")).toEqual(chosen);

  await pruneViewPrefs(store, { remove: { events: ["a"] } });
  expect(await store.getAllKeys()).toEqual(["other", "viewprefs:b"]);

  await pruneViewPrefs(store, { clear: true });
  expect(await store.getAllKeys()).toEqual(["other"]);
});

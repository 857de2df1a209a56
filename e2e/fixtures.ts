import { test as base, expect } from "@playwright/test";
import {
  aBackup,
  aFirstLaunch,
  anEvent,
  anExpense,
  uuid,
} from "@/test/builders";
import { servePreview } from "@/test/chromium";
import { drive } from "@/test/driver";

export { expect };
export const PIN = "123456";

const { categories } = aFirstLaunch().put;
const inCategory = (name) => ({
  categoryId: categories.find((category) => category.name === name).id,
});
const trip = anEvent({
  id: uuid(2),
  name: "Lisbon trip",
  type: "trip",
  budgetMinor: 100_00,
});

/** The wedding has 390.00 of 1,000.00 left. The trip is over by 20.00. */
export const TWO_EVENTS = aBackup({
  categories,
  events: [anEvent({ date: "2027-06-12" }), trip],
  expenses: [
    anExpense({
      name: "Cake",
      amountMinor: 30_00,
      date: "2026-12-03",
      ...inCategory("Food & Drink"),
    }),
    anExpense({
      name: "Hall",
      amountMinor: 500_00,
      date: "2026-12-02",
      ...inCategory("Venue"),
    }),
    anExpense({
      name: "Flowers",
      amountMinor: 80_00,
      date: "2026-12-01",
      note: "Arch and bouquets",
      ...inCategory("Decor"),
    }),
    anExpense({
      name: "Café",
      amountMinor: 4_50,
      eventId: trip.id,
      ...inCategory("Food & Drink"),
    }),
    anExpense({ name: "Train", amountMinor: 115_50, eventId: trip.id }),
  ],
});

export const asFile = (content, name = "backup.json") => ({
  name,
  buffer: Buffer.from(JSON.stringify(content)),
});

export const expectRows = (app, ...names) =>
  expect.poll(() => app.rowNames()).toEqual(names);

/** Every byte that the browser holds for the app. */
export const storedBytes = (page) =>
  page.evaluate(async () => {
    const texts = [JSON.stringify(localStorage)];
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === "file") {
        texts.push(await (await entry.getFile()).text());
      } else entries.push(...(await Array.fromAsync(entry.values())));
    }
    return texts.join();
  });

export const test = base.extend({
  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const preview = await servePreview();
      await provide(preview);
      preview.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ preview }, provide) => provide(preview.url),

  /** Opens the app in a page. A console error, or a request to another host, fails the test. */
  async install({ baseURL }, provide) {
    const faults = [];
    await provide(async (page) => {
      page.on(
        "console",
        (message) => message.type() === "error" && faults.push(message.text()),
      );
      page.on("pageerror", (error) => faults.push(error.message));
      page.on(
        "request",
        (request) =>
          [baseURL, "null"].includes(new URL(request.url()).origin) ||
          faults.push(request.url()),
      );
      await page.goto(baseURL);
      return drive(page);
    });
    expect(faults).toEqual([]);
  },

  /** A first launch. */
  app: async ({ install, page }, provide) => provide(await install(page)),

  /** On the Events list, with `TWO_EVENTS`. */
  async planned({ app }, provide) {
    await app.restore(TWO_EVENTS);
    await provide(app);
  },

  /** The same, with the wedding open. */
  async wedding({ planned }, provide) {
    await planned.item("Garden wedding").click();
    await provide(planned);
  },

  /** A first launch on a second phone. */
  async other({ install, browser }, provide) {
    const page = await browser.newPage();
    await provide(await install(page));
    await page.close();
  },
});

import { expect, expectRows, PIN, test } from "./fixtures";

const RED = "rgb(201, 20, 31)";

test("1. First launch shows an empty app", async ({ app }) => {
  await expect(app.text("No events yet")).toBeVisible();
  await expect(app.text("Enter PIN")).toBeHidden();
  await app.tap("Settings", "Categories");
  await expect(app.button(/, 0 expenses$/)).toContainText([
    "Venue",
    "Food & Drink",
    "Transport",
    "Decor",
    "Gifts",
    "Other",
  ]);
  await expect(app.button(/ expenses$/)).toHaveCount(6);
});

test("2. Remaining balance is calculated", async ({ app, page }) => {
  await app.createEvent("Party", "1,000.00");
  await app.addExpense("Hall", "250.50");
  await app.addExpense("Band", "100");
  const figures = /35% used\$649\.50Total spent\$350\.50Budget\$1,000\.00/;
  await expect(app.summary).toContainText(figures);
  await page.reload();
  await expect(app.summary).toContainText(figures);
});

test("3. Overspending is flagged", async ({ app }) => {
  await app.createEvent("Party", "100");
  await app.addExpense("Hall", "120");
  await app.tap("Back");
  await expect(app.text("Over by $20.00")).toHaveCSS("color", RED);
  const bar = app.item("Party").getByRole("progressbar");
  await expect(bar.locator("div")).toHaveCSS("background-color", RED);
  await expect(bar.locator("div")).toHaveCSS(
    "width",
    `${(await bar.boundingBox()).width}px`,
  );
});

test("4. Sorting works", async ({ app, page }) => {
  await app.createEvent("Party", "1000");
  for (const [name, amount] of Object.entries({
    Cake: "30",
    Band: "500",
    Flowers: "80",
  })) {
    await app.addExpense(name, amount);
  }
  await app.sortBy("Amount, lowest first");
  await expectRows(app, "Cake", "Flowers", "Band");
  await page.goto("/");
  await app.item("Party").click();
  await expectRows(app, "Cake", "Flowers", "Band");
});

test("5. Filtering works", async ({ wedding: app }) => {
  await app.addExpense("Marquee", "120.25", "Venue");
  await app.tap("Filter");
  await app.checkbox("Venue").click();
  await app.tap("Done");
  await app.sortBy("Name, A to Z");
  await expectRows(app, "Hall", "Marquee");
  await expect(app.text("1 filter · $620.25")).toBeVisible();
});

test("6. Category breakdown handles deletion", async ({ app }) => {
  await app.createEvent("Party", "");
  await app.addExpense("Buffet", "60", "Food & Drink");
  await app.addExpense("Balloons", "40", "Decor");
  await app.tab("Report").click();
  await expect(app.button(/%$/)).toHaveText([
    "Food & Drink$60.0060%",
    "Decor$40.0040%",
  ]);

  await app.tap("Back", "Settings", "Categories", /^Decor/, "Delete category");
  await expect(app.dialog).toContainText("1 expense will become uncategorised");
  await app.confirm("Delete");
  await app.tap("Back", "Back", /^Party/);
  await app.tab("Report").click();
  await expect(app.button(/%$/)).toHaveText([
    "Food & Drink$60.0060%",
    // With no icon, its tile shows its initial.
    "UUncategorised$40.0040%",
  ]);
});

test("7. PIN lockout", async ({ app, page }) => {
  await page.clock.install();
  await app.tap("Settings");
  await app.setPin(PIN);
  await page.reload();
  for (const left of [4, 3, 2, 1]) {
    await app.enterPin("000000");
    await expect(app.alert).toContainText(`${left} attempt`);
  }
  await app.enterPin("000000");
  await expect(page.getByRole("timer")).toContainText(/Try again in (30|29) s/);
  await expect(app.button("1")).toBeDisabled();

  await page.clock.fastForward(10_000);
  await page.reload();
  await expect(page.getByRole("timer")).toContainText(
    /Try again in (20|1\d) s/,
  );
  await page.keyboard.type(PIN);
  await expect(app.button("1")).toBeDisabled();

  await page.clock.fastForward(20_000);
  await app.enterPin(PIN);
  await expect(app.text("No events yet")).toBeVisible();
});

test("8. JSON round trip", async ({ planned: app, page }) => {
  const contents = ({ buffer }) => ({
    ...JSON.parse(buffer),
    exportedAt: null,
  });
  await app.tap("Settings");
  await app.setPin(PIN);
  const file = await app.download("Export JSON");
  expect(file.name).toMatch(/^event-budget-\d{8}-\d{4}\.json$/);
  expect(String(file.buffer)).not.toMatch(/pin|salt|lock/i);

  await app.erase("Erase all data");
  await app.tap("Settings");
  await app.pickFile(file);
  await app.radio("Replace all data").click();
  await app.tap("Confirm import");
  await expect(
    app.text("Imported 2 events, 5 expenses and 6 categories."),
  ).toBeVisible();
  expect(contents(await app.download("Export JSON"))).toEqual(contents(file));

  await page.goto("/");
  await expect(app.item("Garden wedding")).toContainText("$390.00 remaining");
  await expect(app.item("Lisbon trip")).toContainText("Over by $20.00");
});

test("9. Bad import is rejected", async ({ planned: app, page }) => {
  await app.tap("Settings");
  await app.pickFile({
    name: "list.json",
    buffer: Buffer.from("milk\neggs\n"),
  });
  await expect(app.text("File is not a backup from this app")).toBeInViewport();
  await page.goto("/");
  await expect(app.item("Garden wedding")).toContainText("$390.00 remaining");
});

test("10. Offline use", async ({ app, context }) => {
  await expect(app.text("No events yet")).toBeVisible();
  await context.setOffline(true);
  await app.createEvent("Trip", "500");
  await app.addExpense("Ferry crossing", "42");
  const { name, buffer } = await app
    .tap("Back", "Settings")
    .then(() => app.download("Export .db"));
  expect(name).toMatch(/^event-budget-\d{8}-\d{4}\.db$/);
  expect(buffer.toString("latin1")).toMatch(
    /^SQLite format 3.*Ferry crossing/s,
  );
});

test("11. Cascade delete", async ({ planned: app, page }) => {
  async function categorised() {
    await app.tap("Settings", "Categories");
    const rows = await app.button(/ expenses?$/).allTextContents();
    await app.tap("Back", "Back");
    return rows.reduce((sum, row) => sum + Number(/\d+/.exec(row)), 0);
  }
  expect(await categorised()).toBe(4);

  await app.item("Garden wedding").click();
  await app.sortBy("Name, A to Z");
  await app.tap("Edit event");
  await app.fill({ Note: "Called off" });
  await app.tap("Delete event");
  await expect(app.dialog).toContainText("3 expenses");
  await app.confirm("Delete");
  await expect(app.item("Lisbon trip")).toBeVisible();
  await expect(app.item("Garden wedding")).toBeHidden();
  expect(await categorised()).toBe(1);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

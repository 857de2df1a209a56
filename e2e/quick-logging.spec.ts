import { aBackup, anExpense } from "@/test/builders";
import { expect, expectRows, test } from "./fixtures";

/** How many times a finger comes down during a task. */
async function tapsFor({ page }, task) {
  await page.evaluate(() => {
    window.taps = 0;
    window.onpointerdown = () => (window.taps += 1);
  });
  await task();
  return page.evaluate("taps");
}

test("from the Events list, a new expense takes 4 taps and the same again 3", async ({
  planned: app,
  page,
}) => {
  const first = await tapsFor(app, async () => {
    await app.tap("New expense for Garden wedding");
    await expect(app.field("Name")).toBeFocused();
    await page.keyboard.type("Coffee");
    await app.field("Amount").click();
    await page.keyboard.type("4");
    await app.radio("Food & Drink").click();
    await app.tap("Save expense");
  });
  const again = await tapsFor(app, () =>
    app.tap("New expense for Garden wedding", "Coffee · $4.00", "Save expense"),
  );
  expect([first, again]).toEqual([4, 3]);
  await app.item("Garden wedding").click();
  await expect(app.button("Coffee, $4.00, Food & Drink")).toHaveCount(2);
});

test("from a row, logging again takes 2 taps and moving 3, and both can be undone", async ({
  wedding: app,
}) => {
  expect(
    await tapsFor(app, () =>
      app.longPress("Cake").then(() => app.tap("Log again today")),
    ),
  ).toBe(2);
  await expect(app.heading("Today $30.00")).toBeVisible();
  await app.tap("Undo");
  await expectRows(app, "Cake", "Hall", "Flowers");

  expect(
    await tapsFor(app, () =>
      app
        .longPress("Cake")
        .then(() => app.tap("Move to another event", "Lisbon trip")),
    ),
  ).toBe(3);
  await app.tap("Back");
  await expect(app.item("Lisbon trip")).toContainText("Over by $50.00");
  await app.tap("Undo");
  await expect(app.item("Lisbon trip")).toContainText("Over by $20.00");
  await expect(app.item("Garden wedding")).toContainText("$390.00");
});

test("search starts with 1 tap, follows each key, and offers what it may have meant", async ({
  wedding: app,
  page,
}) => {
  expect(await tapsFor(app, () => app.tap("Search"))).toBe(1);
  await page.keyboard.type("l");
  await expectRows(app, "Hall", "Flowers");
  await page.keyboard.type(" arch");
  await expect(app.text("1 of 3 expenses")).toBeVisible();
  await page.reload();
  await expect(app.text("1 of 3 expenses · “l arch”")).toBeVisible();

  await app.tap("Search");
  await app.fill({ "Search name or note": "500" });
  await app.tap("Filter by $500.00");
  await expect(app.field("Search name or note")).toBeEmpty();
  await app.fill({ "Search name or note": "venue" });
  await app.tap("Filter by Venue");
  await expect(app.text("1 of 3 expenses · Venue · $500.00")).toBeVisible();

  await app.tab("Report").click();
  await app.tap(/^Decor/, "Undo");
  await expectRows(app, "Hall");
});

test("a suggested amount gives way to typing, or starts a sum", async ({
  wedding: app,
  page,
}) => {
  await app.tap("Add expense", "Cake · $30.00");
  await page.keyboard.type("45");
  await expect(app.field("Amount")).toHaveValue("45");
  await app.tap("Save and add another", "Flowers · $80.00", "Times");
  await page.keyboard.type("4");
  await expect(app.text("= $320.00 · Leaves $25.00")).toBeVisible();
  await app.tap("Save expense");
  await expect(app.button("Flowers, $320.00, Decor")).toBeVisible();
});

test("a known name picks its category, unless one was chosen", async ({
  wedding: app,
  page,
}) => {
  await app.tap("Add expense");
  await app.button("Hall · $500.00").waitFor();
  await page.keyboard.type("hall");
  await expect(app.radio("Venue")).toBeChecked();
  await page.keyboard.type("oumi");
  await expect(app.radio("None")).toBeChecked();
  await app.radio("Gifts").click();
  await app.fill({ Name: "Cake" });
  await expect(app.radio("Gifts")).toBeChecked();
});

test("the form can change its event, whose symbol and balance follow", async ({
  planned: app,
}) => {
  await app.tap(/^Lisbon trip/, "Edit event", "Currency");
  await app.fill({ Symbol: "€" });
  await app.tap("Save", /^Train/, "Event: Lisbon trip", "Garden wedding");
  await expect(app.text("Leaves $274.50")).toBeVisible();
  await expect(app.text(/not converted/)).toBeVisible();
  await app.tap("Save expense");
  await expect(app.summary).toContainText("€95.50");
});

test("a new row is brought into view and marked for a moment", async ({
  app,
}) => {
  await app.restore(
    aBackup({ expenses: Array.from({ length: 300 }, () => anExpense()) }),
  );
  await app.item("Garden wedding").click();
  await app.sortBy("Name, A to Z");
  await app.addExpense("Zip line", "5");
  await expect(app.item("Zip line")).toHaveCSS(
    "background-color",
    "rgb(231, 238, 253)",
  );
  await expect(app.item("Zip line")).toBeInViewport({ ratio: 0.9 });
  await expect(app.item("Zip line")).toHaveCSS(
    "background-color",
    "rgba(0, 0, 0, 0)",
  );
});

test("on a 375 × 667 phone the main fields fit above the keyboard, and stay put", async ({
  wedding: app,
  page,
}) => {
  await app.tap("Add expense");
  // Less the keyboard, and the gap above an iOS sheet.
  await page.setViewportSize({ width: 375, height: 667 - 260 - 40 });
  const controls = [
    app.field("Name"),
    app.field("Amount"),
    app.text("Leaves $390.00"),
    page.getByRole("radio").first(),
    app.button("Save and add another"),
    app.button("Save expense"),
  ];
  for (const control of [...controls, app.button("Cake · $30.00")]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  const places = () =>
    Promise.all(controls.map((control) => control.boundingBox()));
  const before = await places();
  await app.fill({ Name: "Zip line" });
  await expect(app.button("Cake · $30.00")).toBeHidden();
  expect(await places()).toEqual(before);
});

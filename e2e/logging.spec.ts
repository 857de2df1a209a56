import { expect, expectRows, test } from "./fixtures";

test("the name has the focus, Enter moves on, and the amount says what it leaves", async ({
  wedding: app,
  page,
}) => {
  await app.tap("Add expense");
  await expect(app.field("Name")).toBeFocused();
  await page.keyboard.type("Band\n40");
  await expect(app.text("Leaves $350.00")).toBeVisible();
  await page.keyboard.type("0");
  await expect(app.text("Over by $10.00")).toBeVisible();
  await app.field("Note").fill("Four hours");
  await app.button("Save").dblclick();
  await expect(app.item("Band")).toHaveCount(1);
  await expect(app.summary).toContainText("Over by $10.00");
});

test("a name from another event brings its category", async ({
  wedding: app,
}) => {
  await app.tap("Add expense");
  await app.fill({ Name: "cafe" });
  await app.tap("Café · Food & Drink");
  await expect(app.field("Amount")).toBeFocused();
  await expect(app.radio("Food & Drink")).toBeChecked();
});

test("a chosen category stays until None is tapped", async ({
  wedding: app,
}) => {
  await app.tap("Add expense");
  await app.radio("Food & Drink").click();
  await app.radio("Food & Drink").click();
  await app.fill({ Name: "Tra" });
  await app.tap("Train");
  await expect(app.radio("Food & Drink")).toBeChecked();
  await app.radio("None").click();
  await expect(app.radio("Food & Drink")).not.toBeChecked();
});

test("editing counts the expense once, and Cancel discards", async ({
  wedding: app,
}) => {
  await app.item("Hall").click();
  await expect(app.text("Leaves $390.00")).toBeVisible();
  await app.fill({ Amount: "1" });
  await app.tap("Cancel", /^Hall, \$500/);
  await app.fill({ Amount: "450" });
  await expect(app.text("Leaves $440.00")).toBeVisible();
  await app.tap("Save");
  await expect(app.summary).toContainText("$440.00");
});

test("Save and add another keeps a new category and the date", async ({
  wedding: app,
}) => {
  await app.tap("Add expense", "New category");
  await app.fill({ Name: "Band", Amount: "10", "New category": "Music" });
  await app.radio("Yesterday").click();
  await app.button("Save and add another").dblclick();
  await expect(app.text("Added $10.00 for “Band” · Music")).toBeVisible();
  await expect(app.field("Name")).toBeEmpty();
  await expect(app.field("Name")).toBeFocused();
  await expect(app.radio("Yesterday")).toBeChecked();
  await app.fill({ Name: "DJ", Amount: "5" });
  await app.tap("Save and add another", "Done");
  await expect(app.button(/, Music$/)).toHaveCount(2);
  await expect(app.heading("Yesterday $15.00")).toBeVisible();
});

test("an existing name under New category selects it", async ({
  wedding: app,
  page,
}) => {
  await app.tap("Add expense", "New category");
  await page.keyboard.type("VENUE\n");
  await expect(app.radio(/venue/i)).toBeChecked();
});

test("bad input gets a message, and the first bad field takes the focus", async ({
  wedding: app,
}) => {
  await app.tap("Add expense");
  await app.fill({ Amount: "1.234" });
  await app.tap("Save");
  await expect(app.alert).toHaveText([
    "Enter a name",
    "For thousands, type 1234. Use no more than 2 decimals",
  ]);
  await expect(app.field("Name")).toBeFocused();
  await app.fill({ Name: "Band" });
  await expect(app.alert).toHaveCount(1);
  await app.tap("Save");
  await expect(app.field("Amount")).toBeFocused();
});

test("a short swipe does nothing, and each of several long ones can be undone", async ({
  wedding: app,
  page,
}) => {
  await page.clock.install();
  await app.swipe("Cake", 50);
  await expect(app.text("Delete")).toBeHidden();
  await expectRows(app, "Cake", "Hall", "Flowers");

  await app.swipe("Cake");
  await expectRows(app, "Hall", "Flowers");
  await app.swipe("Hall");
  await expect(app.summary).toContainText("$920.00");
  await expect(app.button("Undo")).toHaveCount(1);
  for (const name of ["Hall", "Cake"]) {
    await page
      .getByRole("status")
      .filter({ hasText: name })
      .getByRole("button")
      .click();
  }
  await expectRows(app, "Cake", "Hall", "Flowers");
  await expect(app.item("Cake")).toBeInViewport({ ratio: 0.9 });

  await app.swipe("Flowers");
  await app.tap("Undo", /^Flowers/, "Cancel");
  await app.swipe("Flowers");
  await expect(app.button("Undo")).toHaveCount(1);
  await page.clock.fastForward(5_500);
  await expect(app.button("Undo")).toBeHidden();
  await page.reload();
  await expectRows(app, "Cake", "Hall");
});

test("an event with no budget is never over it", async ({ app }) => {
  await app.createEvent("Picnic", "");
  await expect(app.text("No expenses yet")).toBeVisible();
  await app.addExpense("Bread", "64.20");
  await expect(app.summary).toHaveText("Total spent$64.20No budget set");
});

test.describe("in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("today is the local day, not UTC's", async ({ wedding: app, page }) => {
    await page.clock.install({ time: new Date("2027-04-03T07:30+09:00") });
    await app.tap("Add expense", "Pick a date");
    await expect(page.locator("input[type=date]")).toHaveValue("2027-04-03");
  });
});

test.describe("in Los Angeles, in German", () => {
  test.use({ timezoneId: "America/Los_Angeles", locale: "de-DE" });

  test("a day does not shift, and saving untouched keeps the amount", async ({
    app,
  }) => {
    await app.createEvent("Reise", "3.000");
    await app.tap("Add expense");
    await app.fill({ Name: "Hotel", Amount: "1.234,5" });
    await app.pickDay("Pick a date", "2020-08-01");
    await app.tap("Save", /^Hotel/, "Save", "Edit event", "Save");
    await expect(app.heading("1. Aug. 2020 $1.234,50")).toBeVisible();
    await expect(app.summary).toContainText("$1.765,50");
  });
});

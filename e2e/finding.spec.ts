import { aBackup, anExpense } from "@/test/builders";
import { expect, expectRows, test } from "./fixtures";

test("the filter counts as it is typed, and is kept for its event alone", async ({
  wedding: app,
  page,
}) => {
  await app.tap("Filter");
  await app.pickDay("To", "2026-12-02");
  await expect(app.button("Show 2 expenses · $580.00")).toBeVisible();
  await app.fill({
    "Search name or note": "BOUQUET",
    Minimum: "80",
    Maximum: "79",
  });
  await expect(app.alert).toHaveText("The maximum is below the minimum");
  await app.fill({ Maximum: "80" });
  await app.tap("Show 1 expense · $80.00");
  await expect(app.summary).toContainText("$610.00");

  await page.goto("/");
  await app.item("Lisbon trip").click();
  await expect(app.rows).toHaveCount(2);
  await app.tap("Back", /^Garden wedding/);
  await expect(app.text("3 filters · $80.00")).toBeVisible();
  await expectRows(app, "Flowers");
});

test("a filter that hides everything, or a new expense, offers to clear itself", async ({
  wedding: app,
  page,
}) => {
  await app.tap("Filter");
  await app.fill({ "Search name or note": "%" });
  await app.tap("Done");
  await expect(app.text("No matches")).toBeVisible();
  await app.addExpense("Band", "5");
  await page
    .getByRole("status")
    .getByRole("button", { name: "Clear filters" })
    .click();
  await expect(app.rows).toHaveCount(4);
});

test("a legend row filters the list, until its category is deleted", async ({
  wedding: app,
  page,
}) => {
  await app.tab("Report").click();
  await app.tap("Decor, $80.00, 13.1%");
  await expectRows(app, "Flowers");

  await app.tap(
    "Back",
    "Settings",
    "Categories",
    /^Decor/,
    "Delete category",
    "Delete",
    "Back",
    "Back",
    /^Garden wedding/,
  );
  await expectRows(app, "Cake", "Hall", "Flowers");
  await page.goto("/categories");
  await expect(app.button(/ expenses?$/)).toHaveCount(5);
});

test("a new category name or symbol shows at once", async ({
  wedding: app,
}) => {
  await app.tap("Back", "Settings", "Categories", /^Decor/);
  await app.fill({ Name: "venue" });
  await app.tap("Save");
  await expect(app.alert).toHaveText(
    "A category with this name already exists",
  );
  await app.fill({ Name: "Décor" });
  await app.radio("Teal").click();
  await app.tap("Save", "Back", "Currency symbol");
  await app.radio("€").click();
  await expect(app.text("€1,234.50")).toBeVisible();
  await app.tap("Save", "Back", /^Garden wedding.*€390\.00/);
  await expect(app.item("Flowers")).toHaveAccessibleName(/€80\.00, Décor/);
  await app.tab("Report").click();
  await expect(app.page.locator('path[stroke="#12A594"]')).toBeVisible();
});

test("a long list mounts a screenful of rows, and keeps its place under a form", async ({
  app,
  page,
}) => {
  await app.restore(
    aBackup({
      expenses: Array.from({ length: 2000 }, (_, index) =>
        anExpense({ name: `Item ${index}`, amountMinor: 10 }),
      ),
    }),
  );
  await app.item("Garden wedding").click();
  await app.item("Item 1").hover();
  await page.mouse.wheel(0, 6000);
  await expect(app.summary).toContainText("$800.00 remaining");

  await app.item("Item 102").click();
  await app.fill({ Name: "Item edited" });
  expect(await page.locator('[aria-label^="Item "]').count()).toBeLessThan(50);
  await app.tap("Save");
  await expect(app.item("Item edited")).toBeInViewport();

  await app.tap("Edit event");
  await app.fill({ Budget: "" });
  await app.tap("Save");
  await expect(app.text("$200.00 spent")).toBeInViewport({ ratio: 1 });

  await app.sortBy("Name, A to Z");
  await expect(app.item("Item 0")).toBeInViewport();
});

for (const [path, what] of Object.entries({
  "/event/x": "Event",
  "/filter": "Event",
  "/category-form?id=x": "Category",
  "/import": "File",
  "/no/such": "Page",
})) {
  test(`${path} says what is not found, and leads home`, async ({
    app,
    page,
  }) => {
    await page.goto(path);
    await expect(app.heading(`${what} not found`)).toBeVisible();
    await app.tap("Go to Events");
    await expect(app.text("No events yet")).toBeVisible();
  });
}

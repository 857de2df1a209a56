import { expect, PIN, test } from "./fixtures";

test("the sample events are kept apart from one's own", async ({
  app,
  page,
}) => {
  await page.goto("/?data=sample");
  await app.item("Garden wedding").click();
  await page.reload();
  await expect(app.summary).toContainText("$2,577.60");

  await page.goto("/?data=locked");
  await app.enterPin(PIN);
  await expect(app.item("Birthday party")).toContainText("Over by $86.40");

  await page.goto("/?data=own");
  await expect(app.text("No events yet")).toBeVisible();
});

test("a second tab waits for the first", async ({
  planned,
  install,
  context,
}) => {
  const second = await install(await context.newPage());
  await expect(second.text("Bunting is open in another tab")).toBeVisible();
  await planned.page.close();
  await expect(second.item("Garden wedding")).toBeVisible();
});

import { aBackup, anExpense } from "@/test/builders";
import { expect, test as base } from "./fixtures";

const test = base.extend({
  /** In an event whose rows fill the screen, on a clock that only the test moves. */
  async full({ app, page }, provide) {
    await page.clock.install();
    await app.restore(
      aBackup({
        expenses: Array.from({ length: 20 }, (_, index) =>
          anExpense({ name: `Item ${index}` }),
        ),
      }),
    );
    await app.item("Garden wedding").click();
    await provide(app);
  },
});

/** Taps a control, and the same spot again once the screen has answered and `gap` ms have passed. */
async function doubleTap({ page }, control, gap, answered) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await tap();
  await answered();
  await page.clock.runFor(gap);
  await tap();
  await page.clock.resume();
}

for (const gap of [80, 250]) {
  test(`a second tap after ${gap} ms does not reach the next screen`, async ({
    full: app,
  }) => {
    await doubleTap(app, app.button("Add expense"), gap, () =>
      app.field("Name").waitFor(),
    );
    await expect(app.field("Name")).toBeFocused();
    await expect(app.alert).toHaveCount(0);

    await app.fill({ Name: "Band", Amount: "5" });
    await doubleTap(app, app.button("Save"), gap, () =>
      app.button("Edit event").waitFor(),
    );
    await app.swipe("Item 1");
    await doubleTap(app, app.button("Undo"), gap, () =>
      expect(async () => {
        await app.page.clock.runFor(0);
        expect(await app.item("Item 1").isVisible()).toBe(true);
      }).toPass(),
    );
    await doubleTap(app, app.button("Share event"), gap, () =>
      app.dialog.waitFor({ state: "attached" }),
    );
    await app.tap("Close");
    await expect(app.summary).toContainText("$605.00");
  });
}

test("a later tap, a tap after typing and a repeated digit all count", async ({
  full: app,
}) => {
  await doubleTap(app, app.button("Edit event"), 320, () =>
    app.field("Budget").waitFor(),
  );
  await doubleTap(app, app.button("Edit event"), 80, () =>
    app.fill({ Budget: "700" }),
  );
  await expect(app.summary).toContainText("$100.00");

  await app.tap("Back", "Settings", "Set PIN");
  await doubleTap(app, app.button("1"), 80, async () => {});
  await expect(app.page.getByLabel("2 of 6 digits entered")).toBeVisible();
});

import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./fixtures";
import { TOUR } from "./tour";

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: "reduce" } });

    test("axe finds no serious fault, and every control fits a thumb", async ({
      app,
      page,
    }) => {
      test.slow();
      for (const [screen, visit] of Object.entries(TOUR)) {
        await visit(app);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(({ impact }) =>
          ["serious", "critical"].includes(impact),
        );
        expect
          .soft(
            serious.map(
              ({ id, nodes }) =>
                `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
            ),
            screen,
          )
          .toEqual([]);

        const small = await page
          .locator("button:visible, [aria-checked]:visible, [role=tab]:visible")
          .evaluateAll((controls) =>
            controls
              .filter(
                (control) =>
                  Math.min(control.offsetWidth, control.offsetHeight) < 44,
              )
              .map((control) => control.outerHTML),
          );
        expect.soft(small, screen).toEqual([]);
      }
    });
  });
}

test("the keyboard alone logs, sorts, reports, deletes, pays and imports", async ({
  planned: app,
  page,
}) => {
  async function reach(control, key = "Enter") {
    await control.waitFor();
    for (
      let presses = 0;
      !(await control.evaluate(
        (element) => element === document.activeElement,
      ));
      presses++
    ) {
      expect(presses).toBeLessThan(40);
      await page.keyboard.press("Tab");
    }
    await page.keyboard.press(key);
  }

  await reach(app.item("Garden wedding"));
  await reach(app.button("Add expense"));
  await expect(app.field("Name")).toBeFocused();
  await page.keyboard.type("Band\n90\n");
  await reach(app.radio("Other"), "Space");
  await reach(app.button("Save"));
  await reach(app.button(/^Sort/));
  await reach(app.radio("Name, A to Z"));
  await reach(app.button("Share event"));
  for (const key of [...Array(7).fill("Tab"), ...Array(7).fill("Shift+Tab")]) {
    await expect(app.dialog.locator(":focus")).toHaveCount(1);
    await page.keyboard.press(key);
  }
  await expect(app.button("Back")).toHaveCount(0);
  await page.keyboard.press("Escape");
  await expect(app.button("Share event")).toBeFocused();
  await reach(app.tab("Report"));
  await reach(app.item("Other"));
  await reach(app.item("Band"));
  await reach(app.button("Delete expense"));
  await expect(app.summary).toContainText("$390.00");
  await reach(app.button("Undo"));
  await expect(app.summary).toContainText("$300.00");

  await reach(app.item("Band"));
  await reach(app.radio("Not fully paid"), "Space");
  await reach(app.button("Save expense"));
  await reach(app.button(/^To pay/));
  await reach(app.item("Band"));
  await reach(app.button("Save"));
  await expect(app.text("Everything is paid")).toBeVisible();

  await reach(app.button("Back"));
  await reach(app.button("Share event"));
  await reach(app.button("Add from spreadsheet"));
  await reach(app.field("Paste cells"), "Home");
  await page.keyboard.type("Tea,2\nBus,3");
  await reach(app.button("Continue"));
  await reach(app.checkbox(/^Tea/), "Space");
  await reach(app.button("Add 1 expense · $3.00"));
  await expect(app.summary).toContainText("$297.00");
});

import { AxeBuilder } from "@axe-core/playwright";
import { aBackup, aCategory, anExpense } from "@/test/builders";
import { asFile, expect, PIN, test, TWO_EVENTS } from "./fixtures";

/** Each step starts where the one before it ends. */
const TOUR = {
  "first launch": (app) => app.text("No events yet").waitFor(),
  "event form with errors": (app) => app.tap("Create event", "Date", "Save"),
  "event with no expenses": (app) =>
    app.fill({ Name: "Picnic" }).then(() => app.tap("Save", /^Picnic/)),
  "empty report": (app) => app.tab("Report").click(),
  "events and a toast": (app) =>
    app.tap("Back").then(() => app.restore(TWO_EVENTS)),
  "event over budget": (app) => app.tap(/^Lisbon trip/),
  "expense form over budget": (app) => app.tap(/^Train/, "New category"),
  undo: (app) => app.tap("Delete expense", "Back", /^Garden wedding/),
  "expense form": (app) =>
    app.tap("Add expense").then(() => app.fill({ Name: "Ca" })),
  "sort sheet": (app) => app.tap("Cancel", /^Sort/),
  filter: (app) =>
    app.tap("Close", "Filter").then(() => app.checkbox("Gifts").click()),
  "no matches": (app) => app.tap("Done"),
  report: (app) => app.tab("Report").click(),
  "share sheet": (app) => app.tap("Share event"),
  "delete dialog": (app) => app.tap("Close", "Edit event", "Delete event"),
  settings: (app) =>
    app.confirm("Cancel").then(() => app.tap("Cancel", "Back", "Settings")),
  "refused import": (app) => app.pickFile(asFile([])),
  "import preview": (app) =>
    app.pickFile(asFile({ ...TWO_EVENTS, currencySymbol: "€" })),
  "replace preview": (app) => app.radio("Replace all data").click(),
  currency: (app) => app.tap("Cancel", "Currency symbol"),
  categories: (app) => app.tap("Cancel", "Categories"),
  "category form": (app) => app.tap(/^Decor/),
  about: (app) => app.tap("Cancel", "Back", "About"),
  "set PIN": (app) => app.tap("Back", "Set PIN"),
  "settings with a PIN": (app) => app.tap("Cancel").then(() => app.setPin(PIN)),
  lock: (app) => app.page.reload().then(() => app.enterPin("000000")),
  "forgot PIN": (app) =>
    app
      .tap("Forgot PIN")
      .then(() => app.fill({ "Type ERASE to confirm": "ERASE" })),
};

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

test("the keyboard alone logs, sorts, reports and deletes", async ({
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
});

test.describe("on the narrowest phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  /** A browser has no system text size, so this doubles every font size in the style sheet. */
  const doubleText = (page) =>
    page.evaluate(() => {
      for (const { style, selectorText } of [...document.styleSheets].flatMap(
        (sheet) => [...sheet.cssRules],
      )) {
        if (selectorText?.startsWith(".r-") && style.fontSize) {
          style.fontSize = `${parseFloat(style.fontSize) * 2}px`;
        }
      }
    });

  test("every digit of the largest amount shows, at either text size", async ({
    app,
    page,
  }) => {
    const cutOff = () =>
      page
        .getByText("99,999,999.99")
        .filter({ visible: true })
        .evaluateAll((lines) =>
          lines.map(
            (line) =>
              line.scrollWidth > line.clientWidth + 1 ||
              line.getBoundingClientRect().right >
                line.parentElement.getBoundingClientRect().right + 2,
          ),
        );
    await app.createEvent("W".repeat(60), "99999999.99");
    await app.addExpense("W".repeat(60), "99999999.99");
    await expect.poll(cutOff).toEqual([false, false, false, false]);
    await doubleText(page);
    await expect.poll(cutOff).toEqual([false, false, false, false]);
  });

  test("long names show whole, and so does a large amount in a labelled box", async ({
    app,
    page,
  }) => {
    const categories = ["bride", "groom"].map((side) =>
      aCategory({ name: `Accommodation (${side} family)` }),
    );
    const expenses = ["villa by the lake", "caterer and the buffet"].map(
      (what, index) =>
        anExpense({
          name: `Deposit for the ${what}`,
          amountMinor: 11_800_00,
          categoryId: categories[index].id,
        }),
    );
    const expectWhole = async (texts) => {
      await expect(texts).toHaveCount(2);
      const cut = await texts.evaluateAll((lines) =>
        lines.filter(
          (line) =>
            line.scrollWidth > line.clientWidth ||
            line.scrollHeight > line.clientHeight + 1,
        ),
      );
      expect(cut).toHaveLength(0);
    };
    await app.restore(aBackup({ categories, expenses }));
    await app.item("Garden wedding").click();
    await expectWhole(page.getByText(/^Deposit for/));
    await app.tab("Report").click();
    await expectWhole(page.getByText(/^Accommodation/));

    await app.tab("Expenses").click();
    await app.tap("Filter");
    await app.fill({ Minimum: "10,000,000.00", Maximum: "99,999,999.99" });
    await expectWhole(app.field(/^M..imum$/));
    await expect(app.text("Minimum")).toBeVisible();
  });

  test("at 200% text, form buttons and PIN keys can be reached", async ({
    app,
    page,
  }) => {
    await app.text("No events yet").waitFor();
    await doubleText(page);
    await app.createEvent("Picnic", "50");
    await app.addExpense("Bread", "5", "Other");
    await app.tap(
      "Back",
      "Settings",
      "Set PIN",
      ..."7890",
      "Delete digit",
      "Cancel",
    );
    await app.setPin(PIN);
    await expect(app.text("PIN set")).toBeInViewport();
  });
});

import { aBackup, aCategory, anExpense } from "@/test/builders";
import { expect, PIN, test } from "./fixtures";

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

import { expect, expectRows, test } from "./fixtures";

test("pasted cells wait for the order of their dates, follow a change of column, and can be undone", async ({
  app,
}) => {
  await app.createEvent("Wedding", "2000");
  await app.tap("Add from spreadsheet");
  await app.fill({
    "Paste cells": [
      "Item\tQuote\tCost\tType\tBooked",
      "Rings\t900\t980\tJewellery\t03/11/2026",
      "Invitations\t200\t214.50\tOther\t01/12/2026",
      "Fireworks\t\tTBC",
    ].join("\n"),
  });
  await app.tap("Continue");
  await expect(app.button("Add 2 expenses · $1,194.50")).toBeDisabled();
  await expect(app.text("“TBC” is not an amount")).toBeVisible();
  await app.radio("Day first").click();
  await expect(app.checkbox(/^Rings/)).toContainText(
    "New category: Jewellery · Nov 3, 2026",
  );
  await app.tap(/^Amount column/);
  await app.radio("Quote").click();
  await app.tap("Add 2 expenses · $1,100.00");

  await expect(app.text("Added 2 expenses")).toBeVisible();
  await expectRows(app, "Invitations", "Rings");
  await app.tap("Undo");
  await expect(app.text("No expenses yet")).toBeVisible();
  await app.tap("Back", "Settings", "Categories");
  await expect(app.button(/ expenses$/)).toHaveCount(6);
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });

  test("an event's own spreadsheet has semicolons, and adds nothing twice", async ({
    wedding: app,
  }) => {
    await app.tap("Share event");
    const file = await app.download("Spreadsheet (CSV)");
    expect(String(file.buffer)).toContain(
      "2026-12-02;Hall;Venue;500,00;;500,00;;$",
    );

    await app.tap("Share event", "Add from spreadsheet");
    await app.pickFile(file, "Choose file");
    await expect(app.text("Already in this event")).toHaveCount(3);
    await app.checkbox(/^Hall/).click();
    await app.tap("Add 1 expense · $500,00");
    await expect(app.item("Hall")).toHaveCount(2);
  });
});

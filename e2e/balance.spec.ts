import { expect, expectRows, test } from "./fixtures";

test("a wedding's deposits and refunds add up, and survive a restart, both backups and a swap", async ({
  app,
  other,
  page,
}) => {
  await app.createEvent("Garden wedding", "11500");
  await app.tap("Add expense");
  await app.radio("Not fully paid").click();
  await app.fill({ Name: "Venue", Amount: "5250", "Paid so far": "1000" });
  await app.pickDay("Due date", "2020-01-04");
  await app.tap("Save");
  await app.addExpense("Dress", "774");
  await app.addExpense("Lanterns", "278");
  await app.addExpense("Spares", "69.50", "Refund");
  await expect(app.summary).toContainText(
    /1 overdue.*\$5,267\.50Total spent\$6,232\.50.*\$1,982\.50 paid · \$4,250\.00 to pay/,
  );
  await app.sortBy("Amount, lowest first");
  await expectRows(app, "Spares", "Lanterns", "Dress", "Venue");
  await expect(app.item("Spares")).toHaveAccessibleName(/−\$69\.50, Refund/);

  await app.tap(/^To pay/, /^Venue/);
  await app.fill({ Amount: "2000" });
  await app.tap("Save", "Back");
  await expect(app.summary).toContainText(
    /\$5,267\.50.*\$3,982\.50 paid · \$2,250\.00 to pay/,
  );
  await app.item("Venue").click();
  await app.fill({ Amount: "5500" });
  await app.tap("Save");

  const figures = /\$5,017\.50.*\$3,982\.50 paid · \$2,500\.00 to pay/;
  await expect(app.summary).toContainText(figures);
  await page.reload();
  await expect(app.summary).toContainText(figures);

  await app.tap("Share event");
  const files = [await app.download("Send to a co-organiser")];
  await app.tap("Back", "Settings");
  files.push(
    await app.download("Export JSON"),
    await app.download("Export .db"),
  );
  for (const file of files) {
    await other.pickFile(file);
    await other.tap(
      "Confirm import",
      /^Garden wedding.*\$2,500\.00 to pay, 1 overdue/,
    );
    await expect(other.summary).toContainText(figures);
    await other.tap("Back", "Settings", "Undo import", "Back");
  }
});

test.describe("in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("a trip has its own currency, and says what is left today until midnight", async ({
    planned: app,
    page,
  }) => {
    await page.clock.install({ time: new Date("2027-01-09T23:00+09:00") });
    await page.reload();
    await app.tap("Add event", "Currency");
    await app.radio("¥").click();
    await app.fill({ Name: "Japan", Budget: "300000" });
    await app.pickDay("Date", "2027-01-03");
    await app.pickDay("Last day", "2027-01-16");
    await app.tap("Save", /^Japan.*Day 7 of 14/);
    await app.addExpense("Hotels", "180000", "Yesterday");
    await app.tap("Add expense");
    await app.fill({ Name: "Ramen", Amount: "3280" });
    await expect(app.text("¥11,720 left today of ¥15,000")).toBeVisible();
    await app.tap("Save", "Back");
    await expect(app.item("Japan")).toContainText("¥11,720 left today");
    await expect(app.item("Garden wedding")).toContainText("$390.00");

    await page.clock.fastForward("01:00:00");
    await expect(app.item("Japan")).toContainText(
      /Day 8 of 14.*¥16,674 left today/,
    );
  });
});

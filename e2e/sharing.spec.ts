import { parse } from "papaparse";
import { aBackup, anExpense } from "@/test/builders";
import { asFile, expect, expectRows, test, TWO_EVENTS } from "./fixtures";

const share = (app, way) =>
  app.tap("Share event").then(() => app.download(way));
const send = (app) => share(app, "Send to a co-organiser");

/** From the Events list, and into the wedding. */
async function receive(app, file, inPreview = async () => {}) {
  await app.tap("Settings");
  await app.pickFile(file);
  await inPreview();
  await app.tap("Confirm import", "Back", /^Garden wedding/);
}

test("two phones add, edit and delete, swap files, and agree", async ({
  wedding: mine,
  other: theirs,
}) => {
  const invitation = await send(mine);
  expect(invitation.name).toMatch(
    /^event-budget-Garden-wedding-\d{8}-\d{4}\.json$/,
  );
  expect(String(invitation.buffer)).not.toMatch(/Lisbon|Train|Café|Transport/);
  await receive(theirs, invitation, () =>
    expect(theirs.page.getByRole("radio")).toHaveAccessibleName("Merge"),
  );

  await mine.addExpense("Band", "200", "Other");
  await mine.tap(/^Cake/, "Delete expense");
  await expect(mine.button("Undo")).toBeVisible();
  const myFile = await send(mine);
  await expect(mine.button("Undo")).toBeHidden({ timeout: 1500 });

  await theirs.addExpense("Rings", "90", "Gifts");
  await theirs.tap(/^Flowers/, "Delete expense", /^Hall/);
  await theirs.fill({ Amount: "550" });
  await theirs.tap("Save");

  for (const [app, file, preview] of [
    [
      mine,
      await send(theirs),
      /\$220\.00 → \$160\.00.*\$500\.00 → \$550\.00.*Flowers/,
    ],
    [theirs, myFile, /\$330\.00 → \$160\.00.*Flowers.*Cake.*Band/],
  ]) {
    await app.tap("Back");
    await receive(app, file, () =>
      expect(app.page.getByRole("main")).toContainText(preview),
    );
    await app.sortBy("Name, A to Z");
    await expectRows(app, "Band", "Hall", "Rings");
    await expect(app.summary).toContainText("$160.00");
  }
});

test("Keep recovers an expense that was deleted by mistake", async ({
  wedding: app,
}) => {
  await app.tap(/^Cake/, "Delete expense", /^Hall/, "Delete expense", "Back");
  await receive(app, asFile(TWO_EVENTS), async () => {
    await app.checkbox("Keep Hall").click();
    await expect(app.text("Remaining $920.00 → $420.00")).toBeVisible();
  });
  await expectRows(app, "Hall", "Flowers");
});

test("awkward names stay text in the spreadsheet and the report", async ({
  app,
  page,
}) => {
  const names = ["=1+1", "<b>Cake</b>", '"Tea", milk', "Торт"];
  await app.restore(
    aBackup({
      expenses: names.map((name) => anExpense({ name, note: "one\ntwo" })),
    }),
  );
  await app.item("Garden wedding").click();

  const { buffer } = await share(app, "Spreadsheet (CSV)");
  const rows = parse(String(buffer), { header: true }).data;
  expect(rows).toMatchObject(
    ["'=1+1", ...names.slice(1)].map((Name) => ({
      Name,
      Amount: "30.00",
      Note: "one\ntwo",
    })),
  );

  await app.tap("Share event", "Report (PDF)");
  const report = page.frameLocator("iframe");
  await expect(report.locator("td:has(.note)")).toContainText(names);
  await expect(report.locator("dd")).toHaveText([
    "$1,000.00",
    "$120.00",
    "$880.00",
  ]);
});

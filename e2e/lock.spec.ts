import { pbkdf2Sync } from "node:crypto";
import { EVENT_ID } from "@/test/builders";
import { everyRoute } from "@/test/routes";
import {
  asFile,
  expect,
  PIN,
  storedBytes,
  test as base,
  TWO_EVENTS,
} from "./fixtures";

const test = base.extend({
  /** In Settings, with a PIN set. */
  async guarded({ planned, page }, provide) {
    await page.clock.install();
    await planned.tap("Settings");
    await planned.setPin(PIN);
    await provide(planned);
  },
});

/** The clock stands still at each end, so the absence is exact. */
async function stayAway(app, seconds) {
  const left = await app.page.evaluate(() => Date.now());
  await app.page.clock.setFixedTime(left);
  await app.setVisible(false);
  await expect(app.page.getByLabel("Bunting is hidden").last()).toBeInViewport({
    ratio: 1,
  });
  await app.page.clock.setFixedTime(left + seconds * 1000);
  await app.setVisible(true);
  await app.page.clock.setSystemTime(left + seconds * 1000);
}

const FIGURES = /Garden wedding|Lisbon|Cake|Hall|\$\d+\.\d\d/;

async function expectLocked(app) {
  await expect(app.heading("Enter PIN")).toBeVisible();
  expect(await app.page.locator("body").innerHTML()).not.toMatch(FIGURES);
  await expect(app.dialog).toHaveCount(0);
}

test("the stored hash is standard PBKDF2-SHA256", async ({ guarded: app }) => {
  const [, hash, salt] = /\$([\da-f]{64})([\da-f]{32})/.exec(
    await storedBytes(app.page),
  );
  expect(hash).toBe(
    pbkdf2Sync(PIN, Buffer.from(salt, "hex"), 100_000, 32, "sha256").toString(
      "hex",
    ),
  );
});

test("locks after 60 s away or a clock set back, and not after 59 s", async ({
  guarded: app,
}) => {
  await stayAway(app, 59);
  await app.tap("Categories");
  for (const seconds of [60, -300]) {
    await stayAway(app, seconds);
    await expectLocked(app);
    await app.enterPin(PIN);
    await expect(app.heading("Events")).toBeVisible();
  }
});

test("Back and Forward reach nothing", async ({ guarded: app, page }) => {
  await app.tap("Back", /^Garden wedding/, /^Cake/);
  await stayAway(app, 60);
  for (const step of ["back", "forward", "forward"]) {
    await page.evaluate(
      (method) =>
        navigation[method === "back" ? "canGoBack" : "canGoForward"] &&
        history[method](),
      step,
    );
    await expectLocked(app);
  }
});

test("a link to any route shows no figure, even for a frame", async ({
  guarded: app,
  page,
}) => {
  await page.addInitScript(() => {
    window.everShown = "";
    new MutationObserver(
      () => (window.everShown += document.body?.textContent),
    ).observe(document, { childList: true, subtree: true });
  });
  for (const route of everyRoute(EVENT_ID)) {
    await page.goto(route);
    await expectLocked(app);
    expect(await page.evaluate("everShown")).not.toMatch(FIGURES);
    await page.keyboard.type(PIN);
    await expect(app.heading("Events")).toBeVisible();
  }
});

test("a toast, a form and a dialog all close, and the form can be resumed", async ({
  guarded: app,
}) => {
  await app.tap(
    "Back",
    /^Garden wedding/,
    /^Cake/,
    "Delete expense",
    "Edit event",
  );
  await app.fill({ Budget: "2,500", Note: "Half typed" });
  await app.tap("Delete event");
  await expect(app.text("Deleted “Cake”")).toBeVisible();
  await stayAway(app, 61);
  await expectLocked(app);

  await app.enterPin(PIN);
  await app.tap("Resume");
  await expect(app.field("Note")).toHaveValue("Half typed");
  await stayAway(app, 61);
  await app.enterPin(PIN);
  await app.tap("Resume", "Save");
  await expect(app.item("Garden wedding")).toContainText("$1,920.00 remaining");
  await expect(app.button("Resume")).toBeHidden();
});

test("an import outlasts a lock that comes on in the file picker", async ({
  guarded: app,
  page,
}) => {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    app.tap("Import file"),
  ]);
  await stayAway(app, 90);
  await chooser.setFiles({
    ...asFile({ ...TWO_EVENTS, expenses: [] }),
    mimeType: "text/plain",
  });
  await expectLocked(app);

  await app.enterPin(PIN);
  await app.tap("Resume");
  await app.radio("Replace all data").click();
  await stayAway(app, 90);
  await app.enterPin(PIN);
  await app.tap("Resume", "Confirm import");
  await expect(app.item("Garden wedding")).toContainText("$1,000.00 remaining");
});

test("a resumed import plans against what was logged meanwhile", async ({
  guarded: app,
}) => {
  await app.pickFile(asFile(TWO_EVENTS));
  await expect(app.radio("Merge")).toContainText("Nothing to add");
  await stayAway(app, 60);
  await app.enterPin(PIN);
  await app.tap(/^Garden wedding/, /^Cake/, "Delete expense", "Back", "Resume");
  await expect(app.checkbox("Keep Cake")).toBeVisible();
  await expect(app.button("Undo")).toBeHidden({ timeout: 1500 });
});

for (const way of ["Export .db", "Export JSON"]) {
  test(`replacing the data from ${way} keeps the PIN`, async ({
    guarded: app,
    page,
  }) => {
    await app.pickFile(await app.download(way));
    await app.radio("Replace all data").click();
    await app.tap("Confirm import", "Back");
    await page.reload();
    await app.enterPin(PIN);
    await expect(app.item("Garden wedding")).toBeVisible();
  });
}

test("changing and removing need the current PIN", async ({
  guarded: app,
  page,
}) => {
  async function answer(prompt, pin) {
    await app.text(prompt).waitFor();
    await app.enterPin(pin);
  }
  await app.tap("Change PIN");
  await answer("Enter current PIN", PIN);
  await answer("Choose a 6-digit PIN", "111111");
  await answer("Enter it again", "222222");
  await answer("The PINs did not match. Start again", "000042");
  await answer("Enter it again", "000042");

  await app.tap("Remove PIN", ...PIN);
  await answer("Wrong PIN. 4 attempts left", "000042");
  await expect(app.button("Set PIN")).toBeVisible();
  await page.goto("/");
  await expect(app.item("Garden wedding")).toBeVisible();
});

test("wrong entries anywhere add up, and Forgot PIN erases during the lockout", async ({
  guarded: app,
  page,
}) => {
  for (const [index, row] of [
    "Change PIN",
    "Remove PIN",
    "Change PIN",
    "Remove PIN",
  ].entries()) {
    await app.tap(row, ..."999999");
    await expect(app.alert).toContainText(`${4 - index} attempt`);
    await app.tap("Cancel");
  }
  await app.tap("Back", "Add event");
  await app.fill({ Name: "Surprise" });
  await stayAway(app, 60);
  await app.enterPin("999999");
  await expect(page.getByRole("timer")).toBeVisible();

  await app.erase("Forgot PIN");
  await expect(app.button("Resume")).toBeHidden();
  await page.reload();
  await expect(app.text("No events yet")).toBeVisible();
});

test("a keyboard works beside the pad, and a screen reader hears no digit", async ({
  guarded: app,
  page,
}) => {
  await page.reload();
  await expectLocked(app);
  await page.keyboard.type("1x2");
  await app.tap("3", "9", "Delete digit");
  await page.keyboard.type("48");
  await page.keyboard.press("Backspace");
  await expect(page.getByRole("status")).toHaveAccessibleName(
    "4 of 6 digits entered",
  );
  expect(await page.locator("body").ariaSnapshot()).not.toContain("1234");
  await page.keyboard.type("56");
  await expect(app.heading("Events")).toBeVisible();
});

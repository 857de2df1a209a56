// Takes the README's pictures from the exported app and its sample events.
import { chromium } from "@playwright/test";
import { launchOptions, servePreview } from "@/test/chromium";
import { drive } from "@/test/driver";

const wedding = /^Garden wedding/;

const PICTURES = {
  light: {
    events: (app) => app.button(wedding).waitFor(),
    expenses: (app) => app.tap(wedding),
    async "new-expense"(app) {
      await app.tap(wedding, "Add expense");
      await app.fill({ Name: "Flo" });
      await app.tap(/^Flowers ·/);
      await app.fill({ Amount: "120.00" });
    },
  },
  dark: {
    report: (app) => app.tap(wedding).then(() => app.tab("Report").click()),
  },
};

const preview = await servePreview();
const browser = await chromium.launch(launchOptions);
for (const [colorScheme, pictures] of Object.entries(PICTURES)) {
  for (const [name, visit] of Object.entries(pictures)) {
    const page = await browser.newPage({
      colorScheme,
      locale: "en-US",
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
    });
    await page.goto(`${preview.url}/?data=sample`);
    await visit(drive(page));
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
}
await browser.close();
preview.close();

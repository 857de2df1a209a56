import { readFile } from "node:fs/promises";

/** Works the app in a browser as a person would, finding controls by role and name. */
export function drive(page) {
  const role = (kind) => (name) => page.getByRole(kind, { name, exact: true });
  const [button, field, radio, checkbox, tab, heading] = [
    "button",
    "textbox",
    "radio",
    "checkbox",
    "tab",
    "heading",
  ].map(role);
  /** A card or row, whose name goes on with its details. */
  const item = (name) =>
    button(new RegExp(`^${name.replace(/[^\w\s]/g, "\\$&")},`));
  const dialog = page.getByRole("dialog");

  async function tap(...names) {
    for (const name of names) await button(name).click();
  }
  async function fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await field(label).fill(value);
    }
  }

  return {
    page,
    button,
    field,
    radio,
    checkbox,
    tab,
    heading,
    item,
    dialog,
    tap,
    fill,
    text: (words) =>
      page.getByText(words, { exact: true }).filter({ visible: true }),
    summary: role("region")("Summary"),
    rows: button(
      /^(?!To pay)[^,]+(, [a-z ]+)?, −?\D{0,4}[\d.,]*\d, (?!<?[\d.,]+%)/,
    ),
    alert: page.getByRole("alert"),

    /** From the top down. A virtualised list reuses rows, so their order in the page says nothing. */
    rowNames() {
      return this.rows.evaluateAll((rows) =>
        rows
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map((row) => row.ariaLabel.split(",")[0]),
      );
    },

    confirm: (name) =>
      dialog.getByRole("button", { name, exact: true }).click(),

    async createEvent(name, budget) {
      await tap("Add event");
      await fill({ Name: name, Budget: budget });
      await tap("Save");
      await item(name).click();
    },

    async addExpense(name, amount, category?) {
      await tap("Add expense");
      await fill({ Name: name, Amount: amount });
      if (category) await radio(category).click();
      await tap("Save");
      await button("Add expense").waitFor();
    },

    async pickDay(opener, day) {
      await tap(opener);
      await page.locator("input[type=date]").fill(day);
      await tap("Use this date");
    },

    async swipe(name, distance = 160) {
      await item(name).hover();
      const { x, y, width, height } = await item(name).boundingBox();
      await page.mouse.move(x + width - 90, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 90 - distance, y + height / 2, {
        steps: 10,
      });
      await page.mouse.up();
    },

    longPress: (name) => item(name).click({ delay: 700 }),

    async sortBy(order) {
      await tap(/^Sort/);
      await radio(order).click();
    },

    enterPin: (pin) => tap(...pin),

    /** From Settings. */
    async setPin(pin) {
      await tap("Set PIN", ...pin);
      await heading("Enter it again").waitFor();
      await tap(...pin);
      await button("Change PIN").waitFor();
    },

    async erase(opener) {
      await tap(opener);
      await fill({ "Type ERASE to confirm": "ERASE" });
      await this.confirm("Erase all data");
      await heading("No events yet").waitFor();
    },

    async download(buttonName) {
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        tap(buttonName),
      ]);
      return {
        name: download.suggestedFilename(),
        buffer: await readFile(await download.path()),
      };
    },

    /** Takes a path, or a name and a buffer. */
    async pickFile(file, opener = "Import file") {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        tap(opener),
      ]);
      await chooser.setFiles(
        typeof file === "string"
          ? file
          : { mimeType: "application/octet-stream", ...file },
      );
    },

    /** Imports a backup's contents, from the Events list and back to it. */
    async restore(backup) {
      await tap("Settings");
      await this.pickFile({
        name: "backup.json",
        buffer: Buffer.from(JSON.stringify(backup)),
      });
      await tap("Confirm import", "Back");
    },

    /** A browser tab reports leaving and returning through its visibility. */
    setVisible: (visible) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, "visibilityState", {
            value,
            configurable: true,
          });
          document.dispatchEvent(new Event("visibilitychange"));
        },
        visible ? "visible" : "hidden",
      ),
  };
}

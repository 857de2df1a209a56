import { anExpense } from "@/test/builders";
import { asFile, PIN, TWO_EVENTS } from "./fixtures";

/** Every screen, sheet and dialog. Each step starts where the one before it ends. */
export const TOUR = {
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
  "a deposit and a sum": (app) =>
    app
      .radio("Not fully paid")
      .click()
      .then(() => app.fill({ Amount: "80×4" })),
  "event chooser": (app) =>
    app.pickDay("Due date", "2020-01-04").then(() => app.tap(/^Event:/)),
  "an overdue bill": (app) => app.tap("Close", "Save"),
  "to pay": (app) => app.tap(/^To pay/),
  "record payment": (app) => app.tap(/^Ca, /),
  "row menu": (app) =>
    app.tap("Cancel", "Back").then(() => app.longPress("Ca")),
  search: (app) =>
    app.tap("Close", "Search").then(() => app.page.keyboard.type("30")),
  "sort sheet": (app) => app.tap("Close search", /^Sort/),
  filter: (app) =>
    app.tap("Close", "Filter").then(() => app.checkbox("Gifts").click()),
  "no matches": (app) => app.tap("Done"),
  report: (app) => app.tab("Report").click(),
  "category budgets": (app) =>
    app
      .tap("Category budgets")
      .then(() => app.fill({ Venue: "400", Decor: "700" })),
  "report with budgets": (app) => app.tap("Save"),
  "share sheet": (app) => app.tap("Share event"),
  "add from spreadsheet": (app) => app.tap("Add from spreadsheet"),
  "a spreadsheet's rows": (app) =>
    app
      .fill({ "Paste cells": "Rings\t-980\t3/11/2026\nCars\tTBC" })
      .then(() => app.tap("Continue")),
  "column choice": (app) => app.tap(/^Date column/),
  "an event's currency": (app) =>
    app.tap("Close", "Cancel", "Edit event", "Currency"),
  "delete dialog": (app) => app.tap("Delete event"),
  settings: (app) =>
    app.confirm("Cancel").then(() => app.tap("Cancel", "Back", "Settings")),
  "refused import": (app) => app.pickFile(asFile([])),
  "import preview": (app) =>
    app.pickFile(
      asFile({
        ...TWO_EVENTS,
        expenses: [...TWO_EVENTS.expenses, anExpense()],
      }),
    ),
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

import { aCategory } from "../builders";
import { expectText, fill, openWedding, press, tap } from "./phone";

it("sets category budgets before any expense, and shows what is left of each", async () => {
  await openWedding([], { categories: [aCategory()] });
  await press("tab", "Report");
  await tap("Category budgets", "New category");
  await fill({ Music: "400", "New category": "Flowers" });
  await expectText("$600.00 not assigned");
  await tap("Add");
  await fill({ Flowers: "700" });
  await expectText("$100.00 over the budget");
  await tap("Save");
  await expectText("$700.00 left of $700.00");

  await tap("Add expense");
  await fill({ Name: "Band", Amount: "450" });
  await press("radio", "Music");
  await expectText("$50.00 over for Music");
  await tap("Save");
  await expectText("$50.00 over its $400.00");

  await tap("Back", "Settings", "Categories", /^Music/, "Delete category");
  await expectText(/Its budget in 1 event will be removed too/);
});

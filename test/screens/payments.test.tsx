import { dayOf } from "@/libs/days";
import { anEvent, anExpense, EVENT_ID, NOW } from "../builders";
import { expectText, fill, moveAppTo, openWedding, tap } from "./phone";

const venue = anExpense({
  name: "Venue",
  amountMinor: 500_00,
  paidMinor: 100_00,
  dueDate: "2027-01-04",
});

it("pays in full with two taps, and Undo puts the record back as it was", async () => {
  const { repository } = await openWedding([venue]);
  await expectText("1 overdue");
  await tap(/^To pay/, /^Venue/, "Save");
  await expectText("Everything is paid");
  await tap("Undo");
  expect(await repository.expensesOf(EVENT_ID)).toEqual([venue]);
});

it("refuses a payment above what is owed, and keeps a later edit through Undo", async () => {
  const { repository } = await openWedding([venue]);
  await tap(/^To pay/, /^Venue/);
  await fill({ Amount: "400.01" });
  await tap("Save");
  await expectText("That is more than the $400.00 left to pay");
  await fill({ Amount: "50" });
  await tap("Save", "Back", /^Venue/);
  await fill({ Note: "Barn" });
  await tap("Save", "Undo");
  expect(await repository.expensesOf(EVENT_ID)).toMatchObject([
    { paidMinor: 100_00, note: "Barn" },
  ]);
});

it("turns to the next day on return from the background", async () => {
  const { clock } = await openWedding([], {
    events: [anEvent({ date: dayOf(NOW), days: 4 })],
  });
  await expectText("$250.00 left today of $250.00");
  clock.advance(86_400_000);
  await moveAppTo("active");
  await expectText("$333.33 left today of $333.33");
});

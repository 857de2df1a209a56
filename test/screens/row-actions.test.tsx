import { act, fireEvent, screen } from "@testing-library/react-native";
import { dayOf } from "@/libs/days";
import { anEvent, anExpense, EVENT_ID, NOW, uuid } from "../builders";
import { expectValue, fill, openWedding, tap } from "./phone";

const trip = anEvent({ id: uuid(2), name: "Lisbon trip" });
const band = anExpense({ name: "Band", paidMinor: 10_00, note: "Deposit" });
let repository;

beforeEach(async () => {
  ({ repository } = await openWedding([band], { events: [anEvent(), trip] }));
});

it("offers the menu as accessibility actions, and moves by a deletion and a new expense", async () => {
  const row = await screen.findByRole("button", { name: /^Band/ });
  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual([
    "Log again today",
    "Record payment",
    "Move to another event",
    "Delete",
  ]);
  await act(async () =>
    fireEvent(row, "accessibilityAction", {
      nativeEvent: { actionName: "move" },
    }),
  );
  await tap("Lisbon trip");

  const { expenses, deletions } = await repository.records();
  expect(expenses).toMatchObject([
    { eventId: trip.id, name: "Band", paidMinor: 10_00, note: "Deposit" },
  ]);
  expect(expenses[0].id).not.toBe(band.id);
  expect(deletions).toMatchObject([{ id: band.id, eventId: EVENT_ID }]);
  await tap("Undo");
  expect(await repository.records()).toMatchObject({
    expenses: [band],
    deletions: [],
  });
});

it("saves a form's edits before it takes one of those actions", async () => {
  await tap(/^Band/);
  await fill({ Amount: "50" });
  await tap("Record payment");
  expectValue("Amount", "40.00");
  await tap("Cancel", /^Band/, "Log again today");
  expect(await repository.expensesOf(EVENT_ID)).toMatchObject([
    { amountMinor: 50_00, paidMinor: 10_00 },
    { amountMinor: 50_00, paidMinor: null, date: dayOf(NOW) },
  ]);
});

it("selects a suggested amount, and lets go of the selection at the first key", async () => {
  await tap("Add expense", "Band · $30.00");
  expect(screen.getByLabelText("Amount").props.selection).toEqual({
    start: 0,
    end: 5,
  });
  await fill({ Amount: "4" });
  expect(screen.getByLabelText("Amount").props.selection).toBeUndefined();
});

import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { dayOf, shiftDay } from "@/libs/days";
import { AppError } from "@/libs/errors";
import {
  aCategory,
  anExpense,
  aPickedFile,
  EARLIER,
  EVENT_ID,
  NOW,
} from "../builders";
import {
  expectText,
  expectValue,
  fill,
  holdNext,
  openWedding,
  press,
  tap,
} from "./phone";

const HOUR = 3_600_000;

it("dates an expense by the calendar, in a form that was left open overnight", async () => {
  const { repository, clock } = await openWedding([]);
  const evening = dayOf(clock.now());
  await tap("Add expense");
  await fill({ Name: "Dinner", Amount: "40" });
  await tap("Save and add another");
  clock.advance(24 * HOUR);
  await fill({ Name: "Coffee", Amount: "4" });
  expect(screen.getByRole("radio", { name: "Today" })).toBeChecked();
  await tap("Save");
  expect(await repository.expensesOf(EVENT_ID)).toMatchObject([
    { date: evening },
    { date: shiftDay(evening, 1) },
  ]);
});

describe("while Save and add another is writing", () => {
  let repository, finishWrite;
  beforeEach(async () => {
    ({ repository } = await openWedding([]));
    await tap("Add expense");
    await fill({ Name: "Dinner", Amount: "40" });
    finishWrite = holdNext(repository, "write");
    await tap("Save and add another");
    expectValue("Name", "");
    await fill({ Name: "Cof" });
  });

  it("the next name is kept", async () => {
    await finishWrite();
    expectValue("Name", "Cof");
  });

  it("the next Save waits its turn", async () => {
    await fill({ Amount: "4" });
    await tap("Save");
    await finishWrite();
    await expectText("$956.00");
  });

  it("a failure brings the input back, and keeps the next name as a draft", async () => {
    await finishWrite(new AppError("write-failed"));
    await expectText("Could not save — device storage may be full");
    expectValue("Name", "Dinner");
    await tap("Save", "Back", "Resume");
    expectValue("Name", "Cof");
  });
});

it("counts a write whose refresh fails, and catches up", async () => {
  const { repository, logError } = await openWedding([anExpense()]);
  const failure = new Error("disk I/O error");
  jest
    .spyOn(repository, "overview")
    .mockRejectedValueOnce(failure)
    .mockRejectedValueOnce(failure);
  await tap("Edit event", "Delete event", "Delete");
  await expectText("Undo");
  await expectText("No events yet");
  expect(logError).toHaveBeenCalledWith(failure);
});

it("keeps when a record was created, through an edit", async () => {
  const { repository } = await openWedding([anExpense()]);
  for (const opener of [/^Cake/, "Edit event"]) {
    await tap(opener);
    await fill({ Note: "Edited" });
    await tap("Save");
  }
  const edited = [
    { note: "Edited", createdAt: EARLIER, updatedAt: NOW.toISOString() },
  ];
  expect(await repository.records()).toMatchObject({
    events: edited,
    expenses: edited,
  });
});

it("does not ask about a form that was changed and changed back", async () => {
  await openWedding([anExpense()], { categories: [aCategory()] });
  await tap("Filter");
  await press("checkbox", "Music");
  await press("checkbox", "Music");
  await act(async () => router.back());
  await tap(/^Cake/);
  await fill({ Amount: "30" });
  await act(async () => router.back());
  expect(screen.queryByText(/Discard your changes|Edit expense/)).toBeNull();
});

it("has nothing to tap while Erase is running", async () => {
  const { repository } = await openWedding([]);
  await tap("Back", "Settings", "Erase all data");
  await fill({ "Type ERASE to confirm": "ERASE" });
  const finishWrite = holdNext(repository, "write");
  await tap("Erase all data");
  expect(screen.queryAllByRole("button")).toEqual([]);
  expect(screen.getByLabelText("Working")).toBeOnTheScreen();
  await finishWrite();
  await expectText("No events yet");
});

it("drops an old refusal when the next action in Settings starts", async () => {
  const { files } = await openWedding([]);
  files.pick.mockResolvedValue(aPickedFile("milk"));
  await tap("Back", "Settings");
  for (const next of [
    ["Export JSON"],
    ["About", "Back"],
    ["Erase all data", "Cancel"],
  ]) {
    await tap("Import file");
    await expectText("File is not a backup from this app");
    await tap(...next);
    expect(screen.queryByText("File is not a backup from this app")).toBeNull();
  }
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { anExpense, someRecords } from "../builders";
import { installWith, sqliteDevice } from "../sqlite";
import {
  expectText,
  fill,
  launch,
  openWedding,
  press,
  servicesOn,
  tap,
} from "./phone";

it("logs expenses against a budget, and has them and their sort after a restart", async () => {
  const services = servicesOn((await sqliteDevice()).openStorage);
  await launch(services);
  await tap("Create event");
  await fill({ Name: "Party", Budget: "1,000" });
  await tap("Save", /^Party/, "Add expense");
  await fill({ Name: "Hall", Amount: "250.50" });
  await press("radio", "Venue");
  await tap("Save and add another");
  await fill({ Name: "Band", Amount: "100" });
  await tap("Save", /^Sort/);
  await press("radio", "Amount, lowest first");
  await expectText("$649.50");

  screen.unmount();
  await launch(services);
  await tap(/^Party/);
  for (const text of ["$649.50", "$350.50", "35% used", "Band", "Hall"]) {
    await expectText(text);
  }
  expect(screen.getByLabelText("Sort: Amount, lowest first")).toBeOnTheScreen();
});

it("deletes by an accessibility action, and Undo writes the same record back", async () => {
  const cake = anExpense();
  const { repository } = await openWedding([cake]);
  const row = await screen.findByRole("button", { name: /^Cake/ });
  await act(async () =>
    fireEvent(row, "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    }),
  );
  await expectText("No expenses yet");
  expect(await repository.records()).toMatchObject({
    expenses: [],
    deletions: [{ id: cake.id }],
  });

  await tap("Undo");
  await expectText("$970.00");
  expect(await repository.records()).toMatchObject({
    expenses: [cake],
    deletions: [],
  });
});

it("does not count an untouched Save as an edit", async () => {
  const cake = anExpense();
  const { repository } = await openWedding([cake]);
  await tap(/^Cake/, "Save", "Edit event", "Save", "Back");
  expect(await repository.records()).toEqual(someRecords({ expenses: [cake] }));
});

it("keeps the input when the disk is full, and saves it once there is room", async () => {
  // Nine such notes fill a page, so that the next needs a new one.
  const note = "礼".repeat(500);
  const install = await openWedding(
    Array.from({ length: 9 }, () => anExpense({ note })),
  );
  await install.fillDisk();
  await tap("Add expense");
  await fill({ Name: "Band", Amount: "100", Note: note });
  await tap("Save");
  await expectText("Could not save — device storage may be full");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Band");

  await install.freeDisk();
  await tap("Save", "Back");
  await expectText("$630.00 remaining");
});

it("asks before the system's Back discards typed text", async () => {
  await openWedding([]);
  await tap("Add expense");
  await fill({ Name: "Band" });
  await act(async () => router.back());
  await tap("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Band");

  await act(async () => router.back());
  await tap("Discard");
  expect(screen.queryByLabelText("Name")).toBeNull();
});

it("says when its data cannot be opened, and can try again", async () => {
  const { file, openStorage } = await installWith(someRecords());
  await file.query("UPDATE settings SET schemaVersion = 3");
  await launch(servicesOn(openStorage));
  await expectText("Your data is from a newer version");

  await file.query("UPDATE settings SET schemaVersion = 2");
  await tap("Try again");
  await expectText("Garden wedding");
});

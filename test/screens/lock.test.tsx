import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { hashPin } from "@/libs/lock/pin-hash";
import { anExpense, EVENT_ID, someRecords } from "../builders";
import { createMemoryRepository } from "../memory-repository";
import { everyRoute } from "../routes";
import { expectText, fill, launch, moveAppTo, servicesOn, tap } from "./phone";

const PIN = "123456";
let services, repository;

beforeEach(async () => {
  repository = createMemoryRepository();
  services = servicesOn(async () => ({ repository }));
  await repository.write({
    put: someRecords({ expenses: [anExpense()] }),
    settings: await hashPin(services.hasher, PIN),
  });
  await launch(services);
});

async function stayAway(seconds) {
  await moveAppTo("background");
  services.clock.advance(seconds * 1000);
  await moveAppTo("active");
}

function expectLocked() {
  expect(screen.getByText("Enter PIN")).toBeOnTheScreen();
  for (const query of [
    screen.queryAllByText,
    screen.queryAllByLabelText,
    screen.queryAllByDisplayValue,
  ]) {
    expect(
      query(/Garden wedding|Cake|Band|\$\d/, { includeHiddenElements: true }),
    ).toHaveLength(0);
  }
}

it("stays locked whatever link arrives, and then opens the Events list", async () => {
  const [, openLink] = Linking.addEventListener.mock.lastCall;
  for (const route of everyRoute(EVENT_ID)) {
    await act(async () => openLink({ url: `bunting:/${route}` }));
    expectLocked();
  }
  await tap(...PIN);
  await expectText("$970.00 remaining");

  await act(async () => openLink({ url: "bunting://about" }));
  await expectText("Know what's left.");
});

it("covers the figures while inactive, which does not count as leaving", async () => {
  expect(services.appSwitcher.setHidden).toHaveBeenLastCalledWith(true);
  await tap(...PIN);
  await moveAppTo("inactive");
  expect(screen.getByLabelText("Bunting is hidden")).toBeOnTheScreen();

  services.clock.advance(120_000);
  await moveAppTo("active");
  await stayAway(59);
  expect(screen.queryByLabelText("Bunting is hidden")).toBeNull();
  await expectText("Garden wedding");
});

it("closes a toast and a form, and offers the form again", async () => {
  await tap(
    ...PIN,
    /^Garden wedding/,
    /^Cake/,
    "Delete expense",
    "Add expense",
  );
  await fill({ Name: "Band", Amount: "12." });
  await expectText("Deleted “Cake”");
  await stayAway(60);
  expectLocked();

  await tap(...PIN, "Resume");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12.");
  await tap("Save");
  await expectText("$988.00 remaining");
});

it("still locks after a screen has crashed", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  services.DayPicker.mockImplementation(() => {
    throw new Error("No native view");
  });
  await tap(...PIN, "Add event", "Date");
  await expectText("Something went wrong");
  logged.mockRestore();

  await stayAway(60);
  expectLocked();
});

it("unlocks, locks and locks out when nothing can be written", async () => {
  repository.write = () =>
    Promise.reject(new Error("database or disk is full"));
  await tap(...PIN);
  await expectText("Garden wedding");
  await stayAway(60);
  await tap(..."0".repeat(30));
  await expectText("Too many attempts. Try again in 30 s");
  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
});

import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { hashPin } from "@/libs/lock/pin-hash";
import {
  aBackup,
  anExpense,
  aPickedFile,
  EVENT_ID,
  NOW,
  someRecords,
} from "../builders";
import { createMemoryRepository } from "../memory-repository";
import { everyRoute } from "../routes";
import {
  expectText,
  expectValue,
  fill,
  holdNext,
  launch,
  moveAppTo,
  press,
  servicesOn,
  tap,
} from "./phone";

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

describe("a draft", () => {
  beforeEach(async () => {
    await tap(...PIN, /^Garden wedding/, "Add expense");
    await fill({ Name: "Band" });
    await stayAway(60);
    await tap(...PIN);
  });

  it("is opened by Resume alone", async () => {
    await tap(/^Garden wedding/, "Add expense");
    expectValue("Name", "");
    await tap("Cancel", "Back", "Resume");
    expectValue("Name", "Band");
  });

  it("is named, and discarding it can be undone", async () => {
    await tap("Discard");
    expect(screen.queryByText("Resume")).toBeNull();
    await tap("Undo");
    await expectText("Band · Garden wedding");
  });
});

it("saves only the fields that a draft changed, over a merge that came between", async () => {
  await tap(...PIN, /^Garden wedding/, /^Cake/);
  await fill({ Note: "Two tiers" });
  await stayAway(60);

  const [cake] = await repository.expensesOf(EVENT_ID);
  services.files.pick.mockResolvedValue(
    aPickedFile(
      aBackup({
        expenses: [
          { ...cake, amountMinor: 300_00, updatedAt: NOW.toISOString() },
        ],
      }),
    ),
  );
  await tap(
    ...PIN,
    "Settings",
    "Import file",
    "Confirm import",
    "Back",
    "Resume",
    "Save",
  );
  expect(await repository.expensesOf(EVENT_ID)).toMatchObject([
    { amountMinor: 300_00, note: "Two tiers" },
  ]);
});

it("ignores a deleted category in a resumed filter", async () => {
  await tap(...PIN, "Settings", "Categories", "Add category");
  await fill({ Name: "Music" });
  await tap("Save", "Back", "Back", /^Garden wedding/, "Filter");
  await press("checkbox", "Music");
  await fill({ Minimum: "1" });
  await stayAway(60);
  await tap(
    ...PIN,
    "Settings",
    "Categories",
    /^Music/,
    "Delete category",
    "Delete",
  );
  await tap(
    "Back",
    "Back",
    "Resume",
    "Show 1 expense · $30.00",
    /^Garden wedding/,
  );
  await expectText("1 filter · $30.00");
});

it("has no Cancel while Remove PIN is running, and no toast over the pad", async () => {
  await tap(...PIN, "Settings", "Remove PIN");
  const finishHash = holdNext(services.hasher, "pbkdf2Sha256");
  await tap(...PIN);
  expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
  await finishHash();
  await expectText("PIN removed");
  await tap("Set PIN");
  expect(screen.queryByText("PIN removed")).toBeNull();
});

it.each(["while away", "after the return"])(
  "locks if it is left on the last digit of a new PIN, which is stored %s",
  async (when) => {
    await tap(...PIN, "Settings", "Remove PIN", ...PIN, "Set PIN", ...PIN);
    const finishHash = holdNext(services.hasher, "pbkdf2Sha256");
    await tap(...PIN);
    await moveAppTo("background");
    if (when === "while away") await finishHash();
    services.clock.advance(600_000);
    await moveAppTo("active");
    await finishHash();
    expectLocked();
  },
);

it("resumes a spreadsheet that the lock interrupted, with its ticks", async () => {
  services.files.pick.mockResolvedValue(
    aPickedFile("Band,100\nRings,200", "costs.csv"),
  );
  await tap(
    ...PIN,
    /^Garden wedding/,
    "Share event",
    "Add from spreadsheet",
    "Choose file",
  );
  await press("checkbox", /^Rings/);
  await stayAway(60);
  expectLocked();
  await tap(...PIN, "Resume", "Add 1 expense · $100.00");
  await expectText("$870.00 remaining");
});

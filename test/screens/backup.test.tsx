import { act, screen } from "@testing-library/react-native";
import { aBackup, anExpense, aPickedFile, someRecords } from "../builders";
import { installWith } from "../sqlite";
import {
  expectText,
  fill,
  launch,
  moveAppTo,
  openWedding,
  press,
  servicesOn,
  tap,
} from "./phone";

const records = someRecords({ expenses: [anExpense()] });
let install, files;

beforeEach(async () => {
  install = await installWith(records);
  const services = servicesOn(install.openStorage);
  ({ files } = services);
  await launch(services);
  await tap("Settings");
});

it("opens one share sheet at a time, and announces nothing when it closes", async () => {
  let closeSheet;
  files.share.mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
  await tap("Export JSON", "Export .db", "Import file");
  await expectText("Preparing the file…");
  await act(async () => closeSheet());

  expect(files.share).toHaveBeenCalledTimes(1);
  expect(files.pick).not.toHaveBeenCalled();
  expect(screen.queryByText(/the file|Export(ed|ing)/)).toBeNull();
});

it("says so when sharing fails, and does nothing when picking is cancelled", async () => {
  files.share.mockRejectedValue(new Error("ENOSPC"));
  await tap("Export .db");
  await expectText("Could not share the file");

  files.pick.mockResolvedValue(null);
  await tap("Import file");
  expect(screen.queryByText(/the file|Confirm import/)).toBeNull();
});

it("keeps the data and the preview when the disk fills during an import", async () => {
  files.pick.mockResolvedValue(
    aPickedFile(
      aBackup({ expenses: Array.from({ length: 400 }, () => anExpense()) }),
    ),
  );
  await install.fillDisk();
  await tap("Import file");
  await press("radio", "Replace all data");
  await tap("Confirm import");
  await expectText("Could not save — device storage may be full");
  expect(await install.repository.records()).toEqual(records);

  await install.freeDisk();
  await tap("Confirm import");
  await expectText("Imported 1 event and 400 expenses.");
});

it.each(["Merge", "Replace all data"])(
  "undoes %s from Settings, until the records next change",
  async (mode) => {
    files.pick.mockResolvedValue(
      aPickedFile(aBackup({ currencySymbol: "€", expenses: [anExpense()] })),
    );
    async function importFile() {
      await tap("Import file");
      await press("radio", mode);
      await tap("Confirm import");
    }
    await importFile();
    await tap("Export JSON", "Undo import");
    expect(await install.repository.records()).toEqual(records);
    expect((await install.repository.overview()).settings.currencySymbol).toBe(
      "$",
    );

    await importFile();
    await tap("Categories", "Add category");
    await fill({ Name: "Music" });
    await tap("Save", "Back");
    expect(screen.queryByText(/^Undo/)).toBeNull();
  },
);

it("does not hand out a .db that is too large to import", async () => {
  screen.unmount();
  const databaseFile = {
    exportCopy: async () => ({ length: 150_000_001 }),
  };
  const services = servicesOn(async () => ({ ...install, databaseFile }));
  await launch(services);
  await tap("Settings", "Export .db");
  await expectText("File is larger than the 150 MB limit");
  expect(services.files.share).not.toHaveBeenCalled();
});

it("reminds of a backup a week after 20 changes, rests for 30 days, and stops at an export", async () => {
  screen.unmount();
  const { clock } = await openWedding(
    Array.from({ length: 20 }, () => anExpense()),
  );
  await tap("Back");
  async function remindsAfter(days) {
    clock.advance(days * 86_400_000);
    await moveAppTo("active");
    return screen.queryByText("Time for a backup") !== null;
  }
  expect([await remindsAfter(0), await remindsAfter(2)]).toEqual([false, true]);
  await tap("Dismiss");
  expect([await remindsAfter(29), await remindsAfter(1)]).toEqual([
    false,
    true,
  ]);

  await tap("Back up");
  await expectText("No full export has been made yet");
  await tap("Export .db");
  await expectText(/^Last full export: Feb/);
  await tap("Back");
  expect(await remindsAfter(60)).toBe(false);
});

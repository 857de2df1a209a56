import { act, screen } from "@testing-library/react-native";
import { aBackup, anExpense, aPickedFile, someRecords } from "../builders";
import { installWith } from "../sqlite";
import { expectText, launch, press, servicesOn, tap } from "./phone";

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

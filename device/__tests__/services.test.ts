import * as Haptics from "expo-haptics";
import { getLocales } from "expo-localization";
import NativeCapture from "expo-screen-capture/build/ExpoScreenCapture";
import { Platform } from "react-native";
import { AppError } from "@/libs/errors";
import { aFirstLaunch, anExpense } from "@/test/builders";
import { openDatabaseAsync, openStatements } from "@/test/setup/expo-sqlite";
import { appSwitcher } from "../app-switcher";
import { clock, newId, preferences } from "../basics";
import { storageIn } from "../database";
import { haptics } from "../haptics";
import { hasher } from "../hasher";
import { phoneLocale } from "../locale";
import { logError } from "../log";

jest.mock("expo-haptics");
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  preventScreenCapture: jest.fn(),
  allowScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
  disableAppSwitcherProtection: jest.fn(),
}));
jest.mock("expo-localization");

it("derives the standard PBKDF2-SHA256 key", async () => {
  // RFC 7914, section 11.
  const key = await hasher.pbkdf2Sha256(
    "Password",
    Buffer.from("NaCl"),
    80_000,
    32,
  );
  expect(Buffer.from(key).toString("hex")).toBe(
    "4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56",
  );
  expect(await hasher.randomBytes(16)).toHaveLength(16);
});

it("opens a connection of its own, and finalises even a statement that fails", async () => {
  const { repository, databaseFile } =
    await storageIn("bunting.db")(aFirstLaunch());
  expect(openDatabaseAsync).toHaveBeenCalledWith("bunting.db", {
    useNewConnection: true,
  });
  await expect(
    repository.write({ put: { expenses: [anExpense()] } }),
  ).rejects.toThrow("Could not save");
  expect(
    (await databaseFile.readCopy(await databaseFile.exportCopy())).categories,
  ).toHaveLength(6);
  expect(openStatements.size).toBe(0);
});

it("opens the database once, however often the app is mounted", async () => {
  openDatabaseAsync.mockClear().mockRejectedValueOnce(new Error("Busy"));
  const open = storageIn("bunting.db");
  await expect(open(aFirstLaunch())).rejects.toThrow("could not open");
  expect(await open(aFirstLaunch())).toBe(await open(aFirstLaunch()));
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

it("hides the app in the switcher each time that it is mounted, until told otherwise", async () => {
  const natives = Platform.select({
    ios: [
      NativeCapture.enableAppSwitcherProtection,
      NativeCapture.disableAppSwitcherProtection,
    ],
    android: [
      NativeCapture.preventScreenCapture,
      NativeCapture.allowScreenCapture,
    ],
  });
  const calls = () => natives.map(({ mock }) => mock.calls.length);
  await appSwitcher.setHidden(true);
  await appSwitcher.setHidden(true);
  expect(calls()).toEqual([2, 0]);
  await appSwitcher.setHidden(false);
  expect(calls()).toEqual([2, 1]);
});

it("leaves a choice's feedback to the system, and not to Android's motor", () => {
  const ways = [Haptics.selectionAsync, Haptics.performAndroidHapticsAsync];
  for (const way of ways) way.mockResolvedValue();
  haptics.select();
  expect(ways.map(({ mock }) => mock.calls)).toEqual(
    Platform.select({ ios: [[[]], []], android: [[], [["clock-tick"]]] }),
  );
});

it("logs the cause of a failed write, and none of its values", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  const { repository } = await storageIn("bunting.db")(aFirstLaunch());
  await repository.write({ put: { expenses: [anExpense()] } }).catch(logError);
  logError(new AppError("not-a-backup"));
  expect(warn.mock.calls.map(String)).toEqual([
    "Error: FOREIGN KEY constraint failed",
  ]);
  warn.mockRestore();
});

it("reports the number marks that are chosen on the phone", () => {
  getLocales.mockReturnValue([
    {
      languageTag: "en-GB",
      decimalSeparator: ",",
      digitGroupingSeparator: ".",
    },
  ]);
  expect(phoneLocale()).toEqual({
    tag: "en-GB",
    decimalMark: ",",
    groupingMark: ".",
  });
});

it("has random ids, the system's clock and a store for preferences", async () => {
  expect(newId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
  expect(newId()).not.toBe(newId());
  await preferences.setItem("viewprefs:a", "{}");
  expect(await preferences.getAllKeys()).toEqual(["viewprefs:a"]);

  jest.setSystemTime(1234);
  expect(clock.now().getTime()).toBe(1234);
});

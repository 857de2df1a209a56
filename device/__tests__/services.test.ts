import { getLocales } from "expo-localization";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { aFirstLaunch, anExpense } from "@/test/builders";
import { openDatabaseAsync, openStatements } from "@/test/setup/expo-sqlite";
import { appSwitcher } from "../app-switcher";
import { clock, newId, preferences } from "../basics";
import { storageIn } from "../database";
import { hasher } from "../hasher";
import { phoneLocale } from "../locale";

jest.mock("expo-screen-capture");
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

it("hides the app in the switcher in the platform's own way", async () => {
  const [hide, show] = Platform.select({
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [
      ScreenCapture.preventScreenCaptureAsync,
      ScreenCapture.allowScreenCaptureAsync,
    ],
  });
  await appSwitcher.setHidden(true);
  expect([hide, show].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
  await appSwitcher.setHidden(false);
  expect(show).toHaveBeenCalled();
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

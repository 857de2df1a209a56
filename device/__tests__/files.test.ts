import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { files } from "../files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const backup = {
  name: "backup.json",
  mimeType: "application/json",
  content: new TextEncoder().encode("{}"),
};
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

function fileIn(folder, text) {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const file = new File(Paths.cache, folder, "file");
  file.write(text);
  return file;
}

beforeEach(() => shareAsync.mockClear());

it("does not share a file that a nearly full disk has cut short", async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
    write.call(this, bytes.subarray(0, 1));
  });
  await expect(files.share(backup)).rejects.toThrow("cut short");
  expect(shareAsync).not.toHaveBeenCalled();
});

it("finds the size of a file that is given as empty, and reads it in parts", async () => {
  const text = "0123456789".repeat(250_000);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: fileIn("Inbox", text).uri, name: "large.json", size: 0 }],
  });
  const readWhole = jest.spyOn(File.prototype, "bytes");
  const picked = await files.pick();
  expect(picked.size).toBe(text.length);
  expect(Buffer.from(await picked.read()).equals(Buffer.from(text))).toBe(true);
  expect(readWhole).not.toHaveBeenCalled();

  picked.release();
  expect(new File(Paths.cache, "Imports", "picked").exists).toBe(false);
});

it("shares one file at a time, and keeps it until the cache is cleared", async () => {
  await Promise.all([files.share(backup), files.share(backup)]);
  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/\/backup\.json$/),
      expect.objectContaining({ mimeType: "application/json" }),
    ],
  ]);
  expect(await lastShared().text()).toBe("{}");

  await files.clearCache();
  expect(lastShared().exists).toBe(false);
});

it("can share again after a failure", async () => {
  shareAsync.mockRejectedValueOnce(new Error("No activity"));
  await expect(files.share(backup)).rejects.toThrow();
  await files.share(backup);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it("gives a printed report its name before sharing it", async () => {
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: fileIn("Print", `PDF of ${html}`).uri,
  }));
  await files.sharePdf({ name: "report.pdf", html: "first" });
  await files.sharePdf({ name: "report.pdf", html: "second" });
  expect(lastShared().name).toBe("report.pdf");
  expect(await lastShared().text()).toBe("PDF of second");
});

it("reads a picked file of any type, and deletes it only where it is a copy", async () => {
  const file = fileIn("Inbox", "hello");
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: file.uri, name: "notes.txt" }],
  });
  const picked = await files.pick();
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: "*/*" }),
  );
  expect(picked).toMatchObject({ name: "notes.txt", size: 5 });
  expect(String(Buffer.from(await picked.read()))).toBe("hello");

  picked.release();
  expect(file.exists).toBe(Platform.OS === "android");
});

it("returns nothing when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

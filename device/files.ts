import { File } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { Files } from "@/libs/ports";
import { cacheFile, clearCache } from "./cache-folders";
import { pick } from "./pick-file";

// In points. iOS takes its margins from here, and Android from the page's CSS.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

let sheetIsOpen = false;

/** Android rejects a second share sheet, so a call while one is open does nothing. */
async function offer(
  name: string,
  mimeType: string,
  fill: (file: File) => Promise<void> | void,
): Promise<void> {
  if (sheetIsOpen) return;
  sheetIsOpen = true;
  try {
    const file = cacheFile("Exports", name);
    await fill(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } finally {
    sheetIsOpen = false;
  }
}

function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // On a nearly full disk, Android writes what fits and reports no error.
  if (file.size !== bytes.length) {
    file.delete();
    throw new Error("The file was cut short");
  }
}

export const files: Files = {
  pick,
  clearCache,

  share: ({ name, mimeType, content }) =>
    offer(name, mimeType, (file) => writeWhole(file, content)),

  sharePdf: ({ name, html }) =>
    offer(name, "application/pdf", async (file) => {
      const paper = ["US", "CA", "MX"].includes(
        getLocales()[0].regionCode ?? "",
      )
        ? LETTER
        : A4;
      const { uri } = await printToFileAsync({
        html,
        ...paper,
        margins: MARGINS,
      });
      await new File(uri).move(file, { overwrite: true });
    }),
};

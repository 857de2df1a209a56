import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { Files } from "@/libs/ports";

const EXPORTS_FOLDER = "Exports";
/** Where expo-print writes. */
const PRINT_FOLDER = "Print";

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
    const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    await fill(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } finally {
    sheetIsOpen = false;
  }
}

export const files: Files = {
  async pick() {
    // Every type, since filters grey out good backups. No copy to the cache, since
    // that would read a huge file whole before its size could be refused.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: false,
    });
    if (!assets?.[0]) return null;
    const { uri, name, size } = assets[0];
    const file = new File(uri);
    return {
      name,
      size: size ?? file.size,
      read: () => file.bytes(),
      release() {
        // iOS hands over a temporary copy. Android hands over the person's own file.
        if (Platform.OS === "ios" && file.exists) file.delete();
      },
    };
  },

  share: ({ name, mimeType, content }) =>
    offer(name, mimeType, (file) => file.write(content)),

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

  async clearCache() {
    for (const name of [EXPORTS_FOLDER, PRINT_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};

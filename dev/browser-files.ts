import type { Files } from "@/libs/ports";
import { getDocumentAsync } from "expo-document-picker";

/** Undoes what the last download or print left in the page. */
let tidyUp = (): void => {};

/** A download stands in for the share sheet, and the print dialog for making a PDF. */
export const browserFiles: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const { file, uri = "" } = assets?.[0] ?? {};
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  async share({ name, mimeType, content }) {
    tidyUp();
    const href = URL.createObjectURL(
      new Blob([content as BlobPart], { type: mimeType }),
    );
    tidyUp = () => URL.revokeObjectURL(href);
    Object.assign(document.createElement("a"), {
      href,
      download: name,
    }).click();
  },

  async sharePdf({ name, html }) {
    tidyUp();
    const frame = Object.assign(document.createElement("iframe"), {
      title: name,
      srcdoc: html,
      hidden: true,
    });
    tidyUp = () => frame.remove();
    await new Promise((resolve) =>
      document.body.appendChild(frame).addEventListener("load", resolve),
    );

    // The browser names the PDF after the tab.
    const { title } = document;
    document.title = name.replace(/\.pdf$/, "");
    frame.contentWindow?.print();
    document.title = title;
  },

  clearCache: async () => tidyUp(),
};

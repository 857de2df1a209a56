import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { Platform } from "react-native";
import type { PickedFile } from "@/libs/ports";
import { cacheFile } from "./cache-folders";

const CHUNK_BYTES = 1 << 20;

/** In chunks, since `File.bytes` holds a whole file in Android's small Java heap. */
function readAll(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      bytes.set(handle.readBytes(CHUNK_BYTES), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export async function pick(): Promise<PickedFile | null> {
  // Every type, since filters grey out good backups. No copy to the cache yet,
  // since that would read a huge file whole before its size could be refused.
  const { assets } = await getDocumentAsync({
    type: "*/*",
    copyToCacheDirectory: false,
  });
  if (!assets?.[0]) return null;
  const { uri, name, size } = assets[0];

  // iOS hands over a temporary copy. Android hands over the person's own file,
  // which may be a stream from another app.
  const picked = new File(uri);
  let copied = Platform.OS === "ios";
  const copy = copied ? picked : cacheFile("Imports", "picked");

  async function ownCopy(): Promise<File> {
    if (!copied) await picked.copy(copy, { overwrite: true });
    copied = true;
    return copy;
  }

  return {
    name,
    // An app that does not know the size gives 0.
    size: size || (await ownCopy()).size,
    read: async () => readAll(await ownCopy()),
    release() {
      if (copy.exists) copy.delete();
    },
  };
}

import { Directory, File, Paths } from "expo-file-system";

/** "Print" is where expo-print writes. */
const FOLDERS = ["Exports", "Imports", "Print"] as const;

export function cacheFile(
  folderName: (typeof FOLDERS)[number],
  name: string,
): File {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export async function clearCache(): Promise<void> {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

import { AppError, failAs } from "../errors";
import type { DatabaseFile, PickedFile } from "../ports";
import type { OnProgress } from "../progress";
import { assertFileSize, type BackupFile } from "./format";
import { validateBackup } from "./validate";

const SQLITE_MAGIC = "SQLite format 3\0";

async function bytesOf(file: PickedFile): Promise<Uint8Array> {
  try {
    assertFileSize(file.size);
    return await file.read().catch(failAs("file-unreadable"));
  } finally {
    file.release();
  }
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (cause) {
    const detail =
      cause instanceof SyntaxError
        ? "It is neither a database nor valid JSON. If it was a backup, it has been cut short or edited."
        : "It is neither a database nor text saved as UTF-8.";
    // The cause is left behind, since it quotes the file.
    throw new AppError("not-a-backup", { detail });
  }
}

/** Reads a picked file, which is judged by its content and never by its name. */
export async function readBackup(
  file: PickedFile,
  databaseFile: DatabaseFile,
  onProgress?: OnProgress,
): Promise<BackupFile> {
  const bytes = await bytesOf(file);
  const kind =
    String.fromCharCode(...bytes.subarray(0, SQLITE_MAGIC.length)) ===
    SQLITE_MAGIC
      ? "db"
      : "json";
  const contents =
    kind === "db" ? await databaseFile.readCopy(bytes) : parseJson(bytes);
  return {
    name: file.name,
    kind,
    backup: await validateBackup(contents, onProgress),
  };
}

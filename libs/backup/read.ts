import { AppError } from "../errors";
import { bytesOf } from "../picked-file";
import type { DatabaseFile, PickedFile } from "../ports";
import type { OnProgress } from "../progress";
import { FORMAT_TAG, type BackupFile } from "./format";
import { validateBackup } from "./validate";

const SQLITE_MAGIC = "SQLite format 3\0";
/** A JSON backup names its format within this much of its start. */
const HEADER_BYTES = 1_000;

/** Plain text in which two lines have a separator. */
const LOOKS_LIKE_CSV = /^[^\0{,;\t]*[,;\t].*[\r\n][^\0,;\t]*[,;\t]/;
const WHERE_CSV_GOES =
  "To bring in a spreadsheet, open its event, tap Share, and choose Add from spreadsheet.";

function startOf(bytes: Uint8Array, length: number): string {
  return String.fromCharCode(...bytes.subarray(0, length));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (cause) {
    // The cause is left behind, since it quotes the file.
    const start = startOf(bytes, HEADER_BYTES);
    if (!start.includes(FORMAT_TAG)) {
      throw new AppError("not-a-backup", {
        detail: LOOKS_LIKE_CSV.test(start) ? WHERE_CSV_GOES : undefined,
      });
    }
    const how =
      cause instanceof SyntaxError
        ? "edited"
        : "saved as something other than UTF-8 text";
    throw new AppError("backup-damaged", {
      detail: `It has been cut short or ${how}. Export or copy it again.`,
    });
  }
}

/** Reads a picked file, which is judged by its content and never by its name. */
export async function readBackup(
  file: PickedFile,
  databaseFile: DatabaseFile,
  onProgress?: OnProgress,
): Promise<BackupFile> {
  const bytes = await bytesOf(file, "backup");
  const kind =
    startOf(bytes, SQLITE_MAGIC.length) === SQLITE_MAGIC ? "db" : "json";
  const contents =
    kind === "db" ? await databaseFile.readCopy(bytes) : parseJson(bytes);
  return {
    name: file.name,
    kind,
    backup: await validateBackup(contents, onProgress),
  };
}

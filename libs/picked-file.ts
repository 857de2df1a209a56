import { AppError, failAs } from "./errors";
import { MAX_MEGABYTES } from "./limits";
import type { PickedFile } from "./ports";

type FileKind = keyof typeof MAX_MEGABYTES;

export function assertFileSize(bytes: number, kind: FileKind): void {
  if (bytes > MAX_MEGABYTES[kind] * 1_000_000) {
    throw new AppError("file-too-large", {
      title: `File is larger than the ${MAX_MEGABYTES[kind]} MB limit`,
    });
  }
}

/** Refuses a file that is too large before reading it, and lets go of it either way. */
export async function bytesOf(
  file: PickedFile,
  kind: FileKind,
): Promise<Uint8Array> {
  try {
    assertFileSize(file.size, kind);
    return await file.read().catch(failAs("file-unreadable"));
  } finally {
    file.release();
  }
}

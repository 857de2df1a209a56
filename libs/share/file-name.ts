import { lightFormat } from "date-fns/lightFormat";

/** At four bytes each, this many characters keep a name under the usual 255 bytes. */
const MAX_SUBJECT_LENGTH = 48;

/** Only letters and digits, of any script, are safe on every file system. */
function safeWords(text: string): string[] {
  const start = [...text.normalize("NFC")]
    .slice(0, MAX_SUBJECT_LENGTH)
    .join("");
  return (
    start.replace(/['’]/g, "").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? []
  );
}

/** "event-budget-20270108-1912.db", or "event-budget-Garden-wedding-20270108-1912.csv". */
export function exportName(extension: string, now: Date, subject = ""): string {
  return `${["event-budget", ...safeWords(subject), lightFormat(now, "yyyyMMdd-HHmm")].join("-")}.${extension}`;
}

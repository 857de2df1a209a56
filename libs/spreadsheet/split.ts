import { parse } from "papaparse";
import { AppError } from "../errors";
import { assertFileSize } from "../picked-file";
import { undress } from "./amount-cells";

export type SheetRow = { line: number; cells: string[] };

/** The likeliest first, since a comma is as often part of a cell. */
const DELIMITERS = ["\t", ";", "|", ","];
const DECLARED_DELIMITER = /^"?sep=(.)"?[\s,;]*?[\r\n]/i;
const SAMPLE_LENGTH = 20_000;

/** Excel's own files, web pages and backups. */
const NOT_CELLS = /\0|^\s*(?:[{[]\s*["{]|<[?!a-z]|%PDF)/i;

/** The first that sets an amount apart in about as many rows as any does. */
function guessDelimiter(sample: string): string {
  const scores = DELIMITERS.map(
    (delimiter) =>
      parse<string[]>(sample, { delimiter }).data.filter(
        (cells) =>
          cells.length > 1 && cells.some((cell) => undress(cell.trim())),
      ).length,
  );
  const best = Math.max(...scores);
  return (
    DELIMITERS.find(
      (delimiter, index) =>
        scores[index]! * 2 >= best && sample.includes(delimiter),
    ) ?? ","
  );
}

/** The rows of CSV text or pasted cells that have anything in them. */
export function splitRows(source: string): SheetRow[] {
  assertFileSize(source.length, "spreadsheet");
  if (NOT_CELLS.test(source)) throw new AppError("not-a-spreadsheet");

  const text = source.replace(DECLARED_DELIMITER, "");
  const sample = text.slice(0, SAMPLE_LENGTH);
  const delimiter =
    DECLARED_DELIMITER.exec(source)?.[1] ?? guessDelimiter(sample);
  // A CR before an LF is trimmed with its cell, so a mix of the two reads too.
  const newline = /^[^\n]*\r[^\n]*$/.test(sample.replace(/"[^"]*"/g, ""))
    ? "\r"
    : "\n";

  let { data, errors } = parse<string[]>(text, { delimiter, newline });
  // Copied cells are not quoted, so there a stray quotation mark is just text.
  if (errors.length > 0 && delimiter === "\t") {
    ({ data, errors } = parse<string[]>(text, {
      delimiter,
      newline,
      fastMode: true,
    }));
  }
  if (errors[0]) {
    throw new AppError("not-a-spreadsheet", {
      detail: `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed. Save the sheet again, or paste its cells.`,
    });
  }
  return data
    .map((cells, index) => ({
      line: index + 1,
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

import type { LabelOf } from "../categories/categories";
import { netOf, owedOn } from "../money/totals";
import type { Expense, ExpenseFields } from "../records";
import { foldForSearch } from "../text/fold";

/** A refund has no column of its own: its amount is negative. */
export type ColumnKey = Exclude<keyof ExpenseFields, "kind"> | "currency";

/** A number is an amount in hundredths. */
type Write = (
  expense: Expense,
  labelOf: LabelOf,
  symbol: string,
) => string | number | null;

type Column = {
  title: string;
  /** What else a sheet may call it, the likeliest first, in lower case and without accents. */
  aliases: string;
  write: Write;
};

/** For export and import alike, in the order that they are written. */
export const COLUMNS: Record<ColumnKey, Column> = {
  date: {
    title: "Date",
    aliases:
      "transaction date, date paid, booked, when, day, datum, buchungstag, fecha, data, дата, 日付",
    write: ({ date }) => date,
  },
  name: {
    title: "Name",
    aliases:
      "item, expense, description, what, title, payee, merchant, vendor, supplier, details, narrative, " +
      "posten, bezeichnung, beschreibung, verwendungszweck, nom, libelle, concepto, descripcion, descrizione, omschrijving",
    write: ({ name }) => name,
  },
  categoryId: {
    title: "Category",
    aliases: "type, group, section, kategorie, art, categorie, categoria",
    write: ({ categoryId }, labelOf) => labelOf(categoryId).name,
  },
  amountMinor: {
    title: "Amount",
    aliases:
      "actual, spent, total, cost, price, debit, paid out, money out, withdrawal, value, sum, " +
      "betrag, summe, kosten, preis, montant, prix, importe, precio, importo, bedrag, valor, сумма, 金額",
    write: netOf,
  },
  note: {
    title: "Note",
    aliases:
      "comment, memo, remark, description, details, notiz, bemerkung, commentaire, nota",
    write: ({ note }) => note,
  },
  paidMinor: {
    title: "Paid so far",
    aliases:
      "paid, amount paid, total paid, paid to date, deposit, bezahlt, anzahlung, paye, acompte, pagado",
    // Never empty, since that is read as nothing paid.
    write: (expense) => netOf(expense) - owedOn(expense),
  },
  dueDate: {
    title: "Due date",
    aliases: "due, deadline, pay by, fallig, echeance, vencimiento",
    write: ({ dueDate }) => dueDate,
  },
  currency: {
    title: "Currency",
    aliases: "ccy, wahrung, devise, moneda",
    write: (_expense, _labelOf, symbol) => symbol,
  },
};

export const COLUMN_KEYS = Object.keys(COLUMNS) as ColumnKey[];

/** Where each is in a sheet, counting from 0. */
export type ColumnChoice = Partial<Record<ColumnKey, number>>;

/** A header as words alone: "Costs (€)" is "cost". */
export function headerWords(header: string): string {
  const words =
    foldForSearch(header)
      .toLowerCase()
      .match(/\p{L}+|#/gu) ?? [];
  return words.map((word) => word.replace(/(?<=...)s$/, "")).join(" ");
}

/** Above this, a header is one of a column's names. Below, it only contains one. */
export const EXACT_MATCH = 100;

/** How well a header names a column, or 0. */
export function headerScore(header: string, key: ColumnKey): number {
  const words = headerWords(header);
  const { title, aliases } = COLUMNS[key];
  const names = [title, ...aliases.split(", ")].map(headerWords);
  if (names.includes(words)) return EXACT_MATCH * 2 - names.indexOf(words);
  const rank = names.findIndex((name) => ` ${words} `.includes(` ${name} `));
  return rank < 0 ? 0 : EXACT_MATCH - rank;
}

/** Papaparse's own pattern misses text with a line break, and the full-width signs. Apostrophes count too, so that reading can undo it. */
export const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

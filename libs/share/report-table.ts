import { html, type Content, type Markup } from "./html";

export type ReportColumn<Row> = {
  title: string;
  className?: string;
  cell(row: Row): Content;
  total?: string;
};

/** A table whose header repeats on each page, with a last row for any totals. */
export function reportTable<Row>(
  rows: readonly Row[],
  wanted: (ReportColumn<Row> | false)[],
): Markup {
  const columns = wanted.filter((column) => column !== false);
  const cells = (contentOf: (column: ReportColumn<Row>) => Content): Markup[] =>
    columns.map(
      (column) =>
        html`<td class="${column.className ?? ""}">${contentOf(column)}</td>`,
    );

  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ title, className = "" }) => html`<th class="${className}">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${cells(({ cell }) => cell(row))}
          </tr>`,
      )}
      <tr class="total">
        ${cells(({ total = "" }) => total)}
      </tr>
    </tbody>
  </table>`;
}

import { html } from "./html";

/** Paper is always light, and uses the system's typeface so that the page needs no other file. */
export const REPORT_STYLE = html`<style>
  @page {
    margin: 16mm;
    @bottom-right {
      content: counter(page) " / " counter(pages);
      font: 8pt sans-serif;
      color: #64646c;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font:
      10pt/1.4 -apple-system,
      Roboto,
      "Helvetica Neue",
      Arial,
      sans-serif;
    color: #111114;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 24pt;
    line-height: 1.15;
    letter-spacing: -0.02em;
    margin: 2pt 0;
  }
  h2 {
    font-size: 12pt;
    margin: 22pt 0 6pt;
    break-after: avoid;
  }
  .kicker {
    color: #1f56d8;
    font-weight: 700;
  }
  .muted,
  .note,
  dt,
  thead th {
    color: #64646c;
  }
  .note {
    white-space: pre-wrap;
    font-size: 9pt;
  }
  dl {
    display: flex;
    gap: 8pt;
    margin-top: 16pt;
  }
  dl div {
    flex: 1 1 auto;
    padding: 10pt 12pt;
    border-radius: 10pt;
    background: #f2f2f7;
  }
  dd {
    font-size: 15pt;
    font-weight: 700;
    overflow-wrap: normal;
  }
  dl .within {
    background: #e7eefd;
    color: #1f56d8;
  }
  dl .over {
    background: #fde9e9;
    color: #c9141f;
  }
  .more {
    margin-top: 8pt;
  }
  .more dd {
    font-size: 12pt;
  }
  .alarm {
    color: #c9141f;
    font-weight: 700;
  }
  .refund {
    color: #137a3c;
    font-size: 8.5pt;
    font-weight: 700;
  }
  .breakdown > table {
    flex: 1;
  }
  .breakdown td:first-child {
    min-width: 90pt;
  }
  .breakdown {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    gap: 24pt;
  }
  .breakdown > svg {
    flex: none;
    width: 110pt;
    height: 110pt;
    margin-top: 6pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  thead {
    display: table-header-group;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5pt 12pt 5pt 0;
    text-align: left;
    vertical-align: top;
    border-bottom: 0.5pt solid #e6e6eb;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  thead th {
    font-size: 8.5pt;
    white-space: nowrap;
    border-bottom: 1pt solid #111114;
  }
  .total {
    font-weight: 700;
    break-before: avoid;
  }
  .total > * {
    border-top: 1.5pt solid #111114;
    border-bottom: 0;
  }
  .day {
    width: 16%;
    white-space: nowrap;
  }
  .category {
    width: 22%;
  }
  .figure {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .dot {
    display: inline-block;
    width: 7pt;
    height: 7pt;
    margin-right: 5pt;
    border-radius: 50%;
  }
</style>`;

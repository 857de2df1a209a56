import type { CategoryLabel, LabelOf } from "../categories/categories";
import type { Day, DayNames } from "../days";
import { describeEvent } from "../events/describe";
import {
  balanceOf,
  headline,
  HEADLINE_LABELS,
  usedLabel,
} from "../money/balance";
import type { Money } from "../money/money";
import { netOf, sumOf } from "../money/totals";
import type { BudgetEvent, Expense } from "../records";
import { slicesOf } from "../report/breakdown";
import { arcsOf, DONUT } from "../report/donut";
import { counted, dotted } from "../text/words";
import { html, type Markup } from "./html";
import { REPORT_STYLE } from "./report-style";

export type Report = {
  event: BudgetEvent;
  /** In the order to print them. */
  expenses: readonly Expense[];
  labelOf: LabelOf;
  money: Money;
  dayNames: DayNames;
  today: Day;
};

function categoryName({ name, colour }: CategoryLabel): Markup {
  return html`<span class="dot" style="background: ${colour}"></span>${name}`;
}

function noteBlock(note: string | null): Markup | null {
  return note === null ? null : html`<p class="note">${note}</p>`;
}

function figures({ event, expenses, money }: Report): Markup {
  const spentMinor = sumOf(expenses);
  const balance = balanceOf({ budgetMinor: event.budgetMinor, spentMinor });
  return html`<dl>
    ${
      balance.standing === "no-budget"
        ? null
        : html`<div>
            <dt>Budget</dt>
            <dd>${money.format(event.budgetMinor)}</dd>
          </div>`
    }
    <div>
      <dt>${dotted("Total spent", usedLabel(balance))}</dt>
      <dd>${money.format(spentMinor)}</dd>
    </div>
    <div class="${balance.standing}">
      <dt>
        ${balance.standing === "no-budget" ? "Budget" : HEADLINE_LABELS[balance.standing]}
      </dt>
      <dd>${headline(balance, money)}</dd>
    </div>
  </dl>`;
}

function breakdown({ expenses, labelOf, money }: Report): Markup {
  const slices = slicesOf(expenses, labelOf);
  const arcs = arcsOf(slices).map(
    ({ path, colour }) => html`<path d="${path}" stroke="${colour}" />`,
  );
  const rows = slices.map(
    ({ category, amountMinor, share }) =>
      html`<tr>
        <td>${categoryName(category)}</td>
        <td class="figure">${money.format(amountMinor)}</td>
        <td class="figure">
          ${share === null ? null : money.formatShare(share)}
        </td>
      </tr>`,
  );
  return html`<h2>Spending by category</h2>
    <div class="breakdown">
      <svg
        viewBox="0 0 ${DONUT.size} ${DONUT.size}"
        fill="none"
        stroke-width="${DONUT.thickness}"
      >
        ${arcs}
      </svg>
      <table>
        <thead>
          <tr>
            <th>Category</th>
            <th class="figure">Amount</th>
            <th class="figure">Share</th>
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>
    </div>`;
}

function ledger({ expenses, labelOf, money, dayNames }: Report): Markup {
  const rows = expenses.map(
    (expense) =>
      html`<tr>
        <td class="day">${dayNames.plain(expense.date)}</td>
        <td>${expense.name}${noteBlock(expense.note)}</td>
        <td class="category">${categoryName(labelOf(expense.categoryId))}</td>
        <td class="figure">${money.format(netOf(expense))}</td>
      </tr>`,
  );
  return html`<h2>Expenses</h2>
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th>Name</th>
          <th>Category</th>
          <th class="figure">Amount</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
        <tr class="total">
          <th colspan="3">Total of ${counted(expenses.length, "expense")}</th>
          <td class="figure">${money.format(sumOf(expenses))}</td>
        </tr>
      </tbody>
    </table>`;
}

/** A self-contained page, ready to print. */
export function reportToHtml(report: Report): string {
  const { event, expenses, dayNames, today } = report;

  const { type, dates } = describeEvent(event, dayNames, today);
  const spending =
    expenses.length > 0
      ? [breakdown(report), ledger(report)]
      : html`<h2>No expenses yet</h2>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${event.name}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        <p class="kicker">Budget report as of ${dayNames.plain(today)}</p>
        <h1>${event.name}</h1>
        <p class="muted">${dotted(type, dates)}</p>
        ${noteBlock(event.note)} ${figures(report)} ${spending}
      </body>
    </html>`.markup;
}

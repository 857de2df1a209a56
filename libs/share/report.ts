import type { Budgets } from "../categories/budgets";
import type { CategoryLabel, LabelOf } from "../categories/categories";
import { sumBy } from "../collections";
import type { Day, DayNames } from "../days";
import { describeEvent } from "../events/describe";
import {
  balanceOf,
  headline,
  HEADLINE_LABELS,
  usedLabel,
} from "../money/balance";
import {
  NO_TOTALS,
  overdueLabel,
  paidOf,
  withCharges,
} from "../money/event-totals";
import type { Money } from "../money/money";
import { isOverdue, netOf, owedOn, sumOf } from "../money/totals";
import type { BudgetEvent, Expense } from "../records";
import { slicesOf } from "../report/breakdown";
import { arcsOf, DONUT } from "../report/donut";
import { counted, dotted } from "../text/words";
import { isExpense } from "../view/day-groups";
import { toPayItems } from "../view/to-pay";
import { html, type Content, type Markup } from "./html";
import { REPORT_STYLE } from "./report-style";
import { reportTable, type ReportColumn } from "./report-table";

export type Report = {
  event: BudgetEvent;
  /** In the order to print them. */
  expenses: readonly Expense[];
  budgets: Budgets;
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

function marked(className: string, text: string): Markup {
  return html`<span class="${className}">${text}</span>`;
}

/** A column of amounts that ends in their sum. */
function amounts<Row>(
  title: string,
  rows: readonly Row[],
  minorOf: (row: Row) => number,
  money: Money,
): ReportColumn<Row> {
  return {
    title,
    className: "figure",
    cell: (row) => money.format(minorOf(row)),
    total: money.format(sumBy(rows, minorOf)),
  };
}

function figures({ event, expenses, money, today }: Report): Markup {
  const totals = withCharges({ ...event, ...NO_TOTALS }, { added: expenses });
  const balance = balanceOf(totals);
  const refunds = sumOf(expenses.filter(({ kind }) => kind === "refund"));
  const figure = (label: string, value: string, className = ""): Markup =>
    html`<div class="${className}">
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;

  const spent = figure(
    dotted("Total spent", usedLabel(balance)),
    money.format(totals.spentMinor),
  );
  const main =
    balance.standing === "no-budget"
      ? [spent, figure("Budget", headline(balance, money))]
      : [
          figure("Budget", money.format(event.budgetMinor)),
          spent,
          figure(
            HEADLINE_LABELS[balance.standing],
            headline(balance, money),
            balance.standing,
          ),
        ];
  const payments = [
    figure("Paid", money.format(paidOf(totals))),
    figure(
      dotted("To pay", overdueLabel(totals, today)),
      money.format(totals.toPayMinor),
    ),
  ];
  const more = [
    ...(totals.toPayMinor > 0 ? payments : []),
    ...(refunds < 0
      ? [figure("Refunds, included above", money.format(refunds))]
      : []),
  ];
  return html`<dl>${main}</dl>
    ${more.length > 0 ? html`<dl class="more">${more}</dl>` : null}`;
}

function breakdown({
  expenses,
  budgets,
  labelOf,
  money,
}: Report): Markup | null {
  const slices = slicesOf(expenses, labelOf, budgets);
  if (slices.length === 0) return null;
  const budgeted = budgets.size > 0;
  const arcs = arcsOf(slices).map(
    ({ path, colour }) => html`<path d="${path}" stroke="${colour}" />`,
  );
  const ring = html`<svg
    viewBox="0 0 ${DONUT.size} ${DONUT.size}"
    fill="none"
    stroke-width="${DONUT.thickness}"
  >
    ${arcs}
  </svg>`;

  const table = reportTable(slices, [
    {
      title: "Category",
      cell: ({ category }) => categoryName(category),
      total: "Total",
    },
    budgeted && {
      ...amounts("Budget", slices, ({ budgetMinor }) => budgetMinor, money),
      cell: ({ budgetMinor }) =>
        budgetMinor > 0 ? money.format(budgetMinor) : marked("muted", "None"),
    },
    amounts(
      budgeted ? "Spent" : "Amount",
      slices,
      ({ amountMinor }) => amountMinor,
      money,
    ),
    budgeted && {
      ...amounts(
        "Difference",
        slices,
        ({ differenceMinor }) => differenceMinor,
        money,
      ),
      cell: ({ budgetMinor, differenceMinor }) =>
        marked(
          budgetMinor > 0 && differenceMinor < 0 ? "alarm" : "",
          money.format(differenceMinor),
        ),
    },
    {
      title: "Share",
      className: "figure",
      cell: ({ share }) => (share === null ? null : money.formatShare(share)),
    },
  ]);
  return html`<h2>Spending by category</h2>
    <div class="breakdown">${arcs.length > 0 ? ring : null}${table}</div>`;
}

function toPay({ expenses, money, dayNames, today }: Report): Markup | null {
  const unpaid = toPayItems(expenses, today).filter(isExpense);
  if (unpaid.length === 0) return null;

  function due({ dueDate }: Expense): Content {
    if (dueDate === null) return marked("muted", "No due date");
    const day = dayNames.plain(dueDate);
    return isOverdue(dueDate, today) ? marked("alarm", `${day}, overdue`) : day;
  }
  return html`<h2>To pay</h2>
    ${reportTable(unpaid, [
      { title: "Name", cell: ({ name }) => name, total: "Total" },
      { title: "Due", className: "day", cell: due },
      amounts("Amount", unpaid, netOf, money),
      amounts(
        "Paid",
        unpaid,
        (expense) => netOf(expense) - owedOn(expense),
        money,
      ),
      amounts("To pay", unpaid, owedOn, money),
    ])}`;
}

function ledger({ expenses, labelOf, money, dayNames }: Report): Markup {
  if (expenses.length === 0) return html`<h2>No expenses yet</h2>`;
  const refund = marked("refund", "Refund");
  return html`<h2>Expenses</h2>
    ${reportTable(expenses, [
      {
        title: "Date",
        className: "day",
        cell: ({ date }) => dayNames.plain(date),
        total: "Total",
      },
      {
        title: "Name",
        cell: ({ name, kind, note }) =>
          html`${name} ${kind === "refund" ? refund : null}${noteBlock(note)}`,
        total: counted(expenses.length, "expense"),
      },
      {
        title: "Category",
        className: "category",
        cell: ({ categoryId }) => categoryName(labelOf(categoryId)),
      },
      amounts("Amount", expenses, netOf, money),
    ])}`;
}

/** A self-contained page, ready to print. */
export function reportToHtml(report: Report): string {
  const { event, dayNames, today } = report;
  const { type, dates } = describeEvent(event, dayNames, today);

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
        ${noteBlock(event.note)} ${figures(report)} ${breakdown(report)}
        ${toPay(report)} ${ledger(report)}
      </body>
    </html>`.markup;
}

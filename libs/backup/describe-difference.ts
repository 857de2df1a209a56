import type { LabelOf } from "../categories/categories";
import { changedFields } from "../changes/stamps";
import type { Day } from "../days";
import type { Explanation } from "../errors";
import { EVENT_TYPE_NAMES } from "../events/describe";
import { balanceOf, headline } from "../money/balance";
import type { Money } from "../money/money";
import { sumOf } from "../money/totals";
import type { EventFields, ExpenseFields } from "../records";
import { isolated, shortened, visibleText } from "../text/characters";
import { counted, dotted, quoted, spoken } from "../text/words";
import type { Difference } from "./differences";
import type { EventPlan, EventTotal } from "./plan";

export type Wording = {
  /** In the event's currency, before the import and after it. */
  moneyBefore: Money;
  money: Money;
  labelOf: LabelOf;
  nameDay(day: Day): string;
};

type FieldWords<Fields> = {
  [Field in keyof Fields]: [
    label: string,
    show: (value: NonNullable<Fields[Field]>, wording: Wording) => string,
  ];
};

/** Enough of a note to tell which it is. */
const NOTE_START = 80;

const amount = (minor: number, { money }: Wording): string =>
  money.format(minor);
const budget = (minor: number, wording: Wording): string =>
  minor === 0 ? "none" : amount(minor, wording);
const day = (value: Day, { nameDay }: Wording): string => nameDay(value);
const note = (text: string): string =>
  quoted(shortened(visibleText(text), NOTE_START));

const EVENT_WORDS: FieldWords<EventFields> = {
  name: ["Name", quoted],
  type: ["Type", (type) => EVENT_TYPE_NAMES[type]],
  budgetMinor: ["Budget", budget],
  currencySymbol: ["Currency", (symbol) => isolated(symbol) || "none"],
  date: ["Date", day],
  days: ["Length", (days) => counted(days, "day")],
  note: ["Note", note],
};

const EXPENSE_WORDS: FieldWords<ExpenseFields> = {
  name: ["", quoted],
  amountMinor: ["", amount],
  kind: ["", (kind) => (kind === "refund" ? "Refund" : "Expense")],
  paidMinor: ["Paid: ", amount],
  dueDate: ["Due: ", day],
  categoryId: ["Category: ", (id, { labelOf }) => isolated(labelOf(id).name)],
  date: ["Date: ", day],
  note: ["Note: ", note],
};

/** "$90.00 → $450.00" */
function oldAndNew<Value>(
  show: (value: NonNullable<Value>, wording: Wording) => string,
  [before, after]: [Value, Value],
  wording: Wording,
  nothing = "none",
): string {
  const shown = (value: Value, money: Money): string =>
    value === null || value === undefined
      ? nothing
      : show(value, { ...wording, money });
  return `${shown(before, wording.moneyBefore)} → ${shown(after, wording.money)}`;
}

function describeField<Fields, Field extends keyof Fields>(
  words: FieldWords<Fields>,
  field: Field,
  [before, after]: [Fields, Fields],
  wording: Wording,
): [label: string, change: string] {
  const [label, show] = words[field];
  const nothing = field === "paidMinor" ? "in full" : "none";
  return [
    label,
    oldAndNew(show, [before[field], after[field]], wording, nothing),
  ];
}

const FATES = {
  added: null,
  restored: "brought back, since it was changed after you deleted it",
  file: "deleted in the file",
  device: "deleted on this device",
};

export function describeDifference(
  difference: Difference,
  wording: Wording,
): Required<Explanation> {
  if (difference.type === "event") {
    const { field, before, after } = difference;
    const [title, detail] = describeField<EventFields, typeof field>(
      EVENT_WORDS,
      field,
      [before, after],
      wording,
    );
    return { title, detail };
  }
  if (difference.type === "budget") {
    const { categoryId, amountMinor } = difference.budget;
    return {
      title: `Budget for ${wording.labelOf(categoryId).name}`,
      detail: oldAndNew(budget, [difference.beforeMinor, amountMinor], wording),
    };
  }

  const { expense } = difference;
  const title = dotted(expense.name, wording.nameDay(expense.date));
  if (difference.type === "changed") {
    const lines = changedFields(difference.before, expense).map((field) =>
      describeField<ExpenseFields, typeof field>(
        EXPENSE_WORDS,
        field,
        [difference.before, expense],
        wording,
      ).join(""),
    );
    return { title, detail: lines.join("\n") };
  }
  const fate =
    FATES[
      difference.type === "disputed" ? difference.deletedBy : difference.type
    ];
  return { title, detail: spoken(amount(sumOf([expense]), wording), fate) };
}

/** "Remaining $390.00 →" and "$185.00". An event with no budget gives its total spent. */
export function describeTotals(
  { before, after }: EventPlan,
  { moneyBefore, money }: Pick<Wording, "moneyBefore" | "money">,
): [lead: string, outcome: string] {
  function read(
    event: EventTotal,
    inCurrency: Money,
  ): { label: string; figure: string } {
    const balance = balanceOf(event);
    if (balance.standing === "no-budget") {
      return {
        label: "Total spent ",
        figure: inCurrency.format(event.spentMinor),
      };
    }
    const label = balance.standing === "within" ? "Remaining " : "";
    return { label, figure: headline(balance, inCurrency) };
  }
  const old = before && read(before, moneyBefore);
  const next = after && read(after, money);

  if (!old) return next ? [`New · ${next.label}`, next.figure] : ["New", ""];
  const lead = `${old.label}${old.figure} → `;
  if (!next) return [lead, "removed"];
  if (old.label !== next.label) return [lead + next.label, next.figure];
  return old.figure === next.figure
    ? [old.label, old.figure]
    : [lead, next.figure];
}

import type { LabelOf } from "../categories/categories";
import type { Day } from "../days";
import type { Money } from "../money/money";
import { UNCATEGORISED, type Category } from "../records";
import { dotted, quoted } from "../text/words";
import { choiceOf, chosenIn, type Filter } from "./filter";
import { containing } from "./search";

function range<T>(
  low: T | null,
  high: T | null,
  show: (value: T) => string,
): string | null {
  if (low === null) return high === null ? null : `up to ${show(high)}`;
  if (high === null) return `from ${show(low)}`;
  return low === high ? show(low) : `${show(low)} to ${show(high)}`;
}

/** "“linen” · Decor · from $10.00" */
export function describeFilter(
  filter: Filter,
  {
    labelOf,
    money,
    nameDay,
  }: { labelOf: LabelOf; money: Money; nameDay(day: Day): string },
): string {
  const text = filter.text.trim();
  return dotted(
    text && quoted(text),
    chosenIn(filter)
      .map((id) => labelOf(id).name)
      .join(", "),
    range(filter.from, filter.to, nameDay),
    range(filter.minMinor, filter.maxMinor, money.format),
  );
}

/** The filters that a search may have meant: its text as an amount, or as a category's name. */
export function filtersMeantBy(
  filter: Filter,
  categories: readonly Category[],
  money: Money,
): { label: string; filter: Filter }[] {
  const amount = money.parse(filter.text);
  const isMeant = containing(filter.text);
  const category =
    filter.text.trim() &&
    [...categories, UNCATEGORISED].find(({ name }) =>
      isMeant({ name, note: null }),
    );
  const offer = (
    what: string,
    change: Partial<Filter>,
  ): { label: string; filter: Filter }[] => [
    { label: `Filter by ${what}`, filter: { ...filter, text: "", ...change } },
  ];

  return [
    ...("minor" in amount
      ? offer(money.format(amount.minor), {
          minMinor: amount.minor,
          maxMinor: amount.minor,
        })
      : []),
    ...(category ? offer(category.name, choiceOf([category.id])) : []),
  ];
}

import type { ReactNode } from "react";
import { Notice } from "@/components/screen/notice";
import { TextButton } from "@/components/ui/button";
import { useCategories } from "@/hooks/data/use-overview";
import type { Money } from "@/libs/money/money";
import { filtersMeantBy } from "@/libs/view/describe-filter";
import { NO_FILTER, type Filter } from "@/libs/view/filter";

type Props = { filter: Filter; money: Money; onChange(filter: Filter): void };

export function NoMatches({ filter, money, onChange }: Props): ReactNode {
  const offers = filtersMeantBy(filter, useCategories(), money);
  const [first, ...others] = [
    ...offers,
    { label: "Clear filters", filter: NO_FILTER },
  ].map(({ label, filter: next }) => ({
    label,
    onPress: () => onChange(next),
  }));
  return (
    <Notice
      icon="search"
      title="No matches"
      detail="No expense fits all of your filters."
      action={first}
    >
      {others.map((action) => (
        <TextButton key={action.label} {...action} />
      ))}
    </Notice>
  );
}

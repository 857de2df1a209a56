import type { ReactNode } from "react";
import { Field } from "@/components/fields/field";
import { Chip } from "@/components/ui/chip";
import { HStack } from "@/components/ui/layout";
import { TickOption } from "@/components/ui/tick-row";
import type { DateOrder } from "@/libs/spreadsheet/date-cells";
import type { SheetChoices, SheetPreview } from "@/libs/spreadsheet/preview";

const ORDERS: Record<DateOrder, string> = {
  "day-first": "Day first",
  "month-first": "Month first",
};

type Props = {
  preview: SheetPreview;
  onChoose(change: Partial<SheetChoices>): void;
};

/** How dates and signs are read, where a sheet leaves room for doubt. */
export function FormatFields({
  preview: { dateOrder, signsReversed },
  onChoose,
}: Props): ReactNode {
  return (
    <>
      {dateOrder && (
        <Field
          label={
            dateOrder === "unknown"
              ? "In these dates, does the day or the month come first?"
              : "Dates"
          }
        >
          <HStack wrap role="radiogroup" aria-label="Order of day and month">
            {(Object.keys(ORDERS) as DateOrder[]).map((order) => (
              <Chip
                key={order}
                role="radio"
                label={ORDERS[order]}
                chosen={order === dateOrder}
                onPress={() => onChoose({ dateOrder: order })}
              />
            ))}
          </HStack>
        </Field>
      )}
      {signsReversed !== null && (
        <TickOption
          label="Negative amounts are expenses, as in a bank's file"
          ticked={signsReversed}
          onChange={(ticked) => onChoose({ signsReversed: ticked })}
        />
      )}
    </>
  );
}

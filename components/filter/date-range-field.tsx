import { useState, type ReactNode } from "react";
import { Calendar, DayInput } from "@/components/ui/day-input";
import { Field } from "@/components/ui/field";
import { Pile, Row } from "@/components/ui/layout";
import { useServices } from "@/hooks/use-services";
import type { Filter } from "@/libs/view/filter";

const LABELS = { from: "From", to: "To" };

type End = keyof typeof LABELS;
type Range = Pick<Filter, End>;
type Props = {
  range: Range;
  error?: string;
  onChange(change: Partial<Range>): void;
};

export function DateRangeField({ range, error, onChange }: Props): ReactNode {
  const { dayNames } = useServices();
  const [picking, setPicking] = useState<End | null>(null);

  return (
    <Field label="Date range" error={error}>
      <Row>
        {(["from", "to"] as const).map((end) => (
          <Pile fill key={end}>
            <DayInput
              label={LABELS[end]}
              text={range[end] && dayNames.plain(range[end])}
              open={picking === end}
              onPress={() => setPicking(picking === end ? null : end)}
              onClear={() => onChange({ [end]: null })}
            />
          </Pile>
        ))}
      </Row>
      {picking && (
        <Calendar
          key={picking}
          label={LABELS[picking]}
          day={range[picking]}
          onPick={(day) => onChange({ [picking]: day })}
          onClose={() => setPicking(null)}
        />
      )}
    </Field>
  );
}

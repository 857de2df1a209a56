import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, DayInput } from "@/components/ui/day-input";
import { Field } from "@/components/ui/field";
import { HStack } from "@/components/ui/layout";
import { SPACE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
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
      <HStack wrap style={styles.ends}>
        {(["from", "to"] as const).map((end) => (
          <View key={end} style={styles.end}>
            <DayInput
              label={LABELS[end]}
              text={range[end] && dayNames.plain(range[end])}
              open={picking === end}
              onPress={() => setPicking(picking === end ? null : end)}
              onClear={() => onChange({ [end]: null })}
            />
          </View>
        ))}
      </HStack>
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

// Side by side while both dates fit, and otherwise one above the other.
const styles = StyleSheet.create({
  ends: { rowGap: SPACE.sm },
  end: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});

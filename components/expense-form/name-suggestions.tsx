import { useDeferredValue, useMemo, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { Chip } from "@/components/ui/chip";
import { HStack } from "@/components/ui/layout";
import { usePastExpenses } from "@/hooks/data/use-expenses";
import { useLabelOf } from "@/hooks/data/use-overview";
import type { Expense } from "@/libs/records";
import { dotted } from "@/libs/text/words";
import { suggestionsFor } from "@/libs/view/search";

const MOST_SUGGESTIONS = 4;

type Props = { eventId: string; typed: string; onPick(past: Expense): void };

export function NameSuggestions({ eventId, typed, onPick }: Props): ReactNode {
  const labelOf = useLabelOf();
  const past = usePastExpenses(eventId);
  const settled = useDeferredValue(typed);
  const suggestions = useMemo(
    () => suggestionsFor(settled, past, MOST_SUGGESTIONS),
    [settled, past],
  );
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <HStack role="group" aria-label="Used before">
        {suggestions.map((expense) => (
          <Chip
            key={expense.id}
            icon="clock"
            label={dotted(
              expense.name,
              expense.categoryId && labelOf(expense.categoryId).name,
            )}
            onPress={() => onPick(expense)}
          />
        ))}
      </HStack>
    </ScrollView>
  );
}

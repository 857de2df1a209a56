import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Announcement } from "@/components/ui/announcement";
import { Button } from "@/components/ui/button";
import { HStack } from "@/components/ui/layout";
import { SIZE, SPACE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { useLabelOf, useMoney } from "@/hooks/data/use-overview";
import { netOf } from "@/libs/money/totals";
import { dotted, quoted } from "@/libs/text/words";
import type { ExpenseFormState } from "./use-expense-form";

type Props = { state: ExpenseFormState; isNew: boolean };

export function SaveButtons({ state, isNew }: Props): ReactNode {
  const { form, event, save, saveAndAddAnother, between, added } = state;
  const money = useMoney(event.currencySymbol);
  const labelOf = useLabelOf();
  const room = useViewport().width / 2;

  return (
    <>
      {added && (
        <Announcement type="caption" tone="muted" centred>
          {dotted(
            `Added ${money.format(netOf(added))} for ${quoted(added.name)}`,
            labelOf(added.categoryId).name,
          )}
        </Announcement>
      )}
      <HStack style={styles.buttons}>
        {isNew && (
          <Button
            look="tinted"
            label="Save and add another"
            room={room}
            disabled={between}
            onPress={saveAndAddAnother}
            style={[styles.button, styles.wide]}
          />
        )}
        <Button
          label="Save"
          aria-label="Save expense"
          disabled={between}
          onPress={() => form.submitAndLeave(save)}
          style={styles.button}
        />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  button: { flex: 1, minHeight: SIZE.touch, paddingHorizontal: SPACE.xs },
  wide: { flex: 1.75 },
});

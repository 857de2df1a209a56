import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { SpendingProps } from "@/components/event-detail/with-spending";
import { TextField } from "@/components/fields/field";
import { ModalBody } from "@/components/screen/modal-body";
import { ModalScreen } from "@/components/screen/modal-screen";
import { Button, TextButton } from "@/components/ui/button";
import { Group, ListRow } from "@/components/ui/list";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/app/use-go-back";
import { useTask } from "@/hooks/app/use-task";
import {
  useStagedSheet,
  type SheetStaging,
} from "@/hooks/backup/use-staged-sheet";
import type { BudgetEvent } from "@/libs/records";
import { isolated } from "@/libs/text/characters";
import { SheetReview } from "./sheet-review";

function SheetInput({
  event,
  staging,
}: {
  event: BudgetEvent;
  staging: SheetStaging;
}): ReactNode {
  const { pasted, failure, update, readFile, readPasted } = staging;
  const task = useTask();

  return (
    <ModalScreen
      fullScreen
      title="Add from spreadsheet"
      left={<TextButton label="Cancel" onPress={useGoBack()} />}
      right={task.busy && <Spinner />}
      failure={failure}
      footer={
        <Button
          label="Continue"
          disabled={pasted.trim() === ""}
          onPress={() => task.run(readPasted)}
        />
      }
    >
      <ModalBody>
        <Text tone="muted">
          Bring the sheet that you already keep into {isolated(event.name)}. You
          can check every row before it is added.
        </Text>
        <Group onCard>
          <ListRow
            icon="table"
            label="Choose file"
            hint="A CSV file, from a sheet or a bank"
            onPress={() => task.run(readFile)}
          />
        </Group>
        <TextField
          label="Paste cells"
          placeholder="Or copy them from Excel, Sheets or Numbers"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={(text) => update({ pasted: text, failure: null })}
          style={styles.pasted}
        />
      </ModalBody>
    </ModalScreen>
  );
}

export function SpreadsheetScreen({
  event,
  spending,
}: SpendingProps): ReactNode {
  const staging = useStagedSheet(event);
  const { source, update } = staging;
  return source ? (
    <SheetReview
      event={event}
      expenses={spending.expenses}
      source={source}
      onChange={(change) => update({ source: { ...source, ...change } })}
    />
  ) : (
    <SheetInput event={event} staging={staging} />
  );
}

const styles = StyleSheet.create({ pasted: { height: 168 } });

import { useStore } from "jotai";
import { useMemo, useState, type ReactNode } from "react";
import { Field } from "@/components/fields/field";
import { reportImport } from "@/components/overlays/import-undo";
import { ModalList } from "@/components/screen/modal-list";
import { ModalScreen } from "@/components/screen/modal-screen";
import { Announcement } from "@/components/ui/announcement";
import { Button, TextButton } from "@/components/ui/button";
import { FileHeading } from "@/components/ui/file-heading";
import { GroupSlice } from "@/components/ui/list";
import { JobProgress } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/app/use-services";
import { useLongTask } from "@/hooks/app/use-task";
import { useToday } from "@/hooks/app/use-today";
import { useCategories, useMoney } from "@/hooks/data/use-overview";
import { useUndoableCommit } from "@/hooks/data/use-undoable-commit";
import { useLeaveForm } from "@/hooks/forms/use-leave-form";
import { categoryFinder } from "@/libs/categories/categories";
import { reverting } from "@/libs/changes/undo";
import { categoryNameSchema } from "@/libs/forms/category";
import { sumOf } from "@/libs/money/totals";
import type { OnProgress } from "@/libs/progress";
import type { BudgetEvent, Expense } from "@/libs/records";
import { addingSheet, newCategoryNames } from "@/libs/spreadsheet/changes";
import { COLUMNS } from "@/libs/spreadsheet/columns";
import {
  isTicked,
  previewSheet,
  tickedExpenses,
  type SheetChoices,
  type SheetPreview,
} from "@/libs/spreadsheet/preview";
import { counted, dotted } from "@/libs/text/words";
import { stagedSheetAtom, type SheetSource } from "@/state/staged-sheet";
import { ColumnFields } from "./column-fields";
import { FormatFields } from "./format-fields";
import { SheetRowView } from "./sheet-row";

/** More new categories than this are counted, and not all named. */
const NAMED_CATEGORIES = 20;

type Props = {
  event: BudgetEvent;
  expenses: readonly Expense[];
  source: SheetSource;
  onChange(change: Partial<SheetSource>): void;
};

function openQuestion(
  { columns }: SheetChoices,
  { dateOrder }: SheetPreview,
): string | null {
  const missing = (["name", "amountMinor"] as const).find(
    (key) => columns[key] === undefined,
  );
  if (missing) return `Choose the ${COLUMNS[missing].title} column`;
  return dateOrder === "unknown" ? "Choose Day first or Month first" : null;
}

export function SheetReview({
  event,
  expenses: current,
  source,
  onChange,
}: Props): ReactNode {
  const { table, choices, ticks } = source;
  const { clock, newId } = useServices();
  const money = useMoney(event.currencySymbol);
  const commit = useUndoableCommit();
  const store = useStore();
  const task = useLongTask();
  const { leave } = useLeaveForm(task);
  // As they were on opening, so that the rows do not all turn to repeats as they are added.
  const [{ expenses, categories }] = useState({
    expenses: current,
    categories: useCategories(),
  });

  const today = useToday();
  const preview = useMemo(
    () => previewSheet(table, choices, { expenses, money, today }),
    [table, choices, expenses, money, today],
  );
  const chosen = useMemo(
    () => tickedExpenses(preview, ticks),
    [preview, ticks],
  );
  const newNames = useMemo(
    () => newCategoryNames(chosen, categories),
    [chosen, categories],
  );
  const findCategory = categoryFinder(categories);
  const question = openQuestion(choices, preview);
  const choose = (change: Partial<SheetChoices>): void =>
    onChange({ choices: { ...choices, ...change } });

  function describeCategory(name: string | null = null): string | null {
    if (name === null) return null;
    return (
      findCategory(name)?.name ??
      (categoryNameSchema.safeParse(name).success
        ? `New category: ${name}`
        : null)
    );
  }

  async function add(onProgress: OnProgress): Promise<void> {
    const changes = addingSheet(
      chosen,
      { eventId: event.id, categories, expenses },
      newId,
      clock.now(),
    );
    const undo = await commit(
      changes,
      () => reverting(changes, {}),
      onProgress,
    );
    leave();
    // Here too, since the lock may have closed the screen during the write.
    store.set(stagedSheetAtom, null);
    reportImport(store, {
      message: `Added ${counted(chosen.length, "expense")}`,
      undo,
    });
  }

  return (
    <ModalScreen
      fullScreen
      title="Add from spreadsheet"
      left={<TextButton label="Cancel" onPress={leave} />}
      busy={task.busy}
      failure={task.failure}
      footer={
        <>
          <JobProgress label="Adding…" progress={task.progress} />
          {question && (
            <Announcement type="caption" tone="danger" centred>
              {question}
            </Announcement>
          )}
          <Button
            label={dotted(
              `Add ${counted(chosen.length, "expense")}`,
              money.format(sumOf(chosen)),
            )}
            disabled={task.busy || question !== null || chosen.length === 0}
            onPress={() => task.run(add)}
          />
        </>
      }
    >
      <ModalList
        data={preview.rows}
        renderItem={({ item, index }) => (
          <GroupSlice
            onCard
            first={index === 0}
            last={index === preview.rows.length - 1}
          >
            <SheetRowView
              row={item}
              ticked={isTicked(item, ticks)}
              money={money}
              showsDates={preview.dateOrder !== "unknown"}
              category={describeCategory(item.expense?.categoryName)}
              onToggle={() =>
                onChange({
                  ticks: { ...ticks, [item.line]: !isTicked(item, ticks) },
                })
              }
            />
          </GroupSlice>
        )}
      >
        <FileHeading
          icon="table"
          name={source.name}
          details={[`Into ${event.name}`]}
        />
        <FormatFields preview={preview} onChoose={choose} />
        <ColumnFields
          table={table}
          columns={choices.columns}
          onChange={(columns) => choose({ columns })}
        />
        {newNames.length > 0 && (
          <Field label={`Adds ${counted(newNames.length, "category")}`}>
            <Text>
              {dotted(
                ...newNames.slice(0, NAMED_CATEGORIES),
                newNames.length > NAMED_CATEGORIES && "and more",
              )}
            </Text>
          </Field>
        )}
        <Text role="heading" type="label" tone="muted">
          Rows
        </Text>
      </ModalList>
    </ModalScreen>
  );
}

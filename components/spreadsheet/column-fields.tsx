import { useState, type ReactNode } from "react";
import { ChoiceSheet } from "@/components/overlays/choice-sheet";
import { TextButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Group, ListRow } from "@/components/ui/list";
import {
  COLUMNS,
  type ColumnChoice,
  type ColumnKey,
} from "@/libs/spreadsheet/columns";
import { cellsIn, columnName, type Table } from "@/libs/spreadsheet/table";
import { shortened, visibleText } from "@/libs/text/characters";
import { dotted, spoken } from "@/libs/text/words";

const MAIN: ColumnKey[] = ["name", "amountMinor", "categoryId", "date"];
const FURTHER: ColumnKey[] = ["note", "paidMinor", "dueDate"];

/** "Hall · Café tasting · Tram" */
function sampleOf({ rows }: Table, column: number): string {
  const cells = [...new Set(cellsIn(rows.slice(0, 50), column))].slice(0, 3);
  return (
    dotted(...cells.map((cell) => shortened(visibleText(cell), 14))) || "Empty"
  );
}

type Props = {
  table: Table;
  columns: ColumnChoice;
  onChange(columns: ColumnChoice): void;
};

export function ColumnFields({ table, columns, onChange }: Props): ReactNode {
  const [shown, setShown] = useState([
    ...MAIN,
    ...FURTHER.filter((key) => columns[key] !== undefined),
  ]);
  const [choosing, setChoosing] = useState<ColumnKey | null>(null);

  const options = [...table.headers.keys(), undefined].map((column) => ({
    value: column,
    label: column === undefined ? "None" : columnName(table, column),
    hint: column === undefined ? undefined : sampleOf(table, column),
  }));

  /** A column serves one purpose, so it gives up any other. */
  function choose(key: ColumnKey, column: number | undefined): void {
    const others = Object.entries(columns).filter(
      ([, taken]) => taken !== column,
    );
    onChange({ ...Object.fromEntries(others), [key]: column });
  }

  return (
    <>
      <Group onCard title="Columns">
        {shown.map((key) => {
          const { label, hint } = options.find(
            ({ value }) => value === columns[key],
          )!;
          return (
            <ListRow
              key={key}
              label={COLUMNS[key].title}
              aria-label={spoken(`${COLUMNS[key].title} column`, label)}
              value={label}
              hint={hint}
              trail={<Icon name="chevrons-up-down" size={16} tone="accent" />}
              onPress={() => setChoosing(key)}
            />
          );
        })}
        {shown.length < MAIN.length + FURTHER.length && (
          <TextButton
            label="More columns"
            onPress={() => setShown([...new Set([...shown, ...FURTHER])])}
          />
        )}
      </Group>
      {choosing && (
        <ChoiceSheet
          title={`${COLUMNS[choosing].title} column`}
          options={options}
          isChosen={(column) => column === columns[choosing]}
          onChoose={(column) => choose(choosing, column)}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}

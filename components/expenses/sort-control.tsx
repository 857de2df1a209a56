import { useState, type ReactNode } from "react";
import { ChoiceSheet } from "@/components/overlays/choice-sheet";
import { Chip } from "@/components/ui/chip";
import type { IconName } from "@/components/ui/icon-set";
import { useViewport } from "@/components/ui/viewport";
import type { Sort } from "@/libs/view/sort";
import { TOOLBAR_WORD_ROOM } from "./pinned-toolbar";

type Choice = {
  name: string;
  icon: IconName;
  orders: Record<Sort["sortDir"], string>;
};

const FIELDS: Record<Sort["sortField"], Choice> = {
  date: {
    name: "Date",
    icon: "calendar",
    orders: { desc: "newest first", asc: "oldest first" },
  },
  name: {
    name: "Name",
    icon: "type",
    orders: { asc: "A to Z", desc: "Z to A" },
  },
  amount: {
    name: "Amount",
    icon: "chart-no-axes-column",
    orders: { desc: "highest first", asc: "lowest first" },
  },
};

const SORTS = Object.entries(FIELDS).flatMap(([sortField, { orders }]) =>
  Object.keys(orders).map((sortDir) => ({ sortField, sortDir }) as Sort),
);

function nameOf({ sortField, sortDir }: Sort): string {
  return `${FIELDS[sortField].name}, ${FIELDS[sortField].orders[sortDir]}`;
}

/** A narrower screen has no room for the longest name beside Search and Filter. */
const FULL_NAME_WIDTH = 360;

type Props = {
  sort: Sort;
  /** Names the field alone, to leave room for the filter's subtotal. */
  brief: boolean;
  onChange(sort: Sort): void;
};

export function SortControl({ sort, brief, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { width, fontScale } = useViewport();
  const current = nameOf(sort);

  return (
    <>
      <Chip
        onPage
        icon={sort.sortDir === "asc" ? "arrow-up" : "arrow-down"}
        room={TOOLBAR_WORD_ROOM}
        label={
          brief || width < FULL_NAME_WIDTH * fontScale
            ? FIELDS[sort.sortField].name
            : current
        }
        aria-label={`Sort: ${current}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title="Sort by"
          options={SORTS.map((value) => ({
            value,
            label: nameOf(value),
            icon: FIELDS[value.sortField].icon,
          }))}
          isChosen={(option) => nameOf(option) === current}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from "react";
import { Confirmation } from "@/components/overlays/confirmation";
import { ActionList } from "@/components/ui/action-list";
import { quoted } from "@/libs/text/words";

type Props = {
  label: string;
  name: string;
  consequence: string;
  onDelete(): void;
};

/** A quiet row for the end of a form, which asks first. */
export function DeleteRow({
  label,
  name,
  consequence,
  onDelete,
}: Props): ReactNode {
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <ActionList
        actions={[
          {
            label,
            icon: "trash-2",
            danger: true,
            onPress: () => setAsking(true),
          },
        ]}
      />
      {asking && (
        <Confirmation
          title={`Delete ${quoted(name)}?`}
          message={consequence}
          confirmLabel="Delete"
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

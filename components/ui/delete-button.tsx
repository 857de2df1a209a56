import { useState, type ReactNode } from "react";
import { Button } from "./button";
import { Confirmation } from "./confirmation";

type Props = {
  label: string;
  name: string;
  consequence: string;
  onDelete(): void;
};

export function DeleteButton({
  label,
  name,
  consequence,
  onDelete,
}: Props): ReactNode {
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    // The dialog goes first, so that iOS is not asked to close two modals at once.
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <Button look="danger" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          title={`Delete “${name}”?`}
          message={consequence}
          confirmLabel="Delete"
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

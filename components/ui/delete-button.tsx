import { useState, type ReactNode } from "react";
import { Button } from "./button";
import { Confirmation } from "./confirmation";

type Props = {
  label: string;
  name: string;
  consequence: string;
  onDelete(): Promise<void>;
};

export function DeleteButton({
  label,
  name,
  consequence,
  onDelete,
}: Props): ReactNode {
  // Held as it was asked: the counts in it change as soon as the delete is written.
  const [message, setMessage] = useState<string | null>(null);
  const close = (): void => setMessage(null);

  return (
    <>
      <Button
        look="danger"
        label={label}
        onPress={() => setMessage(consequence)}
      />
      {message !== null && (
        <Confirmation
          title={`Delete “${name}”?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={() => onDelete().then(close)}
          onCancel={close}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from "react";
import { TextField } from "@/components/fields/field";
import { Confirmation } from "@/components/overlays/confirmation";
import { useErase } from "@/hooks/data/use-erase";

const WORD = "ERASE";

type Props = {
  title: string;
  message: string;
  onCancel(): void;
  onErased?(): void;
};

export function EraseDialog({ onErased, ...question }: Props): ReactNode {
  const erase = useErase();
  const [typed, setTyped] = useState("");

  return (
    <Confirmation
      {...question}
      confirmLabel="Erase all data"
      disabled={typed.trim().toUpperCase() !== WORD}
      onConfirm={() => erase().then(onErased)}
    >
      <TextField
        label={`Type ${WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Confirmation>
  );
}

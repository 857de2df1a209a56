import { useState, type ReactNode } from "react";
import { EraseDialog } from "@/components/settings/erase-dialog";
import { TextButton } from "@/components/ui/button";

export function ForgotPin(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton label="Forgot PIN" onPress={() => setOpen(true)} />
      {open && (
        <EraseDialog
          title="Your PIN cannot be recovered"
          message="The only way back in is to erase every event, expense and category on this device. If you have a backup, you can import it afterwards."
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}

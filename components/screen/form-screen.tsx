import type { ReactNode } from "react";
import { View } from "react-native";
import { Confirmation } from "@/components/overlays/confirmation";
import { TextButton } from "@/components/ui/button";
import { layout } from "@/components/ui/layout";
import type { Form } from "@/hooks/forms/use-form";
import { ModalBody } from "./modal-body";
import { ModalScreen } from "./modal-screen";

type Props<Input, Fields> = {
  form: Form<Input, Fields>;
  onSubmit(): void;
  saveLabel?: string;
  subtitle?: ReactNode;
  /** Takes the place of Cancel. */
  left?: ReactNode;
  /** Stays in view above the fields. */
  pinned?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** A form under the Cancel, title and Save header. */
export function FormScreen<Input, Fields>({
  form,
  onSubmit,
  saveLabel = "Save",
  subtitle,
  left,
  pinned,
  footer,
  children,
}: Props<Input, Fields>): ReactNode {
  return (
    <ModalScreen
      title={form.title}
      busy={form.busy}
      failure={form.failure}
      left={left ?? <TextButton label="Cancel" onPress={form.cancel} />}
      right={<TextButton bold label={saveLabel} onPress={onSubmit} />}
      subtitle={subtitle}
      footer={footer}
    >
      {pinned && <View style={layout.gutters}>{pinned}</View>}
      <ModalBody>{children}</ModalBody>
      {form.interrupted && (
        <Confirmation
          title="Discard your changes?"
          message="What you entered has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={form.interrupted.discard}
          onCancel={form.interrupted.stay}
        />
      )}
    </ModalScreen>
  );
}

import { useState, type ReactNode } from "react";
import { showToast } from "@/components/overlays/toast";
import { ModalScreen } from "@/components/screen/modal-screen";
import { TextButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useHasPin } from "@/hooks/data/use-overview";
import { useLeaveForm } from "@/hooks/forms/use-leave-form";
import { useSetPin } from "@/hooks/lock/use-set-pin";
import { PinChallenge } from "./pin-challenge";
import { PinEntry, PinWarning, type PinEntryProps } from "./pin-entry";

const WORDS = {
  set: { title: "Set PIN", done: "PIN set" },
  change: { title: "Change PIN", done: "PIN changed" },
  remove: { title: "Remove PIN", done: "PIN removed" },
};

function NewPin({
  onChosen,
  onBusyChange,
}: Pick<PinEntryProps, "onBusyChange"> & {
  onChosen(pin: string): Promise<void>;
}): ReactNode {
  const [first, setFirst] = useState<string | null>(null);
  const [mismatched, setMismatched] = useState(false);

  async function enter(pin: string): Promise<boolean> {
    const accepted = first === null || pin === first;
    setMismatched(!accepted);
    if (pin === first) await onChosen(pin);
    else setFirst(accepted ? pin : null);
    return accepted;
  }

  const status = mismatched ? (
    <PinWarning>The PINs did not match. Start again</PinWarning>
  ) : (
    <Text type="chip" tone="muted" centred>
      A forgotten PIN cannot be recovered
    </Text>
  );
  return (
    <PinEntry
      prompt={first === null ? "Choose a 6-digit PIN" : "Enter it again"}
      status={status}
      onBusyChange={onBusyChange}
      onEnter={enter}
    />
  );
}

/** Whether the current PIN is asked for depends on there being one, never on the address. */
export function ManagePin({ remove }: { remove?: boolean }): ReactNode {
  const setPin = useSetPin();
  const [busy, setBusy] = useState(false);
  const { leave } = useLeaveForm({ busy });
  const [hadPin] = useState(useHasPin());
  const [proven, setProven] = useState(!hadPin);
  const { title, done } = hadPin
    ? WORDS[remove ? "remove" : "change"]
    : WORDS.set;

  async function finish(pin: string | null = null): Promise<void> {
    await setPin(pin);
    leave();
    showToast(done);
  }

  return (
    <ModalScreen
      title={title}
      left={<TextButton label="Cancel" onPress={leave} />}
      busy={busy}
      hidesToasts
    >
      {proven ? (
        <NewPin onChosen={finish} onBusyChange={setBusy} />
      ) : (
        <PinChallenge
          prompt="Enter current PIN"
          onBusyChange={setBusy}
          onPass={remove ? finish : () => setProven(true)}
        />
      )}
    </ModalScreen>
  );
}

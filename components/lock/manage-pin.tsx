import { useState, type ReactNode } from "react";
import { TextButton } from "@/components/ui/button";
import { ModalScreen } from "@/components/ui/modal-screen";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useGoBack } from "@/hooks/app/use-go-back";
import { useServices } from "@/hooks/app/use-services";
import { useCommit } from "@/hooks/data/use-commit";
import { useHasPin } from "@/hooks/data/use-overview";
import { hashPin } from "@/libs/lock/pin-hash";
import { NO_PIN } from "@/libs/records";
import { PinChallenge } from "./pin-challenge";
import { PinEntry, PinWarning } from "./pin-entry";

const WORDS = {
  set: { title: "Set PIN", done: "PIN set" },
  change: { title: "Change PIN", done: "PIN changed" },
  remove: { title: "Remove PIN", done: "PIN removed" },
};

function NewPin({
  onChosen,
}: {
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
      onEnter={enter}
    />
  );
}

/** Whether the current PIN is asked for depends on there being one, never on the address. */
export function ManagePin({ remove }: { remove?: boolean }): ReactNode {
  const { hasher } = useServices();
  const commit = useCommit();
  const goBack = useGoBack();
  const [hadPin] = useState(useHasPin());
  const [proven, setProven] = useState(!hadPin);
  const { title, done } = hadPin
    ? WORDS[remove ? "remove" : "change"]
    : WORDS.set;

  async function finish(pin?: string): Promise<void> {
    await commit({
      settings: { ...NO_PIN, ...(pin && (await hashPin(hasher, pin))) },
    });
    goBack();
    showToast(done);
  }

  return (
    <ModalScreen
      title={title}
      left={<TextButton label="Cancel" onPress={goBack} />}
    >
      {proven ? (
        <NewPin onChosen={finish} />
      ) : (
        <PinChallenge
          prompt="Enter current PIN"
          onPass={remove ? finish : () => setProven(true)}
        />
      )}
    </ModalScreen>
  );
}

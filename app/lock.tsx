import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { ForgotPin } from "@/components/lock/forgot-pin";
import { PinChallenge } from "@/components/lock/pin-challenge";
import { BareScreen } from "@/components/screen/screen";
import { Mark } from "@/components/ui/mark";
import { lockedAtom } from "@/state/lock";

export default function LockRoute(): ReactNode {
  const setLocked = useSetAtom(lockedAtom);
  return (
    <BareScreen>
      <PinChallenge
        prompt="Enter PIN"
        keyTone="card"
        above={<Mark width={96} />}
        below={<ForgotPin />}
        onPass={() => setLocked(false)}
      />
    </BareScreen>
  );
}

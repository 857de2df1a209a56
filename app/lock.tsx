import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { ForgotPin } from "@/components/lock/forgot-pin";
import { PinChallenge } from "@/components/lock/pin-challenge";
import { Mark } from "@/components/ui/mark";
import { Screen } from "@/components/ui/screen";
import { lockedAtom } from "@/state/atoms";

export default function LockRoute(): ReactNode {
  const setLocked = useSetAtom(lockedAtom);
  return (
    <Screen>
      <PinChallenge
        prompt="Enter PIN"
        keyTone="card"
        above={<Mark width={96} />}
        below={<ForgotPin />}
        onPass={() => setLocked(false)}
      />
    </Screen>
  );
}

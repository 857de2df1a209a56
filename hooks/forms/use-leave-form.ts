import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { notifyScreens } from "@/state/notify";
import { useGoBack } from "../app/use-go-back";

export type LeaveForm = {
  /** Leaves with no question, by going back unless another way is given. */
  leave(navigate?: () => void): void;
  /** Set while a swipe or the system's Back waits for leave to discard the input. */
  interrupted: { discard(): void; stay(): void } | null;
};

/** While `busy`, a swipe or Back does nothing: the write would look cancelled, and happen anyway. */
export function useLeaveForm({
  dirty = false,
  busy,
}: {
  dirty?: boolean;
  busy: boolean;
}): LeaveForm {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const onPurpose = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty || busy, ({ data }) => {
    if (onPurpose.current) navigation.dispatch(data.action);
    else if (!busy) setHeld(data.action);
  });

  return {
    leave(navigate = goBack) {
      onPurpose.current = true;
      navigate();
      notifyScreens();
    },
    interrupted: held && {
      stay: () => setHeld(null),
      discard() {
        setHeld(null);
        navigation.dispatch(held);
      },
    },
  };
}

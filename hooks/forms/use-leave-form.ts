import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { useGoBack } from "../app/use-go-back";

export type LeaveForm = {
  /** Leaves with no question, by going back unless another way is given. */
  leave(navigate?: () => void): void;
  /** Set while a swipe or the system's Back waits for leave to discard the input. */
  interrupted: { discard(): void; stay(): void } | null;
};

export function useLeaveForm(dirty: boolean): LeaveForm {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const onPurpose = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty, ({ data }) =>
    onPurpose.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    leave(navigate = goBack) {
      onPurpose.current = true;
      navigate();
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

import { Stack, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { UndoToast } from "@/components/overlays/undo-toast";
import { LaunchNotice } from "@/components/shell/launch-notice";
import { useServices } from "@/hooks/app/use-services";
import { explain } from "@/libs/errors";

/** A link to any screen has the Events list behind it. */
export const unstable_settings = { anchor: "index" };

const PAGE = { headerShown: false } as const;
const MODAL = {
  ...PAGE,
  presentation: "modal",
  animation: "slide_from_bottom",
} as const;

export default function UnlockedLayout(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith("(modal)") ? MODAL : PAGE
        }
      />
      <UndoToast />
    </>
  );
}

/** Here and not in the root layout, so that the lock keeps watch while a screen has failed. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logError } = useServices();
  useEffect(() => logError(error), [error, logError]);
  return (
    <LaunchNotice
      {...explain(error)}
      action={{ label: "Try again", onPress: retry }}
    />
  );
}

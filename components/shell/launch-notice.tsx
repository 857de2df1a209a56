import type { ComponentProps, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Notice } from "@/components/ui/notice";
import { Screen, ScreenBody } from "@/components/ui/screen";

/** A whole screen that needs neither the storage nor the router. */
export function LaunchNotice(notice: ComponentProps<typeof Notice>): ReactNode {
  return (
    <SafeAreaProvider>
      <Screen>
        <ScreenBody>
          <Notice {...notice} />
        </ScreenBody>
      </Screen>
    </SafeAreaProvider>
  );
}

import type { ComponentProps, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Notice } from "@/components/screen/notice";
import { BareScreen, ScreenBody } from "@/components/screen/screen";

/** A notice that stands in for the whole app. */
export function LaunchNotice(notice: ComponentProps<typeof Notice>): ReactNode {
  return (
    <SafeAreaProvider>
      <BareScreen>
        <ScreenBody>
          <Notice {...notice} />
        </ScreenBody>
      </BareScreen>
    </SafeAreaProvider>
  );
}

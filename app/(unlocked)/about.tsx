import type { ReactNode } from "react";
import { About } from "@/components/settings/about";
import { Screen, ScreenBody, ScreenHeader } from "@/components/ui/screen";

export default function AboutRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenBody>
        <About />
      </ScreenBody>
    </Screen>
  );
}

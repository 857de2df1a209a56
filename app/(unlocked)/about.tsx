import type { ReactNode } from "react";
import { Screen, ScreenBody, ScreenHeader } from "@/components/screen/screen";
import { About } from "@/components/settings/about";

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

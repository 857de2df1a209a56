import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { Backdrop } from "@/components/shell/backdrop";
import { LaunchNotice } from "@/components/shell/launch-notice";
import { Providers } from "@/components/shell/providers";
import { useAppFonts } from "@/components/ui/use-app-fonts";
import { explain, type Explanation } from "@/libs/errors";
import { launch, type Launched } from "@/state/launch";
import type { Services } from "@/state/services";

export type { Services };

type Outcome = Launched | { failure: Explanation };

const screens = require.context("./app", true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

/** Opens the services that an entry point hands in, then mounts the router. */
export function Root({ services }: { services: Services }): ReactNode {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const ready = useAppFonts() && outcome !== null;

  useEffect(() => {
    if (outcome === null) {
      launch(services).then(setOutcome, (error) => {
        services.logError(error);
        setOutcome({ failure: explain(error) });
      });
    }
  }, [outcome, services]);

  // The screens' code loads while the storage opens, which happens on another thread.
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const path of screens.keys()) screens(path);
    });
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <Backdrop>
      {"failure" in outcome ? (
        <LaunchNotice
          {...outcome.failure}
          action={{ label: "Try again", onPress: () => setOutcome(null) }}
        />
      ) : (
        <Providers {...outcome}>
          <ExpoRoot context={screens} />
        </Providers>
      )}
    </Backdrop>
  );
}

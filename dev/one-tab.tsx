import { Backdrop } from "@/components/shell/backdrop";
import { LaunchNotice } from "@/components/shell/launch-notice";
import { useAppFonts } from "@/components/ui/use-app-fonts";
import { useEffect, useState, type ReactNode } from "react";

/** Long enough for a reloading tab to let go. */
const PATIENCE_MS = 500;

// Held until the tab closes.
const ourTurn = new Promise<void>((resolve) => {
  void navigator.locks.request(
    "bunting-database",
    () => new Promise(() => resolve()),
  );
});

/** A browser lets one tab have the database, so any other waits its turn. */
export function OneTab({ children }: { children: ReactNode }): ReactNode {
  const fontsReady = useAppFonts();
  const [granted, setGranted] = useState(false);
  const [waiting, setWaiting] = useState(false);

  useEffect(() => {
    void ourTurn.then(() => setGranted(true));
    const timer = setTimeout(() => setWaiting(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (granted) return children;
  if (!waiting || !fontsReady) return null;
  return (
    <Backdrop>
      <LaunchNotice
        title="Bunting is open in another tab"
        detail="Close that tab, and this one will carry on."
      />
    </Backdrop>
  );
}

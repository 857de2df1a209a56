import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as AtomProvider } from "jotai";
import type { ReactNode } from "react";
import { ServicesContext } from "@/hooks/app/use-services";
import type { Launched } from "@/state/launch";

export function Providers({
  services,
  cache,
  store,
  children,
}: Launched & { children: ReactNode }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={cache}>
        <AtomProvider store={store}>{children}</AtomProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

import { createContext, use } from "react";
import type { EventSummary } from "@/libs/repository";
import type { Collapse } from "./use-collapse";

/** What the layout gives its tabs, which get no route params of their own. */
export type OpenEvent = { event: EventSummary; collapse: Collapse };

export const OpenEventContext = createContext<OpenEvent | null>(null);

export function useOpenEvent(): OpenEvent {
  const open = use(OpenEventContext);
  if (!open) throw new Error("useOpenEvent needs an event's layout above it");
  return open;
}

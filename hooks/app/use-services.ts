import { createContext, use } from "react";
import type { OpenServices } from "@/state/services";

export const ServicesContext = createContext<OpenServices | null>(null);

export function useServices(): OpenServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs the root above it");
  return services;
}

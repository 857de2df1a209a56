import { createContext, use, type ComponentType } from "react";
import type { DayNames } from "@/libs/days";
import type { Guard } from "@/libs/lock/guard";
import type {
  AppSwitcher,
  Clock,
  DayPickerProps,
  Files,
  Hasher,
  KeyValueStore,
  Locale,
  OpenStorage,
  Storage,
} from "@/libs/ports";
import type { Sorter } from "@/libs/view/sort";

/** What an entry point hands to the root. */
export type Services = {
  openStorage: OpenStorage;
  preferences: KeyValueStore;
  clock: Clock;
  newId: () => string;
  hasher: Hasher;
  files: Files;
  appSwitcher: AppSwitcher;
  locale: Locale;
  DayPicker: ComponentType<DayPickerProps>;
};

/** The same, with what is opened or built from them once per launch. */
export type OpenServices = Services &
  Storage & { guard: Guard; dayNames: DayNames; sort: Sorter };

export const ServicesContext = createContext<OpenServices | null>(null);

export function useServices(): OpenServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs the root above it");
  return services;
}

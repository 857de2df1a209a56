import type { ComponentType } from "react";
import type { DayNames } from "@/libs/days";
import type { Guard } from "@/libs/lock/guard";
import type {
  AppSwitcher,
  Clock,
  DayPickerProps,
  Files,
  Haptics,
  Hasher,
  KeyValueStore,
  Locale,
  LogError,
  OpenStorage,
  Storage,
} from "@/libs/ports";
import type { Commit } from "./commit";

/** What an entry point hands to the root. */
export type Services = {
  openStorage: OpenStorage;
  preferences: KeyValueStore;
  clock: Clock;
  newId: () => string;
  hasher: Hasher;
  files: Files;
  appSwitcher: AppSwitcher;
  haptics: Haptics;
  logError: LogError;
  locale: Locale;
  DayPicker: ComponentType<DayPickerProps>;
};

/** The same, with what is opened or built from them once per launch. */
export type OpenServices = Services &
  Storage & { commit: Commit; guard: Guard; dayNames: DayNames };

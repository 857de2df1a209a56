import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { appSwitcher } from "@/device/app-switcher";
import { clock, newId, preferences } from "@/device/basics";
import { storageIn } from "@/device/database";
import { DayPicker } from "@/device/day-picker";
import { files } from "@/device/files";
import { haptics } from "@/device/haptics";
import { hasher } from "@/device/hasher";
import { phoneLocale } from "@/device/locale";
import { logError } from "@/device/log";
import { Root, type Services } from "./root";

const services: Services = {
  openStorage: storageIn("bunting.db"),
  locale: phoneLocale(),
  preferences,
  clock,
  newId,
  hasher,
  files,
  appSwitcher,
  haptics,
  logError,
  DayPicker,
};

function Bunting(): ReactNode {
  return <Root services={services} />;
}

registerRootComponent(Bunting);

import "@expo/metro-runtime";
import { clock, newId, preferences } from "@/device/basics";
import { storageIn } from "@/device/database";
import { logError } from "@/device/log";
import { Root, type Services } from "@/root";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { BrowserDayPicker } from "./browser-day-picker";
import { browserFiles } from "./browser-files";
import { browserHasher } from "./browser-hasher";
import "./covered-screens.css";
import "./offline-favicon";
import { OneTab } from "./one-tab";
import { sampleStorage } from "./sample-storage";

// `?data=sample`, `?data=locked` or `?data=own`. The tab remembers it, since the router drops the query.
const data =
  new URLSearchParams(location.search).get("data") ??
  sessionStorage.getItem("data");
if (data) sessionStorage.setItem("data", data);

const services: Services = {
  ...(data === "sample" || data === "locked"
    ? sampleStorage(data)
    : { openStorage: storageIn("bunting.db"), preferences }),
  clock,
  newId,
  locale: { tag: navigator.language },
  hasher: browserHasher,
  files: browserFiles,
  logError,
  // A browser has neither of these.
  haptics: { select() {}, confirm() {}, refuse() {} },
  appSwitcher: { setHidden: async () => {} },
  DayPicker: BrowserDayPicker,
};

function BuntingInBrowser(): ReactNode {
  return (
    <OneTab>
      <Root services={services} />
    </OneTab>
  );
}

registerRootComponent(BuntingInBrowser);

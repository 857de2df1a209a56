import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { AppSwitcher } from "@/libs/ports";

const FULL_BLUR = 1;

let requests = 0;

/**
 * Android has one flag for the switcher and for screenshots, and a recreated
 * activity has lost it. The library skips a key that it holds, so each call has its own.
 */
async function setSecureFlag(secure: boolean): Promise<void> {
  const lastKey = String(requests++);
  if (secure) await preventScreenCaptureAsync(String(requests));
  // Clears the flag only if no other key is held.
  await allowScreenCaptureAsync(lastKey);
}

export const appSwitcher: AppSwitcher = {
  setHidden(hidden) {
    if (Platform.OS === "android") return setSecureFlag(hidden);
    return hidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
};

import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { AppSwitcher } from "@/libs/ports";

const FULL_BLUR = 1;

export const appSwitcher: AppSwitcher = {
  setHidden(hidden) {
    if (Platform.OS === "ios") {
      return hidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // Android has one flag for both, so this blocks screenshots too.
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};

import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";
import type { Haptics } from "@/libs/ports";

/** On Android the iOS calls run the motor, whatever the phone's own setting for touch feedback. */
function feedback(
  ios: () => Promise<void>,
  android: AndroidHaptics,
): () => void {
  const play =
    Platform.OS === "android" ? () => performAndroidHapticsAsync(android) : ios;
  // A device that cannot vibrate is no cause for an error.
  return () => void play().catch(() => {});
}

// These three exist on every Android version. Confirm and Reject need Android 11.
export const haptics: Haptics = {
  select: feedback(() => selectionAsync(), AndroidHaptics.Clock_Tick),
  confirm: feedback(
    () => impactAsync(ImpactFeedbackStyle.Light),
    AndroidHaptics.Virtual_Key,
  ),
  refuse: feedback(
    () => notificationAsync(NotificationFeedbackType.Error),
    AndroidHaptics.Long_Press,
  ),
};

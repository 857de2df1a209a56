import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

/** A device that cannot vibrate is no cause for an error. */
function optional(play: () => Promise<void>): () => void {
  return () => void play().catch(() => {});
}

export const haptics = {
  select: optional(() => selectionAsync()),
  commit: optional(() => impactAsync(ImpactFeedbackStyle.Light)),
  refuse: optional(() => notificationAsync(NotificationFeedbackType.Error)),
};

import * as ExpoHaptics from "expo-haptics";

type HapticFeedback = "selection" | "success" | "error";

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playFeedback: (feedback) => {
    FEEDBACK_PLAYERS[feedback]().catch((error: unknown) => {
      console.warn(`haptic feedback "${feedback}" failed`, error);
    });
  },
};

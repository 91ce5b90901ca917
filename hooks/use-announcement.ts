import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}

import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

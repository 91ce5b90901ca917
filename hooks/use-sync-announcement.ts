import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

// Skips passing states, and lets a screen finish its own announcement, such as "Response saved".
const STABLE_DURATION_MS = 3000;

/** Has the screen reader speak each lasting change of `statusText`, whichever screen is on top. */
export function useSyncAnnouncement(statusText: string): void {
  const announcedText = useRef(statusText);
  useEffect(() => {
    if (statusText === announcedText.current) return undefined;
    const timerId = setTimeout(() => {
      announcedText.current = statusText;
      AccessibilityInfo.announceForAccessibility(statusText);
    }, STABLE_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [statusText]);
}

import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak `message` when it appears or changes, unless another screen covers this one.
 * Use this instead of `aria-live`, which iOS ignores.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);
  const isScreenCovered = useEffectEvent(() => navigation?.isFocused() === false);
  useEffect(() => {
    if (message !== undefined && !isScreenCovered()) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

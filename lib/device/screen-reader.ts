import { AccessibilityInfo, type View } from "react-native";

/** `view` must be `accessible`. Does nothing while no screen reader runs. */
export type MoveScreenReaderFocus = (view: View) => void;

export const moveNativeScreenReaderFocus: MoveScreenReaderFocus = (view) => {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
};

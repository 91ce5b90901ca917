import { useEffect, useRef } from "react";
import { Platform, type ViewProps } from "react-native";
import type { Details } from "react-native-maps";
import type { MapViewProps } from "../map-view";

interface GestureHandlers {
  touchHandlers: Pick<ViewProps, "onTouchStart" | "onTouchMove">;
  handleMove: (details: Details) => void;
  handleSettle: () => void;
}

/** Calls `onGestureStart`. Apple's map never sets `isGesture`, so there a move after a touch is the gesture. */
export function useGestureStart({
  camera,
  size,
  verticalInset,
  onGestureStart,
}: MapViewProps): GestureHandlers {
  const stateRef = useRef<"idle" | "touched" | "moving">("idle");

  // These props move the map too, and a tap that came before them is no gesture.
  useEffect(() => {
    stateRef.current = "idle";
  }, [camera, size.width, size.height, verticalInset]);

  function handleTouch(): void {
    if (stateRef.current === "idle") stateRef.current = "touched";
  }

  return {
    touchHandlers: Platform.OS === "ios" ? { onTouchStart: handleTouch, onTouchMove: handleTouch } : {},
    handleMove: ({ isGesture }) => {
      const isStart = stateRef.current === "touched" || (stateRef.current === "idle" && isGesture);
      if (!isStart) return;
      stateRef.current = "moving";
      onGestureStart();
    },
    handleSettle: () => {
      if (stateRef.current === "moving") stateRef.current = "idle";
    },
  };
}

import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { MapViewProps } from "@/lib/device/map-view";
import type { MapCamera } from "@/lib/geo/camera";
import { CENTER_OFFSET, interpolateCamera, transformCamera, type Offset } from "./viewport";

export interface CameraControls {
  /** One step of a gesture. The first step reports the gesture's start. */
  moveByGesture: (from: Offset, to: Offset, zoomDelta: number) => void;
  /** A whole gesture that the map completes by itself, such as a double click. */
  animateByGesture: (from: Offset, to: Offset, zoomDelta: number) => void;
  reportPress: (offset: Offset) => void;
  /** Does nothing outside a gesture. */
  endGesture: () => void;
}

const ANIMATION_DURATION_MS = 300;

/** The camera that the map shows, which follows both the `camera` prop and the user's gestures. */
export function useMapCamera(props: MapViewProps): [MapCamera, CameraControls] {
  const { camera, isAnimated, onReady, onPress, onGestureStart, onCameraChange } = props;
  const [shownCamera, setShownCamera] = useState(camera);
  const shownCameraRef = useRef(camera);
  const isInGestureRef = useRef(false);
  const frameIdRef = useRef(0);
  const onCameraChangeRef = useRef(onCameraChange);
  useEffect(() => {
    onCameraChangeRef.current = onCameraChange;
  }, [onCameraChange]);

  function showCamera(newCamera: MapCamera, isSettled: boolean): void {
    shownCameraRef.current = newCamera;
    setShownCamera(newCamera);
    onCameraChangeRef.current(newCamera, isSettled);
  }

  function moveTo(target: MapCamera, durationMs: number): void {
    const start = shownCameraRef.current;
    let startTimeMs: number | undefined;
    function showFrame(timeMs: number): void {
      startTimeMs ??= timeMs;
      const progress = durationMs === 0 ? 1 : (timeMs - startTimeMs) / durationMs;
      if (progress < 1) frameIdRef.current = requestAnimationFrame(showFrame);
      showCamera(interpolateCamera(start, target, progress), progress >= 1);
    }
    isInGestureRef.current = false;
    cancelAnimationFrame(frameIdRef.current);
    frameIdRef.current = requestAnimationFrame(showFrame);
  }

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);

  const applyCamera = useEffectEvent((target: MapCamera) =>
    moveTo(target, isAnimated && target !== shownCameraRef.current ? ANIMATION_DURATION_MS : 0),
  );
  useEffect(() => {
    applyCamera(camera);
    return () => cancelAnimationFrame(frameIdRef.current);
  }, [camera]);

  return [
    shownCamera,
    {
      moveByGesture: (from, to, zoomDelta) => {
        cancelAnimationFrame(frameIdRef.current);
        if (!isInGestureRef.current) onGestureStart();
        isInGestureRef.current = true;
        showCamera(transformCamera(shownCameraRef.current, from, to, zoomDelta), false);
      },
      animateByGesture: (from, to, zoomDelta) => {
        onGestureStart();
        moveTo(
          transformCamera(shownCameraRef.current, from, to, zoomDelta),
          isAnimated ? ANIMATION_DURATION_MS : 0,
        );
      },
      reportPress: (offset) =>
        onPress?.(transformCamera(shownCameraRef.current, offset, CENTER_OFFSET, 0).center),
      endGesture: () => {
        if (!isInGestureRef.current) return;
        isInGestureRef.current = false;
        showCamera(shownCameraRef.current, true);
      },
    },
  ];
}

import {
  useRef,
  type HTMLAttributes,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type WheelEvent,
} from "react";
import type { CameraControls } from "./use-map-camera";
import type { Offset } from "./viewport";

const CENTER: Offset = { x: 0, y: 0 };
/** A shorter movement is a click, which must reach a marker. */
const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_ZOOM_LEVEL = 240;
const WHEEL_END_DELAY_MS = 150;
const KEY_STEP_PX = 60;
const KEY_MOVES: Record<string, { to: Offset; zoomDelta: number }> = {
  ArrowLeft: { to: { x: KEY_STEP_PX, y: 0 }, zoomDelta: 0 },
  ArrowRight: { to: { x: -KEY_STEP_PX, y: 0 }, zoomDelta: 0 },
  ArrowUp: { to: { x: 0, y: KEY_STEP_PX }, zoomDelta: 0 },
  ArrowDown: { to: { x: 0, y: -KEY_STEP_PX }, zoomDelta: 0 },
  "+": { to: CENTER, zoomDelta: 1 },
  "-": { to: CENTER, zoomDelta: -1 },
};

function getEventOffset({ currentTarget, clientX, clientY }: MouseEvent): Offset {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

function getDistance(first: Offset, second: Offset): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Drag, pinch, wheel, double click, the arrow keys, plus and minus. A drag has no inertia. */
export function useMapGestures(controls: CameraControls): HTMLAttributes<HTMLDivElement> {
  const { moveByGesture, animateByGesture, endGesture } = controls;
  const offsetsByPointerIdRef = useRef(new Map<number, Offset>());
  const wheelTimerIdRef = useRef(0);

  function startPointer(event: PointerEvent): void {
    if (event.button === 0) offsetsByPointerIdRef.current.set(event.pointerId, getEventOffset(event));
  }

  function movePointer(event: PointerEvent): void {
    const { currentTarget, pointerId } = event;
    const offsets = offsetsByPointerIdRef.current;
    const from = offsets.get(pointerId);
    const to = getEventOffset(event);
    if (!from) return;
    if (!currentTarget.hasPointerCapture(pointerId) && getDistance(from, to) < DRAG_THRESHOLD_PX) return;
    currentTarget.setPointerCapture(pointerId);
    offsets.set(pointerId, to);

    const otherOffset = [...offsets.values()].find((offset) => offset !== to);
    if (!otherOffset) {
      moveByGesture(from, to, 0);
      return;
    }
    const getMidpoint = ({ x, y }: Offset): Offset => ({
      x: (x + otherOffset.x) / 2,
      y: (y + otherOffset.y) / 2,
    });
    const scale = Math.max(1, getDistance(to, otherOffset)) / Math.max(1, getDistance(from, otherOffset));
    moveByGesture(getMidpoint(from), getMidpoint(to), Math.log2(scale));
  }

  function endPointer({ pointerId }: PointerEvent): void {
    const offsets = offsetsByPointerIdRef.current;
    if (offsets.delete(pointerId) && offsets.size === 0) endGesture();
  }

  function zoomByWheel(event: WheelEvent): void {
    const offset = getEventOffset(event);
    moveByGesture(offset, offset, -event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL);
    clearTimeout(wheelTimerIdRef.current);
    wheelTimerIdRef.current = window.setTimeout(endGesture, WHEEL_END_DELAY_MS);
  }

  function moveByKey(event: KeyboardEvent): void {
    const move = KEY_MOVES[event.key];
    if (!move) return;
    event.preventDefault();
    moveByGesture(CENTER, move.to, move.zoomDelta);
    endGesture();
  }

  return {
    onPointerDown: startPointer,
    onPointerMove: movePointer,
    onPointerUp: endPointer,
    onPointerCancel: endPointer,
    onPointerLeave: endPointer,
    onWheel: zoomByWheel,
    onDoubleClick: (event) => animateByGesture(getEventOffset(event), getEventOffset(event), 1),
    onKeyDown: moveByKey,
  };
}

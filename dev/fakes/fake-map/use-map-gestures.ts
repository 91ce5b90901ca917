import {
  useRef,
  type HTMLAttributes,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type WheelEvent,
} from "react";
import type { CameraControls } from "./use-map-camera";
import { CENTER_OFFSET, type Offset } from "./viewport";

/** A shorter movement is a click, which must reach a marker. */
const DRAG_THRESHOLD_PX = 4;
const DOUBLE_CLICK_INTERVAL_MS = 300;
const WHEEL_PX_PER_ZOOM_LEVEL = 240;
const WHEEL_END_DELAY_MS = 150;
const KEY_STEP_PX = 60;
const KEY_MOVES: Record<string, { to: Offset; zoomDelta: number }> = {
  ArrowLeft: { to: { x: KEY_STEP_PX, y: 0 }, zoomDelta: 0 },
  ArrowRight: { to: { x: -KEY_STEP_PX, y: 0 }, zoomDelta: 0 },
  ArrowUp: { to: { x: 0, y: KEY_STEP_PX }, zoomDelta: 0 },
  ArrowDown: { to: { x: 0, y: -KEY_STEP_PX }, zoomDelta: 0 },
  "+": { to: CENTER_OFFSET, zoomDelta: 1 },
  "-": { to: CENTER_OFFSET, zoomDelta: -1 },
};

function getEventOffset({ currentTarget, clientX, clientY }: MouseEvent): Offset {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

function getDistance(first: Offset, second: Offset): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Click, drag, pinch, wheel, double click, the arrow keys, plus and minus. A drag has no inertia. */
export function useMapGestures(controls: CameraControls): HTMLAttributes<HTMLDivElement> {
  const { moveByGesture, animateByGesture, reportPress, endGesture } = controls;
  const offsetsByPointerIdRef = useRef(new Map<number, Offset>());
  const wheelTimerIdRef = useRef(0);
  const clickTimerIdRef = useRef(0);
  const hasDraggedRef = useRef(false);

  function startPointer(event: PointerEvent): void {
    hasDraggedRef.current = false;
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
    hasDraggedRef.current = true;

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

  /** As on a phone, a press is reported once it can no longer become a double click. */
  function schedulePress(event: MouseEvent): void {
    clearTimeout(clickTimerIdRef.current);
    if (hasDraggedRef.current || event.detail > 1) return;
    const offset = getEventOffset(event);
    clickTimerIdRef.current = window.setTimeout(() => reportPress(offset), DOUBLE_CLICK_INTERVAL_MS);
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
    moveByGesture(CENTER_OFFSET, move.to, move.zoomDelta);
    endGesture();
  }

  return {
    onPointerDown: startPointer,
    onPointerMove: movePointer,
    onPointerUp: endPointer,
    onPointerCancel: endPointer,
    onPointerLeave: endPointer,
    onWheel: zoomByWheel,
    onClick: schedulePress,
    onDoubleClick: (event) => animateByGesture(getEventOffset(event), getEventOffset(event), 1),
    onKeyDown: moveByKey,
  };
}

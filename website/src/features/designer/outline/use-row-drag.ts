import {
  MouseSensor,
  TouchSensor,
  useSensor,
  useSensors,
  type DndContextProps,
  type DragMoveEvent,
} from "@dnd-kit/core";
import { useState } from "react";
import type { Outline, OutlineNode } from "../edits/outline";
import { useQuestionActions } from "../use-question-actions";
import { useRemSize } from "../use-rem-size";
import { findDropTarget, type DropTarget } from "./outline-rows";

const MOUSE_OPTIONS = { activationConstraint: { distance: 5 } };
const TOUCH_OPTIONS = { activationConstraint: { delay: 250, tolerance: 8 } };
const AUTO_SCROLL_OPTIONS = { threshold: { x: 0, y: 0.08 }, layoutShiftCompensation: false };

// The move action announces the result, and the library's own text would read out ids.
const ACCESSIBILITY_OPTIONS: DndContextProps["accessibility"] = {
  announcements: {
    onDragStart: () => undefined,
    onDragOver: () => undefined,
    onDragEnd: () => undefined,
    onDragCancel: () => undefined,
  },
};

interface RowDrag {
  contextProps: DndContextProps;
  draggedNode: OutlineNode | undefined;
  dropTarget: DropTarget | undefined;
}

/** Rows have one height, so the target comes from the drag's offset and unmounted rows need no measuring. */
export function useRowDrag(outline: Outline, rows: OutlineNode[]): RowDrag {
  const { moveQuestion } = useQuestionActions();
  const remSizePx = useRemSize();
  const sensors = useSensors(useSensor(MouseSensor, MOUSE_OPTIONS), useSensor(TouchSensor, TOUCH_OPTIONS));
  const [drag, setDrag] = useState<{ id: string; offset: DragMoveEvent["delta"] }>();
  const draggedNode = drag && outline.nodesById.get(drag.id);

  function findTarget({ x, y }: DragMoveEvent["delta"]): DropTarget | undefined {
    return draggedNode && findDropTarget(outline, rows, draggedNode, { x: x / remSizePx, y: y / remSizePx });
  }

  function handleDrop({ delta }: DragMoveEvent): void {
    const target = findTarget(delta);
    setDrag(undefined);
    if (draggedNode && target) moveQuestion(draggedNode.question.id, target.placement);
  }

  return {
    draggedNode,
    dropTarget: drag && findTarget(drag.offset),
    contextProps: {
      sensors,
      autoScroll: AUTO_SCROLL_OPTIONS,
      accessibility: ACCESSIBILITY_OPTIONS,
      onDragStart: ({ active }) => setDrag({ id: String(active.id), offset: { x: 0, y: 0 } }),
      onDragMove: ({ active, delta }) => setDrag({ id: String(active.id), offset: delta }),
      onDragEnd: handleDrop,
      onDragCancel: () => setDrag(undefined),
    },
  };
}

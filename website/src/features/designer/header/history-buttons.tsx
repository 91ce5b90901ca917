import { Group } from "@mantine/core";
import { useWindowEvent } from "@mantine/hooks";
import type { ReactNode } from "react";
import { IoArrowRedoOutline, IoArrowUndoOutline } from "react-icons/io5";
import { IconButton } from "../icon-button";
import { useDesigner, useDesignerStore } from "../state/designer-context";

/** Fields whose text is not part of the definition keep the browser's own undo. */
const NATIVE_UNDO_SELECTOR = "[role=dialog], [data-native-undo] :read-write";

export function HistoryButtons(): ReactNode {
  const { undoEdit, redoEdit } = useDesignerStore().getState();
  const canUndo = useDesigner((state) => state.undoStack.length > 0);
  const canRedo = useDesigner((state) => state.redoStack.length > 0);

  useWindowEvent("keydown", (event) => {
    if (!(event.ctrlKey || event.metaKey) || event.altKey || event.defaultPrevented) return;
    const key = event.key.toLowerCase();
    if (key !== "z" && key !== "y") return;
    if (event.target instanceof Element && event.target.closest(NATIVE_UNDO_SELECTOR)) return;
    event.preventDefault();
    if (key === "y" || event.shiftKey) redoEdit();
    else undoEdit();
  });

  return (
    <Group gap={0} wrap="nowrap">
      <IconButton label="Undo" icon={IoArrowUndoOutline} disabled={!canUndo} onClick={undoEdit} />
      <IconButton label="Redo" icon={IoArrowRedoOutline} disabled={!canRedo} onClick={redoEdit} />
    </Group>
  );
}

import { DndContext, DragOverlay } from "@dnd-kit/core";
import { Box, Text } from "@mantine/core";
import { defaultRangeExtractor, useVirtualizer, type Range } from "@tanstack/react-virtual";
import { useEffect, useRef, type ReactNode } from "react";
import type { Outline, OutlineNode } from "../edits/outline";
import { getDisplayTitle } from "../question-text";
import { useDesigner } from "../state/designer-context";
import { getSelectedId } from "../state/designer-store";
import { useDraftReview } from "../state/draft-review";
import { useRemSize } from "../use-rem-size";
import { getRowElementId, MemoizedOutlineRow } from "./outline-row";
import { INDENT_REM, ROW_HEIGHT_REM, TREE_ELEMENT_ID } from "./outline-rows";
import classes from "./outline.module.css";
import { useRowDrag } from "./use-row-drag";
import { TREE_KEYBOARD_HELP, useTreeKeyboard } from "./use-tree-keyboard";

const OVERSCAN_ROW_COUNT = 8;

interface OutlineTreeProps {
  outline: Outline;
  rows: OutlineNode[];
  language: string;
  /** Search results have gaps, so nothing can be dropped between them. */
  isFiltered: boolean;
}

export function OutlineTree({ outline, rows, language, isFiltered }: OutlineTreeProps): ReactNode {
  const treeRef = useRef<HTMLDivElement>(null);
  const remSizePx = useRemSize();
  const selectedId = useDesigner(getSelectedId);
  const { issuesByQuestionId } = useDraftReview();
  const handleKeyDown = useTreeKeyboard(rows);
  const { contextProps, draggedNode, dropTarget } = useRowDrag(outline, rows);
  const selectedIndex = rows.findIndex(({ question }) => question.id === selectedId);
  const selectedElementId =
    selectedId !== undefined && selectedIndex >= 0 ? getRowElementId(selectedId) : undefined;

  // The selected row is the active descendant and the dragged row owns the gesture, so both stay mounted.
  function listMountedIndexes(range: Range): number[] {
    const pinnedIndexes = [selectedIndex, draggedNode ? rows.indexOf(draggedNode) : -1];
    const indexes = new Set([
      ...defaultRangeExtractor(range),
      ...pinnedIndexes.filter((index) => index >= 0),
    ]);
    return [...indexes].sort((left, right) => left - right);
  }

  // eslint-disable-next-line react-hooks/incompatible-library -- The website is built without React Compiler.
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => treeRef.current,
    estimateSize: () => ROW_HEIGHT_REM * remSizePx,
    overscan: OVERSCAN_ROW_COUNT,
    rangeExtractor: listMountedIndexes,
  });

  useEffect(() => {
    document.getElementById(selectedElementId ?? "")?.scrollIntoView({ block: "nearest" });
  }, [selectedElementId, selectedIndex]);

  function hasIssues(node: OutlineNode, isExpanded: boolean): boolean {
    const coveredNodes = isExpanded ? [node] : outline.nodes.slice(node.index, node.endIndex);
    return coveredNodes.some(({ question }) => issuesByQuestionId.has(question.id));
  }

  function renderRow(rowIndex: number): ReactNode {
    const node = rows[rowIndex];
    if (!node) return null;
    const isExpanded = rows[rowIndex + 1]?.parent === node;
    return (
      <MemoizedOutlineRow
        key={node.question.id}
        question={node.question}
        language={language}
        rowIndex={rowIndex}
        depth={node.depth}
        siblingIndex={node.siblingIndex}
        siblingCount={node.siblings.length}
        isSelected={rowIndex === selectedIndex}
        isExpanded={node.endIndex > node.index + 1 && !isFiltered ? isExpanded : undefined}
        hasIssues={hasIssues(node, isExpanded)}
        isDraggable={!isFiltered}
        isDropTarget={dropTarget?.kind === "inside" && dropTarget.rowIndex === rowIndex}
      />
    );
  }

  return (
    <DndContext {...contextProps}>
      <Box
        ref={treeRef}
        id={TREE_ELEMENT_ID}
        role="tree"
        tabIndex={0}
        aria-label="Questions"
        aria-description={TREE_KEYBOARD_HELP}
        aria-activedescendant={selectedElementId}
        className={classes.tree}
        style={{ "--row-height": `${ROW_HEIGHT_REM}rem`, "--indent": `${INDENT_REM}rem` }}
        onKeyDown={handleKeyDown}
      >
        <div style={{ position: "relative", height: virtualizer.getTotalSize() }}>
          {virtualizer.getVirtualItems().map(({ index }) => renderRow(index))}
          {dropTarget?.kind === "between" && (
            <div
              className={classes.dropLine}
              style={{
                top: `${dropTarget.rowIndex * ROW_HEIGHT_REM}rem`,
                left: `${dropTarget.depth * INDENT_REM}rem`,
              }}
            />
          )}
        </div>
      </Box>
      <DragOverlay dropAnimation={null}>
        {draggedNode && (
          <Text size="sm" fw={600} truncate className={classes.dragPreview}>
            {getDisplayTitle(draggedNode.question, language)}
          </Text>
        )}
      </DragOverlay>
    </DndContext>
  );
}

import { listAncestors, type Outline, type OutlineNode } from "../edits/outline";
import {
  getPlacementAfter,
  getPlacementBefore,
  getPlacementInside,
  type Placement,
} from "../edits/placement";
import { isContainerKind } from "../edits/question-kinds";
import { canMoveQuestion } from "../edits/structure-edits";

export const TREE_ELEMENT_ID = "outline-tree";
export const ROW_HEIGHT_REM = 2.125;
export const INDENT_REM = 1.125;

/** Within this fraction of a row's height from a container's centre, a drop goes inside it. */
const INSIDE_TOLERANCE = 0.25;

export function listExpandedRows({ nodes }: Outline, collapsedIds: ReadonlySet<string>): OutlineNode[] {
  let nextVisibleIndex = 0;
  return nodes.filter((node) => {
    if (node.index < nextVisibleIndex) return false;
    if (collapsedIds.has(node.question.id)) nextVisibleIndex = node.endIndex;
    return true;
  });
}

/** The questions whose name or label, in any language, contains `searchText`, with their ancestors. */
export function listMatchingRows({ nodes }: Outline, searchText: string): OutlineNode[] {
  const lowercaseText = searchText.trim().toLowerCase();
  const matches = nodes.filter(({ question: { name, labels } }) =>
    [name, ...Object.values(labels)].some((text) => text.toLowerCase().includes(lowercaseText)),
  );
  const visibleNodes = new Set(matches.flatMap((node) => [node, ...listAncestors(node)]));
  return nodes.filter((node) => visibleNodes.has(node));
}

export type DropTarget =
  | { kind: "inside"; placement: Placement; rowIndex: number }
  /** `rowIndex` is the row below the insertion line. */
  | { kind: "between"; placement: Placement; rowIndex: number; depth: number };

/** Between two rows, the horizontal offset chooses among the depths that are possible there. */
function findGapTarget(
  rows: OutlineNode[],
  source: OutlineNode,
  rowIndex: number,
  offsetX: number,
): DropTarget | undefined {
  const isOutsideSource = ({ index }: OutlineNode): boolean =>
    index < source.index || index >= source.endIndex;
  const previousRow = rows.slice(0, rowIndex).findLast(isOutsideSource);
  const nextRow = rows.slice(rowIndex).find(isOutsideSource);
  if (!previousRow)
    return nextRow && { kind: "between", placement: getPlacementBefore(nextRow), rowIndex, depth: 0 };

  const maxDepth = previousRow.depth + (isContainerKind(previousRow.question.type) ? 1 : 0);
  const requestedDepth = source.depth + Math.round(offsetX / INDENT_REM);
  const depth = Math.max(Math.min(requestedDepth, maxDepth), nextRow?.depth ?? 0);
  const previousSibling = [previousRow, ...listAncestors(previousRow)].find((node) => node.depth === depth);
  if (nextRow?.depth === depth)
    return { kind: "between", placement: getPlacementBefore(nextRow), rowIndex, depth };
  const placement = previousSibling ? getPlacementAfter(previousSibling) : getPlacementInside(previousRow);
  return { kind: "between", placement, rowIndex, depth };
}

/** Where `source` lands when its row is dragged by `offset`, which is in `rem`. */
export function findDropTarget(
  outline: Outline,
  rows: OutlineNode[],
  source: OutlineNode,
  offset: { x: number; y: number },
): DropTarget | undefined {
  const position = rows.indexOf(source) + offset.y / ROW_HEIGHT_REM;
  const hoveredIndex = Math.round(position);
  const hoveredRow = rows[hoveredIndex];
  const isInside =
    hoveredRow !== undefined &&
    hoveredRow !== source &&
    isContainerKind(hoveredRow.question.type) &&
    Math.abs(position - hoveredIndex) < INSIDE_TOLERANCE;
  const gapIndex = Math.min(Math.max(Math.ceil(position), 0), rows.length);
  const target: DropTarget | undefined = isInside
    ? { kind: "inside", placement: getPlacementInside(hoveredRow), rowIndex: hoveredIndex }
    : findGapTarget(rows, source, gapIndex, offset.x);
  return target && canMoveQuestion(outline, source, target.placement) ? target : undefined;
}

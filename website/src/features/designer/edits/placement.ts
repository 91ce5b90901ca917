import type { Outline, OutlineNode } from "./outline";
import { isContainerKind, type QuestionKind } from "./question-kinds";

/** A position in the tree. An undefined `parentId` is the top level; an undefined `beforeId` is the end. */
export interface Placement {
  parentId: string | undefined;
  beforeId: string | undefined;
}

export type MoveDirection = "up" | "down" | "in" | "out";

export const SURVEY_END: Placement = { parentId: undefined, beforeId: undefined };

export function getPlacementBefore(node: OutlineNode): Placement {
  return { parentId: node.parent?.question.id, beforeId: node.question.id };
}

export function getPlacementAfter(node: OutlineNode): Placement {
  return { parentId: node.parent?.question.id, beforeId: node.siblings[node.siblingIndex + 1]?.question.id };
}

export function getPlacementInside(node: OutlineNode): Placement {
  return { parentId: node.question.id, beforeId: undefined };
}

/** The depth-first index and depth of `placement`. */
export function resolvePlacement(outline: Outline, placement: Placement): { index: number; depth: number } {
  const parent = outline.nodesById.get(placement.parentId ?? "");
  const nextSibling = outline.nodesById.get(placement.beforeId ?? "");
  return {
    index: nextSibling?.index ?? parent?.endIndex ?? outline.nodes.length,
    depth: parent ? parent.depth + 1 : 0,
  };
}

/**
 * Where a new question of `kind` goes. A question enters a selected container, and a new group or page
 * follows the current one instead of nesting in it.
 */
export function getInsertionPlacement(selectedNode: OutlineNode | undefined, kind: QuestionKind): Placement {
  if (!selectedNode) return SURVEY_END;
  if (isContainerKind(selectedNode.question.type)) {
    return isContainerKind(kind) ? getPlacementAfter(selectedNode) : getPlacementInside(selectedNode);
  }
  const { parent } = selectedNode;
  const isNextSection = (kind === "group" || kind === "page") && parent?.question.type === "group";
  return getPlacementAfter(isNextSection ? parent : selectedNode);
}

/** One keyboard step. Moving past the first or last sibling leaves the parent. */
export function findMovePlacement(node: OutlineNode, direction: MoveDirection): Placement | undefined {
  const previousSibling = node.siblings[node.siblingIndex - 1];
  const nextSibling = node.siblings[node.siblingIndex + 1];
  switch (direction) {
    case "up": {
      const target = previousSibling ?? node.parent;
      return target && getPlacementBefore(target);
    }
    case "down": {
      const target = nextSibling ?? node.parent;
      return target && getPlacementAfter(target);
    }
    case "in":
      return previousSibling && isContainerKind(previousSibling.question.type)
        ? getPlacementInside(previousSibling)
        : undefined;
    case "out":
      return node.parent && getPlacementAfter(node.parent);
  }
}

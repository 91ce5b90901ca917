import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { getOrCreateValue } from "@cairnfield/form-engine/authoring";
import { isContainerKind } from "./question-kinds";

/** One question of a depth-first list. Its descendants are the deeper entries that follow it. */
export interface OutlineEntry {
  question: Question;
  depth: number;
}

export interface OutlineNode extends OutlineEntry {
  index: number;
  /** The index after the last descendant. */
  endIndex: number;
  parent: OutlineNode | undefined;
  /** Includes this node. */
  siblings: OutlineNode[];
  siblingIndex: number;
}

export interface Outline {
  nodes: OutlineNode[];
  nodesById: Map<string, OutlineNode>;
}

const outlinesByQuestions = new WeakMap<Question[], Outline>();

export function getOutline({ questions }: Pick<SurveyDefinition, "questions">): Outline {
  return getOrCreateValue(outlinesByQuestions, questions, () => buildOutline(questions));
}

/** Of a question's group and repeat, the inner one is its parent. */
function findParent(question: Question, questionsById: Map<string, Question>): Question | undefined {
  const group = questionsById.get(question.parentGroupId ?? "");
  const repeat = questionsById.get(question.parentRepeatId ?? "");
  const parent = group && group.parentRepeatId === question.parentRepeatId ? group : repeat;
  return parent && isContainerKind(parent.type) ? parent : undefined;
}

/** A draft may be invalid, so a question with a missing or cyclic parent is listed at the top level. */
function buildOutline(questions: Question[]): Outline {
  const questionsById = new Map(questions.map((question) => [question.id, question]));
  const childrenByParent = new Map<Question | undefined, Question[]>();
  for (const question of questions.toSorted((left, right) => left.order - right.order)) {
    const parent = findParent(question, questionsById);
    getOrCreateValue(childrenByParent, parent, () => []).push(question);
  }

  const nodes: OutlineNode[] = [];
  const unvisitedQuestions = new Set(questions);

  function addNode(question: Question, parent: OutlineNode | undefined, siblings: OutlineNode[]): void {
    if (!unvisitedQuestions.delete(question)) return;
    const depth = parent ? parent.depth + 1 : 0;
    const index = nodes.length;
    const node = { question, depth, index, endIndex: index, parent, siblings, siblingIndex: siblings.length };
    nodes.push(node);
    siblings.push(node);
    const children: OutlineNode[] = [];
    for (const child of childrenByParent.get(question) ?? []) addNode(child, node, children);
    node.endIndex = nodes.length;
  }

  const rootNodes: OutlineNode[] = [];
  for (const question of childrenByParent.get(undefined) ?? []) addNode(question, undefined, rootNodes);
  for (const question of unvisitedQuestions) addNode(question, undefined, rootNodes);
  return { nodes, nodesById: new Map(nodes.map((node) => [node.question.id, node])) };
}

/** Nearest first. */
export function listAncestors(node: OutlineNode): OutlineNode[] {
  return node.parent ? [node.parent, ...listAncestors(node.parent)] : [];
}

/** Derives `order`, `parentGroupId` and `parentRepeatId` from the entries. An unchanged question is reused. */
export function linkQuestions(entries: readonly OutlineEntry[]): Question[] {
  const ancestors: Question[] = [];
  const childCounts: number[] = [];
  return entries.map(({ question, depth }) => {
    ancestors.length = depth;
    childCounts.length = depth + 1;
    const order = (childCounts[depth] ?? 0) + 1;
    const parentGroupId = ancestors.findLast(({ type }) => type === "group")?.id;
    const parentRepeatId = ancestors.findLast(({ type }) => type === "repeat")?.id;
    childCounts[depth] = order;
    ancestors.push(question);
    const isUnchanged =
      question.order === order &&
      question.parentGroupId === parentGroupId &&
      question.parentRepeatId === parentRepeatId;
    return isUnchanged ? question : { ...question, order, parentGroupId, parentRepeatId };
  });
}

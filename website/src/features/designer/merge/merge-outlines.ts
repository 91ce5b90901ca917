import type { Question } from "@cairnfield/form-engine";
import { getOrCreateValue } from "@cairnfield/form-engine/authoring";
import {
  linkQuestions,
  listAncestors,
  type Outline,
  type OutlineEntry,
  type OutlineNode,
} from "../edits/outline";

/** The id and parent id of each question that all of `outlines` have, in the order of `outline`. */
export function listCommonPositions(outline: Outline, outlines: Outline[]): (string | undefined)[][] {
  return outline.nodes
    .filter(({ question }) => outlines.every(({ nodesById }) => nodesById.has(question.id)))
    .map(({ question, parent }) => [question.id, parent?.question.id]);
}

/** The nodes of `primary`, with each node that only `secondary` has after its predecessor there. */
function interleaveNodes(primary: Outline, secondary: Outline): OutlineNode[] {
  const followersById = new Map<string | undefined, OutlineNode[]>();
  let followers: OutlineNode[] = [];
  followersById.set(undefined, followers);
  for (const node of secondary.nodes) {
    if (primary.nodesById.has(node.question.id)) {
      followers = [];
      followersById.set(node.question.id, followers);
    } else {
      followers.push(node);
    }
  }
  return [
    ...(followersById.get(undefined) ?? []),
    ...primary.nodes.flatMap((node) => [node, ...(followersById.get(node.question.id) ?? [])]),
  ];
}

/** Arranges `questions` as `primary` does. A question whose parent was deleted moves up a level. */
export function arrangeQuestions(questions: Question[], primary: Outline, secondary: Outline): Question[] {
  const questionsById = new Map(questions.map((question) => [question.id, question]));
  const childrenByParentId = new Map<string | undefined, Question[]>();
  for (const node of interleaveNodes(primary, secondary)) {
    const question = questionsById.get(node.question.id);
    if (!question) continue;
    const parentId = listAncestors(node).find((ancestor) => questionsById.has(ancestor.question.id))?.question
      .id;
    getOrCreateValue(childrenByParentId, parentId, () => []).push(question);
  }

  function listEntries(parentId: string | undefined, depth: number): OutlineEntry[] {
    const children = childrenByParentId.get(parentId) ?? [];
    return children.flatMap((question) => [{ question, depth }, ...listEntries(question.id, depth + 1)]);
  }
  return linkQuestions(listEntries(undefined, 0));
}

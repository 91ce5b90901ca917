import {
  MAX_NESTING_DEPTH,
  MAX_QUESTION_COUNT,
  type Question,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { addChoiceList, removeOrphanedChoiceLists } from "~/features/designer-choices/choice-lists";
import { getOutline, linkQuestions, type Outline, type OutlineEntry, type OutlineNode } from "./outline";
import { resolvePlacement, type Placement } from "./placement";
import {
  getKindType,
  isContainerKind,
  PAGE_APPEARANCE,
  supportsField,
  type QuestionKind,
} from "./question-kinds";
import { collectReservedNames, createUniqueName, deriveName } from "./question-names";

// Each edit returns `definition` itself when it would change nothing or exceed a limit.

interface NewQuestion {
  id: string;
  kind: QuestionKind;
  placement: Placement;
  publishedNames?: ReadonlySet<string>;
}

export function addQuestion(
  definition: SurveyDefinition,
  { id, kind, placement, publishedNames }: NewQuestion,
): SurveyDefinition {
  const outline = getOutline(definition);
  const { index, depth } = resolvePlacement(outline, placement);
  if (outline.nodes.length >= MAX_QUESTION_COUNT || depth > MAX_NESTING_DEPTH) return definition;

  const question: Question = {
    id,
    name: createUniqueName(deriveName("", kind), collectReservedNames(definition, publishedNames)),
    type: getKindType(kind),
    order: 0,
    labels: {},
    appearance: kind === "page" ? PAGE_APPEARANCE : undefined,
  };
  const entries: OutlineEntry[] = outline.nodes;
  const questions = linkQuestions(entries.toSpliced(index, 0, { question, depth }));
  const extendedDefinition = { ...definition, questions };
  return supportsField(question.type, "choiceListId")
    ? addChoiceList(extendedDefinition, id)
    : extendedDefinition;
}

/** `node` and its descendants. */
export function listSubtree(outline: Outline, node: OutlineNode): OutlineNode[] {
  return outline.nodes.slice(node.index, node.endIndex);
}

/** Also deletes the descendants, and the choice lists that only they used. */
export function deleteQuestion(definition: SurveyDefinition, id: string): SurveyDefinition {
  const outline = getOutline(definition);
  const node = outline.nodesById.get(id);
  if (!node) return definition;
  const questions = linkQuestions(outline.nodes.toSpliced(node.index, node.endIndex - node.index));
  const quickCaptureFieldId = questions.find(
    (question) => question.id === definition.quickCaptureFieldId,
  )?.id;
  return removeOrphanedChoiceLists({ ...definition, questions, quickCaptureFieldId }, definition);
}

/** Refuses a parent that is inside the moved subtree or holds no questions, and nesting that is too deep. */
export function canMoveQuestion(outline: Outline, node: OutlineNode, placement: Placement): boolean {
  const parent = outline.nodesById.get(placement.parentId ?? "");
  if (!parent) return true;
  if (!isContainerKind(parent.question.type)) return false;
  if (parent.index >= node.index && parent.index < node.endIndex) return false;
  const depthChange = parent.depth + 1 - node.depth;
  return listSubtree(outline, node).every(({ depth }) => depth + depthChange <= MAX_NESTING_DEPTH);
}

export function moveQuestion(
  definition: SurveyDefinition,
  id: string,
  placement: Placement,
): SurveyDefinition {
  const outline = getOutline(definition);
  const node = outline.nodesById.get(id);
  if (!node || !canMoveQuestion(outline, node, placement)) return definition;

  const target = resolvePlacement(outline, placement);
  const subtree = listSubtree(outline, node);
  const index = target.index > node.index ? target.index - subtree.length : target.index;
  if (index === node.index && target.depth === node.depth) return definition;

  const movedEntries = subtree.map(({ question, depth }) => ({
    question,
    depth: depth + target.depth - node.depth,
  }));
  const otherEntries: OutlineEntry[] = outline.nodes.toSpliced(node.index, subtree.length);
  return { ...definition, questions: linkQuestions(otherEntries.toSpliced(index, 0, ...movedEntries)) };
}

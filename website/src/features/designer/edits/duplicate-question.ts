import { MAX_QUESTION_COUNT, type Question, type SurveyDefinition } from "@cairnfield/form-engine";
import { v4 as createUuid } from "uuid";
import { renameReferences } from "~/features/designer-logic/rename-references";
import { getOutline, linkQuestions, type OutlineEntry } from "./outline";
import { collectReservedNames, createUniqueName, removeNumericSuffix } from "./question-names";
import { collectReferencedNames } from "./references";
import { listSubtree } from "./structure-edits";

/** A longer list is reference data, which the copy shares with the original. */
const MAX_COPIED_CHOICE_COUNT = 500;

/** A definition that holds only `questions` and copies of the choice lists that no other question uses. */
function extractFragment(definition: SurveyDefinition, questions: Question[]): SurveyDefinition {
  const extractedQuestions = new Set(questions);
  const ownListIds = new Set(questions.map(({ choiceListId }) => choiceListId));
  for (const question of definition.questions) {
    if (!extractedQuestions.has(question)) ownListIds.delete(question.choiceListId);
  }

  const copyIdsByListId = new Map<string | undefined, string>();
  const choiceLists = definition.choiceLists
    .filter(({ id, items }) => ownListIds.has(id) && items.length <= MAX_COPIED_CHOICE_COUNT)
    .map((list) => {
      const id = createUuid();
      copyIdsByListId.set(list.id, id);
      return { ...list, id };
    });
  return {
    ...definition,
    choiceLists,
    questions: questions.map((question) => ({
      ...question,
      choiceListId: copyIdsByListId.get(question.choiceListId) ?? question.choiceListId,
    })),
  };
}

/** Inserts a copy, with the id `copyId`, after the original. References among its descendants stay inside it. */
export function duplicateQuestion(
  definition: SurveyDefinition,
  id: string,
  copyId: string,
  publishedNames?: ReadonlySet<string>,
): SurveyDefinition {
  const outline = getOutline(definition);
  const node = outline.nodesById.get(id);
  if (!node) return definition;
  const subtree = listSubtree(outline, node);
  if (outline.nodes.length + subtree.length > MAX_QUESTION_COUNT) return definition;

  const originals = subtree.map(({ question }) => question);
  let fragment = extractFragment(definition, originals);
  const referencedNames = collectReferencedNames(fragment);
  const reservedNames = collectReservedNames(definition, publishedNames);
  const copyNames: string[] = [];
  for (const { name } of originals) {
    const copyName = createUniqueName(removeNumericSuffix(name), reservedNames);
    reservedNames.add(copyName);
    copyNames.push(copyName);
    if (referencedNames.has(name)) fragment = renameReferences(fragment, name, copyName);
  }

  const copies = fragment.questions.map((question, index) => ({
    question: { ...question, id: index === 0 ? copyId : createUuid(), name: copyNames[index] ?? "" },
    depth: subtree[index]?.depth ?? 0,
  }));
  const entries: OutlineEntry[] = outline.nodes;
  return {
    ...definition,
    questions: linkQuestions(entries.toSpliced(node.endIndex, 0, ...copies)),
    choiceLists: [...definition.choiceLists, ...fragment.choiceLists],
  };
}

import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { NUMERIC_TYPES } from "@cairnfield/form-engine/authoring";
import { addChoiceList, removeOrphanedChoiceLists } from "~/features/designer-choices/choice-lists";
import { renameReferences } from "~/features/designer-logic/rename-references";
import { getOutline, linkQuestions } from "./outline";
import {
  APPEARANCE_OPTIONS,
  getKindType,
  getQuestionKind,
  HIDDEN_OPTION,
  isContainerKind,
  listUnsupportedFields,
  PAGE_APPEARANCE,
  supportsField,
  type AppearanceOption,
  type QuestionKind,
} from "./question-kinds";
import { collectReservedNames, createUniqueName, deriveName, hasDerivedName } from "./question-names";
import { collectReferencedNames } from "./references";

export function findQuestion(definition: SurveyDefinition, id: string | undefined): Question | undefined {
  return definition.questions.find((question) => question.id === id);
}

/** A field that `changes` sets to undefined is absent from the saved JSON. */
export function updateQuestion(
  definition: SurveyDefinition,
  id: string,
  changes: Partial<Question>,
): SurveyDefinition {
  const questions = definition.questions.map((question) =>
    question.id === id ? { ...question, ...changes } : question,
  );
  return { ...definition, questions };
}

/** References follow the rename, unless another question has the old name too and so keeps them. */
export function renameQuestion(definition: SurveyDefinition, id: string, name: string): SurveyDefinition {
  const oldName = findQuestion(definition, id)?.name;
  if (oldName === undefined || oldName === name) return definition;
  const renamedDefinition = updateQuestion(definition, id, { name });
  const isOldNameInUse = renamedDefinition.questions.some((question) => question.name === oldName);
  if (isOldNameInUse || !collectReferencedNames(definition).has(oldName)) return renamedDefinition;
  return renameReferences(renamedDefinition, oldName, name);
}

/**
 * Sets the labels, and makes an unpublished, derived name follow them. `publishedNames` is undefined until
 * it has loaded, and no name changes meanwhile.
 */
export function setLabels(
  definition: SurveyDefinition,
  id: string,
  labels: Question["labels"],
  publishedNames: ReadonlySet<string> | undefined,
): SurveyDefinition {
  const { defaultLang } = definition;
  const question = findQuestion(definition, id);
  const labelledDefinition = updateQuestion(definition, id, { labels });
  if (!question || !publishedNames || publishedNames.has(question.name)) return labelledDefinition;
  if (!hasDerivedName(question, defaultLang) || labels[defaultLang] === question.labels[defaultLang]) {
    return labelledDefinition;
  }
  const reservedNames = collectReservedNames(definition, publishedNames);
  reservedNames.delete(question.name);
  const name = createUniqueName(deriveName(labels[defaultLang] ?? "", question.type), reservedNames);
  return renameQuestion(labelledDefinition, id, name);
}

function listAppearanceTokens(question: Question): string[] {
  return question.appearance?.match(/\S+/g) ?? [];
}

/** The question's `appearance` with `option` switched on or off. Other tokens are kept. */
export function toggleAppearance(
  question: Question,
  option: AppearanceOption,
  isEnabled: boolean,
): string | undefined {
  const otherTokens = listAppearanceTokens(question).filter((token) => !option.tokens.includes(token));
  return (isEnabled ? [...otherTokens, option.tokens[0]] : otherTokens).join(" ") || undefined;
}

function convertAppearance(question: Question, kind: QuestionKind): string | undefined {
  const supportedTokens = [...(APPEARANCE_OPTIONS[getKindType(kind)] ?? []), HIDDEN_OPTION].flatMap(
    ({ tokens }) => tokens,
  );
  const tokens = listAppearanceTokens(question).filter((token) => supportedTokens.includes(token));
  return (kind === "page" ? [PAGE_APPEARANCE, ...tokens] : tokens).join(" ") || undefined;
}

/** Drops the fields that no longer apply. A container converts only to another container. */
export function changeQuestionKind(
  definition: SurveyDefinition,
  id: string,
  kind: QuestionKind,
): SurveyDefinition {
  const question = findQuestion(definition, id);
  if (!question || getQuestionKind(question) === kind) return definition;
  if (isContainerKind(question.type) !== isContainerKind(kind)) return definition;

  const type = getKindType(kind);
  const isDefaultCompatible = NUMERIC_TYPES.includes(question.type) && NUMERIC_TYPES.includes(type);
  const convertedQuestion: Question = {
    ...question,
    ...Object.fromEntries(listUnsupportedFields(type).map((field) => [field, undefined])),
    type,
    appearance: convertAppearance(question, kind),
    defaultValue: isDefaultCompatible ? question.defaultValue : undefined,
  };
  const entries = getOutline(definition).nodes.map((node) =>
    node.question === question ? { question: convertedQuestion, depth: node.depth } : node,
  );
  const convertedDefinition = {
    ...definition,
    questions: linkQuestions(entries),
    quickCaptureFieldId: definition.quickCaptureFieldId === id ? undefined : definition.quickCaptureFieldId,
  };
  const needsChoiceList = supportsField(type, "choiceListId");
  if (needsChoiceList === (question.choiceListId !== undefined)) return convertedDefinition;
  return needsChoiceList
    ? addChoiceList(convertedDefinition, id)
    : removeOrphanedChoiceLists(convertedDefinition, definition);
}

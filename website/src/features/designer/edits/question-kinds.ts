import {
  hasAppearance,
  type DefinitionIssue,
  type Question,
  type QuestionType,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { isComputableType, isSelectType } from "@cairnfield/form-engine/authoring";

/** What the designer offers to add. A page is stored as a group with `PAGE_APPEARANCE`. */
export type QuestionKind = QuestionType | "page";

export const PAGE_APPEARANCE = "field-list";

export interface AppearanceOption {
  /** The first is written; the others are synonyms that imported forms use. */
  tokens: [string, ...string[]];
  label: string;
}

const SEARCHABLE_LIST: AppearanceOption = {
  tokens: ["minimal", "autocomplete", "search"],
  label: "Show as a dropdown list with search",
};

/** Applies to every type. On a group or repeat, it hides all of its questions. */
export const HIDDEN_OPTION: AppearanceOption = { tokens: ["hidden"], label: "Hidden" };

export const APPEARANCE_OPTIONS: Partial<Record<QuestionType, AppearanceOption[]>> = {
  text: [
    { tokens: ["multiline"], label: "Allow several lines" },
    { tokens: ["numbers"], label: "Show the number keypad" },
  ],
  select_one: [SEARCHABLE_LIST, { tokens: ["quick"], label: "Go to the next question after choosing" }],
  select_multiple: [SEARCHABLE_LIST],
  range: [{ tokens: ["rating"], label: "Show as stars (up to 10)" }],
  repeat: [{ tokens: ["table"], label: "Show as a table instead of cards" }],
};

export function getQuestionKind(question: Question): QuestionKind {
  return question.type === "group" && hasAppearance(question, PAGE_APPEARANCE) ? "page" : question.type;
}

export function getKindType(kind: QuestionKind): QuestionType {
  return kind === "page" ? "group" : kind;
}

export function isContainerKind(kind: QuestionKind): boolean {
  return kind === "group" || kind === "page" || kind === "repeat";
}

/** Groups and repeats are not counted. */
export function countQuestions({ questions }: Pick<SurveyDefinition, "questions">): number {
  return questions.filter(({ type }) => !isContainerKind(type)).length;
}

export function isQuickCaptureCandidate({ type, parentRepeatId }: Question): boolean {
  return type === "select_one" && parentRepeatId === undefined;
}

/** The field whose text heads a blocking note. An XLSForm's is often `requiredMsg`. */
export function getBlockingMessageField(question: Question): "constraintMsg" | "requiredMsg" | undefined {
  if (!question.blocking) return undefined;
  return question.requiredMsg && !question.constraintMsg ? "requiredMsg" : "constraintMsg";
}

function isAnswerable(type: QuestionType): boolean {
  return type !== "note" && type !== "group";
}

function isEditable(type: QuestionType): boolean {
  return isAnswerable(type) && type !== "calculate";
}

const TYPE_PREDICATES_BY_FIELD = new Map<string, (type: QuestionType) => boolean>([
  ["required", isAnswerable],
  ["requiredMsg", isAnswerable],
  ["constraint", isAnswerable],
  ["constraintMsg", isAnswerable],
  ["readOnly", isEditable],
  ["defaultValue", isComputableType],
  ["calculation", isComputableType],
  ["trigger", isComputableType],
  ["choiceListId", isSelectType],
  ["choiceFilter", isSelectType],
  ["repeatCount", (type) => type === "repeat"],
  ["blocking", (type) => type === "note"],
  ["range", (type) => type === "range"],
]);

export function supportsField(type: QuestionType, field: DefinitionIssue["field"]): boolean {
  return TYPE_PREDICATES_BY_FIELD.get(field)?.(type) ?? true;
}

export function listUnsupportedFields(type: QuestionType): string[] {
  return [...TYPE_PREDICATES_BY_FIELD]
    .filter(([, isSupported]) => !isSupported(type))
    .map(([field]) => field);
}

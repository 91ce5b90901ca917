import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import type { IconType } from "react-icons";
import { IoDocumentTextOutline } from "react-icons/io5";
import { QUESTION_TYPES } from "~/features/survey/question-types";
import { removeEmphasis } from "~/text/markup";
import { formatCount } from "~/text/quantities";
import { getOutline } from "./edits/outline";
import { getQuestionKind, isContainerKind, type QuestionKind } from "./edits/question-kinds";
import { hasDerivedName } from "./edits/question-names";
import { listReferringQuestions, listTextReferences } from "./edits/references";

const MAX_LISTED_QUESTION_COUNT = 3;

export const QUESTION_KINDS: Record<QuestionKind, { label: string; icon: IconType }> = {
  ...QUESTION_TYPES,
  page: { label: "Page", icon: IoDocumentTextOutline },
};

export const KIND_DESCRIPTIONS: Record<QuestionKind, string> = {
  text: "A word or a paragraph",
  integer: "A count, such as 12",
  decimal: "A measurement, such as 1.5",
  range: "A scale or stars",
  select_one: "One from a list",
  select_multiple: "Several from a list",
  date: "A day on the calendar",
  time: "Hours and minutes",
  datetime: "Both together",
  geopoint: "By GPS or on the map",
  photo: "Camera or library",
  audio: "A voice recording",
  signature: "Drawn with a finger",
  barcode: "Scan a barcode or QR code",
  note: "Instructions, with no answer",
  calculate: "Worked out from answers",
  group:
    "Keeps related questions together, so that one rule can skip them all. They are asked one at a time.",
  page: "Shows all of its questions together on one screen.",
  repeat: "Asks its questions again for each item, such as each person in a household.",
};

export const KIND_CATEGORIES: { label: string; kinds: QuestionKind[] }[] = [
  { label: "Choices", kinds: ["select_one", "select_multiple", "range"] },
  { label: "Text and numbers", kinds: ["text", "integer", "decimal"] },
  { label: "Place and time", kinds: ["geopoint", "date", "time", "datetime"] },
  { label: "Capture", kinds: ["photo", "audio", "signature", "barcode"] },
  { label: "No input", kinds: ["note", "calculate"] },
];

export const CONTAINER_KINDS: QuestionKind[] = ["group", "page", "repeat"];

/** "question", "group", "page" or "repeat". */
export function getKindNoun(kind: QuestionKind): string {
  return isContainerKind(kind) ? kind : "question";
}

/** The label, or else a name that was chosen by hand. */
export function getDisplayTitle(question: Question, language: string): string {
  const label = question.labels[language]?.trim();
  if (label) return removeEmphasis(label);
  return hasDerivedName(question, language)
    ? `Untitled ${getKindNoun(getQuestionKind(question))}`
    : question.name;
}

/** Such as "2 of 5 in Health". */
export function describePosition(definition: SurveyDefinition, id: string): string {
  const node = getOutline(definition).nodesById.get(id);
  if (!node) return "";
  const parentTitle = node.parent
    ? getDisplayTitle(node.parent.question, definition.defaultLang)
    : "the survey";
  return `${node.siblingIndex + 1} of ${node.siblings.length} in ${parentTitle}`;
}

/** What still depends on the questions that `before` has and `after` lacks. Empty when nothing does. */
export function describeBrokenReferences(before: SurveyDefinition, after: SurveyDefinition): string {
  const deletedNames = new Set(before.questions.map(({ name }) => name));
  for (const { name } of after.questions) deletedNames.delete(name);
  const questions = listReferringQuestions(after, deletedNames);
  const dependents = questions
    .slice(0, MAX_LISTED_QUESTION_COUNT)
    .map((question) => `“${getDisplayTitle(question, after.defaultLang)}”`);
  if (questions.length > dependents.length)
    dependents.push(formatCount(questions.length - dependents.length, "other question"));
  if (listTextReferences(after.responseTitle).some((name) => deletedNames.has(name))) {
    dependents.push("the response title");
  }
  const sentences = [];
  if (dependents.length > 0)
    sentences.push(`It is still used by ${new Intl.ListFormat("en-GB").format(dependents)}.`);
  if (before.quickCaptureFieldId !== after.quickCaptureFieldId) sentences.push("Quick capture is now off.");
  return sentences.join(" ");
}

import type { ChoiceList, Question, SurveyDefinition } from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import { getQuestionLabel } from "~/features/designer-logic/question-lookup";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatCount } from "~/text/quantities";
import { FIELD_NAMES } from "./field-names";

export interface DefinitionChange {
  kind: "added" | "removed" | "changed";
  title: string;
  detail?: string;
}

// prettier-ignore
const COMPARED_FIELDS = [
  "type", "labels", "hints", "required", "requiredMsg", "readOnly", "appearance", "relevant", "constraint",
  "constraintMsg", "defaultValue", "calculation", "trigger", "choiceFilter", "repeatCount", "range",
  "blocking",
] as const;
const COMPARED_SETTINGS = [
  "title",
  "defaultLang",
  "responseTitle",
  "quickCaptureFieldId",
  "dataTables",
] as const;

// Comparing long lists on every keystroke would be slow, and a list that is not edited keeps its identity.
const choiceChangesByList = new WeakMap<ChoiceList, { before: ChoiceList; details: string[] }>();

/** Absent, false, blank and untranslated all mean the same to the form. */
function normalizeValue(value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value || undefined;
  const entries = Object.entries(value).filter(([, item]) => item !== "");
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function hasSameValue(first: unknown, second: unknown): boolean {
  return first === second || isEqual(normalizeValue(first), normalizeValue(second));
}

function describeChoiceChanges(before: ChoiceList, after: ChoiceList): string[] {
  const cached = choiceChangesByList.get(after);
  if (cached?.before === before) return cached.details;
  const earlierValues = new Set(before.items.map(({ value }) => value));
  const laterValues = new Set(after.items.map(({ value }) => value));
  const addedCount = [...laterValues].filter((value) => !earlierValues.has(value)).length;
  const removedCount = [...earlierValues].filter((value) => !laterValues.has(value)).length;

  const details: string[] = [];
  if (addedCount > 0) details.push(`${formatCount(addedCount, "choice")} added`);
  if (removedCount > 0) details.push(`${formatCount(removedCount, "choice")} removed`);
  if (details.length === 0 && !isEqual(before.items, after.items)) details.push("choices changed");
  choiceChangesByList.set(after, { before, details });
  return details;
}

function describeQuestionChanges(before: Question, after: Question): string[] {
  const details: string[] = [];
  if (before.name !== after.name)
    details.push(`renamed from ${before.name}, so its answers get a new column`);
  if (before.parentGroupId !== after.parentGroupId || before.parentRepeatId !== after.parentRepeatId)
    details.push("moved");
  const changedFields = COMPARED_FIELDS.filter((field) => !hasSameValue(before[field], after[field]));
  if (changedFields.length > 0)
    details.push(`${changedFields.map((field) => FIELD_NAMES[field]).join(", ")} changed`);
  return details;
}

/** The ids of `questions` in order, under each parent. */
function listSiblingIds(questions: Question[]): Record<string, string[]> {
  const idsByParent: Record<string, string[]> = {};
  for (const { id, parentGroupId, parentRepeatId } of questions.toSorted(
    (first, second) => first.order - second.order,
  )) {
    (idsByParent[JSON.stringify([parentGroupId, parentRepeatId])] ??= []).push(id);
  }
  return idsByParent;
}

function listQuestionChanges(before: SurveyDefinition, after: SurveyDefinition): DefinitionChange[] {
  const earlierById = new Map(before.questions.map((question) => [question.id, question]));
  const laterIds = new Set(after.questions.map(({ id }) => id));
  const [earlierLists, laterLists] = [before, after].map(
    ({ choiceLists }) => new Map(choiceLists.map((list) => [list.id, list])),
  );
  const changes: DefinitionChange[] = [];
  const unmovedIds = new Set<string>();

  for (const question of after.questions) {
    const earlier = earlierById.get(question.id);
    if (!earlier) {
      changes.push({ kind: "added", title: getQuestionLabel(after, question) });
      continue;
    }
    const details = describeQuestionChanges(earlier, question);
    if (!details.includes("moved")) unmovedIds.add(question.id);
    const earlierList = earlierLists?.get(earlier.choiceListId ?? "");
    const laterList = laterLists?.get(question.choiceListId ?? "");
    if (earlierList && laterList) details.push(...describeChoiceChanges(earlierList, laterList));
    if (details.length > 0)
      changes.push({ kind: "changed", title: getQuestionLabel(after, question), detail: details.join("; ") });
  }
  for (const question of before.questions.filter(({ id }) => !laterIds.has(id))) {
    changes.push({
      kind: "removed",
      title: getQuestionLabel(before, question),
      detail: "its earlier answers are kept",
    });
  }
  const [earlierOrder, laterOrder] = [before, after].map(({ questions }) =>
    listSiblingIds(questions.filter(({ id }) => unmovedIds.has(id))),
  );
  return isEqual(earlierOrder, laterOrder)
    ? changes
    : [...changes, { kind: "changed", title: "Order of the questions" }];
}

function listLanguageChanges(
  kind: "added" | "removed",
  languages: string[],
  otherLanguages: string[],
): DefinitionChange[] {
  return languages
    .filter((language) => !otherLanguages.includes(language))
    .map((language) => ({ kind, title: getEnglishLanguageName(language), detail: "language" }));
}

/** What a reader of `after` would find different from `before`. Questions are matched by id. */
export function listDefinitionChanges(before: SurveyDefinition, after: SurveyDefinition): DefinitionChange[] {
  const changedSettings = COMPARED_SETTINGS.filter((field) => !hasSameValue(before[field], after[field]));
  return [
    ...changedSettings.map((field): DefinitionChange => ({
      kind: "changed",
      title: "Survey settings",
      detail: `${FIELD_NAMES[field]} changed`,
    })),
    ...listLanguageChanges("added", after.languages, before.languages),
    ...listLanguageChanges("removed", before.languages, after.languages),
    ...listQuestionChanges(before, after),
  ];
}

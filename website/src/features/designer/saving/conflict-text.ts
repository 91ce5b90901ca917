import { surveyDefinitionSchema, type SurveyDefinition } from "@cairnfield/form-engine";
import { FIELD_NAMES } from "~/features/publishing/field-names";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatCount } from "~/text/quantities";
import { getOutline } from "../edits/outline";
import { findQuestion } from "../edits/question-edits";
import { getQuestionKind } from "../edits/question-kinds";
import { ARRANGEMENT_KEY } from "../merge/merge-definitions";
import type { MergeConflict, MergeSide } from "../merge/merge-values";
import { getDisplayTitle, QUESTION_KINDS } from "../question-text";

const MAX_LISTED_ITEM_COUNT = 6;
const FIELD_NAMES_BY_KEY: Partial<Record<string, string>> = FIELD_NAMES;
const { questions: questionsSchema } = surveyDefinitionSchema.shape;

type Definitions = Record<MergeSide, SurveyDefinition>;

/** The conflicts in one question, choice list or setting, which are decided together. */
export interface ConflictGroup {
  key: string;
  title: string;
  lines: Record<MergeSide, string[]>;
}

export function getConflictKey({ path }: MergeConflict): string {
  return JSON.stringify(path.slice(0, 2));
}

function getOtherSide(side: MergeSide): MergeSide {
  return side === "local" ? "remote" : "local";
}

/** Lists `items` from the first one that differs from `otherItems`. */
function describeDifference(items: string[], otherItems: string[]): string {
  const firstIndex = Math.max(
    items.findIndex((item, index) => item !== otherItems[index]),
    0,
  );
  const shownItems = items.slice(firstIndex, firstIndex + MAX_LISTED_ITEM_COUNT);
  const hasMore = firstIndex + shownItems.length < items.length;
  return [...(firstIndex > 0 ? ["…"] : []), ...shownItems, ...(hasMore ? ["…"] : [])].join(", ");
}

function listQuestionTitles(definition: SurveyDefinition): string[] {
  return getOutline(definition).nodes.map(({ question, parent }) => {
    const title = getDisplayTitle(question, definition.defaultLang);
    return parent ? `${title} (in ${getDisplayTitle(parent.question, definition.defaultLang)})` : title;
  });
}

function listChoiceLabels({ choiceLists }: SurveyDefinition, id: string | undefined): string[] {
  const items = choiceLists.find((list) => list.id === id)?.items ?? [];
  return items.map(({ value, labels }) => Object.values(labels).join(" / ") || value);
}

function describeValue(value: unknown): string {
  if (value === undefined || value === "") return "none";
  if (typeof value === "boolean") return value ? "on" : "off";
  if (typeof value === "string" || typeof value === "number") return String(value);
  return Object.values(value ?? {})
    .map(describeValue)
    .join(", ");
}

function describeQuestionField(conflict: MergeConflict, side: MergeSide): string {
  const [, , field, language] = conflict.path;
  const value = conflict[side];
  if (field === undefined) return value === undefined ? "Deleted" : "Kept, with changes";
  const type = questionsSchema.element.shape.type.safeParse(field === "type" ? value : undefined).data;
  const languageName = language === undefined ? "" : ` (${getEnglishLanguageName(language)})`;
  const valueText = type ? QUESTION_KINDS[type].label : describeValue(value);
  return `${FIELD_NAMES_BY_KEY[field] ?? field}${languageName}: ${valueText}`;
}

function describeSide(conflict: MergeConflict, side: MergeSide, definitions: Definitions): string {
  const [key, id] = conflict.path;
  const definition = definitions[side];
  const otherDefinition = definitions[getOtherSide(side)];
  switch (key) {
    case "questions":
      return describeQuestionField(conflict, side);
    case "choiceLists": {
      if (conflict[side] === undefined) return "Deleted";
      const labels = listChoiceLabels(definition, id);
      return `${formatCount(labels.length, "choice")}: ${describeDifference(labels, listChoiceLabels(otherDefinition, id))}`;
    }
    case ARRANGEMENT_KEY:
      return describeDifference(listQuestionTitles(definition), listQuestionTitles(otherDefinition));
    case "quickCaptureFieldId": {
      const question = findQuestion(definition, definition.quickCaptureFieldId);
      return question ? getDisplayTitle(question, definition.defaultLang) : "off";
    }
    case "languages":
      return definition.languages.map(getEnglishLanguageName).join(", ");
    case "dataTables":
      return describeValue(
        definition.dataTables?.map((table) => `${table.id} (${formatCount(table.rows.length, "row")})`),
      );
    default:
      return describeValue(conflict[side]);
  }
}

function describeSubject({ path: [key = "", id] }: MergeConflict, { local, remote }: Definitions): string {
  const questions = [...local.questions, ...remote.questions];
  if (key === ARRANGEMENT_KEY) return "Order of the questions";
  if (key === "choiceLists") {
    const question = questions.find(({ choiceListId }) => choiceListId === id);
    return `Choices of “${question ? getDisplayTitle(question, local.defaultLang) : String(id)}”`;
  }
  const question = key === "questions" ? questions.find((candidate) => candidate.id === id) : undefined;
  if (!question) return `The survey's ${FIELD_NAMES_BY_KEY[key] ?? key}`;
  return `${QUESTION_KINDS[getQuestionKind(question)].label} “${getDisplayTitle(question, local.defaultLang)}”`;
}

export function groupConflicts(conflicts: MergeConflict[], definitions: Definitions): ConflictGroup[] {
  const groupsByKey = new Map<string, ConflictGroup>();
  for (const conflict of conflicts) {
    const key = getConflictKey(conflict);
    const group = groupsByKey.get(key) ?? {
      key,
      title: describeSubject(conflict, definitions),
      lines: { local: [], remote: [] },
    };
    group.lines.local.push(describeSide(conflict, "local", definitions));
    group.lines.remote.push(describeSide(conflict, "remote", definitions));
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

import {
  getGenericLabel,
  getGenericText,
  getQuestion,
  type CompiledSurvey,
  type QuestionType,
} from "@cairnfield/form-engine";
import type { ColumnType, DatasetChoice, DatasetQuestion } from "./dataset.ts";

const COLUMN_TYPE_BY_QUESTION_TYPE: Partial<Record<QuestionType, ColumnType>> = {
  integer: "integer",
  date: "date",
  time: "time",
  datetime: "datetime",
  geopoint: "decimal",
};
const NUMERIC_COLUMN_TYPES: ColumnType[] = ["integer", "decimal"];

/** A question in one version. */
export interface QuestionUse {
  survey: CompiledSurvey;
  isNumeric: boolean;
}

/** A value has several labels when a cascade repeats it under different parents. */
export function getLabelsByChoiceValue(
  survey: CompiledSurvey,
  questionName: string,
  language: string,
): Map<string, string[]> {
  const { choiceListId } = getQuestion(survey, questionName);
  const choices = survey.definition.choiceLists.find(({ id }) => id === choiceListId)?.items ?? [];
  const labelsByValue = new Map<string, string[]>();
  for (const { value, labels } of choices) {
    const label = getGenericText(survey, labels, language) || value;
    const earlierLabels = labelsByValue.get(value);
    if (!earlierLabels) labelsByValue.set(value, [label]);
    else if (!earlierLabels.includes(label)) earlierLabels.push(label);
  }
  return labelsByValue;
}

function mergeChoices(name: string, uses: QuestionUse[], language: string): DatasetChoice[] {
  const choicesByValue = new Map<string, DatasetChoice>();
  for (const { survey } of uses) {
    for (const [value, labels] of getLabelsByChoiceValue(survey, name, language)) {
      if (!choicesByValue.has(value)) choicesByValue.set(value, { value, label: labels.join(" / ") });
    }
  }
  return [...choicesByValue.values()];
}

function mergeColumnTypes(name: string, uses: QuestionUse[]): ColumnType {
  const types = uses.map(
    ({ survey, isNumeric }) =>
      COLUMN_TYPE_BY_QUESTION_TYPE[getQuestion(survey, name).type] ?? (isNumeric ? "decimal" : "text"),
  );
  return types.reduce((merged, type) => {
    if (merged === type) return type;
    return NUMERIC_COLUMN_TYPES.includes(merged) && NUMERIC_COLUMN_TYPES.includes(type) ? "decimal" : "text";
  });
}

/** `uses` is newest first. */
export function mergeQuestionUses(
  name: string,
  uses: [QuestionUse, ...QuestionUse[]],
  latestSurvey: CompiledSurvey,
  language: string,
): DatasetQuestion {
  const [{ survey }] = uses;
  let choices: DatasetChoice[] | undefined;
  return {
    name,
    label: getGenericLabel(survey, name, language).trim() || name,
    type: getQuestion(survey, name).type,
    columnType: mergeColumnTypes(name, uses),
    // Merged on first use, because many questions can share a list of 200,000 choices.
    get choices() {
      return (choices ??= mergeChoices(name, uses, language));
    },
    isInLatestVersion: survey === latestSurvey,
  };
}

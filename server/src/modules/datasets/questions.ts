import {
  getGenericLabel,
  getQuestion,
  type CompiledSurvey,
  type QuestionType,
} from "@cairnfield/form-engine";
import { mergeChoices } from "./choice-lists.ts";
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

export function getLabelOrName(survey: CompiledSurvey, name: string, language: string): string {
  return getGenericLabel(survey, name, language).trim() || name;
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
    label: getLabelOrName(survey, name, language),
    type: getQuestion(survey, name).type,
    columnType: mergeColumnTypes(name, uses),
    // Merged on first use, because a list can have 200,000 choices.
    get choices() {
      return (choices ??= mergeChoices(
        uses.map((use) => use.survey),
        name,
        language,
      ));
    },
    isInLatestVersion: survey === latestSurvey,
  };
}

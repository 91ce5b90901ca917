import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { mapItems, setField } from "./structural-sharing";

const QUESTION_EXPRESSION_FIELDS = [
  "relevant",
  "constraint",
  "defaultValue",
  "calculation",
  "trigger",
  "choiceFilter",
  "repeatCount",
] as const;

export type ExpressionFieldName = (typeof QUESTION_EXPRESSION_FIELDS)[number] | "responseTitle";

export interface ExpressionSite {
  source: string;
  /** Undefined for `responseTitle`. */
  question: Question | undefined;
  field: ExpressionFieldName;
}

export function listExpressions({ questions, responseTitle }: SurveyDefinition): ExpressionSite[] {
  const sites: ExpressionSite[] = [];
  for (const question of questions) {
    for (const field of QUESTION_EXPRESSION_FIELDS) {
      const source = question[field];
      if (source) sites.push({ source, question, field });
    }
  }
  if (responseTitle) sites.push({ source: responseTitle, question: undefined, field: "responseTitle" });
  return sites;
}

/** Rewrites every expression of a survey, sharing the objects that do not change. */
export function mapExpressions(
  definition: SurveyDefinition,
  mapExpression: (site: ExpressionSite) => string,
): SurveyDefinition {
  const questions = mapItems(definition.questions, (question) =>
    QUESTION_EXPRESSION_FIELDS.reduce((result, field) => {
      const source = question[field];
      return source ? setField(result, field, mapExpression({ source, question, field })) : result;
    }, question),
  );
  const { responseTitle: source } = definition;
  const responseTitle = source && mapExpression({ source, question: undefined, field: "responseTitle" });
  return setField(setField(definition, "questions", questions), "responseTitle", responseTitle);
}

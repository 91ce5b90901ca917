import { listQuestionErrors, listRowQuestionPaths } from "@cairnfield/form-engine";
import { formatAnswer } from "./answer-text.ts";
import { describeErrorWithLabel, isErrorVisible } from "./error-text.ts";
import type { FormView } from "./form-view.ts";
import { getQuestionLabel } from "./question-text.ts";

const MAX_SUMMARY_ANSWER_COUNT = 4;

export interface RowSummary {
  answers: { name: string; label: string; text: string }[];
  errorText: string | undefined;
}

/** The first error in a row or in the rows nested in it, with the label of its question. */
export function findRowErrorText(form: FormView, rowId: string): string | undefined {
  const { survey, formState } = form;
  const errors = listQuestionErrors(survey, formState, listRowQuestionPaths(survey, formState, rowId));
  const error = errors.find((candidate) => isErrorVisible(form, candidate));
  return error && describeErrorWithLabel(form, error);
}

export function summarizeRow(form: FormView, rowId: string): RowSummary {
  const answers = listRowQuestionPaths(form.survey, form.formState, rowId)
    .map((path) => ({ path, text: formatAnswer(form, path) }))
    .filter(({ text }) => text !== "")
    .slice(0, MAX_SUMMARY_ANSWER_COUNT)
    .map(({ path, text }) => ({ name: path.name, label: getQuestionLabel(form, path), text }));
  return { answers, errorText: findRowErrorText(form, rowId) };
}

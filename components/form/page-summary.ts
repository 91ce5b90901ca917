import { getQuestion, listQuestionErrors, type FormPage, type QuestionPath } from "@cairnfield/form-engine";
import { describeValidationError, formatAnswer, isErrorVisible, type FormView } from "@cairnfield/form-text";

export type PageStatus = "answered" | "invalid" | "unanswered" | "informational";

export interface PageSummary {
  status: PageStatus;
  path: QuestionPath;
  detail?: string;
}

/** Describes a page by its first error, or else by its first answer, or else by its first question. */
export function summarizePage(form: FormView, { name, questionPaths }: FormPage): PageSummary {
  const { t, survey, formState } = form;
  const errors = listQuestionErrors(survey, formState, questionPaths);
  const visibleError = errors.find((error) => isErrorVisible(form, error));
  if (visibleError) {
    return {
      status: "invalid",
      path: visibleError.path,
      detail: describeValidationError(form, visibleError),
    };
  }
  if (errors[0]) {
    return {
      status: "unanswered",
      path: errors[0].path,
      detail: `${t("form.notAnswered")} · ${t("form.required")}`,
    };
  }

  const inputPaths = questionPaths.filter(
    (path) => !["note", "calculate"].includes(getQuestion(survey, path.name).type),
  );
  const answeredPath = inputPaths.find((path) => formatAnswer(form, path) !== "");
  if (answeredPath)
    return { status: "answered", path: answeredPath, detail: formatAnswer(form, answeredPath) };
  if (inputPaths[0]) return { status: "unanswered", path: inputPaths[0], detail: t("form.notAnswered") };
  const path = questionPaths[0] ?? { name };
  return { status: "informational", path, detail: formatAnswer(form, path) || undefined };
}

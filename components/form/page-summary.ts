import {
  getQuestion,
  getQuestionState,
  resolveText,
  type FormPage,
  type FormState,
  type QuestionPath,
} from "@cairnfield/form-engine";
import {
  describeValidationError,
  formatAnswer,
  getPlainText,
  type FormTextContext,
} from "@/lib/i18n/form-text";

export type PageStatus = "answered" | "invalid" | "unanswered" | "informational";

export interface PageSummary {
  status: PageStatus;
  questionName: string;
  title: string;
  detail?: string;
}

/** Describes a page by its first error, or else by its first answer, or else by its first question. */
export function summarizePage(
  context: FormTextContext,
  formState: FormState,
  page: FormPage,
  isSubmitAttempted: boolean,
): PageSummary {
  const { t, survey, language } = context;
  const entries = page.questionPaths.map((path) => {
    const question = getQuestion(survey, path.name);
    const { value, error } = getQuestionState(formState, path);
    const isInput = question.type !== "note" && question.type !== "calculate";
    return { path, error, isInput, answerText: formatAnswer(context, question, value) };
  });

  function buildSummary(status: PageStatus, path: QuestionPath, detail?: string): PageSummary {
    const label = getPlainText(
      resolveText(survey, formState, path, getQuestion(survey, path.name).labels, language),
    );
    return { status, questionName: path.name, title: label || path.name, detail };
  }

  const errors = entries.flatMap((entry) => entry.error ?? []);
  const visibleError = errors.find((error) => isSubmitAttempted || error.code !== "required");
  if (visibleError)
    return buildSummary(
      "invalid",
      visibleError.path,
      describeValidationError(context, formState, visibleError),
    );
  if (errors[0])
    return buildSummary("unanswered", errors[0].path, `${t("form.notAnswered")} · ${t("form.required")}`);

  const inputs = entries.filter((entry) => entry.isInput);
  const answeredInput = inputs.find((entry) => entry.answerText !== "");
  if (answeredInput) return buildSummary("answered", answeredInput.path, answeredInput.answerText);
  if (inputs[0]) return buildSummary("unanswered", inputs[0].path, t("form.notAnswered"));
  return buildSummary(
    "informational",
    entries[0]?.path ?? { name: page.name },
    entries[0]?.answerText || undefined,
  );
}

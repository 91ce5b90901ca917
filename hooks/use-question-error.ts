import { getQuestionState, type QuestionPath } from "@cairnfield/form-engine";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { describeValidationError } from "@/lib/i18n/form-text";
import { selectWorkingResponse } from "@/store/form-slice";
import { useAppSelector } from "./use-store";

const TYPING_PAUSE_MS = 700;

/**
 * The message to show under a question, if any. Before a refused Submit, an unanswered question shows
 * none, and an invalid answer shows one only after a pause, so that "-" on the way to "-3" is no error.
 */
export function useQuestionError(path: QuestionPath): string | undefined {
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const isSubmitAttempted = useAppSelector((state) => state.form.isSubmitAttempted);
  const message = useAppSelector((state) => {
    const { formState, language } = selectWorkingResponse(state);
    const { error } = getQuestionState(formState, path);
    if (!error || (error.code === "required" && !isSubmitAttempted)) return undefined;
    return describeValidationError({ t, survey, language }, formState, error);
  });
  const [debouncedMessage] = useDebounce(message, TYPING_PAUSE_MS);
  return isSubmitAttempted || debouncedMessage !== undefined ? message : undefined;
}

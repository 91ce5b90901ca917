import { getQuestionState, type QuestionPath } from "@cairnfield/form-engine";
import { describeValidationError, isErrorVisible } from "@cairnfield/form-text";
import { useDebounce } from "use-debounce";
import { useFormSelector } from "./use-form-selector";

const TYPING_PAUSE_MS = 700;

interface QuestionError {
  message: string;
  /** A refused Submit announces its first error itself, and the others must not interrupt it. */
  isSilent: boolean;
}

/**
 * The error to show under a question, if any. Before a refused Submit it appears only after a pause, so that
 * "-" on the way to "-3" is no error.
 */
export function useQuestionError(path: QuestionPath): QuestionError | undefined {
  const questionError = useFormSelector((form) => {
    const { error } = getQuestionState(form.formState, path);
    if (!error || !isErrorVisible(form, error)) return undefined;
    return { message: describeValidationError(form, error), isSilent: form.isSubmitAttempted };
  });
  const isSubmitAttempted = useFormSelector((form) => form.isSubmitAttempted);
  const [hasPersisted] = useDebounce(questionError !== undefined, TYPING_PAUSE_MS);
  return isSubmitAttempted || hasPersisted ? questionError : undefined;
}

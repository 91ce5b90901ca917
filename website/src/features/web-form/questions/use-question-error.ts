import { getQuestionState, type QuestionPath } from "@cairnfield/form-engine";
import { describeValidationError, isErrorVisible } from "@cairnfield/form-text";
import { useDebouncedValue } from "@mantine/hooks";
import { useFormSelector } from "../state/form-context";

const ERROR_DEBOUNCE_MS = 700;

/** Before a refused Submit an error appears only after a pause, so that "-" on the way to "-3" is none. */
export function useQuestionError(path: QuestionPath): { message: string; isSilent: boolean } | undefined {
  const questionError = useFormSelector((form) => {
    const { error } = getQuestionState(form.formState, path);
    if (!error || !isErrorVisible(form, error)) return undefined;
    return { message: describeValidationError(form, error), isSilent: form.isSubmitAttempted };
  });
  const [hasPersisted] = useDebouncedValue(questionError !== undefined, ERROR_DEBOUNCE_MS);
  return questionError?.isSilent || hasPersisted ? questionError : undefined;
}

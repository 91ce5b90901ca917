import { getQuestionState, type QuestionPath } from "@cairnfield/form-engine";
import { describeErrorWithLabel, describeValidationError, isErrorVisible } from "@cairnfield/form-text";
import type { Ref } from "react";
import type { View } from "react-native";
import { useDebounce } from "use-debounce";
import { useRefusalRef } from "@/contexts/refusal-context";
import { useFormSelector } from "./use-form-selector";

const TYPING_PAUSE_MS = 700;

interface QuestionError {
  message: string;
  /** A refused Submit announces its first error itself, and the others must not interrupt it. */
  isSilent: boolean;
  /** These two are set for the error that takes the screen reader's focus, whose text must name the question. */
  ref?: Ref<View>;
  screenReaderText?: string;
}

/**
 * The error to show under a question, if any. Before a refused Submit it appears only after a pause, so that
 * "-" on the way to "-3" is no error.
 */
export function useQuestionError(path: QuestionPath): QuestionError | undefined {
  const refusalRef = useRefusalRef(path);
  const questionError = useFormSelector((form) => {
    const { error } = getQuestionState(form.formState, path);
    if (!error || !isErrorVisible(form, error)) return undefined;
    return {
      message: describeValidationError(form, error),
      isSilent: form.isSubmitAttempted,
      screenReaderText:
        refusalRef && form.t("form.notSubmitted", { reason: describeErrorWithLabel(form, error) }),
    };
  });
  const isSubmitAttempted = useFormSelector((form) => form.isSubmitAttempted);
  const [hasPersisted] = useDebounce(questionError !== undefined, TYPING_PAUSE_MS);
  const isShown = isSubmitAttempted || hasPersisted;
  return questionError && isShown ? { ...questionError, ref: refusalRef } : undefined;
}

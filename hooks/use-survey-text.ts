import type { QuestionPath } from "@cairnfield/form-engine";
import { resolveQuestionTexts, type QuestionTexts } from "@cairnfield/form-text";
import { selectWorkingResponse } from "@/store/form-slice";
import { useFormSelector } from "./use-form-selector";
import { useAppSelector } from "./use-store";

export function useFormLanguage(): string {
  return useAppSelector((state) => selectWorkingResponse(state).language);
}

/** A question's label and hint in the form's language, with their references resolved. */
export function useQuestionTexts(path: QuestionPath): QuestionTexts {
  return useFormSelector((form) => resolveQuestionTexts(form, path));
}

import {
  resolveText,
  type LocalizedText,
  type QuestionPath,
  type TextSegment,
} from "@cairnfield/form-engine";
import { selectWorkingResponse } from "@/store/form-slice";
import { useFormSelector } from "./use-form-selector";
import { useAppSelector } from "./use-store";

export function useFormLanguage(): string {
  return useAppSelector((state) => selectWorkingResponse(state).language);
}

/** An author's text in the form's language, with its references resolved. */
export function useSurveyText(path: QuestionPath, texts: LocalizedText | undefined): TextSegment[] {
  return useFormSelector(({ survey, formState, language }) =>
    resolveText(survey, formState, path, texts, language),
  );
}

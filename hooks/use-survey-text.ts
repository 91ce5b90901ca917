import {
  resolveText,
  type LocalizedText,
  type QuestionPath,
  type TextSegment,
} from "@cairnfield/form-engine";
import { shallowEqual } from "react-redux";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { selectWorkingResponse } from "@/store/form-slice";
import { useAppSelector } from "./use-store";

function areSegmentsEqual(first: TextSegment[], second: TextSegment[]): boolean {
  return (
    first.length === second.length && first.every((segment, index) => shallowEqual(segment, second[index]))
  );
}

export function useFormLanguage(): string {
  return useAppSelector((state) => selectWorkingResponse(state).language);
}

/** An author's text in the form's language. The caller re-renders only when the resolved text changes. */
export function useSurveyText(path: QuestionPath, texts: LocalizedText | undefined): TextSegment[] {
  const survey = useCompiledSurvey();
  return useAppSelector((state) => {
    const { formState, language } = selectWorkingResponse(state);
    return resolveText(survey, formState, path, texts, language);
  }, areSegmentsEqual);
}

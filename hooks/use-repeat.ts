import { getQuestion, hasRowCapacity, listRepeatRowIds, type QuestionPath } from "@cairnfield/form-engine";
import { hasFixedRows } from "@cairnfield/form-text";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useFormSelector } from "./use-form-selector";

interface RepeatState {
  rowIds: readonly string[];
  canAddRow: boolean;
  canDeleteRow: boolean;
}

export function useRepeat(path: QuestionPath): RepeatState {
  const repeat = getQuestion(useCompiledSurvey(), path.name);
  const rowIds = useFormSelector(({ formState }) => listRepeatRowIds(formState, path));
  const hasCapacity = useFormSelector(({ survey, formState }) => hasRowCapacity(survey, formState, path));
  const canDeleteRow = !hasFixedRows(repeat);
  return { rowIds, canAddRow: canDeleteRow && hasCapacity, canDeleteRow };
}

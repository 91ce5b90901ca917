import { getQuestion, hasRowCapacity, listRepeatRowIds, type QuestionPath } from "@cairnfield/form-engine";
import { hasFixedRows } from "@cairnfield/form-text";
import { useFormSelector } from "./form-context";

interface RepeatState {
  rowIds: readonly string[];
  canAddRow: boolean;
  canDeleteRow: boolean;
}

export function useRepeat(path: QuestionPath): RepeatState {
  return useFormSelector(({ survey, formState }) => {
    const canDeleteRow = !hasFixedRows(getQuestion(survey, path.name));
    const canAddRow = canDeleteRow && hasRowCapacity(survey, formState, path);
    return { rowIds: listRepeatRowIds(formState, path), canAddRow, canDeleteRow };
  });
}

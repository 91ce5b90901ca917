import {
  addRepeatRow,
  listPages,
  listRowAncestry,
  removeRepeatRow,
  setAnswer,
  type AnswerValue,
  type CompiledSurvey,
  type FormState,
  type QuestionPath,
} from "@cairnfield/form-engine";
import { refreshFormTime } from "@/lib/services/working-response";
import { answersChanged, positionChanged, selectWorkingResponse } from "./form-slice";
import type { AppThunk } from "./store";

function editFormState(survey: CompiledSurvey, edit: (state: FormState) => FormState): AppThunk<void> {
  return (dispatch, getState, { device }) => {
    const { response, phase } = getState().form;
    if (!response || phase !== "editing") return;
    const currentState = refreshFormTime(survey, response, device.clock);
    const nextState = edit(currentState);
    if (nextState !== currentState) dispatch(answersChanged(nextState));
  };
}

export function changeAnswer(
  survey: CompiledSurvey,
  path: QuestionPath,
  value: AnswerValue | undefined,
): AppThunk<void> {
  return editFormState(survey, (state) => {
    // A file or a native input event can arrive after its row was deleted.
    const isRowMissing = path.rowId !== undefined && listRowAncestry(survey, state, path.rowId).length === 0;
    return isRowMissing ? state : setAnswer(survey, state, path, value);
  });
}

/** Adds a row to the repeat at `path` and opens it. */
export function addRow(survey: CompiledSurvey, path: QuestionPath): AppThunk<void> {
  return (dispatch, _getState, { device }) => {
    const rowId = device.createUuid();
    dispatch(editFormState(survey, (state) => addRepeatRow(survey, state, path, rowId)));
    dispatch(positionChanged({ rowId }));
  };
}

export function deleteRow(survey: CompiledSurvey, rowId: string): AppThunk<void> {
  return editFormState(survey, (state) => removeRepeatRow(survey, state, rowId));
}

/** Opens the page or the repeat row of a question. Returns false when no page shows it. */
export function goToQuestion(survey: CompiledSurvey, path: QuestionPath): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { formState } = selectWorkingResponse(getState());
    const [outermostRow] = listRowAncestry(survey, formState, path.rowId);
    const topLevelName = (outermostRow?.repeatPath ?? path).name;
    const page = listPages(survey, formState).find(({ questionPaths }) =>
      questionPaths.some(({ name }) => name === topLevelName),
    );
    if (page) dispatch(positionChanged({ pageName: page.name, rowId: path.rowId ?? null }));
    return page !== undefined;
  };
}

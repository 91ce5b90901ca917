import {
  setAnswer,
  setFormContext,
  type AnswerValue,
  type CompiledSurvey,
  type QuestionPath,
} from "@cairnfield/form-engine";
import type { SubmitResult, WorkingResponse } from "@/lib/services/response-service";
import { selectAccount } from "./auth-slice";
import {
  answersChanged,
  formClosed,
  formOpened,
  languageChanged,
  phaseChanged,
  saveStatusChanged,
  selectHasUnsavedChanges,
  selectLeaveBlocker,
  selectWorkingResponse,
  submitRefused,
  type LeaveBlocker,
} from "./form-slice";
import { localDataApi } from "./local-data-api";
import type { AppThunk } from "./store";

export interface FormTarget {
  surveyId: string;
  /** Undefined for a new response. */
  responseId?: string;
}

/**
 * Resolves to the compiled survey, which holds functions and so stays out of the state, or to undefined
 * when the response is not editable or `signal` has aborted. Pair every call with `closeForm`.
 */
export function openForm(
  { surveyId, responseId }: FormTarget,
  signal: AbortSignal,
): AppThunk<Promise<CompiledSurvey | undefined>> {
  return async (dispatch, getState, { responseService, syncService }) => {
    if (responseId) syncService.suspendResponse(responseId);
    const account = selectAccount(getState());
    const opened = responseId
      ? await responseService.openResponse(account, responseId)
      : await responseService.startResponse(account, surveyId);
    if (!opened || signal.aborted) return undefined;
    dispatch(formOpened({ response: opened.response, isStoredDraft: opened.isStoredDraft }));
    return opened.survey;
  };
}

export function closeForm({ responseId }: FormTarget): AppThunk {
  return async (dispatch, _getState, { syncService }) => {
    // Navigation saves before it leaves, but a render error unmounts the form with no warning.
    const finalSave = dispatch(saveDraft());
    // Not delayed until the save ends, because another form may be open by then.
    dispatch(formClosed());
    await finalSave;
    // Autosaves do not refresh the lists behind the form, so that typing renders nothing else.
    dispatch(localDataApi.util.invalidateTags(["Responses"]));
    if (responseId) syncService.resumeResponse(responseId);
  };
}

export function changeAnswer(
  survey: CompiledSurvey,
  path: QuestionPath,
  value: AnswerValue | undefined,
): AppThunk<void> {
  return (dispatch, getState, { responseService }) => {
    const { response, phase } = getState().form;
    if (!response || phase !== "editing") return;
    // A form can stay open for hours, and an expression may read the clock.
    const context = responseService.createFormContext(selectAccount(getState()), response.submittedAt);
    const currentState = setFormContext(survey, response.formState, context);
    const nextState = setAnswer(survey, currentState, path, value);
    if (nextState !== currentState) dispatch(answersChanged(nextState));
  };
}

export function changeFormLanguage(language: string): AppThunk {
  return (dispatch, getState, { surveyRepository }) => {
    dispatch(languageChanged(language));
    const { accountId, surveyId } = selectWorkingResponse(getState()).identity;
    return surveyRepository.updateLanguage(accountId, surveyId, language);
  };
}

/** Writes any unsaved change. Resolves to false when the write failed, which `saveStatus` also shows. */
export function saveDraft(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { responseService }) => {
    if (!selectHasUnsavedChanges(getState())) return true;
    const response = selectWorkingResponse(getState());
    try {
      await responseService.saveDraft(response);
      // A change made during the write is still pending.
      if (getState().form.response === response) dispatch(saveStatusChanged("saved"));
      return true;
    } catch (error) {
      console.warn(`draft write failed for response ${response.identity.id}`, error);
      if (getState().form.response?.identity === response.identity) dispatch(saveStatusChanged("failed"));
      return false;
    }
  };
}

/** Saves any change, then resolves to whatever still prevents leaving the form. */
export function prepareToLeaveForm(): AppThunk<Promise<LeaveBlocker | undefined>> {
  return async (dispatch, getState) => {
    let isSaved = true;
    while (isSaved && selectHasUnsavedChanges(getState())) isSaved = await dispatch(saveDraft());
    return selectLeaveBlocker(getState());
  };
}

/**
 * Runs the write that ends the form, with editing and autosave stopped. Resolves to undefined when another
 * such write has started, so that a double tap acts once.
 */
function finishForm<Result>(
  writeResponse: (response: WorkingResponse) => Promise<Result>,
): AppThunk<Promise<Result | undefined>> {
  return async (dispatch, getState) => {
    const { response, phase } = getState().form;
    if (!response || phase !== "editing") return undefined;
    dispatch(phaseChanged("finishing"));
    try {
      const result = await writeResponse(response);
      dispatch(phaseChanged("finished"));
      return result;
    } catch (error) {
      dispatch(phaseChanged("editing"));
      throw error;
    }
  };
}

export function submitForm(): AppThunk<Promise<SubmitResult | undefined>> {
  return async (dispatch, getState, { responseService }) => {
    const account = selectAccount(getState());
    const result = await dispatch(
      finishForm((response) => responseService.submitResponse(account, response)),
    );
    if (result?.status === "invalid") {
      dispatch(submitRefused(result.formState));
      dispatch(phaseChanged("editing"));
    }
    return result;
  };
}

/** Unlike an autosave, this stores even an untouched response. */
export function finishFormAsDraft(): AppThunk {
  return (dispatch, _getState, { responseService }) =>
    dispatch(finishForm((response) => responseService.saveDraft(response)));
}

export function discardForm(): AppThunk {
  return (dispatch, _getState, { responseService }) =>
    dispatch(finishForm((response) => responseService.discardResponse(response.identity.id)));
}

/** Ends the form with no further write, once the user has confirmed that. */
export function finishFormWithoutSaving(): AppThunk {
  return finishForm(() => Promise.resolve());
}

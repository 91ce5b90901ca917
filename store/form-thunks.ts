import {
  setAnswer,
  setFormContext,
  type AnswerValue,
  type CompiledSurvey,
  type QuestionPath,
} from "@cairnfield/form-engine";
import type { SubmitResult } from "@/lib/services/response-service";
import { selectAccount } from "./auth-slice";
import {
  answersChanged,
  formClosed,
  formOpened,
  languageChanged,
  phaseChanged,
  saveStatusChanged,
  selectHasUnsavedChanges,
  selectWorkingResponse,
  submitRefused,
} from "./form-slice";
import { localDataApi } from "./local-data-api";
import type { AppThunk } from "./store";

export interface FormTarget {
  surveyId: string;
  /** Undefined for a new response. */
  responseId?: string;
}

/**
 * Opens a form until `signal` aborts. Resolves to the compiled survey, which holds functions and so stays
 * out of the state, or to undefined when the response is not editable.
 */
export function openForm(
  { surveyId, responseId }: FormTarget,
  signal: AbortSignal,
): AppThunk<Promise<CompiledSurvey | undefined>> {
  return async (dispatch, getState, { responseService, syncService }) => {
    if (responseId) syncService.suspendResponse(responseId);
    signal.addEventListener("abort", () => {
      // Navigation saves before it leaves. This save covers a form that a render error unmounts.
      void dispatch(saveDraft()).then(() => {
        dispatch(localDataApi.util.invalidateTags(["Responses"]));
        if (responseId) syncService.resumeResponse(responseId);
      });
      dispatch(formClosed());
    });

    const account = selectAccount(getState());
    const opened = responseId
      ? await responseService.openResponse(account, responseId)
      : await responseService.startResponse(account, surveyId);
    if (!opened || signal.aborted) return undefined;
    dispatch(formOpened({ response: opened.response, isStoredDraft: opened.isStoredDraft }));
    return opened.survey;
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
    const context = responseService.createFormContext(selectAccount(getState()));
    dispatch(
      answersChanged(setAnswer(survey, setFormContext(survey, response.formState, context), path, value)),
    );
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

/** Resolves to undefined when the form is already being submitted, so a double tap submits once. */
export function submitForm(): AppThunk<Promise<SubmitResult | undefined>> {
  return async (dispatch, getState, { responseService }) => {
    const { response, phase } = getState().form;
    if (!response || phase !== "editing") return undefined;

    dispatch(phaseChanged("finishing"));
    try {
      const result = await responseService.submitResponse(selectAccount(getState()), response);
      if (result.status === "invalid") dispatch(submitRefused(result.formState));
      dispatch(phaseChanged(result.status === "queued" ? "finished" : "editing"));
      return result;
    } catch (error) {
      dispatch(phaseChanged("editing"));
      throw error;
    }
  };
}

export function discardForm(): AppThunk {
  return async (dispatch, getState, { responseService }) => {
    dispatch(phaseChanged("finishing"));
    try {
      await responseService.discardResponse(selectWorkingResponse(getState()).identity.id);
      dispatch(phaseChanged("finished"));
    } catch (error) {
      dispatch(phaseChanged("editing"));
      throw error;
    }
  };
}

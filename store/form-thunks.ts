import type { CompiledSurvey } from "@cairnfield/form-engine";
import type { SubmitResult } from "@/lib/services/response-service";
import type { WorkingResponse } from "@/lib/services/working-response";
import { goToQuestion } from "./answer-thunks";
import {
  formClosed,
  formOpened,
  languageChanged,
  phaseChanged,
  saveStatusChanged,
  selectHasUnsavedChanges,
  selectLeaveBlocker,
  selectWorkingResponse,
  submitRefused,
  type FormTarget,
  type LeaveBlocker,
} from "./form-slice";
import { localDataApi } from "./local-data-api";
import type { AppThunk } from "./store";

/**
 * Resolves to the compiled survey, which holds functions and so stays out of the state, or to undefined
 * when the response is not editable or `signal` has aborted. Pair every call with `closeForm`.
 */
export function openForm(
  target: FormTarget,
  signal: AbortSignal,
): AppThunk<Promise<CompiledSurvey | undefined>> {
  return async (dispatch, _getState, { responseLoader, syncService }) => {
    const { accountId, responseId, pendingPhotoPath } = target;
    if (responseId) syncService.suspendResponse(responseId);
    const opened = responseId
      ? await responseLoader.openForEditing(accountId, responseId)
      : await responseLoader.startResponse(target);
    if (!opened || signal.aborted) return undefined;
    dispatch(formOpened({ target, response: opened.response, isStoredDraft: opened.isStoredDraft }));
    if (pendingPhotoPath) dispatch(goToQuestion(opened.survey, pendingPhotoPath));
    return opened.survey;
  };
}

export function closeForm({ responseId }: FormTarget): AppThunk {
  return async (dispatch, getState, { syncService, attachmentService, captureService }) => {
    captureService.stopRecording();
    const attachments = Object.values(getState().form.response?.attachments ?? {});
    // Navigation saves before it leaves, but a render error unmounts the form with no warning.
    const finalSave = dispatch(saveDraft());
    // Not delayed until the save ends, because another form may be open by then.
    dispatch(formClosed());
    await finalSave;
    // Autosaves do not refresh the lists behind the form, so that typing renders nothing else.
    dispatch(localDataApi.util.invalidateTags(["Responses"]));
    if (responseId) syncService.resumeResponse(responseId);
    // Covers files whose answers were never written.
    await attachmentService.deleteUnusedFiles(attachments);
  };
}

export function changeFormLanguage(language: string): AppThunk {
  return (dispatch, getState, { surveyRepository }) => {
    dispatch(languageChanged(language));
    return surveyRepository.updateSurvey(selectWorkingResponse(getState()).identity, { language });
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

/** Saves any recording or change, then resolves to whatever still prevents leaving the form. */
export function prepareToLeaveForm(): AppThunk<Promise<LeaveBlocker | undefined>> {
  return async (dispatch, getState, { captureService }) => {
    await captureService.finishCapture();
    let isSaved = true;
    while (isSaved && selectHasUnsavedChanges(getState())) isSaved = await dispatch(saveDraft());
    return selectLeaveBlocker(getState());
  };
}

/**
 * Runs the write that ends the form, after any capture and with editing and autosave stopped. Resolves to
 * undefined when another such write has started, so that a double tap acts once.
 */
function finishForm<Result>(
  writeResponse: (response: WorkingResponse) => Promise<Result>,
): AppThunk<Promise<Result | undefined>> {
  return async (dispatch, getState, { captureService }) => {
    await captureService.finishCapture();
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
  return async (dispatch, _getState, { responseService }) => {
    const result = await dispatch(finishForm((response) => responseService.submitResponse(response)));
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

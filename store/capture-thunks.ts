import {
  getDraftAnswers,
  type AttachmentKind,
  type CompiledSurvey,
  type QuestionPath,
} from "@cairnfield/form-engine";
import type { RecordingStatus } from "@/lib/device/audio-recorder";
import type { CapturedFile } from "@/lib/device/file-store";
import type { PhotoSource } from "@/lib/device/photo-picker";
import { changeAnswer } from "./answer-thunks";
import { attachmentAdded, capturePathChanged, selectIsCapturing, selectWorkingResponse } from "./form-slice";
import { saveDraft, type FormTarget } from "./form-thunks";
import type { AppThunk } from "./store";

/** Stores the file that `getFile` gives as the answer at `path`. No file leaves the answer as it is. */
function captureAttachment(
  survey: CompiledSurvey,
  path: QuestionPath,
  kind: AttachmentKind,
  getFile: (stopSignal: AbortSignal) => Promise<CapturedFile | undefined>,
): AppThunk {
  return async (dispatch, getState, { captureService, attachmentService, device }) => {
    const identity = getState().form.response?.identity;
    // A double tap acts once.
    if (!identity || selectIsCapturing(getState(), path)) return;
    const isFormOpen = (): boolean => getState().form.response?.identity === identity;

    await captureService.runCapture(async (stopSignal) => {
      if (!isFormOpen() || getState().form.phase !== "editing") return;
      dispatch(capturePathChanged(path));
      try {
        const file = await getFile(stopSignal);
        if (!file || !isFormOpen()) return;
        const attachment = await attachmentService.importAttachment(kind, file);
        if (!isFormOpen()) return;
        dispatch(attachmentAdded(attachment));
        dispatch(changeAnswer(survey, path, attachment.id));
        if (await dispatch(saveDraft())) device.haptics.playFeedback("success");
      } finally {
        dispatch(capturePathChanged(null));
      }
    });
  };
}

export function capturePhoto(survey: CompiledSurvey, path: QuestionPath, source: PhotoSource): AppThunk {
  return (dispatch, getState, { photoService }) => {
    async function pickPhoto(): Promise<CapturedFile | undefined> {
      const { identity, formState } = selectWorkingResponse(getState());
      await dispatch(saveDraft());
      try {
        return await photoService.pickPhoto(source, {
          identity,
          path,
          draftAnswers: getDraftAnswers(survey, formState),
        });
      } finally {
        // The form is closed here when Android has destroyed the activity. The next one needs the request.
        if (getState().form.response) await photoService.deleteRequest();
      }
    }
    return dispatch(captureAttachment(survey, path, "photo", pickPhoto));
  };
}

export function recoverPhoto(survey: CompiledSurvey, path: QuestionPath): AppThunk {
  return (dispatch, _getState, { device }) =>
    dispatch(captureAttachment(survey, path, "photo", device.photoPicker.recoverPendingPhoto));
}

/** The form that was open when the app was killed during a photo request, if any. */
export function takeInterruptedForm(): AppThunk<Promise<FormTarget | undefined>> {
  return async (_dispatch, getState, { photoService }) => {
    const { account } = getState().auth;
    const request = account && (await photoService.takeInterruptedRequest(account.id));
    if (!request) return undefined;
    const { surveyId, id: responseId } = request.identity;
    return { surveyId, responseId, pendingPhotoPath: request.path };
  };
}

/** Resolves once the recording has ended and is stored. */
export function captureAudio(
  survey: CompiledSurvey,
  path: QuestionPath,
  onStatus: (status: RecordingStatus) => void,
): AppThunk {
  return (dispatch, _getState, { captureService }) =>
    dispatch(
      captureAttachment(survey, path, "audio", (stopSignal) =>
        captureService.recordAudio(stopSignal, onStatus),
      ),
    );
}

export function stopRecording(path: QuestionPath): AppThunk<void> {
  return (_dispatch, getState, { captureService }) => {
    if (selectIsCapturing(getState(), path)) captureService.stopRecording();
  };
}

export function saveSignature(survey: CompiledSurvey, path: QuestionPath, file: CapturedFile): AppThunk {
  return captureAttachment(survey, path, "signature", () => Promise.resolve(file));
}

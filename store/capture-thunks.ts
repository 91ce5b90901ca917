import type { AttachmentKind, CompiledSurvey, QuestionPath } from "@cairnfield/form-engine";
import type { RecordingStatus } from "@/lib/device/audio-recorder";
import type { CapturedFile } from "@/lib/device/file-store";
import type { PhotoSource } from "@/lib/device/photo-picker";
import { changeAnswer } from "./answer-thunks";
import {
  attachmentAdded,
  capturePathChanged,
  getFormTarget,
  selectIsCapturing,
  selectWorkingResponse,
  type FormTarget,
} from "./form-slice";
import { saveDraft } from "./form-thunks";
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
      const { target, saveStatus } = getState().form;
      // An untouched response has no draft, so it is reopened as it was opened.
      const reopenTarget =
        target && saveStatus === "unchanged"
          ? target
          : getFormTarget(selectWorkingResponse(getState()).identity);
      await dispatch(saveDraft());
      return photoService.pickPhoto(source, { ...reopenTarget, pendingPhotoPath: path });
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
  return async (_dispatch, getState, { photoService, accountRepository }) => {
    const request = await photoService.takeInterruptedRequest();
    if (!request) return undefined;
    const { id, role } = await accountRepository.getAccountById(request.accountId);
    return role === "anonymous" || id === getState().auth.account?.id ? request : undefined;
  };
}

/** Resolves once the recording has ended and is stored. */
export function captureAudio(
  survey: CompiledSurvey,
  path: QuestionPath,
  userStopSignal: AbortSignal,
  onStatus: (status: RecordingStatus) => void,
): AppThunk {
  return (dispatch, _getState, { captureService }) =>
    dispatch(
      captureAttachment(survey, path, "audio", (stopSignal) =>
        captureService.recordAudio([stopSignal, userStopSignal], onStatus),
      ),
    );
}

export function saveSignature(survey: CompiledSurvey, path: QuestionPath, file: CapturedFile): AppThunk {
  return captureAttachment(survey, path, "signature", () => Promise.resolve(file));
}

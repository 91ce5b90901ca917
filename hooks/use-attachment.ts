import type { AnswerValue, AttachmentKind, QuestionPath } from "@cairnfield/form-engine";
import { getScalarText } from "@cairnfield/form-text";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { Attachment } from "@/lib/db/repositories/attachment-repository";
import { AttachmentTooLargeError } from "@/lib/services/attachment-service";
import { selectIsCapturing, selectWorkingResponse } from "@/store/form-slice";
import type { AppThunk } from "@/store/store";
import { useAttachmentUri, type AttachmentDownload } from "./use-attachment-uri";
import { useAppDispatch, useAppSelector } from "./use-store";
import { useToast } from "./use-toast";

export type AttachmentFile = Attachment & { uri: string };

export interface AttachmentState {
  /** Undefined when the question is unanswered or its file is not on the device. */
  file: AttachmentFile | undefined;
  download: AttachmentDownload | undefined;
  isCapturing: boolean;
}

interface AttachmentControls extends AttachmentState {
  /** Dispatches a thunk of `capture-thunks` and reports its failure. */
  startCapture: (capture: AppThunk) => void;
}

export function useAttachment(
  kind: AttachmentKind,
  path: QuestionPath,
  value: AnswerValue | undefined,
): AttachmentControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const attachment = useAppSelector(
    (state) => selectWorkingResponse(state).attachments[getScalarText(value)],
  );
  const isCapturing = useAppSelector((state) => selectIsCapturing(state, path));
  const identity = useAppSelector((state) => selectWorkingResponse(state).identity);
  const { uri, download } = useAttachmentUri(identity, attachment);

  function startCapture(capture: AppThunk): void {
    Keyboard.dismiss();
    dispatch(capture).catch((error: unknown) => {
      console.warn(`capture failed for question "${path.name}"`, error);
      showToast(
        "error",
        t(error instanceof AttachmentTooLargeError ? "media.tooLarge" : `media.${kind}.failed`),
      );
    });
  }

  return {
    file: attachment && uri ? { ...attachment, uri } : undefined,
    download,
    isCapturing,
    startCapture,
  };
}

import { MAX_ATTACHMENT_BYTES } from "@cairnfield/form-engine";
import { getScalarText } from "@cairnfield/form-text";
import { useCallback, useState, type RefCallback } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { QuestionInputProps } from "../questions/question-input-props";
import { changeAttachment } from "../state/answer-actions";
import { useFormHost } from "../state/form-context";
import type { Attachment, StoredFile } from "../state/form-store";

interface AttachmentAnswer {
  attachment: Attachment | StoredFile | undefined;
  /** Gives an `img` or `audio` element the file as its source. */
  sourceRef: RefCallback<HTMLImageElement | HTMLAudioElement>;
  setAttachment: (attachment: Attachment | undefined) => void;
  failureText: string | undefined;
  setFailureText: (text: string | undefined) => void;
}

export function useAttachment({ path, value }: QuestionInputProps): AttachmentAnswer {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const fileId = getScalarText(value);
  const attachment = useStore(
    store,
    ({ attachments, storedFiles }) => attachments[fileId] ?? storedFiles?.[fileId],
  );
  const [failureText, setFailureText] = useState<string>();

  const sourceRef = useCallback(
    (element: HTMLImageElement | HTMLAudioElement | null) => {
      if (!element || !attachment) return undefined;
      if ("url" in attachment) {
        element.src = attachment.url ?? "";
        return undefined;
      }
      const url = URL.createObjectURL(new Blob([attachment.bytes], { type: attachment.mime }));
      element.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [attachment],
  );

  function setAttachment(newAttachment: Attachment | undefined): void {
    const isTooLarge = (newAttachment?.sizeBytes ?? 0) > MAX_ATTACHMENT_BYTES;
    setFailureText(isTooLarge ? t("media.tooLarge") : undefined);
    if (!isTooLarge) changeAttachment(store, path, newAttachment);
  }

  return { attachment, sourceRef, setAttachment, failureText, setFailureText };
}

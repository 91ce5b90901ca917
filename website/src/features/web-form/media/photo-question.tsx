import { Stack } from "@mantine/core";
import { useRef, useState, type ChangeEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoCameraOutline, IoImagesOutline } from "react-icons/io5";
import { Notice } from "~/components/notice";
import { FormButton } from "../controls/form-button";
import type { QuestionInputProps } from "../questions/question-input-props";
import { trackCapture } from "../state/answer-actions";
import { useFormHost } from "../state/form-context";
import { readAttachment, scalePhoto } from "./attachment-files";
import { CapturedCard, CaptureTarget } from "./media-cards";
import classes from "./media.module.css";
import { useAttachment } from "./use-attachment";

export function PhotoQuestion(props: QuestionInputProps): ReactNode {
  const { label, isReadOnly, ariaProps } = props;
  const { t } = useTranslation();
  const { store } = useFormHost();
  const { attachment, sourceRef, setAttachment, failureText, setFailureText } = useAttachment(props);
  const cameraInputRef = useRef<HTMLInputElement>(null);
  const fileInputRef = useRef<HTMLInputElement>(null);
  const [isBusy, setIsBusy] = useState(false);

  function addPhoto({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (!file) return;
    setIsBusy(true);
    void trackCapture(store, async () => setAttachment(await readAttachment(await scalePhoto(file))))
      .catch(() => setFailureText(t("web.photo.failed")))
      .finally(() => setIsBusy(false));
    // Otherwise choosing the same file again fires no event.
    target.value = "";
  }

  const captureProps = {
    icon: IoCameraOutline,
    isReadOnly,
    isBusy,
    onCapture: () => cameraInputRef.current?.click(),
  };
  return (
    <Stack gap={8} role="group" {...ariaProps}>
      {attachment ? (
        <CapturedCard
          {...captureProps}
          kind="photo"
          file={attachment}
          onDelete={() => setAttachment(undefined)}
        >
          <img ref={sourceRef} className={classes.photo} alt={label} />
        </CapturedCard>
      ) : (
        <CaptureTarget {...captureProps} kind="photo" />
      )}
      {!isReadOnly && (
        <FormButton
          variant="subtle"
          icon={IoImagesOutline}
          disabled={isBusy}
          onClick={() => fileInputRef.current?.click()}
        >
          {t("web.photo.choose")}
        </FormButton>
      )}
      {failureText && <Notice tone="error">{failureText}</Notice>}
      <input
        ref={cameraInputRef}
        hidden
        type="file"
        accept="image/*"
        capture="environment"
        onChange={addPhoto}
      />
      <input ref={fileInputRef} hidden type="file" accept="image/*" onChange={addPhoto} />
    </Stack>
  );
}

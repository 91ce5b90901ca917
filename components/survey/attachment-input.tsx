import type { AttachmentKind } from "@cairnfield/form-engine";
import { formatByteCount } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { CaptureTarget } from "@/components/media/capture-target";
import { CapturedCard } from "@/components/media/captured-card";
import { MissingFileNotice } from "@/components/media/missing-file-notice";
import type { AttachmentState } from "@/hooks/use-attachment";
import { useTimestampFormatter } from "@/hooks/use-timestamp-formatter";
import type { QuestionInputProps } from "./question-input-props";

interface AttachmentInputProps extends QuestionInputProps, AttachmentState {
  kind: AttachmentKind;
  /** Starts a first capture or a replacement. */
  onCapture: () => void;
}

/** The states that photo, audio and signature questions share: unanswered, answered, and file not on the device. */
export function AttachmentInput(props: AttachmentInputProps): ReactNode {
  const { kind, file, download, label, value, hasError, isReadOnly, isCapturing, onChange, onCapture } =
    props;
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const sharedProps = { kind, questionLabel: label, isReadOnly, isBusy: isCapturing };
  const clearAnswer = (): void => onChange(undefined);

  if (value === undefined) return <CaptureTarget {...sharedProps} hasError={hasError} onPress={onCapture} />;
  if (!file) return <MissingFileNotice download={download} onClear={isReadOnly ? undefined : clearAnswer} />;
  return (
    <CapturedCard
      {...sharedProps}
      detail={kind === "signature" ? formatTimestamp(file.createdAt) : formatByteCount(t, file.sizeBytes)}
      onReplace={onCapture}
      onDelete={clearAnswer}
    >
      <AttachmentPreview file={file} label={label} />
    </CapturedCard>
  );
}

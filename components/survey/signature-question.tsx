import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { CaptureTarget } from "@/components/media/capture-target";
import { CapturedCard } from "@/components/media/captured-card";
import { MissingFileNotice } from "@/components/media/missing-file-notice";
import { SignatureModal } from "@/components/media/signature-modal";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAttachment } from "@/hooks/use-attachment";
import { useTimestampFormatter } from "@/hooks/use-timestamp-formatter";
import { saveSignature } from "@/store/capture-thunks";
import type { QuestionInputProps } from "./question-input-props";

export function SignatureQuestion({
  path,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const formatTimestamp = useTimestampFormatter();
  const { file, download, isCapturing, startCapture } = useAttachment("signature", path, value);
  const [isPadOpen, setIsPadOpen] = useState(false);

  function openPad(): void {
    Keyboard.dismiss();
    setIsPadOpen(true);
  }

  if (value !== undefined && !file)
    return (
      <MissingFileNotice download={download} onClear={isReadOnly ? undefined : () => onChange(undefined)} />
    );

  return (
    <>
      {file ? (
        <CapturedCard
          kind="signature"
          questionLabel={label}
          detail={formatTimestamp(file.createdAt)}
          isReadOnly={isReadOnly}
          isBusy={isCapturing}
          onReplace={openPad}
          onDelete={() => onChange(undefined)}
        >
          <AttachmentPreview file={file} label={label} />
        </CapturedCard>
      ) : (
        <CaptureTarget
          icon="create-outline"
          actionLabel={t("media.signature.capture")}
          questionLabel={label}
          hasError={hasError}
          isReadOnly={isReadOnly}
          isBusy={isCapturing}
          onPress={openPad}
        />
      )}
      {isPadOpen && (
        <SignatureModal
          title={label}
          onSign={(signature) => startCapture(saveSignature(survey, path, signature))}
          onClose={() => setIsPadOpen(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { CaptureTarget } from "@/components/media/capture-target";
import { CapturedCard } from "@/components/media/captured-card";
import { MissingFileNotice } from "@/components/media/missing-file-notice";
import { PermissionNotice } from "@/components/media/permission-notice";
import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAttachment } from "@/hooks/use-attachment";
import { usePermission } from "@/hooks/use-permission";
import { formatByteCount } from "@/lib/i18n/quantity-text";
import { capturePhoto } from "@/store/capture-thunks";
import type { QuestionInputProps } from "./question-input-props";

export function PhotoQuestion({
  path,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const camera = usePermission("camera");
  const { file, download, isCapturing, startCapture } = useAttachment("photo", path, value);

  function takePhoto(): void {
    camera.runWithPermission(() => startCapture(capturePhoto(survey, path, "camera")));
  }

  if (value !== undefined && !file)
    return (
      <MissingFileNotice download={download} onClear={isReadOnly ? undefined : () => onChange(undefined)} />
    );

  return (
    <View style={styles.question}>
      {file ? (
        <CapturedCard
          kind="photo"
          questionLabel={label}
          detail={formatByteCount(t, file.sizeBytes)}
          isReadOnly={isReadOnly}
          isBusy={isCapturing}
          onReplace={takePhoto}
          onDelete={() => onChange(undefined)}
        >
          <AttachmentPreview file={file} label={label} />
        </CapturedCard>
      ) : (
        <CaptureTarget
          icon="camera-outline"
          actionLabel={t("media.photo.capture")}
          questionLabel={label}
          hasError={hasError}
          isReadOnly={isReadOnly}
          isBusy={isCapturing}
          onPress={takePhoto}
        />
      )}
      {camera.isDenied && !isReadOnly && <PermissionNotice questionType="photo" />}
      {!file && !isReadOnly && (
        <Button
          label={t("media.photo.choose")}
          icon="images-outline"
          variant="tonal"
          isCompact
          isDisabled={isCapturing}
          onPress={() => startCapture(capturePhoto(survey, path, "gallery"))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
});

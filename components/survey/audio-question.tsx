import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { CaptureTarget } from "@/components/media/capture-target";
import { CapturedCard } from "@/components/media/captured-card";
import { MissingFileNotice } from "@/components/media/missing-file-notice";
import { PermissionNotice } from "@/components/media/permission-notice";
import { METER_BAR_COUNT, RecordingCard } from "@/components/media/recording-card";
import { ConfirmationSheet } from "@/components/shared/confirmation";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAttachment } from "@/hooks/use-attachment";
import { usePermission } from "@/hooks/use-permission";
import type { RecordingStatus } from "@/lib/device/audio-recorder";
import { formatByteCount } from "@/lib/i18n/quantity-text";
import { captureAudio } from "@/store/capture-thunks";
import type { QuestionInputProps } from "./question-input-props";

export function AudioQuestion({
  path,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const microphone = usePermission("microphone");
  const { file, download, isCapturing, startCapture } = useAttachment("audio", path, value);
  const [recentStatuses, setRecentStatuses] = useState<RecordingStatus[]>([]);
  const [isConfirmingReplacement, setIsConfirmingReplacement] = useState(false);
  const stopController = useRef<AbortController>(null);
  // The microphone is never on while its question is out of sight. What was recorded is kept.
  useEffect(() => () => stopController.current?.abort(), []);

  function appendStatus(status: RecordingStatus): void {
    setRecentStatuses((statuses) => [...statuses, status].slice(-METER_BAR_COUNT));
  }

  function startRecording(): void {
    // A double tap must not replace the controller of the recording that its first tap started.
    if (stopController.current?.signal.aborted !== false) stopController.current = new AbortController();
    const { signal } = stopController.current;
    setRecentStatuses([]);
    microphone.runWithPermission(() => startCapture(captureAudio(survey, path, signal, appendStatus)));
  }

  if (isCapturing) {
    return (
      <RecordingCard
        durationMs={recentStatuses.at(-1)?.durationMs ?? 0}
        levels={recentStatuses.map(({ level }) => level)}
        onStop={() => stopController.current?.abort()}
      />
    );
  }
  if (value !== undefined && !file)
    return (
      <MissingFileNotice download={download} onClear={isReadOnly ? undefined : () => onChange(undefined)} />
    );

  return (
    <View style={styles.question}>
      {file ? (
        <CapturedCard
          kind="audio"
          questionLabel={label}
          detail={formatByteCount(t, file.sizeBytes)}
          isReadOnly={isReadOnly}
          onReplace={() => setIsConfirmingReplacement(true)}
          onDelete={() => onChange(undefined)}
        >
          <AttachmentPreview file={file} label={label} />
        </CapturedCard>
      ) : (
        <CaptureTarget
          icon="mic-outline"
          actionLabel={t("media.audio.capture")}
          questionLabel={label}
          hasError={hasError}
          isReadOnly={isReadOnly}
          onPress={startRecording}
        />
      )}
      {microphone.isDenied && !isReadOnly && <PermissionNotice questionType="audio" />}
      {isConfirmingReplacement && (
        <ConfirmationSheet
          title={t("media.audio.confirmReplace")}
          message={t("common.cannotBeUndone")}
          cancelLabel={t("common.keep")}
          confirmLabel={t("media.audio.startReplacement")}
          confirmIcon="mic-outline"
          onClose={() => setIsConfirmingReplacement(false)}
          onConfirm={startRecording}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
});

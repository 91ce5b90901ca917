import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CaptureTarget } from "@/components/media/capture-target";
import { CapturedCard } from "@/components/media/captured-card";
import { MissingFileNotice } from "@/components/media/missing-file-notice";
import { PermissionNotice } from "@/components/media/permission-notice";
import { PlaybackBar } from "@/components/media/playback-bar";
import { METER_BAR_COUNT, RecordingCard } from "@/components/media/recording-card";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAttachment } from "@/hooks/use-attachment";
import { usePermission } from "@/hooks/use-permission";
import { useAppDispatch } from "@/hooks/use-store";
import type { RecordingStatus } from "@/lib/device/audio-recorder";
import { formatByteCount } from "@/lib/i18n/quantity-text";
import { captureAudio, stopRecording } from "@/store/capture-thunks";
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
  const dispatch = useAppDispatch();
  const survey = useCompiledSurvey();
  const microphone = usePermission("microphone");
  const { file, isCapturing, startCapture } = useAttachment("audio", path, value);
  const [recentStatuses, setRecentStatuses] = useState<RecordingStatus[]>([]);
  const { name, rowId } = path;
  // The microphone is never on while its question is out of sight. What was recorded is kept.
  useEffect(() => () => dispatch(stopRecording({ name, rowId })), [dispatch, name, rowId]);

  function appendStatus(status: RecordingStatus): void {
    setRecentStatuses((statuses) => [...statuses, status].slice(-METER_BAR_COUNT));
  }

  function startRecording(): void {
    setRecentStatuses([]);
    microphone.runWithPermission(() => startCapture(captureAudio(survey, path, appendStatus)));
  }

  if (isCapturing) {
    return (
      <RecordingCard
        durationMs={recentStatuses.at(-1)?.durationMs ?? 0}
        levels={recentStatuses.map(({ level }) => level)}
        onStop={() => dispatch(stopRecording(path))}
      />
    );
  }
  if (value !== undefined && !file) return <MissingFileNotice onClear={() => onChange(undefined)} />;

  return (
    <View style={styles.question}>
      {file ? (
        <CapturedCard
          kind="audio"
          questionLabel={label}
          detail={formatByteCount(t, file.sizeBytes)}
          isReadOnly={isReadOnly}
          onReplace={startRecording}
          onDelete={() => onChange(undefined)}
        >
          <PlaybackBar key={file.id} uri={file.uri} durationMs={file.durationMs ?? 0} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
});

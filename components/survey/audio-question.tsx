import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PermissionNotice } from "@/components/media/permission-notice";
import { METER_BAR_COUNT, RecordingCard } from "@/components/media/recording-card";
import { ConfirmationSheet } from "@/components/shared/confirmation";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAttachment } from "@/hooks/use-attachment";
import { usePermission } from "@/hooks/use-permission";
import type { RecordingStatus } from "@/lib/device/audio-recorder";
import { captureAudio } from "@/store/capture-thunks";
import { AttachmentInput } from "./attachment-input";
import type { QuestionInputProps } from "./question-input-props";

export function AudioQuestion(props: QuestionInputProps): ReactNode {
  const { path, value, isReadOnly } = props;
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const microphone = usePermission("microphone");
  const { startCapture, ...attachment } = useAttachment("audio", path, value);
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

  if (attachment.isCapturing) {
    return (
      <RecordingCard
        durationMs={recentStatuses.at(-1)?.durationMs ?? 0}
        levels={recentStatuses.map(({ level }) => level)}
        onStop={() => stopController.current?.abort()}
      />
    );
  }

  return (
    <>
      <AttachmentInput
        {...props}
        {...attachment}
        kind="audio"
        onCapture={value === undefined ? startRecording : () => setIsConfirmingReplacement(true)}
      />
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
    </>
  );
}

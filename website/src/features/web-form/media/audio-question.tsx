import { formatDuration } from "@cairnfield/form-text";
import { Group, Stack, Text } from "@mantine/core";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoMicOutline, IoStop } from "react-icons/io5";
import { Notice } from "~/components/notice";
import { FormButton } from "../controls/form-button";
import type { QuestionInputProps } from "../questions/question-input-props";
import { trackCapture } from "../state/answer-actions";
import { useFormHost } from "../state/form-context";
import { readAttachment } from "./attachment-files";
import { MAX_RECORDING_MS, recordAudio, type RecordingSample } from "./audio-recorder";
import { classifyAccessError } from "./device-access";
import { CapturedCard, CaptureTarget } from "./media-cards";
import classes from "./media.module.css";
import { useAttachment } from "./use-attachment";

const WAVEFORM_SAMPLE_COUNT = 100;
const FAILURE_KEYS = {
  insecure: "web.insecure",
  denied: "web.audio.permission",
  unavailable: "web.audio.failed",
} as const;

function RecordingCard({ samples, onStop }: { samples: RecordingSample[]; onStop: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={classes.recording}>
      <div className={classes.waveform} aria-hidden>
        {samples.map(({ elapsedMs, level }) => (
          <span key={elapsedMs} style={{ height: `${100 * level}%` }} />
        ))}
      </div>
      <Group justify="space-between">
        <div>
          <Text role="status" size="sm" fw={600} c="var(--cf-primary)">
            {t("media.audio.recording")}
          </Text>
          <Text role="timer" size="sm" c="dimmed">
            <Text span fz={28} fw={800} lh={1} c="bright">
              {formatDuration(samples.at(-1)?.elapsedMs ?? 0)}
            </Text>{" "}
            {t("media.audio.ofDuration", { duration: formatDuration(MAX_RECORDING_MS) })}
          </Text>
        </div>
        <FormButton autoFocus variant="filled" px="lg" icon={IoStop} onClick={onStop}>
          {t("media.audio.stop")}
        </FormButton>
      </Group>
    </div>
  );
}

export function AudioQuestion(props: QuestionInputProps): ReactNode {
  const { label, isReadOnly, ariaProps } = props;
  const { t } = useTranslation();
  const { store } = useFormHost();
  const { attachment, sourceRef, setAttachment, failureText, setFailureText } = useAttachment(props);
  const [status, setStatus] = useState<"idle" | "requesting" | "recording">("idle");
  const [samples, setSamples] = useState<RecordingSample[]>([]);
  const stopControllerRef = useRef<AbortController>(undefined);
  // Hiding the question ends the recording and keeps it.
  useEffect(() => () => stopControllerRef.current?.abort(), []);

  function addSample(sample: RecordingSample): void {
    setSamples((earlier) => [...earlier, sample].slice(-WAVEFORM_SAMPLE_COUNT));
  }

  async function captureAudio(): Promise<void> {
    stopControllerRef.current = new AbortController();
    const { signal } = stopControllerRef.current;
    setFailureText(undefined);
    setSamples([]);
    setStatus("requesting");
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      setStatus("recording");
      await trackCapture(store, async () =>
        setAttachment(await readAttachment(await recordAudio(stream, signal, addSample))),
      );
    } catch (error) {
      setFailureText(t(FAILURE_KEYS[classifyAccessError(error)]));
    }
    setStatus("idle");
  }

  const captureProps = {
    icon: IoMicOutline,
    isReadOnly,
    isBusy: status === "requesting",
    onCapture: () => void captureAudio(),
  };
  return (
    <Stack gap={8} role="group" {...ariaProps}>
      {status === "recording" && (
        <RecordingCard samples={samples} onStop={() => stopControllerRef.current?.abort()} />
      )}
      {status !== "recording" && attachment && (
        <CapturedCard
          {...captureProps}
          kind="audio"
          file={attachment}
          onDelete={() => setAttachment(undefined)}
        >
          <audio ref={sourceRef} className={classes.player} controls aria-label={label} />
        </CapturedCard>
      )}
      {status !== "recording" && !attachment && <CaptureTarget {...captureProps} kind="audio" />}
      {failureText && <Notice tone="warning">{failureText}</Notice>}
    </Stack>
  );
}

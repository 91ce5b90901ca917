import { formatDuration } from "@cairnfield/form-text";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";
import { useAppSelector } from "@/hooks/use-store";
import { useToast } from "@/hooks/use-toast";
import type { AudioPlayer, PlaybackStatus } from "@/lib/device/audio-player";

const STOPPED_STATUS: PlaybackStatus = { isPlaying: false, positionMs: 0 };

interface PlaybackBarProps {
  /** Fixed while mounted. */
  uri: string;
  /** Null for a downloaded file, whose duration is known only while it plays. */
  recordedDurationMs: number | null;
}

export function PlaybackBar({ uri, recordedDurationMs }: PlaybackBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { createAudioPlayer } = useDeviceServices();
  const { showToast } = useToast();
  const player = useRef<AudioPlayer>(null);
  const [status, setStatus] = useState(STOPPED_STATUS);
  const { isPlaying, positionMs } = status;
  const durationMs = recordedDurationMs ?? status.durationMs;
  // On iOS, playback ends a recording in progress.
  const isCaptureActive = useAppSelector((state) => state.form.capturePath !== null);
  useEffect(() => {
    if (isCaptureActive) player.current?.pausePlayback();
  }, [isCaptureActive]);
  useEffect(() => () => player.current?.releasePlayer(), []);

  function reportFailure(error: unknown): void {
    console.warn(`playback of ${uri} failed`, error);
    showToast("error", t("media.audio.playbackFailed"));
  }

  function handlePlayerError(error: Error): void {
    player.current?.releasePlayer();
    player.current = null;
    setStatus(STOPPED_STATUS);
    reportFailure(error);
  }

  function startPlayback(): void {
    // Created on first use, because the system has few decoders and a page can hold many recordings.
    player.current = player.current ?? createAudioPlayer(uri, setStatus, handlePlayerError);
    player.current.startPlayback().catch(reportFailure);
  }

  return (
    <Row style={[styles.bar, { backgroundColor: colors.background }]}>
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        variant="primary"
        isDisabled={isCaptureActive}
        label={t(isPlaying ? "media.audio.pause" : "media.audio.play")}
        onPress={isPlaying ? () => player.current?.pausePlayback() : startPlayback}
      />
      <ProgressBar label={t("media.audio.position")} value={positionMs} maxValue={durationMs ?? 0} />
      <Text variant="secondaryStrong" isMuted style={styles.duration}>
        {formatDuration(positionMs) + (durationMs === undefined ? "" : ` / ${formatDuration(durationMs)}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.lg },
  duration: { fontVariant: ["tabular-nums"] },
});

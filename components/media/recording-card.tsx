import { formatDuration } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { MAX_RECORDING_DURATION_MS } from "@/lib/services/capture-service";

export const METER_BAR_COUNT = 48;
const METER_BAR_WIDTH_DP = 3;
const METER_HEIGHT_DP = 40;

interface RecordingCardProps {
  durationMs: number;
  /** Up to METER_BAR_COUNT recent input levels from 0 to 1, oldest first. */
  levels: number[];
  onStop: () => void;
}

function LevelMeter({ levels }: Pick<RecordingCardProps, "levels">): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: METER_BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: (levels[index] ?? 0) * METER_HEIGHT_DP,
              backgroundColor: index < levels.length ? colors.primary : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

export function RecordingCard({ durationMs, levels, onStop }: RecordingCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Panel style={[styles.card, { backgroundColor: colors.tintedBackground, borderColor: colors.primary }]}>
      <LevelMeter levels={levels} />
      <Row justify="space-between" isWrapping>
        <View accessible role="timer">
          <Row gap="xs">
            <Icon name="mic" size={14} color={colors.primary} />
            <Text variant="captionStrong" color={colors.primary}>
              {t("media.audio.recording")}
            </Text>
          </Row>
          <Row gap="xs" style={styles.duration}>
            <Text variant="figure">{formatDuration(durationMs)}</Text>
            <Text variant="secondary" isMuted>
              {t("media.audio.ofDuration", { duration: formatDuration(MAX_RECORDING_DURATION_MS) })}
            </Text>
          </Row>
        </View>
        <Button
          label={t("media.audio.stop")}
          icon="stop"
          isCompact
          onPress={onStop}
          style={styles.stopButton}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg - 1, borderWidth: 2 },
  meter: {
    height: METER_HEIGHT_DP,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  bar: { width: METER_BAR_WIDTH_DP, minHeight: METER_BAR_WIDTH_DP, borderRadius: radius.full },
  duration: { alignItems: "baseline" },
  stopButton: { paddingHorizontal: spacing.xxl },
});

import { formatDegrees } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { LatLon } from "@/lib/geo/web-mercator";

const AXES = ["lat", "lon"] as const;

/** Latitude beside longitude, or dashes where there is no position. */
export function CoordinateFigures({ position }: { position: LatLon | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping style={[styles.figures, { direction: "ltr" }]}>
      {AXES.map((axis) => (
        <View key={axis} accessible style={styles.figure}>
          <Text variant="captionStrong" isMuted style={styles.label}>
            {t(`location.${axis}`)}
          </Text>
          <Text testID={`${axis}-figure`} variant="label" style={styles.value}>
            {position ? formatDegrees(position[axis]) : t("repeat.emptyCell")}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, flexShrink: 1 },
  figure: { flexGrow: 1, minWidth: "45%" },
  label: { letterSpacing: 0.8, textTransform: "uppercase" },
  value: { fontVariant: ["tabular-nums"] },
});

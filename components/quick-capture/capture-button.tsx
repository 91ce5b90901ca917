import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ContourLines } from "@/components/shared/contour-lines";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { brandColors, CAPTURE_BUTTON_COLORS } from "@/constants/color-schemes";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";

const MIN_HEIGHT_DP = 132;

interface CaptureButtonProps {
  label: string;
  /** Chooses the colour. */
  index: number;
  todayCount: number;
  isLastCaptured: boolean;
  isDisabled: boolean;
  hasContours: boolean;
  onPress: () => void;
}

export function CaptureButton({
  label,
  index,
  todayCount,
  isLastCaptured,
  isDisabled,
  hasContours,
  onPress,
}: CaptureButtonProps): ReactNode {
  const { t } = useTranslation();
  const { neutral } = useColors().tones;
  const color = isDisabled ? neutral.foreground : brandColors.onBrand;
  const backgroundColor = isDisabled
    ? neutral.container
    : CAPTURE_BUTTON_COLORS[index % CAPTURE_BUTTON_COLORS.length];

  return (
    <ScalePressable
      aria-label={`${label}, ${todayCount} ${t("quickCapture.today")}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {hasContours && (
        <View style={styles.contourOrigin}>
          <ContourLines color={color} opacity={0.16} ringCount={8} />
        </View>
      )}
      <Text variant="heading" color={color}>
        {label}
      </Text>
      <Row justify="space-between">
        <Text variant="figure" color={color}>
          {todayCount}
          <Text variant="secondaryStrong" color={color}>{` ${t("quickCapture.today")}`}</Text>
        </Text>
        {isLastCaptured && <Icon name="checkmark-circle" size={30} color={color} />}
      </Row>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT_DP,
    justifyContent: "space-between",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.tile,
    overflow: "hidden",
  },
  contourOrigin: { position: "absolute", right: spacing.lg, bottom: spacing.lg },
});

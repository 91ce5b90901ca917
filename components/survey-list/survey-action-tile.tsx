import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ContourLines } from "@/components/shared/contour-lines";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, RowContent } from "@/components/ui/row";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { brandColors } from "@/constants/color-schemes";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";

interface SurveyActionTileProps {
  icon: IconName;
  title: string;
  description: string;
  /** The tinted form, for the second of two tiles. */
  isSecondary?: boolean;
  /** A tile that shares its row has no room for the arrow, and takes the row's height. */
  isNarrow?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function SurveyActionTile({
  icon,
  title,
  description,
  isSecondary = false,
  isNarrow = false,
  isBusy = false,
  onPress,
}: SurveyActionTileProps): ReactNode {
  const colors = useColors();
  const { foreground, container } = colors.tones.primary;
  const textColor = isSecondary ? foreground : brandColors.onBrand;
  return (
    <ScalePressable
      aria-label={title}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={isNarrow && styles.fill}
    >
      <LinearGradient
        colors={isSecondary ? [container, container] : colors.accentGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.fill, styles.tile]}
      >
        {!isSecondary && (
          <View style={styles.contourOrigin}>
            <ContourLines color={brandColors.onBrand} opacity={0.22} ringCount={12} />
          </View>
        )}
        <IconTile icon={icon} isRound color={colors.accent} backgroundColor={brandColors.onBrand} />
        <Row>
          <RowContent>
            <Text variant="title" color={textColor}>
              {title}
            </Text>
            <Text variant="secondary" color={textColor}>
              {description}
            </Text>
          </RowContent>
          {isBusy && <ActivityIndicator aria-hidden color={textColor} />}
          {!isBusy && !isNarrow && <Icon name="arrow-forward" size={24} color={textColor} />}
        </Row>
      </LinearGradient>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.tile, overflow: "hidden" },
  contourOrigin: { position: "absolute", top: spacing.xl, right: spacing.xxxl },
});

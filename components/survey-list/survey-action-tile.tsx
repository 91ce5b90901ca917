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
  isBusy?: boolean;
  onPress: () => void;
}

export function SurveyActionTile({
  icon,
  title,
  description,
  isBusy = false,
  onPress,
}: SurveyActionTileProps): ReactNode {
  const colors = useColors();
  return (
    <ScalePressable aria-label={title} aria-busy={isBusy} disabled={isBusy} onPress={onPress}>
      <LinearGradient
        colors={colors.accentGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.tile}
      >
        <View style={styles.contourOrigin}>
          <ContourLines color={brandColors.onBrand} opacity={0.22} ringCount={12} />
        </View>
        <IconTile icon={icon} isRound color={colors.accent} backgroundColor={brandColors.onBrand} />
        <Row>
          <RowContent>
            <Text variant="title" color={brandColors.onBrand}>
              {title}
            </Text>
            <Text variant="secondary" color={brandColors.onBrand}>
              {description}
            </Text>
          </RowContent>
          {isBusy ? (
            <ActivityIndicator color={brandColors.onBrand} />
          ) : (
            <Icon name="arrow-forward" size={24} color={brandColors.onBrand} />
          )}
        </Row>
      </LinearGradient>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.tile, overflow: "hidden" },
  contourOrigin: { position: "absolute", top: spacing.xl, right: spacing.xxxl },
});

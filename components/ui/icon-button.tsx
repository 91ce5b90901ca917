import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { ColorScheme } from "@/constants/color-schemes";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Icon, type IconName } from "./icon";
import { ScalePressable } from "./scale-pressable";
import { Text } from "./text";

type IconButtonVariant = "plain" | "outline" | "tonal" | "primary" | "danger";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: string;
  badgeCount?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
}

function getVariantColors(
  colors: ColorScheme,
  variant: IconButtonVariant,
): { foreground: string; container?: string } {
  switch (variant) {
    case "plain":
      return { foreground: colors.text };
    case "outline":
      return { foreground: colors.text, container: colors.surface };
    case "tonal":
      return colors.tones.primary;
    case "primary":
      return { foreground: colors.onPrimary, container: colors.primary };
    case "danger":
      return colors.tones.error;
  }
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const variantColors = isDisabled ? colors.tones.neutral : getVariantColors(colors, variant);
  const foreground = color ?? variantColors.foreground;

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: variantColors.container },
        variant === "outline" && { borderColor: colors.border, borderWidth: 1 },
        variant === "danger" && { borderRadius: radius.control },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <Icon name={icon} color={foreground} size={24} />
      )}
      {badgeCount > 0 && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.tones.warning.foreground, borderColor: colors.background },
          ]}
        >
          <Text
            variant="captionStrong"
            color={colors.background}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {badgeCount}
          </Text>
        </View>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.minTarget,
    height: size.minTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  badge: {
    position: "absolute",
    // Large text grows the badge upwards, away from the icon.
    bottom: 29,
    right: -5,
    minWidth: 22,
    minHeight: 22,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 2,
  },
});

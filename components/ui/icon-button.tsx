import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Icon, type IconName } from "./icon";
import { ScalePressable } from "./scale-pressable";
import { Text } from "./text";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: "plain" | "outline" | "tonal";
  color?: string;
  badgeCount?: number;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  badgeCount = 0,
  isBusy = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const foreground = color ?? (variant === "tonal" ? colors.tones.primary.foreground : colors.text);

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        variant === "outline" && {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
        },
        variant === "tonal" && { backgroundColor: colors.tones.primary.container },
      ]}
    >
      {isBusy ? <ActivityIndicator color={foreground} /> : <Icon name={icon} color={foreground} size={24} />}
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
    top: -5,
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

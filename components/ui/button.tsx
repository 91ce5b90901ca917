import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { brandColors, type ColorScheme } from "@/constants/color-schemes";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Icon, type IconName } from "./icon";
import { ScalePressable } from "./scale-pressable";
import { Text } from "./text";

type ButtonVariant = "primary" | "outline" | "plain" | "tonal" | "danger" | "onBrand" | "outlineOnBrand";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** For the `outline` and `plain` variants. */
  color?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Ignores presses without looking disabled, for a moment too short to show. */
  isInert?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  foreground: string;
  container: string;
  border?: string;
}

function getButtonColors(colors: ColorScheme, variant: ButtonVariant, color?: string): ButtonColors {
  switch (variant) {
    case "primary":
      return { foreground: colors.onPrimary, container: colors.primary };
    case "outline":
      return {
        foreground: color ?? colors.text,
        container: colors.background,
        border: color ?? colors.outline,
      };
    case "plain":
      return { foreground: color ?? colors.primary, container: "transparent" };
    case "tonal":
      return colors.tones.primary;
    case "danger":
      return colors.tones.error;
    case "onBrand":
      return { foreground: brandColors.deep, container: brandColors.onBrand };
    case "outlineOnBrand":
      return { foreground: brandColors.onBrand, container: "transparent", border: brandColors.onBrand };
  }
}

export function Button({
  label,
  onPress,
  variant = "primary",
  color,
  icon,
  trailingIcon,
  isCompact,
  isDisabled = false,
  isBusy = false,
  isInert = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, container, border }: ButtonColors = isDisabled
    ? colors.tones.neutral
    : getButtonColors(colors, variant, color);

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isInert}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: container, borderColor: border ?? container, borderWidth: colors.borderWidth },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} isCentered>
        {label}
      </Text>
      {!isBusy && trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.minTarget },
});

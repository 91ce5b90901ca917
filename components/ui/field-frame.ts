import type { ViewStyle } from "react-native";
import type { ColorScheme } from "@/constants/color-schemes";
import { radius, size, spacing } from "@/constants/design-tokens";

interface FieldState {
  isActive?: boolean;
  hasError?: boolean;
  isReadOnly?: boolean;
}

function getBorderColor(colors: ColorScheme, { isActive, hasError, isReadOnly }: FieldState): string {
  if (hasError) return colors.tones.error.foreground;
  if (isActive) return colors.primary;
  return isReadOnly ? colors.border : colors.outline;
}

/** The outline of text and picker fields. Padding offsets the border, so content stays still on focus. */
export function getFieldFrameStyle(colors: ColorScheme, state: FieldState): ViewStyle {
  const borderWidth = state.isActive || state.hasError ? 2 : colors.borderWidth;
  return {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderRadius: radius.control,
    borderColor: getBorderColor(colors, state),
    backgroundColor: state.isReadOnly ? colors.surface : colors.background,
  };
}

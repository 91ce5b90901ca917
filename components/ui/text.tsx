import type { ReactNode } from "react";
import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { typography } from "@/constants/design-tokens";
import { usePreferences } from "@/contexts/preferences-context";
import { useColors } from "@/contexts/theme-context";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color,
  isMuted,
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const defaultColor = isMuted ? colors.secondaryText : colors.text;
  // The system scales this size again, so the two factors share `maxFontSizeMultiplier`.
  const maxScale = textProps.allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity);
  const scale = Math.min(usePreferences().textScale, maxScale);
  const { fontSize, lineHeight } = typography[variant];
  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier && maxFontSizeMultiplier / scale}
      style={[
        styles.text,
        typography[variant],
        { color: color ?? defaultColor, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS `left` follows the layout direction, as the default does on Android.
  text: { flexShrink: 1, maxWidth: "100%", textAlign: Platform.select({ ios: "left" }) },
  centered: { textAlign: "center" },
});

import type { ReactNode } from "react";
import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { typography } from "@/constants/design-tokens";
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
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const defaultColor = isMuted ? colors.secondaryText : colors.text;
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: color ?? defaultColor },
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

import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { ScalePressable } from "./scale-pressable";

interface PanelProps extends ViewProps {
  /** Makes the whole panel a button. */
  onPress?: () => void;
  ref?: Ref<View>;
}

export function Panel({ onPress, style, ...viewProps }: PanelProps): ReactNode {
  const colors = useColors();
  const panelStyle = [
    styles.panel,
    { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: colors.borderWidth },
    style,
  ];
  if (onPress) return <ScalePressable {...viewProps} onPress={onPress} style={panelStyle} />;
  return <View {...viewProps} style={panelStyle} />;
}

export function GradientPanel({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient
      {...viewProps}
      colors={colors.panelGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, { borderColor: colors.border, borderWidth: colors.borderWidth }, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.md, borderRadius: radius.panel },
});

import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { mapColors } from "@/constants/color-schemes";
import { radius } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";

interface MapButtonProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

/** A raised surface over the map. */
export function FloatingSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const { background } = useColors();
  return <View {...viewProps} style={[styles.surface, { backgroundColor: background }, style]} />;
}

export function MapButton({ isActive, ...buttonProps }: MapButtonProps): ReactNode {
  return (
    <FloatingSurface>
      <IconButton {...buttonProps} variant={isActive ? "primary" : "plain"} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radius.full, boxShadow: `0 2px 8px ${mapColors.shadow}` },
});

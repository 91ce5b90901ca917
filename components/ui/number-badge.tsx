import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Text } from "./text";

interface NumberBadgeProps {
  value: number;
  hasError: boolean;
}

export function NumberBadge({ value, hasError }: NumberBadgeProps): ReactNode {
  const colors = useColors();
  const backgroundColor = hasError ? colors.tones.error.foreground : colors.background;
  return (
    <View style={[styles.badge, { backgroundColor, borderColor: colors.border }]}>
      <Text variant="secondaryStrong" color={hasError ? colors.background : colors.secondaryText}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});

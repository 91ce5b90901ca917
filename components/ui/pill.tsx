import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/color-schemes";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactNode {
  const { foreground, container } = useColors().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 26,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});

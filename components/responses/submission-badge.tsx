import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ContourLines } from "@/components/shared/contour-lines";
import { IconTile } from "@/components/ui/icon-tile";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";

interface SubmissionBadgeProps {
  isSent: boolean;
  isCompact: boolean;
}

/** The cloud shows whether the response has been sent, and the tick that it is saved either way. */
export function SubmissionBadge({ isSent, isCompact }: SubmissionBadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.badge}>
      <ContourLines color={colors.primary} opacity={0.17} ringCount={11} />
      <IconTile
        icon={isSent ? "cloud-done-outline" : "cloud-upload-outline"}
        tone={isSent ? "success" : "warning"}
        size={isCompact ? 72 : 136}
        isRound
      />
      <View style={[styles.tick, { backgroundColor: colors.background }]}>
        <IconTile
          icon="checkmark-sharp"
          size={isCompact ? 26 : 44}
          isRound
          color={colors.background}
          backgroundColor={colors.tones.success.foreground}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center" },
  tick: {
    position: "absolute",
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
  },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { RowContent } from "@/components/ui/row";
import { radius, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";

const CARDS = [
  { icon: "clipboard-outline", offsetDp: -12 },
  { icon: "location-outline", offsetDp: 12 },
] as const;

export function NoSurveysIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.tones.primary.container }]}>
      {CARDS.map(({ icon, offsetDp }) => (
        <Panel
          key={icon}
          style={[
            styles.card,
            { left: offsetDp, backgroundColor: colors.background, boxShadow: `0 6px 14px ${colors.shadow}` },
          ]}
        >
          <IconTile icon={icon} size={40} />
          <RowContent style={styles.lines}>
            <View style={[styles.line, { width: "85%", backgroundColor: colors.border }]} />
            <View style={[styles.line, { width: "50%", backgroundColor: colors.border }]} />
          </RowContent>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 176,
    height: 176,
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    borderRadius: radius.full,
  },
  card: { width: 208, flexDirection: "row", alignItems: "center", padding: 10 },
  lines: { gap: spacing.sm },
  line: { height: spacing.sm, borderRadius: radius.full },
});

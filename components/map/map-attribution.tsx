import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { mapColors } from "@/constants/color-schemes";
import { spacing } from "@/constants/design-tokens";
import type { MapController } from "@/hooks/use-map";

/** The credits of the visible layers, at the bottom right. The platform's own logo is at the bottom left. */
export function MapAttribution({ map }: { map: MapController }): ReactNode {
  const credits = new Set(map.layers.flatMap(({ attribution }) => attribution || []));
  if (credits.size === 0 || map.isUnavailable || map.tiles.coverage === "none") return null;
  return (
    <View style={styles.frame}>
      <Text variant="caption" color={mapColors.text} maxFontSizeMultiplier={1.2} style={styles.credits}>
        {[...credits].join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    maxWidth: "70%",
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: mapColors.textBackground,
    pointerEvents: "none",
  },
  credits: { fontSize: 10 },
});

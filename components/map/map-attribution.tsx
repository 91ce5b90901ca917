import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { mapColors } from "@/constants/color-schemes";
import { spacing } from "@/constants/design-tokens";
import type { MapController } from "@/hooks/use-map";

/** The credits of the visible layers, at the right of a map's bottom edge. The platform's own logo is at the left. */
export function MapAttribution({ map }: { map: MapController }): ReactNode {
  const credits = new Set(map.layers.flatMap(({ attribution }) => attribution || []));
  if (credits.size === 0 || map.isUnavailable || map.tiles.coverage === "none") return null;
  return (
    <View testID="map-attribution" style={styles.frame}>
      <Text variant="caption" color={mapColors.text} maxFontSizeMultiplier={1.2} style={styles.credits}>
        {[...credits].join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "flex-end",
    margin: spacing.xs,
    maxWidth: "70%",
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: mapColors.textBackground,
    pointerEvents: "none",
  },
  credits: { fontSize: 10 },
});

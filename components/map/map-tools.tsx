import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { size, spacing } from "@/constants/design-tokens";
import type { MapController } from "@/hooks/use-map";
import { FloatingSurface, MapButton } from "./map-button";

const ZOOM_BUTTONS_HEIGHT_DP = 2 * size.minTarget;
const SHEET_BUTTONS_HEIGHT_DP = 3 * size.minTarget + 2 * spacing.md;

export type MapSheetName = "layers" | "bookmarks" | "offline";

interface MapToolsProps {
  map: MapController;
  hasResponseLayer: boolean;
  openSheetName: MapSheetName | undefined;
  onOpenSheet: (name: MapSheetName) => void;
  /** Further round buttons. */
  children?: ReactNode;
}

/** The buttons at a map's sides: zoom at the left, and layers, bookmarks and offline areas at the right. */
export function MapTools({
  map,
  hasResponseLayer,
  openSheetName,
  onOpenSheet,
  children,
}: MapToolsProps): ReactNode {
  const { t } = useTranslation();
  const [heightDp, setHeightDp] = useState(Infinity);
  const { layers, bookmarks } = map.survey.webMap;
  const hasLayerButton = layers.length > 0 || hasResponseLayer;
  // A second column would reach the crosshair on a narrow phone, and the layer sheet lists the bookmarks too.
  const hasBookmarkButton = bookmarks.length > 0 && (!hasLayerButton || heightDp >= SHEET_BUTTONS_HEIGHT_DP);

  function getButtonProps(name: MapSheetName): { isActive: boolean; onPress: () => void } {
    return { isActive: openSheetName === name, onPress: () => onOpenSheet(name) };
  }

  return (
    <View onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height)} style={styles.tools}>
      {heightDp >= ZOOM_BUTTONS_HEIGHT_DP && (
        <FloatingSurface style={styles.zoomButtons}>
          <IconButton icon="add" label={t("map.zoomIn")} onPress={() => map.changeZoom(1)} />
          <IconButton icon="remove" label={t("map.zoomOut")} onPress={() => map.changeZoom(-1)} />
        </FloatingSurface>
      )}
      <View style={styles.buttons}>
        {hasLayerButton && (
          <MapButton {...getButtonProps("layers")} icon="layers-outline" label={t("map.layers")} />
        )}
        {hasBookmarkButton && (
          <MapButton {...getButtonProps("bookmarks")} icon="bookmark-outline" label={t("map.bookmarks")} />
        )}
        <MapButton {...getButtonProps("offline")} icon="cloud-download-outline" label={t("offline.title")} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flex: 1, flexDirection: "row", pointerEvents: "box-none" },
  zoomButtons: { alignSelf: "flex-end" },
  // A very short map, as in landscape, takes further columns.
  buttons: {
    flex: 1,
    flexWrap: "wrap-reverse",
    alignContent: "flex-start",
    gap: spacing.md,
    pointerEvents: "box-none",
  },
});

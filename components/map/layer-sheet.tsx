import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchMark } from "@/components/ui/switch-mark";
import { mapColors } from "@/constants/color-schemes";
import { useColors } from "@/contexts/theme-context";
import type { MapController } from "@/hooks/use-map";
import { useAppDispatch } from "@/hooks/use-store";
import { useToast } from "@/hooks/use-toast";
import type { MapLayer } from "@/lib/api/web-maps";
import type { Bounds } from "@/lib/geo/web-mercator";
import { isLayerVisible, RESPONSE_LAYER } from "@/lib/services/map-layers";
import { setLayerVisibility } from "@/store/location-thunks";

type ListedLayer = Pick<MapLayer, "id" | "title" | "visible" | "color"> & { icon: IconName };

interface LayerSheetProps {
  map: MapController;
  hasResponseLayer: boolean;
  startsWithBookmarks: boolean;
  onSelectBookmark: (bounds: Bounds) => void;
  onClose: () => void;
}

/** Top layer first, as on the map. */
function LayerSection({
  map: { survey, surveyKey },
  hasResponseLayer,
}: Pick<LayerSheetProps, "map" | "hasResponseLayer">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const layers = survey.webMap.layers
    .map((layer): ListedLayer => ({ ...layer, icon: layer.isBaseLayer ? "map-outline" : "layers-outline" }))
    .reverse();
  if (hasResponseLayer) {
    layers.unshift({
      ...RESPONSE_LAYER,
      title: t("map.responseLayer"),
      color: null,
      icon: "location-outline",
    });
  }
  if (layers.length === 0) return null;

  function toggleLayer(layer: ListedLayer): void {
    dispatch(setLayerVisibility(surveyKey, layer.id, !isLayerVisible(survey, layer))).catch(showError);
  }

  return (
    <Section title={t("map.layers")}>
      {layers.map((layer, index) => (
        <ListRow
          key={layer.id}
          title={layer.title}
          isChecked={isLayerVisible(survey, layer)}
          leading={
            <IconTile
              icon={layer.icon}
              size={36}
              isRound
              {...(layer.color && { color: mapColors.edge, backgroundColor: layer.color })}
            />
          }
          trailing={<SwitchMark isOn={isLayerVisible(survey, layer)} />}
          isFirst={index === 0}
          isLast={index === layers.length - 1}
          onPress={() => toggleLayer(layer)}
        />
      ))}
    </Section>
  );
}

export function LayerSheet({
  map,
  hasResponseLayer,
  startsWithBookmarks,
  onSelectBookmark,
  onClose,
}: LayerSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { bookmarks } = map.survey.webMap;
  const bookmarkSection = bookmarks.length > 0 && (
    <Section title={t("map.bookmarks")}>
      {bookmarks.map(({ name, bounds }, index) => (
        <ListRow
          key={index}
          title={name}
          leading={<IconTile icon="bookmark-outline" size={36} isRound />}
          trailing={<Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
          isFirst={index === 0}
          isLast={index === bookmarks.length - 1}
          onPress={() => onSelectBookmark(bounds)}
        />
      ))}
    </Section>
  );

  return (
    <BottomSheet
      title={t(bookmarkSection ? "map.layersAndBookmarks" : "map.layers")}
      isOverMap
      onClose={onClose}
    >
      {startsWithBookmarks && bookmarkSection}
      <LayerSection map={map} hasResponseLayer={hasResponseLayer} />
      {!startsWithBookmarks && bookmarkSection}
    </BottomSheet>
  );
}

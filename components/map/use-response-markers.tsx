import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { ResponseLocation } from "@/lib/db/repositories/response-location-repository";
import type { MapMarker } from "@/lib/device/map-view";
import { getVisibleBounds } from "@/lib/geo/camera";
import { indexClusters, type Cluster } from "@/lib/geo/clusters";
import { getListedStatus } from "@/lib/services/response-counts";
import type { MapViewport } from "@/lib/services/tile-coverage";
import { ClusterSymbol, StatusSymbol, SYMBOL_SIZE } from "./map-symbols";

// Markers just outside the view are already there when a drag reveals them.
const VIEW_MARGIN_DP = 96;

function formatClusterCount(pointCount: number): string {
  return pointCount < 1000 ? String(pointCount) : `${Math.floor(pointCount / 1000)}k`;
}

/** The clustered responses in and near the view. Without `onSelect` they are small and cannot be pressed. */
export function useResponseMarkers(
  locations: ResponseLocation[] | undefined,
  viewport: MapViewport | undefined,
  onSelect?: (locations: ResponseLocation[]) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const zoom = viewport && Math.floor(viewport.camera.zoom);
  const listClusters = useMemo(
    () => (locations && zoom !== undefined ? indexClusters(locations, zoom) : undefined),
    [locations, zoom],
  );
  if (!listClusters || !viewport) return [];

  function createMarker({ position, pointCount, listPoints }: Cluster<ResponseLocation>): MapMarker {
    const [response] = pointCount === 1 ? listPoints() : [];
    const onPress = onSelect && (() => onSelect(listPoints()));
    const marker = { position, anchor: "center", size: SYMBOL_SIZE, onPress } as const;
    if (!response) {
      return {
        ...marker,
        id: `cluster/${position.lat}/${position.lon}/${pointCount}`,
        content: <ClusterSymbol label={formatClusterCount(pointCount)} isSmall={!onSelect} />,
        accessibilityLabel: t("map.responseCount", { count: pointCount }),
      };
    }
    const status = getListedStatus(response.status);
    return {
      ...marker,
      id: `${response.id}/${status}`,
      content: <StatusSymbol status={status} isSmall={!onSelect} />,
      accessibilityLabel: t("map.responseWithStatus", { status: t(`responses.status.${status}`) }),
    };
  }

  const { width, height } = viewport.size;
  const sizeWithMargin = { width: width + 2 * VIEW_MARGIN_DP, height: height + 2 * VIEW_MARGIN_DP };
  return listClusters(getVisibleBounds(viewport.camera, sizeWithMargin)).map(createMarker);
}

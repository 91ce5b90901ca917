import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { ResponseLocation } from "@/lib/db/repositories/response-location-repository";
import type { MapMarker } from "@/lib/device/map-view";
import { getVisibleBounds } from "@/lib/geo/camera";
import { listClusters, type Cluster } from "@/lib/geo/clusters";
import { getListedStatus } from "@/lib/services/response-counts";
import type { MapViewport } from "@/lib/services/tile-coverage";
import { ClusterSymbol, StatusSymbol, SYMBOL_SIZE } from "./map-symbols";

// Markers just outside the view are already there when a drag reveals them.
const VIEW_MARGIN_DP = 96;

function formatClusterCount(pointCount: number): string {
  return pointCount < 1000 ? String(pointCount) : `${Math.floor(pointCount / 1000)}k`;
}

function listNearbyClusters(
  locations: ResponseLocation[],
  { camera, size }: MapViewport,
): Cluster<ResponseLocation>[] {
  const sizeWithMargin = { width: size.width + 2 * VIEW_MARGIN_DP, height: size.height + 2 * VIEW_MARGIN_DP };
  return listClusters(locations, getVisibleBounds(camera, sizeWithMargin), Math.floor(camera.zoom));
}

/** The clustered responses in and near the view. Without `onSelect` they are small and cannot be pressed. */
export function useResponseMarkers(
  locations: ResponseLocation[] | undefined,
  viewport: MapViewport | undefined,
  onSelect?: (locations: ResponseLocation[]) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const clusters = useMemo(
    () => (locations && viewport ? listNearbyClusters(locations, viewport) : []),
    [locations, viewport],
  );

  function createMarker({ position, points }: Cluster<ResponseLocation>): MapMarker {
    const pointCount = points.length;
    const [response] = pointCount === 1 ? points : [];
    const onPress = onSelect && (() => onSelect(points));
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

  return clusters.map(createMarker);
}

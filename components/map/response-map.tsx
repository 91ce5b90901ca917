import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GpsRequestNotice } from "@/components/location/gps-request-notice";
import { STATUS_APPEARANCE } from "@/components/responses/status-appearance";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useGpsRequest } from "@/hooks/use-gps-request";
import { useLocation } from "@/hooks/use-location";
import { useMap } from "@/hooks/use-map";
import type { ResponseLocation } from "@/lib/db/repositories/response-location-repository";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import type { MapMarker } from "@/lib/device/map-view";
import { STREET_ZOOM } from "@/lib/geo/camera";
import { findExpansionTarget } from "@/lib/geo/clusters";
import type { Bounds, LatLon } from "@/lib/geo/web-mercator";
import { getResponsesTarget } from "@/lib/services/map-layers";
import { getListedStatus, LISTED_STATUSES } from "@/lib/services/response-counts";
import { ClusterSheet } from "./cluster-sheet";
import { MapButton } from "./map-button";
import { MapControls } from "./map-controls";
import { MapLayout } from "./map-layout";
import { MapProblemNotice } from "./map-problem-notice";
import { createPinMarker } from "./map-symbols";
import { useResponseMarkers } from "./use-response-markers";

// These keep a marker clear of the round buttons, and of the status bar with the search bar below it.
const MARKER_MARGINS = { marginDp: 92, verticalMarginDp: 156 };

interface ResponseMapProps {
  survey: Survey;
  locations: ResponseLocation[];
  onOpenResponse: (location: ResponseLocation) => void;
  onBack: () => void;
}

function StatusLegend({ locations }: { locations: ResponseLocation[] }): ReactNode {
  const { t } = useTranslation();
  const counts = { draft: 0, outbox: 0, sent: 0, failed: 0 };
  for (const { status } of locations) counts[getListedStatus(status)] += 1;
  return (
    <Row gap="sm" isWrapping>
      {LISTED_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <Pill
          {...STATUS_APPEARANCE[status]}
          key={status}
          label={t(`responses.count.${status}`, { count: counts[status] })}
        />
      ))}
    </Row>
  );
}

/** A survey's located responses on a full-screen map. */
export function ResponseMap({ survey, locations, onOpenResponse, onBack }: ResponseMapProps): ReactNode {
  const { t } = useTranslation();
  const [initialTarget] = useState(() => getResponsesTarget(survey, locations, MARKER_MARGINS));
  const map = useMap(survey, initialTarget);
  const location = useLocation(useIsFocused());
  const gpsRequest = useGpsRequest(showPosition);
  const [searchPin, setSearchPin] = useState<MapMarker>();
  const [listedLocations, setListedLocations] = useState<ResponseLocation[]>();
  const markers = useResponseMarkers(locations, map.viewport, selectMarker);

  function showPosition(center: LatLon): void {
    map.moveTo({ center, zoom: STREET_ZOOM });
  }

  function showSearchResult(position: LatLon): void {
    gpsRequest.cancelRequest();
    setSearchPin(createPinMarker(position));
    showPosition(position);
  }

  function showBounds(bounds: Bounds): void {
    gpsRequest.cancelRequest();
    map.moveTo({ bounds });
  }

  function openResponse(selected: ResponseLocation): void {
    setListedLocations(undefined);
    onOpenResponse(selected);
  }

  function selectMarker(selected: ResponseLocation[]): void {
    const [first] = selected;
    if (!first || !map.viewport) return;
    const target = findExpansionTarget(selected, map.viewport.camera, map.viewport.size);
    if (target) map.moveTo(target);
    else if (selected.length === 1) openResponse(first);
    else setListedLocations(selected);
  }

  return (
    <MapLayout
      map={map}
      location={location}
      markers={searchPin ? [...markers, searchPin] : markers}
      onGestureStart={gpsRequest.cancelRequest}
      controls={
        <MapControls
          map={map}
          onSearchResult={showSearchResult}
          onSelectBookmark={showBounds}
          onBack={onBack}
        >
          <MapButton icon="locate-outline" label={t("map.showOwnPosition")} onPress={gpsRequest.requestFix} />
        </MapControls>
      }
    >
      <View>
        <Text role="heading" variant="title" numberOfLines={2}>
          {survey.title}
        </Text>
        <Text variant="secondary" isMuted>
          {t(locations.length > 0 ? "map.responses.instruction" : "map.responses.empty")}
        </Text>
      </View>
      {gpsRequest.isWaiting ? (
        <GpsRequestNotice request={gpsRequest} location={location} />
      ) : (
        <MapProblemNotice map={map} />
      )}
      {locations.length > 0 && <StatusLegend locations={locations} />}
      {listedLocations && (
        <ClusterSheet
          locations={listedLocations}
          onSelect={openResponse}
          onClose={() => setListedLocations(undefined)}
        />
      )}
    </MapLayout>
  );
}

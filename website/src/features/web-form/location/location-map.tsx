import type { Geopoint } from "@cairnfield/form-engine";
import type { Coordinate } from "ol/coordinate";
import { unByKey } from "ol/Observable";
import { fromLonLat, toLonLat, transformExtent } from "ol/proj";
import View from "ol/View";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoLocation } from "react-icons/io5";
import type { Schemas } from "~/api/client";
import { toDegreeExtent } from "~/components/map/degree-extent";
import { createMapLayers } from "~/components/map/map-layers";
import { useIsLoadingTiles } from "~/components/map/use-is-loading-tiles";
import { useOpenLayersMap } from "~/components/map/use-open-layers-map";
import { useFormHost } from "../state/form-context";
import classes from "./location.module.css";

const POINT_ZOOM = 17;
// Further out, one pixel covers more than 150 m.
const MIN_PLACING_ZOOM = 10;
const TAP_ZOOM_STEP = 3;
const FIT_SIZE_PX = [320, 240];
const STORED_DECIMAL_COUNT = 6;

export interface LocationMapProps {
  geopoint: Geopoint | undefined;
  surveyMap: Schemas["SurveyMap"];
  isReadOnly: boolean;
  onPick: (geopoint: Geopoint) => void;
}

/** Starts at the answer, or else the first bookmark, or else the first layer that has bounds. */
function createView({ geopoint, surveyMap: { bookmarks, layers } }: LocationMapProps): View {
  const view = new View({
    center: [0, 0],
    zoom: 1,
    minZoom: 1,
    maxZoom: 20,
    multiWorld: true,
    enableRotation: false,
  });
  const bounds = bookmarks[0]?.bounds ?? layers.find((layer) => layer.bounds)?.bounds;
  if (geopoint) {
    view.setCenter(fromLonLat([geopoint.lon, geopoint.lat]));
    view.setZoom(POINT_ZOOM);
  } else if (bounds) {
    const extent = toDegreeExtent(bounds);
    view.fit(transformExtent(extent, "EPSG:4326", "EPSG:3857"), { size: FIT_SIZE_PX, maxZoom: POINT_ZOOM });
  }
  return view;
}

function convertToGeopoint(coordinate: Coordinate): Geopoint {
  const [lon = 0, lat = 0] = toLonLat(coordinate).map((degrees) =>
    Number(degrees.toFixed(STORED_DECIMAL_COUNT)),
  );
  return { lat, lon, accuracyM: null, source: "map" };
}

/** The pin stays at the centre. Moving or tapping the map picks the point under it. */
export function LocationMap(props: LocationMapProps): ReactNode {
  const { geopoint, surveyMap, isReadOnly, onPick } = props;
  const { t } = useTranslation();
  const { publicCode } = useFormHost();
  const [view] = useState(() => createView(props));
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  // The centre that the user did not choose, or has already picked. Zooming around it changes no answer.
  const settledCenterRef = useRef(view.getCenter());
  const labels = {
    map: t("web.location.map"),
    zoomIn: t("web.location.zoomIn"),
    zoomOut: t("web.location.zoomOut"),
  };
  const { containerRef, map } = useOpenLayersMap({ view, labels });
  const isLoadingTiles = useIsLoadingTiles(map);

  useEffect(
    () => map.setLayers(createMapLayers(surveyMap.layers, publicCode)),
    [map, surveyMap.layers, publicCode],
  );

  useEffect(() => {
    if (!geopoint || geopoint.source === "map") return;
    view.cancelAnimations();
    view.setZoom(Math.max(view.getZoom() ?? 0, POINT_ZOOM));
    view.setCenter(fromLonLat([geopoint.lon, geopoint.lat]));
    settledCenterRef.current = view.getCenter();
  }, [view, geopoint]);

  const pickCenter = useEffectEvent(() => {
    const [x = 0, y = 0] = view.getCenter() ?? [];
    const [settledX = 0, settledY = 0] = settledCenterRef.current ?? [];
    const canPlace = (view.getZoom() ?? 0) >= MIN_PLACING_ZOOM;
    setIsZoomedOut(!canPlace);
    if (!canPlace || Math.hypot(x - settledX, y - settledY) < (view.getResolution() ?? 0)) return;
    settledCenterRef.current = [x, y];
    onPick(convertToGeopoint([x, y]));
  });

  const pickTappedPoint = useEffectEvent((center: Coordinate) => {
    const zoom = view.getZoom() ?? 0;
    view.setCenter(center);
    settledCenterRef.current = center;
    if (zoom < MIN_PLACING_ZOOM) view.setZoom(zoom + TAP_ZOOM_STEP);
    else onPick(convertToGeopoint(center));
  });

  useEffect(() => {
    const listenerKeys = [
      map.on("moveend", () => pickCenter()),
      map.on("singleclick", ({ coordinate }) => pickTappedPoint(coordinate)),
    ];
    return () => unByKey(listenerKeys);
  }, [map]);

  return (
    <div className={classes.mapFrame} inert={isReadOnly} dir="ltr">
      <div
        ref={containerRef}
        className={classes.map}
        aria-busy={isLoadingTiles}
        // The map pans only once it has the focus, so that a finger can scroll past it. A mouse need not wait.
        onPointerDownCapture={(event) => {
          if (event.pointerType === "mouse") event.currentTarget.focus({ preventScroll: true });
        }}
      />
      <IoLocation
        className={classes.pin}
        size={44}
        data-placed={(geopoint && !isZoomedOut) || undefined}
        aria-hidden
      />
      {isZoomedOut && (
        <span className={classes.mapHint} role="status">
          {t("web.location.zoomToPlace")}
        </span>
      )}
    </div>
  );
}

import type { Coordinate } from "ol/coordinate";
import { containsCoordinate } from "ol/extent";
import type OpenLayersMap from "ol/Map";
import Overlay from "ol/Overlay";
import { fromLonLat } from "ol/proj";
import { useEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { getAnimationDurationMs } from "~/components/map/animation-duration";
import { scaleWithText } from "~/theme/text-scale";
import classes from "./response-map.module.css";

/** Room for the label, which is centred above the point and must clear the controls. */
const LABEL_MARGIN_PX = 100;
const BOTTOM_MARGIN_PX = 32;

function isWithinMargins(map: OpenLayersMap, point: Coordinate): boolean {
  const view = map.getView();
  const [left = 0, bottom = 0, right = 0, top = 0] = view.calculateExtent(map.getSize());
  const resolution = view.getResolution() ?? 0;
  const margin = scaleWithText(LABEL_MARGIN_PX) * resolution;
  const bottomMargin = scaleWithText(BOTTOM_MARGIN_PX) * resolution;
  return containsCoordinate([left + margin, bottom + bottomMargin, right - margin, top - margin], point);
}

interface SelectionMarkerProps {
  map: OpenLayersMap;
  lat: number;
  lon: number;
  label: string;
  /** False while the visible area is a filter, which a pan would change. */
  pansIntoView: boolean;
}

export function SelectionMarker({ map, lat, lon, label, pansIntoView }: SelectionMarkerProps): ReactNode {
  const [element] = useState(() => document.createElement("div"));

  useEffect(() => {
    const position = fromLonLat([lon, lat]);
    const overlay = new Overlay({ element, position, stopEvent: false });
    map.addOverlay(overlay);
    return () => void map.removeOverlay(overlay);
  }, [map, element, lat, lon]);

  useEffect(() => {
    const center = fromLonLat([lon, lat]);
    if (pansIntoView && !isWithinMargins(map, center)) {
      map.getView().animate({ center, duration: getAnimationDurationMs() });
    }
  }, [map, lat, lon, pansIntoView]);

  return createPortal(
    <div className={classes.selection}>
      <span dir="auto">{label}</span>
    </div>,
    element,
  );
}

import { containsCoordinate } from "ol/extent";
import type OpenLayersMap from "ol/Map";
import Overlay from "ol/Overlay";
import { fromLonLat } from "ol/proj";
import { useEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { getAnimationDurationMs } from "~/components/map/animation-duration";
import classes from "./response-map.module.css";

/** Room for the label under the controls, and for the legend. */
const MARGIN_PX = 100;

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
    const innerSize = (map.getSize() ?? []).map((length) => length - 2 * MARGIN_PX);
    if (pansIntoView && !containsCoordinate(map.getView().calculateExtent(innerSize), center)) {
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

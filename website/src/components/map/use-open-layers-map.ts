import "ol/ol.css";
import { useComputedColorScheme } from "@mantine/core";
import Attribution from "ol/control/Attribution";
import Zoom from "ol/control/Zoom";
import { defaults as createDefaultInteractions } from "ol/interaction/defaults";
import MouseWheelZoom from "ol/interaction/MouseWheelZoom";
import OpenLayersMap from "ol/Map";
import type View from "ol/View";
import { useCallback, useEffect, useState, type RefCallback } from "react";
import { getAnimationDurationMs } from "./animation-duration";
import { redrawCountryOutlines } from "./country-outline-layer";
import classes from "./map.module.css";

interface MapLabels {
  map: string;
  zoomIn: string;
  zoomOut: string;
}

interface MapOptions {
  /** Must keep its identity between renders; a new instance replaces the map's view. */
  view: View;
  /** Accessible names, for a page that is not in English. */
  labels?: MapLabels;
  /** For a map outside a scrolling page. Otherwise the wheel zooms only while the map has the focus. */
  capturesWheel?: boolean;
}

interface MapHandle {
  /** For an empty element that has a height. */
  containerRef: RefCallback<HTMLElement>;
  map: OpenLayersMap;
}

const ENGLISH_LABELS: MapLabels = {
  map: "Map. Pan with the arrow keys, and zoom with plus and minus.",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
};

/** OpenLayers' own defaults ignore a drag until the map has the focus. */
function createMap(view: View, capturesWheel: boolean): OpenLayersMap {
  const duration = getAnimationDurationMs();
  const interactions = createDefaultInteractions({
    zoomDuration: duration,
    mouseWheelZoom: false,
    pinchRotate: false,
    altShiftDragRotate: false,
  });
  interactions.push(new MouseWheelZoom({ duration, onFocusOnly: !capturesWheel }));
  return new OpenLayersMap({ view, interactions, controls: [new Attribution({ collapsible: false })] });
}

/** A themed, keyboard-operable map with no layers. `map` is the same instance for the component's life. */
export function useOpenLayersMap({
  view,
  labels = ENGLISH_LABELS,
  capturesWheel = false,
}: MapOptions): MapHandle {
  const [map] = useState(() => createMap(view, capturesWheel));
  const colorScheme = useComputedColorScheme();

  useEffect(() => map.setView(view), [map, view]);

  useEffect(() => {
    const zoomControl = new Zoom({
      duration: getAnimationDurationMs(),
      zoomInTipLabel: labels.zoomIn,
      zoomOutTipLabel: labels.zoomOut,
    });
    map.addControl(zoomControl);
    return () => void map.removeControl(zoomControl);
  }, [map, labels.zoomIn, labels.zoomOut]);

  useEffect(() => {
    // MantineProvider applies the scheme to the document after this effect has run.
    const frameId = requestAnimationFrame(() => redrawCountryOutlines(map));
    return () => cancelAnimationFrame(frameId);
  }, [map, colorScheme]);

  const containerRef = useCallback(
    (container: HTMLElement | null) => {
      if (container) {
        container.tabIndex = 0;
        container.role = "application";
        container.ariaLabel = labels.map;
        map.getViewport()?.classList.add(classes.viewport ?? "");
      }
      map.setTarget(container ?? undefined);
    },
    [map, labels.map],
  );

  return { containerRef, map };
}

import "ol/ol.css";
import { useComputedColorScheme } from "@mantine/core";
import Attribution from "ol/control/Attribution";
import Zoom from "ol/control/Zoom";
import OpenLayersMap from "ol/Map";
import type View from "ol/View";
import { useCallback, useEffect, useState, type RefCallback } from "react";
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

function createZoomControl(zoomIn: string, zoomOut: string): Zoom {
  return new Zoom({ zoomInTipLabel: zoomIn, zoomOutTipLabel: zoomOut });
}

/** A themed, keyboard-operable map with no layers. `map` is the same instance for the component's life. */
export function useOpenLayersMap({ view, labels = ENGLISH_LABELS }: MapOptions): MapHandle {
  const [map] = useState(
    () => new OpenLayersMap({ view, controls: [new Attribution({ collapsible: false })] }),
  );
  const colorScheme = useComputedColorScheme();

  useEffect(() => map.setView(view), [map, view]);

  useEffect(() => {
    const zoomControl = createZoomControl(labels.zoomIn, labels.zoomOut);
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

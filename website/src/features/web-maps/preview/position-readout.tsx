import type { Coordinate } from "ol/coordinate";
import type OpenLayersMap from "ol/Map";
import { unByKey } from "ol/Observable";
import { getPointResolution, toLonLat } from "ol/proj";
import type View from "ol/View";
import { useEffect, useState, type ReactNode } from "react";
import classes from "../web-map-editor.module.css";

const ZOOM_0_METRES_PER_PIXEL = 156_543.034;
const DEGREE_DECIMAL_COUNT = 5;

interface Readout {
  position: Coordinate;
  isGeographic: boolean;
  zoom: number;
}

/** The Web Mercator level, in which a layer's zoom range is set, whatever the view's projection. */
function getTileZoom(view: View, centre: Coordinate): number {
  const projection = view.getProjection();
  const metresPerPixel = getPointResolution(projection, view.getResolution() ?? 1, centre, "m");
  const [, latitude = 0] = toLonLat(centre, projection);
  const zoom = Math.log2((ZOOM_0_METRES_PER_PIXEL * Math.cos((latitude * Math.PI) / 180)) / metresPerPixel);
  return Math.max(0, Math.round(zoom));
}

function readView(view: View, pointerPosition?: Coordinate): Readout | undefined {
  const centre = view.getCenter();
  if (!centre) return undefined;
  const isGeographic = view.getProjection().getUnits() === "degrees";
  return { position: pointerPosition ?? centre, isGeographic, zoom: getTileZoom(view, centre) };
}

/** The pointer's coordinates in the view's projection, or the centre's after the map has moved. */
export function PositionReadout({ map }: { map: OpenLayersMap }): ReactNode {
  const [readout, setReadout] = useState<Readout>();
  useEffect(() => {
    const listenerKeys = [
      map.on("pointermove", ({ coordinate }) => setReadout(readView(map.getView(), coordinate))),
      map.on("moveend", () => setReadout(readView(map.getView()))),
    ];
    return () => unByKey(listenerKeys);
  }, [map]);
  if (!readout) return null;

  const { position, isGeographic, zoom } = readout;
  const decimalCount = isGeographic ? DEGREE_DECIMAL_COUNT : 0;
  const [x, y] = position.map((value) =>
    value.toLocaleString("en", {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
      signDisplay: "negative",
    }),
  );
  return (
    <div className={classes.readout} role="group" aria-label="Position on the map">
      <span>
        {isGeographic ? "Lon" : "X"} <b>{x}</b>
      </span>
      <span>
        {isGeographic ? "Lat" : "Y"} <b>{y}</b>
      </span>
      {Number.isFinite(zoom) && (
        <span>
          Zoom <b>{zoom}</b>
        </span>
      )}
    </div>
  );
}

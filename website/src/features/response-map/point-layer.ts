import Feature from "ol/Feature";
import Point from "ol/geom/Point";
import VectorLayer from "ol/layer/Vector";
import type OpenLayersMap from "ol/Map";
import type { Pixel } from "ol/pixel";
import { fromLonLat } from "ol/proj";
import VectorSource from "ol/source/Vector";
import type { DatasetQuestion } from "~/api/datasets";
import type { MapPoint } from "~/api/response-map";
import { getChoiceColor } from "~/features/responses/choice-colors";

const DEFAULT_COLOR = "#B8147C";
const POINT_RADIUS_PX = 5;
const MAX_RADIUS_PX = 8;
const HIT_TOLERANCE_PX = 6;

function getPointColor(colorQuestion: DatasetQuestion | undefined, value: string | null): string {
  return colorQuestion ? getChoiceColor(colorQuestion, value) : DEFAULT_COLOR;
}

/** A point grows with the logarithm of the number of responses that it merges. */
export function createPointLayer(
  points: MapPoint[],
  colorQuestion: DatasetQuestion | undefined,
): VectorLayer {
  const features = points.map(
    ({ lat, lon, count, value }, pointIndex) =>
      new Feature({
        geometry: new Point(fromLonLat([lon, lat])),
        pointIndex,
        color: getPointColor(colorQuestion, value),
        radius: Math.min(MAX_RADIUS_PX, POINT_RADIUS_PX + Math.ceil(Math.log10(count))),
      }),
  );
  return new VectorLayer({
    source: new VectorSource({ features }),
    zIndex: 1,
    style: {
      "circle-radius": ["get", "radius"],
      "circle-fill-color": ["get", "color"],
      "circle-stroke-color": "#FFFFFF",
      "circle-stroke-width": 1.5,
    },
  });
}

export function findPointAtPixel(map: OpenLayersMap, pixel: Pixel, points: MapPoint[]): MapPoint | undefined {
  const feature = map.forEachFeatureAtPixel(pixel, (hit) => hit, { hitTolerance: HIT_TOLERANCE_PX });
  return feature && points[Number(feature.get("pointIndex"))];
}

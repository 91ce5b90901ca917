import { clampNumber, type LatLon } from "@/lib/geo/web-mercator";
import { filterByKind } from "./features";
import { drawText, type Style } from "./svg";
import type { TileAddress } from "./tile-address";
import { TOWN } from "./town";
import { projectToWorldPixel, TILE_SIZE_PX, type Pixel } from "./viewport";

/** An estimate, since the font differs between machines. */
const CHARACTER_WIDTH_EM = 0.54;
const SAMPLE_SPACING_PX = 4;
const LABEL_GAP_PX = 3;
const MAX_ROAD_DEVIATION_PX = 4;
const PLACE_GROWTH_PER_ZOOM = 0.1;
const REPEAT_DISTANCE_PX = 280;

interface Label {
  text: string;
  sizePx: number;
  style: Style;
  /** In world pixels. */
  center: Pixel;
  angleRadians: number;
}

interface LabelClass {
  kind: string;
  minZoom: number;
  style: Style;
}

const GREEN = { fill: "#2f6b3a" };
const SLATE = { fill: "#3d4452" };

/** In order of priority. */
const PLACE_STYLES: (LabelClass & { sizePx: number })[] = [
  { kind: "town", minZoom: 8, sizePx: 16, style: { fill: "#2d3340" } },
  { kind: "neighbourhood", minZoom: 15, sizePx: 12, style: SLATE },
  { kind: "water", minZoom: 15, sizePx: 11, style: { fill: "#2f6690", "font-style": "italic" } },
  ...["park", "wood"].map((kind) => ({ kind, minZoom: 15, sizePx: 10.5, style: GREEN })),
  ...["harbour", "beach"].map((kind) => ({ kind, minZoom: 15, sizePx: 10.5, style: SLATE })),
  ...["station", "school", "church"].map((kind) => ({ kind, minZoom: 16, sizePx: 10.5, style: SLATE })),
];
const ROAD_STYLES: LabelClass[] = [
  { kind: "primary", minZoom: 15, style: { fill: "#57534a" } },
  { kind: "secondary", minZoom: 15, style: { fill: "#57534a" } },
  { kind: "residential", minZoom: 16, style: { fill: "#555a63" } },
  { kind: "footpath", minZoom: 17, style: { fill: "#75664a", "font-style": "italic" } },
];

function getDistance(from: Pixel, to: Pixel): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function interpolatePixel(from: Pixel, to: Pixel, fraction: number): Pixel {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function estimateTextWidth({ text, sizePx }: Pick<Label, "text" | "sizePx">): number {
  return text.length * sizePx * CHARACTER_WIDTH_EM;
}

/** The pixels of `line` at every `SAMPLE_SPACING_PX` along it. */
function sampleLine(line: Pixel[]): Pixel[] {
  const samples: Pixel[] = [];
  let offsetPx = 0;
  line.forEach((to, index) => {
    const from = line[index - 1] ?? to;
    const lengthPx = getDistance(from, to);
    for (; offsetPx < lengthPx; offsetPx += SAMPLE_SPACING_PX) {
      samples.push(interpolatePixel(from, to, offsetPx / lengthPx));
    }
    offsetPx -= lengthPx;
  });
  return samples;
}

function sampleLabelAxis(label: Label): Pixel[] {
  const { center, angleRadians } = label;
  const ends = [-0.5, 0.5].map((fraction) => ({
    x: center.x + fraction * estimateTextWidth(label) * Math.cos(angleRadians),
    y: center.y + fraction * estimateTextWidth(label) * Math.sin(angleRadians),
  }));
  return sampleLine(ends);
}

function hasConflict(left: Label, right: Label): boolean {
  const distancePx = getDistance(left.center, right.center);
  if (left.text === right.text && left.style === right.style) return distancePx < REPEAT_DISTANCE_PX;
  const clearancePx = (left.sizePx + right.sizePx) / 2 + LABEL_GAP_PX;
  if (distancePx > (estimateTextWidth(left) + estimateTextWidth(right)) / 2 + clearancePx) return false;
  const rightAxis = sampleLabelAxis(right);
  return sampleLabelAxis(left).some((from) => rightAxis.some((to) => getDistance(from, to) < clearancePx));
}

function listPlaceCandidates(zoom: number): Label[] {
  return PLACE_STYLES.filter(({ minZoom }) => zoom >= minZoom).flatMap(({ kind, sizePx, style }) =>
    filterByKind(TOWN.places, kind).map(({ name, bounds }) => ({
      text: name ?? "",
      sizePx: sizePx * (1 + clampNumber(zoom - 15, 0, 3) * PLACE_GROWTH_PER_ZOOM),
      style,
      center: projectToWorldPixel({ lat: bounds.north, lon: bounds.west }, zoom),
      angleRadians: 0,
    })),
  );
}

/** Every stretch of `road` that is straight for the length of `text`, from the road's middle outwards. */
function listStraightStretches(
  road: LatLon[],
  zoom: number,
  textWidthPx: number,
): Pick<Label, "center" | "angleRadians">[] {
  const samples = sampleLine(road.map((position) => projectToWorldPixel(position, zoom)));
  const halfSpan = Math.ceil(textWidthPx / 2 / SAMPLE_SPACING_PX);
  return [...samples.entries()]
    .sort(([left], [right]) => Math.abs(left - samples.length / 2) - Math.abs(right - samples.length / 2))
    .flatMap(([index, middle]) => {
      const [start, end] = [samples[index - halfSpan], samples[index + halfSpan]];
      if (!start || !end) return [];
      const chordMiddle = interpolatePixel(start, end, 0.5);
      if (getDistance(middle, chordMiddle) > MAX_ROAD_DEVIATION_PX) return [];
      // The arctangent keeps the text upright.
      const angleRadians = Math.atan((end.y - start.y) / (end.x - start.x));
      return { center: interpolatePixel(middle, chordMiddle, 0.5), angleRadians };
    });
}

function listRoadCandidates(zoom: number): Label[] {
  // From 9 px at level 15 to 13 px at level 19.
  const sizePx = Math.min(zoom, 19) - 6;
  return ROAD_STYLES.filter(({ minZoom }) => zoom >= minZoom).flatMap(({ kind, style }) =>
    filterByKind(TOWN.roads, kind).flatMap(({ name: text, paths }) => {
      if (!text) return [];
      const stretches = listStraightStretches(paths.flat(), zoom, estimateTextWidth({ text, sizePx }));
      return stretches.map((stretch) => ({ text, sizePx, style, ...stretch }));
    }),
  );
}

const labelsByZoom = new Map<number, Label[]>();

/** Laid out once for the whole town, so that neighbouring tiles draw the two parts of the same label. */
function layOutLabels(zoom: number): Label[] {
  const memoizedLabels = labelsByZoom.get(zoom);
  if (memoizedLabels) return memoizedLabels;
  const labels: Label[] = [];
  for (const candidate of [...listPlaceCandidates(zoom), ...listRoadCandidates(zoom)]) {
    // A conflict is likeliest with the label added last.
    if (!labels.findLast((label) => hasConflict(label, candidate))) labels.push(candidate);
  }
  labelsByZoom.set(zoom, labels);
  return labels;
}

export function drawLabels({ z, x, y }: TileAddress): string[] {
  return layOutLabels(z).flatMap((label) => {
    const center = { x: label.center.x - x * TILE_SIZE_PX, y: label.center.y - y * TILE_SIZE_PX };
    const tileCenter = { x: TILE_SIZE_PX / 2, y: TILE_SIZE_PX / 2 };
    if (getDistance(center, tileCenter) > TILE_SIZE_PX * Math.SQRT1_2 + estimateTextWidth(label)) return [];
    const style = { "font-size": label.sizePx, ...label.style };
    return drawText(label.text, center, (label.angleRadians * 180) / Math.PI, style);
  });
}

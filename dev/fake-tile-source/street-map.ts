import { COUNTRYSIDE } from "./countryside";
import { filterByKind, intersectsBounds } from "./features";
import { drawLabels } from "./labels";
import { drawFeatures, rasterizeElements, type Style } from "./svg";
import type { TileAddress } from "./tile-address";
import { TOWN } from "./town";
import { createTileViewport, type Viewport } from "./viewport";

const LAND_COLOR = "#f2f0e9";
const WATER_COLOR = "#a9d2ea";
const RIVER_WIDTH_M = 17;
const MIN_FARMLAND_ZOOM = 13;
const MIN_DETAIL_ZOOM = 14;

const LAND_USE_STYLES: Record<string, Style> = {
  residential: { fill: "#eeeae4" },
  farmland: { fill: "#edefdb", stroke: "#e2e6c8" },
  park: { fill: "#c6e6b8" },
  school: { fill: "#f3ebcc" },
  cemetery: { fill: "#c3d9c0" },
  beach: { fill: "#f6ebc7" },
  harbour: { fill: "#e1e0e6" },
  wood: { fill: "#b4d6a4" },
  grass: { fill: "#d8eac5" },
  industrial: { fill: "#e5e1e8" },
  railway: { fill: "#e5e1e8" },
  parking: { fill: "#e4e3e8" },
  allotments: { fill: "#d9e5bc" },
  pitch: { fill: "#acdcb6", stroke: "#9acca5" },
};

/** In drawing order. */
const ROAD_STYLES = [
  { kind: "residential", minZoom: 13, widthM: 8, minWidthPx: 0.8, fill: "#ffffff", casing: "#d9d4ca" },
  { kind: "secondary", minZoom: 10, widthM: 10, minWidthPx: 1.5, fill: "#fff0bf", casing: "#e0cd96" },
  { kind: "primary", minZoom: 8, widthM: 12, minWidthPx: 2.2, fill: "#fcd692", casing: "#e3b96f" },
];

const LAND_USE = [...COUNTRYSIDE.landUse, ...TOWN.landUse];
const ROADS = [...COUNTRYSIDE.roads, ...TOWN.roads];

function drawLandUse(viewport: Viewport, zoom: number): string[] {
  const features = LAND_USE.filter(
    ({ kind, bounds }) =>
      intersectsBounds(bounds, viewport.bounds) && (kind !== "farmland" || zoom >= MIN_FARMLAND_ZOOM),
  );
  return features.map((feature) =>
    drawFeatures(viewport, [feature], LAND_USE_STYLES[feature.kind ?? ""] ?? {}),
  );
}

function drawWater(viewport: Viewport): string[] {
  const riverWidthPx = Math.max(RIVER_WIDTH_M / viewport.metersPerPixel, 1);
  return [
    ...[...COUNTRYSIDE.sea, ...TOWN.water].map((feature) =>
      drawFeatures(viewport, [feature], { fill: WATER_COLOR, stroke: WATER_COLOR, "stroke-width": 0.5 }),
    ),
    drawFeatures(viewport, COUNTRYSIDE.river, {
      stroke: WATER_COLOR,
      "stroke-width": riverWidthPx,
      "stroke-linecap": "round",
    }),
  ];
}

function drawBuildingsAndPaths(viewport: Viewport, zoom: number): string[] {
  const scale = Math.max(zoom - 12, 2) / 4;
  const pathStyle = {
    stroke: "#ab9a78",
    "stroke-width": scale,
    "stroke-dasharray": `${3 * scale} ${2.5 * scale}`,
  };
  return [
    drawFeatures(viewport, TOWN.buildings, {
      fill: "#dcd5cb",
      stroke: "#cdc4b7",
      "stroke-width": 0.5 * scale,
    }),
    zoom >= MIN_DETAIL_ZOOM ? drawFeatures(viewport, filterByKind(ROADS, "footpath"), pathStyle) : "",
  ];
}

function drawRoads(viewport: Viewport, zoom: number): string[] {
  const roadClasses = ROAD_STYLES.filter(({ minZoom }) => zoom >= minZoom).map((roadClass) => ({
    ...roadClass,
    features: filterByKind(ROADS, roadClass.kind),
    widthPx: Math.max(roadClass.widthM / viewport.metersPerPixel, roadClass.minWidthPx),
  }));
  const buildStyle = (stroke: string, widthPx: number): Style => ({
    stroke,
    "stroke-width": widthPx,
    "stroke-linecap": "round",
  });
  // All the casings go first, so that junctions are open.
  return [
    ...roadClasses.map(({ features, casing, widthPx }) =>
      drawFeatures(viewport, features, buildStyle(casing, widthPx + Math.min(widthPx / 2, 1.6))),
    ),
    ...roadClasses.map(({ features, fill, widthPx }) =>
      drawFeatures(viewport, features, buildStyle(fill, widthPx)),
    ),
  ];
}

function drawRailway(viewport: Viewport, zoom: number): string[] {
  const tracks = filterByKind(ROADS, "railway");
  const widthPx = Math.max(zoom - 13, 1);
  const dashStyle = { stroke: "#fff", "stroke-width": widthPx / 2, "stroke-dasharray": widthPx * 2.5 };
  return [
    drawFeatures(viewport, tracks, { stroke: "#9a9aa0", "stroke-width": widthPx }),
    zoom >= MIN_DETAIL_ZOOM ? drawFeatures(viewport, tracks, dashStyle) : "",
  ];
}

/** Resolves to an opaque PNG. */
export function renderStreetMapTile(address: TileAddress): Promise<Buffer> {
  const viewport = createTileViewport(address);
  const zoom = address.z;
  const elements = [
    ...drawLandUse(viewport, zoom),
    ...drawWater(viewport),
    ...drawBuildingsAndPaths(viewport, zoom),
    ...drawRoads(viewport, zoom),
    ...drawRailway(viewport, zoom),
    ...drawLabels(address),
  ];
  return rasterizeElements(viewport, elements).flatten({ background: LAND_COLOR }).png().toBuffer();
}

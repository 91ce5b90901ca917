import { readFileSync } from "node:fs";
import { parse as parseCsv } from "csv-parse/sync";
import type { Sharp } from "sharp";
import { z } from "zod";
import { DEMO_ADDRESSES_PATH, DEMO_LAYERS, DEMO_WEB_MAP, type DemoLayer } from "../demo/web-map";
import {
  getEnclosingBounds,
  intersectsBounds,
  readFeatures,
  type Feature,
} from "../fake-tile-source/features";
import { listGridCorners } from "../fake-tile-source/national-grid";
import { renderStreetMapTile } from "../fake-tile-source/street-map";
import { PLAN_BOUNDS, renderSurveyPlan } from "../fake-tile-source/survey-plan";
import { drawFeatures, rasterizeElements } from "../fake-tile-source/svg";
import { createTileViewport, type Viewport } from "../fake-tile-source/viewport";
import type { FakeLayer, FakeMapStore } from "./map-store";
import type { Schemas } from "./messages";

type LayerContent = Pick<FakeLayer, "bounds" | "color" | "renderTile">;

const addressSchema = z
  .object({
    number: z.string(),
    street: z.string(),
    city: z.string(),
    lat: z.coerce.number(),
    lon: z.coerce.number(),
  })
  .transform(({ number, street, city, lat, lon }) => ({ lat, lon, label: `${number} ${street}, ${city}` }));

function renderFeatures(viewport: Viewport, features: Feature[], color: string): Sharp {
  const polygons = features.filter(({ shape }) => shape === "Polygon");
  return rasterizeElements(viewport, [
    drawFeatures(viewport, polygons, { fill: color, "fill-opacity": 0.12 }),
    drawFeatures(viewport, features, { stroke: color, "stroke-width": 2.5, "stroke-linecap": "round" }),
  ]);
}

function createOverlay(
  bounds: Schemas["Bounds"],
  color: string | null,
  renderImage: (viewport: Viewport) => Sharp,
): LayerContent {
  return {
    bounds,
    color,
    renderTile: async (address) => {
      const viewport = createTileViewport(address);
      return intersectsBounds(bounds, viewport.bounds) ? renderImage(viewport).png().toBuffer() : undefined;
    },
  };
}

function createLayerContent({ content }: DemoLayer): LayerContent {
  switch (content.type) {
    case "xyz":
      return { bounds: null, color: null, renderTile: renderStreetMapTile };
    case "wms":
      return createOverlay(PLAN_BOUNDS, null, renderSurveyPlan);
    case "geojson": {
      const features = readFeatures(content.path);
      const bounds = getEnclosingBounds(features.flatMap(({ paths }) => paths.flat()));
      return createOverlay(bounds, content.color, (viewport) =>
        renderFeatures(viewport, features, content.color),
      );
    }
  }
}

/** Adds the demo web map and addresses, and returns the map's id. Every layer is drawn in Web Mercator. */
export function addDemoMap(maps: FakeMapStore): string {
  // Ids and revisions are the same at every start, so that a phone keeps its saved tiles.
  const id = "alder-bay";
  maps.webMaps.push({
    id,
    projectionWkid: DEMO_WEB_MAP.projectionWkid,
    bookmarks: DEMO_WEB_MAP.bookmarks.map((bookmark) => ({
      ...bookmark,
      bounds: getEnclosingBounds(listGridCorners(bookmark)),
    })),
    layers: DEMO_LAYERS.map((layer) => ({
      id: layer.settings.title.toLowerCase().replaceAll(" ", "-"),
      revision: "1",
      ...layer.settings,
      ...createLayerContent(layer),
    })),
  });
  const rows = parseCsv(readFileSync(DEMO_ADDRESSES_PATH), { columns: true });
  maps.addressList = { addresses: addressSchema.array().parse(rows), isPublic: true };
  return id;
}

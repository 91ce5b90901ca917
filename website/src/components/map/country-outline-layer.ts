import { getWidth, intersects, type Extent } from "ol/extent";
import TileLayer from "ol/layer/Tile";
import type OpenLayersMap from "ol/Map";
import { createXYZ, extentFromProjection } from "ol/tilegrid";
import { createCanvasTileSource } from "./canvas-tile-source";
import type { CountryShape } from "./country-shapes";

const MAX_TILE_ZOOM = 16;
const PIXEL_RATIO = 2;

/** Web Mercator ends at 85° of latitude, so a view that shows a pole needs tiles in degrees. */
type TileProjectionCode = "EPSG:3857" | "EPSG:4326";

const shapePromises = new Map<TileProjectionCode, Promise<CountryShape[]>>();

function loadShapes(projectionCode: TileProjectionCode): Promise<CountryShape[]> {
  const shapePromise =
    shapePromises.get(projectionCode) ??
    import("./country-shapes")
      .then(({ fetchCountryShapes }) => fetchCountryShapes(projectionCode))
      .catch((error: unknown) => {
        shapePromises.delete(projectionCode);
        throw error;
      });
  shapePromises.set(projectionCode, shapePromise);
  return shapePromise;
}

/** A canvas resolves neither `var()` nor `light-dark()`. */
function resolveThemeColor(token: string): string {
  const element = document.body.appendChild(document.createElement("span"));
  element.style.color = `var(${token})`;
  const { color } = getComputedStyle(element);
  element.remove();
  return color;
}

function drawShapes(context: CanvasRenderingContext2D, shapes: CountryShape[], tileExtent: Extent): void {
  const [left = 0, , , top = 0] = tileExtent;
  const scale = context.canvas.width / getWidth(tileExtent);
  for (const { rings } of shapes.filter(({ extent }) => intersects(extent, tileExtent))) {
    const path = new Path2D();
    for (const ring of rings) {
      const ringPath = new Path2D();
      for (const [x = 0, y = 0] of ring) ringPath.lineTo((x - left) * scale, (top - y) * scale);
      path.addPath(ringPath);
    }
    context.fill(path, "evenodd");
    context.stroke(path);
  }
}

async function drawTile(
  context: CanvasRenderingContext2D,
  tileExtent: Extent,
  projectionCode: TileProjectionCode,
): Promise<void> {
  const shapes = await loadShapes(projectionCode);
  context.fillStyle = resolveThemeColor("--cf-surface");
  context.strokeStyle = resolveThemeColor("--cf-outline");
  context.lineWidth = 0.7 * PIXEL_RATIO;
  context.lineJoin = "round";
  const [left = 0, bottom = 0, right = 0, top = 0] = tileExtent;
  // A shape that crosses the antimeridian extends into a neighbouring copy of the world.
  const worldWidth = getWidth(extentFromProjection(projectionCode));
  const worldIndex = Math.round((left + right) / 2 / worldWidth);
  for (const copyIndex of [worldIndex - 1, worldIndex, worldIndex + 1]) {
    const offset = copyIndex * worldWidth;
    drawShapes(context, shapes, [left - offset, bottom, right - offset, top]);
  }
}

/**
 * Drawn as tiles, which OpenLayers warps into the view's projection. Transformed vectors would smear
 * across the map wherever a country lies outside a regional projection's domain.
 */
export class CountryOutlineLayer extends TileLayer {
  constructor(projectionCode: TileProjectionCode = "EPSG:3857") {
    const tileGrid = createXYZ({ extent: extentFromProjection(projectionCode), maxZoom: MAX_TILE_ZOOM });
    const options = {
      projection: projectionCode,
      tileGrid,
      tilePixelRatio: PIXEL_RATIO,
      tileUrlFunction: String,
      attributions: "Made with Natural Earth",
    };
    super({
      source: createCanvasTileSource(options, (context, _url, tileCoord) =>
        drawTile(context, tileGrid.getTileCoordExtent(tileCoord), projectionCode),
      ),
    });
  }
}

/** Applies a change of colour scheme. */
export function redrawCountryOutlines(map: OpenLayersMap): void {
  for (const layer of map.getAllLayers()) {
    if (layer instanceof CountryOutlineLayer) layer.getSource()?.refresh();
  }
}

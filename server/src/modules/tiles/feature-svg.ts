import type { LegacyFeature } from "geojson-vt";
import sharp from "sharp";
import type { Point } from "../projections/geometry.ts";
import { TILE_SIZE_PIXELS } from "./tile-grid.ts";

export const UNITS_PER_PIXEL = 16;
export const TILE_EXTENT_UNITS = TILE_SIZE_PIXELS * UNITS_PER_PIXEL;

const FILL_OPACITY = 0.12;
const OUTLINE_WIDTH = 1.75 * UNITS_PER_PIXEL;
const LINE_WIDTH = 2.5 * UNITS_PER_PIXEL;
const POINT_DIAMETER = 9 * UNITS_PER_PIXEL;
/** A white edge, which keeps lines and points legible on aerial imagery. */
const CASING_WIDTH = 1.25 * UNITS_PER_PIXEL;

function formatLine(points: Point[]): string {
  return `M${points.join(" ")}`;
}

function drawPolygon(rings: Point[][]): string {
  return `<path d="${rings.map((ring) => `${formatLine(ring)}Z`).join("")}"/>`;
}

function drawCasedPath(pathData: string, width: number): string {
  if (pathData === "") return "";
  return (
    `<path d="${pathData}" fill="none" stroke="#FFFFFF" stroke-opacity="0.85" stroke-width="${width + 2 * CASING_WIDTH}"/>` +
    `<path d="${pathData}" fill="none" stroke-width="${width}"/>`
  );
}

/** A point is an empty segment with round caps. Points within one pixel are drawn once. */
function formatPoints(points: Point[]): string {
  const pixelCorners = points.map((point) =>
    point.map((value) => Math.round(value / UNITS_PER_PIXEL) * UNITS_PER_PIXEL),
  );
  return [...new Set(pixelCorners.map((corner) => `M${corner.join(",")}h0`))].join("");
}

/** Draws polygons, then lines, then points. `color` is #RRGGBB. */
function createSvg(features: LegacyFeature[], color: string): string {
  const points = features.flatMap((feature) => (feature.type === 1 ? feature.geometry : []));
  const lines = features.flatMap((feature) => (feature.type === 2 ? feature.geometry : []));
  const polygons = features.flatMap((feature) => (feature.type === 3 ? [feature.geometry] : []));
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PIXELS}" height="${TILE_SIZE_PIXELS}" ` +
    `viewBox="0 0 ${TILE_EXTENT_UNITS} ${TILE_EXTENT_UNITS}" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">` +
    `<g fill="${color}" fill-opacity="${FILL_OPACITY}" fill-rule="evenodd" stroke-width="${OUTLINE_WIDTH}">` +
    `${polygons.map(drawPolygon).join("")}</g>` +
    drawCasedPath(lines.map(formatLine).join(""), LINE_WIDTH) +
    drawCasedPath(formatPoints(points), POINT_DIAMETER) +
    "</svg>"
  );
}

/** Returns a PNG. */
export function drawFeatures(features: LegacyFeature[], color: string): Promise<Buffer> {
  // The server writes the SVG itself, and a dense layer's exceeds the limits for untrusted input.
  return sharp(Buffer.from(createSvg(features, color)), { unlimited: true })
    .png()
    .toBuffer();
}

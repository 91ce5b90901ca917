import { createRequire } from "node:module";
import escapeHtml from "escape-html";
import sharp, { type OverlayOptions } from "sharp";
import type { Point } from "../../projections/geometry.ts";
import { getResolution } from "../../tiles/tile-grid.ts";
import {
  MAP_HEIGHT_PIXELS,
  MAP_WIDTH_PIXELS,
  projectPosition,
  unprojectPixel,
  type MapPosition,
  type MapViewport,
} from "./map-viewport.ts";
import { BRAND_COLOR } from "./pictures.ts";

// A server need not have any font installed.
const FONT_PATH = createRequire(import.meta.url).resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf");
const FONT = "DejaVu Sans 13";
const TEXT_COLOR = "#4A3B45";
const GRID_COLOR = "#D9CDD4";
const MAX_CAPTION_LENGTH = 300;
const MAX_CAPTION_WIDTH_PIXELS = 760;
const CAPTION_PADDING_PIXELS = 5;
const MAX_SCALE_BAR_PIXELS = 160;
const SCALE_BAR_ORIGIN: Point = [16, MAP_HEIGHT_PIXELS - 14];
const MAX_GRID_SPACING_PIXELS = 280;
const PIN_PATH = "M0 0C-5-12-16-20-16-32a16 16 0 0 1 32 0C16-20 5-12 0 0z";

/** The largest of 1, 2 and 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return ([5, 2].find((factor) => factor * power <= value) ?? 1) * power;
}

function createSvgOverlay(elements: string[]): OverlayOptions {
  const size = `width="${MAP_WIDTH_PIXELS}" height="${MAP_HEIGHT_PIXELS}"`;
  return { input: Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements.join("")}</svg>`) };
}

async function renderText(text: string): Promise<{ input: Buffer; width: number; height: number }> {
  const markup = `<span foreground="${TEXT_COLOR}">${escapeHtml(text.replace(/\p{Cc}/gu, " "))}</span>`;
  const options = { font: FONT, fontfile: FONT_PATH, width: MAX_CAPTION_WIDTH_PIXELS, rgba: true };
  const { data, info } = await sharp({ text: { text: markup, wrap: "word-char", ...options } })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, width: info.width, height: info.height };
}

async function drawText(text: string, [left, top]: Point): Promise<OverlayOptions> {
  return { input: (await renderText(text)).input, left: Math.round(left), top: Math.round(top) };
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

function formatDegrees(degrees: number, positiveSuffix: string, negativeSuffix: string): string {
  return `${Number(Math.abs(degrees).toFixed(5))}°${degrees < 0 ? negativeSuffix : positiveSuffix}`;
}

/** Labelled lines of latitude and longitude, for a map with no base layer. */
export async function drawGraticule(viewport: MapViewport): Promise<OverlayOptions[]> {
  const northWest = unprojectPixel(viewport, [0, 0]);
  const southEast = unprojectPixel(viewport, [MAP_WIDTH_PIXELS, MAP_HEIGHT_PIXELS]);
  const lonStep = roundDownToStep(
    ((southEast.lon - northWest.lon) * MAX_GRID_SPACING_PIXELS) / MAP_WIDTH_PIXELS,
  );
  const latStep = roundDownToStep(
    ((northWest.lat - southEast.lat) * MAX_GRID_SPACING_PIXELS) / MAP_HEIGHT_PIXELS,
  );
  const lines: string[] = [];
  const labels: Promise<OverlayOptions>[] = [];
  for (const lon of listMultiples(lonStep, Math.max(-180, northWest.lon), Math.min(180, southEast.lon))) {
    const [x] = projectPosition(viewport, { lat: 0, lon });
    lines.push(`M${x} 0V${MAP_HEIGHT_PIXELS}`);
    if (x < MAP_WIDTH_PIXELS - 90) labels.push(drawText(formatDegrees(lon, "E", "W"), [x + 6, 8]));
  }
  for (const lat of listMultiples(latStep, southEast.lat, northWest.lat)) {
    const [, y] = projectPosition(viewport, { lat, lon: 0 });
    lines.push(`M0 ${y}H${MAP_WIDTH_PIXELS}`);
    const isClearOfEdges = y > 50 && y < MAP_HEIGHT_PIXELS - 50;
    if (isClearOfEdges) labels.push(drawText(formatDegrees(lat, "N", "S"), [10, y - 16]));
  }
  return [
    createSvgOverlay([`<path d="${lines.join("")}" stroke="${GRID_COLOR}"/>`]),
    ...(await Promise.all(labels)),
  ];
}

/** A pin for one position, and dots for several. */
export function drawMarkers(viewport: MapViewport, positions: MapPosition[]): OverlayOptions {
  const style = `fill="${BRAND_COLOR}" stroke="white"`;
  const markers = positions.map((position) => {
    const [x, y] = projectPosition(viewport, position);
    if (positions.length > 1) return `<circle cx="${x}" cy="${y}" r="5.5" ${style} stroke-width="1.5"/>`;
    return `<g transform="translate(${x} ${y})">
      <path d="${PIN_PATH}" ${style} stroke-width="2.5"/><circle cy="-32" r="6" fill="white"/>
    </g>`;
  });
  return createSvgOverlay(markers);
}

/** The scale is that of the map's centre. */
export async function drawScaleBar(viewport: MapViewport): Promise<OverlayOptions[]> {
  const { lat } = unprojectPixel(viewport, [0, MAP_HEIGHT_PIXELS / 2]);
  const metresPerPixel = getResolution(viewport.zoom) * Math.cos((lat * Math.PI) / 180);
  const metres = roundDownToStep(metresPerPixel * MAX_SCALE_BAR_PIXELS);
  const width = metres / metresPerPixel;
  const [x, y] = SCALE_BAR_ORIGIN;
  const bar = createSvgOverlay([
    `<rect x="${x - 7}" y="${y - 22}" width="${width + 14}" height="28" rx="4" fill="white" opacity="0.85"/>`,
    `<path d="M${x} ${y - 7}v7h${width}v-7" fill="none" stroke="${TEXT_COLOR}" stroke-width="1.5"/>`,
  ]);
  return [bar, await drawText(metres < 1000 ? `${metres} m` : `${metres / 1000} km`, [x + 8, y - 16])];
}

/** In the bottom right corner. */
export async function drawCaption(text: string): Promise<OverlayOptions[]> {
  const { input, width, height } = await renderText(text.slice(0, MAX_CAPTION_LENGTH));
  const left = MAP_WIDTH_PIXELS - width - 2 * CAPTION_PADDING_PIXELS;
  const top = MAP_HEIGHT_PIXELS - height - 2 * CAPTION_PADDING_PIXELS;
  return [
    createSvgOverlay([
      `<rect x="${left}" y="${top}" width="100%" height="100%" fill="white" opacity="0.85"/>`,
    ]),
    { input, left: left + CAPTION_PADDING_PIXELS, top: top + CAPTION_PADDING_PIXELS },
  ];
}

export function drawFrame(): OverlayOptions {
  return createSvgOverlay([
    `<rect width="100%" height="100%" fill="none" stroke="${GRID_COLOR}" stroke-width="3"/>`,
  ]);
}

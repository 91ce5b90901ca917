import escapeHtml from "escape-html";
import sharp, { type Sharp } from "sharp";
import { intersectsBounds, type Feature } from "./features";
import type { Pixel, Viewport } from "./viewport";

// Debian's Chromium always brings one of the families that `sans-serif` resolves to.
const FONT_FAMILY = "Liberation Sans, Arial, sans-serif";

/** SVG presentation attributes. */
export type Style = Record<string, string | number>;

function formatAttributes(style: Style): string {
  return Object.entries(style)
    .map(([name, value]) => `${name}="${value}"`)
    .join(" ");
}

function formatPixel({ x, y }: Pixel): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Draws the lines and polygons that are in `viewport` as one path element. */
export function drawFeatures(viewport: Viewport, features: Feature[], style: Style): string {
  const pathData = features
    .filter(({ bounds }) => intersectsBounds(bounds, viewport.bounds))
    .flatMap(({ paths }) => paths)
    .map((path) => `M${path.map(viewport.projectToPixel).map(formatPixel).join(" ")}`)
    .join("");
  return pathData && `<path d="${pathData}" ${formatAttributes(style)}/>`;
}

/** Draws `text` centred on `center`, over a halo. */
export function drawText(text: string, center: Pixel, angleDegrees: number, style: Style): string {
  const transform = `translate(${formatPixel(center)}) rotate(${angleDegrees.toFixed(1)})`;
  const halo = { stroke: "#fff", "stroke-opacity": 0.85, "stroke-width": 2.5, "paint-order": "stroke" };
  const attributes = formatAttributes({
    transform,
    dy: "0.35em",
    "text-anchor": "middle",
    ...halo,
    ...style,
  });
  return `<text ${attributes}>${escapeHtml(text)}</text>`;
}

export function rasterizeElements({ widthPx, heightPx }: Viewport, elements: string[]): Sharp {
  const attributes = formatAttributes({
    xmlns: "http://www.w3.org/2000/svg",
    width: widthPx,
    height: heightPx,
    fill: "none",
    "stroke-linejoin": "round",
    "font-family": FONT_FAMILY,
  });
  return sharp(Buffer.from(`<svg ${attributes}>${elements.join("")}</svg>`));
}

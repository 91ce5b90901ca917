import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { brandColors } from "@/constants/color-schemes";

const CANVAS_SIZE_PX = 1024;

const ICONS = [
  { fileName: "icon.png", markSizePx: 640, hasBackground: true },
  // Android masks an adaptive icon to the middle 61% of its canvas.
  { fileName: "adaptive-icon-foreground.png", markSizePx: 460, hasBackground: false },
  { fileName: "adaptive-icon-background.png", markSizePx: 0, hasBackground: true },
  { fileName: "splash-icon.png", markSizePx: 720, hasBackground: false },
];

function buildIconSvg(logoSvg: string, { markSizePx, hasBackground }: (typeof ICONS)[number]): string {
  const [startColor, endColor] = brandColors.gradient;
  const offsetPx = (CANVAS_SIZE_PX - markSizePx) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE_PX}" height="${CANVAS_SIZE_PX}">
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${hasBackground ? "url(#brand)" : "none"}"/>
    <svg x="${offsetPx}" y="${offsetPx}" width="${markSizePx}" height="${markSizePx}" color="${brandColors.onBrand}">
      ${logoSvg}
    </svg>
  </svg>`;
}

async function main(): Promise<void> {
  const logoSvg = await readFile("assets/logo.svg", "utf8");
  for (const icon of ICONS) {
    const image = sharp(Buffer.from(buildIconSvg(logoSvg, icon)));
    // The App Store refuses an icon that has an alpha channel.
    await image.flatten(icon.hasBackground).toFile(`assets/images/${icon.fileName}`);
  }
}

void main();

import sharp from "sharp";
import type { ReportImage } from "../placeholders/template-tree.ts";

/** About 200 dpi. */
const PIXELS_PER_CENTIMETRE = 80;
const MAX_SIDE_PIXELS = 2_000;
const MAX_INPUT_PIXEL_COUNT = 120_000_000;
const JPEG_QUALITY = 82;

const BAR_WIDTH_PIXELS = 600;
const BAR_HEIGHT_PIXELS = 28;
const BAR_TRACK_COLOR = "#F3EAEF";

export const BRAND_COLOR = "#B8147C";

/** Turns a photo or signature upright, and fits it in a square of `sizeCm`. Its metadata is dropped. */
export async function preparePicture(
  content: Buffer,
  isLineArt: boolean,
  sizeCm: number,
  description: string,
): Promise<ReportImage> {
  const sidePixels = Math.min(MAX_SIDE_PIXELS, Math.round(sizeCm * PIXELS_PER_CENTIMETRE));
  const picture = sharp(content, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: "error" })
    .autoOrient()
    .resize(sidePixels, sidePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" });
  const encodedPicture = isLineArt ? picture.png() : picture.jpeg({ quality: JPEG_QUALITY });
  const { data, info } = await encodedPicture.toBuffer({ resolveWithObject: true });
  const centimetresPerPixel = sizeCm / Math.max(info.width, info.height);
  return {
    content: data,
    mediaType: isLineArt ? "image/png" : "image/jpeg",
    widthCm: info.width * centimetresPerPixel,
    heightCm: info.height * centimetresPerPixel,
    description,
  };
}

/** `share` is from 0 to 1. */
export async function drawBar(share: number, widthCm: number, description: string): Promise<ReportImage> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${BAR_WIDTH_PIXELS}" height="${BAR_HEIGHT_PIXELS}">
    <rect width="100%" height="100%" rx="5" fill="${BAR_TRACK_COLOR}"/>
    <rect width="${Math.ceil(share * BAR_WIDTH_PIXELS)}" height="100%" rx="5" fill="${BRAND_COLOR}"/>
  </svg>`;
  return {
    content: await sharp(Buffer.from(svg)).png().toBuffer(),
    mediaType: "image/png",
    widthCm,
    heightCm: (widthCm * BAR_HEIGHT_PIXELS) / BAR_WIDTH_PIXELS,
    description,
  };
}

import { fileTypeFromBuffer } from "file-type";
import sharp, { type Sharp } from "sharp";
import type { EncodedImage } from "../../http/file-route.ts";
import { createSourceError } from "../layers/source-errors.ts";
import { TILE_SIZE_PIXELS } from "./tile-grid.ts";

export const CHANNEL_COUNT = 4;
export const MAX_SOURCE_PIXEL_COUNT = 2048 * 2048;
/** A tile's uncompressed size. A larger file carries more than its pixels, and phones would store it all. */
const MAX_UNCHANGED_TILE_BYTES = TILE_SIZE_PIXELS * TILE_SIZE_PIXELS * CHANNEL_COUNT;
const SERVED_MEDIA_TYPES = ["image/png", "image/jpeg"];
const DECODED_MEDIA_TYPES = [...SERVED_MEDIA_TYPES, "image/webp", "image/gif", "image/avif", "image/tiff"];

/** Judges by the bytes, since WMS and ArcGIS send errors with status 200 and any content type. */
async function getRasterMediaType(content: Buffer): Promise<string> {
  const mediaType = (await fileTypeFromBuffer(content))?.mime;
  if (mediaType === undefined || !DECODED_MEDIA_TYPES.includes(mediaType)) {
    throw createSourceError("answered with something other than a raster image", {
      reason: "source_not_image",
    });
  }
  return mediaType;
}

function openImage(content: Buffer): Sharp {
  return sharp(content, { limitInputPixels: MAX_SOURCE_PIXEL_COUNT, failOn: "error" });
}

function rejectUndecodableImage(): never {
  throw createSourceError(
    `answered with an image that is damaged or exceeds ${MAX_SOURCE_PIXEL_COUNT} pixels`,
    { reason: "source_unreadable" },
  );
}

/** Returns a source's image as RGBA pixels, resized if it is not `width` by `height`. */
export async function decodePixels(content: Buffer, width: number, height: number): Promise<Buffer> {
  await getRasterMediaType(content);
  return openImage(content)
    .resize(width, height, { fit: "fill" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(rejectUndecodableImage);
}

/** Encodes one tile's RGBA pixels. */
export async function encodeTile(pixels: Buffer): Promise<EncodedImage> {
  const raw = { width: TILE_SIZE_PIXELS, height: TILE_SIZE_PIXELS, channels: CHANNEL_COUNT } as const;
  return { mediaType: "image/png", content: await sharp(pixels, { raw }).png().toBuffer() };
}

/** Returns a source's Web Mercator tile unchanged if it is a whole PNG or JPEG of the right size. */
export async function normalizeTile(content: Buffer): Promise<EncodedImage> {
  const mediaType = await getRasterMediaType(content);
  const pixels = await decodePixels(content, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  const { width, height } = await openImage(content).metadata();
  const hasTileSize =
    width === TILE_SIZE_PIXELS && height === TILE_SIZE_PIXELS && content.length <= MAX_UNCHANGED_TILE_BYTES;
  if (hasTileSize && SERVED_MEDIA_TYPES.includes(mediaType)) return { mediaType, content };
  if (mediaType !== "image/jpeg") return encodeTile(pixels);
  // A photograph is several times larger as a PNG.
  const resizedImage = openImage(content).resize(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS, { fit: "fill" });
  return { mediaType, content: await resizedImage.jpeg().toBuffer() };
}

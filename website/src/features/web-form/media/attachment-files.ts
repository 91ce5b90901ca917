import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { v4 as createUuid } from "uuid";
import type { Attachment } from "../state/form-store";

const MAX_PHOTO_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

export function createAttachment(bytes: Uint8Array<ArrayBuffer>, mime: string): Attachment {
  return { id: createUuid(), bytes, mime, sizeBytes: bytes.length, sha256: bytesToHex(sha256(bytes)) };
}

export async function readAttachment(blob: Blob): Promise<Attachment> {
  return createAttachment(new Uint8Array(await blob.arrayBuffer()), blob.type);
}

export function getDrawingContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext("2d");
  if (!context) throw new Error(`a canvas of ${canvas.width} by ${canvas.height} px has no 2d context`);
  return context;
}

/** An upright JPEG of at most MAX_PHOTO_EDGE_PX, without the original's metadata. Rejects for a non-image. */
export async function scalePhoto(file: Blob): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height), 1);
  const canvas = document.createElement("canvas");
  canvas.width = Math.max(Math.round(image.width * scale), 1);
  canvas.height = Math.max(Math.round(image.height * scale), 1);

  const context = getDrawingContext(canvas);
  // JPEG would make transparent pixels black.
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();

  const photo = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", JPEG_QUALITY),
  );
  if (!photo) throw new Error(`encoding a photo of ${canvas.width} by ${canvas.height} px failed`);
  return photo;
}

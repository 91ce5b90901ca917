import { randomBytes } from "node:crypto";

// Each file has its format's real leading bytes and then random ones: the server decodes nothing.

const DEFAULT_SIZE_BYTES = 20_000;

/** `header` has one character for each byte. */
export function buildFileContent(header: string, sizeBytes = DEFAULT_SIZE_BYTES): Buffer {
  return Buffer.concat([Buffer.from(header, "latin1"), randomBytes(sizeBytes)], sizeBytes);
}

export function buildMp4Header(brand: string): string {
  return `\0\0\0\x18ftyp${brand}\0\0\0\0isom${brand}`;
}

const PNG_IMAGE_HEADER = `\x89PNG\r\n\x1a\n\0\0\0\rIHDR${"\0".repeat(17)}`;

export const JPEG_HEADER = "\xff\xd8\xff\xe0\0\x10JFIF\0";
export const PNG_HEADER = `${PNG_IMAGE_HEADER}\0\0\x10\0IDAT`;
export const PNG_WITH_COLOR_PROFILE_HEADER = `${PNG_IMAGE_HEADER}\0\0\x40\0iCCP`;
export const WEBP_HEADER = "RIFF\0\0\0\0WEBPVP8 ";
export const WEBM_HEADER = "\x1a\x45\xdf\xa3\x87\x42\x82\x84webm";
export const OPUS_HEADER = `OggS${"\0".repeat(24)}OpusHead`;
export const VORBIS_HEADER = `OggS${"\0".repeat(24)}\x01vorbis`;
export const MP3_HEADER = `\xff\xfb\x90\0${"\0".repeat(600)}`;
export const WAV_HEADER = "RIFF\0\0\0\0WAVEfmt ";

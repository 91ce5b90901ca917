import type { AttachmentKind } from "@cairnfield/form-engine";

/** The server detects `mime` in any file that starts with `magicBytes`. */
export const FILE_FORMATS: Record<AttachmentKind, { mime: string; magicBytes: Buffer }> = {
  photo: { mime: "image/jpeg", magicBytes: Buffer.from("\xff\xd8\xff\xe0", "latin1") },
  audio: { mime: "audio/mp4", magicBytes: Buffer.from("\0\0\0\x10ftypM4A \0\0\0\0", "latin1") },
  signature: {
    mime: "image/png",
    magicBytes: Buffer.from(`\x89PNG\r\n\x1a\n\0\0\0\rIHDR${"\0".repeat(17)}\0\0\0\x01IDAT`, "latin1"),
  },
};

import type { ExportContext } from "../export-writer.ts";

export function writeShapefile(_context: ExportContext): Promise<void> {
  return Promise.reject(new Error("writeShapefile is not implemented"));
}

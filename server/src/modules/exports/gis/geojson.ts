import type { ExportContext } from "../export-writer.ts";

export function writeGeoJson(_context: ExportContext): Promise<void> {
  return Promise.reject(new Error("writeGeoJson is not implemented"));
}

import type { ExportContext } from "../export-writer.ts";

export function writeGeoPackage(_context: ExportContext): Promise<void> {
  return Promise.reject(new Error("writeGeoPackage is not implemented"));
}

import type { ExportContext } from "../export-writer.ts";

export function writeFileGeodatabase(_context: ExportContext): Promise<void> {
  return Promise.reject(new Error("writeFileGeodatabase is not implemented"));
}

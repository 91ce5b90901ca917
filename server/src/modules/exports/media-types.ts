import { extname } from "node:path";

export const XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
export const WORD_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";

const MIMES_BY_EXTENSION = new Map([
  [".csv", "text/csv; charset=utf-8"],
  [".xlsx", XLSX_MIME],
  [".docx", WORD_MIME],
  [".gpkg", "application/geopackage+sqlite3"],
  [".geojson", "application/geo+json"],
  [".zip", "application/zip"],
]);

export function getFileMime(fileName: string): string {
  return MIMES_BY_EXTENSION.get(extname(fileName)) ?? "application/octet-stream";
}

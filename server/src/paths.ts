import { extname } from "node:path";
import { fileURLToPath } from "node:url";

// These resolve from both src/ and the bundle in dist/, so this file stays at the top of src/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
export const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL("../media", import.meta.url));
export const DEFAULT_WEBSITE_DIRECTORY = fileURLToPath(new URL("../dist/website", import.meta.url));
export const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
export const WORKER_ENTRY_PATH = fileURLToPath(new URL(`worker${extname(import.meta.url)}`, import.meta.url));
export const EXPORT_WORKER_ENTRY_PATH = fileURLToPath(
  new URL(`export-worker${extname(import.meta.url)}`, import.meta.url),
);

import { fileURLToPath } from "node:url";

// Resolves from both src/ and the bundle in dist/, so this file stays at the top of src/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));

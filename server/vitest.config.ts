import { defineConfig } from "vitest/config";

export default defineConfig({
  // Makes the linked form engine import this package's zod instead of a second copy.
  resolve: { preserveSymlinks: true },
  test: {
    include: ["test/**/*.test.ts"],
    exclude: ["test/interop/**"],
    server: { deps: { inline: ["@cairnfield/form-engine"] } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

import { defineConfig } from "vitest/config";
import baseConfig from "./vitest.config.ts";

// These tests run GDAL, LibreOffice and rclone, which `npm test` must not need.
export default defineConfig({
  ...baseConfig,
  test: { ...baseConfig.test, include: ["test/interop/**/*.test.ts"], exclude: [], testTimeout: 180_000 },
});

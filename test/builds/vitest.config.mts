import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/builds/*.test.ts"],
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    testTimeout: 120_000,
    // The hooks run Expo's CLI. A bundle export with an empty cache takes minutes of processor time.
    hookTimeout: 1_800_000,
  },
});

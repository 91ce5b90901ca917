import { defineConfig } from "vitest/config";

// The tests at the engine's limits take seconds on a busy CI machine.
export default defineConfig({ test: { testTimeout: 60_000 } });

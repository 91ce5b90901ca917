import { resolve } from "node:path";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": resolve(import.meta.dirname, "../..") } },
  test: {
    include: ["test/contract/*.test.ts"],
    // One worker runs all of a project's files, so each server starts once, within the first test's timeout.
    isolate: false,
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: "fake",
          provide: { serverKind: "fake" },
          include: ["dev/fake-{server,tile-source}/*.test.ts"],
        },
      },
      { extends: true, test: { name: "real", provide: { serverKind: "real" }, include: ["dev/*.test.ts"] } },
    ],
  },
});

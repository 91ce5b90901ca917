import { resolve } from "node:path";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": resolve(import.meta.dirname, "../..") } },
  plugins: [
    {
      name: "inline-sql-migrations",
      transform: (source, path) =>
        path.endsWith(".sql") ? `export default ${JSON.stringify(source)}` : null,
    },
  ],
  test: {
    include: ["test/simulation/*.test.ts"],
    // A seed spends half of its time waiting for the server.
    maxConcurrency: 4,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

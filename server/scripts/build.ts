import { build } from "esbuild";
import packageManifest from "../package.json" with { type: "json" };

// The engine is TypeScript source outside this directory, so it is the one bundled dependency.
const BUNDLED_PACKAGE_NAME = "@cairnfield/form-engine";

await build({
  entryPoints: ["src/main.ts", "src/worker.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  preserveSymlinks: true,
  // Otherwise esbuild also reads the root's tsconfig.json, which needs the root's packages.
  tsconfig: "tsconfig.json",
  external: Object.keys(packageManifest.dependencies).filter((name) => name !== BUNDLED_PACKAGE_NAME),
  logLevel: "info",
});

import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import packageManifest from "../package.json" with { type: "json" };
import { CommandError, runCommand } from "../src/cli/command.ts";
import { DEFAULT_WEBSITE_DIRECTORY, SERVER_DIRECTORY } from "../src/paths.ts";

// The engine is TypeScript source outside this directory, so it is the one bundled dependency.
const BUNDLED_PACKAGE_NAME = "@cairnfield/form-engine";
const ROOT_DIRECTORY = join(SERVER_DIRECTORY, "..");

function buildWebsite(): void {
  if (!existsSync(join(ROOT_DIRECTORY, "node_modules"))) {
    throw new CommandError(
      "The website's packages are missing. Run npm ci in the repository's root, or set WEBSITE_DIRECTORY to a build of it.",
    );
  }
  const viteOptions = ["--outDir", DEFAULT_WEBSITE_DIRECTORY, "--emptyOutDir"];
  execFileSync("npm", ["run", "--silent", "build", "--workspace", "website", "--", ...viteOptions], {
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
  });
}

async function buildServer(): Promise<void> {
  await build({
    entryPoints: ["src/main.ts", "src/worker.ts", "src/export-worker.ts"],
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
}

await runCommand(async () => {
  if (!process.env.WEBSITE_DIRECTORY) buildWebsite();
  await buildServer();
});

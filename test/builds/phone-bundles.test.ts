import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { beforeAll, describe, expect, test } from "vitest";

const OUTPUT_DIRECTORY = "dist";
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test|e2e|bench)\//;
// The Hermes compiler for Linux is built for x86-64 only.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function readOutputFile(path: string) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8"));
}

/** The project's own modules in the bundle, by its source map. */
function listProjectModules(platform: string): string[] {
  const { bundle } = readOutputFile("metadata.json").fileMetadata[platform];
  const { sources } = readOutputFile(`${bundle}.map`);
  return sources.filter((path: string) => !path.includes("node_modules/"));
}

beforeAll(async () => {
  const options = ["--source-maps", ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"])];
  // Vitest sets NODE_ENV to "test", which Expo's CLI would keep.
  await promisify(execFile)("npm", ["run", "export:bundles", "--", ...options], {
    env: { ...process.env, NODE_ENV: "production" },
  });
});

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  test("holds the phone's entry point", () => {
    expect(listProjectModules(platform)).toContain("/index.ts");
  });

  test("holds no development or test file", () => {
    const modulePaths = listProjectModules(platform);

    expect(modulePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))).toEqual([]);
  });
});

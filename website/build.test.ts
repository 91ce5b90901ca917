import { relative } from "node:path";
import { build, type Rolldown } from "vite";
import { beforeAll, expect, test, vi } from "vitest";

const BUILD_TIMEOUT_MS = 600_000;
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test|e2e|bench)\/|\.test\./;

let projectPaths: string[];

beforeAll(async () => {
  // Vitest sets NODE_ENV to "test", with which Vite would build for development.
  vi.stubEnv("NODE_ENV", "production");
  const { output } = (await build({ logLevel: "error", build: { write: false } })) as Rolldown.RolldownOutput;
  projectPaths = output
    .flatMap((file) => (file.type === "chunk" ? file.moduleIds : file.originalFileNames))
    .filter((path) => !path.includes("node_modules/"))
    .map((path) => relative(".", path));
}, BUILD_TIMEOUT_MS);

test("the build holds both pages", () => {
  expect(projectPaths).toEqual(expect.arrayContaining(["index.html", "form.html"]));
});

test("the build holds no development or test file", () => {
  expect(projectPaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))).toEqual([]);
});

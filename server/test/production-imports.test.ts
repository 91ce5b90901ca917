import { build } from "esbuild";
import { expect, test } from "vitest";

test("no production entry point imports a development or test file", async () => {
  const { metafile } = await build({
    entryPoints: ["src/*.ts", "src/cli/*.ts"],
    outdir: "dist",
    write: false,
    bundle: true,
    format: "esm",
    platform: "node",
    packages: "external",
    tsconfig: "tsconfig.json",
    metafile: true,
  });

  const topLevelNames = new Set(Object.keys(metafile.inputs).map((path) => path.split("/")[0]));
  expect(topLevelNames).toEqual(new Set(["src", "package.json"]));
});

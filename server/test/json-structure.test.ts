import { expect, test } from "vitest";
import { JsonStructureScanner } from "../src/http/json-structure.ts";
import { BYTES_PER_MEGABYTE } from "../src/units.ts";
import { buildNestedArrays } from "./support/dense-json.ts";

function scanChunks(chunks: string[], maxBodyBytes = BYTES_PER_MEGABYTE): void {
  const scanner = new JsonStructureScanner(maxBodyBytes);
  for (const chunk of chunks) scanner.scanChunk(Buffer.from(chunk));
}

function buildArray(length: number, element: unknown = 0): string {
  return JSON.stringify(Array(length).fill(element));
}

const LIMITS = [
  { name: "nesting depth", limit: 64, buildJson: (depth: number) => buildNestedArrays(2 * depth) },
  { name: "array length in 1 MB", limit: 87_381, buildJson: (length: number) => buildArray(length) },
  {
    name: "key count",
    limit: 10_000,
    buildJson: (count: number) => JSON.stringify({ ...Array(count).fill([1, 2]) }),
  },
  { name: "container count in 1 MB", limit: 87_381, buildJson: (count: number) => buildArray(count - 1, {}) },
];

test.for(LIMITS)("accepts a $name of $limit", ({ limit, buildJson }) => {
  expect(() => scanChunks([buildJson(limit)])).not.toThrow();
});

test.for(LIMITS)("refuses a $name past $limit and names the limit", ({ limit, buildJson }) => {
  expect(() => scanChunks([buildJson(limit + 1)])).toThrow(`${limit}`);
});

test("ignores brackets after an escaped quote that spans two chunks", () => {
  expect(() => scanChunks(['"\\', `"${"[".repeat(100)}"`])).not.toThrow();
});

test("counts brackets after a string that ends in an escaped backslash", () => {
  expect(() => scanChunks([`["\\\\",${"[".repeat(100)}`])).toThrow("MAX_JSON_DEPTH");
});

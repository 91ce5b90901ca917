import { expect, test } from "vitest";
import type { Schemas } from "~/api/client";
import { listFrequencyRows, listNumberBins } from "./summary-text";

function buildFrequencies(counts: number[], overrides = {}): Schemas["FrequencySummary"] {
  const items = counts.map((count, index) => ({ value: `v${index}`, label: `Choice ${index}`, count }));
  const distinctCount = counts.filter((count) => count > 0).length;
  return { kind: "frequencies", answeredCount: 100, items, otherCount: 0, distinctCount, ...overrides };
}

test("the last row sums the choices that do not fit and those that the server left out", () => {
  const rows = listFrequencyRows(buildFrequencies([9, 5, 3, 2], { otherCount: 7, distinctCount: 10 }), 3);

  expect(rows.at(-1)).toEqual({ label: "8 more", count: 12 });
});

test("unchosen choices that do not fit get no row", () => {
  const rows = listFrequencyRows(buildFrequencies([9, 5, 0, 0]), 3);

  expect(rows.map(({ label }) => label)).toEqual(["Choice 0", "Choice 1", "Choice 2"]);
});

test.each([
  { isWhole: true, min: 10, max: 15, before: 20, expectedLabel: "10 to 19" },
  { isWhole: false, min: 10.5, max: 15, before: 20, expectedLabel: "10 to under 20" },
  { isWhole: true, min: 10, max: 12, before: 11, expectedLabel: "10" },
  { isWhole: false, min: 10.25, max: 10.25, before: 11, expectedLabel: "10.25" },
])("a bin is labelled $expectedLabel", ({ before, expectedLabel, ...range }) => {
  const bins = [{ from: 10, before, count: 2 }];

  const [bin] = listNumberBins({ kind: "numbers", answeredCount: 2, median: 11, mean: 11, bins, ...range });

  expect(bin?.label).toBe(expectedLabel);
});

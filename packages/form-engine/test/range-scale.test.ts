import { expect, test } from "vitest";

import { getRangeScale } from "../src/index.ts";
import { buildQuestion } from "./builders.ts";

function createScale(start: number, end: number, step: number) {
  return getRangeScale(buildQuestion("level", "range", { range: { start, end, step } }));
}

test.each([
  [0, 0.3, 0.1, [0, 0.1, 0.2, 0.3]],
  [-0.2, 0.1, 0.1, [-0.2, -0.1, 0, 0.1]],
  [3, 1, 1, [3, 2, 1]],
  [1, 10, 4, [1, 5, 9]],
])("the range from %d to %d by %d offers %j", (start, end, step, expectedValues) => {
  const { valueCount, getValue } = createScale(start, end, step);

  expect(Array.from({ length: valueCount }, (_, index) => getValue(index))).toEqual(expectedValues);
});

test.each([
  [6, 1],
  [-50, 0],
  [50, 2],
])("the index nearest to %d is %d", (value, expectedIndex) => {
  expect(createScale(1, 10, 4).findNearestIndex(value)).toBe(expectedIndex);
});

import { expect, test } from "vitest";
import { formatShare } from "./number-text";

test.each([
  { count: 0, expected: "0%" },
  { count: 1, expected: "<1%" },
  { count: 999, expected: ">99%" },
  { count: 1000, expected: "100%" },
])("$count of 1,000 is $expected", ({ count, expected }) => {
  expect(formatShare(count, 1000)).toBe(expected);
});

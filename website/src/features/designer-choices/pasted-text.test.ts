import { expect, test } from "vitest";
import { guessHasColumns } from "./pasted-text";

test.each([
  ["Yes, always\nNo, never", false],
  ["1,000\n2,000", false],
  ["oak,Oak\nash,Ash", true],
  ["Value, Label\nA, Oak", true],
  ["Oak\tRoble", true],
])("guesses whether the pasted text %j has columns", (text, expectedResult) => {
  expect(guessHasColumns(text)).toBe(expectedResult);
});

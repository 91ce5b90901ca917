import { expect, test } from "vitest";
import { getRowLayout } from "./row-layout";

test.each([
  { linkCount: 0, tableWidthRem: 10, isStacked: false },
  { linkCount: 1, tableWidthRem: 30, isStacked: false },
  { linkCount: 1, tableWidthRem: 18, isStacked: true },
  { linkCount: 2, tableWidthRem: 30, isStacked: true },
  { linkCount: 1, tableWidthRem: 0, isStacked: false },
])(
  "$linkCount links in $tableWidthRem rem: isStacked is $isStacked",
  ({ linkCount, tableWidthRem, isStacked }) => {
    expect(getRowLayout(linkCount, tableWidthRem).isStacked).toBe(isStacked);
  },
);

test("a stacked row is taller when its cells need another line", () => {
  expect(getRowLayout(2, 18).heightRem).toBeGreaterThan(getRowLayout(1, 18).heightRem);
});

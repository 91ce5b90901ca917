import { expect, test } from "vitest";
import { getDefaultUnit, groupDays } from "./timeline";

// Saturday to Tuesday, across the end of a month.
const DAYS = [
  { date: "2020-02-29", count: 1 },
  { date: "2020-03-01", count: 2 },
  { date: "2020-03-02", count: 4 },
  { date: "2020-03-03", count: 8 },
];

test("a week starts on Monday, and names only the days that it covers", () => {
  expect(groupDays(DAYS, "week")).toMatchObject([
    { label: "29 Feb 2020 – 1 Mar 2020", count: 3 },
    { label: "2 Mar 2020 – 3 Mar 2020", count: 12 },
  ]);
});

test("a month sums its days", () => {
  expect(groupDays(DAYS, "month")).toMatchObject([
    { label: "February 2020", count: 1 },
    { label: "March 2020", count: 14 },
  ]);
});

test.each([
  { dayCount: 90, expectedUnit: "day" },
  { dayCount: 365, expectedUnit: "week" },
  { dayCount: 1000, expectedUnit: "month" },
])("$dayCount days are shown by $expectedUnit at first", ({ dayCount, expectedUnit }) => {
  expect(getDefaultUnit(dayCount)).toBe(expectedUnit);
});

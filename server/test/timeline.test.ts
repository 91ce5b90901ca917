import { expect, test } from "vitest";
import { trimEmptyDays } from "../src/modules/dashboards/timeline.ts";

/** 100 days, whose `date` is their index. */
function buildDays(activeIndexes: number[]): { date: string; count: number }[] {
  return Array.from({ length: 100 }, (_, index) => ({
    date: String(index),
    count: activeIndexes.includes(index) ? 1 : 0,
  }));
}

test.for([
  { title: "starts at the first response", activeIndexes: [40, 90], filter: {}, expected: ["40", "99"] },
  { title: "keeps at least 14 days", activeIndexes: [99], filter: {}, expected: ["86", "99"] },
  {
    title: "ends at the last response after 30 empty days",
    activeIndexes: [10, 50],
    filter: {},
    expected: ["10", "50"],
  },
  {
    title: "keeps a period that the filter names",
    activeIndexes: [50],
    filter: { from: "2026-01-01T00:00:00Z" },
    expected: ["0", "99"],
  },
])("the timeline $title", ({ activeIndexes, filter, expected }) => {
  const days = trimEmptyDays(buildDays(activeIndexes), filter);

  expect([days[0].date, days.at(-1)?.date]).toEqual(expected);
});

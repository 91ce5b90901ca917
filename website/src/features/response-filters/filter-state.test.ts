import { afterEach, expect, test, vi } from "vitest";
import {
  buildResponseFilter,
  parseFilterState,
  serializeFilterState,
  type FilterState,
} from "./filter-state";

afterEach(() => {
  vi.unstubAllEnvs();
});

test("a state is equal after serializing and parsing", () => {
  const state: FilterState = {
    period: { dayCount: 7 },
    userIds: [null],
    search: "شجرة & 🌳",
    answers: [{ questionName: "girth", operator: "at_least", value: -1.5 }],
  };

  expect(parseFilterState(serializeFilterState(state) ?? null)).toEqual(state);
});

test.each(['{"search":"oa', '{"versions":"1"}', "null"])("the parameter %s gives no filter", (parameter) => {
  expect(parseFilterState(parameter)).toEqual({});
});

test("a state with an empty search and no conditions has no parameter", () => {
  expect(serializeFilterState({ search: "", answers: [], area: undefined })).toBeUndefined();
});

test("the last 7 days start at local midnight 6 days ago", () => {
  vi.stubEnv("TZ", "Pacific/Auckland");

  const filter = buildResponseFilter({ period: { dayCount: 7 } }, new Date("2026-06-10T13:00:00Z"));

  expect(filter).toEqual({ from: "2026-06-04T12:00:00.000Z" });
});

test("a range includes the whole of a last day on which the clocks change", () => {
  vi.stubEnv("TZ", "Europe/London");

  const filter = buildResponseFilter(
    { period: { firstDay: "2026-03-28", lastDay: "2026-03-29" } },
    new Date(),
  );

  expect(filter).toEqual({ from: "2026-03-28T00:00:00.000Z", before: "2026-03-29T23:00:00.000Z" });
});

import { afterEach, expect, test, vi } from "vitest";
import { parseDate } from "../src/utils/calendar.ts";

/** Parses as Hermes does: a field that is out of range carries into the next one. */
class HermesDate extends Date {
  constructor(text: string) {
    const [year, month, day] = text.slice(0, "YYYY-MM-DD".length).split("-").map(Number);
    super(Date.UTC(year, month - 1, day));
  }
}

afterEach(() => vi.unstubAllGlobals());

test.each(["2024-13-01", "2024-00-15", "2024-12-32", "2024-01-00", "2023-02-29"])(
  "refuses %s with Hermes's date parser",
  (text) => {
    vi.stubGlobal("Date", HermesDate);

    expect(parseDate(text)).toBeUndefined();
  },
);

test("accepts a calendar date with Hermes's date parser", () => {
  vi.stubGlobal("Date", HermesDate);

  expect(parseDate("2024-12-31")).toBe(Date.UTC(2024, 11, 31));
});

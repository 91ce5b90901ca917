import { expect, test } from "vitest";
import { findFeedUrl, getCsvUrl } from "./feed-urls";

const FEED_URL = `https://surveys.example.org:8443/feeds/${"aZ0_-".repeat(8)}abc`;

test.each([FEED_URL, ` ${FEED_URL}/ `, `${FEED_URL}/tables/responses.csv`, `${FEED_URL}?f=json`])(
  "finds the landing page in %j",
  (text) => {
    expect(findFeedUrl(text)).toBe(FEED_URL);
  },
);

test.each(["", "https://surveys.example.org/admin/", FEED_URL.slice(0, -1), `${FEED_URL}x`])(
  "finds no landing page in %j",
  (text) => {
    expect(findFeedUrl(text)).toBeUndefined();
  },
);

test("escapes a table's name in its CSV address", () => {
  expect(getCsvUrl(FEED_URL, "árbol")).toBe(`${FEED_URL}/tables/%C3%A1rbol.csv`);
});

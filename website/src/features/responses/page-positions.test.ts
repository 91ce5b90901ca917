import { expect, test } from "vitest";
import type { ResponseRow, RowPage } from "~/api/response-table";
import { FIRST_PAGE, getPageLinks, getStartIndex, type PagePosition } from "./page-positions";

const ROW: ResponseRow = {
  id: "id",
  title: null,
  authorName: null,
  receivedAt: "2026-03-02T12:00:00.000Z",
  position: null,
  missingFileCount: 0,
  isEdited: false,
  colorValue: null,
  cells: {},
};

function buildPage(rowCount: number, overrides: Partial<RowPage> = {}): RowPage {
  const rows = Array.from({ length: rowCount }, () => ROW);
  return { rows, previousCursor: "previous", nextCursor: "next", ...overrides };
}

test("a page that was read forward starts at its edge", () => {
  const position: PagePosition = { request: { cursor: "cursor" }, edgeIndex: 100 };

  expect(getStartIndex(position, buildPage(50), 233)).toBe(100);
});

test("a page that was read backward ends at its edge", () => {
  const position: PagePosition = { request: { direction: "backward", cursor: "cursor" }, edgeIndex: 100 };

  expect(getStartIndex(position, buildPage(20), 233)).toBe(80);
});

test("the last page ends at the count, although rows arrived while paging", () => {
  expect(getStartIndex({ ...FIRST_PAGE, edgeIndex: 200 }, buildPage(33, { nextCursor: null }), 240)).toBe(
    207,
  );
});

test.each([
  { rowCount: 233, expectedLimit: 33 },
  { rowCount: 200, expectedLimit: 50 },
])("the last page of $rowCount rows has $expectedLimit", ({ rowCount, expectedLimit }) => {
  const { last } = getPageLinks(buildPage(50), 0, rowCount);

  expect(last?.request).toEqual({ direction: "backward", limit: expectedLimit });
});

test("only the last page's link waits for the count", () => {
  const links = getPageLinks(buildPage(50), 50, undefined);

  expect(links).toMatchObject({ previous: { edgeIndex: 50 }, next: { edgeIndex: 100 }, last: undefined });
});

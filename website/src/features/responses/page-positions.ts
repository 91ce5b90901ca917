import type { RowPage, RowPageRequest } from "~/api/response-table";

const PAGE_ROW_COUNT = 50;

export interface PagePosition {
  request: Pick<RowPageRequest, "direction" | "cursor" | "limit">;
  /** How many rows precede the edge that the page is read from: its start or, backward, its end. */
  edgeIndex: number;
}

/** Undefined where there is no such page. */
export type PageLinks = Record<"first" | "previous" | "next" | "last", PagePosition | undefined>;

export const FIRST_PAGE: PagePosition = { request: { limit: PAGE_ROW_COUNT }, edgeIndex: 0 };

/** The index of the page's first row. The API has no offsets, so it is counted while paging. */
export function getStartIndex(position: PagePosition, page: RowPage, rowCount: number | undefined): number {
  if (page.previousCursor === null) return 0;
  if (page.nextCursor === null && rowCount !== undefined) return Math.max(0, rowCount - page.rows.length);
  const isBackward = position.request.direction === "backward";
  return Math.max(0, position.edgeIndex - (isBackward ? page.rows.length : 0));
}

/** The last page holds the remainder, so that the pages are the same from either end. */
function getLastPosition(rowCount: number): PagePosition {
  const limit = rowCount % PAGE_ROW_COUNT || PAGE_ROW_COUNT;
  return { request: { direction: "backward", limit }, edgeIndex: rowCount };
}

export function getPageLinks(page: RowPage, startIndex: number, rowCount: number | undefined): PageLinks {
  const { rows, previousCursor, nextCursor } = page;
  const limit = PAGE_ROW_COUNT;
  return {
    first: previousCursor === null ? undefined : FIRST_PAGE,
    previous:
      previousCursor === null
        ? undefined
        : { request: { direction: "backward", cursor: previousCursor, limit }, edgeIndex: startIndex },
    next:
      nextCursor === null
        ? undefined
        : { request: { cursor: nextCursor, limit }, edgeIndex: startIndex + rows.length },
    last: nextCursor === null || rowCount === undefined ? undefined : getLastPosition(rowCount),
  };
}

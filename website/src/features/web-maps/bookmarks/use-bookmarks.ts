import { useMutation, useQueryClient } from "@tanstack/react-query";
import isEqual from "fast-deep-equal";
import type { Schemas } from "~/api/client";
import { getWebMapQuery, updateWebMap, type WebMap } from "~/api/web-maps";
import { StaleMapError } from "../map-errors";

export type BookmarkExtent = Omit<Schemas["NewBookmark"], "name">;

/** `bounds` is absent until the server has stored the bookmark. */
export type Bookmark = Schemas["NewBookmark"] & { bounds?: Schemas["Bounds"] };

interface BookmarkStore {
  /** Includes a change that is still being saved. */
  bookmarks: Bookmark[];
  /** Keeps the bookmarks that another admin has added in the meantime. */
  appendBookmark: (bookmark: Bookmark) => Promise<void>;
  /** Rejects with `StaleMapError` when the stored list is no longer `bookmarks`. */
  saveBookmarks: (newBookmarks: Bookmark[]) => Promise<void>;
}

interface BookmarkReplacement {
  wkid: number;
  oldBookmarks: Bookmark[];
  newBookmarks: Bookmark[];
}

function omitBounds(bookmarks: Bookmark[]): Schemas["NewBookmark"][] {
  return bookmarks.map(({ name, xmin, ymin, xmax, ymax }) => ({ name, xmin, ymin, xmax, ymax }));
}

/** A request replaces the whole list, so each one first reads the stored list. */
export function useBookmarks({ id, projectionWkid, bookmarks: loadedBookmarks }: WebMap): BookmarkStore {
  const queryClient = useQueryClient();
  const mutationOptions = { scope: { id }, meta: { showsError: true } };

  async function fetchBookmarks(expectedWkid: number): Promise<Schemas["NewBookmark"][]> {
    const storedMap = await queryClient.query(getWebMapQuery(id));
    if (storedMap.projectionWkid !== expectedWkid) {
      throw new StaleMapError(
        `web map has projectionWkid ${storedMap.projectionWkid}, expected ${expectedWkid}`,
      );
    }
    return omitBounds(storedMap.bookmarks);
  }

  const addition = useMutation({
    ...mutationOptions,
    mutationFn: async ({ wkid, bookmark }: { wkid: number; bookmark: Bookmark }) => {
      await updateWebMap(id, {
        projectionWkid: wkid,
        bookmarks: [...(await fetchBookmarks(wkid)), bookmark],
      });
    },
  });
  const replacement = useMutation({
    ...mutationOptions,
    mutationFn: async ({ wkid, oldBookmarks, newBookmarks }: BookmarkReplacement) => {
      if (!isEqual(await fetchBookmarks(wkid), omitBounds(oldBookmarks))) {
        throw new StaleMapError(`web map ${id} has bookmarks other than oldBookmarks`);
      }
      await updateWebMap(id, { projectionWkid: wkid, bookmarks: omitBounds(newBookmarks) });
    },
  });
  const bookmarks = replacement.isPending ? replacement.variables.newBookmarks : loadedBookmarks;

  return {
    bookmarks,
    appendBookmark: (bookmark) => addition.mutateAsync({ wkid: projectionWkid, bookmark }),
    saveBookmarks: (newBookmarks) =>
      replacement.mutateAsync({ wkid: projectionWkid, oldBookmarks: bookmarks, newBookmarks }),
  };
}

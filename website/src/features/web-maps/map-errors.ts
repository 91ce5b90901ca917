import { describeError } from "~/api/error-text";
import { findRefusal } from "~/api/refusal-text";

/** The stored bookmarks or projection differ from those that the page showed. */
export class StaleMapError extends Error {}

export function describeMapError(error: unknown): string {
  if (error instanceof StaleMapError) {
    return "Someone else has just changed this map, so your change was not saved. Look at the map as it is now, then start again.";
  }
  const refusal = findRefusal(error);
  if (refusal?.reason === "bookmark_outside_area") {
    return `The bookmark “${refusal.bookmarkName}” is outside the area that ${refusal.projectionName} covers.`;
  }
  if (refusal?.reason === "layer_list_changed") {
    return "Someone else has added or deleted a layer. Reload the page and try again.";
  }
  if (refusal?.reason === "invalid_field" && refusal.path === "body.bookmarks") {
    return "This map has as many bookmarks as it can hold. Delete one first.";
  }
  return describeError(error, {
    unknown_projection: "The server cannot use that projection. Choose another.",
  });
}

import { describeError } from "~/api/error-text";
import { matchProblemDetail, type DetailRule } from "~/api/refusal-text";

/** The stored bookmarks or projection differ from those that the page showed. */
export class StaleMapError extends Error {}

const MAP_RULES: DetailRule[] = [
  [/^bookmark "(.*)" is outside the area of (.+)/s, "The bookmark “$1” is outside the area that $2 covers."],
  [/^body\.bookmarks: .*?(\d+)/, "A map can have $1 bookmarks at most. Delete one first."],
  [/^body\.layerIds/, "Someone else has added or deleted a layer. Reload the page and try again."],
];

export function describeMapError(error: unknown): string {
  if (error instanceof StaleMapError) {
    return "Someone else has just changed this map, so your change was not saved. Look at the map as it is now, then start again.";
  }
  return (
    matchProblemDetail(error, MAP_RULES) ??
    describeError(error, { unknown_projection: "The server cannot use that projection. Choose another." })
  );
}

/** A feed's secret is the path segment after this, because QGIS drops a query string. */
export const FEED_PATH_PREFIX = "/feeds";

// Express matches paths in any case.
const FEED_SECRET_PATTERN = new RegExp(`(${FEED_PATH_PREFIX}/+)[^/]+`, "gi");

export function redactFeedSecret(path: string): string {
  return path.replace(FEED_SECRET_PATTERN, "$1REDACTED");
}

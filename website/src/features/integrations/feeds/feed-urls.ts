// Only the characters of a URL, because the result is also quoted in an R script.
const FEED_URL_PATTERN = /^https?:\/\/[\w.:[\]/-]+?\/feeds\/[\w-]{43}(?=[/?]|$)/;

/** The landing page of any address under a feed, or undefined if `text` is not one. */
export function findFeedUrl(text: string): string | undefined {
  return FEED_URL_PATTERN.exec(text.trim())?.[0];
}

export function getCsvUrl(feedUrl: string, tableName: string): string {
  return `${feedUrl}/tables/${encodeURIComponent(tableName)}.csv`;
}

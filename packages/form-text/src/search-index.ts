import { normalizeSearchText } from "./search-text.ts";

const CHUNK_SIZE = 1000;
// PostgreSQL's jsonb cannot hold this character, so no label contains it.
const TEXT_SEPARATOR = "\u0000";

/** Returns up to `limit` items whose text contains every word of `query`, in their original order. */
export type FindMatches<Item> = (query: string, limit: number) => Item[];

/**
 * Texts are normalized and searched a chunk at a time, when first needed. That leaves the work to a few native
 * string calls, which matters on a JavaScript engine with no JIT.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): FindMatches<Item> {
  const chunkTextsByStart = new Map<number, string>();

  function getChunkText(start: number): string {
    const chunkText =
      chunkTextsByStart.get(start) ??
      normalizeSearchText(
        items
          .slice(start, start + CHUNK_SIZE)
          .map(getText)
          .join(TEXT_SEPARATOR),
      );
    chunkTextsByStart.set(start, chunkText);
    return chunkText;
  }

  return (query, limit) => {
    if (query.trim() === "") return items.slice(0, limit);
    const words = normalizeSearchText(query).split(/\s+/);
    const hasEveryWord = (text = ""): boolean => words.every((word) => text.includes(word));

    const matches: Item[] = [];
    for (let start = 0; start < items.length && matches.length < limit; start += CHUNK_SIZE) {
      const chunkText = getChunkText(start);
      if (!hasEveryWord(chunkText)) continue;
      const texts = chunkText.split(TEXT_SEPARATOR);
      matches.push(
        ...items.slice(start, start + CHUNK_SIZE).filter((_item, index) => hasEveryWord(texts[index])),
      );
    }
    return matches.slice(0, limit);
  };
}

// The index maps each word to a bitmap of the addresses that have it, and a search intersects bitmaps.
// Its cost therefore barely depends on how many addresses match, whereas a GIN index reads every
// match of a word as common as "street" before it can rank them.
import { RoaringArenaAllocator, RoaringBitmap32 } from "roaring-wasm";
import { getElidedWords, getWords, isNumberWord } from "./search-words.ts";

/** A prefix this short starts too many words to merge during a search, so it has a term of its own. */
const MAX_STORED_PREFIX_LENGTH = 3;
/** Sorts before every letter and digit. */
const PREFIX_MARKER = "*";
/** Sorts after every letter and digit. */
const RANGE_END_MARKER = "~";

export interface TermBitmap {
  term: string;
  ordinals: Uint8Array;
}

interface IndexedAddress {
  label: string;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Orders equally good matches: fewer words first, then by street, then by house number. */
export function sortAddresses<Address extends IndexedAddress>(addresses: Address[]): Address[] {
  return addresses
    .map((address) => {
      const words = getWords(address.label);
      const name = words.filter((word) => !isNumberWord(word)).join(" ");
      return { address, wordCount: words.length, name, number: parseInt(words.find(isNumberWord) ?? "0") };
    })
    .sort((a, b) => a.wordCount - b.wordCount || compareText(a.name, b.name) || a.number - b.number)
    .map(({ address }) => address);
}

function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Frees the bitmaps that `operation` creates, which live in WebAssembly memory. */
function runInArena<Result>(operation: () => Result): Result {
  const arena = RoaringArenaAllocator.start();
  try {
    return operation();
  } finally {
    arena.stop();
  }
}

function serializeUnion(ordinalLists: number[][]): Uint8Array {
  return runInArena(() => {
    const bitmap = new RoaringBitmap32();
    for (const ordinals of ordinalLists) bitmap.addMany(ordinals);
    bitmap.optimize();
    return bitmap.serialize(true);
  });
}

/** An address's ordinal is its index in `sortedAddresses`. */
export function buildSearchIndex(sortedAddresses: IndexedAddress[]): TermBitmap[] {
  const ordinalsByWord = new Map<string, number[]>();
  for (const [ordinal, { label }] of sortedAddresses.entries()) {
    for (const word of [...getWords(label), ...getElidedWords(label)])
      appendToGroup(ordinalsByWord, word, ordinal);
  }
  const ordinalListsByTerm = new Map<string, number[][]>();
  for (const [word, ordinals] of ordinalsByWord) {
    appendToGroup(ordinalListsByTerm, word, ordinals);
    for (let length = 1; length <= Math.min(word.length, MAX_STORED_PREFIX_LENGTH); length++) {
      appendToGroup(ordinalListsByTerm, word.slice(0, length) + PREFIX_MARKER, ordinals);
    }
  }
  return Array.from(ordinalListsByTerm, ([term, ordinalLists]) => ({
    term,
    ordinals: serializeUnion(ordinalLists),
  }));
}

/** The terms from `word` to this one, both included, cover every address with a word that starts with `word`. */
export function getLastTerm(word: string): string {
  return word + (word.length <= MAX_STORED_PREFIX_LENGTH ? PREFIX_MARKER : RANGE_END_MARKER);
}

/** Takes the lowest ordinals, preferring members of the first of `exactMatches`, then of the second, and so on. */
function takeBestOrdinals(
  candidates: RoaringBitmap32,
  exactMatches: RoaringBitmap32[],
  count: number,
): number[] {
  if (count === 0 || candidates.isEmpty) return [];
  const [exactMatch, ...otherMatches] = exactMatches;
  if (!exactMatch)
    return Array.from({ length: Math.min(count, candidates.size) }, (_, rank) => candidates.select(rank));
  const best = takeBestOrdinals(RoaringBitmap32.and(candidates, exactMatch), otherMatches, count);
  const others = RoaringBitmap32.andNot(candidates, exactMatch);
  return [...best, ...takeBestOrdinals(others, otherMatches, count - best.length)];
}

/** Ranks the addresses in which each of `words` starts a word. Whole words win, and among those, numbers. */
export function rankMatches(words: string[], termBitmaps: TermBitmap[], count: number): number[] {
  return runInArena(() => {
    const entries = termBitmaps.map(({ term, ordinals }) => ({
      term,
      bitmap: RoaringBitmap32.deserialize(ordinals, true),
    }));
    function mergeRange(firstTerm: string, lastTerm: string): RoaringBitmap32 {
      const entriesInRange = entries.filter(({ term }) => term >= firstTerm && term <= lastTerm);
      return RoaringBitmap32.orMany(entriesInRange.map(({ bitmap }) => bitmap));
    }
    const candidates = words
      .map((word) => mergeRange(word, getLastTerm(word)))
      .reduce((intersection, bitmap) => RoaringBitmap32.and(intersection, bitmap));
    const exactMatches = words
      .toSorted((a, b) => Number(isNumberWord(b)) - Number(isNumberWord(a)))
      .map((word) => mergeRange(word, word));
    return takeBestOrdinals(candidates, exactMatches, count);
  });
}

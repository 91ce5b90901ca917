import { distance } from "fastest-levenshtein";

const MAX_SHORT_WORD_LENGTH = 4;

/** The candidate that `word` most likely misspells, in any letter case. */
export function findSimilarWord(word: string, candidates: Iterable<string>): string | undefined {
  const lowercaseWord = word.toLowerCase();
  let maxDistance = word.length <= MAX_SHORT_WORD_LENGTH ? 1 : 2;
  let similarWord: string | undefined;
  for (const candidate of candidates) {
    if (Math.abs(candidate.length - word.length) > maxDistance) continue;
    const editDistance = distance(lowercaseWord, candidate.toLowerCase());
    if (editDistance > maxDistance) continue;
    similarWord = candidate;
    maxDistance = editDistance - 1;
  }
  return similarWord;
}

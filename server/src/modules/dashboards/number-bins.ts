import type { NumberAggregate } from "./answer-queries.ts";
import { sumCounts } from "./counts.ts";
import type { NumberSummary } from "./schemas.ts";

// Enough for a rating from 0 to 10.
const MAX_BIN_COUNT = 11;
const ROUND_MULTIPLES = [1, 2, 5, 10];
const LARGEST_MULTIPLE = 20;

/** Parsing gives the number nearest to the decimal: 0.3, where 3 × 0.1 gives 0.30000000000000004. */
function getBinEdge(index: number, exponent: number): number {
  return Math.max(-Number.MAX_VALUE, Math.min(Number(`${index}e${exponent}`), Number.MAX_VALUE));
}

/** Merges PostgreSQL's narrow bins into a few whose width is 1, 2 or 5 times a power of ten. */
export function buildNumberBins({ bins, exponent }: NumberAggregate): NumberSummary["bins"] {
  const indexes = bins.map(({ index }) => index);
  const getFirstIndex = (multiple: number): number => Math.floor(Math.min(...indexes) / multiple) * multiple;
  const countBins = (multiple: number): number =>
    Math.floor((Math.max(...indexes) - getFirstIndex(multiple)) / multiple) + 1;
  const multiple =
    ROUND_MULTIPLES.find((candidate) => countBins(candidate) <= MAX_BIN_COUNT) ?? LARGEST_MULTIPLE;

  return Array.from({ length: countBins(multiple) }, (_, position) => {
    const startIndex = getFirstIndex(multiple) + position * multiple;
    const endIndex = startIndex + multiple;
    return {
      from: getBinEdge(startIndex, exponent),
      before: getBinEdge(endIndex, exponent),
      count: sumCounts(bins.filter(({ index }) => index >= startIndex && index < endIndex)),
    };
  });
}

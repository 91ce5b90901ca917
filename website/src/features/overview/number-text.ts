const MIN_COMPACT_MAGNITUDE = 10_000;
const MAX_PLAIN_MAGNITUDE = 1e15;

/** A whole percentage, which is 0% or 100% only when that is exact. */
export function formatShare(count: number, totalCount: number): string {
  const percentage = Math.round((100 * count) / totalCount);
  if (percentage === 0 && count > 0) return "<1%";
  if (percentage === 100 && count < totalCount) return ">99%";
  return `${percentage.toLocaleString("en")}%`;
}

/** Keeps every digit that a person would have typed, but not a calculation's rounding error. */
export function formatAnswer(value: number): string {
  const notation = Math.abs(value) < MAX_PLAIN_MAGNITUDE ? "standard" : "scientific";
  return value.toLocaleString("en", { notation, maximumSignificantDigits: 15 });
}

/** For a mean or a median: 2 decimals, or 3 significant digits below 1. */
export function formatStatistic(value: number): string {
  return formatAnswer(Number(Math.abs(value) < 1 ? value.toPrecision(3) : value.toFixed(2)));
}

/** For a chart's label, such as "148" or "12K". */
export function formatCompactCount(count: number): string {
  return count.toLocaleString("en", { notation: count < MIN_COMPACT_MAGNITUDE ? "standard" : "compact" });
}

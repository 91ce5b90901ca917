import { DEFAULT_RANGE, type Question } from "../definition/schema.ts";

const MAX_FRACTION_DIGITS = 10;

/** The values that a `range` question offers, numbered from 0 at its `start`. */
export interface RangeScale {
  valueCount: number;
  getValue: (index: number) => number;
  findNearestIndex: (value: number) => number;
}

/** Removes binary rounding error, as in 0.1 * 3. */
function roundDecimal(value: number): number {
  return Number(value.toFixed(MAX_FRACTION_DIGITS));
}

export function getRangeScale(question: Pick<Question, "range">): RangeScale {
  const { start, end, step } = question.range ?? DEFAULT_RANGE;
  const signedStep = end < start ? -Math.abs(step) : Math.abs(step);
  const lastIndex = Math.floor(roundDecimal((end - start) / signedStep));
  return {
    valueCount: lastIndex + 1,
    getValue: (index) => roundDecimal(start + index * signedStep),
    findNearestIndex: (value) => Math.min(Math.max(Math.round((value - start) / signedStep), 0), lastIndex),
  };
}

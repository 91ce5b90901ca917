import type { QuestionRange } from "../definition/schema.ts";
import { roundToSignificantDigits } from "../expressions/values.ts";

/** A fraction of one step. Native sliders compute in 32-bit floats, and give 0.30000001 for 0.3. */
const STEP_TOLERANCE = 0.01;
const MAX_DECIMAL_COUNT = 12;

/** The step that `value` is on, counted from `start`. `end` is a step even when the last one is short. */
export function findRangeStep({ start, end, step }: QuestionRange, value: number): number | undefined {
  const stepCount = Math.round((value - start) / step);
  // toFixed removes the error near zero: -0.3 + 3 * 0.1 is 5.6e-17.
  const nearestStep = roundToSignificantDigits(Number((start + stepCount * step).toFixed(MAX_DECIMAL_COUNT)));
  return [end, nearestStep].find((candidate) => Math.abs(value - candidate) <= step * STEP_TOLERANCE);
}

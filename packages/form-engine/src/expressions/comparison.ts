import type { ComparisonOperator } from "./syntax-tree.ts";
import { removeRoundingError, toNumber, toScalar, type Scalar, type Value } from "./values.ts";

/** A list satisfies a comparison when any of its items does, as in XPath. */
export function compareValues(
  operator: ComparisonOperator,
  left: Value,
  right: Value,
  utcOffsetMinutes: number,
): boolean {
  if (typeof left === "object" && left.length > 1) {
    return left.some((item) => compareValues(operator, item, right, utcOffsetMinutes));
  }
  if (typeof right === "object" && right.length > 1) {
    return right.some((item) => compareValues(operator, left, item, utcOffsetMinutes));
  }
  if (operator === "=") return areScalarsEqual(toScalar(left), toScalar(right), utcOffsetMinutes);
  if (operator === "!=") return !areScalarsEqual(toScalar(left), toScalar(right), utcOffsetMinutes);

  const leftNumber = toComparableNumber(left, utcOffsetMinutes);
  const rightNumber = toComparableNumber(right, utcOffsetMinutes);
  switch (operator) {
    case "<":
      return leftNumber < rightNumber;
    case "<=":
      return leftNumber <= rightNumber;
    case ">":
      return leftNumber > rightNumber;
    case ">=":
      return leftNumber >= rightNumber;
  }
}

function areScalarsEqual(left: Scalar, right: Scalar, utcOffsetMinutes: number): boolean {
  if (typeof left === "string" && typeof right === "string") return left === right;
  if (toComparableNumber(left, utcOffsetMinutes) === toComparableNumber(right, utcOffsetMinutes)) return true;
  // XForms stores a calculated boolean as text, so authors compare it with 'true' and 'false'.
  return (typeof left === "boolean" || typeof right === "boolean") && String(left) === String(right);
}

/** Numbers compare as they would be stored, so that `0.1 + 0.2 = 0.3` holds. */
function toComparableNumber(value: Value, utcOffsetMinutes: number): number {
  return removeRoundingError(toNumber(value, utcOffsetMinutes));
}

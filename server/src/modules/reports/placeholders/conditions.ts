import type { BoundCondition } from "./binding.ts";
import type { Field, FieldContext, TextField } from "./fields.ts";
import { foldCase, normalizeOperand, type Comparison } from "./syntax.ts";

function hasValue(field: Field, context: FieldContext): boolean {
  switch (field.type) {
    case "text":
      return field.readText(context) !== "";
    case "image":
      return field.hasImage(context);
    case "loop":
      return field.listIterations(context).length > 0;
  }
}

/** NaN for no answer, so that every ordering comparison fails. Counts have thousands separators. */
function parseNumber(text: string): number {
  return text.trim() === "" ? NaN : Number(text.replace(/,(?=\d{3}\b)/g, ""));
}

function compareField(field: TextField, { operator, operand }: Comparison, context: FieldContext): boolean {
  const values = field.choices?.readValues(context) ?? [field.readText(context)];
  const pointOperand = normalizeOperand(operand);
  const isEqual = values.some((value) => foldCase(value) === foldCase(operand) || value === pointOperand);
  const differences = values.map((value) => parseNumber(value) - Number(pointOperand));
  switch (operator) {
    case "=":
      return isEqual;
    case "!=":
      return !isEqual;
    case "<":
      return differences.some((difference) => difference < 0);
    case "<=":
      return differences.some((difference) => difference <= 0);
    case ">":
      return differences.some((difference) => difference > 0);
    default:
      return differences.some((difference) => difference >= 0);
  }
}

/** With several chosen values, a comparison holds if any meets it, and `!=` if none is equal. */
export function evaluateCondition(
  { field, comparison, isNegated }: BoundCondition,
  context: FieldContext,
): boolean {
  const isMet =
    comparison && field.type === "text" ? compareField(field, comparison, context) : hasValue(field, context);
  return isMet !== isNegated;
}

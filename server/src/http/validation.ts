import { z } from "zod";
import { iterateJsonEntries } from "./json-body.ts";
import { ProblemError } from "./problem.ts";

const MAX_REPORTED_ISSUE_COUNT = 10;
const MAX_FULLY_DESCRIBED_JSON_LENGTH = 10_000;

function getChildSchema(schema: z.core.$ZodType, key: string | number): z.core.$ZodType | undefined {
  if (schema instanceof z.ZodOptional) return getChildSchema(schema.unwrap(), key);
  if (schema instanceof z.ZodArray) return schema.element;
  if (schema instanceof z.ZodRecord) return schema.valueType;
  const shape: z.core.$ZodShape = schema instanceof z.ZodObject ? schema.shape : {};
  return Object.hasOwn(shape, key) ? shape[key] : undefined;
}

/** Lists a small value's issues; narrows a large value to its first invalid child beforehand. */
function describeIssues(schema: z.core.$ZodType, value: unknown, path: (string | number)[]): string {
  if (value !== undefined && JSON.stringify(value).length > MAX_FULLY_DESCRIBED_JSON_LENGTH) {
    if (schema instanceof z.ZodUnion) return `${path.join(".")}: matches none of the allowed types`;
    for (const [key, child] of iterateJsonEntries(value)) {
      const childSchema = getChildSchema(schema, key);
      if (childSchema && !z.validate(childSchema, child))
        return describeIssues(childSchema, child, [...path, key]);
    }
  }
  const issues = z.safeParse(schema, value).error?.issues ?? [];
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${[...path, ...issue.path].join(".")}: ${issue.message}`)
    .join("; ");
}

export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  // validate() stops at the first issue. parse() collects them all, which takes gigabytes for a
  // body with millions of wrong-typed elements.
  if (!schema.validate(input)) throw new ProblemError("invalid_request", describeIssues(schema, input, []));
  return schema.parse(input);
}

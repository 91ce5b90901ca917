import { z } from "zod";
import { iterateJsonEntries } from "./json-body.ts";
import { ProblemError } from "./problem.ts";

const MAX_REPORTED_ISSUE_COUNT = 10;
const MAX_FULLY_DESCRIBED_JSON_LENGTH = 10_000;

type Schema = z.core.$ZodType;
type Key = string | number;
type ContainerSchema = z.ZodArray | z.ZodRecord | z.ZodObject<z.core.$ZodShape>;

function findContainerSchema(schema: Schema): ContainerSchema | undefined {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable)
    return findContainerSchema(schema.unwrap());
  if (schema instanceof z.ZodPipe) return findContainerSchema(schema.out);
  const isContainer =
    schema instanceof z.ZodArray || schema instanceof z.ZodRecord || schema instanceof z.ZodObject;
  return isContainer ? schema : undefined;
}

function findChildSchema(container: ContainerSchema, key: Key): Schema | undefined {
  if (container instanceof z.ZodArray) return container.element;
  if (container instanceof z.ZodRecord) return container.valueType;
  return Object.hasOwn(container.shape, key) ? container.shape[key] : undefined;
}

function isLargeContainer(value: unknown): value is object {
  return typeof value === "object" && JSON.stringify(value).length > MAX_FULLY_DESCRIBED_JSON_LENGTH;
}

/** Lists a small value's issues; narrows a large value to its first invalid child beforehand. */
function describeIssues(schema: Schema, value: unknown, path: Key[]): string {
  if (isLargeContainer(value)) {
    const container = findContainerSchema(schema);
    if (!container) return `${path.join(".")}: matches none of the allowed types`;
    for (const [key, child] of iterateJsonEntries(value)) {
      const childSchema = findChildSchema(container, key);
      if (childSchema && !z.validate(childSchema, child)) {
        return describeIssues(childSchema, child, [...path, key]);
      }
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

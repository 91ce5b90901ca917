import { z } from "zod";
import { iterateJsonEntries } from "./json-body.ts";
import { ProblemError } from "./problem.ts";

const MAX_REPORTED_ISSUE_COUNT = 10;
const MAX_PATH_LENGTH = 200;
const MAX_FULLY_DESCRIBED_VALUE_COUNT = 1_000;

type Schema = z.core.$ZodType;
type Key = string | number;
type ContainerSchema = z.ZodArray | z.ZodRecord | z.ZodObject<z.core.$ZodShape>;

interface InputIssue {
  path: string;
  message: string;
}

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

/** Stops as soon as the count exceeds `maxCount`. */
function countValues(value: unknown, maxCount: number): number {
  if (typeof value !== "object" || value === null) return 1;
  let valueCount = 1;
  for (const child of Array.isArray(value) ? value : Object.values(value)) {
    valueCount += countValues(child, maxCount - valueCount);
    if (valueCount > maxCount) break;
  }
  return valueCount;
}

function isLargeContainer(value: unknown): value is object {
  return countValues(value, MAX_FULLY_DESCRIBED_VALUE_COUNT) > MAX_FULLY_DESCRIBED_VALUE_COUNT;
}

function listIssues(schema: Schema, value: unknown, path: Key[]): InputIssue[] {
  const issues = z.safeParse(schema, value).error?.issues ?? [];
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ path: [...path, ...issue.path].join("."), message: issue.message }));
}

/**
 * Descends through large containers and validates each value below them once. Returns undefined if only a
 * large container itself is invalid, by its length or its keys.
 */
function findFirstValueIssues(schema: Schema, value: unknown, path: Key[]): InputIssue[] | undefined {
  if (!isLargeContainer(value))
    return z.validate(schema, value) ? undefined : listIssues(schema, value, path);
  const container = findContainerSchema(schema);
  if (!container) {
    return z.validate(schema, value)
      ? undefined
      : [{ path: path.join("."), message: "matches none of the allowed types" }];
  }
  for (const [key, child] of iterateJsonEntries(value)) {
    const childSchema = findChildSchema(container, key);
    const issues = childSchema && findFirstValueIssues(childSchema, child, [...path, key]);
    if (issues) return issues;
  }
  return undefined;
}

export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  // validate() stops at the first issue. parse() collects them all, which takes gigabytes for a
  // body with millions of wrong-typed elements.
  if (schema.validate(input)) return schema.parse(input);
  const issues = findFirstValueIssues(schema, input, []) ?? listIssues(schema, input, []);
  const detail = issues.map(({ path, message }) => `${path}: ${message}`).join("; ");
  // A path can hold a client's keys, which may be megabytes long.
  const firstPath = (issues[0]?.path ?? "").slice(0, MAX_PATH_LENGTH).toWellFormed();
  throw new ProblemError("invalid_request", detail, {
    refusal: { reason: "invalid_field", path: firstPath },
  });
}

import type { TemplateIssue, TemplateLocation } from "../template-issue.ts";
import type { BlockStartSyntax, ValueSyntax } from "./syntax.ts";

export interface TemplateNode {
  /** As the template has it, with its braces. */
  placeholder: string;
  location: TemplateLocation;
  syntax: ValueSyntax | BlockStartSyntax;
  /** What a block contains. */
  children: TemplateNode[];
}

export interface ParsedTemplate {
  nodes: TemplateNode[];
  /** Those that do not depend on the survey. */
  issues: TemplateIssue[];
}

export interface ReportImage {
  content: Buffer;
  mediaType: "image/jpeg" | "image/png";
  widthCm: number;
  heightCm: number;
  description: string;
}

/** A condition's value is a boolean, and the values of its children are in the enclosing map. */
export type PlaceholderValue = string | boolean | ReportImage | PlaceholderValues[];

/** By `TemplateNode.placeholder`. A loop has one map for each iteration. */
export type PlaceholderValues = Map<string, PlaceholderValue>;

import { ProblemError } from "../../../http/problem.ts";
import type { TemplateIssue } from "../template-issue.ts";
import { FieldScope, findClosest } from "./field-lookup.ts";
import type { Field, ImageField, LoopField, TextField } from "./fields.ts";
import {
  foldCase,
  normalizeOperand,
  type BlockStartSyntax,
  type Comparison,
  type ValueSyntax,
} from "./syntax.ts";
import type { ParsedTemplate, TemplateNode } from "./template-tree.ts";

const MAX_ISSUE_COUNT = 200;
const MAX_QUOTED_LENGTH = 200;
const MIN_SIZE_CM = 0.5;
const MAX_SIZE_CM = 40;
const EQUALITY_OPERATORS = ["=", "!="];

export interface BoundCondition {
  type: "condition";
  field: Field;
  isNegated: boolean;
  comparison: Comparison | undefined;
  children: BoundNode[];
}

/** A template's node with the field that it names. */
export type BoundNode = { placeholder: string } & (
  | { type: "text"; field: TextField }
  | { type: "image"; field: ImageField; sizeCm: number }
  | { type: "loop"; field: LoopField; children: BoundNode[] }
  | BoundCondition
);

function formatPlaceholder(syntax: TemplateNode["syntax"], name: string): string {
  if (syntax.type === "value") return `{${name}${syntax.sizeCm === undefined ? "" : `:${syntax.sizeCm}cm`}}`;
  const { keyword, comparison } = syntax;
  return `{#${[keyword, name, comparison?.operator, comparison?.operand].filter(Boolean).join(" ")}}`;
}

function isComparable(field: Field, { operator, operand }: Comparison): boolean {
  if (field.type !== "text" || operand === "") return false;
  return EQUALITY_OPERATORS.includes(operator) || Number.isFinite(Number(normalizeOperand(operand)));
}

class TemplateBinder {
  readonly issuesByKey = new Map<string, TemplateIssue>();

  bindNodes(nodes: TemplateNode[], scope: FieldScope): BoundNode[] {
    return nodes.flatMap((node) => {
      if (this.issuesByKey.size >= MAX_ISSUE_COUNT) return [];
      const { syntax } = node;
      const field = scope.findField(syntax.name);
      if (!field) {
        this.reportUnknownField(node, scope);
        return [];
      }
      return syntax.type === "value"
        ? (this.bindValue(node, syntax, field) ?? [])
        : this.bindBlock(node, syntax, field, scope);
    });
  }

  addIssue(issue: TemplateIssue): void {
    if (this.issuesByKey.size >= MAX_ISSUE_COUNT) return;
    const placeholder = issue.placeholder.slice(0, MAX_QUOTED_LENGTH).toWellFormed();
    this.issuesByKey.set(`${issue.code} ${issue.location} ${placeholder}`, { ...issue, placeholder });
  }

  private addNodeIssue(code: TemplateIssue["code"], node: TemplateNode, suggestion?: string): void {
    this.addIssue({ code, placeholder: node.placeholder, location: node.location, suggestion });
  }

  /** Checks a block's children as if it had the probable field, so that one mistake gives one issue. */
  private reportUnknownField(node: TemplateNode, scope: FieldScope): void {
    const { syntax, children } = node;
    const name = syntax.name.slice(0, MAX_QUOTED_LENGTH);
    const loop = scope.findLoopContaining(name);
    const suggestedField = loop ?? scope.suggestField(name);
    if (loop) this.addNodeIssue("outside_loop", node, `{#${loop.name}}`);
    else
      this.addNodeIssue(
        "unknown_placeholder",
        node,
        suggestedField && formatPlaceholder(syntax, suggestedField.name),
      );

    const loopScope = loop ? new FieldScope(loop.fields, scope) : scope;
    const probableField = loopScope.findField(name) ?? suggestedField;
    const isLoop = probableField?.type === "loop";
    this.bindNodes(children, isLoop ? new FieldScope(probableField.fields, loopScope) : loopScope);
  }

  private bindValue(node: TemplateNode, { sizeCm }: ValueSyntax, field: Field): BoundNode | undefined {
    const { placeholder } = node;
    if (field.type === "loop") {
      this.addNodeIssue("loop_as_value", node, `{#${field.name}}`);
      return undefined;
    }
    if (field.type === "text") {
      if (sizeCm !== undefined) this.addNodeIssue("invalid_size", node, `{${field.name}}`);
      return { placeholder, type: "text", field };
    }
    if (sizeCm !== undefined && (sizeCm < MIN_SIZE_CM || sizeCm > MAX_SIZE_CM)) {
      this.addNodeIssue("invalid_size", node, `{${field.name}:${field.defaultSizeCm}cm}`);
    }
    return { placeholder, type: "image", field, sizeCm: sizeCm ?? field.defaultSizeCm };
  }

  private bindBlock(
    node: TemplateNode,
    syntax: BlockStartSyntax,
    field: Field,
    scope: FieldScope,
  ): BoundNode {
    const { placeholder } = node;
    const { keyword, comparison } = syntax;
    if (field.type === "loop" && !keyword && !comparison) {
      const children = this.bindNodes(node.children, new FieldScope(field.fields, scope));
      return { placeholder, type: "loop", field, children };
    }
    if (comparison) this.checkComparison(node, syntax, field, comparison);
    const children = this.bindNodes(node.children, scope);
    return { placeholder, type: "condition", field, isNegated: keyword === "unless", comparison, children };
  }

  private checkComparison(
    node: TemplateNode,
    syntax: BlockStartSyntax,
    field: Field,
    comparison: Comparison,
  ): void {
    if (!isComparable(field, comparison)) {
      this.addNodeIssue("invalid_comparison", node, `{#if ${field.name}}`);
      return;
    }
    const { operator, operand } = comparison;
    const choices = field.type === "text" ? field.choices?.question.choices : undefined;
    if (!choices || !EQUALITY_OPERATORS.includes(operator)) return;
    if (choices.some(({ value }) => foldCase(value) === foldCase(operand))) return;
    const choice =
      findClosest(operand, choices, ({ label }) => label) ??
      findClosest(operand, choices, ({ value }) => value);
    const suggestion =
      choice && formatPlaceholder({ ...syntax, comparison: { operator, operand: choice.value } }, field.name);
    this.addNodeIssue("unknown_choice", node, suggestion);
  }
}

/** Throws `invalid_template` with the template's distinct issues, if it has any. */
export function bindTemplate({ nodes, issues }: ParsedTemplate, fields: Field[]): BoundNode[] {
  const binder = new TemplateBinder();
  for (const issue of issues) binder.addIssue(issue);
  const boundNodes = binder.bindNodes(nodes, new FieldScope(fields));
  const templateIssues = [...binder.issuesByKey.values()];
  if (templateIssues.length === 0) return boundNodes;
  const descriptions = templateIssues.map(({ code, placeholder }) => `${code} ${placeholder}`);
  throw new ProblemError("invalid_template", descriptions.join("; "), { templateIssues });
}

export function listUsedFields(nodes: BoundNode[]): Field[] {
  return nodes.flatMap((node) => [node.field, ...("children" in node ? listUsedFields(node.children) : [])]);
}

import type { DefinitionIssue } from "../definition/issue.ts";
import { findFunction } from "../expressions/functions/registry.ts";
import { parseExpression } from "../expressions/parser.ts";
import {
  getReferencedName,
  listChildNodes,
  type CallNode,
  type ExpressionNode,
} from "../expressions/syntax-tree.ts";
import {
  getCompiledQuestion,
  type CompiledExpression,
  type CompiledQuestion,
  type Dependency,
} from "./compiled-survey.ts";
import { listExpressionIssues, type ExpressionIssue, type ExpressionSite } from "./expression-checks.ts";

interface ExpressionCompilation {
  /** Absent when the source is blank or has issues. */
  expression?: CompiledExpression;
  issues: DefinitionIssue[];
}

export function compileExpression(source: string, site: ExpressionSite): ExpressionCompilation {
  if (source.trim() === "") return { issues: [] };
  const result = parseExpression(source);
  if (result.status === "invalid") return { issues: [locateIssue(result.error, site)] };
  if (site.field === "trigger" && result.root.kind !== "reference") {
    const message = "trigger must be one reference, such as ${name}";
    return { issues: [locateIssue({ code: "invalid_value", message, position: 0 }, site)] };
  }
  const issues = listExpressionIssues(result.root, site).map((issue) => locateIssue(issue, site));
  return issues.length > 0 ? { issues } : { expression: analyzeExpression(result.root, site), issues };
}

function locateIssue({ code, message, position }: ExpressionIssue, site: ExpressionSite): DefinitionIssue {
  return { code, message, questionName: site.question?.name, field: site.field, position };
}

function analyzeExpression(root: ExpressionNode, site: ExpressionSite): CompiledExpression {
  const expression: CompiledExpression = {
    root,
    dependencies: [],
    inputNodes: [],
    readsContext: false,
    isVolatile: false,
    isRandom: false,
  };

  function visitNode(node: ExpressionNode, isInsideInput: boolean): void {
    const isInput = !isInsideInput && isInputNode(node);
    if (isInput) expression.inputNodes.push(node);
    expression.dependencies.push(...listNodeDependencies(node, site));
    const definition = node.kind === "call" ? findFunction(node.name) : undefined;
    if (definition?.readsContext || findImplicitFilter(node, site)?.readsContext)
      expression.readsContext = true;
    if (definition?.isVolatile) expression.isVolatile = true;
    if (definition?.isRandom) expression.isRandom = true;
    for (const child of listChildNodes(node)) visitNode(child, isInsideInput || isInput);
  }
  visitNode(root, false);
  return expression;
}

function isInputNode(node: ExpressionNode): boolean {
  if (node.kind === "call") return node.name === "position" || node.name === "indexed-repeat";
  return node.kind === "reference";
}

function listNodeDependencies(node: ExpressionNode, site: ExpressionSite): Dependency[] {
  const { symbols, question } = site;
  if (node.kind === "call") return listCallDependencies(node, site);
  if (node.kind === "current" && question)
    return listReadDependencies(question, question.repeats.length, node.position);
  if (node.kind !== "reference") return [];
  const source = getCompiledQuestion(symbols, node.name);
  return listReadDependencies(source, countSharedRepeats(source, question), node.position);
}

function countSharedRepeats(source: CompiledQuestion, reader: CompiledQuestion | undefined): number {
  return source.repeats.filter((repeat) => reader?.repeats.includes(repeat)).length;
}

/** jr:choice-name() evaluates its question's choice filter, and so reads whatever that filter reads. */
function findImplicitFilter(
  node: ExpressionNode,
  { symbols }: ExpressionSite,
): CompiledExpression | undefined {
  if (node.kind !== "call" || node.name !== "jr:choice-name") return undefined;
  return getCompiledQuestion(symbols, getReferencedName(node.args[1]) ?? "").expressions.choiceFilter;
}

function listCallDependencies(node: CallNode, site: ExpressionSite): Dependency[] {
  const { name, args, position } = node;
  const { symbols, question } = site;
  const implicitFilter = findImplicitFilter(node, site);
  if (implicitFilter) {
    return implicitFilter.dependencies.flatMap(({ source, scopeDepth }) =>
      listReadDependencies(source, Math.min(scopeDepth, countSharedRepeats(source, question)), position),
    );
  }
  if (name === "position")
    return (question?.repeats ?? []).map((source, scopeDepth) => ({ source, scopeDepth, position }));
  if (name !== "indexed-repeat") return [];
  // The position is known only at run time, so a change in any row can affect the result.
  return listReadDependencies(getCompiledQuestion(symbols, getReferencedName(args[0]) ?? ""), 0, position);
}

/** Reading across a repeat's rows also depends on the repeat, which changes when a row is added or removed. */
function listReadDependencies(target: CompiledQuestion, scopeDepth: number, position: number): Dependency[] {
  return [...target.repeats.slice(scopeDepth), target].map((source) => ({ source, scopeDepth, position }));
}

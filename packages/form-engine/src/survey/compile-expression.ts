import type { DefinitionIssue } from "../definition/issue.ts";
import { findFunction } from "../expressions/functions/registry.ts";
import { parseExpression } from "../expressions/parser.ts";
import {
  getReferencedName,
  walkTree,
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
  // XLSForm demands a calculation on every calculate, so authors write "." to mean none.
  if (site.field === "calculation" && result.root.kind === "current") return { issues: [] };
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
    dependencies: listDependencies(root, site),
    readsContext: false,
    isVolatile: false,
    isRandom: false,
  };

  walkTree(root, (node) => {
    if (node.kind !== "call") return true;
    const definition = findFunction(node.name);
    if (definition?.readsContext || findImplicitFilter(node, site)?.readsContext) {
      expression.readsContext = true;
    }
    if (definition?.isVolatile) expression.isVolatile = true;
    if (definition?.isRandom) expression.isRandom = true;
    return true;
  });
  return expression;
}

/** One dependency per source, in the widest scope from which the expression reads it. */
function listDependencies(root: ExpressionNode, site: ExpressionSite): Dependency[] {
  const dependenciesBySource = new Map<CompiledQuestion, Dependency>();
  walkTree(root, (node) => {
    listNodeDependencies(node, site).forEach((dependency) => {
      const knownDepth = dependenciesBySource.get(dependency.source)?.scopeDepth ?? Infinity;
      if (dependency.scopeDepth < knownDepth) dependenciesBySource.set(dependency.source, dependency);
    });
    return true;
  });
  return [...dependenciesBySource.values()];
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

import { findFunction } from "../expressions/functions/registry.ts";
import {
  getReferencedName,
  type CallNode,
  type ExpressionNode,
  type NamedNode,
} from "../expressions/syntax-tree.ts";
import {
  getCompiledQuestion,
  type CompiledExpression,
  type CompiledQuestion,
  type Dependency,
} from "./compiled-survey.ts";
import type { ExpressionSite } from "./expression-checks.ts";

/** Finds what a valid expression reads: questions, the form context and random numbers. */
export function analyzeExpression(
  root: ExpressionNode,
  namedNodes: readonly NamedNode[],
  site: ExpressionSite,
): CompiledExpression {
  const { symbols, question } = site;
  const expression: CompiledExpression = {
    root,
    dependencies: [],
    readsContext: false,
    isVolatile: false,
    isRandom: false,
  };
  namedNodes.forEach((node) => {
    if (node.kind === "reference") {
      const target = getCompiledQuestion(symbols, node.name);
      recordRead(expression, target, countSharedRepeats(target, question), node.position);
    } else if (node.kind === "current" && question) {
      recordRead(expression, question, question.repeats.length, node.position);
    } else if (node.kind === "call") {
      recordCall(expression, node, site);
    }
  });
  if (expression.dependencies.length > 1)
    expression.dependencies = mergeDependencies(expression.dependencies);
  return expression;
}

function countSharedRepeats({ repeats }: CompiledQuestion, reader: CompiledQuestion | undefined): number {
  let depth = 0;
  while (depth < repeats.length && repeats[depth] === reader?.repeats[depth]) depth += 1;
  return depth;
}

function recordCall(
  expression: CompiledExpression,
  { name, args, position }: CallNode,
  { symbols, question }: ExpressionSite,
): void {
  const definition = findFunction(name);
  if (definition?.readsContext) expression.readsContext = true;
  if (definition?.isRandom?.(args.length)) expression.isRandom = true;
  if (definition?.isVolatile || expression.isRandom) expression.isVolatile = true;

  if (name === "position") {
    question?.repeats.forEach((source, scopeDepth) =>
      expression.dependencies.push({ source, scopeDepth, position }),
    );
  } else if (name === "indexed-repeat") {
    // The position is known only at run time, so a change in any row can affect the result.
    recordRead(expression, getCompiledQuestion(symbols, getReferencedName(args[0]) ?? ""), 0, position);
  } else if (name === "jr:choice-name") {
    // It evaluates its question's choice filter, and so reads whatever that filter reads.
    const { choiceFilter } = getCompiledQuestion(symbols, getReferencedName(args[1]) ?? "").expressions;
    if (choiceFilter?.readsContext) expression.readsContext = true;
    choiceFilter?.dependencies.forEach(({ source, scopeDepth }) =>
      recordRead(expression, source, Math.min(scopeDepth, countSharedRepeats(source, question)), position),
    );
  }
}

/** Reading across a repeat's rows also depends on the repeat, which changes when a row is added or removed. */
function recordRead(
  expression: CompiledExpression,
  target: CompiledQuestion,
  scopeDepth: number,
  position: number,
): void {
  const repeat = scopeDepth < target.repeats.length ? target.repeats.at(-1) : undefined;
  if (repeat) recordRead(expression, repeat, scopeDepth, position);
  expression.dependencies.push({ source: target, scopeDepth, position });
}

/** Keeps one dependency per source, in the widest scope from which the expression reads it. */
function mergeDependencies(dependencies: readonly Dependency[]): Dependency[] {
  const dependenciesBySource = new Map<CompiledQuestion, Dependency>();
  dependencies.forEach((dependency) => {
    const knownDepth = dependenciesBySource.get(dependency.source)?.scopeDepth ?? Infinity;
    if (dependency.scopeDepth < knownDepth) dependenciesBySource.set(dependency.source, dependency);
  });
  return [...dependenciesBySource.values()];
}

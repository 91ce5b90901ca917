import type { DefinitionIssue } from "../definition/issue.ts";
import { findFunction } from "../expressions/functions/registry.ts";
import {
  getReferencedName,
  type CallNode,
  type ExpressionNode,
  type NamedNode,
} from "../expressions/syntax-tree.ts";
import type { CompiledQuestion, ExpressionField, SurveySymbols } from "./compiled-survey.ts";
import { findChoiceList, findDataTable } from "./lookup-tables.ts";

/** Where an expression is written. `responseTitle` belongs to no question. */
export interface ExpressionSite {
  symbols: SurveySymbols;
  question: CompiledQuestion | undefined;
  field: ExpressionField | "responseTitle";
}

export type ExpressionIssue = Required<Pick<DefinitionIssue, "code" | "message" | "position">>;

/** Finds an unknown name or an invalid call. */
export function findNodeIssue(node: NamedNode, site: ExpressionSite): ExpressionIssue | undefined {
  if (node.kind === "call") return findCallIssue(node, site);
  const message = findNameError(node, site);
  return message === undefined ? undefined : { code: "unknown_name", message, position: node.position };
}

function findNameError(node: NamedNode, { symbols, question, field }: ExpressionSite): string | undefined {
  if (node.kind === "ancestor") return '".." is valid only in position(..) or before a question name';
  if (node.kind === "current" && !question) return `"." has no meaning in ${field}`;
  if (node.kind === "reference" && !symbols.questionsByName.has(node.name)) {
    return `question "${node.name}" is not in the survey`;
  }
  if (node.kind !== "column") return undefined;
  if (field !== "choiceFilter" || !question) {
    return `"${node.name}" must be written \${${node.name}} for an answer or '${node.name}' for text`;
  }
  return findChoiceList(symbols, question)?.hasColumn(node.name)
    ? undefined
    : `no choice has the property "${node.name}"`;
}

function findCallIssue(node: CallNode, site: ExpressionSite): ExpressionIssue | undefined {
  const { name, args, position } = node;
  const definition = findFunction(name);
  if (!definition)
    return { code: "unknown_function", message: `function "${name}" is not defined`, position };

  const [minCount, maxCount] = definition.arity;
  if (args.length < minCount || args.length > maxCount) {
    const message = `${name}() has argument count ${args.length}, expected ${formatArity(minCount, maxCount)}`;
    return { code: "wrong_arity", message, position };
  }
  // Elsewhere the result is not stored, so the server could not reach the same result as the phone.
  const isResultStored = site.field === "calculation" || site.field === "defaultValue";
  if (!isResultStored && (definition.isRandom?.(args.length) || name === "once")) {
    return {
      code: "invalid_call",
      message: `${name}() is valid only in calculation and defaultValue`,
      position,
    };
  }
  const message = definition.findArgumentError?.(args) ?? findSymbolArgumentError(node, site);
  return message === undefined
    ? undefined
    : { code: "invalid_call", message: `${name}(): ${message}`, position };
}

function formatArity(minCount: number, maxCount: number): string {
  if (minCount === maxCount) return String(minCount);
  return maxCount === Infinity ? `at least ${minCount}` : `${minCount} to ${maxCount}`;
}

/** Checks the functions whose arguments name parts of the survey. */
function findSymbolArgumentError(
  { name, args }: CallNode,
  { symbols, field }: ExpressionSite,
): string | undefined {
  if (name === "pulldata") return findPulldataError(args, symbols);
  if (name === "indexed-repeat") return findIndexedRepeatError(args, symbols);
  if (name !== "jr:choice-name") return undefined;
  // It evaluates a choice filter itself, to tell apart choices that share a value.
  if (field === "choiceFilter") return "not valid in choiceFilter";
  const question = findReferencedQuestion(args[1], symbols);
  if (question && findChoiceList(symbols, question)) return undefined;
  return `"${getReferencedName(args[1]) ?? ""}" is not a question with choices`;
}

function findPulldataError(args: readonly ExpressionNode[], symbols: SurveySymbols): string | undefined {
  const [tableId, column, keyColumn] = args.map((node) =>
    node.kind === "literal" ? String(node.value) : undefined,
  );
  if (tableId === undefined) return undefined;
  const table = findDataTable(symbols, tableId);
  if (!table) return `data table "${tableId}" is not in the survey`;
  const unknownColumn = [column, keyColumn].find((name) => name !== undefined && !table.hasColumn(name));
  return unknownColumn === undefined ? undefined : `data table "${tableId}" has no column "${unknownColumn}"`;
}

function findIndexedRepeatError(args: readonly ExpressionNode[], symbols: SurveySymbols): string | undefined {
  const target = findReferencedQuestion(args[0], symbols);
  for (let index = 1; index < args.length; index += 2) {
    const repeat = findReferencedQuestion(args[index], symbols);
    if (target && repeat && !target.repeats.includes(repeat)) {
      return `"${repeat.name}" is not a repeat that encloses "${target.name}"`;
    }
  }
  return undefined;
}

function findReferencedQuestion(
  node: ExpressionNode | undefined,
  symbols: SurveySymbols,
): CompiledQuestion | undefined {
  return symbols.questionsByName.get(getReferencedName(node) ?? "");
}

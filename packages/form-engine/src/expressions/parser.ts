import { MAX_EXPRESSION_DEPTH, MAX_EXPRESSION_LENGTH } from "../limits.ts";
import { ExpressionSyntaxError, Scanner } from "./scanner.ts";
import type { BinaryOperator, ChainNode, ExpressionNode } from "./syntax-tree.ts";

export const NAME_PATTERN_SOURCE = String.raw`[\p{L}_][\p{L}\p{M}\p{N}_.\-]*`;
export const NUMBER_PATTERN_SOURCE = String.raw`(?:\d+\.?\d*|\.\d+)(?:[eE][+-]?\d+)?`;
export const PATH_PATTERN_SOURCE = String.raw`(?:current\(\)|\.\.?)(?:/(?:\.\.?(?!\d)|${NAME_PATTERN_SOURCE}))*`;
export const IDENTIFIER_PATTERN_SOURCE = `(?:[a-z]+:)?${NAME_PATTERN_SOURCE}`;

const NUMBER_PATTERN = new RegExp(NUMBER_PATTERN_SOURCE, "y");
// A spreadsheet's autocorrect turns typed quotes into typographic ones.
const STRING_PATTERN = /'[^']*'|"[^"]*"|[‘’][^‘’']*[‘’']|[“”][^“”"]*[“”"]/y;
const REFERENCE_PATTERN = /\$\{[^{}]+\}/y;
const PATH_PATTERN = new RegExp(PATH_PATTERN_SOURCE, "uy");
const IDENTIFIER_PATTERN = new RegExp(IDENTIFIER_PATTERN_SOURCE, "uy");
const OPERATOR_PATTERN = /[<>=]=?|!=|[-+*/]|(?:or|and|div|mod)(?![A-Za-z_])/y;

/** XPath passes `.` to these functions when they are called with no argument. */
const IMPLICIT_ARGUMENT_FUNCTIONS = ["string", "string-length", "normalize-space", "number"];

const LOWEST_PRECEDENCE = 1;
const EQUALITY_PRECEDENCE = 3;

const OPERATORS_BY_TOKEN = new Map<string, { operator: BinaryOperator; precedence: number }>([
  ["or", { operator: "or", precedence: LOWEST_PRECEDENCE }],
  ["and", { operator: "and", precedence: 2 }],
  ["=", { operator: "=", precedence: EQUALITY_PRECEDENCE }],
  ["==", { operator: "=", precedence: EQUALITY_PRECEDENCE }],
  ["!=", { operator: "!=", precedence: EQUALITY_PRECEDENCE }],
  ["<", { operator: "<", precedence: 4 }],
  ["<=", { operator: "<=", precedence: 4 }],
  [">", { operator: ">", precedence: 4 }],
  [">=", { operator: ">=", precedence: 4 }],
  ["+", { operator: "+", precedence: 5 }],
  ["-", { operator: "-", precedence: 5 }],
  ["*", { operator: "*", precedence: 6 }],
  ["/", { operator: "div", precedence: 6 }],
  ["div", { operator: "div", precedence: 6 }],
  ["mod", { operator: "mod", precedence: 6 }],
]);

type ParseResult =
  { status: "parsed"; root: ExpressionNode } | { status: "invalid"; error: ExpressionSyntaxError };

export function parseExpression(source: string): ParseResult {
  try {
    return { status: "parsed", root: parseSource(source) };
  } catch (error) {
    if (error instanceof ExpressionSyntaxError) return { status: "invalid", error };
    throw error;
  }
}

function parseSource(source: string): ExpressionNode {
  if (source.length > MAX_EXPRESSION_LENGTH) {
    const message = `expression length ${source.length} exceeds MAX_EXPRESSION_LENGTH ${MAX_EXPRESSION_LENGTH}`;
    throw new ExpressionSyntaxError("limit_exceeded", message, MAX_EXPRESSION_LENGTH);
  }
  const scanner = new Scanner(source);
  const root = parseChain(scanner, LOWEST_PRECEDENCE, 0);
  if (!scanner.isAtEnd()) throw scanner.createError("an operator");
  return root;
}

/** Precedence climbing: consumes every operator that binds at least as tightly as `minPrecedence`. */
function parseChain(scanner: Scanner, minPrecedence: number, depth: number): ExpressionNode {
  const first = parseOperand(scanner, depth);
  const steps: ChainNode["steps"] = [];
  while (!scanner.isAtEnd()) {
    const token = scanner.peekToken(OPERATOR_PATTERN) ?? "";
    const binding = OPERATORS_BY_TOKEN.get(token);
    if (!binding || binding.precedence < minPrecedence) break;
    scanner.advanceBy(token.length);
    steps.push({ operator: binding.operator, operand: parseChain(scanner, binding.precedence + 1, depth) });
  }
  return steps.length === 0 ? first : { kind: "chain", first, steps };
}

function parseOperand(scanner: Scanner, depth: number): ExpressionNode {
  const { position } = scanner;
  if (depth > MAX_EXPRESSION_DEPTH) {
    const message = `expression nesting exceeds MAX_EXPRESSION_DEPTH ${MAX_EXPRESSION_DEPTH}`;
    throw new ExpressionSyntaxError("limit_exceeded", message, position);
  }

  switch (scanner.character) {
    case "$":
      return {
        kind: "reference",
        name: readValueToken(scanner, REFERENCE_PATTERN).slice(2, -1).trim(),
        position,
      };
    case "-":
      scanner.advanceBy(1);
      return { kind: "negation", operand: parseOperand(scanner, depth + 1) };
    case "(": {
      scanner.advanceBy(1);
      const node = parseChain(scanner, LOWEST_PRECEDENCE, depth + 1);
      scanner.expectSymbol(")");
      return node;
    }
  }
  const numeral = scanner.readToken(NUMBER_PATTERN);
  if (numeral) return { kind: "literal", value: Number(numeral) };
  const quotedText = scanner.readToken(STRING_PATTERN);
  if (quotedText) return { kind: "literal", value: quotedText.slice(1, -1) };
  const path = scanner.readToken(PATH_PATTERN);
  if (path) return createPathNode(path, position);
  return parseNamedOperand(scanner, readValueToken(scanner, IDENTIFIER_PATTERN), position, depth);
}

function readValueToken(scanner: Scanner, pattern: RegExp): string {
  const token = scanner.readToken(pattern);
  if (token === undefined) throw scanner.createError("a value");
  return token;
}

/** Question names are unique in a survey, so a path's last segment identifies its target. */
function createPathNode(path: string, position: number): ExpressionNode {
  const segments = path.split("/").filter((segment) => segment !== "." && segment !== "current()");
  const name = segments.at(-1) ?? ".";
  if (name === ".") return { kind: "current", position };
  if (name !== "..") return { kind: "reference", name, position };
  return { kind: "ancestor", levelCount: segments.filter((segment) => segment === "..").length, position };
}

function parseNamedOperand(scanner: Scanner, name: string, position: number, depth: number): ExpressionNode {
  if (scanner.skipSymbol("(")) {
    const args = parseArguments(scanner, depth + 1);
    if (args.length === 0 && IMPLICIT_ARGUMENT_FUNCTIONS.includes(name))
      args.push({ kind: "current", position });
    return { kind: "call", name, args, position };
  }
  // XLSForm authors write a bare null for empty, which XPath reads as a path that matches nothing.
  if (name === "null") return { kind: "literal", value: "" };
  if (name !== "not") return { kind: "column", name, position };
  return { kind: "call", name, args: [parseChain(scanner, EQUALITY_PRECEDENCE, depth + 1)], position };
}

function parseArguments(scanner: Scanner, depth: number): ExpressionNode[] {
  if (scanner.skipSymbol(")")) return [];
  const args = [parseChain(scanner, LOWEST_PRECEDENCE, depth)];
  while (scanner.skipSymbol(",")) args.push(parseChain(scanner, LOWEST_PRECEDENCE, depth));
  scanner.expectSymbol(")");
  return args;
}

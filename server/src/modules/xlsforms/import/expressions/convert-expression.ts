import { MAX_EXPRESSION_LENGTH } from "@cairnfield/form-engine";
import {
  formatReference,
  getReferenceName,
  listNamedNodes,
  listTokens,
  parseExpression,
  replaceTokens,
  type ExpressionNode,
  type Token,
} from "@cairnfield/form-engine/authoring";
import type { DataTables } from "../data-tables.ts";
import { quoteExcerpt } from "../issue-log.ts";
import type { OutlineEntry } from "../questions/outline.ts";
import { replaceReferences } from "../text/text-references.ts";
import type { ReferenceResolver } from "./reference-resolver.ts";
import { normalizeSpelling } from "./spelling.ts";
import { listUnsupportedSyntax } from "./unsupported-syntax.ts";

const EXCERPT_LENGTH = 30;
/** `/data/group/name`, where an operand is expected. Elsewhere a slash divides. Texts are matched to skip them. */
const ABSOLUTE_PATH_PATTERN =
  /'[^']*'|"[^"]*"|(?<=(?:^|[(,=<>+*-]|\s(?:and|or|div|mod))\s{0,10})\/[\p{L}_][\p{L}\p{N}_.-]*((?:\/[\p{L}_][\p{L}\p{M}\p{N}_.-]*)+)/gu;

export interface ExpressionContext {
  resolver: ReferenceResolver;
  dataTables: DataTables;
}

interface ConvertedExpression {
  source: string;
  /** Why the expression cannot be used. Each completes a sentence whose subject is the expression. */
  causes: string[];
}

/** Points each reference at its question's unique name. One that needs no change keeps its spelling. */
function resolveReferences(
  source: string,
  reader: OutlineEntry | undefined,
  resolver: ReferenceResolver,
): ConvertedExpression {
  const causes = new Set<string>();

  function renameReference(
    sourceName: string,
    resolution = resolver.resolveName(sourceName, reader),
  ): string | undefined {
    if (resolution.name === undefined) causes.add(resolution.cause);
    return resolution.name === undefined || resolution.name === sourceName
      ? undefined
      : formatReference(resolution.name);
  }

  function renameToken(token: Token, index: number, tokens: Token[]): string | undefined {
    // Authors quote the question in jr:choice-name(), which is its last argument.
    const isQuotedReference = /^.\s*\$\{[^{}]+\}\s*.$/.test(token.text) && tokens[index + 1]?.text === ")";
    if (token.kind === "string" && isQuotedReference && source.includes("jr:choice-name")) {
      return replaceReferences(token.text, (name) => renameReference(name));
    }
    const name = getReferenceName(token);
    if (name === undefined || /^(?:\.\.?|current\(\))$/.test(name)) return undefined;
    return token.kind === "path"
      ? renameReference(name, resolver.resolvePath(token.text, reader))
      : renameReference(name);
  }

  return { source: replaceTokens(source, renameToken), causes: [...causes] };
}

/** Makes each absolute path relative to `reader`, which the language accepts. */
function relativizePaths(source: string, reader: OutlineEntry | undefined): string {
  if (!source.includes("/")) return source;
  let rootPath = ".";
  for (let entry = reader; entry; entry = entry.parent) rootPath = rootPath === "." ? ".." : `${rootPath}/..`;
  return source.replace(ABSOLUTE_PATH_PATTERN, (match, path: string | undefined) =>
    path ? rootPath + path : match,
  );
}

function describeSyntaxError(
  source: string,
  { message, position }: { message: string; position: number },
): string {
  const excerpt = source.slice(Math.max(0, position - EXCERPT_LENGTH), position + EXCERPT_LENGTH);
  return `cannot be read near ${quoteExcerpt(excerpt)}: ${message}.`;
}

function getLiteralText(node: ExpressionNode | undefined): string | undefined {
  return node?.kind === "literal" ? String(node.value) : undefined;
}

function listLookupCauses(root: ExpressionNode, dataTables: DataTables): string[] {
  const causes = listNamedNodes(root).flatMap((node) => {
    if (node.kind !== "call" || node.name !== "pulldata") return [];
    const [tableName, ...columnNames] = node.args.slice(0, 3).map(getLiteralText);
    return (
      dataTables.addLookup(
        tableName,
        columnNames.filter((name) => name !== undefined),
      ) ?? []
    );
  });
  return [...new Set(causes)];
}

/** `reader` is the row that has the expression, and undefined for a setting. */
export function convertExpression(
  cell: string,
  reader: OutlineEntry | undefined,
  { resolver, dataTables }: ExpressionContext,
): ConvertedExpression {
  if (cell.length > MAX_EXPRESSION_LENGTH) {
    return {
      source: cell,
      causes: [`is longer than ${MAX_EXPRESSION_LENGTH} characters. Split it into calculates.`],
    };
  }
  const spelledSource = normalizeSpelling(cell);
  const unsupportedCauses = listUnsupportedSyntax(listTokens(spelledSource));
  if (unsupportedCauses.length > 0) return { source: spelledSource, causes: unsupportedCauses };

  const { source, causes } = resolveReferences(relativizePaths(spelledSource, reader), reader, resolver);
  const result = parseExpression(source);
  if (result.status === "invalid")
    return { source, causes: [...causes, describeSyntaxError(source, result.error)] };
  return { source, causes: [...causes, ...listLookupCauses(result.root, dataTables)] };
}

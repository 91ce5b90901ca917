import type { XmlNode } from "easy-template-x";
import {
  formatBlockEnd,
  isMatchingEnd,
  parsePlaceholder,
  type BlockEndSyntax,
  type BlockStartSyntax,
} from "../placeholders/syntax.ts";
import type { ParsedTemplate, TemplateNode } from "../placeholders/template-tree.ts";
import type { TemplateIssue, TemplateLocation } from "../template-issue.ts";
import { findAncestor } from "./document.ts";
import type { Token } from "./placeholder-scanner.ts";

const UNSUPPORTED_LOCATIONS: TemplateLocation[] = ["footnote", "chart", "alt_text"];
const PLACEHOLDER_PATTERN = /^\{[^{}]*\}$/;

interface OpenBlock {
  token: Token;
  syntax: BlockStartSyntax;
  children: TemplateNode[];
}

function getColumnIndex(cell: XmlNode): number | undefined {
  return cell.parentNode?.childNodes?.filter(({ nodeName }) => nodeName === "w:tc").indexOf(cell);
}

/**
 * A block spans paragraphs of one container, or rows of one table. easy-template-x would repeat a column
 * for a block that ends in the column where it starts, and skip the placeholders of the other columns.
 */
function isValidSpan(startParagraph: XmlNode, endParagraph: XmlNode): boolean {
  if (startParagraph.parentNode === endParagraph.parentNode) return true;
  const startCell = findAncestor(startParagraph, ["w:tc"]);
  const endCell = findAncestor(endParagraph, ["w:tc"]);
  if (!startCell || !endCell) return false;
  return (
    findAncestor(startCell, ["w:tbl"]) === findAncestor(endCell, ["w:tbl"]) &&
    getColumnIndex(startCell) !== getColumnIndex(endCell)
  );
}

/** Nests one part's tokens. After an issue it continues, so that every issue is found in one pass. */
class TreeBuilder {
  private readonly nodes: TemplateNode[] = [];
  private readonly issues: TemplateIssue[] = [];
  private readonly openBlocks: OpenBlock[] = [];

  addToken(token: Token): void {
    const { text, location } = token;
    if (!PLACEHOLDER_PATTERN.test(text)) {
      this.addIssue("unmatched_brace", token, `{${text.replace(/[{}]/g, "").trim() || "name"}}`);
      return;
    }
    if (UNSUPPORTED_LOCATIONS.includes(location)) {
      this.addIssue("unsupported_location", token);
      return;
    }
    const syntax = parsePlaceholder(text);
    if (syntax.type === "block_end") {
      this.closeBlock(token, syntax);
      return;
    }
    const children: TemplateNode[] = [];
    (this.openBlocks.at(-1)?.children ?? this.nodes).push({ placeholder: text, location, syntax, children });
    if (syntax.type === "block_start") this.openBlocks.push({ token, syntax, children });
  }

  buildTree(): ParsedTemplate {
    this.discardOpenBlocks(0);
    return { nodes: this.nodes, issues: this.issues };
  }

  private closeBlock(token: Token, end: BlockEndSyntax): void {
    const index = this.openBlocks.findLastIndex(({ syntax }) => isMatchingEnd(syntax, end));
    const block = this.openBlocks[index];
    if (!block) {
      const innermostBlock = this.openBlocks.at(-1);
      this.addIssue("unopened_block", token, innermostBlock && formatBlockEnd(innermostBlock.syntax));
      return;
    }
    this.discardOpenBlocks(index + 1);
    this.openBlocks.pop();
    if (!isValidSpan(block.token.node, token.node)) {
      this.addIssue("misplaced_block_end", block.token, token.text);
    }
  }

  private discardOpenBlocks(startIndex: number): void {
    for (const { token, syntax } of this.openBlocks.splice(startIndex)) {
      this.addIssue("unclosed_block", token, formatBlockEnd(syntax));
    }
  }

  private addIssue(code: TemplateIssue["code"], { text, location }: Token, suggestion?: string): void {
    this.issues.push({ code, placeholder: text, location, suggestion });
  }
}

export function buildTemplateTree(tokens: Token[]): ParsedTemplate {
  const builder = new TreeBuilder();
  for (const token of tokens) builder.addToken(token);
  return builder.buildTree();
}

import { officeMarkup, xml, type XmlNode } from "easy-template-x";
import type { TemplateLocation } from "../template-issue.ts";
import { findAncestor, findDescendants } from "./document.ts";

/** A placeholder in doubled braces, a placeholder, or a lone brace with its word. */
const TOKEN_PATTERN = /\{\{[^{}]*\}\}|\{[^{}]*\}|\{[^{}\s]{0,40}|[^{}\s]{0,40}\}/g;

const LOCATION_BY_NODE_NAME = new Map<string, TemplateLocation>([
  ["w:hdr", "header"],
  ["w:ftr", "footer"],
  ["w:footnotes", "footnote"],
  ["w:endnotes", "footnote"],
  ["c:chartSpace", "chart"],
  ["w:txbxContent", "text_box"],
  ["w:tc", "table"],
]);

/** Text that contains a brace. */
export interface Token {
  text: string;
  location: TemplateLocation;
  /** The paragraph, or the picture for `alt_text`. */
  node: XmlNode;
}

function getLocation(root: XmlNode, node: XmlNode): TemplateLocation {
  if (node.nodeName === "wp:docPr") return "alt_text";
  if (node.nodeName === "a:p") return "chart";
  const container = findAncestor(node, [...LOCATION_BY_NODE_NAME.keys()]) ?? root;
  return LOCATION_BY_NODE_NAME.get(root.nodeName) ?? LOCATION_BY_NODE_NAME.get(container.nodeName) ?? "body";
}

function readText(node: XmlNode): string {
  if (node.nodeName === "wp:docPr" && xml.query.isGeneralNode(node)) return node.attributes?.descr ?? "";
  return officeMarkup.query
    .listTextNodes(node)
    .map(({ textContent }) => textContent)
    .join("");
}

/** Lists a part's tokens in document order, whatever runs they are split over. */
export function scanTokens(root: XmlNode): Token[] {
  return findDescendants(root, ["w:p", "a:p", "wp:docPr"]).flatMap((node) =>
    Array.from(readText(node).matchAll(TOKEN_PATTERN), ([text]) => ({
      text,
      location: getLocation(root, node),
      node,
    })),
  );
}

import {
  officeMarkup,
  TagPlacement,
  TemplatePlugin,
  TEXT_CONTENT_TYPE,
  xml,
  type ScopeData,
  type Tag,
  type XmlNode,
} from "easy-template-x";
import { findDescendants } from "./document.ts";

/** Stands for `w:t` until the part is filled, so that a loop never reads an answer's braces as a placeholder. */
const PENDING_TEXT_NODE_NAME = "pending:t";
const SEPARATOR_PATTERN = /(\r\n|[\r\n\v\f\u2028\u2029\t])/;

function createNode(piece: string): XmlNode {
  if (SEPARATOR_PATTERN.test(piece)) return xml.create.generalNode(piece === "\t" ? "w:tab" : "w:br");
  return xml.create.generalNode(PENDING_TEXT_NODE_NAME, {
    attributes: { "xml:space": "preserve" },
    childNodes: [xml.create.textNode(piece)],
  });
}

/** Replaces the library's text plugin, which puts a value's later lines after the rest of the run. */
export class LiteralTextPlugin extends TemplatePlugin {
  readonly contentType = TEXT_CONTENT_TYPE;

  override simpleTagReplacements(tag: Tag, data: ScopeData): void {
    if (tag.placement !== TagPlacement.TextNode) return;
    const placeholderNode = officeMarkup.query.containingTextNode(tag.xmlTextNode);
    for (const piece of data.getScopeData<string>().split(SEPARATOR_PATTERN)) {
      if (piece !== "") xml.modify.insertBefore(createNode(piece), placeholderNode);
    }
    officeMarkup.modify.removeTag(tag);
  }
}

export function commitPendingText(root: XmlNode): void {
  for (const node of findDescendants(root, [PENDING_TEXT_NODE_NAME])) node.nodeName = "w:t";
}

import { Docx, xml, type OpenXmlPart, type XmlNode } from "easy-template-x";

// Word splits a placeholder across these wrappers, and easy-template-x joins only sibling runs.
const TRANSPARENT_NODE_NAMES = ["w:ins", "w:moveTo", "w:smartTag", "w:customXml"];
const DELETED_NODE_NAMES = ["w:del", "w:moveFrom", "w:smartTagPr", "w:customXmlPr"];

interface DocumentPart {
  part: OpenXmlPart;
  root: XmlNode;
}

interface WordDocument {
  docx: Docx;
  /** The body, the headers, the footers and the charts. */
  parts: DocumentPart[];
}

export function findDescendants(root: XmlNode, nodeNames: string[]): XmlNode[] {
  return xml.query.descendants(root, ({ nodeName }) => nodeNames.includes(nodeName));
}

export function findAncestor({ parentNode }: XmlNode, nodeNames: string[]): XmlNode | undefined {
  if (!parentNode) return undefined;
  return nodeNames.includes(parentNode.nodeName) ? parentNode : findAncestor(parentNode, nodeNames);
}

function replaceNode(node: XmlNode, replacements: XmlNode[] = []): void {
  for (const replacement of [...replacements]) {
    xml.modify.remove(replacement);
    xml.modify.insertBefore(replacement, node);
  }
  xml.modify.remove(node);
}

function acceptTrackedChanges(root: XmlNode): void {
  for (const node of findDescendants(root, DELETED_NODE_NAMES)) {
    const isRowMark = node.parentNode?.nodeName === "w:trPr";
    xml.modify.remove(isRowMark ? xml.query.findParentByName(node, "w:tr") : node);
  }
  for (const node of findDescendants(root, TRANSPARENT_NODE_NAMES)) replaceNode(node, node.childNodes);
}

/** A loop cannot start in a content control, and Word overwrites the text of one that is bound to data. */
function unwrapContentControls(root: XmlNode): void {
  for (const control of findDescendants(root, ["w:sdt"])) {
    const content = control.childNodes?.find(({ nodeName }) => nodeName === "w:sdtContent");
    if (content && /[{}]/.test(xml.query.textContent(content))) replaceNode(control, content.childNodes);
  }
}

/** Opens a template with its tracked changes accepted. */
export async function openDocument(content: Buffer): Promise<WordDocument> {
  const docx = await Docx.load(content);
  const parts: DocumentPart[] = [];
  for (const part of await docx.getContentParts()) {
    const root = await part.xmlRoot();
    acceptTrackedChanges(root);
    unwrapContentControls(root);
    parts.push({ part, root });
  }
  return { docx, parts };
}

export async function saveDocument({ docx, parts }: WordDocument): Promise<Buffer> {
  await docx.contentTypes.save();
  for (const { part, root } of parts) {
    await part.rels.save();
    // As bytes, because JSZip encodes a string in chunks and corrupts an emoji that spans two of them.
    docx.rawZipFile.setFile(part.path, Buffer.from(xml.parser.serializeFile(root)));
  }
  return docx.rawZipFile.export(Buffer);
}

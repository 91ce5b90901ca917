// Writes and reads .docx files without the libraries that the server uses for them.

import { buffer } from "node:stream/consumers";
import escapeHtml from "escape-html";
import { XMLParser } from "fast-xml-parser";
import { ZipFile } from "yazl";
import { readZip } from "./exports.ts";

const RELATIONSHIP_TYPE_URL = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const NAMESPACES = `xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIP_TYPE_URL}" xmlns:wp="http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing"`;
const EMU_PER_CENTIMETRE = 360_000;
const CHARACTERS_BY_NODE_NAME: Record<string, string> = { "w:br": "\n", "w:tab": "\t" };

interface WordParts {
  header?: string;
  footer?: string;
  footnotes?: string;
  mainContentType?: string;
  otherFiles?: Record<string, Buffer>;
}

/** A node of fast-xml-parser's ordered output: its name maps to its children, and ":@" to its attributes. */
type XmlNode = Record<string, any>; // eslint-disable-line @typescript-eslint/no-explicit-any

export interface WordPicture {
  content: Buffer;
  widthCm: number;
  heightCm: number;
  description: string;
}

export interface WordContent {
  /** Those of the body, the ones in tables included. */
  paragraphs: string[];
  /** Each table's rows, as the texts of their cells. */
  tables: string[][][];
  pictures: WordPicture[];
  header: string;
  footer: string;
}

export function buildRun(text: string): string {
  return `<w:r><w:rPr><w:b/></w:rPr><w:t xml:space="preserve">${escapeHtml(text)}</w:t></w:r>`;
}

export function buildParagraphs(...texts: string[]): string {
  return texts.map((text) => `<w:p>${buildRun(text)}</w:p>`).join("");
}

export function buildTable(...rows: string[][]): string {
  const buildCell = (text: string): string => `<w:tc>${buildParagraphs(text)}</w:tc>`;
  return `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map(buildCell).join("")}</w:tr>`).join("")}</w:tbl>`;
}

export function buildZip(filesByPath: Record<string, Buffer | string>): Promise<Buffer> {
  const archive = new ZipFile();
  for (const [path, content] of Object.entries(filesByPath)) archive.addBuffer(Buffer.from(content), path);
  archive.end();
  return buffer(archive.outputStream);
}

function buildRelationships(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${RELATIONSHIP_TYPE_URL}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${relationships.join("")}</Relationships>`;
}

/** `body` and the parts are WordprocessingML. */
export function buildWordFile(body: string, parts: WordParts = {}): Promise<Buffer> {
  const {
    mainContentType = "application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml",
    header = "<w:p/>",
    footer = "<w:p/>",
    footnotes = "<w:p/>",
  } = parts;
  return buildZip({
    "[Content_Types].xml": `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/><Override PartName="/word/document.xml" ContentType="${mainContentType}"/></Types>`,
    "_rels/.rels": buildRelationships({ officeDocument: "word/document.xml" }),
    "word/_rels/document.xml.rels": buildRelationships({
      header: "header1.xml",
      footer: "footer1.xml",
      footnotes: "footnotes.xml",
    }),
    "word/document.xml": `<w:document ${NAMESPACES}><w:body>${body}</w:body></w:document>`,
    "word/header1.xml": `<w:hdr ${NAMESPACES}>${header}</w:hdr>`,
    "word/footer1.xml": `<w:ftr ${NAMESPACES}>${footer}</w:ftr>`,
    "word/footnotes.xml": `<w:footnotes ${NAMESPACES}><w:footnote>${footnotes}</w:footnote></w:footnotes>`,
    ...parts.otherFiles,
  });
}

/** Throws unless the XML is well-formed. */
function parseXml(content: Buffer): XmlNode[] {
  const options = { preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: "" };
  return new XMLParser({ ...options, trimValues: false, parseTagValue: false }).parse(
    content.toString(),
    true,
  );
}

function getName(node: XmlNode): string {
  return Object.keys(node)[0];
}

function getChildren(node: XmlNode): XmlNode[] {
  return getName(node) === "#text" ? [] : node[getName(node)];
}

function findNodes(nodes: XmlNode[], name: string): XmlNode[] {
  return nodes.flatMap((node) => (getName(node) === name ? [node] : findNodes(getChildren(node), name)));
}

function readRunContent(node: XmlNode): string {
  return getName(node) === "w:t"
    ? (node["w:t"][0]?.["#text"] ?? "")
    : (CHARACTERS_BY_NODE_NAME[getName(node)] ?? "");
}

function readParagraphs(nodes: XmlNode[]): string[] {
  return findNodes(nodes, "w:p").map((paragraph) =>
    findNodes([paragraph], "w:r").flatMap(getChildren).map(readRunContent).join(""),
  );
}

function readTable(table: XmlNode): string[][] {
  return findNodes([table], "w:tr").map((row) =>
    findNodes([row], "w:tc").map((cell) => readParagraphs([cell]).join("\n")),
  );
}

function readPicture(drawing: XmlNode, filesByPath: Record<string, Buffer>): WordPicture {
  const readAttributes = (name: string): Record<string, string> => findNodes([drawing], name)[0][":@"];
  const relationships = findNodes(parseXml(filesByPath["word/_rels/document.xml.rels"]), "Relationship");
  const relationship = relationships.find((node) => node[":@"].Id === readAttributes("a:blip")["r:embed"]);
  const { cx, cy } = readAttributes("wp:extent");
  return {
    content: filesByPath[`word/${relationship?.[":@"].Target}`],
    widthCm: Number(cx) / EMU_PER_CENTIMETRE,
    heightCm: Number(cy) / EMU_PER_CENTIMETRE,
    description: readAttributes("wp:docPr").descr,
  };
}

export async function readWordFile(content: Buffer): Promise<WordContent> {
  const filesByPath = await readZip(content);
  const body = parseXml(filesByPath["word/document.xml"]);
  return {
    paragraphs: readParagraphs(body),
    tables: findNodes(body, "w:tbl").map(readTable),
    pictures: findNodes(body, "w:drawing").map((drawing) => readPicture(drawing, filesByPath)),
    header: readParagraphs(parseXml(filesByPath["word/header1.xml"])).join("\n"),
    footer: readParagraphs(parseXml(filesByPath["word/footer1.xml"])).join("\n"),
  };
}

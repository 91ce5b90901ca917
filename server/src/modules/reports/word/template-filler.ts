import {
  Delimiters,
  DelimiterSearcher,
  ImagePlugin,
  LOOP_CONTENT_TYPE,
  LoopPlugin,
  ScopeData,
  TagParser,
  TemplateCompiler,
  TEXT_CONTENT_TYPE,
  xml,
  type ImageContent,
  type PathPart,
  type ScopeDataResolver,
  type XmlNode,
} from "easy-template-x";
import type { PlaceholderValue, PlaceholderValues, ReportImage } from "../placeholders/template-tree.ts";
import { findDescendants, openDocument, saveDocument } from "./document.ts";
import { commitPendingText, LiteralTextPlugin } from "./text-plugin.ts";

const MAX_XML_DEPTH = 200;
const PIXELS_PER_CENTIMETRE = 96 / 2.54;
const PARAGRAPH_CONTAINER_NAMES = ["w:tc", "w:hdr", "w:ftr", "w:txbxContent"];

/** `path` alternates a loop's tag and an iteration's index, and ends with the tag to look up. */
function findValue(values: PlaceholderValues, path: PathPart[]): PlaceholderValue | undefined {
  const [tag, index, ...innerPath] = path;
  const lastTag = path.at(-1);
  if (typeof tag !== "object" || typeof lastTag !== "object") return undefined;
  const loop = values.get(tag.rawText);
  const innerValues = Array.isArray(loop) && typeof index === "number" ? loop[index] : undefined;
  // A repeated table row can also hold placeholders that follow the loop's end.
  return (innerValues && findValue(innerValues, innerPath)) ?? values.get(lastTag.rawText);
}

function toImageContent({ content, mediaType, widthCm, heightCm, description }: ReportImage): ImageContent {
  return {
    _type: "image",
    source: content,
    format: mediaType,
    width: widthCm * PIXELS_PER_CENTIMETRE,
    height: heightCm * PIXELS_PER_CENTIMETRE,
    // The library searches alt text for placeholders too.
    altText: description.replace(/[{}]/g, ""),
  };
}

function createResolver(values: PlaceholderValues): ScopeDataResolver {
  return ({ path }) => {
    const value = findValue(values, path) ?? "";
    if (Array.isArray(value)) return value.map(() => ({}));
    return typeof value === "object" ? toImageContent(value) : value;
  };
}

function createCompiler(): TemplateCompiler {
  const delimiters = new Delimiters();
  const plugins = [new LoopPlugin(), new ImagePlugin(), new LiteralTextPlugin()];
  const compiler = new TemplateCompiler(
    new DelimiterSearcher(delimiters, MAX_XML_DEPTH),
    new TagParser(delimiters),
    plugins,
    { defaultContentType: TEXT_CONTENT_TYPE, containerContentType: LOOP_CONTENT_TYPE },
  );
  for (const plugin of plugins) plugin.setUtilities({ compiler });
  return compiler;
}

/** Word calls a document corrupt if a table has no rows, or a cell does not end with a paragraph. */
function repairEmptyContainers(root: XmlNode): void {
  for (const table of findDescendants(root, ["w:tbl"])) {
    if (findDescendants(table, ["w:tr"]).length === 0) xml.modify.remove(table);
  }
  for (const container of [root, ...findDescendants(root, PARAGRAPH_CONTAINER_NAMES)]) {
    const lastBlock = container.childNodes?.findLast(({ nodeName }) => /^w:(?:p|tbl|sdt)$/.test(nodeName));
    const lacksParagraph = !lastBlock || lastBlock.nodeName === "w:tbl";
    if (lacksParagraph && PARAGRAPH_CONTAINER_NAMES.includes(container.nodeName)) {
      xml.modify.appendChild(container, xml.create.generalNode("w:p"));
    }
  }
}

/** Call it in a worker process. Nothing in a template is evaluated as code. */
export async function fillTemplate(content: Buffer, values: PlaceholderValues): Promise<Buffer> {
  const document = await openDocument(content);
  const compiler = createCompiler();
  const scopeData = new ScopeData({});
  scopeData.scopeDataResolver = createResolver(values);
  const options = { maxXmlDepth: MAX_XML_DEPTH, preferParagraphLoops: true };
  const pluginContext = {};
  for (const { part, root } of document.parts) {
    await compiler.compile(root, scopeData, {
      docx: document.docx,
      currentPart: part,
      pluginContext,
      options,
    });
    commitPendingText(root);
    repairEmptyContainers(root);
  }
  return saveDocument(document);
}

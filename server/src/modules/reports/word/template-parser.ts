import type { Docx, XmlNode } from "easy-template-x";
import { ProblemError } from "../../../http/problem.ts";
import { createDamagedFileError, createInvalidFileError } from "../../../imports/errors.ts";
import type { ParsedTemplate, PlaceholderValues, TemplateNode } from "../placeholders/template-tree.ts";
import { openDocument } from "./document.ts";
import { assertReadablePackage, createFileTypeError } from "./package-check.ts";
import { scanTokens } from "./placeholder-scanner.ts";
import { fillTemplate } from "./template-filler.ts";
import { buildTemplateTree } from "./tree-builder.ts";

const MAX_PLACEHOLDER_COUNT = 100_000;
const MAX_BLOCK_DEPTH = 50;
const MAIN_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml";
const NOTE_RELATIONSHIP_TYPES = ["footnotes", "endnotes"].map(
  (name) => `http://schemas.openxmlformats.org/officeDocument/2006/relationships/${name}`,
);

async function readNoteRoots(docx: Docx): Promise<XmlNode[]> {
  const parts = await Promise.all(
    NOTE_RELATIONSHIP_TYPES.map((type) => docx.mainDocument.getPartsByType(type)),
  );
  return Promise.all(parts.flat().map((part) => part.xmlRoot()));
}

function assertBlockDepth(nodes: TemplateNode[], depth: number): void {
  if (depth > MAX_BLOCK_DEPTH) throw createInvalidFileError(`file exceeds ${MAX_BLOCK_DEPTH} nested blocks`);
  for (const { children } of nodes) assertBlockDepth(children, depth + 1);
}

/** Call it in a worker process. */
export async function parseTemplate(content: Buffer): Promise<ParsedTemplate> {
  const { docx, parts } = await openDocument(content);
  // Word refuses to open a .docx file whose content is that of a .dotx or .docm file.
  if (!(await docx.contentTypes.xmlString()).includes(MAIN_CONTENT_TYPE)) {
    throw createFileTypeError("zip");
  }
  const tokenLists = [...parts.map(({ root }) => root), ...(await readNoteRoots(docx))].map(scanTokens);
  const tokenCount = tokenLists.flat().length;
  if (tokenCount === 0) {
    throw createInvalidFileError("file has no placeholders", { reason: "no_placeholders" });
  }
  if (tokenCount > MAX_PLACEHOLDER_COUNT) {
    throw createInvalidFileError(`file exceeds ${MAX_PLACEHOLDER_COUNT} placeholders`);
  }
  const trees = tokenLists.map(buildTemplateTree);
  const nodes = trees.flatMap((tree) => tree.nodes);
  assertBlockDepth(nodes, 0);
  return { nodes, issues: trees.flatMap((tree) => tree.issues) };
}

/** Parses a file that nothing has checked yet. Call it in a worker process. */
export async function parseUploadedTemplate(content: Buffer): Promise<ParsedTemplate> {
  try {
    await assertReadablePackage(content);
    return await parseTemplate(content);
  } catch (error) {
    throw error instanceof ProblemError ? error : createDamagedFileError("file", error);
  }
}

/** Finds the layouts that only easy-template-x rejects, such as a loop that starts inside a hyperlink. */
export async function assertTemplateFillable(content: Buffer, values: PlaceholderValues): Promise<void> {
  try {
    await fillTemplate(content, values);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw createInvalidFileError(`file cannot be filled: ${reason}`, { reason: "template_not_fillable" });
  }
}

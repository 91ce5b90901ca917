import { MAX_ANONYMOUS_ATTACHMENT_BYTES, type AttachmentAnswer } from "@cairnfield/form-engine";
import { ProblemError } from "../../http/problem.ts";
import { ALLOWED_MIMES_BY_KIND } from "./media-types.ts";
import type { AttachmentDeclaration } from "./schemas.ts";

const CONTENT_FIELD_NAMES = ["mime", "sizeBytes", "sha256"] as const;
// Each revision reads all earlier declarations, so without a limit an anonymous caller could exhaust memory.
const MAX_ANONYMOUS_DECLARATION_COUNT = 5000;

function createDeclarationError(attachmentId: string, cause: string): ProblemError {
  return new ProblemError("invalid_attachments", `attachment ${attachmentId}: ${cause}`);
}

/** A declaration's id is lowercased when it is parsed; an answer keeps the case that was sent. */
function getAnswerKey({ id, questionName, kind }: AttachmentAnswer): string {
  return JSON.stringify([id.toLowerCase(), questionName, kind]);
}

/** Refuses a declaration that is repeated, matches none of `submittedAnswers` or has a disallowed mime. */
export function assertValidDeclarations(
  declarations: AttachmentDeclaration[],
  submittedAnswers: AttachmentAnswer[],
): void {
  const answerKeys = new Set(submittedAnswers.map(getAnswerKey));
  const declaredIds = new Set<string>();
  for (const declaration of declarations) {
    const { id, questionName, kind, mime } = declaration;
    if (declaredIds.has(id)) throw createDeclarationError(id, "declared more than once");
    declaredIds.add(id);
    if (!answerKeys.has(getAnswerKey(declaration))) {
      throw createDeclarationError(
        id,
        `no answer names it with questionName "${questionName}" and kind ${kind}`,
      );
    }
    const allowedMimes = ALLOWED_MIMES_BY_KIND[kind];
    if (!allowedMimes.includes(mime)) {
      throw createDeclarationError(id, `mime "${mime}" is not one of ${allowedMimes.join(", ")}`);
    }
  }
}

/**
 * Returns one declaration for each file that `storedAnswers` name, in form order and with the first
 * question that names it. The file of an answer that was dropped as hidden is left out.
 */
export function selectAnsweredDeclarations(
  declarations: AttachmentDeclaration[],
  storedAnswers: AttachmentAnswer[],
): AttachmentDeclaration[] {
  const declarationsById = new Map(declarations.map((declaration) => [declaration.id, declaration]));
  const selectedById = new Map<string, AttachmentDeclaration>();
  for (const { id, questionName } of storedAnswers) {
    const declaration = declarationsById.get(id.toLowerCase());
    if (!declaration) throw createDeclarationError(id, `answers "${questionName}" but is not declared`);
    if (!selectedById.has(declaration.id)) selectedById.set(declaration.id, { ...declaration, questionName });
  }
  return [...selectedById.values()];
}

/** An id names the same bytes in every revision, so no upload can replace an earlier revision's file. */
export function assertContentUnchanged(
  declarations: AttachmentDeclaration[],
  earlierDeclarations: AttachmentDeclaration[],
): void {
  const earlierById = new Map(earlierDeclarations.map((declaration) => [declaration.id, declaration]));
  for (const declaration of declarations) {
    const earlier = earlierById.get(declaration.id);
    const changedFieldName =
      earlier && CONTENT_FIELD_NAMES.find((name) => earlier[name] !== declaration[name]);
    if (changedFieldName) {
      throw createDeclarationError(
        declaration.id,
        `an earlier revision declares another ${changedFieldName}`,
      );
    }
  }
}

/** Pass the declarations of every revision, since a replaced revision keeps its files. */
export function assertWithinAnonymousLimit(declarations: AttachmentDeclaration[]): void {
  if (declarations.length > MAX_ANONYMOUS_DECLARATION_COUNT) {
    throw new ProblemError(
      "invalid_attachments",
      `${declarations.length} declarations exceed MAX_ANONYMOUS_DECLARATION_COUNT ${MAX_ANONYMOUS_DECLARATION_COUNT}`,
    );
  }

  const sizesById = new Map(declarations.map(({ id, sizeBytes }) => [id, sizeBytes]));
  const totalBytes = [...sizesById.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  if (totalBytes > MAX_ANONYMOUS_ATTACHMENT_BYTES) {
    throw new ProblemError(
      "invalid_attachments",
      `total sizeBytes ${totalBytes} exceeds MAX_ANONYMOUS_ATTACHMENT_BYTES ${MAX_ANONYMOUS_ATTACHMENT_BYTES}`,
    );
  }
}

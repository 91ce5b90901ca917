import { hash, randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { ATTACHMENT_KINDS } from "@cairnfield/form-engine";
import type { Agent, Test } from "supertest";
import type { AttachmentDeclaration } from "../../src/modules/attachments/schemas.ts";
import type { ResponseSubmission } from "../../src/modules/responses/schemas.ts";
import { buildDefinition, buildQuestion } from "./factories.ts";
import { test as baseTest } from "./fixtures.ts";
import { buildFileContent, buildMp4Header, JPEG_HEADER, PNG_HEADER } from "./media-files.ts";
import { createPublishedSurvey, createResponse } from "./requests.ts";

export interface TestFile {
  id: string;
  content: Buffer;
  declaration: AttachmentDeclaration;
}

/** A JPEG photo unless overridden. It answers the question that is named after its kind. */
export function buildFile({
  content = buildFileContent(JPEG_HEADER),
  kind = "photo",
  ...overrides
}: Partial<AttachmentDeclaration> & { content?: Buffer } = {}): TestFile {
  const declaration = {
    id: randomUUID(),
    questionName: kind,
    kind,
    mime: "image/jpeg",
    sizeBytes: content.length,
    sha256: hash("sha256", content),
    ...overrides,
  };
  return { id: declaration.id, content, declaration };
}

export const PHOTO = buildFile();
export const AUDIO = buildFile({
  kind: "audio",
  mime: "audio/mp4",
  content: buildFileContent(buildMp4Header("M4A ")),
});
export const SIGNATURE = buildFile({
  kind: "signature",
  mime: "image/png",
  content: buildFileContent(PNG_HEADER),
});

/** The fields of a submission that answers with `files` and declares them. */
export function declareFiles(...files: TestFile[]): Pick<ResponseSubmission, "answers" | "attachments"> {
  const attachments = files.map((file) => file.declaration);
  return {
    answers: Object.fromEntries(attachments.map(({ questionName, id }) => [questionName, id])),
    attachments,
  };
}

export function uploadFile(client: Agent, responseId: string, { id, content }: TestFile): Test {
  return client
    .post(`/responses/${responseId}/attachments`)
    .field("attachmentId", id)
    .attach("file", content, "file");
}

export function downloadFile(client: Agent, responseId: string, { id }: TestFile): Test {
  return client.get(`/responses/${responseId}/attachments/${id}`);
}

/** Includes staged files. */
export async function listStoredFileNames(mediaDirectory: string): Promise<string[]> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

interface AttachmentFixtures {
  /** Forbids edits, and has one question of each attachment kind, named after it. */
  surveyId: string;
  /** The member's response, which declares `PHOTO` and lacks its file. */
  photoResponse: ResponseSubmission;
}

export const test = baseTest.extend<AttachmentFixtures>({
  surveyId: async ({ admin }, provide) => {
    const questions = ATTACHMENT_KINDS.map((type) => buildQuestion(type, { type }));
    await provide(await createPublishedSurvey(admin, { definition: buildDefinition({ questions }) }));
  },
  photoResponse: async ({ member, surveyId }, provide) =>
    provide(await createResponse(member, surveyId, declareFiles(PHOTO))),
});

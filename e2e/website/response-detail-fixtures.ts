import { hash, randomUUID } from "node:crypto";
import { faker } from "@faker-js/faker";
import type { AdminClient } from "@/dev/admin-client";
import { drawSignature } from "@/dev/demo/responses/pictures";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { createTreePhoto } from "../support/photos";
import { submitAnswers } from "../support/responses";
import { MARKUP_TEXT } from "../support/website-driver";
import {
  buildQuestion,
  CHOICE_LISTS,
  LOCATION,
  MEDIA_QUESTIONS,
  REMARK,
  STEM_QUESTIONS,
} from "./web-form-surveys";

const INSPECTION = buildDefinition({
  choiceLists: CHOICE_LISTS,
  questions: [
    buildQuestion("tag", "text", "Tree tag", { required: true }),
    buildQuestion("visit", "select_one", "Condition", { choiceListId: "visit" }),
    LOCATION,
    REMARK,
    ...STEM_QUESTIONS,
    ...MEDIA_QUESTIONS,
    buildQuestion("roots", "photo", "Roots"),
  ],
});

/** One second of silence as 8-bit mono PCM at 8 kHz. */
function createWavFile() {
  const header = "52494646641f000057415645666d74201000000001000100401f0000401f00000100080064617461401f0000";
  return Buffer.concat([Buffer.from(header, "hex"), Buffer.alloc(8000, 128)]);
}

function buildFile<Kind>(questionName: string, kind: Kind, mime: string, content: Buffer) {
  const id = randomUUID();
  return {
    content,
    declaration: { id, questionName, kind, mime, sizeBytes: content.length, sha256: hash("sha256", content) },
  };
}

/** Publishes `INSPECTION` and stores one response to it, with every file except the photo of the roots. */
export async function createInspection(admin: AdminClient) {
  const surveyId = await admin.publishSurvey(INSPECTION, {});
  const photo = await createTreePhoto();
  const receivedFiles = [
    buildFile("photo", "photo" as const, "image/jpeg", photo),
    buildFile("voice", "audio" as const, "audio/wav", createWavFile()),
    buildFile("signature", "signature" as const, "image/png", await drawSignature(faker)),
  ];
  const missingFile = buildFile("roots", "photo" as const, "image/jpeg", photo);
  const attachments = [...receivedFiles, missingFile].map(({ declaration }) => declaration);
  const answers = {
    tag: "T-04182",
    visit: "poor",
    location: { lat: 52.72997, lon: -4.08233, accuracyM: 3, source: "gps" },
    remark: MARKUP_TEXT,
    stems: [
      {
        id: randomUUID(),
        answers: { diameter: 42, wounds: [{ id: randomUUID(), answers: { cause: "Mower" } }] },
      },
      { id: randomUUID(), answers: { diameter: 17 } },
    ],
    ...Object.fromEntries(attachments.map((file) => [file.questionName, file.id])),
  };
  const id = await submitAnswers(admin, surveyId, answers, attachments);
  for (const { declaration, content } of receivedFiles)
    await admin.uploadAttachment(id, declaration.id, content);

  const responsesPath = `/surveys/${surveyId}/responses`;
  return {
    id,
    surveyId,
    panelPath: `${responsesPath}?response=${id}`,
    editPath: `${responsesPath}/${id}/edit`,
    printPath: `${responsesPath}/${id}/print`,
  };
}

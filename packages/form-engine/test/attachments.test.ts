import { describe, expect, test } from "vitest";

import { ATTACHMENT_KINDS, listAttachmentAnswers, validateDefinition } from "../src/index.ts";
import { buildDefinition, buildQuestion, buildUuid } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const PHOTO_ID = buildUuid(101);
const AUDIO_ID = buildUuid(102);
const SIGNATURE_ID = buildUuid(103);

const QUESTIONS = [
  buildQuestion("reference", "text"),
  buildQuestion("evidence", "group", { relevant: "${reference} != 'none'" }),
  buildQuestion("overview", "photo", { parentGroupId: "evidence" }),
  buildQuestion("plots", "repeat"),
  buildQuestion("birds", "repeat", { parentRepeatId: "plots" }),
  buildQuestion("song", "audio", { parentRepeatId: "birds" }),
  buildQuestion("approval", "signature"),
];

describe("listAttachmentAnswers", () => {
  test("lists attachments in form order, inside groups and nested rows too", () => {
    const form = new FormScenario(QUESTIONS);
    form.setAnswers({ approval: SIGNATURE_ID, overview: PHOTO_ID });
    form.addRow("birds", { song: AUDIO_ID }, form.addRow("plots"));

    expect(listAttachmentAnswers(form.survey, form.getSubmission())).toEqual([
      { id: PHOTO_ID, questionName: "overview", kind: "photo" },
      { id: AUDIO_ID, questionName: "song", kind: "audio" },
      { id: SIGNATURE_ID, questionName: "approval", kind: "signature" },
    ]);
  });

  test("lists a hidden attachment for the draft and not for the submission", () => {
    const form = new FormScenario(QUESTIONS);

    form.setAnswers({ overview: PHOTO_ID, reference: "none" });

    expect(listAttachmentAnswers(form.survey, form.getDraft())).toMatchObject([{ id: PHOTO_ID }]);
    expect(listAttachmentAnswers(form.survey, form.getSubmission())).toEqual([]);
  });

  test.each([
    ["a UUID typed as text", { reference: PHOTO_ID }],
    ["a blank answer", { overview: "" }],
    ["an answer that is not a UUID", { overview: "photo.jpg" }],
    ["an answer outside its repeat", { song: AUDIO_ID }],
    ["a repeat that holds no rows", { plots: [AUDIO_ID] }],
  ])("ignores %s", (_description, answers) => {
    expect(listAttachmentAnswers(new FormScenario(QUESTIONS).survey, answers)).toEqual([]);
  });
});

describe.each(["calculation", "defaultValue"])("a %s", (field) => {
  test.each(ATTACHMENT_KINDS)("on a question of type %s blocks publishing", (type) => {
    const definition = buildDefinition([buildQuestion("evidence", type, { [field]: "uuid()" })]);

    expect(validateDefinition(definition)).toMatchObject([{ code: "unsupported_field", field }]);
  });

  test("on a photo compiles, and gives no attachment id", () => {
    const form = new FormScenario([buildQuestion("evidence", "photo", { [field]: "uuid()" })]);

    expect(form.getDraft()).toEqual({});
  });
});

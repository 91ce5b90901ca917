import type { Answers, Geopoint } from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import type { Submission, SurveyResponse } from "~/api/responses";
import { changeAnswer } from "~/features/web-form/state/answer-actions";
import { validateForm } from "~/features/web-form/state/navigation";
import { buildRecord } from "~/test/record-builder";
import { buildEditSubmission, createEditStore } from "./edit-session";

const QUESTIONS: Parameters<typeof buildRecord>[0] = [
  { name: "remark", type: "text" },
  { name: "location", type: "geopoint" },
  { name: "photo", type: "photo" },
  { name: "stamp", type: "calculate", calculation: "concat(property('username'), ' ', ${remark})" },
];
const FIX: Geopoint = { lat: 52.73, lon: -4.08, accuracyM: 3, source: "gps" };
const MAP_POINT: Geopoint = { lat: 52.74, lon: -4.09, accuracyM: null, source: "map" };
const PHOTO = {
  id: "5f0c1b9e-3a52-4c7d-9d1e-7b6a2c4e8f10",
  questionName: "photo",
  kind: "photo",
  mime: "image/jpeg",
  sizeBytes: 2000,
  sha256: "ab".repeat(32),
} as const;

function buildEdit(
  response: Partial<SurveyResponse>,
  changes: Partial<Answers>,
  earlierSubmission?: Submission,
): Submission {
  const record = buildRecord(QUESTIONS, response);
  const store = createEditStore(record);
  for (const [name, value] of Object.entries(changes)) changeAnswer(store, { name }, value);
  validateForm(store);
  return buildEditSubmission(record, store.getState(), earlierSubmission);
}

describe("geometry", () => {
  test("follows a moved geopoint", () => {
    expect(
      buildEdit({ answers: { location: FIX }, geometry: FIX }, { location: MAP_POINT }).geometry,
    ).toEqual(MAP_POINT);
  });

  test("is dropped with a cleared geopoint", () => {
    expect(
      buildEdit({ answers: { location: FIX }, geometry: FIX }, { location: undefined }).geometry,
    ).toBeUndefined();
  });

  test("keeps a quick capture's fix that no question holds", () => {
    expect(buildEdit({ geometry: FIX }, { remark: "Deep" }).geometry).toEqual(FIX);
  });
});

test("declares a kept file that has not arrived", () => {
  const response = { answers: { photo: PHOTO.id }, attachments: [{ ...PHOTO, isReceived: false }] };

  expect(buildEdit(response, { remark: "Deep" }).attachments).toEqual([PHOTO]);
});

test("evaluates expressions as the response's author", () => {
  expect(buildEdit({}, { remark: "Deep" }).answers.stamp).toBe("worker@north.example Deep");
});

test("repeats an earlier attempt whose answers are the same", () => {
  const earlierSubmission = buildEdit({}, { remark: "Deep" });

  expect(buildEdit({}, { remark: "Deep" }, earlierSubmission).revisionId).toBe(earlierSubmission.revisionId);
});

test("bases a changed attempt on the earlier one too", () => {
  const earlierSubmission = buildEdit({}, { remark: "Deep" });

  expect(buildEdit({}, { remark: "Wide" }, earlierSubmission).baseRevisionIds).toEqual([
    "base-revision-id",
    earlierSubmission.revisionId,
  ]);
});

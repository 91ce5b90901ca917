import { expect, test } from "vitest";
import {
  applyQuickCapture,
  compileSurvey,
  createFormState,
  findFirstGeopoint,
  getSubmissionAnswers,
  validateDefinition,
  type Geopoint,
  type Question,
} from "../src/index.ts";
import {
  buildCalculate,
  buildChoice,
  buildDefinition,
  buildList,
  buildQuestion,
  buildUuid,
  TEST_CONTEXT,
} from "./builders.ts";

const FIX: Geopoint = { lat: 52.73, lon: -4.08, accuracyM: 4, source: "gps" };
const PICKED_POINT: Geopoint = { lat: 1, lon: 2, accuracyM: null, source: "map" };

function buildQuickDefinition(questions: Question[], speciesOverrides: Partial<Question> = {}) {
  const species = buildQuestion("species", "select_one", { choiceListId: "species", ...speciesOverrides });
  return buildDefinition([species, ...questions], { quickCaptureFieldId: "species" });
}

function captureOak(questions: Question[]) {
  const survey = compileSurvey(buildQuickDefinition(questions));
  const newState = createFormState(survey, undefined, TEST_CONTEXT);
  return getSubmissionAnswers(survey, applyQuickCapture(survey, newState, "oak", FIX));
}

test("a tap answers the choice and the first geopoint only", () => {
  const answers = captureOak([buildQuestion("trunk", "geopoint"), buildQuestion("access", "geopoint")]);

  expect(answers).toEqual({ species: "oak", trunk: FIX });
});

test("a tap skips a geopoint that its choice hides", () => {
  const answers = captureOak([
    buildQuestion("elm_location", "geopoint", { relevant: "${species} = 'elm'" }),
    buildQuestion("trunk", "geopoint"),
  ]);

  expect(answers).toEqual({ species: "oak", trunk: FIX });
});

test("a tap fills defaults and calculations", () => {
  const answers = captureOak([
    buildQuestion("visit_date", "date", { defaultValue: "today()" }),
    buildCalculate("code", "concat(${species}, '-1')"),
  ]);

  expect(answers).toEqual({ species: "oak", visit_date: "2026-03-02", code: "oak-1" });
});

test.each([
  ["text question", [buildQuestion("remarks", "text", { required: true })]],
  [
    "question that one choice shows",
    [buildQuestion("remarks", "text", { required: true, relevant: "${species} = 'elm'" })],
  ],
  [
    "second geopoint",
    [buildQuestion("trunk", "geopoint"), buildQuestion("remarks", "geopoint", { required: true })],
  ],
])("publishing refuses a required %s", (_description, questions) => {
  expect(validateDefinition(buildQuickDefinition(questions))).toMatchObject([
    { code: "quick_capture_unfillable", questionName: "remarks", field: "required" },
  ]);
});

test.each([
  ["geopoint", [buildQuestion("trunk", "geopoint", { required: true })]],
  ["question with a default", [buildQuestion("day", "date", { required: true, defaultValue: "today()" })]],
  [
    "question that no tap shows",
    [
      buildQuestion("remarks", "text"),
      buildQuestion("photo", "photo", { required: true, relevant: "${remarks} != ''" }),
    ],
  ],
])("publishing accepts a required %s", (_description, questions) => {
  expect(validateDefinition(buildQuickDefinition(questions, { required: true }))).toEqual([]);
});

test("publishing refuses a quick capture question that starts hidden", () => {
  const definition = buildQuickDefinition([buildQuestion("remarks", "text")], {
    relevant: "${remarks} != ''",
  });

  expect(validateDefinition(definition)).toMatchObject([
    { code: "invalid_value", field: "quickCaptureFieldId" },
  ]);
});

test("publishing refuses more than 100 buttons", () => {
  const items = buildList(101, (index) => buildChoice(`species_${index}`, "Species"));

  const issues = validateDefinition({ ...buildQuickDefinition([]), choiceLists: [{ id: "species", items }] });

  expect(issues).toMatchObject([{ code: "limit_exceeded", field: "quickCaptureFieldId" }]);
});

test("the geometry is the first answered geopoint outside every repeat", () => {
  const survey = compileSurvey(
    buildDefinition([
      buildQuestion("stems", "repeat"),
      buildQuestion("stem_location", "geopoint", { parentRepeatId: "stems" }),
      ...["gate", "trunk", "access"].map((name) => buildQuestion(name, "geopoint")),
    ]),
  );
  const stems = [{ id: buildUuid(1), answers: { stem_location: PICKED_POINT } }];

  expect(findFirstGeopoint(survey, { stems, access: PICKED_POINT, trunk: FIX })).toEqual(FIX);
});

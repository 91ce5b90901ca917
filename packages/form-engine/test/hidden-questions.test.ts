import { expect, test } from "vitest";
import { applyQuickCapture, findFirstGeopoint, getDraftAnswers, getResponseTitle } from "../src/index.ts";
import { buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const SOURCE = buildQuestion("source", "text", { appearance: "hidden", defaultValue: "'phone'" });

const GEOPOINTS = [
  buildQuestion("origin", "geopoint", { appearance: "hidden" }),
  buildQuestion("site", "geopoint"),
];
const FIX = { lat: 48, lon: -123, accuracyM: 5, source: "gps" } as const;

test("a question with appearance hidden has no page", () => {
  expect(new FormScenario([SOURCE, buildQuestion("species", "text")]).listPageNames()).toEqual(["species"]);
});

test("a group with appearance hidden hides its questions", () => {
  const questions = [
    buildQuestion("inputs", "group", { appearance: "hidden" }),
    buildQuestion("code", "text", { parentGroupId: "inputs" }),
  ];

  expect(new FormScenario(questions).listPageNames()).toEqual([]);
});

test("a hidden question's answer is submitted", () => {
  expect(new FormScenario([SOURCE]).getSubmission()).toEqual({ source: "phone" });
});

test("a hidden question is never required", () => {
  const form = new FormScenario([buildQuestion("code", "text", { appearance: "hidden", required: true })]);

  expect(form.listErrors()).toEqual([]);
});

test("a hidden question's invalid result counts as empty", () => {
  const form = new FormScenario([
    buildQuestion("tree", "select_one", {
      appearance: "hidden",
      choiceListId: "species",
      defaultValue: "'yew'",
    }),
  ]);

  expect({ errors: form.listErrors(), answers: form.getSubmission() }).toEqual({ errors: [], answers: {} });
});

test("a hidden question does not name the response", () => {
  const form = new FormScenario([SOURCE, buildQuestion("owner", "text")]);

  form.setAnswer("owner", "Maya");

  expect(getResponseTitle(form.survey, form.state, "en")).toBe("Maya");
});

test("a visible geopoint locates the response before a hidden one", () => {
  const { survey } = new FormScenario(GEOPOINTS);

  expect(findFirstGeopoint(survey, { origin: { ...FIX, lat: 0 }, site: FIX })).toEqual(FIX);
});

test("quick capture puts the fix in the visible geopoint", () => {
  const species = buildQuestion("species", "select_one", { choiceListId: "species" });
  const { survey, state } = new FormScenario([species, ...GEOPOINTS], { quickCaptureFieldId: "species" });

  const answers = getDraftAnswers(survey, applyQuickCapture(survey, state, "oak", FIX));

  expect(answers).toEqual({ species: "oak", site: FIX });
});

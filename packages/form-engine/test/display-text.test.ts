import { describe, expect, test } from "vitest";

import {
  getLocalizedText,
  getAnswerText,
  getGenericLabel,
  getResponseTitle,
  resolveText,
  type Answers,
  type LocalizedText,
  type TextSegment,
} from "../src/index.ts";
import { buildCascade, buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

function createTreeForm(answers: Answers, responseTitle?: string): FormScenario {
  const questions = [
    buildQuestion("height", "decimal"),
    buildQuestion("species", "select_multiple", { choiceListId: "species" }),
    buildQuestion("tree_tag", "text"),
  ];
  const form = new FormScenario(questions, { responseTitle });
  form.setAnswers(answers);
  return form;
}

function resolveLabel(label: string, answers: Answers = {}): TextSegment[] {
  const { survey, state } = createTreeForm(answers);
  return resolveText(survey, state, { name: "height" }, { en: label }, "es");
}

function buildSegment(text: string, style: Partial<TextSegment> = {}): TextSegment {
  return { text, isBold: false, isItalic: false, ...style };
}

test.each<[LocalizedText | undefined, string, string]>([
  [{ en: "Height", es: "Altura" }, "es", "Altura"],
  [{ en: "Height" }, "es", "Height"],
  [{ en: "Height", es: " " }, "es", "Height"],
  [{ en: "Height" }, "constructor", "Height"],
  [{ fr: "Hauteur" }, "es", ""],
  [undefined, "es", ""],
])("localizes %j in %s as %j", (texts, language, expected) => {
  expect(getLocalizedText(createTreeForm({}).survey, texts, language)).toBe(expected);
});

describe("a label", () => {
  test.each([
    ["**oak**", { isBold: true }],
    ["__oak__", { isBold: true }],
    ["*oak*", { isItalic: true }],
    ["_oak_", { isItalic: true }],
    ["***oak***", { isBold: true, isItalic: true }],
    ["**_oak_**", { isBold: true, isItalic: true }],
  ])("styles %s", (label, style) => {
    expect(resolveLabel(label)).toEqual([buildSegment("oak", style)]);
  });

  test.each(["2 * 3 * 4", "plot_id_code", "Name: ______", "**unclosed", "Costs $5 {net}", "C:\\data"])(
    "leaves %s as it is",
    (label) => {
      expect(resolveLabel(label)).toEqual([buildSegment(label)]);
    },
  );

  test("shows an escaped delimiter", () => {
    expect(resolveLabel("\\*oak\\*")).toEqual([buildSegment("*oak*")]);
  });

  test("inserts an answer as text, never as markup", () => {
    const segments = resolveLabel("Tag **${tree_tag}**", { tree_tag: "_a_ ${height}" });

    expect(segments).toEqual([buildSegment("Tag "), buildSegment("_a_ ${height}", { isBold: true })]);
  });

  test("inserts choices by their labels in the current language", () => {
    expect(resolveLabel("${species}", { species: ["oak", "ash"] })).toEqual([buildSegment("Roble, Ash")]);
  });

  test("inserts the answer of its own repeat row", () => {
    const form = new FormScenario([
      buildQuestion("members", "repeat"),
      buildQuestion("member", "text", { parentRepeatId: "members" }),
    ]);
    form.addRow("members", { member: "Ana" });
    const path = { name: "member", rowId: form.addRow("members", { member: "Luis" }) };

    const segments = resolveText(form.survey, form.state, path, { en: "Age of ${member}" }, "en");

    expect(segments).toEqual([buildSegment("Age of Luis")]);
  });
});

describe("a response's title", () => {
  test.each([
    [undefined, "Roble"],
    ["${species}", "Roble"],
    ["concat(${tree_tag}, ': ', ${species}, ' ', ${height} * 2)", "T-14: Roble 9"],
    ["''", "Roble"],
  ])("from the expression %s is %s", (responseTitle, expected) => {
    const { survey, state } = createTreeForm(
      { height: "4,5", species: ["oak"], tree_tag: "T-14" },
      responseTitle,
    );

    expect(getResponseTitle(survey, state, "es")).toBe(expected);
  });

  test("is undefined with no text or choice answer", () => {
    const { survey, state } = createTreeForm({ height: 4 });

    expect(getResponseTitle(survey, state, "en")).toBeUndefined();
  });
});

test("a generic label has no markup and an ellipsis for each reference", () => {
  const { survey } = new FormScenario([
    buildQuestion("person", "text"),
    buildQuestion("age", "integer", { labels: { en: "**Age** of ${person}" } }),
  ]);

  expect(getGenericLabel(survey, "age", "en")).toBe("Age of …");
});

test("an answer's text is the label under its own parent when a cascade repeats the value", () => {
  const form = new FormScenario(buildCascade());

  form.setAnswers({ district: "south", ward: "central" });

  expect(getAnswerText(form.survey, form.state, { name: "ward" }, "en")).toBe("South Central");
});

test.each([
  ["Planted by **${owner}**", "Planted by Maya"],
  ["Same as ${origin}", "Same as Same as ${origin}"],
  [" ", "planted"],
])("shows an answer whose choice has the label %j as %j", (label, expectedText) => {
  const form = new FormScenario(
    [buildQuestion("owner", "text"), buildQuestion("origin", "select_one", { choiceListId: "origins" })],
    { choiceLists: [{ id: "origins", items: [{ value: "planted", labels: { en: label } }] }] },
  );

  form.setAnswers({ owner: "Maya", origin: "planted" });

  expect(getAnswerText(form.survey, form.state, { name: "origin" }, "en")).toBe(expectedText);
});

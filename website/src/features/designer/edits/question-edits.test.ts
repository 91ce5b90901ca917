import { describe, expect, test } from "vitest";
import { buildIndentedSurvey } from "~/test/indented-survey";
import {
  changeQuestionKind,
  findQuestion,
  renameQuestion,
  setLabels,
  toggleAppearance,
} from "./question-edits";
import { APPEARANCE_OPTIONS } from "./question-kinds";

const NO_NAMES = new Set<string>();

describe("setLabels", () => {
  test("makes a derived name and its references follow the label", () => {
    const survey = buildIndentedSurvey(["age", "b"], {
      b: { relevant: "${age} > 1", hints: { en: "Aged ${age}" } },
    });

    expect(setLabels(survey, "age", { en: "Tree age" }, NO_NAMES).questions).toMatchObject([
      { name: "tree_age" },
      { relevant: "${tree_age} > 1", hints: { en: "Aged ${tree_age}" } },
    ]);
  });

  test.each([
    { reason: "it was chosen by hand", fields: { labels: { en: "How old?" } }, publishedNames: NO_NAMES },
    { reason: "it is published", fields: {}, publishedNames: new Set(["age"]) },
    { reason: "the published names are loading", fields: {}, publishedNames: undefined },
  ])("keeps the name when $reason", ({ fields, publishedNames }) => {
    const survey = setLabels(
      buildIndentedSurvey(["age"], { age: fields }),
      "age",
      { en: "Years" },
      publishedNames,
    );

    expect(findQuestion(survey, "age").name).toBe("age");
  });

  test.each([
    { owner: "another question", survey: buildIndentedSurvey(["a", "age"]), publishedNames: NO_NAMES },
    { owner: "a published question", survey: buildIndentedSurvey(["a"]), publishedNames: new Set(["age"]) },
    {
      owner: "a dangling reference",
      survey: buildIndentedSurvey(["a", "b"], { b: { relevant: "${age} > 1" } }),
      publishedNames: NO_NAMES,
    },
  ])("avoids the name of $owner", ({ survey, publishedNames }) => {
    expect(findQuestion(setLabels(survey, "a", { en: "Age" }, publishedNames), "a").name).toBe("age_2");
  });
});

describe("renameQuestion", () => {
  test("leaves references with the other question that has the old name", () => {
    const survey = buildIndentedSurvey(["age", "copy", "b"], {
      copy: { name: "age" },
      b: { relevant: "${age} > 1" },
    });

    expect(findQuestion(renameQuestion(survey, "copy", "years"), "b").relevant).toBe("${age} > 1");
  });
});

describe("changeQuestionKind", () => {
  test("drops what a text question cannot have", () => {
    const fields = { appearance: "minimal", choiceFilter: "true()", defaultValue: "'yes'", required: true };
    const survey = { ...buildIndentedSurvey(["a:select_one"], { a: fields }), quickCaptureFieldId: "a" };

    expect(changeQuestionKind(survey, "a", "text")).toEqual(
      buildIndentedSurvey(["a"], { a: { required: true } }),
    );
  });

  test("keeps the choices and the dropdown between choice types", () => {
    const fields = { a: { appearance: "minimal" } };

    expect(changeQuestionKind(buildIndentedSurvey(["a:select_one"], fields), "a", "select_multiple")).toEqual(
      buildIndentedSurvey(["a:select_multiple"], fields),
    );
  });

  test("keeps a hidden group hidden when it becomes a page", () => {
    const survey = buildIndentedSurvey(["inputs:group"], { inputs: { appearance: "hidden" } });

    expect(changeQuestionKind(survey, "inputs", "page").questions[0].appearance).toBe("field-list hidden");
  });

  test("a note that becomes a question stops blocking", () => {
    const survey = buildIndentedSurvey(["check:note"], { check: { blocking: true } });

    expect(changeQuestionKind(survey, "check", "text")).toEqual(buildIndentedSurvey(["check"]));
  });

  test("relinks the children of a page that becomes a repeat", () => {
    const survey = buildIndentedSurvey(["site:group", "  a"], { site: { appearance: "field-list" } });

    expect(changeQuestionKind(survey, "site", "repeat")).toEqual(buildIndentedSurvey(["site:repeat", "  a"]));
  });
});

describe("toggleAppearance", () => {
  test("removes an option's synonyms and keeps unknown tokens", () => {
    const [question] = buildIndentedSurvey(["a:select_one"], {
      a: { appearance: "autocomplete likert" },
    }).questions;

    expect(toggleAppearance(question, APPEARANCE_OPTIONS.select_one[0], false)).toBe("likert");
  });
});

import { describe, expect, test } from "vitest";

import {
  compileSurvey,
  MAX_CHOICE_COUNT,
  MAX_EXPRESSION_DEPTH,
  MAX_EXPRESSION_LENGTH,
  MAX_NESTING_DEPTH,
  MAX_QUESTION_COUNT,
  surveyDefinitionSchema,
  validateDefinition,
  type DefinitionIssue,
  type Question,
  type SurveyDefinition,
} from "../src/index.ts";
import {
  buildCalculate,
  buildCascade,
  buildChoice,
  buildDefinition,
  buildList,
  buildQuestion,
} from "./builders.ts";

function listIssues(questions: Question[], overrides: Partial<SurveyDefinition> = {}): DefinitionIssue[] {
  return validateDefinition(buildDefinition(questions, overrides));
}

function buildNestedGroups(depth: number): Question[] {
  const groups = buildList(depth, (index) =>
    buildQuestion(`level${index + 1}`, "group", { parentGroupId: `level${index}` }),
  );
  return [buildQuestion("level0", "group"), ...groups];
}

test("accepts a valid definition", () => {
  expect(listIssues(buildCascade(), { quickCaptureFieldId: "district", responseTitle: "${ward}" })).toEqual(
    [],
  );
});

test("treats a blank expression as absent", () => {
  expect(listIssues([buildQuestion("remarks", "text", { relevant: " ", repeatCount: "" })])).toEqual([]);
});

test("refuses a misspelled field instead of dropping it", () => {
  const definition = {
    ...buildDefinition([]),
    questions: [{ ...buildQuestion("age", "integer"), relevent: "1" }],
  };

  expect(surveyDefinitionSchema.safeParse(definition).error?.issues).toMatchObject([{ keys: ["relevent"] }]);
});

test("refuses to compile an invalid definition", () => {
  expect(() => compileSurvey(buildDefinition([buildCalculate("total", "1 +")]))).toThrow("syntax_error");
});

describe("an expression", () => {
  test.each([
    ["1 +", "syntax_error", 3],
    ["(1 + 2", "syntax_error", 6],
    ["1 2", "syntax_error", 2],
    [". = 'oak", "syntax_error", 4],
    ["1 + ${depth}", "unknown_name", 4],
    ["${constructor}", "unknown_name", 0],
    [". = yes", "unknown_name", 4],
    [".. = 1", "unknown_name", 0],
    ["1 + toString(1)", "unknown_function", 4],
    ["if(1, 2)", "wrong_arity", 0],
    ["today(1)", "wrong_arity", 0],
    [". > random()", "invalid_call", 4],
    ["regex(., '(?=a)b')", "invalid_call", 0],
    ["digest(., 'CRC-32')", "invalid_call", 0],
    ["digest(., 'MD5', 'base32')", "invalid_call", 0],
    ["position(1)", "invalid_call", 0],
    ["property('email')", "invalid_call", 0],
    ["pulldata('prices', 'price', 'species', .)", "invalid_call", 0],
    ["indexed-repeat(${age}, ${age}, 1)", "invalid_call", 0],
    ["jr:choice-name(., '${age}')", "invalid_call", 0],
  ])("%s gives %s at position %i", (constraint, code, position) => {
    const issues = listIssues([buildQuestion("age", "integer", { constraint })]);

    expect(issues).toMatchObject([{ code, position, questionName: "age", field: "constraint" }]);
  });
});

describe("a cycle", () => {
  test("is reported once, without the questions that merely depend on it", () => {
    const issues = listIssues([
      buildCalculate("report", "${gross}"),
      buildCalculate("gross", "1 + ${net}"),
      buildQuestion("net", "decimal", { relevant: "${gross} > 0" }),
    ]);

    expect(issues).toEqual([
      {
        code: "cycle",
        message: "dependency cycle: gross -> net -> gross",
        questionName: "gross",
        field: "calculation",
        position: 4,
      },
    ]);
  });

  test.each(["${total} + 1", ". + 1", "string-length()"])(
    "is found in the self-reference %s",
    (calculation) => {
      expect(listIssues([buildCalculate("total", calculation)])).toMatchObject([{ code: "cycle" }]);
    },
  );

  test('is not found in a calculation that is "." alone', () => {
    expect(listIssues([buildCalculate("reserved", ".")])).toEqual([]);
  });

  test("is found through the relevance that a child inherits", () => {
    const issues = listIssues([
      buildQuestion("site", "group", { relevant: "${street} != ''" }),
      buildQuestion("street", "text", { parentGroupId: "site" }),
    ]);

    expect(issues).toMatchObject([{ code: "cycle", questionName: "site", field: "relevant" }]);
  });
});

test.each<[Partial<Question>, string, string]>([
  [{ name: "2nd" }, "invalid_value", "name"],
  [{ name: "__proto__" }, "invalid_value", "name"],
  [{ name: "first" }, "duplicate_value", "name"],
  [{ id: "first" }, "duplicate_value", "id"],
  [{ parentGroupId: "first" }, "invalid_parent", "parentGroupId"],
  [{ parentRepeatId: "missing" }, "invalid_parent", "parentRepeatId"],
  [{ type: "group", parentGroupId: "second" }, "invalid_parent", "parentGroupId"],
  [{ type: "select_one" }, "missing_value", "choiceListId"],
  [{ type: "select_one", choiceListId: "missing" }, "unknown_name", "choiceListId"],
  [
    { type: "select_one", choiceListId: "wards", choiceFilter: "county = 'a'" },
    "unknown_name",
    "choiceFilter",
  ],
  [{ type: "calculate" }, "missing_value", "calculation"],
  [{ type: "range", range: { start: 1, end: 5, step: 0 } }, "invalid_value", "range"],
  [{ trigger: "${first}" }, "missing_value", "calculation"],
  [{ trigger: "1", calculation: "2" }, "invalid_value", "trigger"],
  [{ repeatCount: "2" }, "unsupported_field", "repeatCount"],
  [{ hints: { es: "Ver ${third}" } }, "unknown_name", "hints"],
])("a question with %j gives %s on %s", (overrides, code, field) => {
  const issues = listIssues([buildQuestion("first", "text"), buildQuestion("second", "text", overrides)]);

  expect(issues).toMatchObject([{ code, field }]);
});

test("refuses a question whose parentRepeatId omits the repeat around its group", () => {
  const issues = listIssues([
    buildQuestion("trees", "repeat"),
    buildQuestion("size", "group", { parentRepeatId: "trees" }),
    buildQuestion("height", "decimal", { parentGroupId: "size" }),
  ]);

  expect(issues).toMatchObject([{ code: "invalid_parent", questionName: "height" }]);
});

test.each<[Partial<SurveyDefinition>, string, string]>([
  [{ title: " " }, "missing_value", "title"],
  [{ questions: [] }, "missing_value", "questions"],
  [{ defaultLang: "fr" }, "invalid_value", "defaultLang"],
  [{ languages: ["en", "en"] }, "duplicate_value", "languages"],
  [{ quickCaptureFieldId: "remarks" }, "invalid_value", "quickCaptureFieldId"],
  [{ responseTitle: "${missing}" }, "unknown_name", "responseTitle"],
])("a survey with %j gives %s on %s", (overrides, code, field) => {
  expect(listIssues([buildQuestion("remarks", "text")], overrides)).toMatchObject([{ code, field }]);
});

test.each([
  [[], "missing_value"],
  [[""], "missing_value"],
  [["oak", "oak"], "duplicate_value"],
  [["red oak"], "invalid_value"],
])("a multiple choice over the values %j gives %s", (values, code) => {
  const choiceLists = [{ id: "list", items: values.map((value) => buildChoice(value, "Label")) }];

  const issues = listIssues([buildQuestion("species", "select_multiple", { choiceListId: "list" })], {
    choiceLists,
  });

  expect(issues).toMatchObject([{ code }]);
});

describe("a limit", () => {
  const choices = buildList(MAX_CHOICE_COUNT + 1, (index) => buildChoice(String(index), "Label"));

  test.each<[string, Partial<SurveyDefinition>]>([
    [
      "MAX_QUESTION_COUNT",
      { questions: buildList(MAX_QUESTION_COUNT + 1, (index) => buildQuestion(`text${index}`, "text")) },
    ],
    ["MAX_CHOICE_COUNT", { choiceLists: [{ id: "list", items: choices }] }],
    ["MAX_NESTING_DEPTH", { questions: buildNestedGroups(MAX_NESTING_DEPTH + 1) }],
    ["MAX_EXPRESSION_LENGTH", { responseTitle: "1".repeat(MAX_EXPRESSION_LENGTH + 1) }],
    ["MAX_EXPRESSION_DEPTH", { responseTitle: "(".repeat(MAX_EXPRESSION_DEPTH + 1) }],
  ])("is named when %s is exceeded", (limitName, overrides) => {
    const issues = listIssues([buildQuestion("remarks", "text")], overrides);

    expect(issues).toMatchObject([{ message: expect.stringContaining(limitName) }]);
  });

  test("allows the maximum nesting depth itself", () => {
    expect(listIssues(buildNestedGroups(MAX_NESTING_DEPTH))).toEqual([]);
  });
});

import {
  compileSurvey,
  createFormState,
  getSubmissionAnswers,
  listPages,
  setFormContext,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import { convertForm, convertRow } from "../support/xlsforms.ts";

const CONTEXT = { now: "2030-03-02T09:30:00.000+01:00", username: "maya@example.org", deviceId: "phone-1" };

function listPageNames(definition: SurveyDefinition): string[] {
  const survey = compileSurvey(definition);
  return listPages(survey, createFormState(survey, undefined, CONTEXT)).map(({ name }) => name);
}

describe("types", () => {
  test.each([
    ["string", "text"],
    ["Int", "integer"],
    ["add decimal prompt", "decimal"],
    ["q date", "date"],
    ["date time", "datetime"],
    ["gps", "geopoint"],
    ["image", "photo"],
    ["select one from yes_no", "select_one"],
    ["Select_One  yes_no", "select_one"],
    ["select-one yes_no", "select_one"],
    ["select1 yes_no", "select_one"],
    ["add select one prompt using yes_no", "select_one"],
    ["select all that apply from yes_no", "select_multiple"],
  ])("reads %s as %s", async (type, expectedType) => {
    const { question, issues } = await convertRow({ type });

    expect({ type: question.type, issues }).toEqual({ type: expectedType, issues: [] });
  });

  test("an image with appearance signature is a signature", async () => {
    const { question } = await convertRow({ type: "image", appearance: "Signature" });

    expect(question).toMatchObject({ type: "signature", appearance: undefined });
  });

  test("a grid's heading collects no answer", async () => {
    const { question } = await convertRow({
      type: "select_one yes_no",
      appearance: "label",
      required: "yes",
    });

    expect(question).toMatchObject({ readOnly: true, required: undefined });
  });

  test("acknowledge offers the one choice OK", async () => {
    const { question, lists } = await convertRow({ type: "acknowledge" });

    expect(lists[question.choiceListId]).toEqual([{ value: "OK", labels: { en: "OK" } }]);
  });

  test("metadata rows record the start, end, day, user and device", async () => {
    const types = ["start", "end", "today", "username", "deviceid"];
    const survey = compileSurvey((await convertForm(types.map((type) => ({ type, name: type })))).definition);
    const submittedAt = "2030-03-03T17:00:00.000+01:00";

    const state = setFormContext(survey, createFormState(survey, undefined, CONTEXT), {
      ...CONTEXT,
      now: submittedAt,
    });

    expect(getSubmissionAnswers(survey, state)).toEqual({
      start: CONTEXT.now,
      end: submittedAt,
      today: "2030-03-02",
      username: CONTEXT.username,
      deviceid: CONTEXT.deviceId,
    });
  });

  test.each([
    ["a hidden row", { type: "hidden", default: "office" }],
    ["a type that starts with hidden", { type: "hidden string" }],
    ["a labelled calculate", { type: "calculate", calculation: "1" }],
    ["a calculated question with no label", { label: undefined, calculation: "1" }],
    ["a question with appearance hidden", { appearance: "hidden" }],
  ])("%s is not shown", async (_kind, row) => {
    expect(listPageNames((await convertRow(row)).definition)).toEqual(["a"]);
  });

  test("a note with a calculation shows its result", async () => {
    const { definition } = await convertRow({ type: "note", calculation: "${a}", appearance: "w1" });

    expect(listPageNames(definition)).toEqual(["a", "q"]);
  });

  test.each(["start=0 end=1 step=0.5", "Start = 0; End = 1; Step = 0,5", "start=0,end=1,step=-0.5"])(
    "reads the range %s",
    async (parameters) => {
      const { question } = await convertRow({ type: "range", parameters });

      expect(question.range).toEqual({ start: 0, end: 1, step: 0.5 });
    },
  );

  test.each(["end=1,000", "end=5x"])("the range %s is an error", async (parameters) => {
    expect((await convertRow({ type: "range", parameters })).errors).toMatchObject([
      { column: "parameters" },
    ]);
  });
});

describe("required", () => {
  test.each([
    ["yes", true],
    ["TRUE", true],
    [true, true],
    ["true()", true],
    [1, true],
    ["No", undefined],
    [false, undefined],
    ["false()", undefined],
  ])("reads %s", async (required, expected) => {
    const { question, issues } = await convertRow({ required });

    expect({ required: question.required, issues }).toEqual({ required: expected, issues: [] });
  });

  test("a required note with a condition blocks the form", async () => {
    const { question } = await convertRow({ type: "note", required: "yes", relevant: "${a} = 'x'" });

    expect(question.blocking).toBe(true);
  });

  test("a required note with no condition of its own blocks on its group's condition", async () => {
    const { questions } = await convertForm([
      { type: "begin group", name: "refusal", relevant: "1 > 2" },
      { type: "note", name: "stop", required: "yes" },
      { type: "end group" },
    ]);

    expect(questions.stop).toMatchObject({ blocking: true, relevant: "1 > 2" });
  });

  test("a required note with no condition gives a warning and does not block", async () => {
    const { question, warnings } = await convertRow({ type: "note", required: "yes" });

    expect({ blocking: question.blocking, warningCount: warnings.length }).toEqual({
      blocking: undefined,
      warningCount: 1,
    });
  });
});

describe("defaults", () => {
  test.each([
    ["text", "oak", "'oak'"],
    ["text", "N/A", "'N/A'"],
    ["text", "007", "'007'"],
    ["text", "555-1234", "'555-1234'"],
    ["text", "Don't know (yet)", `"Don't know (yet)"`],
    ["text", "https://example.org/a", "'https://example.org/a'"],
    ["text", "${a}", "${a}"],
    ["text", "12E3", "'12E3'"],
    ["text", "(555)", "'(555)'"],
    ["text", "1 or 2", "'1 or 2'"],
    ["geopoint", "51.5 -0.1", "'51.5 -0.1'"],
    ["time", "5:30:00 PM", "'17:30'"],
    ["time", "17:30:00.000+02:00", "'17:30'"],
    ["integer", -3, "-3"],
    ["decimal", "2,5", "2.5"],
    ["date", "2030-12-31", "date('2030-12-31')"],
    ["date", "31/12/2030", "date('2030-12-31')"],
    ["date", "2 Jan 2030", "date('2030-01-02')"],
    ["date", "today() + 7", "today() + 7"],
    ["time", "9:05:00", "'09:05'"],
    ["select_one yes_no", "yes", "'yes'"],
    ["select_multiple yes_no", "yes,no", "'yes no'"],
  ])("reads a %s default of %s", async (type, cell, expected) => {
    expect((await convertRow({ type, default: cell })).question.defaultValue).toBe(expected);
  });

  test.each([
    ["date", "01/02/2030"],
    ["decimal", "1,500"],
    ["integer", "many"],
    ["dateTime", "2030-13-45"],
    ["dateTime", "2030-12-31 05:30 PM"],
    ["geopoint", "office"],
  ])("a %s default of %s is an error", async (type, cell) => {
    const { errors } = await convertRow({ type, default: cell });

    expect(errors).toMatchObject([{ column: "default", message: expect.stringContaining(cell) }]);
  });

  test("a datetime default with no offset is in the device's time", async () => {
    const survey = compileSurvey(
      (await convertRow({ type: "dateTime", default: "2030-12-31 17:30" })).definition,
    );

    const answers = getSubmissionAnswers(survey, createFormState(survey, undefined, CONTEXT));

    expect(answers.q).toMatch(/^2030-12-31T17:30:00(\.000)?\+01:00$/);
  });

  test("a default that is no choice is a warning", async () => {
    const { issues } = await convertRow({ type: "select_one yes_no", default: "maybe" });

    expect(issues).toMatchObject([{ severity: "warning", column: "default" }]);
  });
});

describe("Survey123's columns", () => {
  test("a field length limits the text", async () => {
    const { question } = await convertRow({ "bind::esri:fieldLength": 20, constraint: ". != 'x' or true()" });

    expect(question.constraint).toBe("(. != 'x' or true()) and (string-length(.) <= 20)");
  });

  test("an input mask becomes a pattern", async () => {
    const { question } = await convertRow({ "body::esri:inputMask": ">AA.90;_" });

    expect(question.constraint).toBe(String.raw`regex(., '[A-Za-z][A-Za-z]\.[0-9][0-9]?')`);
  });

  test("a visibility condition becomes relevance", async () => {
    expect((await convertRow({ "body::esri:visible": "${a} = 'x'" })).question.relevant).toBe("${a} = 'x'");
  });

  test("a visibility of FALSE hides the question", async () => {
    expect((await convertRow({ "body::esri:visible": false })).question.relevant).toBe("false()");
  });

  test("a field type and a style are warnings", async () => {
    const { issues } = await convertRow({
      "bind::esri:fieldType": "esriFieldTypeString",
      "body::esri:style": "height=5",
    });

    expect(issues.map(({ severity }) => severity)).toEqual(["warning", "warning"]);
  });
});

describe("nesting", () => {
  test.each([" ", "_"])("reads begin%sgroup and its end", async (separator) => {
    const { questions } = await convertForm([
      { type: `begin${separator}group`, name: "site" },
      { type: `Begin${separator}Repeat`, name: "tree" },
      { type: "text", name: "species" },
      { type: `end${separator}repeat` },
      { type: `end${separator}group` },
      { type: "text", name: "remarks" },
    ]);

    expect(questions).toMatchObject({
      species: { order: 1, parentGroupId: questions.site.id, parentRepeatId: questions.tree.id },
      remarks: { order: 2, parentGroupId: undefined, parentRepeatId: undefined },
    });
  });

  test.each([
    ["a group with no end", [{ type: "begin group", name: "site" }], 2],
    ["an end with no group", [{ type: "text", name: "a" }, { type: "end group" }], 3],
    ["an end of another kind", [{ type: "begin repeat", name: "tree" }, { type: "end group" }], 3],
  ])("%s is an error", async (_kind, rows, row) => {
    expect((await convertForm(rows)).errors).toMatchObject([{ row, column: "type" }]);
  });

  test.each([
    ["a rule on an end row", {}, { relevant: "1 = 2" }, 3],
    ["a group's read_only condition", { read_only: "1 = 1" }, {}, 2],
  ])("%s is a warning", async (_kind, beginCells, endCells, row) => {
    const { issues } = await convertForm([
      { type: "begin group", name: "site", ...beginCells },
      { type: "end group", ...endCells },
    ]);

    expect(issues).toMatchObject([{ severity: "warning", row }]);
  });

  test("a hidden field moves above the group whose condition reads it", async () => {
    const { names, errors } = await convertForm([
      { type: "begin group", name: "inputs", relevant: "./source = 'user'" },
      { type: "hidden", name: "source", default: "user" },
      { type: "end group" },
    ]);

    expect({ names, errors }).toEqual({ names: ["source", "inputs"], errors: [] });
  });

  test("a disabled row is left out with a warning", async () => {
    const { names, issues } = await convertRow({ disabled: "yes" });

    expect({ names, issues }).toMatchObject({ names: ["a"], issues: [{ severity: "warning", row: 3 }] });
  });
});

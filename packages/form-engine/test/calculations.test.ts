import { describe, expect, test } from "vitest";

import {
  MAX_QUESTION_COUNT,
  MAX_TEXT_ANSWER_LENGTH,
  type AnswerValue,
  type QuestionType,
} from "../src/index.ts";
import { buildCalculate, buildList, buildQuestion, TEST_CONTEXT } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const FRIDAY = "2026-03-06T16:00:00.000+01:00";

describe("a calculate", () => {
  test("follows the answers that it references", () => {
    const form = new FormScenario([
      buildCalculate("area", "${length} * ${width}"),
      buildQuestion("length", "decimal"),
      buildQuestion("width", "decimal"),
    ]);
    form.setAnswers({ length: "2", width: "3" });

    form.setAnswer("width", "4.5");

    expect(form.getValue("area")).toBe(9);
  });

  test("propagates through a chain as long as the largest survey", () => {
    const lastIndex = MAX_QUESTION_COUNT - 1;
    const chain = buildList(lastIndex, (index) => buildCalculate(`step${index}`, `\${step${index + 1}} + 1`));
    const form = new FormScenario([...chain, buildQuestion(`step${lastIndex}`, "integer")]);

    form.setAnswer(`step${lastIndex}`, 1);

    expect(form.getValue("step0")).toBe(MAX_QUESTION_COUNT);
  });

  test("truncates a text that doubles at every step", () => {
    const chain = buildList(60, (index) =>
      buildCalculate(`text${index + 1}`, `concat(\${text${index}}, \${text${index}})`),
    );
    const form = new FormScenario([buildQuestion("text0", "text"), ...chain]);

    form.setAnswer("text0", "a");

    expect(form.getValue("text60")).toHaveLength(MAX_TEXT_ANSWER_LENGTH);
  });
});

describe("a default", () => {
  test.each<[QuestionType, string, AnswerValue]>([
    ["text", "1 + 1", "2"],
    ["integer", "7 div 2", 3],
    ["integer", "4.35 * 100", 435],
    ["decimal", "'2.50'", 2.5],
    ["date", "today() + 7", "2026-03-09"],
    ["time", "now()", "09:30"],
    ["datetime", "now() + 0.5", "2026-03-02T21:30:00.000+01:00"],
    ["select_multiple", "'oak elm'", ["oak", "elm"]],
    ["geopoint", "'51.5 -0.1 0 0'", { lat: 51.5, lon: -0.1, accuracyM: null, source: "manual" }],
  ])("converts to the type %s from %s", (type, defaultValue, expected) => {
    const form = new FormScenario([buildQuestion("answer", type, { defaultValue })]);

    expect(form.getValue("answer")).toEqual(expected);
  });

  test("reads the default of a later question", () => {
    const form = new FormScenario([
      buildQuestion("double", "integer", { defaultValue: "${base} * 2" }),
      buildQuestion("base", "integer", { defaultValue: "4" }),
    ]);

    expect(form.getValue("double")).toBe(8);
  });

  test("is not evaluated again when its source changes", () => {
    const form = new FormScenario([
      buildQuestion("base", "integer", { defaultValue: "4" }),
      buildQuestion("copy", "integer", { defaultValue: "${base}" }),
    ]);

    form.setAnswer("base", 5);

    expect(form.getValue("copy")).toBe(4);
  });

  test("stays cleared in a restored draft", () => {
    const form = new FormScenario([buildQuestion("crew", "text", { defaultValue: "'A'" })]);
    form.setAnswer("crew", undefined);

    form.restoreDraft();

    expect(form.getValue("crew")).toBeUndefined();
  });

  test("may read a calculation over the earlier rows of its own question", () => {
    const form = new FormScenario([
      buildCalculate("next_tag", "coalesce(max(${tag}), 0) + 1"),
      buildQuestion("trees", "repeat"),
      buildQuestion("tag", "integer", { parentRepeatId: "trees", defaultValue: "${next_tag}" }),
    ]);
    form.addRow("trees", { tag: 40 });

    const rowId = form.addRow("trees");

    expect(form.getValue("tag", rowId)).toBe(41);
  });
});

describe("a calculation on an input question", () => {
  function createQuoteForm(): FormScenario {
    const form = new FormScenario([
      buildQuestion("status", "text"),
      buildQuestion("quote", "group", { relevant: "${status} != 'closed'" }),
      buildQuestion("hours", "decimal", { parentGroupId: "quote" }),
      buildQuestion("price", "decimal", { parentGroupId: "quote", calculation: "${hours} * 40" }),
    ]);
    form.setAnswers({ hours: "2", price: "75" });
    return form;
  }

  test("replaces a typed answer when a referenced value changes", () => {
    const form = createQuoteForm();

    form.setAnswer("hours", "3");

    expect(form.getValue("price")).toBe(120);
  });

  test("keeps a typed answer when a referenced value is only spelled differently", () => {
    const form = createQuoteForm();

    form.setAnswer("hours", "2,0");

    expect(form.getValue("price")).toBe("75");
  });

  test("keeps a typed answer in a restored draft", () => {
    const form = createQuoteForm();

    form.restoreDraft();

    expect(form.getValue("price")).toBe("75");
  });

  test("keeps a typed answer when its group is hidden and shown again", () => {
    const form = createQuoteForm();

    form.setAnswer("status", "closed");
    form.setAnswer("status", "open");

    expect(form.getValue("price")).toBe("75");
  });

  test("keeps a typed answer when a row that it does not read changes", () => {
    const form = new FormScenario([
      buildQuestion("roster", "repeat"),
      buildQuestion("member", "text", { parentRepeatId: "roster" }),
      buildQuestion("head", "text", { calculation: "indexed-repeat(${member}, ${roster}, 1)" }),
    ]);
    form.addRow("roster", { member: "Ana" });
    form.setAnswer("head", "Ana Ruiz");

    form.addRow("roster", { member: "Luis" });

    expect(form.getValue("head")).toBe("Ana Ruiz");
  });
});

describe("a triggered calculation", () => {
  function createCounterForm(): FormScenario {
    return new FormScenario([
      buildQuestion("step", "integer", { defaultValue: "1" }),
      buildQuestion("tag", "barcode", { relevant: "${step} > 0" }),
      buildQuestion("scans", "integer", { trigger: "${tag}", calculation: "coalesce(., 0) + ${step}" }),
    ]);
  }

  test("runs once for each change of its trigger", () => {
    const form = createCounterForm();

    form.setAnswer("tag", "A");
    form.setAnswer("tag", "B");

    expect(form.getValue("scans")).toBe(2);
  });

  test("does not run when another referenced value changes", () => {
    const form = createCounterForm();

    form.setAnswer("step", 5);

    expect(form.getValue("scans")).toBeUndefined();
  });

  test("does not run when its trigger is hidden", () => {
    const form = createCounterForm();
    form.setAnswer("tag", "A");

    form.setAnswer("step", -5);

    expect(form.getValue("scans")).toBe(1);
  });
});

describe("the form context", () => {
  test.each([
    ["today()", "2026-03-06"],
    ["now()", FRIDAY],
    ["once(now())", TEST_CONTEXT.now],
  ])("makes %s give %s at submission", (calculation, expected) => {
    const form = new FormScenario([buildCalculate("timestamp", calculation)]);
    form.restoreDraft(FRIDAY);

    form.setTime(FRIDAY);

    expect(form.getValue("timestamp")).toBe(expected);
  });

  test.each(["uuid()", "random()", "concat(today(), uuid(6))"])("never draws %s again", (calculation) => {
    const form = new FormScenario([buildCalculate("sample", calculation)]);
    const expected = form.getValue("sample");

    form.restoreDraft();
    form.setTime(FRIDAY);

    expect(form.getValue("sample")).toBe(expected);
  });

  test("does not overwrite a typed answer", () => {
    const form = new FormScenario([
      buildCalculate("deadline", "today() + 7"),
      buildQuestion("revisit", "date", { calculation: "${deadline}" }),
    ]);
    form.setAnswer("revisit", "2026-04-01");

    form.setTime(FRIDAY);

    expect(form.getValue("revisit")).toBe("2026-04-01");
  });

  test("checks constraints again", () => {
    const form = new FormScenario([buildQuestion("due", "date", { constraint: ". >= today()" })]);
    form.setAnswer("due", "2026-03-03");

    form.setTime(FRIDAY);

    expect(form.listErrors()).toEqual([{ path: { name: "due" }, code: "constraint" }]);
  });

  test.each(["2026-03-02T23:30:00-11:00", "2026-03-02T00:30:00+14:00"])(
    "reads today() in the offset of %s",
    (now) => {
      const form = new FormScenario([buildCalculate("day", "today()")], {}, { now });

      expect(form.getValue("day")).toBe("2026-03-02");
    },
  );

  test("refuses a time with no offset", () => {
    expect(() => new FormScenario([], {}, { now: "2026-03-02T09:30:00" })).toThrow("context.now");
  });
});

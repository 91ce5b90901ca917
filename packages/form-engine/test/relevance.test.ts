import { expect, test } from "vitest";

import { buildCalculate, buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

function createDamageForm(): FormScenario {
  const form = new FormScenario([
    buildQuestion("damaged", "text"),
    buildQuestion("cost", "integer", { relevant: "${damaged} = 'yes'", required: true }),
    buildQuestion("approver", "text", { relevant: "${cost} > 100" }),
    buildCalculate("total", "${cost} * 2"),
  ]);
  form.setAnswers({ damaged: "yes", cost: "250", approver: "Maya" });
  return form;
}

test("drops a hidden answer, and all that follows from it, from the submission", () => {
  const form = createDamageForm();

  form.setAnswer("damaged", "no");

  expect(form.getSubmission()).toEqual({ damaged: "no" });
});

test("keeps a hidden answer in the draft", () => {
  const form = createDamageForm();

  form.setAnswer("damaged", "no");

  expect(form.getDraft()).toEqual({ damaged: "no", cost: "250", approver: "Maya" });
});

test("returns a hidden answer when a restored draft shows it again", () => {
  const form = createDamageForm();
  form.setAnswer("damaged", "no");
  form.restoreDraft();

  form.setAnswer("damaged", "yes");

  expect(form.getSubmission()).toEqual({ damaged: "yes", cost: 250, approver: "Maya", total: 500 });
});

test.each(["", "not a number"])("reports no error for the hidden input %j", (input) => {
  const form = createDamageForm();

  form.setAnswers({ cost: input, damaged: "no" });

  expect(form.listErrors()).toEqual([]);
});

test("hides everything nested in a hidden group", () => {
  const form = new FormScenario([
    buildQuestion("status", "text"),
    buildQuestion("site", "group", { relevant: "${status} != 'closed'" }),
    buildQuestion("trees", "repeat", { parentGroupId: "site" }),
    buildQuestion("height", "decimal", { parentRepeatId: "trees" }),
  ]);
  const rowId = form.addRow("trees", { height: 4 });

  form.setAnswer("status", "closed");

  expect(form.getQuestionState("height", rowId).isRelevant).toBe(false);
  expect(form.getSubmission()).toEqual({ status: "closed" });
});

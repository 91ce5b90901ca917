import { compileSurvey } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { buildSurvey } from "~/test/survey-builder";
import { createFormStore } from "./form-store";
import { getPosition, goToNextPage } from "./navigation";

const AGE = { name: "age", type: "integer", defaultValue: "130" };
const AGE_CHECK = { name: "age_check", type: "note", blocking: true, relevant: "${age} > 120" };
const REMARK = { name: "remark", type: "text" };

function openNotePage(questions) {
  const survey = compileSurvey(buildSurvey(questions));
  return createFormStore({ survey, language: "en", pageName: "age_check" });
}

test("Next does not pass a blocking note", () => {
  const store = openNotePage([AGE, AGE_CHECK, REMARK]);

  goToNextPage(store);

  expect(getPosition(store.getState()).page?.name).toBe("age_check");
});

test("Next passes a blocking note that a later answer can clear", () => {
  const store = openNotePage([
    { name: "months", type: "calculate", calculation: "${age} * 12" },
    { ...AGE_CHECK, relevant: "${months} > 1440" },
    AGE,
  ]);

  goToNextPage(store);

  expect(getPosition(store.getState()).page?.name).toBe("age");
});

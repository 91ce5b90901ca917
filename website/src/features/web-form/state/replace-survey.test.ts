import { compileSurvey, getDraftAnswers, type Question } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { changeAnswer } from "./answer-actions";
import { createFormStore } from "./form-store";
import { replaceSurvey } from "./replace-survey";

function compileHeightSurvey(fields: Partial<Question> = {}) {
  const questions = [{ id: "height", name: "height", type: "integer", order: 0, labels: {}, ...fields }];
  return compileSurvey({ title: "Trees", defaultLang: "en", languages: ["en"], choiceLists: [], questions });
}

test.each([
  ["an untouched default follows the new definition", 1, { height: 2 }],
  ["an entered answer overrides the new default", "7", { height: "7" }],
  ["a cleared default stays cleared", undefined, {}],
])("%s", (_title, answer, expectedAnswers) => {
  const store = createFormStore({ survey: compileHeightSurvey({ defaultValue: "1" }), language: "en" });
  changeAnswer(store, { name: "height" }, answer);

  replaceSurvey(store, compileHeightSurvey({ defaultValue: "2" }));

  expect(getDraftAnswers(store.getState().survey, store.getState().formState)).toEqual(expectedAnswers);
});

test("reports an answer that does not fit the new type", () => {
  const store = createFormStore({ survey: compileHeightSurvey(), language: "en", answers: { height: 7 } });

  expect(replaceSurvey(store, compileHeightSurvey({ type: "date" }))).toEqual({ isComplete: false });
});

test("falls back to the default language when the chosen one is removed", () => {
  const store = createFormStore({ survey: compileHeightSurvey(), language: "es" });

  replaceSurvey(store, compileHeightSurvey());

  expect(store.getState().language).toBe("en");
});

test("keeps the answer of a renamed question", () => {
  const store = createFormStore({ survey: compileHeightSurvey(), language: "en", answers: { height: 7 } });

  replaceSurvey(store, compileHeightSurvey({ name: "height_m" }), new Map([["height", "height_m"]]));

  expect(getDraftAnswers(store.getState().survey, store.getState().formState)).toEqual({ height_m: 7 });
});

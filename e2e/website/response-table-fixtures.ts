import type { Answers } from "@cairnfield/form-engine";
import type { Page } from "@playwright/test";
import { buildChoiceList, type SurveyOutline } from "@/dev/demo/survey-builder";
import { submitAnswers } from "../support/responses";
import { test as websiteTest } from "./fixtures";

const STREETS = Array.from({ length: 1_200 }, (_, index) => [`s${index}`, { en: `Street ${index}` }]);

const TREE_SURVEY: SurveyOutline = {
  questions: [
    { name: "tag", type: "text", labels: { en: "Tag" } },
    { name: "street", type: "select_one", choiceListId: "streets", labels: { en: "Street" } },
    { name: "health", type: "select_one", choiceListId: "health", labels: { en: "Health" } },
    { name: "location", type: "geopoint", labels: { en: "Location" } },
  ],
  choiceLists: [
    buildChoiceList("streets", Object.fromEntries(STREETS)),
    buildChoiceList("health", { good: { en: "Good" }, poor: { en: "Poor" } }),
  ],
};

/** `openResponses` submits the answers, oldest first, and opens the survey's Responses tab from the list. */
export const test = websiteTest.extend<{ openResponses: (answerSets: Answers[]) => Promise<void> }>({
  openResponses: async ({ site, page, admin, publishSurvey }, provide) => {
    await provide(async (answerSets) => {
      const surveyId = await publishSurvey(TREE_SURVEY);
      for (const answers of answerSets) await submitAnswers(admin, surveyId, answers);
      await site.openPage(`/surveys/${surveyId}`);
      await page.waitForURL(/overview$/);
      await page.getByRole("link", { name: `Responses ${answerSets.length}` }).click();
      await page.getByRole("table", { name: "Responses" }).waitFor();
    });
  },
});

export function getTagCells(page: Page) {
  return page.getByRole("table", { name: "Responses" }).getByRole("button", { name: /^Open / });
}

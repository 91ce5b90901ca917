import type { Answers } from "@cairnfield/form-engine";
import { expect } from "@playwright/test";
import type { AdminClient } from "@/dev/admin-client";
import { buildChoiceList, buildDefinition, type QuestionOutline } from "@/dev/demo/survey-builder";
import { submitAnswers } from "../support/responses";
import { MARKUP_TEXT, type WebsiteDriver } from "../support/website-driver";
import { test as baseTest } from "./fixtures";

const LOCATION = { lat: 52.73, lon: -4.08, accuracyM: 4, source: "gps" } as const;

const TREE_QUESTIONS: QuestionOutline[] = [
  { name: "condition", type: "select_one", choiceListId: "condition", labels: { en: "Condition" } },
  { name: "age", type: "integer", labels: { en: "Age" } },
  { name: "remarks", type: "text", labels: { en: "Remarks" } },
  { name: "location", type: "geopoint", labels: { en: "Location" } },
];

async function createSurvey(admin: AdminClient, questions: QuestionOutline[], answerSets: Answers[]) {
  const choiceLists = [buildChoiceList("condition", { good: { en: "Good" }, poor: { en: "Poor" } })];
  const surveyId = await admin.publishSurvey(buildDefinition({ title: "Trees", questions, choiceLists }), {});
  for (const answers of answerSets) await submitAnswers(admin, surveyId, answers);
  return surveyId;
}

const test = baseTest.extend<{ overview: WebsiteDriver }>({
  overview: async ({ site, admin }, provide) => {
    const surveyId = await createSurvey(admin, TREE_QUESTIONS, [
      { condition: "good", age: 10, remarks: MARKUP_TEXT, location: LOCATION },
      { condition: "good", age: 20 },
      { condition: "poor", age: 90 },
    ]);
    await site.openPage(`/surveys/${surveyId}/overview`);
    await provide(site);
  },
});

function getCard({ page }: WebsiteDriver, name: string) {
  return page.getByRole("article", { name, exact: true });
}

test("the totals and each question's answers are shown accessibly", async ({ overview, page }) => {
  await expect(page.getByRole("region", { name: "Totals" })).toContainText(/Responses3.*Today3.*4 m/);
  await expect(getCard(overview, "Remarks")).toContainText(MARKUP_TEXT);
  await expect(getCard(overview, "Condition").getByRole("button", { name: "Good 67%" })).toBeVisible();

  await overview.chooseMenuItem("Options for Age", "Show as table");

  await expect(getCard(overview, "Age").getByRole("row", { name: "90 to 99 1 33%" })).toBeAttached();
  expect(await overview.listAccessibilityViolations()).toEqual([]);
});

test("pressing a choice filters every card by it, until it is pressed again", async ({ overview }) => {
  await overview.pressButton(/^Poor/);
  await expect(getCard(overview, "Age")).toContainText("1 answered · median 90");

  await overview.pressButton(/^Poor/);

  await expect(getCard(overview, "Age")).toContainText("3 answered · median 20");
});

test("a point on the map opens its response", async ({ site, admin, page }) => {
  const questions = TREE_QUESTIONS.filter(({ type }) => type === "geopoint");
  await site.openPage(`/surveys/${await createSurvey(admin, questions, [{ location: LOCATION }])}/overview`);
  const map = page.getByRole("region", { name: "Locations" }).locator(".ol-viewport");
  // With no legend, the map centres on the only location. Its title changes once that is under the pointer.
  await expect(async () => {
    await page.mouse.move(0, 0);
    await map.hover();
    await expect(map).toHaveAttribute("title", "1 response", { timeout: 1_000 });
  }).toPass();

  await map.click();

  await expect(page).toHaveURL(/\/responses\?response=/);
});

test("a long survey's later questions are loaded when they are scrolled to", async ({
  site,
  admin,
  page,
}) => {
  const questions = Array.from({ length: 70 }, (_, index): QuestionOutline => ({
    name: `count_${index}`,
    type: "integer",
    labels: { en: `Count ${index}` },
  }));
  await site.openPage(`/surveys/${await createSurvey(admin, questions, [{ count_69: 7 }])}/overview`);
  await site.pressButton("Show all 70 questions");
  await expect(page.getByRole("article")).toHaveCount(32);

  await page
    .getByRole("region", { name: "Answers by question" })
    .evaluate((section) => section.scrollIntoView(false));

  await expect(getCard(site, "Count 69")).toContainText("1 answered · median 7");
});

test("a survey with no responses says so", async ({ site, admin }) => {
  await site.openPage(`/surveys/${await createSurvey(admin, TREE_QUESTIONS, [])}/overview`);

  await expect(site.getText("No responses yet")).toBeVisible();
});

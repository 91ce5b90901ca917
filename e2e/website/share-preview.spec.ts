import { expect, type Page } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { ONE_QUESTION_SURVEY } from "@/test/surveys";
import { test as baseTest } from "./fixtures";
import { REMARK } from "./web-form-surveys";

const test = baseTest.extend<{ surveyId: string }>({
  surveyId: async ({ admin }, provide) =>
    provide(await admin.publishSurvey(buildDefinition(ONE_QUESTION_SURVEY), {})),
});

function getPreview(page: Page) {
  return page.getByRole("region", { name: "Preview" });
}

test("shows the published version, not the draft", async ({ site, page, admin, surveyId }) => {
  await admin.saveDraft(surveyId, buildDefinition({ questions: [REMARK] }));

  await site.openPage(`/surveys/${surveyId}/share`);

  await expect(getPreview(page).getByRole("textbox", { name: /Site name/ })).toBeVisible();
});

test("takes the web form's header when the survey becomes public", async ({ site, page, surveyId }) => {
  await site.openPage(`/surveys/${surveyId}/share`);

  await site.turnOnSwitch("Public access");

  await expect(getPreview(page).getByText(/No account needed/)).toBeVisible();
});

test("Submit stores nothing", async ({ site, page, admin, surveyId }) => {
  await admin.updateSurvey(surveyId, { access: "public" });
  await site.openPage(`/surveys/${surveyId}/share`);
  await site.fillField(/Site name/, "Quay");

  await site.pressButton("Submit");

  await expect(getPreview(page).getByText("These answers would be accepted")).toBeVisible();
  expect(await admin.listResponses(surveyId)).toEqual([]);
});

test("sharing stays usable when the preview's code fails to load", async ({ site, page, surveyId }) => {
  await page.route("**/published-form-*.js", (route) => route.abort());

  await site.openPage(`/surveys/${surveyId}/share`);

  await expect(getPreview(page).getByText("The preview could not be loaded")).toBeVisible();
  await expect(page.getByRole("combobox", { name: "Add a member or group" })).toBeVisible();
});

import { expect } from "@playwright/test";
import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { test as baseTest } from "./fixtures";
import { createFailingWebhook, getPanel } from "./survey-panel-fixtures";
import { provideReceiver, submitDefect, type Receiver } from "./webhook-fixtures";

const SHARING = { isOrganizationWide: true };
const PARTLY_TRANSLATED_SURVEY = buildDefinition({
  languages: ["en", "es", "fr"],
  questions: [
    { name: "site_name", type: "text", labels: { en: "Site name", es: "Lugar", fr: "Lieu" } },
    { name: "remarks", type: "text", labels: { en: "Remarks", es: "Notas" } },
  ],
});

const test = baseTest.extend<{ receiver: Receiver }>({ receiver: provideReceiver });

test("a latest response opens beside its survey's table", async ({ site, page, admin }) => {
  const surveyId = await admin.publishSurvey(ROAD_DEFECTS, SHARING);
  await submitDefect(admin, surveyId);
  const [{ id }] = await admin.listResponses(surveyId);
  await site.openPage("/surveys");

  await getPanel(page, "Latest responses")
    .getByRole("link", { name: /Crack.*Road defects.*Alex Morgan/ })
    .click();

  await expect(page).toHaveURL(new RegExp(`/surveys/${surveyId}/responses\\?response=${id}$`));
});

test("a failing webhook opens its log", async ({ site, page, admin, receiver }) => {
  await createFailingWebhook(page, await admin.publishSurvey(ROAD_DEFECTS, SHARING), receiver);
  await site.openPage("/surveys");

  await page.getByRole("link", { name: /^View log.*work-orders is failing/ }).click();

  await expect(page.getByRole("dialog", { name: "Deliveries" })).toContainText("Failed");
});

test("closing a linked log removes it from the address", async ({ site, page, admin, receiver }) => {
  await createFailingWebhook(page, await admin.publishSurvey(ROAD_DEFECTS, SHARING), receiver);
  await site.openPage("/surveys");
  await page.getByRole("link", { name: /^View log/ }).click();

  await site.pressDialogButton("Close");

  await expect(page).toHaveURL(/integrations$/);
});

test("a missing translation opens only that language's missing texts", async ({ site, page, admin }) => {
  await admin.publishSurvey(PARTLY_TRANSLATED_SURVEY, SHARING);
  await site.openPage("/surveys");

  await page.getByRole("link", { name: /^Translate.*1 French translation is missing/ }).click();

  const frenchFields = page
    .getByRole("dialog", { name: "Languages" })
    .getByRole("textbox", { name: /French/ });
  await expect(frenchFields).toHaveCount(1);
  await expect(frenchFields).toBeEmpty();
});

test("closing linked translations removes them from the address", async ({ site, page, admin }) => {
  const surveyId = await admin.publishSurvey(PARTLY_TRANSLATED_SURVEY, SHARING);
  await site.openPage(`/surveys/${surveyId}/design?translate=fr`);

  await site.pressDialogButton("Close");

  await expect(page).toHaveURL(/design$/);
});

test("a survey with no problem needs no attention", async ({ site, page, admin }) => {
  await admin.publishSurvey(ROAD_DEFECTS, SHARING);

  await site.openPage("/surveys");

  await expect(getPanel(page, "Needs attention")).toContainText("All is well");
});

test("a fifth item that needs attention is shown on request", async ({ site, page, admin }) => {
  for (let index = 0; index < 5; index++) await admin.publishSurvey(ROAD_DEFECTS, {});
  await site.openPage("/surveys");

  await site.pressButton("Show all 5");

  await expect(getPanel(page, "Needs attention").getByRole("link")).toHaveCount(5);
});

test("a panel that failed to load can be tried again", async ({ site, page, admin }) => {
  await admin.publishSurvey(ROAD_DEFECTS, SHARING);
  await page.route(`${process.env.SERVER_URL}/latest-responses`, (route) => route.abort());
  await site.openPage("/surveys");
  await site.getText("This could not be loaded").waitFor();
  await page.unrouteAll();

  await site.pressButton("Try again");

  await expect(getPanel(page, "Latest responses")).toContainText("Nothing has arrived yet");
});

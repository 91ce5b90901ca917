import { expect } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { ONE_QUESTION_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as baseTest } from "./fixtures";

const [SITE_NAME, REMARKS] = TWO_PAGE_SURVEY.questions;

const test = baseTest.extend<{ openChangedDraft: (questions: object[]) => Promise<string> }>({
  /** Version 1 has only the text question `site_name`. */
  openChangedDraft: async ({ site, admin, publishSurvey }, provide) => {
    await provide(async (questions) => {
      const surveyId = await publishSurvey(ONE_QUESTION_SURVEY);
      await admin.saveDraft(surveyId, buildDefinition({ questions }));
      await site.openPage(`/surveys/${surveyId}/design`);
      return surveyId;
    });
  },
});

async function openVersionHistory({ site, admin, publishSurvey }) {
  const surveyId = await publishSurvey(ONE_QUESTION_SURVEY);
  await admin.publishVersion(surveyId, buildDefinition(TWO_PAGE_SURVEY));
  await site.openPage(`/surveys/${surveyId}/design`);
  await site.pressButton("Versions");
  return surveyId;
}

test("lists what changed and publishes it as the next version", async ({
  site,
  page,
  admin,
  openChangedDraft,
}) => {
  await openChangedDraft([
    { ...SITE_NAME, required: false },
    { ...REMARKS, labels: { en: MARKUP_TEXT } },
  ]);
  await site.pressButton("Publish version 2");
  await expect(page.getByRole("list", { name: "Changes" }).getByRole("listitem")).toHaveText([
    "ChangedSite name · required setting changed",
    `Added${MARKUP_TEXT}`,
  ]);
  expect(await site.listAccessibilityViolations()).toEqual([]);

  await site.pressDialogButton("Publish");

  await site.getText("Version 2 is published").waitFor();
  expect(await admin.listSurveys()).toMatchObject([{ version: 2 }]);
});

test("a problem blocks publishing and leads to its question", async ({ site, page, openChangedDraft }) => {
  await openChangedDraft([SITE_NAME, { ...REMARKS, relevant: "${site} = 'a'" }]);
  await site.pressButton("Publish version 2");
  await expect(page.getByRole("dialog")).toContainText("No question is named “site”.");
  await expect(site.getButton("Publish")).toBeDisabled();
  expect(await site.listAccessibilityViolations()).toEqual([]);

  await site.pressButton("Fix: Remarks · skip logic");

  await expect(page.getByRole("textbox", { name: "Name", exact: true })).toHaveValue("remarks");
});

test("an incompatible type under a published name blocks publishing", async ({
  site,
  page,
  openChangedDraft,
}) => {
  await openChangedDraft([{ ...SITE_NAME, type: "date" }]);

  await site.pressButton("Publish version 2");

  await expect(page.getByRole("dialog")).toContainText(
    "This name was published with another kind of answer.",
  );
  await expect(site.getButton("Publish")).toBeDisabled();
});

test("does not publish a change that another admin made meanwhile", async ({
  site,
  admin,
  openChangedDraft,
}) => {
  const surveyId = await openChangedDraft([SITE_NAME, REMARKS]);
  await site.pressButton("Publish version 2");
  await admin.saveDraft(surveyId, buildDefinition({ questions: [REMARKS] }));

  await site.pressDialogButton("Publish");

  await expect(site.getText(/Someone else has just changed this survey/)).toBeVisible();
  expect(await admin.listSurveys()).toMatchObject([{ version: 1 }]);
});

test("the history shows what a version changed", async ({ site, page, admin, publishSurvey }) => {
  await openVersionHistory({ site, admin, publishSurvey });

  await site.pressButton("What changed");

  await expect(page.getByRole("list", { name: "Changes" })).toHaveText("AddedRemarks");
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("a version is retired after a warning about drafts in the field", async ({
  site,
  page,
  admin,
  publishSurvey,
}) => {
  const surveyId = await openVersionHistory({ site, admin, publishSurvey });
  await site.pressButton("Retire");
  await expect(site.getText("Drafts in the field will be refused")).toBeVisible();

  await site.pressButton("Retire version 1");

  await site.getText("Retired").waitFor();
  const reply = await page.request.get(`${process.env.SERVER_URL}/surveys/${surveyId}/versions/1`);
  expect(await reply.json()).toMatchObject({ isRetired: true });
});

test("an earlier version can become the draft", async ({ site, page, admin, publishSurvey }) => {
  const surveyId = await openVersionHistory({ site, admin, publishSurvey });

  await page.getByRole("group", { name: "Version 1" }).getByRole("button", { name: "Use as draft" }).click();

  await expect.poll(() => admin.getDraft(surveyId)).toMatchObject({ questions: [{ name: "site_name" }] });
});

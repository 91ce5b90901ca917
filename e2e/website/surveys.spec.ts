import { expect } from "@playwright/test";
import { ONE_QUESTION_SURVEY } from "@/test/surveys";
import { MARKUP_TEXT } from "../support/website-driver";
import { test } from "./fixtures";

const ACTIONS_MENU = "Actions for Site visit";

test("a new organization is invited to create a survey", async ({ site }) => {
  await site.openPage("/");

  await expect(site.getText("No surveys yet")).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("a survey made from a template opens in the designer with its questions", async ({ site, page }) => {
  await site.openPage("/surveys");
  await site.pressButton("New survey");
  await page.getByRole("radio", { name: /Asset inspection/ }).click();
  expect(await site.listAccessibilityViolations()).toEqual([]);

  await site.pressButton("Create survey");

  await expect(page.getByRole("heading", { name: "Asset inspection", level: 1 })).toBeVisible();
  await expect(site.getText("What condition is it in?").first()).toBeVisible();
});

test("a blank survey starts in the chosen language", async ({ site, admin, page }) => {
  await site.openPage("/surveys");
  await site.pressButton("New survey");
  await site.fillField("Title", "Arbres");
  await site.chooseOption("Language", /^French/);

  await site.pressButton("Create survey");

  await page.waitForURL(/design$/);
  expect(await admin.listSurveys()).toMatchObject([{ title: "Arbres", defaultLang: "fr", version: null }]);
});

test("a survey with no response shows its last edit", async ({ site, page, publishSurvey }) => {
  await publishSurvey(ONE_QUESTION_SURVEY);

  await site.openPage("/surveys");

  await expect(page.getByRole("row", { name: "Site visit" })).toContainText(/None yet.*Edited \d/);
});

test("the list shows a title as text, with its status and access", async ({ site, page, publishSurvey }) => {
  await publishSurvey({ ...ONE_QUESTION_SURVEY, title: MARKUP_TEXT });

  await site.openPage("/surveys");

  await expect(page.getByRole("row", { name: MARKUP_TEXT })).toContainText(
    /1 question.*Published.*Version 1.*1 member/,
  );
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("search narrows the list", async ({ site, page, publishSurvey }) => {
  for (const title of ["Street trees", "Water points"])
    await publishSurvey({ ...ONE_QUESTION_SURVEY, title });
  await site.openPage("/surveys");

  await site.fillField("Search surveys", "WATER");

  await expect(page.getByRole("table").getByRole("link")).toHaveText(["Water points"]);
});

test("the access filter narrows the list", async ({ site, admin, page, publishSurvey }) => {
  await publishSurvey(ONE_QUESTION_SURVEY);
  const publicId = await publishSurvey({ ...ONE_QUESTION_SURVEY, title: "Park feedback" });
  await admin.updateSurvey(publicId, { access: "public" });
  await site.openPage("/surveys");
  await site.pressButton("Access Any");

  await page.getByRole("menuitemradio", { name: "Public" }).click();

  await expect(page.getByRole("table").getByRole("link")).toHaveText(["Park feedback"]);
});

test("an eleventh survey is shown on request", async ({ site, page, publishSurvey }) => {
  for (let index = 0; index < 11; index++) await publishSurvey(ONE_QUESTION_SURVEY);
  await site.openPage("/surveys");

  await site.pressButton("Show all 11");

  await expect(page.getByRole("table").getByRole("link")).toHaveCount(11);
});

test("duplicating again after a lost reply makes one copy", async ({ site, admin, page, publishSurvey }) => {
  await publishSurvey(ONE_QUESTION_SURVEY);
  await site.openPage("/surveys");
  await site.dropNextReply("**/duplicate");
  await site.chooseMenuItem(ACTIONS_MENU, "Duplicate");
  await page.getByText(/^The server could not be reached/).waitFor();

  await site.chooseMenuItem(ACTIONS_MENU, "Duplicate");

  await page.waitForURL(/design$/);
  expect(await admin.listSurveys()).toHaveLength(2);
});

test("the id of a lost copy is not reused once the server refuses it", async ({
  site,
  admin,
  page,
  publishSurvey,
}) => {
  const originalId = await publishSurvey(ONE_QUESTION_SURVEY);
  const serverUrl = process.env.SERVER_URL;
  await site.openPage("/surveys");
  await site.dropNextReply("**/duplicate");
  await site.chooseMenuItem(ACTIONS_MENU, "Duplicate");
  await page.getByText(/^The server could not be reached/).waitFor();
  const lostCopy = (await admin.listSurveys()).find(({ id }) => id !== originalId);
  await page.request.delete(`${serverUrl}/surveys/${lostCopy.id}`, { headers: { Origin: serverUrl } });
  const refusal = page.waitForResponse((response) => response.status() === 404);
  await site.chooseMenuItem(ACTIONS_MENU, "Duplicate");
  await (await refusal).finished();

  await site.chooseMenuItem(ACTIONS_MENU, "Duplicate");

  await expect(page).toHaveURL(/design$/);
});

test("a duplicate is an unpublished copy", async ({ site, admin, page, publishSurvey }) => {
  await publishSurvey(ONE_QUESTION_SURVEY);
  await site.openPage("/surveys");

  await site.chooseMenuItem(ACTIONS_MENU, "Duplicate");

  await page.waitForURL(/design$/);
  expect(await admin.listSurveys()).toContainEqual(
    expect.objectContaining({ title: "Site visit (copy)", version: null }),
  );
});

test("a survey can be closed", async ({ site, admin, publishSurvey }) => {
  await publishSurvey(ONE_QUESTION_SURVEY);
  await site.openPage("/surveys");

  await site.chooseMenuItem(ACTIONS_MENU, "Close");
  await site.pressDialogButton("Close survey");

  await site.getText("“Site visit” is closed.").waitFor();
  expect(await admin.listSurveys()).toMatchObject([{ isClosed: true }]);
});

test("a deleted survey is gone until it is restored", async ({ site, admin, page, publishSurvey }) => {
  await publishSurvey(ONE_QUESTION_SURVEY);
  await site.openPage("/surveys");
  await site.chooseMenuItem(ACTIONS_MENU, "Delete");
  await site.pressDialogButton("Delete survey");
  await page.getByText("Deleted 1").click();
  expect(await admin.listSurveys()).toEqual([]);

  await site.chooseMenuItem(ACTIONS_MENU, "Restore");

  await site.getText("“Site visit” was restored.").waitFor();
  expect(await admin.listSurveys()).toMatchObject([{ title: "Site visit", version: 1 }]);
});

for (const path of [
  "/no-such-page",
  "/surveys/not-an-id/design",
  "/surveys/00000000-0000-4000-8000-000000000000/share",
]) {
  test(`${path} is not found`, async ({ site }) => {
    await site.openPage(path);

    await expect(site.getText("Page not found")).toBeVisible();
    expect(await site.listAccessibilityViolations()).toEqual([]);
  });
}

test("a list that failed to load can be tried again", async ({ site, page }) => {
  await page.route("**/survey-overviews?*", (route) => route.fulfill({ status: 502, body: "Bad gateway" }));
  await site.openPage("/surveys");
  await site.getText("This could not be loaded").waitFor();
  await page.unrouteAll();

  await site.pressButton("Try again");

  await expect(site.getText("No surveys yet")).toBeVisible();
});

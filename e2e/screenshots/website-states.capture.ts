import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { test } from "./website-fixtures";

const ERROR_TITLE = "This could not be loaded";

/** `pathPattern` is an API path, in which `*` stands for an id. */
function failRequests(page: Page, pathPattern: string) {
  return page.route(process.env.SERVER_URL + pathPattern, (route) =>
    route.fulfill({ status: 500, body: "" }),
  );
}

test("Empty pages", async ({ site, admin, captureScreen }) => {
  const surveyPath = `/surveys/${await admin.publishSurvey(ROAD_DEFECTS, {})}`;
  for (const tabName of ["overview", "responses"]) {
    await site.openPage(`${surveyPath}/${tabName}`);
    await site.getText("No responses yet").waitFor();
    await captureScreen(`${tabName}-empty`);
  }
  await site.openPage(`${surveyPath}/reports`);
  await site.getText("There is nothing to report on.").waitFor();
  await captureScreen("reports-empty");

  await site.openPage("/members?tab=groups");
  await site.getText("No groups yet").waitFor();
  await captureScreen("groups-empty");
});

test("Loading pages", async ({ site, page, admin, captureScreen }) => {
  await site.openPage(`/surveys/${await admin.publishSurvey(ROAD_DEFECTS, {})}/settings`);
  await page.waitForLoadState("networkidle");
  await page.route("**/surveys/*/{response-totals,response-rows,question-summaries}", () => undefined);

  await page.getByRole("link", { name: "Overview" }).click();
  await site.getText("Contributors").waitFor();
  await captureScreen("overview-loading");
  await page.getByRole("link", { name: "Responses" }).click();
  await site.getButton("Export").waitFor();
  await captureScreen("responses-loading");
});

test("Failed pages", async ({ site, page, admin, captureScreen }) => {
  const surveyPath = `/surveys/${await admin.publishSurvey(ROAD_DEFECTS, {})}`;
  await failRequests(page, "/surveys/*/{response-totals,response-rows,map-summary,webhooks,feed-keys}");
  for (const tabName of ["overview", "responses", "integrations"]) {
    await site.openPage(`${surveyPath}/${tabName}`);
    await site.getText(ERROR_TITLE).first().waitFor();
    await captureScreen(`${tabName}-error`);
  }

  await page.route(`${process.env.SERVER_URL}/auth/session`, (route) => route.abort());
  await page.reload();
  await site.getText(/^The server could not be reached/).waitFor();
  await captureScreen("server-unreachable");
});

test("Missing and forbidden pages", async ({ site, admin, member, captureScreen }) => {
  const surveyId = await admin.publishSurvey(ROAD_DEFECTS, {});
  await site.openPage(`/surveys/${surveyId}/responses?response=${randomUUID()}`);
  await site.getText("Response not found").waitFor();
  await captureScreen("detail-not-found");

  await site.openPage(`/surveys/${surveyId}/settings`);
  await site.pressButton("Delete");
  await site.pressDialogButton("Delete survey");
  await site.getText(/Find it under Deleted/).waitFor();
  await site.openPage(`/surveys/${surveyId}/overview`);
  await site.getButton("Restore survey").waitFor();
  await captureScreen("survey-deleted");

  await site.startSession(member);
  await site.openPage("/surveys");
  await site.getText("This website is for administrators").waitFor();
  await captureScreen("member-no-access");
});

test("Navigation", async ({ site, page, admin, captureScreen }) => {
  await admin.publishSurvey(ROAD_DEFECTS, {});
  await site.openPage("/account");
  await site.getButton("Change password").waitFor();
  // Only a narrow window hides the sidebar behind this button.
  if (await site.getButton("Open the menu").isVisible()) await site.pressButton("Open the menu");
  await site.pressButton(/^Account menu/);
  await page.getByRole("menu").waitFor();
  await captureScreen("account-menu");
});

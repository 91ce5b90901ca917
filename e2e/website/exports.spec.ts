import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { queryDatabase } from "@/dev/query-database";
import { submitAnswers } from "../support/responses";
import { test as baseTest } from "./fixtures";
import { buildQuestion, CHOICE_LISTS } from "./web-form-surveys";

const EXPORT_TIMEOUT_MS = 60_000;

const DEFINITION = buildDefinition({
  choiceLists: CHOICE_LISTS,
  questions: [
    buildQuestion("tag", "text", "Tree tag"),
    buildQuestion("visit", "select_one", "Condition", { choiceListId: "visit" }),
  ],
});

const test = baseTest.extend<{ surveyId: string }>({
  surveyId: async ({ admin }, provide) => {
    const surveyId = await admin.publishSurvey(DEFINITION, {});
    for (const tag of ["=oak", "elm"]) await submitAnswers(admin, surveyId, { tag, visit: "poor" });
    await provide(surveyId);
  },
});

function waitForDownload(page) {
  return page.waitForEvent("download", { timeout: EXPORT_TIMEOUT_MS });
}

test("downloads the matching responses with labels, and lists what changed", async ({
  site,
  page,
  surveyId,
}) => {
  await site.openPage(`/surveys/${surveyId}/responses?filter=${JSON.stringify({ search: "oak" })}`);
  await site.pressButton("Export");
  await expect(site.getText("Export 1 matching response")).toBeVisible();
  await page.getByRole("menuitem", { name: "CSV" }).click();
  await page.getByRole("radio", { name: "Labels" }).check();
  expect(await site.listAccessibilityViolations()).toEqual([]);

  const download = waitForDownload(page);
  await site.pressDialogButton("Export");

  const lines = (await readFile(await (await download).path(), "utf8")).trim().split("\r\n");
  expect(lines).toEqual([expect.stringMatching(/,tag,visit$/), expect.stringMatching(/,'=oak,Poor$/)]);
  await expect(page.getByRole("dialog").getByText(/would run as a formula/)).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("sends the chosen projection and attachments, and downloads after the page is left", async ({
  site,
  page,
  surveyId,
}) => {
  await site.openPage(`/surveys/${surveyId}/responses`);
  await site.pressButton("Export");
  await page.getByRole("menuitemcheckbox", { name: "Include attachments" }).click();
  await page.getByRole("menuitem", { name: "Shapefile" }).click();
  await site.chooseOption("Projection", /3857/);

  const request = page.waitForRequest((candidate) => candidate.url().endsWith("/exports"));
  const download = waitForDownload(page);
  await site.pressDialogButton("Export");
  await page.getByRole("dialog", { name: "Recent exports" }).getByRole("button", { name: "Close" }).click();
  await page.getByRole("link", { name: "Members" }).click();

  expect((await request).postDataJSON()).toMatchObject({ wkid: 3857, includesAttachments: true });
  expect((await download).suggestedFilename()).toMatch(/\.shp\.zip$/);
});

test("shows why an export failed, and downloads its retry", async ({ site, page, surveyId }) => {
  await queryDatabase(
    process.env.DATABASE_URL,
    `insert into export_jobs (id, survey_id, user_id, request, status, heartbeat_at, created_at, expires_at)
     select gen_random_uuid(), survey_id, user_id, $2, 'running', now() - interval '2 minutes', now(), now() + interval '1 day'
     from responses where survey_id = $1 limit 1`,
    [
      surveyId,
      { format: "xlsx", filter: {}, choiceFormat: "values", wkid: 4326, includesAttachments: false },
    ],
  );
  await site.openPage(`/surveys/${surveyId}/responses`);
  await site.chooseMenuItem("Export", "Recent exports");
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("The server was interrupted");

  const download = waitForDownload(page);
  await site.pressDialogButton("Try again");

  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
  await site.pressDialogButton("Delete Excel");
  await expect(site.getText("No recent exports")).toBeVisible();
});

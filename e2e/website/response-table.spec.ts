import { randomUUID } from "node:crypto";
import type { Answers } from "@cairnfield/form-engine";
import { expect, type Page } from "@playwright/test";
import { buildChoiceList, type SurveyOutline } from "@/dev/demo/survey-builder";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as websiteTest } from "./fixtures";

const STREETS = Array.from({ length: 1_200 }, (_, index) => [`s${index}`, { en: `Street ${index}` }]);

const TREE_SURVEY: SurveyOutline = {
  questions: [
    { name: "tag", type: "text", labels: { en: "Tag" } },
    { name: "street", type: "select_one", choiceListId: "streets", labels: { en: "Street" } },
    { name: "location", type: "geopoint", labels: { en: "Location" } },
  ],
  choiceLists: [buildChoiceList("streets", Object.fromEntries(STREETS))],
};

/** `openResponses` submits the answers, oldest first, and opens the survey's Responses tab from the list. */
const test = websiteTest.extend<{ openResponses: (answerSets: Answers[]) => Promise<void> }>({
  openResponses: async ({ site, page, admin, publishSurvey }, provide) => {
    await provide(async (answerSets) => {
      const surveyId = await publishSurvey(TREE_SURVEY);
      const now = new Date().toISOString();
      for (const answers of answerSets) {
        const ids = { id: randomUUID(), revisionId: randomUUID(), surveyVersion: 1 };
        await admin.submitResponse(surveyId, {
          ...ids,
          answers,
          createdAt: now,
          submittedAt: now,
          attachments: [],
        });
      }
      await site.openPage(`/surveys/${surveyId}`);
      await page.waitForURL(/overview$/);
      await page.getByRole("link", { name: `Responses ${answerSets.length}` }).click();
      await page.getByRole("table", { name: "Responses" }).waitFor();
    });
  },
});

function getTagCells(page: Page) {
  return page.getByRole("table", { name: "Responses" }).getByRole("button", { name: /^Open / });
}

function buildLocation(lat: number, lon: number) {
  return { lat, lon, accuracyM: 4, source: "gps" } as const;
}

test("a filter on a long choice list lasts through Overview, Reports and a reload", async ({
  site,
  page,
  openResponses,
}) => {
  await openResponses([
    { tag: MARKUP_TEXT, street: "s1150" },
    { tag: "T-2", street: "s1" },
  ]);

  await site.pressButton("Add filter");
  await site.pressDialogButton("Street");
  await site.fillField("Search choices", "1150");
  await page.getByRole("checkbox", { name: "Street 1150" }).check();
  expect(await site.listAccessibilityViolations()).toEqual([]);
  await site.pressButton("Apply");
  await site.getText("1–1 of 1 matching response").waitFor();
  await page.getByRole("link", { name: "Overview" }).click();
  await page.waitForURL(/overview\?/);
  await page.getByRole("link", { name: "Reports" }).click();
  await page.waitForURL(/reports\?/);
  await page.reload();
  await page.getByRole("link", { name: "Responses 2" }).click();

  await expect(getTagCells(page)).toHaveText([MARKUP_TEXT]);
  await expect(site.getButton("Street is Street 1150")).toBeVisible();
});

test("a search that matches nothing can be cleared", async ({ site, page, openResponses }) => {
  await openResponses([{ tag: "T-1" }]);
  await page.getByRole("searchbox").fill("willow");

  await site.pressButton("Clear filters");

  await expect(getTagCells(page)).toHaveText(["T-1"]);
  await expect(page.getByRole("searchbox")).toHaveValue("");
});

test("Next response continues onto the next page", async ({ site, page, openResponses }) => {
  await openResponses(Array.from({ length: 52 }, (_, index) => ({ tag: `T-${index}` })));
  await site.pressButton("Open T-2");

  await site.pressButton("Next response");

  await expect(page.getByRole("heading", { name: "T-1", exact: true })).toBeVisible();
  await expect(site.getText("51–52 of 52 responses")).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("the table follows the map's area", async ({ site, page, openResponses }) => {
  await openResponses([
    { tag: "South", location: buildLocation(52, -4) },
    { tag: "Middle", location: buildLocation(52.1, -4) },
    { tag: "North", location: buildLocation(52.2, -4) },
  ]);
  await page.getByRole("checkbox", { name: "Filter by map area" }).click();
  await site.getText("1–3 of 3 matching responses").waitFor();

  await page.getByTitle("Zoom in").click();

  await expect(getTagCells(page)).toHaveText(["Middle"]);
});

test("a reload keeps the area of the map filter", async ({ site, page, openResponses }) => {
  await openResponses([
    { tag: "South", location: buildLocation(52, -4) },
    { tag: "North", location: buildLocation(52.2, -4) },
  ]);
  const areaCheckbox = page.getByRole("checkbox", { name: "Filter by map area" });
  await areaCheckbox.click();
  await site.getText("1–2 of 2 matching responses").waitFor();
  const expectedUrl = page.url();

  await page.reload();

  await expect(areaCheckbox).toBeEnabled();
  expect(page.url()).toBe(expectedUrl);
});

test("deleting the selected rows can be undone", async ({ site, page, openResponses }) => {
  await openResponses([{ tag: "T-1" }, { tag: "T-2" }]);
  await page.getByRole("checkbox", { name: "Select this page" }).check();
  await site.pressButton("Delete");
  await site.getText("No responses yet").waitFor();

  await site.pressButton("Undo delete");

  await expect(getTagCells(page)).toHaveText(["T-2", "T-1"]);
});

test("rows cannot be selected until a new filter's rows arrive", async ({ page, openResponses }) => {
  await openResponses([{ tag: "oak" }, { tag: "elm" }]);
  await page.route("**/response-rows", () => undefined);

  await page.getByRole("searchbox").fill("oak");

  await expect(page.getByRole("checkbox", { name: "Select this page" })).toBeDisabled();
  await expect(page.getByRole("checkbox", { name: "Select elm" })).toBeDisabled();
});

test("a response deleted in its panel leaves the selection", async ({ site, page, openResponses }) => {
  await openResponses([{ tag: "T-1" }, { tag: "T-2" }]);
  await page.getByRole("checkbox", { name: "Select this page" }).check();
  await site.pressButton("Open T-1");

  await page.getByRole("region", { name: "Response" }).getByRole("button", { name: "Delete" }).click();
  await site.pressDialogButton("Delete response");

  await expect(page.getByRole("group", { name: "Selection" })).toContainText("1 selected.");
});

test("a deleted response is restored from the deleted view", async ({ site, page, openResponses }) => {
  await openResponses([{ tag: "T-1" }, { tag: "T-2" }]);
  await page.getByRole("checkbox", { name: "Select T-1" }).check();
  await site.pressButton("Delete");
  await site.getText("1 response deleted.").waitFor();
  await site.pressButton("Add filter");
  await site.pressDialogButton("Deleted responses");

  await page.getByRole("checkbox", { name: "Select T-1" }).check();
  await site.pressButton("Restore");
  await site.pressButton("Clear filters");

  await expect(getTagCells(page)).toHaveText(["T-2", "T-1"]);
});

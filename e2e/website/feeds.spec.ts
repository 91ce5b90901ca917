import { expect } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { REPEAT_TABLE_SURVEY } from "@/test/surveys";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as baseTest } from "./fixtures";

const test = baseTest.extend<{ feedUrl: string }>({
  /** The address of a key named `MARKUP_TEXT`, just created on the Integrations tab. */
  feedUrl: async ({ admin, site, page }, provide) => {
    const surveyId = await admin.publishSurvey(buildDefinition(REPEAT_TABLE_SURVEY), {});
    await site.openPage(`/surveys/${surveyId}/integrations`);
    await site.pressButton("New key");
    await site.fillField("Name", MARKUP_TEXT);
    await site.pressDialogButton("Create key");
    await page.getByRole("dialog").waitFor({ state: "hidden" });
    await provide(await page.getByRole("textbox", { name: "Feed address" }).inputValue());
  },
});

test("a new key's address for Excel gives the chosen table", async ({ site, page, request, feedUrl }) => {
  await page.getByRole("tab", { name: "Excel" }).click();
  await site.chooseOption("Table", /^Repeat: /);

  const csvUrl = await page.getByRole("textbox", { name: "Address for Excel" }).inputValue();

  expect(csvUrl).toContain(feedUrl);
  expect(await (await request.get(csvUrl)).text()).toContain("row_id,response_id,row_number");
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("an address is not shown again, but completes the steps when pasted", async ({
  site,
  page,
  feedUrl,
}) => {
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Address for QGIS" })).toBeEmpty();

  await site.fillField("Feed address", `${feedUrl}/tables/responses.csv`);

  await expect(page.getByRole("textbox", { name: "Address for QGIS" })).toHaveValue(feedUrl);
});

test("a key shows its last use", async ({ site, page, request, feedUrl }) => {
  await expect(site.getText(/^Never used/)).toBeVisible();

  await request.get(feedUrl);
  await page.reload();

  await expect(site.getText(/^Last used: Just now/)).toBeVisible();
});

test("revoking a key stops its feed and removes its address", async ({ site, page, request, feedUrl }) => {
  await site.pressButton(`Revoke ${MARKUP_TEXT}`);
  await site.pressDialogButton("Revoke key");

  await expect(site.getText("No keys yet")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Feed address" })).toBeEmpty();
  expect((await request.get(feedUrl)).status()).toBe(404);
});

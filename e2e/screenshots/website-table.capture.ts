import { expect, type Page } from "@playwright/test";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { signInToDemoSurvey } from "../support/demo-survey";
import { test } from "./website-fixtures";

async function waitForPopover(page: Page) {
  await expect(page.getByRole("dialog").last()).toHaveCSS("opacity", "1");
}

test("Response table", async ({ visitor: site, page, captureScreen }) => {
  const surveyId = await signInToDemoSurvey(site, STREET_TREE_INVENTORY.title);
  await site.openPage(`/surveys/${surveyId}/responses`);
  await page.getByRole("table", { name: "Responses" }).waitFor();
  await captureScreen("table");

  await site.pressButton("All time");
  await waitForPopover(page);
  await captureScreen("table-period");
  await site.pressButton("Last 30 days");
  await site.pressButton("Add filter");
  await waitForPopover(page);
  await captureScreen("table-add-filter");
  await site.pressDialogButton(/condition/i);
  await page.getByRole("combobox", { name: "Comparison" }).selectOption("is not");
  await page.getByRole("dialog").getByRole("checkbox").first().check();
  await captureScreen("table-condition");
  await site.pressButton("Apply");
  await site.getButton(/^Remove filter/).waitFor();

  await site
    .getButton(/^Open /)
    .nth(1)
    .click();
  await page.getByRole("heading", { name: "History" }).waitFor();
  await captureScreen("table-detail");
  await site.pressButton("Close response");

  await page
    .getByRole("checkbox", { name: /^Select / })
    .nth(1)
    .check();
  await captureScreen("table-selection");
  await site.pressButton("Columns");
  await waitForPopover(page);
  await captureScreen("table-columns");
  await page.keyboard.press("Escape");

  await page.getByRole("searchbox").fill("no such tree");
  await site.getText("No responses match").waitFor();
  await captureScreen("table-no-match");

  await site.pressButton("Clear filters");
  await page.getByRole("checkbox", { name: "Select this page" }).check();
  await page.getByRole("link", { name: "Create reports" }).click();
  await site.getText("50 matching responses").waitFor();
  await captureScreen("reports-selection");
});

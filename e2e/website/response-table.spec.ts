import { expect } from "@playwright/test";
import { MARKUP_TEXT } from "../support/website-driver";
import { getTagCells, test } from "./response-table-fixtures";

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

test("the selection's actions are in view on a phone", async ({ page, openResponses }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openResponses([{ tag: "T-1" }]);

  await page.getByRole("checkbox", { name: "Select T-1" }).check();

  await expect(page.getByRole("group", { name: "Selection" })).toBeInViewport();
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

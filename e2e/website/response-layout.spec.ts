import { expect } from "@playwright/test";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { signInToDemoSurvey } from "../support/demo-survey";
import type { WebsiteDriver } from "../support/website-driver";
import { test } from "./fixtures";

async function openDemoTab(visitor: WebsiteDriver, path: string) {
  const surveyId = await signInToDemoSurvey(visitor, STREET_TREE_INVENTORY.title);
  await visitor.openPage(`/surveys/${surveyId}/${path}`);
}

test("the legend lies below the map", async ({ visitor, page }) => {
  await openDemoTab(visitor, "overview");

  // The totals can arrive between the two measurements and move the card.
  await expect(async () => {
    const legendBox = await page.getByRole("list", { name: /^Locations by/ }).boundingBox();
    const mapBox = await page.getByRole("application", { name: /^Map/ }).boundingBox();
    expect(legendBox.y).toBeGreaterThanOrEqual(mapBox.y + mapBox.height);
  }).toPass();
});

test("the map's zoom buttons grow with the text size", async ({ visitor, page }) => {
  await openDemoTab(visitor, "overview");

  await page.addStyleTag({ content: "html { font-size: 32px }" });

  await expect(page.getByTitle("Zoom in")).toHaveCSS("width", "72px");
});

test("a long heading wraps to make room for the open response", async ({ visitor, page }) => {
  await openDemoTab(visitor, "responses");
  const heading = page.getByRole("columnheader").getByText("What species is the tree?");
  const unwrappedBox = await heading.boundingBox();

  await visitor
    .getButton(/^Open /)
    .first()
    .click();

  await page.getByRole("heading", { name: "History" }).waitFor();
  expect((await heading.boundingBox()).height).toBeGreaterThan(unwrappedBox.height);
});

test("the export menu fits a short window", async ({ visitor, page }) => {
  await page.setViewportSize({ width: 1000, height: 450 });
  await openDemoTab(visitor, "responses");

  await visitor.pressButton("Export");

  await expect(page.getByRole("menuitem", { name: "Recent exports" })).toBeInViewport({ ratio: 1 });
});

test("a filter chip shows its whole text on a phone", async ({ visitor, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const search = "a search that is too long for one line of a phone";

  await openDemoTab(visitor, `overview?${new URLSearchParams({ filter: JSON.stringify({ search }) })}`);

  const chipValue = page.getByRole("search", { name: "Filters" }).getByText(search);
  await expect(chipValue).toBeInViewport({ ratio: 1 });
  expect(await chipValue.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});

import { expect } from "@playwright/test";
import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { test } from "./fixtures";

test("a malformed id in the address is a page that is not found", async ({ site }) => {
  await site.openPage("/web-maps/not-an-id");

  await expect(site.getText("Page not found")).toBeVisible();
});

test("an empty table's message is in view on a phone", async ({ site, page, admin }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await site.openPage(`/surveys/${await admin.publishSurvey(ROAD_DEFECTS, {})}/responses`);

  await expect(site.getText("No responses yet")).toBeInViewport();
});

test("a page that failed to load is loaded by Try again", async ({ site, page }) => {
  await page.route(`${process.env.SERVER_URL}/web-maps`, (route) => route.abort());
  await site.openPage("/web-maps");
  await page
    .getByRole("alert")
    .getByText(/^The server could not be reached/)
    .waitFor();
  await page.unrouteAll();

  await site.pressButton("Try again");

  await expect(site.getButton("Create your first map")).toBeVisible();
});

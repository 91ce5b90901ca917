import { expect } from "@playwright/test";
import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { DEMO_WEB_MAP } from "@/dev/demo/web-map";
import { MARKUP_TEXT } from "../support/website-driver";
import { chooseProjection, getStoredMap, test } from "./web-map-fixtures";

test("creates a map in a projection that was found by name", async ({ site, admin }) => {
  await site.openPage("/web-maps");
  await site.pressButton("Create your first map");
  await site.fillField("Title", "Highways");
  await chooseProjection(site, "british national grid", /EPSG:27700/);
  await site.pressDialogButton("Create map");

  await expect(site.page.getByRole("heading", { name: "Highways" })).toBeVisible();
  expect(await getStoredMap(admin)).toMatchObject({ title: "Highways", projectionWkid: 27700 });
});

test("renames a map, and shows its title as text", async ({ site, admin }) => {
  await admin.createWebMap(DEMO_WEB_MAP);
  await site.openPage("/web-maps");
  await site.chooseMenuItem("Actions for Alder Bay", "Rename");
  await site.fillField("Title", MARKUP_TEXT);
  await site.pressDialogButton("Rename");

  await expect(site.page.getByRole("link", { name: MARKUP_TEXT })).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("names the surveys that lose a map before deleting it", async ({ site, admin, webMapId }) => {
  await admin.updateSurvey(await admin.publishSurvey(PARK_FEEDBACK, {}), { webMapId });
  await site.openPage("/web-maps");
  await site.page.getByRole("table").getByRole("link", { name: "Park feedback" }).waitFor();
  await site.chooseMenuItem("Actions for Alder Bay", "Delete");

  await expect(site.getText(/“Park feedback” will be left without a web map/)).toBeVisible();
  await site.pressDialogButton("Delete map");
  await expect.poll(() => admin.listWebMaps()).toEqual([]);
});

test("keeps a new map's title after a click beside its dialog", async ({ site, admin }) => {
  await site.openPage("/web-maps");
  await site.pressButton("New web map");
  await site.fillField("Title", "Highways");
  await site.page.mouse.click(1, 1);
  await site.pressDialogButton("Create map");

  await expect(site.page.getByRole("heading", { name: "Highways" })).toBeVisible();
  expect(await getStoredMap(admin)).toMatchObject({ title: "Highways" });
});

test("links a survey that uses a map to the tab where its map is chosen", async ({
  site,
  admin,
  webMapId,
}) => {
  await admin.updateSurvey(await admin.publishSurvey(PARK_FEEDBACK, {}), { webMapId });
  await site.openPage("/web-maps");
  await site.page.getByRole("table").getByRole("link", { name: "Park feedback" }).click();

  await expect(site.page.getByRole("link", { name: "Edit this map" })).toBeVisible();
});

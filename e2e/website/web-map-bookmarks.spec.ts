import { expect } from "@playwright/test";
import type { AdminClient } from "@/dev/admin-client";
import { DEMO_WEB_MAP } from "@/dev/demo/web-map";
import { MARKUP_TEXT, type WebsiteDriver } from "../support/website-driver";
import { getReadout, getStoredMap, test, uploadPointLayer } from "./web-map-fixtures";

async function listBookmarkNames(admin: AdminClient) {
  return (await getStoredMap(admin)).bookmarks.map(({ name }) => name);
}

async function addBookmark(site: WebsiteDriver, name: string) {
  await site.pressButton("Bookmark this view");
  await site.fillField("Name", name);
  await site.pressDialogButton("Add bookmark");
  await site.getButton(`Go to ${name}`).waitFor();
}

test("opens at the first bookmark, in the map's own coordinates", async ({ site, openEditor }) => {
  await openEditor();

  await expect(getReadout(site.page)).toContainText("X 259,525Y 316,825");
});

test("gives a bookmark in EPSG:27700 the WGS 84 bounds shown", async ({ site, admin, openEditor }) => {
  await openEditor();
  await uploadPointLayer(site, [-4.075, 52.735]);
  // The zoom to the new layer has ended.
  await expect(getReadout(site.page)).toContainText("Zoom 18");
  await addBookmark(site, MARKUP_TEXT);

  const centres = (await getStoredMap(admin)).bookmarks.map(({ bounds: { west, south, east, north } }) => [
    (west + east) / 2,
    (south + north) / 2,
  ]);
  expect(centres.at(-1)).toEqual([expect.closeTo(-4.075, 4), expect.closeTo(52.735, 4)]);
});

test("pans on the first drag", async ({ site, openEditor }) => {
  await openEditor();
  await getReadout(site.page).waitFor();
  await site.page.mouse.move(1300, 500);
  await site.page.mouse.down();
  await site.page.mouse.move(700, 500, { steps: 5 });
  await site.page.mouse.up();

  // The drag moves the centre from X 259,525 to 259,841. Inertia adds more, depending on the events' timing.
  await expect(getReadout(site.page)).toContainText(/X (259,[89]|26\d,)/);
});

test("updates a bookmark to a view that was panned with the keyboard", async ({
  site,
  admin,
  openEditor,
}) => {
  await openEditor();
  await site.page.getByRole("application").press("ArrowUp");
  await expect(getReadout(site.page)).toContainText(/Y 316,9\d\d/);
  await site.chooseMenuItem("Actions for Harbour", "Update to this view");

  await expect.poll(async () => (await getStoredMap(admin)).bookmarks.at(-1)?.ymax).toBeGreaterThan(317_150);
});

test("renames a bookmark", async ({ site, admin, openEditor }) => {
  await openEditor();
  await site.chooseMenuItem("Actions for Harbour", "Rename");
  await site.fillField("Name", "Quay");
  await site.pressDialogButton("Rename");

  await expect.poll(() => listBookmarkNames(admin)).toEqual(["Town centre", "Millmead Park", "Quay"]);
});

test("moves a bookmark twice in quick succession", async ({ site, admin, openEditor }) => {
  await openEditor();
  await site.chooseMenuItem("Actions for Harbour", "Move up");
  await site.page.getByRole("menu").waitFor({ state: "hidden" });
  await site.chooseMenuItem("Actions for Harbour", "Move up");

  await expect.poll(() => listBookmarkNames(admin)).toEqual(["Harbour", "Town centre", "Millmead Park"]);
});

test("deletes a bookmark", async ({ site, admin, openEditor }) => {
  await openEditor();
  await site.chooseMenuItem("Actions for Harbour", "Delete");
  await site.pressDialogButton("Delete bookmark");

  await expect.poll(() => listBookmarkNames(admin)).toEqual(["Town centre", "Millmead Park"]);
});

test("does not overwrite another admin's bookmarks", async ({ site, admin, webMapId, openEditor }) => {
  await openEditor();
  await site.getButton("Go to Harbour").waitFor();
  await admin.updateWebMap(webMapId, { bookmarks: DEMO_WEB_MAP.bookmarks.slice(1) });
  await site.chooseMenuItem("Actions for Harbour", "Move up");

  await expect(site.getText(/Someone else has just changed this map/)).toBeVisible();
  expect(await listBookmarkNames(admin)).toEqual(["Millmead Park", "Harbour"]);
});

import { expect } from "@playwright/test";
import {
  addWardsLayer,
  countPreviewColors,
  getReadout,
  getStoredMap,
  listLayerTitles,
  test,
  TILE_ORIGIN,
  XYZ_SOURCE,
} from "./web-map-fixtures";

const STREET_LAYER = { title: "Streets", isBaseLayer: true, source: XYZ_SOURCE };
const NO_BASE_MAP_TEXT = "Crews will have no base map offline";

test("draws country outlines and warns when there is no base layer", async ({ site, admin }) => {
  const { id } = await admin.createWebMap({ title: "Britain", projectionWkid: 27700 });
  await site.openPage(`/web-maps/${id}`);

  await expect(site.getText(NO_BASE_MAP_TEXT)).toBeVisible();
  await expect(site.getText("Made with Natural Earth")).toBeVisible();
  await expect.poll(() => countPreviewColors(site.page)).toBeGreaterThan(2);
});

test("keeps credentials and saved tiles when a layer is renamed", async ({
  site,
  admin,
  webMapId,
  openEditor,
}) => {
  const credentials = { type: "query", name: "token", value: "secret" } as const;
  const { revision } = await admin.createLayer(webMapId, {
    ...STREET_LAYER,
    source: { ...XYZ_SOURCE, credentials },
  });
  await openEditor();
  await site.pressButton("Edit Streets");
  await site.fillField("Title", "Roads");
  await site.pressDialogButton("Save layer");

  await expect(site.getButton("Edit Roads")).toBeVisible();
  expect((await getStoredMap(admin)).layers).toMatchObject([{ hasCredentials: true, revision }]);
});

test("stores credentials that are added to a layer", async ({ site, admin, webMapId, openEditor }) => {
  await admin.createLayer(webMapId, STREET_LAYER);
  await openEditor();
  await site.pressButton("Edit Streets");
  await site.chooseOption("Sign-in", "User name and password");
  await site.fillField("User name", "gis");
  await site.fillField("Password", "secret");
  await site.pressDialogButton("Save layer");

  await expect.poll(async () => (await getStoredMap(admin)).layers).toMatchObject([{ hasCredentials: true }]);
});

test("warns that a new colour makes saved areas outdated", async ({ site, admin, webMapId, openEditor }) => {
  await addWardsLayer(admin, webMapId);
  await openEditor();
  await site.pressButton("Edit Wards");
  await site.fillField("Colour", "#08708F");

  await expect(site.getText("Crews’ saved areas will be outdated")).toBeVisible();
});

test("says why a layer's tiles fail", async ({ site, admin, webMapId, openEditor }) => {
  const url = `${TILE_ORIGIN}/wms?z={z}&x={x}&y={y}`;
  await admin.createLayer(webMapId, { ...STREET_LAYER, source: { type: "xyz", url } });
  await openEditor();

  await expect(
    site.getText(/Tiles did not load. The service sent something that is not a picture/),
  ).toBeVisible();
});

test("hides a layer", async ({ site, admin, webMapId, openEditor }) => {
  await admin.createLayer(webMapId, STREET_LAYER);
  await openEditor();
  await site.pressButton("Show Streets");

  await expect.poll(async () => (await getStoredMap(admin)).layers).toMatchObject([{ visible: false }]);
});

test("reorders layers from the keyboard", async ({ site, admin, webMapId, openEditor }) => {
  await admin.createLayer(webMapId, STREET_LAYER);
  await addWardsLayer(admin, webMapId);
  await openEditor();
  await site.getButton("Reorder Wards").press("Space");
  await site.page.getByText("Position 1 of 2.").waitFor({ state: "attached" });
  await site.page.keyboard.press("ArrowDown");
  await site.page.getByText("Position 2 of 2.").waitFor({ state: "attached" });
  await site.page.keyboard.press("Space");

  await expect.poll(() => listLayerTitles(admin)).toEqual(["Wards", "Streets"]);
});

test("zooms to a layer", async ({ site, admin, webMapId, openEditor }) => {
  await addWardsLayer(admin, webMapId);
  await admin.updateWebMap(webMapId, {
    bookmarks: [{ name: "London", xmin: 5e5, ymin: 1e5, xmax: 6e5, ymax: 2e5 }],
  });
  await openEditor();
  await site.chooseMenuItem("Actions for Wards", "Zoom to layer");

  await expect(getReadout(site.page)).toContainText(/X 2(59|60),\d{3}Y 31[67],\d{3}/);
});

test("deletes a layer", async ({ site, admin, webMapId, openEditor }) => {
  await admin.createLayer(webMapId, STREET_LAYER);
  await openEditor();
  await site.chooseMenuItem("Actions for Streets", "Delete");
  await site.pressDialogButton("Delete layer");

  await expect(site.getText(NO_BASE_MAP_TEXT)).toBeVisible();
  expect(await listLayerTitles(admin)).toEqual([]);
});

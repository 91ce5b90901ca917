import type { Page } from "@playwright/test";
import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { DEMO_ADDRESSES_PATH, DEMO_WEB_MAP } from "@/dev/demo/web-map";
import { seedDemoMap } from "@/dev/seed-demo-map";
import { test } from "./website-fixtures";

const TILE_ORIGIN = `http://127.0.0.1:${process.env.TILE_SOURCE_PORT}`;
const TILE_SOURCE = {
  xyzUrl: `${TILE_ORIGIN}/tiles/{z}/{x}/{y}.png`,
  wmsUrl: `${TILE_ORIGIN}/wms`,
  stopTileSource: () => undefined,
};

/** Resolves once the preview has looked the same twice in a row with no request pending. */
async function waitForPreview(page: Page) {
  const preview = page.getByRole("application");
  await preview.locator("canvas").first().waitFor();
  await page.waitForLoadState("networkidle");
  let [previousImage, image] = [Buffer.alloc(0), await preview.screenshot()];
  while (!image.equals(previousImage)) [previousImage, image] = [image, await preview.screenshot()];
}

test("web map list", async ({ site, admin, captureScreen }) => {
  await site.openPage("/web-maps");
  await site.getButton("Create your first map").waitFor();
  await captureScreen("web-maps-empty");

  const webMapId = await seedDemoMap(admin, TILE_SOURCE);
  await admin.updateSurvey(await admin.publishSurvey(PARK_FEEDBACK, {}), { webMapId });
  await admin.createWebMap({ title: "Coast and estuary", projectionWkid: 32630 });
  await site.openPage("/web-maps");
  await site.getText(/EPSG:32630/).waitFor();
  await captureScreen("web-maps");

  await site.pressButton("New web map");
  await site.page.getByRole("combobox", { name: "Projection" }).fill("netherlands");
  await site.page.getByRole("option", { name: /28992/ }).waitFor();
  await captureScreen("web-maps-new");
});

test("web map editor", async ({ site, admin, captureScreen }) => {
  const webMapId = await seedDemoMap(admin, TILE_SOURCE);
  const mainsLayer = (await admin.listWebMaps())[0]?.layers.at(-1);
  await admin.updateLayer(mainsLayer?.id ?? "", { visible: true });
  await site.openPage(`/web-maps/${webMapId}`);
  await waitForPreview(site.page);
  await captureScreen("web-map");

  await site.pressButton("Edit Wards");
  await site.fillField("Colour", "#1F7545");
  await site.page.getByRole("textbox", { name: "Title" }).focus();
  await captureScreen("web-map-edit-layer");
  await site.pressDialogButton("Cancel");

  await site.page.getByRole("dialog").waitFor({ state: "hidden" });
  await site.pressButton("Add layer");
  await site.page.getByRole("radio", { name: "WMS" }).click();
  await site.fillField("Title", "Parcels");
  await site.fillField("Service address", TILE_SOURCE.wmsUrl);
  await site.fillField("Layer names", "parcels");
  await site.pressDialogButton("Add layer");
  await site.getText(/no layer named/).waitFor();
  await captureScreen("web-map-layer-refused");
});

test("failing layer", async ({ site, admin, captureScreen }) => {
  const { id } = await admin.createWebMap(DEMO_WEB_MAP);
  const url = `${TILE_SOURCE.wmsUrl}?z={z}&x={x}&y={y}`;
  await admin.createLayer(id, { title: "Aerial photos", isBaseLayer: true, source: { type: "xyz", url } });
  await site.openPage(`/web-maps/${id}`);
  await site.getText(/Tiles did not load/).waitFor();
  await captureScreen("web-map-tiles-failed");
});

test("country outlines", async ({ site, admin, captureScreen }) => {
  for (const projectionWkid of [3857, 4326, 27700, 3460, 3031, 2263]) {
    const { id } = await admin.createWebMap({ title: "New map", projectionWkid });
    await site.openPage(`/web-maps/${id}`);
    await waitForPreview(site.page);
    await captureScreen(`web-map-outlines-${projectionWkid}`);
  }
});

test("address list", async ({ site, admin, captureScreen }) => {
  await admin.uploadAddresses(DEMO_ADDRESSES_PATH);
  await site.openPage("/organization");
  await site.fillField("Try a search", "4 anchor");
  await site.pressButton("Search");
  await site.page.getByRole("list", { name: "Matching addresses" }).scrollIntoViewIfNeeded();
  await captureScreen("addresses");

  await site.pressButton("Replace list");
  const buffer = Buffer.from("label,x,y\nTown Hall,259525,316825");
  await site.page
    .locator("input[type=file]")
    .setInputFiles({ name: "gazetteer.csv", mimeType: "text/csv", buffer });
  await site.pressDialogButton("Upload");
  await site.getText(/^Row 2/).waitFor();
  await captureScreen("addresses-refused");
});

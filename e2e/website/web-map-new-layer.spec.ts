import { expect } from "@playwright/test";
import { WMS_LAYER_NAME } from "@/dev/fake-tile-source/wms";
import { MARKUP_TEXT } from "../support/website-driver";
import {
  addWardsLayer,
  countPreviewColors,
  getStoredMap,
  listLayerTitles,
  startLayer,
  test,
  TILE_ORIGIN,
  uploadPointLayer,
  WARDS_PATH,
  XYZ_SOURCE,
} from "./web-map-fixtures";

test("adds an XYZ base layer with its settings, and draws it", async ({ site, admin, openEditor }) => {
  await openEditor();
  await startLayer(site, "XYZ tiles", MARKUP_TEXT);
  await site.fillField("Tile address", XYZ_SOURCE.url);
  await site.fillField("Attribution", `© ${MARKUP_TEXT}`);
  await site.page.getByRole("switch", { name: "Crews may download it" }).check();
  await site.page.getByRole("slider", { name: "Opacity" }).press("ArrowLeft");
  await site.page.getByRole("slider", { name: "Highest zoom" }).press("ArrowLeft");
  expect(await site.listAccessibilityViolations()).toEqual([]);
  await site.pressDialogButton("Add layer");

  await expect(site.page.getByRole("application").getByText(`© ${MARKUP_TEXT}`)).toBeVisible();
  await expect.poll(() => countPreviewColors(site.page)).toBeGreaterThan(100);
  expect((await getStoredMap(admin)).layers).toMatchObject([
    {
      title: MARKUP_TEXT,
      source: XYZ_SOURCE,
      isBaseLayer: true,
      allowsDownload: true,
      opacity: 0.95,
      maxZoom: 18,
    },
  ]);
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("puts a new base layer under the other layers", async ({ site, admin, webMapId, openEditor }) => {
  await addWardsLayer(admin, webMapId);
  await openEditor();
  await startLayer(site, "WMS", "Plan");
  await site.fillField("Service address", `${TILE_ORIGIN}/wms`);
  await site.fillField("Layer names", WMS_LAYER_NAME);
  await site.pressDialogButton("Add layer");

  await expect.poll(() => listLayerTitles(admin)).toEqual(["Plan", "Wards"]);
});

test("lists a WMS's layers beside a name that it lacks", async ({ site, openEditor }) => {
  await openEditor();
  await startLayer(site, "WMS", "Plan");
  await site.fillField("Service address", `${TILE_ORIGIN}/wms`);
  await site.fillField("Layer names", "parcels");
  await site.pressDialogButton("Add layer");

  await expect(site.page.getByLabel("Layer names")).toHaveAccessibleDescription(
    /no layer named “parcels”.*survey_plan/,
  );
});

for (const { sourceName, fieldName, path, expectedError } of [
  {
    sourceName: "XYZ tiles",
    fieldName: "Tile address",
    path: "/tiles",
    expectedError: /needs \{z\}, \{x\} and \{y\}/,
  },
  {
    sourceName: "ArcGIS",
    fieldName: "Service address",
    path: "/MapServer/0",
    expectedError: /must end in \/MapServer/,
  },
  {
    sourceName: "ArcGIS",
    fieldName: "Service address",
    path: "/MapServer",
    expectedError: /nothing at this address/,
  },
]) {
  test(`explains the refusal of ${sourceName} at ${path} beside the address`, async ({
    site,
    openEditor,
  }) => {
    await openEditor();
    await startLayer(site, sourceName, "Roads");
    await site.fillField(fieldName, TILE_ORIGIN + path);
    await site.pressDialogButton("Add layer");

    await expect(site.page.getByLabel(fieldName)).toHaveAccessibleDescription(expectedError);
  });
}

test("uploads a GeoJSON file in the chosen colour", async ({ site, admin, openEditor }) => {
  await openEditor();
  await startLayer(site, "GeoJSON", "Wards");
  await site.page.locator("input[type=file]").setInputFiles(WARDS_PATH);
  await site.fillField("Colour", "#08708f");
  await site.pressDialogButton("Add layer");

  await expect(site.getButton("Edit Wards")).toContainText(/\d+ features/);
  expect((await getStoredMap(admin)).layers).toMatchObject([{ color: "#08708F", isBaseLayer: false }]);
});

test("leaves no layer when its GeoJSON file is refused", async ({ site, admin, openEditor }) => {
  await openEditor();
  await uploadPointLayer(site, [259_500, 316_800]);

  await expect(site.getText(/Feature 1 is at \[259500, 316800\], which is not in degrees/)).toBeVisible();
  expect(await listLayerTitles(admin)).toEqual([]);
});

import { expect, type Page } from "@playwright/test";
import type { AdminClient } from "@/dev/admin-client";
import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { DEMO_WEB_MAP } from "@/dev/demo/web-map";
import { WMS_LAYER_NAME } from "@/dev/fake-tile-source/wms";
import { MARKUP_TEXT, type WebsiteDriver } from "../support/website-driver";
import { test as websiteTest } from "./fixtures";

const TILE_ORIGIN = `http://127.0.0.1:${process.env.TILE_SOURCE_PORT}`;
const XYZ_SOURCE = { type: "xyz", url: `${TILE_ORIGIN}/tiles/{z}/{x}/{y}.png` } as const;
const STREET_LAYER = { title: "Streets", isBaseLayer: true, source: XYZ_SOURCE };
const WARDS_PATH = "dev/demo/town/wards.geojson";
const NO_BASE_MAP_TEXT = "Crews will have no base map offline";

/** Alder Bay in EPSG:27700, with three bookmarks and no layers. */
const test = websiteTest.extend<{ webMapId: string; openEditor: () => Promise<void> }>({
  webMapId: async ({ admin }, provide) => provide((await admin.createWebMap(DEMO_WEB_MAP)).id),
  openEditor: ({ site, webMapId }, provide) => provide(() => site.openPage(`/web-maps/${webMapId}`)),
});

async function getStoredMap(admin: AdminClient) {
  const [webMap] = await admin.listWebMaps();
  if (!webMap) throw new Error("organization has no web map");
  return webMap;
}

async function listLayerTitles(admin: AdminClient) {
  return (await getStoredMap(admin)).layers.map(({ title }) => title);
}

async function listBookmarkNames(admin: AdminClient) {
  return (await getStoredMap(admin)).bookmarks.map(({ name }) => name);
}

async function addWardsLayer(admin: AdminClient, webMapId: string) {
  const { id } = await admin.createLayer(webMapId, {
    title: "Wards",
    source: { type: "geojson", color: "#FF0000" },
  });
  await admin.uploadLayerFeatures(id, WARDS_PATH);
}

function getReadout(page: Page) {
  return page.getByRole("group", { name: "Position on the map" });
}

/** The number of colours among the preview's pixels, which is 1 while it is blank. */
function countPreviewColors(page: Page) {
  return page.getByRole("application").evaluate((container) => {
    const canvas = container.querySelector("canvas");
    const pixels = canvas?.getContext("2d")?.getImageData(0, 0, canvas.width, canvas.height).data;
    return pixels ? new Set(new Uint32Array(pixels.buffer)).size : 1;
  });
}

async function chooseProjection(site: WebsiteDriver, searchText: string, optionName: RegExp) {
  await site.page.getByRole("combobox", { name: "Projection" }).fill(searchText);
  await site.page.getByRole("option", { name: optionName }).first().click();
}

async function startLayer(site: WebsiteDriver, sourceName: string, title: string) {
  await site.pressButton("Add layer");
  await site.page.getByRole("radio", { name: sourceName }).click();
  await site.fillField("Title", title);
}

async function uploadPointLayer(site: WebsiteDriver, coordinates: number[]) {
  const buffer = Buffer.from(JSON.stringify({ type: "Point", coordinates }));
  const file = { name: "depot.geojson", mimeType: "application/json", buffer };
  await startLayer(site, "GeoJSON", "Depot");
  await site.page.locator("input[type=file]").setInputFiles(file);
  await site.pressDialogButton("Add layer");
}

async function addBookmark(site: WebsiteDriver, name: string) {
  await site.pressButton("Bookmark this view");
  await site.fillField("Name", name);
  await site.pressDialogButton("Add bookmark");
  await site.getButton(`Go to ${name}`).waitFor();
}

test.describe("list", () => {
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
});

test.describe("layers", () => {
  test("draws country outlines and warns when there is no base layer", async ({ site, admin }) => {
    const { id } = await admin.createWebMap({ title: "Britain", projectionWkid: 27700 });
    await site.openPage(`/web-maps/${id}`);

    await expect(site.getText(NO_BASE_MAP_TEXT)).toBeVisible();
    await expect(site.getText("Made with Natural Earth")).toBeVisible();
    await expect.poll(() => countPreviewColors(site.page)).toBeGreaterThan(2);
  });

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

    await expect
      .poll(async () => (await getStoredMap(admin)).layers)
      .toMatchObject([{ hasCredentials: true }]);
  });

  test("warns that a new colour makes saved areas outdated", async ({
    site,
    admin,
    webMapId,
    openEditor,
  }) => {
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
});

test.describe("bookmarks", () => {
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

    await expect(getReadout(site.page)).toContainText(/X (259,9|26\d,)/);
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

    await expect
      .poll(async () => (await getStoredMap(admin)).bookmarks.at(-1)?.ymax)
      .toBeGreaterThan(317_150);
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
});

test.describe("projection", () => {
  test("keeps each bookmark on the same ground when it changes", async ({ site, admin, openEditor }) => {
    await openEditor();
    const { bookmarks } = await getStoredMap(admin);
    await site.pressButton("Change projection");
    await chooseProjection(site, "4326", /EPSG:4326/);
    await site.pressDialogButton("Change projection");

    await expect(getReadout(site.page)).toContainText(/Lon -4\.08\d+Lat 52\.7\d+/);
    expect((await getStoredMap(admin)).bookmarks).toMatchObject(bookmarks.map(({ bounds }) => ({ bounds })));
  });

  test("refuses one that cannot show a bookmark", async ({ site, openEditor }) => {
    await openEditor();
    await site.pressButton("Change projection");
    await chooseProjection(site, "2263", /EPSG:2263/);
    await site.pressDialogButton("Change projection");

    await expect(
      site.getText(/The bookmark “.+” is outside the area that .+Long Island.+ covers/),
    ).toBeVisible();
    expect(await site.listAccessibilityViolations()).toEqual([]);
  });
});

import type { Page } from "@playwright/test";
import type { AdminClient } from "@/dev/admin-client";
import { DEMO_WEB_MAP } from "@/dev/demo/web-map";
import type { WebsiteDriver } from "../support/website-driver";
import { test as websiteTest } from "./fixtures";

export const TILE_ORIGIN = `http://127.0.0.1:${process.env.TILE_SOURCE_PORT}`;
export const XYZ_SOURCE = { type: "xyz", url: `${TILE_ORIGIN}/tiles/{z}/{x}/{y}.png` } as const;
export const WARDS_PATH = "dev/demo/town/wards.geojson";

/** Alder Bay in EPSG:27700, with three bookmarks and no layers. */
export const test = websiteTest.extend<{ webMapId: string; openEditor: () => Promise<void> }>({
  webMapId: async ({ admin }, provide) => provide((await admin.createWebMap(DEMO_WEB_MAP)).id),
  openEditor: ({ site, webMapId }, provide) => provide(() => site.openPage(`/web-maps/${webMapId}`)),
});

export async function getStoredMap(admin: AdminClient) {
  const [webMap] = await admin.listWebMaps();
  if (!webMap) throw new Error("organization has no web map");
  return webMap;
}

export async function listLayerTitles(admin: AdminClient) {
  return (await getStoredMap(admin)).layers.map(({ title }) => title);
}

export function getReadout(page: Page) {
  return page.getByRole("group", { name: "Position on the map" });
}

/** The number of colours among the preview's pixels, which is 1 while it is blank. */
export function countPreviewColors(page: Page) {
  return page.getByRole("application").evaluate((container) => {
    const canvas = container.querySelector("canvas");
    const pixels = canvas?.getContext("2d")?.getImageData(0, 0, canvas.width, canvas.height).data;
    return pixels ? new Set(new Uint32Array(pixels.buffer)).size : 1;
  });
}

export async function chooseProjection(site: WebsiteDriver, searchText: string, optionName: RegExp) {
  await site.page.getByRole("combobox", { name: "Projection" }).fill(searchText);
  await site.page.getByRole("option", { name: optionName }).first().click();
}

export async function startLayer(site: WebsiteDriver, sourceName: string, title: string) {
  await site.pressButton("Add layer");
  await site.page.getByRole("radio", { name: sourceName }).click();
  await site.fillField("Title", title);
}

export async function uploadPointLayer(site: WebsiteDriver, coordinates: number[]) {
  const buffer = Buffer.from(JSON.stringify({ type: "Point", coordinates }));
  const file = { name: "depot.geojson", mimeType: "application/json", buffer };
  await startLayer(site, "GeoJSON", "Depot");
  await site.page.locator("input[type=file]").setInputFiles(file);
  await site.pressDialogButton("Add layer");
}

export async function addWardsLayer(admin: AdminClient, webMapId: string) {
  const { id } = await admin.createLayer(webMapId, {
    title: "Wards",
    source: { type: "geojson", color: "#FF0000" },
  });
  await admin.uploadLayerFeatures(id, WARDS_PATH);
}

import sharp from "sharp";
import type { Agent, Test } from "supertest";
import type { Layer, LayerSourceInput, NewLayer } from "../../src/modules/layers/schemas.ts";
import type { Point } from "../../src/modules/projections/geometry.ts";
import type { Client } from "./fixtures.ts";
import { startXyzSource, type FakeSource } from "./map-sources.ts";
import { test as baseTest } from "./public-surveys.ts";
import { updateSurvey } from "./requests.ts";

/** A position in Wales, and the same point from `gdaltransform -s_srs EPSG:4326 -t_srs EPSG:27700`. */
export const TOWN_POSITION: Point = [-4.08, 52.73];
export const TOWN_GRID_POINT: Point = [259642.375, 316736.32];

export const GEOJSON_SOURCE = { type: "geojson", color: "#1D4ED8" } as const;
export const EMPTY_SURVEY_MAP = {
  id: null,
  projectionWkid: 3857,
  layers: [],
  bookmarks: [],
  hasAddressSearch: false,
};

export function buildXyzSource({ baseUrl }: FakeSource, template = "/{z}/{x}/{y}.png") {
  return { type: "xyz", url: baseUrl + template } as const;
}

export async function createWebMap(admin: Client): Promise<string> {
  const { body: webMap } = await admin
    .post("/web-maps")
    .send({ title: "Town", projectionWkid: 27700 })
    .expect(201);
  return webMap.id;
}

export function sendNewLayer(
  admin: Client,
  webMapId: string,
  source: object,
  settings: Partial<NewLayer> = {},
): Test {
  return admin.post(`/web-maps/${webMapId}/layers`).send({ title: "Streets", source, ...settings });
}

export async function createLayer(
  admin: Client,
  webMapId: string,
  source: LayerSourceInput,
  settings: Partial<NewLayer> = {},
): Promise<Layer> {
  return (await sendNewLayer(admin, webMapId, source, settings).expect(201)).body;
}

export function uploadFeatures(client: Agent, layerId: string, geojson: object | string): Test {
  const text = typeof geojson === "string" ? geojson : JSON.stringify(geojson);
  return client.put(`/layers/${layerId}/features`).attach("file", Buffer.from(text), "features.geojson");
}

export function uploadAddresses(client: Agent, csv: string | Buffer, query: object = {}): Test {
  return client.put("/addresses").query(query).attach("file", Buffer.from(csv), "addresses.csv");
}

export function buildAddressCsv(...labels: string[]): string {
  return ["label,lat,lon", ...labels.map((label) => `"${label}",52.73,-4.08`)].join("\n");
}

/** The tile that holds a position, as `z/x/y`, and the position's pixel in it. */
export function locatePosition([lon, lat]: Point, zoom: number): { tilePath: string; pixel: Point } {
  const x = ((lon + 180) / 360) * 2 ** zoom;
  const y = (0.5 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI)) * 2 ** zoom;
  return { tilePath: `${zoom}/${Math.floor(x)}/${Math.floor(y)}`, pixel: [(x % 1) * 256, (y % 1) * 256] };
}

export function requestTile(client: Agent, layerId: string, tilePath = "3/4/2"): Test {
  return client.get(`/layers/${layerId}/tiles/${tilePath}`);
}

/** The distance in pixels from a position to the centre of what a layer draws in that position's tile. */
export async function measureMarkerError(
  client: Agent,
  layerId: string,
  position: Point,
  zoom: number,
): Promise<number> {
  const { tilePath, pixel } = locatePosition(position, zoom);
  const { body: image } = await requestTile(client, layerId, tilePath).expect(200);
  const opacities = await sharp(image).extractChannel("alpha").raw().toBuffer();
  let [totalOpacity, columnSum, rowSum] = [0, 0, 0];
  for (const [index, opacity] of opacities.entries()) {
    totalOpacity += opacity;
    columnSum += opacity * ((index % 256) + 0.5);
    rowSum += opacity * (Math.floor(index / 256) + 0.5);
  }
  return Math.hypot(columnSum / totalOpacity - pixel[0], rowSum / totalOpacity - pixel[1]);
}

interface WebMapFixtures {
  /** The web map of `surveyId`. */
  webMapId: string;
  xyzSource: FakeSource;
  /** A layer of `webMapId` that reads `xyzSource`. */
  xyzLayer: Layer;
}

export const test = baseTest.extend<WebMapFixtures>({
  webMapId: async ({ admin, surveyId }, provide) => {
    const webMapId = await createWebMap(admin);
    await updateSurvey(admin, surveyId, { webMapId });
    await provide(webMapId);
  },
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  xyzSource: async ({}, provide) => provide(await startXyzSource()),
  xyzLayer: async ({ admin, webMapId, xyzSource }, provide) =>
    provide(await createLayer(admin, webMapId, buildXyzSource(xyzSource))),
});

import { describe, expect } from "vitest";
import type { Point } from "../src/modules/projections/geometry.ts";
import {
  MAP_SERVER_PATH,
  startCachedArcgisSource,
  startDynamicArcgisSource,
  startSource,
  type FakeSource,
} from "./support/map-sources.ts";
import {
  createLayer,
  locatePosition,
  measureMarkerError,
  requestTile,
  sendNewLayer,
  test,
  TOWN_GRID_POINT,
  TOWN_POSITION,
} from "./support/web-maps.ts";

const TOWN_MERCATOR_POINT: Point = [-454183.522, 6933210.556];

// Level 0 is zoom 14.
const STANDARD_CACHE = {
  wkid: 102100,
  origin: [-20037508.342787, 20037508.342787],
  tileSize: 256,
  resolutions: [9.55462853563415, 4.77731426794937, 2.38865713397468],
  marker: TOWN_MERCATOR_POINT,
};
const GRID_CACHE = {
  wkid: 27700,
  origin: [-5220400, 4470200],
  tileSize: 256,
  resolutions: [14, 7, 3.5, 1.75],
  marker: TOWN_GRID_POINT,
};

function buildArcgisSource({ baseUrl }: FakeSource, path = MAP_SERVER_PATH) {
  return { type: "arcgis", url: baseUrl + path } as const;
}

describe("saving an ArcGIS layer", () => {
  test("refuses a URL that is not a MapServer's", async ({ admin, webMapId, xyzSource }) => {
    const reply = await sendNewLayer(admin, webMapId, buildArcgisSource(xyzSource, "/Town/FeatureServer/0"));

    expect(reply.body).toMatchObject({
      code: "invalid_layer_source",
      detail: expect.stringContaining("/MapServer"),
    });
  });

  test("reports an error that arrives with status 200", async ({ admin, webMapId }) => {
    const source = await startSource(() => ({ body: '{"error":{"code":499,"message":"Token Required"}}' }));

    const reply = await sendNewLayer(admin, webMapId, buildArcgisSource(source));

    expect(reply.body).toMatchObject({
      code: "invalid_layer_source",
      detail: expect.stringContaining("error 499"),
    });
  });

  test("refuses a cache with more than 100 levels", async ({ admin, webMapId }) => {
    const source = await startCachedArcgisSource({ ...GRID_CACHE, resolutions: Array(101).fill(1) });

    const reply = await sendNewLayer(admin, webMapId, buildArcgisSource(source));

    expect(reply.body.code).toBe("invalid_layer_source");
  });

  test("converts the service's full extent to bounds", async ({ admin, webMapId }) => {
    const source = await startDynamicArcgisSource(TOWN_MERCATOR_POINT);

    const { bounds } = await createLayer(admin, webMapId, buildArcgisSource(source));

    expect(bounds).toMatchObject({ west: expect.closeTo(-4.22, 1), north: expect.closeTo(52.76, 1) });
  });
});

describe("an ArcGIS tile", () => {
  test("puts a known point within a pixel from a dynamic service", async ({ admin, webMapId }) => {
    const source = await startDynamicArcgisSource(TOWN_MERCATOR_POINT);
    const { id } = await createLayer(
      admin,
      webMapId,
      buildArcgisSource(source, `${MAP_SERVER_PATH}?f=pjson`),
    );

    expect(await measureMarkerError(admin, id, TOWN_POSITION, 16)).toBeLessThan(1);
  });

  test.for([
    { scheme: "the standard scheme", cache: STANDARD_CACHE },
    { scheme: "tiles of 512 pixels", cache: { ...STANDARD_CACHE, tileSize: 512 } },
    {
      scheme: "Web Mercator with another origin",
      cache: { ...STANDARD_CACHE, origin: [-20037700, 30241100] },
    },
    { scheme: "EPSG:27700", cache: GRID_CACHE },
  ])("puts a known point within a pixel from a cache in $scheme", async ({ cache }, { admin, webMapId }) => {
    const { id } = await createLayer(
      admin,
      webMapId,
      buildArcgisSource(await startCachedArcgisSource(cache)),
    );

    expect(await measureMarkerError(admin, id, TOWN_POSITION, 15)).toBeLessThan(1);
  });

  test("takes one request from a cache in the standard scheme", async ({ admin, webMapId }) => {
    const source = await startCachedArcgisSource(STANDARD_CACHE);
    const { id } = await createLayer(admin, webMapId, buildArcgisSource(source));

    await requestTile(admin, id, "15/16012/10714");

    expect(source.requests.slice(1)).toMatchObject([
      { url: { pathname: `${MAP_SERVER_PATH}/tile/1/10714/16012` } },
    ]);
  });

  test("is enlarged from the level at maxScale when finer levels are only listed", async ({
    admin,
    webMapId,
  }) => {
    const source = await startCachedArcgisSource({ ...STANDARD_CACHE, lastCachedLevel: 1 });
    const { id } = await createLayer(admin, webMapId, buildArcgisSource(source));

    await requestTile(admin, id, locatePosition(TOWN_POSITION, 16).tilePath).expect(200);

    expect(source.requests[1].url.pathname).toContain("/tile/1/");
  });

  test("is empty where the cache has no tiles", async ({ admin, webMapId }) => {
    const source = await startCachedArcgisSource(GRID_CACHE);
    const { id } = await createLayer(admin, webMapId, buildArcgisSource(source));
    source.createReply = () => ({ status: 404 });

    expect((await requestTile(admin, id, locatePosition(TOWN_POSITION, 15).tilePath)).status).toBe(204);
  });

  test("is empty when it would take hundreds of the cache's tiles", async ({ admin, webMapId }) => {
    const { id } = await createLayer(
      admin,
      webMapId,
      buildArcgisSource(await startCachedArcgisSource(GRID_CACHE)),
    );

    expect((await requestTile(admin, id, locatePosition(TOWN_POSITION, 8).tilePath)).status).toBe(204);
  });

  test("is empty when the joined tiles would exceed 2048 by 2048 pixels", async ({ admin, webMapId }) => {
    const source = await startCachedArcgisSource({ ...GRID_CACHE, tileSize: 1024, resolutions: [0.25] });
    const { id } = await createLayer(admin, webMapId, buildArcgisSource(source));

    expect((await requestTile(admin, id, locatePosition(TOWN_POSITION, 15).tilePath)).status).toBe(204);
  });
});

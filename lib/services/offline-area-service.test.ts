import { flushPromises } from "@/test/fake-clock";
import {
  buildBounds,
  buildLayer,
  buildPng,
  buildViewport,
  createMapFixture,
  DISTANT_CENTER,
  TOWN_CENTER,
} from "@/test/map-fixture";
import { MAX_AREA_TILE_COUNT } from "./area-plan";

const COUNTY = { west: -3.7, south: 50.6, east: -3.3, north: 50.9 };
const EUROPE = { west: -10, south: 36, east: 30, north: 70 };

function buildOverlay(overrides = {}) {
  return buildLayer({ id: "mains", isBaseLayer: false, ...overrides });
}

describe("estimateArea", () => {
  test("predicts the count and, from cached tiles, the size", async () => {
    const { offlineAreaService, surveyKey, tileStore, showViewport, saveArea, listAreas } =
      await createMapFixture();
    await showViewport();

    const estimate = await offlineAreaService.estimateArea(surveyKey, buildBounds());

    await saveArea();
    const [{ savedTileCount: tileCount, sizeBytes }] = await listAreas();
    expect(estimate).toEqual({ status: "ready", tileCount, sizeBytes, maxZoom: 18, isDetailReduced: false });
    expect(sizeBytes).toBeLessThanOrEqual(tileStore.getUsedBytes());
  });

  test("reduces the detail of a large area", async () => {
    const { offlineAreaService, surveyKey } = await createMapFixture();

    const estimate = await offlineAreaService.estimateArea(surveyKey, COUNTY);

    expect(estimate).toMatchObject({ status: "ready", maxZoom: 16, isDetailReduced: true });
    expect(estimate.tileCount).toBeLessThanOrEqual(MAX_AREA_TILE_COUNT);
  });

  test("refuses a continent", async () => {
    const { offlineAreaService, surveyKey } = await createMapFixture();

    expect(await offlineAreaService.estimateArea(surveyKey, EUROPE)).toEqual({ status: "too_large" });
  });

  test("refuses when no layer allows download", async () => {
    const { offlineAreaService, surveyKey } = await createMapFixture([buildLayer({ allowsDownload: false })]);

    expect(await offlineAreaService.estimateArea(surveyKey, buildBounds())).toEqual({
      status: "not_permitted",
    });
  });

  test("refuses what would leave no space for responses", async () => {
    const { offlineAreaService, surveyKey, tileStore } = await createMapFixture();
    tileStore.freeBytes = 200_000_000;

    expect(await offlineAreaService.estimateArea(surveyKey, buildBounds())).toMatchObject({
      status: "not_enough_space",
    });
  });
});

test("createArea rejects an area that is too large", async () => {
  const { saveArea } = await createMapFixture();

  await expect(saveArea(EUROPE)).rejects.toThrow("too_large");
});

test.each([
  [10, 10],
  [16.5, 17],
  [20, 18],
])("a saved area draws offline at zoom %d from level %d", async (zoom, maxNativeZoom) => {
  const { network, saveArea, showViewport } = await createMapFixture();
  await saveArea();
  network.setStatus("offline");

  const { coverage, tileLayers } = await showViewport({
    ...buildViewport(TOWN_CENTER, zoom),
    size: { width: 4, height: 4 },
  });

  expect({ coverage, tileLayers }).toMatchObject({ coverage: "complete", tileLayers: [{ maxNativeZoom }] });
});

test("saves hidden layers and skips those that forbid download", async () => {
  const layers = [buildLayer({ allowsDownload: false }), buildOverlay({ visible: false })];
  const { saveArea, listTileRequests } = await createMapFixture(layers);

  await saveArea();

  expect(new Set(listTileRequests().map(({ url }) => url.split("/")[2]))).toEqual(new Set(["mains"]));
});

test("an area across the antimeridian draws offline on both sides", async () => {
  const center = { lat: -16.8, lon: 180 };
  const { network, tileStore, saveArea, showViewport } = await createMapFixture();
  await saveArea(buildBounds(center));
  network.setStatus("offline");

  const { coverage } = await showViewport(buildViewport(center));

  const columns = tileStore.listTileKeys().flatMap((key) => key.match(/^16\/(\d+)/)?.[1] ?? []);
  expect(coverage).toBe("complete");
  expect(new Set(columns)).toEqual(new Set(["65535", "0"]));
});

test("deleting an area deletes its tiles", async () => {
  const { offlineAreaService, tileStore, saveArea, listAreas } = await createMapFixture();

  await offlineAreaService.deleteArea(await saveArea());

  expect([await listAreas(), tileStore.listTileKeys()]).toEqual([[], []]);
});

test("deleting an area keeps the tiles that another area needs", async () => {
  const { offlineAreaService, tileStore, saveArea } = await createMapFixture();
  await saveArea();
  const expectedKeys = tileStore.listTileKeys();
  const overlappingAreaId = await saveArea(buildBounds({ ...TOWN_CENTER, lon: TOWN_CENTER.lon + 0.004 }));

  await offlineAreaService.deleteArea(overlappingAreaId);

  expect(tileStore.listTileKeys()).toEqual(expectedKeys);
});

test("lists the newest area first", async () => {
  const { saveArea, listAreas } = await createMapFixture();
  const firstId = await saveArea();
  const secondId = await saveArea(buildBounds(DISTANT_CENTER));

  expect(await listAreas()).toMatchObject([{ id: secondId }, { id: firstId }]);
});

test("an area shows in another survey with the same layers", async () => {
  const { saveArea, addSurvey, listAreas } = await createMapFixture();
  await saveArea();

  expect(await listAreas(await addSurvey("hydrants"))).toMatchObject([{ status: "complete" }]);
});

test("an area does not show in a survey with a layer that it lacks", async () => {
  const { api, saveArea, addSurvey, listAreas } = await createMapFixture();
  const layers = [buildLayer(), buildOverlay()];
  api.server.maps.webMaps.push({ id: "mains-map", projectionWkid: 3857, bookmarks: [], layers });
  await saveArea();

  expect(await listAreas(await addSurvey("hydrants", "mains-map"))).toEqual([]);
});

describe("after a layer's revision changes", () => {
  async function createOutdatedArea() {
    const fixture = await createMapFixture();
    const areaId = await fixture.saveArea();
    Object.assign(fixture.layers[0], { revision: "r2", renderTile: async () => buildPng(200) });
    await fixture.refreshWebMap();
    return { ...fixture, areaId };
  }

  test("the area is outdated and still draws offline", async () => {
    const { network, listAreas, showViewport } = await createOutdatedArea();

    network.setStatus("offline");

    expect(await listAreas()).toMatchObject([{ status: "outdated" }]);
    expect((await showViewport()).coverage).toBe("complete");
  });

  test("an update that cannot download keeps the old tiles", async () => {
    const { api, areaId, offlineAreaService, tileStore, showViewport } = await createOutdatedArea();
    const expectedBytes = tileStore.getUsedBytes();
    api.fault = "unreachable";

    await offlineAreaService.resumeArea(areaId);

    expect(await showViewport()).toMatchObject({ coverage: "complete", failure: undefined });
    expect(tileStore.getUsedBytes()).toBe(expectedBytes);
  });

  test("resumeArea replaces every tile", async () => {
    const { areaId, offlineAreaService, tileStore, listAreas } = await createOutdatedArea();

    await offlineAreaService.resumeArea(areaId);
    await flushPromises();

    const [{ status, tileCount }] = await listAreas();
    expect([status, tileStore.getUsedBytes()]).toEqual(["complete", tileCount * 200]);
  });
});

test("a layer added to the web map makes the area outdated until it is saved too", async () => {
  const { layers, offlineAreaService, tileStore, saveArea, refreshWebMap, listAreas } =
    await createMapFixture();
  const areaId = await saveArea();
  layers.push(buildOverlay());
  await refreshWebMap();
  expect(await listAreas()).toMatchObject([{ status: "outdated" }]);

  await offlineAreaService.resumeArea(areaId);
  await flushPromises();

  expect(await listAreas()).toMatchObject([{ status: "complete" }]);
  expect(tileStore.listTileSetNames()).toHaveLength(2);
});

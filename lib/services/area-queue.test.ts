import { silenceLogs } from "@/test/console-logs";
import { CAPTIVE_PORTAL_PAGE, PORTAL, WORKER_LOGIN } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import {
  buildBounds,
  buildLayer,
  buildPng,
  createMapFixture,
  createStallingSource,
  failTile,
} from "@/test/map-fixture";

const STALLED_TILE_COUNT = 50;

/** An area whose download hangs after `STALLED_TILE_COUNT` tiles, until `releaseRequests` is called. */
async function createStalledArea() {
  const source = createStallingSource(STALLED_TILE_COUNT);
  const fixture = await createMapFixture([buildLayer(source)]);
  fixture.areaQueue.startAutomaticDownloads();
  const areaId = await fixture.saveArea();
  return { ...fixture, areaId, releaseRequests: source.releaseRequests };
}

async function advanceThroughTileRetries(clock) {
  await clock.advanceTime(1000);
  await clock.advanceTime(4000);
}

test("reports progress and keeps the screen awake while it downloads", async () => {
  const { system, listAreas } = await createStalledArea();

  expect(await listAreas()).toMatchObject([{ status: "downloading", savedTileCount: 32, sizeBytes: 3200 }]);
  expect(system.isScreenKeptAwake).toBe(true);
});

test("pausing keeps the tiles that have arrived and lets the screen sleep", async () => {
  const { areaId, offlineAreaService, system, releaseRequests, listAreas } = await createStalledArea();

  await offlineAreaService.pauseArea(areaId);
  releaseRequests();
  await flushPromises();

  expect(await listAreas()).toMatchObject([{ status: "paused", savedTileCount: STALLED_TILE_COUNT }]);
  expect(system.isScreenKeptAwake).toBe(false);
});

test("resumes after a reconnection and fetches no saved tile again", async () => {
  const { api, network, releaseRequests, listAreas, listTileRequests } = await createStalledArea();
  network.setStatus("offline");
  await flushPromises();
  expect(await listAreas()).toMatchObject([{ status: "waiting_for_connection" }]);
  releaseRequests();
  api.requests.length = 0;

  network.setStatus("online");
  await flushPromises();

  const [{ status, tileCount, savedTileCount }] = await listAreas();
  expect([status, savedTileCount]).toEqual(["complete", tileCount]);
  expect(listTileRequests()).toHaveLength(tileCount - STALLED_TILE_COUNT);
});

test("resumes after a restart and fetches no saved tile again", async () => {
  const { api, layers, restartApp, listAreas, listTileRequests } = await createStalledArea();
  layers[0].renderTile = async () => buildPng();
  api.requests.length = 0;

  (await restartApp()).areaQueue.startAutomaticDownloads();
  await flushPromises();

  const [{ status, tileCount }] = await listAreas();
  expect([status, listTileRequests().length]).toEqual(["complete", tileCount - 32]);
});

test("deleting an area during its download leaves no tile", async () => {
  const { areaId, offlineAreaService, tileStore, releaseRequests } = await createStalledArea();

  await offlineAreaService.deleteArea(areaId);
  releaseRequests();
  await flushPromises();

  expect(tileStore.listTileKeys()).toEqual([]);
});

test("with Wi-Fi only, waits on mobile data and downloads on Wi-Fi", async () => {
  const { areaQueue, network, preferenceService, saveArea, listAreas, listTileRequests } =
    await createMapFixture();
  areaQueue.startAutomaticDownloads();
  await preferenceService.updatePreferences({ isWifiOnly: true });
  network.setCellular(true);
  await saveArea();
  expect([await listAreas(), listTileRequests()]).toMatchObject([[{ status: "waiting_for_wifi" }], []]);

  network.setCellular(false);
  await flushPromises();

  expect(await listAreas()).toMatchObject([{ status: "complete" }]);
});

test("waits for Retry-After", async () => {
  const { api, clock, saveArea, listAreas, listTileRequests } = await createMapFixture();
  api.fault = { status: 429, headers: { "retry-after": "90" } };
  await saveArea();
  api.fault = undefined;
  api.requests.length = 0;

  await clock.advanceTime(89_000);
  expect([await listAreas(), listTileRequests()]).toMatchObject([[{ status: "downloading" }], []]);

  await clock.advanceTime(1000);
  expect(await listAreas()).toMatchObject([{ status: "complete" }]);
});

test("retries a tile that fails twice", async () => {
  const failures = [failTile, failTile];
  const renderTile = async ({ z }) => (z === 5 && failures.pop()?.()) || buildPng();
  const { clock, saveArea, listAreas } = await createMapFixture([buildLayer({ renderTile })]);
  await saveArea();

  await advanceThroughTileRetries(clock);

  expect(await listAreas()).toMatchObject([{ status: "complete", failure: null }]);
});

test("a tile that keeps failing fails the area after the others are saved", async () => {
  const renderTile = async ({ z }) => (z === 5 ? failTile() : buildPng());
  const { clock, saveArea, listAreas } = await createMapFixture([buildLayer({ renderTile })]);
  await saveArea();

  await advanceThroughTileRetries(clock);

  const [area] = await listAreas();
  expect(area).toMatchObject({
    status: "failed",
    failure: { status: 500 },
    savedTileCount: area.tileCount - 1,
  });
});

test("a layer whose source is down does not stop the next layer", async () => {
  const layers = [buildLayer({ renderTile: failTile }), buildLayer({ id: "mains", isBaseLayer: false })];
  const { clock, saveArea, listAreas } = await createMapFixture(layers);
  await saveArea();

  await advanceThroughTileRetries(clock);

  const [area] = await listAreas();
  expect(area).toMatchObject({ status: "failed", savedTileCount: area.tileCount / 2 });
});

test("behind a captive portal, waits and continues by itself", async () => {
  const { api, clock, saveArea, listAreas } = await createMapFixture();
  api.fault = CAPTIVE_PORTAL_PAGE;
  await saveArea();
  await advanceThroughTileRetries(clock);
  expect(await listAreas()).toMatchObject([{ status: "waiting_for_connection", savedTileCount: 0 }]);
  api.fault = undefined;

  await clock.advanceTime(30_000);

  expect(await listAreas()).toMatchObject([{ status: "complete" }]);
});

test("a full disk fails the area, and resumeArea finishes it once there is space", async () => {
  silenceLogs();
  const { areaId, disk, offlineAreaService, releaseRequests, listAreas } = await createStalledArea();
  disk.isFull = true;
  releaseRequests();
  await flushPromises();
  expect(await listAreas()).toMatchObject([{ status: "failed", failure: { kind: "storage_full" } }]);
  disk.isFull = false;

  await offlineAreaService.resumeArea(areaId);
  await flushPromises();

  expect(await listAreas()).toMatchObject([{ status: "complete", failure: null }]);
});

test("sends no request after sign-out, and continues after sign-in", async () => {
  const { api, areaQueue, authService, releaseRequests, listAreas, listTileRequests } =
    await createStalledArea();
  await authService.signOut();
  api.requests.length = 0;
  releaseRequests();
  await flushPromises();
  expect(listTileRequests()).toEqual([]);

  await authService.signIn(PORTAL, WORKER_LOGIN);
  await areaQueue.restartDownloads();

  expect(await listAreas()).toMatchObject([{ status: "complete" }]);
});

test("a public survey's area downloads with no token and nobody signed in", async () => {
  const { authService, openPublicSurvey, saveArea, listAreas, listTileRequests } = await createMapFixture();
  const { key } = await openPublicSurvey();
  await authService.signOut();

  await saveArea(buildBounds(), key);

  expect(await listAreas(key)).toMatchObject([{ status: "complete" }]);
  expect(listTileRequests().filter(({ token }) => token)).toEqual([]);
});

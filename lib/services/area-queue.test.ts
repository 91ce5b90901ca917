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
/** Tiles are saved in batches of 32, so a stalled download has saved its first batch only. */
const FIRST_BATCH_TILE_COUNT = 32;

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

test("reports progress while it downloads", async () => {
  const { listAreas } = await createStalledArea();

  expect(await listAreas()).toMatchObject([
    { status: "downloading", savedTileCount: FIRST_BATCH_TILE_COUNT, sizeBytes: 3200 },
  ]);
});

test("keeps the screen awake while it downloads", async () => {
  const { system } = await createStalledArea();

  expect(system.isScreenKeptAwake).toBe(true);
});

describe("pausing", () => {
  async function createPausedArea() {
    const fixture = await createStalledArea();
    await fixture.offlineAreaService.pauseArea(fixture.areaId);
    fixture.releaseRequests();
    await flushPromises();
    return fixture;
  }

  test("keeps the tiles that have arrived", async () => {
    const { listAreas } = await createPausedArea();

    expect(await listAreas()).toMatchObject([{ status: "paused", savedTileCount: STALLED_TILE_COUNT }]);
  });

  test("stops keeping the screen awake", async () => {
    const { system } = await createPausedArea();

    expect(system.isScreenKeptAwake).toBe(false);
  });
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
  expect([status, listTileRequests().length]).toEqual(["complete", tileCount - FIRST_BATCH_TILE_COUNT]);
});

test("deleting an area during its download leaves no tile", async () => {
  const { areaId, offlineAreaService, tileStore, releaseRequests } = await createStalledArea();

  await offlineAreaService.deleteArea(areaId);
  releaseRequests();
  await flushPromises();

  expect(tileStore.listTileKeys()).toEqual([]);
});

describe("with Wi-Fi only", () => {
  async function saveAreaOnCellular() {
    const fixture = await createMapFixture();
    fixture.areaQueue.startAutomaticDownloads();
    await fixture.preferenceService.updatePreferences({ isWifiOnly: true });
    fixture.network.setCellular(true);
    await fixture.saveArea();
    return fixture;
  }

  test("waits on mobile data", async () => {
    const { listAreas, listTileRequests } = await saveAreaOnCellular();

    expect(await listAreas()).toMatchObject([{ status: "waiting_for_wifi" }]);
    expect(listTileRequests()).toEqual([]);
  });

  test("downloads on Wi-Fi", async () => {
    const { network, listAreas } = await saveAreaOnCellular();

    network.setCellular(false);
    await flushPromises();

    expect(await listAreas()).toMatchObject([{ status: "complete" }]);
  });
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
  let attemptCount = 0;
  const renderTile = async ({ z }) => (z === 5 && ++attemptCount <= 2 ? failTile() : buildPng());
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

describe("behind a captive portal", () => {
  async function saveAreaBehindCaptivePortal() {
    const fixture = await createMapFixture();
    fixture.api.fault = CAPTIVE_PORTAL_PAGE;
    await fixture.saveArea();
    await advanceThroughTileRetries(fixture.clock);
    return fixture;
  }

  test("waits for a connection", async () => {
    const { listAreas } = await saveAreaBehindCaptivePortal();

    expect(await listAreas()).toMatchObject([{ status: "waiting_for_connection", savedTileCount: 0 }]);
  });

  test("continues automatically once the server is reachable", async () => {
    const { api, clock, listAreas } = await saveAreaBehindCaptivePortal();
    api.fault = undefined;

    await clock.advanceTime(30_000);

    expect(await listAreas()).toMatchObject([{ status: "complete" }]);
  });
});

describe("on a full disk", () => {
  async function fillDiskDuringDownload() {
    silenceLogs();
    const fixture = await createStalledArea();
    fixture.disk.isFull = true;
    fixture.releaseRequests();
    await flushPromises();
    return fixture;
  }

  test("the area fails", async () => {
    const { listAreas } = await fillDiskDuringDownload();

    expect(await listAreas()).toMatchObject([{ status: "failed", failure: { kind: "storage_full" } }]);
  });

  test("resumeArea finishes the area once there is space", async () => {
    const { areaId, disk, offlineAreaService, listAreas } = await fillDiskDuringDownload();
    disk.isFull = false;

    await offlineAreaService.resumeArea(areaId);
    await flushPromises();

    expect(await listAreas()).toMatchObject([{ status: "complete", failure: null }]);
  });
});

describe("after a sign-out", () => {
  async function signOutDuringDownload() {
    const fixture = await createStalledArea();
    await fixture.authService.signOut();
    fixture.api.requests.length = 0;
    fixture.releaseRequests();
    await flushPromises();
    return fixture;
  }

  test("sends no request", async () => {
    const { listTileRequests } = await signOutDuringDownload();

    expect(listTileRequests()).toEqual([]);
  });

  test("continues after the next sign-in", async () => {
    const { areaQueue, authService, listAreas } = await signOutDuringDownload();

    await authService.signIn(PORTAL, WORKER_LOGIN);
    await areaQueue.restartDownloads();

    expect(await listAreas()).toMatchObject([{ status: "complete" }]);
  });
});

test("a public survey's area downloads with no token and nobody signed in", async () => {
  const { authService, openPublicSurvey, saveArea, listAreas, listTileRequests } = await createMapFixture();
  const { key } = await openPublicSurvey();
  await authService.signOut();

  await saveArea(buildBounds(), key);

  expect(await listAreas(key)).toMatchObject([{ status: "complete" }]);
  expect(listTileRequests().filter(({ token }) => token)).toEqual([]);
});

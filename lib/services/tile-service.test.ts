import { hoursToMilliseconds } from "date-fns";
import { silenceLogs } from "@/test/console-logs";
import { CAPTIVE_PORTAL_PAGE, COLLEAGUE_LOGIN, PORTAL, SERVER_ERROR } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import {
  buildLayer,
  buildPng,
  buildViewport,
  createMapFixture,
  createStallingSource,
  DISTANT_CENTER,
  failTile,
  TOWN_CENTER,
} from "@/test/map-fixture";
import { SURVEY_ID } from "@/test/service-fixture";

const CENTER_TILE_KEY = "16/32125/22020";

test("a viewed area still draws after airplane mode and a restart", async () => {
  const { network, tileStore, restartApp, showViewport } = await createMapFixture();
  await showViewport();

  network.setStatus("offline");
  const services = await restartApp();
  await services.mapStorageService.repairStorage();
  const { coverage, tileLayers } = await showViewport(buildViewport(), { services });

  const [tileSetName] = tileStore.listTileSetNames();
  expect(coverage).toBe("complete");
  expect(tileLayers).toMatchObject([
    { urlTemplate: tileStore.getUrlTemplate(tileSetName), maxNativeZoom: 16 },
  ]);
  expect(tileStore.listTileKeys()).toContain(CENTER_TILE_KEY);
});

test("between two levels, downloads both", async () => {
  const { tileStore, showViewport } = await createMapFixture();

  await showViewport(buildViewport(TOWN_CENTER, 16.4));

  expect(new Set(tileStore.listTileKeys().map((key) => key.split("/")[0]))).toEqual(new Set(["16", "17"]));
});

test("requests the centre first, from the account's portal", async () => {
  const { account, showViewport, listTileRequests } = await createMapFixture();

  await showViewport();

  expect(listTileRequests().find(({ url }) => url.includes("/16/"))).toEqual({
    method: "GET",
    baseURL: PORTAL.baseUrl,
    url: `/layers/streets/tiles/${CENTER_TILE_KEY}?revision=r1`,
    token: account.email,
  });
});

test("cached tiles are reported first and need no request", async () => {
  const { api, showViewport, watchViewport } = await createMapFixture();
  await showViewport();
  api.requests.length = 0;

  const { states } = await watchViewport();

  expect(states.map(({ coverage }) => coverage)).toEqual(["complete"]);
  expect(api.requests).toEqual([]);
});

test("on a slow link, redraws once for the tiles that have arrived", async () => {
  const { clock, watchViewport } = await createMapFixture([buildLayer(createStallingSource(5))]);
  const { states } = await watchViewport();

  await clock.advanceTime(750);

  expect(states).toMatchObject([
    { coverage: "loading", tileLayers: [{ redrawKey: 0 }] },
    { coverage: "loading", tileLayers: [{ redrawKey: 1 }] },
  ]);
});

test("keeps at most four requests in flight", async () => {
  const { watchViewport, listTileRequests } = await createMapFixture([buildLayer(createStallingSource(0))]);

  await watchViewport();

  expect(listTileRequests()).toHaveLength(4);
});

test("a response is sent while every tile request hangs", async () => {
  const { watchViewport, submitResponse, getResponse } = await createMapFixture([
    buildLayer(createStallingSource(0)),
  ]);
  await watchViewport();

  const responseId = await submitResponse();

  expect((await getResponse(responseId)).status).toBe("sent");
});

test("a viewport that is left frees its requests and keeps what had arrived", async () => {
  const { layers, tileStore, showViewport, listTileRequests } = await createMapFixture([
    buildLayer(createStallingSource(2)),
  ]);
  await showViewport();
  await flushPromises();
  expect([listTileRequests().length, tileStore.listTileKeys().length]).toEqual([6, 2]);
  layers[0].renderTile = async () => buildPng();

  expect((await showViewport(buildViewport(DISTANT_CENTER))).coverage).toBe("complete");
});

test("two maps share their requests, which outlive the first map", async () => {
  const source = createStallingSource(0);
  const { watchViewport, listTileRequests } = await createMapFixture([buildLayer(source)]);
  const firstMap = await watchViewport();
  const secondMap = await watchViewport();

  firstMap.stopWatching();
  source.releaseRequests();
  await flushPromises();

  const urls = listTileRequests().map(({ url }) => url);
  expect(secondMap.states.at(-1).coverage).toBe("complete");
  expect(urls).toEqual([...new Set(urls)]);
});

test("offline with nothing saved, coverage is none until the connection returns", async () => {
  const { network, watchViewport } = await createMapFixture();
  network.setStatus("offline");
  const { states } = await watchViewport();

  network.setStatus("online");
  await flushPromises();

  expect(states.map(({ coverage }) => coverage)).toEqual(["none", "loading", "complete", "complete"]);
});

test.each([
  [18, "complete"],
  [20, "partial"],
])("offline at zoom %d, scales the saved level 16 and is %s", async (zoom, coverage) => {
  const { network, showViewport } = await createMapFixture();
  await showViewport();
  network.setStatus("offline");

  expect(await showViewport(buildViewport(TOWN_CENTER, zoom))).toMatchObject({
    coverage,
    tileLayers: [{ maxNativeZoom: 16 }],
  });
});

test("scales a layer's last level beyond its maxZoom", async () => {
  const { showViewport } = await createMapFixture([buildLayer({ maxZoom: 14 })]);

  expect(await showViewport()).toMatchObject({ coverage: "complete", tileLayers: [{ maxNativeZoom: 14 }] });
});

test("a failing overlay sets the failure and leaves the base layer complete", async () => {
  const overlay = buildLayer({ id: "mains", isBaseLayer: false, renderTile: failTile });
  const { showViewport } = await createMapFixture([buildLayer(), overlay]);

  expect(await showViewport()).toMatchObject({
    coverage: "complete",
    failure: { kind: "http", status: 500 },
  });
});

test("loads again 30 seconds after a failure", async () => {
  const { api, clock, watchViewport } = await createMapFixture();
  api.fault = SERVER_ERROR;
  const { states } = await watchViewport();
  api.fault = undefined;

  await clock.advanceTime(30_000);

  expect(states.at(-1)).toMatchObject({ coverage: "complete", failure: undefined });
});

test("sends no tile request for any viewport until Retry-After has passed", async () => {
  const { api, showViewport, listTileRequests } = await createMapFixture();
  api.fault = { status: 429, headers: { "retry-after": "60" } };
  await showViewport();
  api.requests.length = 0;

  const { failure } = await showViewport(buildViewport(DISTANT_CENTER));

  expect(failure).toMatchObject({ status: 429 });
  expect(listTileRequests()).toEqual([]);
});

test("waits at most a day for a Retry-After", async () => {
  const { api, clock, showViewport } = await createMapFixture();
  api.fault = { status: 429, headers: { "retry-after": "31536000" } };
  await showViewport();
  api.fault = undefined;

  await clock.advanceTime(24 * 60 * 60_000);

  expect((await showViewport(buildViewport(DISTANT_CENTER))).coverage).toBe("complete");
});

test("a captive portal's page is not stored", async () => {
  const { api, tileStore, showViewport } = await createMapFixture();
  api.fault = CAPTIVE_PORTAL_PAGE;

  expect(await showViewport()).toMatchObject({ coverage: "none", failure: { kind: "unexpected_reply" } });
  expect(tileStore.listTileKeys()).toEqual([]);
});

test("an empty tile is remembered and has no file", async () => {
  const { network, tileStore, showViewport } = await createMapFixture([
    buildLayer({ renderTile: async () => undefined }),
  ]);
  await showViewport();
  network.setStatus("offline");

  expect((await showViewport()).coverage).toBe("complete");
  expect(tileStore.listTileKeys()).toEqual([]);
});

test("a nearly full disk stores no tile and says so", async () => {
  silenceLogs();
  const { tileStore, showViewport } = await createMapFixture();
  tileStore.freeBytes = 10_000_000;

  expect(await showViewport()).toMatchObject({ coverage: "none", isStorageFull: true });
});

test("cached tiles draw on a full disk", async () => {
  silenceLogs();
  const { clock, disk, showViewport } = await createMapFixture();
  await showViewport();
  await clock.advanceTime(hoursToMilliseconds(1));
  disk.isFull = true;

  expect(await showViewport()).toMatchObject({ coverage: "complete", isStorageFull: false });
});

test("tiles older than 30 days draw at once and are replaced", async () => {
  const { clock, layers, tileStore, showViewport, watchViewport } = await createMapFixture();
  await showViewport();
  layers[0].renderTile = async () => buildPng(200);
  await clock.advanceTime(hoursToMilliseconds(31 * 24));

  const { states } = await watchViewport();

  expect(states[0].coverage).toBe("complete");
  expect(tileStore.getUsedBytes()).toBe(200 * tileStore.listTileKeys().length);
});

test("a new revision that draws nothing deletes the old files", async () => {
  const { layers, tileStore, showViewport, refreshWebMap } = await createMapFixture();
  await showViewport();
  Object.assign(layers[0], { revision: "r2", renderTile: async () => undefined });
  await refreshWebMap();

  await showViewport();

  expect(tileStore.listTileKeys()).toEqual([]);
});

test("a public survey's tiles are requested with its code and no token", async () => {
  const { openPublicSurvey, showViewport, listTileRequests } = await createMapFixture();
  const { key, publicCode } = await openPublicSurvey();

  const { coverage } = await showViewport(buildViewport(), { key });

  expect(coverage).toBe("complete");
  expect(
    listTileRequests().filter(({ url, token }) => token || !url.endsWith(`&publicCode=${publicCode}`)),
  ).toEqual([]);
});

test("one account does not draw another's tiles", async () => {
  const { authService, surveyService, network, showViewport } = await createMapFixture();
  const firstTiles = await showViewport();
  const { id: accountId } = await authService.signIn(PORTAL, COLLEAGUE_LOGIN);
  await surveyService.refreshSurveyList(accountId);
  await surveyService.downloadSurvey(accountId, SURVEY_ID);
  network.setStatus("offline");

  const secondTiles = await showViewport(buildViewport(), { key: { accountId, surveyId: SURVEY_ID } });

  expect(secondTiles.coverage).toBe("none");
  expect(secondTiles.tileLayers[0].urlTemplate).not.toBe(firstTiles.tileLayers[0].urlTemplate);
});

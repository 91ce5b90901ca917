import { EMPTY_SURVEY_MAP } from "@/lib/api/web-maps";
import { silenceLogs } from "@/test/console-logs";
import { SERVER_ERROR } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import { buildLayer, createMapFixture } from "@/test/map-fixture";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";

const OVERLAY = { id: "mains", isBaseLayer: false };

test("a download stores the web map", async () => {
  const { surveyRepository, surveyKey } = await createMapFixture();

  expect((await surveyRepository.getSurvey(surveyKey)).webMap.layers).toMatchObject([{ id: "streets" }]);
});

test("a survey from a server that sends no web map has an empty one", async () => {
  const { api, account, surveyService, surveyRepository, surveyKey } = await createServiceFixture();
  api.fault = { status: 200, data: api.server.surveys.getSurvey(SURVEY_ID).getDetail() };

  await surveyService.downloadSurvey(account.id, SURVEY_ID);

  expect((await surveyRepository.getSurvey(surveyKey)).webMap).toEqual(EMPTY_SURVEY_MAP);
});

test("downloading an old version leaves the web map", async () => {
  const { account, surveyService, surveyRepository, surveyKey } = await createMapFixture();

  await surveyService.downloadSurvey(account.id, SURVEY_ID, 1);

  expect((await surveyRepository.getSurvey(surveyKey)).webMap.layers).toHaveLength(1);
});

test("refreshing the list updates the web map and keeps the user's layer choices", async () => {
  const { layers, surveyService, surveyRepository, surveyKey, refreshWebMap } = await createMapFixture();
  await surveyService.setLayerVisibility(surveyKey, "streets", false);
  await surveyService.setLayerVisibility(surveyKey, "mains", true);
  layers.push(buildLayer(OVERLAY));

  await refreshWebMap();

  expect(await surveyRepository.getSurvey(surveyKey)).toMatchObject({
    webMap: { layers: [{ id: "streets" }, { id: "mains" }] },
    layerVisibility: { streets: false, mains: true },
  });
});

test("a failed refresh keeps the web map and its tiles", async () => {
  silenceLogs();
  const { api, account, network, webMapService, surveyRepository, showViewport } = await createMapFixture();
  await showViewport();
  api.fault = SERVER_ERROR;

  await webMapService.refreshWebMaps(account.id, await surveyRepository.listSurveys(account.id));

  network.setStatus("offline");
  expect(await showViewport()).toMatchObject({ coverage: "complete", tileLayers: [{ id: "streets" }] });
});

test("reopening a public survey updates its web map", async () => {
  const { layers, surveyRepository, openPublicSurvey } = await createMapFixture();
  await openPublicSurvey();
  layers[0].revision = "r2";

  const { key } = await openPublicSurvey();

  expect((await surveyRepository.getSurvey(key)).webMap.layers).toMatchObject([{ revision: "r2" }]);
});

test("a removed layer's tiles are deleted, and its area is complete without them", async () => {
  const { layers, tileStore, saveArea, refreshWebMap, listAreas } = await createMapFixture([
    buildLayer(),
    buildLayer(OVERLAY),
  ]);
  await saveArea();
  layers.pop();

  await refreshWebMap();

  const tileCount = tileStore.listTileKeys().length;
  expect(tileStore.listTileSetNames()).toHaveLength(1);
  expect(await listAreas()).toMatchObject([{ status: "complete", tileCount, savedTileCount: tileCount }]);
});

test("an area whose layers are all replaced is outdated", async () => {
  const { layers, saveArea, refreshWebMap, listAreas } = await createMapFixture();
  await saveArea();
  layers[0] = buildLayer({ id: "aerial" });

  await refreshWebMap();

  expect(await listAreas()).toMatchObject([{ status: "outdated", savedTileCount: 0 }]);
});

test("an area is deleted with the survey's last layer", async () => {
  const { tileStore, saveArea, updateSurvey, listAreas } = await createMapFixture();
  await saveArea();

  await updateSurvey({ webMapId: null });
  await flushPromises();

  expect([await listAreas(), tileStore.listTileSetNames()]).toEqual([[], []]);
});

test("a layer's tiles stay while another downloaded survey uses it", async () => {
  const { tileStore, showViewport, addSurvey, updateSurvey } = await createMapFixture();
  await showViewport();
  await addSurvey("hydrants");

  await updateSurvey({ webMapId: null });
  await flushPromises();

  expect(tileStore.listTileSetNames()).toHaveLength(1);
});

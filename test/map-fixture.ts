import type { FakeLayer } from "@/dev/fake-server/map-store";
import { FakeProblem } from "@/dev/fake-server/problem";
import { getVisibleBounds } from "@/lib/geo/camera";
import type { LatLon } from "@/lib/geo/web-mercator";
import type { MapViewport } from "@/lib/services/tile-coverage";
import type { MapTiles } from "@/lib/services/tile-service";
import { flushPromises } from "./fake-clock";
import { createServiceFixture, SURVEY_ID } from "./service-fixture";
import { ONE_QUESTION_SURVEY } from "./surveys";

const WEB_MAP_ID = "town-map";
export const TOWN_CENTER = { lat: 50.72, lon: -3.53 };
export const DISTANT_CENTER = { lat: 55.95, lon: -3.19 };
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

export function buildViewport(center: LatLon = TOWN_CENTER, zoom = 16): MapViewport {
  return { camera: { center, zoom }, size: { width: 390, height: 700 } };
}

/** What `buildViewport(center)` shows. */
export function buildBounds(center: LatLon = TOWN_CENTER) {
  const { camera, size } = buildViewport(center);
  return getVisibleBounds(camera, size);
}

/** Only the signature is real. */
export function buildPng(sizeBytes = 100): Buffer {
  return Buffer.concat([Buffer.from(PNG_SIGNATURE)], sizeBytes);
}

export function buildLayer(overrides: Partial<FakeLayer> = {}): FakeLayer {
  return {
    id: "streets",
    title: "Streets",
    visible: true,
    isBaseLayer: true,
    revision: "r1",
    opacity: 1,
    attribution: null,
    allowsDownload: true,
    minZoom: 0,
    maxZoom: 20,
    bounds: null,
    color: null,
    isPublic: true,
    renderTile: async () => buildPng(),
    ...overrides,
  };
}

/** A service fixture whose survey has a web map of `layers`. Changing one of them changes the server's. */
export async function createMapFixture(
  layers = [buildLayer()],
  ...fixtureArguments: Parameters<typeof createServiceFixture>
) {
  const fixture = await createServiceFixture(...fixtureArguments);
  const { api, account, surveyKey, surveyService, surveyRepository, offlineAreaService } = fixture;
  api.server.maps.webMaps.push({ id: WEB_MAP_ID, projectionWkid: 3857, bookmarks: [], layers });
  api.updateSurvey(SURVEY_ID, { webMapId: WEB_MAP_ID });
  await surveyService.downloadSurvey(account.id, SURVEY_ID);

  async function refreshWebMap() {
    await surveyService.refreshSurveyList(account.id);
    await flushPromises();
  }

  /** Watches `viewport` until `stopWatching` is called. `states` holds every report. */
  async function watchViewport(
    viewport = buildViewport(),
    { services = fixture.services, key = surveyKey } = {},
  ) {
    const { webMap } = await surveyRepository.getSurvey(key);
    const states: MapTiles[] = [];
    const stopWatching = services.tileService.watchViewport(
      { key, layers: webMap.layers, viewport },
      (state) => states.push(state),
    );
    await flushPromises();
    return { states, stopWatching };
  }

  /** Resolves to the last report for `viewport` and stops watching. */
  async function showViewport(...watchArguments: Parameters<typeof watchViewport>) {
    const { states, stopWatching } = await watchViewport(...watchArguments);
    stopWatching();
    return states.at(-1);
  }

  async function saveArea(bounds = buildBounds(), key = surveyKey) {
    const areaId = await offlineAreaService.createArea(key, "Town centre", bounds);
    await flushPromises();
    return areaId;
  }

  /** Downloads another survey, whose web map is `webMapId`. */
  async function addSurvey(surveyId: string, webMapId = WEB_MAP_ID) {
    api.publishSurvey(surveyId, ONE_QUESTION_SURVEY);
    api.updateSurvey(surveyId, { webMapId });
    await refreshWebMap();
    await surveyService.downloadSurvey(account.id, surveyId);
    return { accountId: account.id, surveyId };
  }

  return {
    ...fixture,
    layers,
    refreshWebMap,
    watchViewport,
    showViewport,
    saveArea,
    addSurvey,
    listAreas: (key = surveyKey) => offlineAreaService.listAreas(key),
    listTileRequests: () => api.requests.filter(({ url }) => url.startsWith("/layers/")),
  };
}

/** A `renderTile` that serves `tileCount` tiles and then holds every request until `releaseRequests` is called. */
export function createStallingSource(tileCount: number) {
  let releaseRequests: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  let requestCount = 0;
  async function renderTile() {
    requestCount += 1;
    if (requestCount > tileCount) await released;
    return buildPng();
  }
  return { renderTile, releaseRequests };
}

export function failTile(): never {
  throw new FakeProblem("internal_error", "the layer's source failed");
}

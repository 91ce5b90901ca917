import { fireEvent, screen } from "@testing-library/react-native";
import { ResponseLocationRepository } from "@/lib/db/repositories/response-location-repository";
import { TileService } from "@/lib/services/tile-service";
import { silenceLogs } from "@/test/console-logs";
import { getMapProps } from "@/test/fake-map-view";
import {
  buildBounds,
  buildLayer,
  createMapFixture,
  DISTANT_CENTER,
  failTile,
  TOWN_CENTER,
} from "@/test/map-fixture";
import {
  fillField,
  layOutMaps,
  openSurveyHome,
  pressButton,
  pressControl,
  runAndSettle,
} from "@/test/render-app";
import { LOCATION_SURVEY, QUICK_CAPTURE_SURVEY } from "@/test/surveys";

const WARDS = { id: "wards", title: "Wards", isBaseLayer: false, visible: false };
const HARBOUR = { name: "Harbour", xmin: 0, ymin: 0, xmax: 1, ymax: 1, bounds: buildBounds(DISTANT_CENTER) };
const ADDRESS = { ...DISTANT_CENTER, label: "12 High Street" };

/** The survey has one response at each of `positions`, a bookmark and an address list. */
async function renderHomeMap({ positions = [TOWN_CENTER], layers = [buildLayer(), buildLayer(WARDS)] } = {}) {
  const fixture = await createMapFixture(layers, QUICK_CAPTURE_SURVEY);
  const { maps } = fixture.api.server;
  maps.webMaps[0].bookmarks = [HARBOUR];
  maps.addressList.addresses = [ADDRESS];
  await fixture.refreshWebMap();
  for (const position of positions) {
    const fix = { ...position, accuracyM: 4, source: "gps" } as const;
    await fixture.quickCaptureService.captureResponse(fixture.surveyKey, "pothole", fix);
  }
  await openSurveyHome(fixture.device);
  await layOutMaps();
  return fixture;
}

async function renderFullMap(options?: Parameters<typeof renderHomeMap>[0]) {
  const fixture = await renderHomeMap(options);
  await pressButton("Open the map full screen");
  await layOutMaps();
  return fixture;
}

async function searchAddress(query: string) {
  await fillField("Search for an address", query);
  await pressButton("Search");
}

test("a marker on Survey home opens its response", async () => {
  await renderHomeMap();

  await pressButton("Response: Waiting to send");

  expect(await screen.findByText("Source: GPS")).toBeOnTheScreen();
});

test("Try again shows the map after its responses could not be read", async () => {
  silenceLogs();
  await renderHomeMap();
  jest
    .spyOn(ResponseLocationRepository.prototype, "listLocations")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await pressButton("Open the map full screen");

  await pressButton("Try again");

  expect(await screen.findByText("Tap a marker to open its response.")).toBeOnTheScreen();
});

test("responses at one position open as a list", async () => {
  await renderFullMap({ positions: [TOWN_CENTER, TOWN_CENTER] });

  await pressButton("2 responses");

  expect(await screen.findAllByRole("button", { name: /^Pothole, Waiting to send/ })).toHaveLength(2);
});

test("a cluster of nearby responses splits when it is pressed", async () => {
  const neighbor = { ...TOWN_CENTER, lat: TOWN_CENTER.lat + 0.001 };
  await renderFullMap({ positions: [TOWN_CENTER, neighbor, DISTANT_CENTER] });

  await pressButton("2 responses");

  expect(screen.getAllByRole("button", { name: "Response: Waiting to send" })).toHaveLength(2);
});

test("a layer that is switched on is drawn above the base layer", async () => {
  await renderFullMap();
  await pressButton("Layers");

  await pressControl("switch", "Wards");

  expect(getMapProps().tileLayers.map(({ id }) => id)).toEqual(["streets", "wards"]);
});

test("a bookmark moves the map", async () => {
  await renderFullMap();
  await pressButton("Bookmarks");

  await pressButton("Harbour");

  expect(getMapProps().camera.center.lat).toBeCloseTo(DISTANT_CENTER.lat);
});

test.each([
  ["Bookmarks", 167],
  ["Zoom in", 95],
])("leaves out %s when the buttons have a height of %i dp", async (name, height) => {
  await renderFullMap();

  fireEvent(screen.getByRole("button", { name }), "layout", { nativeEvent: { layout: { height } } });

  expect(screen.queryByRole("button", { name })).toBeNull();
});

test("shows the attribution of the visible layers", async () => {
  const layers = [
    buildLayer({ attribution: "Town survey" }),
    buildLayer({ ...WARDS, attribution: "Ward office" }),
  ];

  await renderFullMap({ layers });

  expect(screen.getByText("Town survey")).toBeOnTheScreen();
});

test("a search result moves the map", async () => {
  await renderFullMap();
  await searchAddress("high st");

  await pressButton("12 High Street");

  expect(getMapProps().camera.center).toMatchObject(DISTANT_CENTER);
});

test("typing alone sends no search", async () => {
  const { api } = await renderFullMap();

  await fillField("Search for an address", "high st");

  expect(api.requests.filter(({ url }) => url.startsWith("/geocode"))).toEqual([]);
});

test("a search says that it needs a connection", async () => {
  const { network } = await renderFullMap();
  await runAndSettle(() => network.setStatus("offline"));

  await searchAddress("high st");

  expect(screen.getByText("Address search needs a connection")).toBeOnTheScreen();
});

test("says that nothing is saved for an area that is opened offline", async () => {
  const { network } = await renderFullMap();
  await runAndSettle(() => network.setStatus("offline"));
  await pressButton("Bookmarks");

  await pressButton("Harbour");

  expect(screen.getByText("No map is saved for this area")).toBeOnTheScreen();
});

test("the platform's map shows outside the base layer's extent", async () => {
  await renderFullMap({ layers: [buildLayer({ bounds: buildBounds(DISTANT_CENTER) })] });

  expect(getMapProps().showsPlatformBaseMap).toBe(true);
});

test("a base layer that fills the view replaces the platform's map", async () => {
  await renderFullMap();

  expect(getMapProps().showsPlatformBaseMap).toBe(false);
});

test("says that nothing is saved offline outside every layer's extent", async () => {
  const { network } = await renderFullMap({ layers: [buildLayer({ bounds: buildBounds(DISTANT_CENTER) })] });

  await runAndSettle(() => network.setStatus("offline"));

  expect(screen.getByText("No map is saved for this area")).toBeOnTheScreen();
});

test("the picker cannot confirm its default position on a blank map", async () => {
  const fixture = await createMapFixture([buildLayer()], LOCATION_SURVEY);
  fixture.api.server.maps.webMaps[0].bookmarks = [HARBOUR];
  await fixture.refreshWebMap();
  await openSurveyHome(fixture.device);
  await runAndSettle(() => fixture.network.setStatus("offline"));
  await pressButton("New response");

  await pressButton("Map");
  await layOutMaps();

  expect(screen.getByText("No map is saved for this area")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

test("a late fix does not move the map away from a bookmark", async () => {
  const { location } = await renderFullMap();
  await pressButton("Show my position");
  await pressButton("Bookmarks");
  await pressButton("Harbour");

  await runAndSettle(() => location.emitFix());

  expect(getMapProps().camera.center.lat).toBeCloseTo(DISTANT_CENTER.lat);
});

test("reports a layer whose source fails", async () => {
  await renderFullMap({
    layers: [buildLayer(), buildLayer({ ...WARDS, visible: true, renderTile: failTile })],
  });

  expect(await screen.findByText("Part of the map did not load")).toBeOnTheScreen();
});

test("a map that its failure notice shrinks does not load its tiles again", async () => {
  await renderFullMap();
  const watchViewport = jest.spyOn(TileService.prototype, "watchViewport");
  const layout = { width: 390, height: 480 };

  await runAndSettle(() =>
    fireEvent(screen.getAllByTestId("map-canvas").at(-1), "layout", { nativeEvent: { layout } }),
  );

  expect(watchViewport).not.toHaveBeenCalled();
});

test("Download this area saves the visible area", async () => {
  const { listAreas } = await renderFullMap();
  await pressButton("Offline maps");

  await pressButton(/^Download this area, About/);

  expect(await listAreas()).toMatchObject([{ name: "Area 1", status: "complete" }]);
});

test("offers no download of a layer that does not permit it", async () => {
  await renderFullMap({ layers: [buildLayer({ allowsDownload: false })] });

  await pressButton("Offline maps");

  expect(screen.getByText("This map cannot be downloaded ahead")).toBeOnTheScreen();
  expect(screen.queryByText("Download this area")).toBeNull();
});

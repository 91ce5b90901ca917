import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { setQueryFault, SURVEY_QUERY_PATTERN } from "../support/device-faults";
import { failRequests } from "../support/faults";
import { test } from "./fixtures";

const TREE_LOCATION_SURVEY = {
  ...STREET_TREE_INVENTORY,
  responseTitle: undefined,
  questions: STREET_TREE_INVENTORY.questions.filter(({ type }) => type === "geopoint"),
};
const CLUSTER_POSITION = "52.7301, -4.0818";
const DEFECT_POSITIONS = ["52.7312, -4.0838", "52.7290, -4.0835", "52.7318, -4.0795", "52.7284, -4.0812"];

test("Location question", async ({ app, openNewResponse, captureScreen }) => {
  const { t } = app;
  await openNewResponse(TREE_LOCATION_SURVEY);
  await app.getText(new RegExp(`^${t("location.gps.ready")}`)).waitFor();
  await captureScreen("location-empty");
  await app.setSwitch("Location denied", true);
  await app.getText(t("location.blockers.denied.title")).waitFor();
  await captureScreen("location-denied");
  await app.setSwitch("Location denied", false);
  await app.setSwitch("Precise Location off", true);
  await app.getText(t("location.blockers.approximate.title")).waitFor();
  await captureScreen("location-approximate");
  await app.setSwitch("Precise Location off", false);
  await app.setSwitch("No GPS signal", true);
  await app.setSwitch("Location services off", true);
  await app.getText(t("location.blockers.disabled.title")).waitFor();
  await captureScreen("location-services-off");

  await app.pressButton(t("location.blockers.disabled.action"));
  await app.pressButton(new RegExp(`^${t("location.useGps")}:`));
  await captureScreen("location-waiting");
  await app.setSwitch("Poor GPS accuracy", true);
  await app.setSwitch("No GPS signal", false);
  await app.getText(t("location.improving.title")).waitFor();
  await captureScreen("location-improving");
  await app.pressButton(new RegExp(t("location.improving.action", { accuracy: ".+" })));
  await app.waitForMapTiles();
  await captureScreen("location-poor-accuracy");

  await app.pressButton(t("location.typeCoordinates"));
  await app.fillField(t("location.lat"), "95");
  await app.pressButton(t("location.typed.submit"));
  await captureScreen("location-typed-error");
  await app.pressButton(t("common.close"));
  await app.pressButton(t("location.map"));
  await app.waitForMapTiles();
  await captureScreen("picker-poor-accuracy");
});

test("Map picker", async ({ app, page, openNewResponse, captureScreen }) => {
  const { t } = app;
  await openNewResponse(TREE_LOCATION_SURVEY);
  await app.getText(new RegExp(`^${t("location.gps.ready")}`)).waitFor();
  await app.pressButton(t("location.map"));
  await app.waitForMapTiles();
  await app.getMap().click({ position: { x: 130, y: 180 } });
  await app.waitForMapTiles();
  await captureScreen("picker");
  await app.pressButton(t("map.layers"));
  for (const name of ["Wards", "Water mains"]) await page.getByRole("switch", { name }).click();
  await app.waitForMapTiles();
  await captureScreen("picker-layers");
  await page.getByRole("switch", { name: "Survey plan" }).click();
  await app.pressButton(t("common.close"));
  await app.waitForMapTiles();
  await captureScreen("picker-warped-layer");
  await app.pressButton(t("map.layers"));
  await page.getByRole("switch", { name: "Survey plan" }).click();
  await app.pressButton(t("common.close"));
  await app.pressButton(t("map.bookmarks"));
  await captureScreen("picker-bookmarks");
  await app.pressButton("Town centre");

  await app.searchAddress("high st");
  await page
    .getByRole("button", { name: /High Street/ })
    .first()
    .waitFor();
  await captureScreen("picker-search-results");
  await app.searchAddress("zebra crossing");
  await app.getText(t("map.search.noMatches.title")).waitFor();
  await captureScreen("picker-search-empty");
  await failRequests(page, "**/geocode?*", 500, "internal_error");
  await app.searchAddress("mill lane");
  await app.getText(t("map.search.failed")).waitFor();
  await captureScreen("picker-search-failed");
  await failRequests(page, "**/tiles/**", 500, "internal_error");
  await app.searchAddress("52.745, -4.05");
  await app.getText(t("map.problems.notLoaded.title")).waitFor();
  await captureScreen("picker-not-loaded");
  await app.setSwitch("Airplane mode", true);
  await app.searchAddress("high st");
  await app.getText(t("map.search.offline.title")).waitFor();
  await captureScreen("picker-search-offline");
  await app.searchAddress("51.5, -1.5");
  await app.getText(t("map.problems.notSaved.title")).waitFor();
  await captureScreen("picker-not-saved");

  await app.setSwitch("Map unavailable", true);
  await page.reload();
  await app.openSurvey(TREE_LOCATION_SURVEY.title);
  await app.getText(t("map.problems.unavailable.title")).waitFor();
  await captureScreen("survey-home-map-unavailable");
  await app.startResponse();
  await app.pressButton(t("location.map"));
  await app.getText(t("map.picker.alternative")).waitFor();
  await captureScreen("picker-unavailable");
});

test("Offline areas", async ({ app, page, openSurveyHome, captureScreen }) => {
  const { t } = app;
  await openSurveyHome(TREE_LOCATION_SURVEY);
  await app.pressButton(t("map.responses.open"));
  await app.waitForMapTiles();
  await captureScreen("response-map-empty");
  await app.pressButton(t("offline.title"));
  await page.getByRole("button", { name: /^Harbour, /, disabled: false }).waitFor();
  await captureScreen("offline-areas-empty");
  await app.pressButton(/^Millmead Park, /);
  await app.getText(new RegExp(`^${t("offline.status.complete")} · `)).waitFor();

  // Requests after the first 60 never get a reply.
  let requestCount = 0;
  await page.route("**/tiles/**", (route) => (++requestCount <= 60 ? route.fallback() : undefined));
  await app.pressButton(new RegExp(`^${t("offline.downloadThisArea")}`));
  await app.getText(/^[1-9]\d?\s?%$/).waitFor();
  await captureScreen("offline-areas-downloading");
  await app.pressButton(`${t("common.delete")}: Millmead Park`);
  await captureScreen("offline-areas-delete");
});

test("Map of responses that does not open", async ({ app, page, openSurveyHome, captureScreen }) => {
  const { t } = app;
  await openSurveyHome(TREE_LOCATION_SURVEY);
  await app.waitForMapTiles();
  await app.setSwitch("Airplane mode", true);
  await app.pressButton(t("map.responses.open"));
  await app.searchAddress("51.5, -1.5");
  await app.getText(t("map.problems.notSaved.title")).waitFor();
  await captureScreen("response-map-offline");
  await app.pressButton(t("map.close"));

  await setQueryFault(page, /"lat" is not null/, "failure");
  await app.pressButton(t("map.responses.open"));
  await app.getText(t("errors.local.title")).waitFor();
  await captureScreen("response-map-error");
  await setQueryFault(page, /"lat" is not null/, "no_reply");
  await app.pressButton(t("common.tryAgain"));
  await captureScreen("response-map-loading");
});

test("Quick capture that does not open", async ({ app, page, openSurveyHome, captureScreen }) => {
  const { t } = app;
  await openSurveyHome(ROAD_DEFECTS);
  await app.waitForMapTiles();
  await setQueryFault(page, SURVEY_QUERY_PATTERN, "failure");
  await app.pressButton(t("quickCapture.title"));
  await app.getText(t("errors.local.title")).waitFor();
  await captureScreen("quick-capture-error");

  await setQueryFault(page, SURVEY_QUERY_PATTERN, "no_reply");
  await app.pressButton(t("common.tryAgain"));
  await page.getByRole("progressbar", { name: t("common.loading") }).waitFor();
  await captureScreen("quick-capture-loading");
});

test("Quick capture that does not save", async ({ app, admin, openSurveyHome, captureScreen }) => {
  const { t } = app;
  const surveyId = await openSurveyHome(ROAD_DEFECTS);
  await app.waitForMapTiles();
  await app.pressButton(t("quickCapture.title"));
  await app.setSwitch("Storage full", true);
  await app.pressButton(/^Pothole,/);
  await app.getText(t("quickCapture.feedback.notSaved", { label: "Pothole" })).waitFor();
  await captureScreen("quick-capture-not-saved");
  await app.setSwitch("Storage full", false);

  await admin.updateSurvey(surveyId, { isClosed: true });
  await app.setSwitch("Airplane mode", true);
  await app.setSwitch("Airplane mode", false);
  await app.getText(t("quickCapture.unavailable.title")).waitFor();
  await captureScreen("quick-capture-unavailable");
});

test("Quick capture and the map of responses", async ({ app, page, openSurveyHome, captureScreen }) => {
  const { t } = app;
  async function captureDefects(position: string, labels: string[]) {
    await app.setGpsPosition(position);
    for (const label of labels) await app.pressButton(new RegExp(`^${label},`));
  }
  /** Waits for every capture's write first, because Send all does not release one that is stored later. */
  async function sendOutbox(count: number) {
    await app.getText(t("responses.count.outbox", { count })).waitFor();
    await app.goBack();
    await app.pressButton(new RegExp(`^${t("responses.lists.outbox")},`));
    await app.pressButton(t("responses.sendAll"));
    await app.getText(t("responses.empty.outbox.title")).waitFor();
    await app.goBack();
    await app.pressButton(t("quickCapture.title"));
  }

  await openSurveyHome(ROAD_DEFECTS);
  await app.setSwitch("No GPS signal", true);
  await app.pressButton(t("quickCapture.title"));
  await app.getText(t("quickCapture.searching")).waitFor();
  await captureScreen("quick-capture-waiting");
  await app.setSwitch("Location denied", true);
  await app.getText(t("location.blockers.denied.title")).waitFor();
  await captureScreen("quick-capture-denied");
  await app.setSwitch("Location denied", false);
  await app.setSwitch("Poor GPS accuracy", true);
  await app.setSwitch("No GPS signal", false);
  await app.getText(t("quickCapture.poorAccuracy")).waitFor();
  await captureScreen("quick-capture-poor-accuracy");
  await app.setSwitch("Poor GPS accuracy", false);
  await app.getText(t("quickCapture.ready.title")).waitFor();
  await captureScreen("quick-capture-ready");

  await captureDefects("52.7300, -4.0862", ["Debris"]);
  await captureDefects(CLUSTER_POSITION, ["Pothole", "Crack", "Debris"]);
  await sendOutbox(4);
  await failRequests(page, "**/responses", 500, "internal_error");
  await captureDefects("52.7322, -4.0855", ["Blocked drain"]);
  await sendOutbox(1);
  await app.setSwitch("Mobile data", true);
  for (const [index, position] of DEFECT_POSITIONS.entries()) {
    await captureDefects(position, index === 3 ? ["Crack", "Pothole"] : ["Pothole"]);
  }
  await app.getText(t("responses.count.outbox", { count: 5 })).waitFor();
  await captureScreen("quick-capture");

  await app.goBack();
  await app.waitForMapTiles();
  await captureScreen("survey-home-map");
  await app.pressButton(t("map.responses.open"));
  await app.waitForMapTiles();
  await captureScreen("response-map");
  await app.searchAddress(CLUSTER_POSITION);
  await app.waitForMapTiles();
  await app
    .getMap()
    .getByRole("button", { name: t("map.responseCount", { count: 3 }) })
    .click();
  await captureScreen("response-map-cluster");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Crack/ })
    .click();
  await app.waitForMapTiles();
  await captureScreen("detail-with-map");
});

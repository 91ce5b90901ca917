import { randomUUID } from "node:crypto";
import { formatISO } from "date-fns";
import { AdminClient } from "@/dev/admin-client";
import { DEMO_CREW } from "@/dev/demo/logins";
import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { WATER_POINT_INSPECTION } from "@/dev/demo/water-point-inspection";
import type { AppDriver } from "../support/app-driver";
import { setQueryFault } from "../support/device-faults";
import { failRequests } from "../support/faults";
import { submitAnswers } from "../support/responses";
import { fillRoadDefect } from "../support/road-defects";
import { test } from "./fixtures";

/** The app refreshes the survey list when the connection returns. */
async function reconnectDevice(app: AppDriver) {
  await app.setSwitch("Airplane mode", true);
  await app.setSwitch("Airplane mode", false);
}

/** Starts on Survey home and ends in Sent. */
async function downloadSentResponses(app: AppDriver) {
  await app.getText(app.t("surveyHome.newResponse.title")).waitFor();
  await app.pressButton(`${app.t("responses.lists.sent")}, 0`);
  await app.pressButton(app.t("responses.download.idle"));
  await app.getText(app.t("responses.download.idle")).waitFor({ state: "hidden" });
}

test("My surveys while loading", async ({ app, page, member, captureScreen }) => {
  await page.route("**/surveys", () => undefined);
  await app.openSignIn();
  await app.submitCredentials(member);
  await app.getText(app.t("sync.checking")).waitFor();
  await captureScreen("my-surveys-loading");
});

test("My surveys that fails to load", async ({ app, page, member, captureScreen }) => {
  await app.openSignIn();
  await setQueryFault(page, /from "surveys" left join/, "failure");
  await app.submitCredentials(member);
  await app.getText(app.t("errors.local.title")).waitFor();
  await captureScreen("my-surveys-error");
});

test("Downloads and search", async ({ app, page, admin, member, publishSurvey, captureScreen }) => {
  const { t } = app;
  const downloadSurvey = ({ title }) => app.pressButton(t("surveys.downloadNamed", { title }));
  const roadsId = await publishSurvey(ROAD_DEFECTS);
  const treesId = await publishSurvey(STREET_TREE_INVENTORY);
  const waterId = await publishSurvey(WATER_POINT_INSPECTION);
  await admin.updateSurvey(await publishSurvey(PARK_FEEDBACK), { access: "public" });
  await app.signIn(member);

  await page.route(`**/surveys/${treesId}`, () => undefined);
  await downloadSurvey(STREET_TREE_INVENTORY);
  await captureScreen("my-surveys-downloading");
  await app.openSurvey(STREET_TREE_INVENTORY.title);
  await captureScreen("survey-home-downloading");
  await app.goBack();

  await failRequests(page, `**/surveys/${waterId}`, 500, "internal_error");
  await app.openSurvey(WATER_POINT_INSPECTION.title);
  const failureToast = page.getByText(t("surveys.downloadFailed", { title: WATER_POINT_INSPECTION.title }));
  await failureToast.waitFor();
  await captureScreen("survey-home-download-failed");
  await failureToast.waitFor({ state: "hidden" });
  await app.goBack();

  await app.openSurvey(ROAD_DEFECTS.title);
  await app.getText(t("surveyHome.newResponse.title")).waitFor();
  await app.goBack();
  await admin.publishVersion(roadsId, ROAD_DEFECTS);
  await failRequests(page, `**/surveys/${roadsId}`, 500, "internal_error");
  await reconnectDevice(app);
  await app.getText(t("surveys.updateAvailable")).waitFor();
  await captureScreen("my-surveys-update-available");
  await app.openSurvey(ROAD_DEFECTS.title);
  await app.waitForMapTiles();
  await captureScreen("survey-home-update-available");
  await app.goBack();

  await app.fillField(t("surveys.search"), "Bridges");
  await captureScreen("my-surveys-no-matches");
  await app.pressButton(t("common.clearSearch"));

  await failRequests(page, "**/surveys", 500, "internal_error");
  await reconnectDevice(app);
  await app.getText(t("surveys.refreshFailed.message")).waitFor();
  await captureScreen("my-surveys-stale");
});

test("Survey closed and unshared", async ({ app, admin, openNewResponse, captureScreen }) => {
  const { t } = app;
  const surveyId = await openNewResponse(ROAD_DEFECTS);
  await fillRoadDefect(app, "12 Harbour Street");
  await app.pressButton(t("form.close"));

  await admin.updateSurvey(surveyId, { isClosed: true });
  await reconnectDevice(app);
  await app.getText(t("surveyHome.closed.title")).waitFor();
  await app.waitForMapTiles();
  await captureScreen("survey-home-closed");

  await admin.shareSurvey(surveyId, { userIds: [] });
  await reconnectDevice(app);
  await app.getText(t("surveyHome.notShared.title")).waitFor();
  await captureScreen("survey-home-not-shared");
  await app.goBack();
  await captureScreen("my-surveys-not-shared");
});

test("A member with earlier responses", async ({ app, captureScreen }) => {
  await app.signIn(DEMO_CREW[0]);
  await app.openSurvey(STREET_TREE_INVENTORY.title);
  await downloadSentResponses(app);
  await captureScreen("list-sent-history");
  await app.goBack();
  await app.waitForMapTiles();
  await captureScreen("survey-home-history");
});

test("Response detail with repeats", async ({ app, member, openSurveyHome, captureScreen }) => {
  const surveyId = await openSurveyHome(WATER_POINT_INSPECTION);
  const readings = [{ id: randomUUID(), answers: { parameter: "ph", reading: 7.2 } }];
  const samples = [
    { id: randomUUID(), answers: { bottle_code: "04812735", taken_at: formatISO(new Date()), readings } },
  ];
  const author = await AdminClient.signIn(process.env.SERVER_URL, member);
  await submitAnswers(author, surveyId, {
    site_name: "Harbour fountain",
    is_flowing: "yes",
    volume: 5,
    fill_time: 20,
    samples,
  });

  await downloadSentResponses(app);
  await app.getText("Harbour fountain").click();
  await app.getText("04812735").evaluate((answer) => answer.scrollIntoView({ block: "center" }));
  await captureScreen("detail-repeats");
});

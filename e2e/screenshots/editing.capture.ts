import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import type { AppDriver } from "../support/app-driver";
import { setQueryFault } from "../support/device-faults";
import { createTreePhoto } from "../support/photos";
import { fillRoadDefect, submitRoadDefect } from "../support/road-defects";
import { test } from "./fixtures";

const ANSWERS_QUERY_PATTERN = /^select .*"draft_answers".* from "responses"/s;

async function submitWithPhoto(app: AppDriver, street: string) {
  await fillRoadDefect(app, street, "Debris");
  await app.takePhoto(await createTreePhoto());
  await app.pressButton(app.t("form.submit"));
}

/** Starts on Response detail. */
async function submitEdit(app: AppDriver, street: string) {
  for (const key of ["responses.actions.edit", "form.next", "form.next"]) await app.pressButton(app.t(key));
  await app.fillField("Street or landmark", street);
  await app.pressButton(app.t("form.submit"));
}

function openListFromResult(app: AppDriver, status: string) {
  return app.getText(app.t("result.viewList", { listName: app.t(`responses.lists.${status}`) })).click();
}

test("Response detail and an edit conflict", async ({ app, page, admin, openNewResponse, captureScreen }) => {
  const { t } = app;
  const surveyId = await openNewResponse(ROAD_DEFECTS);
  await submitWithPhoto(app, "12 Harbour Street");
  await openListFromResult(app, "sent");
  await app.getText("12 Harbour Street").click();
  await app.waitForMapTiles();
  await captureScreen("detail-edit-not-allowed");

  await admin.updateSurvey(surveyId, { allowEdit: true });
  await app.setSwitch("Mobile data", true);
  await app.getText(t("responses.actions.edit")).waitFor();
  await captureScreen("detail");

  const [{ id: responseId }] = await admin.listResponses(surveyId);
  await admin.editResponse(responseId, { street: "14 Harbour Street" });
  await submitEdit(app, "12a Harbour Street");
  await openListFromResult(app, "failed");
  await app.getText("12a Harbour Street").click();
  await app.waitForMapTiles();
  await captureScreen("detail-conflict");
  await app.pressButton(t("responses.actions.overwrite"));
  await captureScreen("detail-confirm-overwrite");

  await page.evaluate(() => caches.delete("attachments"));
  await app.setSwitch("Airplane mode", true);
  await page.reload();
  await app.pressButton(new RegExp(`^${t("surveys.sentToday")}`));
  await app.getText("12 Harbour Street").click();
  await app.getText(t("detail.unsentEdit.title")).waitFor();
  await captureScreen("detail-unsent-edit");
  await app.getText("Notes for the repair team").scrollIntoViewIfNeeded();
  await captureScreen("detail-file-on-server");
});

test("Response detail with a missing attachment", async ({ app, page, openNewResponse, captureScreen }) => {
  const { t } = app;
  await openNewResponse(ROAD_DEFECTS);
  await app.setSwitch("Airplane mode", true);
  await submitWithPhoto(app, "12 Harbour Street");
  await app.getText(t("result.connection.title")).waitFor();

  await page.evaluate(() => caches.delete("attachments"));
  await page.reload();
  await app.pressButton(`${t("responses.lists.outbox")}, 1`);
  await app.setSwitch("Airplane mode", false);
  await page.getByRole("tab", { name: `${t("responses.lists.failed")}, 1` }).click();
  await app.getText(t("errors.request.missing_file")).waitFor();
  await captureScreen("list-failed-missing-file");
  await app.getText("12 Harbour Street").click();
  await app.waitForMapTiles();
  await app
    .getText(t("media.missingFile.title"))
    .evaluate((title) => title.scrollIntoView({ block: "center" }));
  await captureScreen("detail-missing-file");
});

test("Response detail that does not load", async ({ app, page, openNewResponse, captureScreen }) => {
  const { t } = app;
  await openNewResponse(ROAD_DEFECTS);
  await submitRoadDefect(app, "12 Harbour Street");
  await openListFromResult(app, "sent");
  await app.getText(t("responses.download.idle")).waitFor();

  await setQueryFault(page, ANSWERS_QUERY_PATTERN, "failure");
  await app.getText("12 Harbour Street").click();
  await app.getText(t("errors.local.title")).waitFor();
  await captureScreen("detail-error");

  await setQueryFault(page, ANSWERS_QUERY_PATTERN, "no_reply");
  await app.pressButton(t("common.tryAgain"));
  await page.getByRole("progressbar", { name: t("common.loading") }).waitFor();
  await captureScreen("detail-loading");
});

test("Wi-Fi only and a retired version", async ({ app, page, admin, member, captureScreen }) => {
  const { t } = app;
  const surveyId = await admin.publishSurvey(ROAD_DEFECTS, { userIds: [member.id] });
  await app.signIn(member);
  await app.pressButton(t("settings.title"));
  await page.getByRole("switch", { name: t("settings.wifiOnly") }).click();
  await app.goBack();
  await app.setSwitch("Mobile data", true);
  await app.openSurvey(ROAD_DEFECTS.title);
  await app.startResponse();
  await submitWithPhoto(app, "3 Glovers Row");
  await captureScreen("result-wifi");
  await openListFromResult(app, "outbox");
  await captureScreen("list-outbox-wifi");
  await app.goBack();
  await app.goBack();
  await captureScreen("my-surveys-wifi");
  await app.pressButton(`${t("responses.lists.outbox")}, 1`);

  await admin.publishVersion(surveyId, ROAD_DEFECTS);
  await admin.retireVersion(surveyId, 1);
  await app.setSwitch("Mobile data", false);
  await page.getByRole("tab", { name: `${t("responses.lists.failed")}, 1` }).click();
  await captureScreen("list-failed-retired");
});

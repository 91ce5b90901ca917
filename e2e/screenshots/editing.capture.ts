import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import type { AppDriver } from "../support/app-driver";
import { createTreePhoto } from "../support/photos";
import { fillRoadDefect } from "../support/road-defects";
import { test } from "./fixtures";

async function submitWithPhoto(app: AppDriver, street: string) {
  await fillRoadDefect(app, street, "Debris");
  await app.takePhoto(await createTreePhoto());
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
  await app.pressButton(t("responses.actions.edit"));
  for (const key of ["form.next", "form.next"]) await app.pressButton(t(key));
  await app.fillField("Street or landmark", "12a Harbour Street");
  await app.pressButton(t("form.submit"));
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

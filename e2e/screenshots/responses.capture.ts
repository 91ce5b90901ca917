import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { WATER_POINT_INSPECTION } from "@/dev/demo/water-point-inspection";
import { MIN_RETRY_DELAY_MS } from "@/lib/services/retry-policy";
import { setQueryFault } from "../support/device-faults";
import { failRequests } from "../support/faults";
import { fillRoadDefect, submitRoadDefect } from "../support/road-defects";
import { test } from "./fixtures";

test("Surveys and response lists", async ({ app, page, member, publishSurvey, captureScreen }) => {
  const { t } = app;
  for (const definition of [ROAD_DEFECTS, STREET_TREE_INVENTORY, WATER_POINT_INSPECTION]) {
    await publishSurvey(definition);
  }
  await app.signIn(member);
  await app.pressButton(t("surveys.downloadNamed", { title: STREET_TREE_INVENTORY.title }));
  await app.openSurvey(ROAD_DEFECTS.title);
  await app.waitForMapTiles();
  await captureScreen("survey-home-empty");

  await app.startResponse();
  await fillRoadDefect(app, "Mill Road, by the bridge");
  await app.pressButton(t("form.close"));
  await app.startResponse();
  await submitRoadDefect(app, "12 Harbour Street");
  await app.getText(t("result.sent.title")).waitFor();
  await captureScreen("result-sent");

  await failRequests(page, "**/responses", 500, "internal_error");
  await app.startResponse();
  await submitRoadDefect(app, "3 Glovers Row");
  await app.getText(t("result.failed.title")).waitFor();
  await captureScreen("result-failed");
  await app.getText("3 Glovers Row").click();
  await captureScreen("list-failed");
  await app.goBack();
  await app.goBack();
  await captureScreen("my-surveys");

  await app.setSwitch("Airplane mode", true);
  await app.openSurvey(ROAD_DEFECTS.title);
  for (const street of ["48 Fore Street", "The Quay, opposite the lifeboat station"]) {
    await app.startResponse();
    await submitRoadDefect(app, street);
  }
  await captureScreen("result-offline");
  await app.getText(/^The Quay/).click();
  await captureScreen("list-outbox-offline");
  await page.getByRole("tab").nth(0).click();
  await captureScreen("list-drafts");
  await app.pressButton(new RegExp(`^${t("common.delete")}:`));
  await captureScreen("list-drafts-delete");
  await app.pressButton(t("common.keep"));
  await page.getByRole("tab").nth(2).click();
  await captureScreen("list-sent");
  await app.goBack();
  await captureScreen("survey-home");
  await app.goBack();
  await captureScreen("my-surveys-offline");
  await app.pressButton(`${t("responses.lists.outbox")}, 2`);
  await captureScreen("list-all-surveys");
  await app.goBack();

  await app.pressButton(t("settings.title"));
  await app.pressButton(t("account.signOut"));
  await captureScreen("settings-sign-out");
  await app.pressButton(t("account.confirmSignOut.confirm"));
  await captureScreen("welcome-unsent-work");
});

test("Empty response lists", async ({ app, page, member, captureScreen }) => {
  await app.signIn(member);
  await app.pressButton(app.t("sync.nothingToSend"));
  for (const [index, name] of ["drafts", "outbox", "sent", "failed"].entries()) {
    await page.getByRole("tab").nth(index).click();
    await captureScreen(`list-${name}-empty`);
  }
});

test("A response list that fails to load", async ({ app, page, member, captureScreen }) => {
  await app.signIn(member);
  await setQueryFault(page, /from "responses".* limit /is, "failure");
  await app.pressButton(app.t("sync.nothingToSend"));
  await app.getText(app.t("errors.local.title")).waitFor();
  await captureScreen("list-error");

  await setQueryFault(page, /from "responses".* limit /is, "no_reply");
  await page.getByRole("tab").first().click();
  await page.getByRole("progressbar", { name: app.t("common.loading") }).waitFor();
  await captureScreen("list-loading");
});

test("Second automatic retry", async ({ app, page, openNewResponse, captureScreen }) => {
  await page.clock.install();
  await openNewResponse(ROAD_DEFECTS);
  await failRequests(page, "**/responses", 500, "internal_error");
  await submitRoadDefect(app, "3 Glovers Row");
  await app.getText(app.t("result.failed.title")).waitFor();
  await app.getText("3 Glovers Row").click();
  await page.clock.fastForward(MIN_RETRY_DELAY_MS);
  await app.getText(app.t("responses.status.retryInMinutes", { minutes: 2 })).waitFor();
  await captureScreen("list-failed-retrying");

  await app.setSwitch("Airplane mode", true);
  await captureScreen("list-failed-offline");
  await app.getText("3 Glovers Row").click();
  await captureScreen("detail-failed");
});

test("Expired sign-in", async ({ app, page, openNewResponse, captureScreen }) => {
  await openNewResponse(ROAD_DEFECTS);
  await failRequests(page, "**/responses", 401, "unauthenticated");
  await submitRoadDefect(app, "12 Harbour Street");
  await app.getText(app.t("result.signIn.title")).waitFor();
  await captureScreen("result-expired");
  await app.getText("12 Harbour Street").click();
  await captureScreen("list-outbox-expired");
  await app.pressButton(app.t("account.expired.action"));
  await captureScreen("sign-in-expired");
  for (let screenCount = 0; screenCount < 3; screenCount++) await app.goBack();
  await app.getText(app.t("sync.paused")).waitFor();
  await captureScreen("my-surveys-expired");
});

import type { Route } from "@playwright/test";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { createTreePhoto } from "../support/photos";
import { test } from "./fixtures";

const MEDIA_PAGE_NAMES = ["species", "evidence", "sign_off"];
const TREE_MEDIA_SURVEY = {
  ...STREET_TREE_INVENTORY,
  questions: STREET_TREE_INVENTORY.questions.filter(({ name, parentGroupId }) =>
    MEDIA_PAGE_NAMES.includes(parentGroupId ?? name),
  ),
};

test.beforeEach(async ({ app, page, openNewResponse }) => {
  await openNewResponse(TREE_MEDIA_SURVEY);
  await app.getText(app.t("form.selectOnePlaceholder")).click();
  await page.getByRole("radio").nth(2).click();
  await app.pressButton(app.t("form.next"));
});

test("Media questions and their upload", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await captureScreen("media-empty");
  await app.takePhoto(await createTreePhoto());
  await app.pressButton(new RegExp(t("media.photo.view")));
  await captureScreen("media-photo-viewer");
  await app.pressButton(t("common.close"));
  await app.startRecording();
  await captureScreen("media-recording");
  await app.pressButton(t("media.audio.stop"));
  await app.pressButton(t("media.audio.play"));
  await captureScreen("media-playback");

  await app.pressButton(t("form.next"));
  await app.pressCaptureButton("signature");
  await app.drawSignature();
  await captureScreen("media-signature-pad");
  await app.pressButton(t("common.done"));
  await app.setSwitch("Camera denied", true);
  await app.getText(t("media.cameraOff")).waitFor();
  await captureScreen("media-signed-camera-denied");
  await app.setSwitch("Camera denied", false);
  await app.pressCaptureButton("barcode");
  await captureScreen("media-scanner");
  await app.showBarcodeToCamera("0012345678905");
  await captureScreen("media-barcode");
  await app.pressButton(t("media.barcode.edit"));
  await captureScreen("media-barcode-typed");

  // The third upload never gets a reply.
  let uploadCount = 0;
  const stalledRoute = new Promise<Route>((resolve) =>
    page.route("**/attachments", (route) => (++uploadCount < 3 ? route.fallback() : resolve(route))),
  );
  await app.pressButton(t("form.submit"));
  await stalledRoute;
  await captureScreen("result-uploading");
  await app.getText(t("result.viewList", { listName: t("responses.lists.outbox") })).click();
  await captureScreen("list-outbox-uploading");
  await app.setSwitch("Airplane mode", true);
  await (await stalledRoute).abort();
  await app.getText(t("responses.status.uploadPaused")).waitFor();
  await captureScreen("list-outbox-upload-paused");
});

test("Scanner whose camera does not start", async ({ app, captureScreen }) => {
  await app.pressButton(app.t("form.next"));
  await app.setSwitch("Scanner camera busy", true);
  await app.pressCaptureButton("barcode");
  await app.getText(app.t("media.barcode.cameraFailed.title")).waitFor();
  await captureScreen("media-scanner-failed");
});

test("Denied permissions", async ({ app, captureScreen }) => {
  await app.setSwitch("Camera denied", true);
  await app.setSwitch("Microphone denied", true);
  await app.getText(app.t("media.microphoneOff")).waitFor();
  await captureScreen("media-permissions-denied");
});

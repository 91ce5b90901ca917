import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { MIN_RETRY_DELAY_MS } from "@/lib/services/retry-policy";
import { failRequests } from "../support/faults";
import { createTreePhoto } from "../support/photos";
import { fillRoadDefect, submitRoadDefect } from "../support/road-defects";
import { test } from "./fixtures";

test("Upload progress", async ({ app, page, openNewResponse, captureScreen }) => {
  const { t } = app;
  await openNewResponse(ROAD_DEFECTS);
  await page.route("**/attachments", () => undefined);
  await fillRoadDefect(app, "12 Harbour Street", "Debris");
  await app.takePhoto(await createTreePhoto());
  await app.pressButton(t("form.submit"));
  await app.getText(t("responses.status.sending")).click();
  await page.getByRole("progressbar", { name: t("responses.uploadProgress") }).waitFor();
  await captureScreen("list-outbox-uploading");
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

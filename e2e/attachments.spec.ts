import { createHash } from "node:crypto";
import { expect } from "@playwright/test";
import sharp from "sharp";
import { MEDIA_SURVEY, SITE_MEDIA_SURVEY } from "@/test/surveys";
import { test } from "./support/fixtures";
import { createTreePhoto } from "./support/photos";

function listHashes(files: Uint8Array[]) {
  return files.map((bytes) => createHash("sha256").update(bytes).digest("hex")).sort();
}

/** The contents of the preview's file store. */
function readDeviceFiles(page) {
  return page.evaluate(async () => {
    const responses = await (await caches.open("attachments")).matchAll();
    return Promise.all(responses.map(async (response) => new Uint8Array(await response.arrayBuffer())));
  });
}

async function downloadServerFiles(admin, surveyId: string) {
  const [response] = await admin.listResponses(surveyId);
  return Promise.all(response.attachments.map(({ id }) => admin.downloadAttachment(response.id, id)));
}

async function signPad(app) {
  await app.pressCaptureButton("signature");
  await app.drawSignature();
  await app.pressButton("Done");
  await app.getText("Signed").waitFor();
}

test("a photo, a recording and a signature made offline arrive with identical bytes after a restart", async ({
  app,
  page,
  admin,
  openNewResponse,
}) => {
  const surveyId = await openNewResponse(MEDIA_SURVEY);
  await app.setSwitch("Airplane mode", true);
  await app.takePhoto(await createTreePhoto());
  await app.startRecording();
  await app.pressButton("Stop");
  await signPad(app);
  await app.pressButton("Submit");
  await app.getText("Saved, will send when online").waitFor();
  const deviceFiles = await readDeviceFiles(page);

  await page.reload();
  await app.pressButton("Outbox, 1");
  await app.setSwitch("Airplane mode", false);

  await page.getByRole("tab", { name: "Sent, 1" }).waitFor();
  expect(deviceFiles).toHaveLength(3);
  expect(listHashes(await downloadServerFiles(admin, surveyId))).toEqual(listHashes(deviceFiles));
});

test("a rotated 12-megapixel photo arrives upright and 2048 px on its long edge", async ({
  app,
  admin,
  openNewResponse,
}) => {
  const surveyId = await openNewResponse(MEDIA_SURVEY);
  await app.takePhoto(await createTreePhoto(6));

  await app.pressButton("Submit");

  await app.getText("Response sent").waitFor();
  const [photo] = await downloadServerFiles(admin, surveyId);
  expect(await sharp(photo).metadata()).toMatchObject({ format: "jpeg", width: 1536, height: 2048 });
});

test("a dropped upload completes after Retry", async ({ app, page, admin, openNewResponse }) => {
  const surveyId = await openNewResponse(MEDIA_SURVEY);
  await signPad(app);
  await page.route("**/attachments", (route) => route.abort(), { times: 1 });
  await app.pressButton("Submit");
  await app.getText("View Failed").click();

  await app.pressButton("Retry");

  await page.getByRole("tab", { name: "Sent, 1" }).waitFor();
  expect(listHashes(await downloadServerFiles(admin, surveyId))).toEqual(
    listHashes(await readDeviceFiles(page)),
  );
});

test("the form reopens on the photo question after a restart with the camera open", async ({
  app,
  page,
  openNewResponse,
}) => {
  await openNewResponse(SITE_MEDIA_SURVEY);
  await app.fillField("Site name", "Mill pond");
  await app.pressButton("Next");
  await Promise.all([page.waitForEvent("filechooser"), app.pressCaptureButton("photo")]);

  await page.reload();

  await expect(app.getText("Site photo")).toBeVisible();
  await app.pressButton("Back");
  await expect(page.getByRole("textbox", { name: "Site name" })).toHaveValue("Mill pond");
});

import { expect, type Page } from "@playwright/test";
import sharp from "sharp";
import { test } from "./web-form-fixtures";
import { buildQuestion, LOCATION, MEDIA_QUESTIONS, PHOTO } from "./web-form-surveys";

const EAN_13_CODE = "4006381333931";
const EAN_13_MODULES =
  "10100011010100111010111101111010001001011001101010100001010000101000010111010010000101100110101";

/** Replaces the camera's picture with a barcode. */
function showBarcodeToCamera(page: Page) {
  return page.addInitScript((modules) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 480 });
      const context = canvas.getContext("2d");
      setInterval(() => {
        context.fillStyle = "white";
        context.fillRect(0, 0, 640, 480);
        context.fillStyle = "black";
        [...modules].forEach((module, index) =>
          context.fillRect(130 + 4 * index, 120, 4 * Number(module), 240),
        );
      }, 100);
      return canvas.captureStream();
    };
  }, EAN_13_MODULES);
}

test("the server receives the bytes of a photo, a recording and a signature after a reload", async ({
  form,
  page,
  admin,
}) => {
  await form.openSurvey({ questions: MEDIA_QUESTIONS });
  await form.addPhoto();
  await form.recordAudio();
  await form.drawSignature();
  const storedFiles = (await form.listStoredValues()).filter(({ base64 }) => base64);
  await page.reload();

  const { id, answers } = await form.submitResponse();

  expect(storedFiles.map((file) => file.id).sort()).toEqual(
    [answers.photo, answers.voice, answers.signature].sort(),
  );
  for (const file of storedFiles)
    expect((await admin.downloadAttachment(id, file.id)).toString("base64")).toBe(file.base64);
});

test("scales a rotated photo to 2048 px, upright", async ({ form, admin }) => {
  await form.openSurvey({ questions: [PHOTO] });
  await form.addPhoto(6);

  const { id, answers } = await form.submitResponse();

  expect(await sharp(await admin.downloadAttachment(id, answers.photo)).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
});

test("explains a file that is not a picture", async ({ form, page }) => {
  await form.openSurvey({ questions: [PHOTO] });

  await page
    .locator("input[type=file]")
    .last()
    .setInputFiles({ name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("notes") });

  await expect(page.getByRole("alert")).toContainText("could not be read as a photo");
});

test("ends a recording after 5 minutes and keeps it", async ({ form, page }) => {
  await page.clock.install();
  await form.openSurvey({ questions: MEDIA_QUESTIONS });
  await form.pressButton("Record audio");
  await page
    .getByRole("timer")
    .getByText(/0:0[2-9]/)
    .waitFor();

  await page.clock.fastForward("05:00");

  await expect(form.getText("Recorded")).toBeVisible();
});

test("scans an EAN-13 code", async ({ form, page }) => {
  await showBarcodeToCamera(page);
  await form.openSurvey({ questions: [buildQuestion("tag", "barcode", "Tag")] });

  await form.pressButton("Scan barcode");

  await expect(form.getField("Tag")).toHaveValue(EAN_13_CODE);
});

test("stores a GPS fix, and warns of its poor accuracy", async ({ form, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 52.73038, longitude: -4.07911, accuracy: 18 });
  await form.openSurvey({ questions: [LOCATION] });
  await form.pressButton("Use GPS");
  await expect(form.getText("Accuracy is worse than 10 m")).toBeVisible();

  expect((await form.submitResponse()).answers.location).toEqual({
    lat: 52.73038,
    lon: -4.07911,
    accuracyM: 18,
    source: "gps",
  });
});

test("explains that location access is denied", async ({ form, context }) => {
  await context.grantPermissions([]);
  await form.openSurvey({ questions: [LOCATION] });

  await form.pressButton("Use GPS");

  await expect(form.getText("Location access is off")).toBeVisible();
});

test("stores typed degrees and minutes", async ({ form }) => {
  await form.openSurvey({ questions: [LOCATION] });
  await form.pressButton("Type coordinates");
  await form.fillField("Latitude", "52 45 N");
  await form.fillField("Longitude", "-4,5");
  await form.pressButton("Use these coordinates");

  expect((await form.submitResponse()).answers.location).toEqual({
    lat: 52.75,
    lon: -4.5,
    accuracyM: null,
    source: "manual",
  });
});

test("stores the point that the map is dragged to", async ({ form, page }) => {
  await form.openSurvey({ questions: [LOCATION] });
  const map = page.getByRole("application");
  await map.locator("canvas").first().waitFor();
  await map.hover();
  const { x, y } = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 60, { steps: 5 });
  await page.mouse.up();
  await form.getText("Source: map").waitFor();

  expect((await form.submitResponse()).answers.location).toMatchObject({ source: "map", accuracyM: null });
});

test("stores the point that is clicked on the map, without dragging", async ({ form, page }) => {
  await form.openSurvey({ questions: [LOCATION] });
  const map = page.getByRole("application");
  await map.locator("canvas").first().waitFor();

  await map.click({ position: { x: 100, y: 60 } });
  await form.getText("Source: map").waitFor();

  expect((await form.submitResponse()).answers.location).toMatchObject({ source: "map", accuracyM: null });
});

test("stores an address that was searched for", async ({ form, page }) => {
  await form.openSurvey({ questions: [LOCATION] });
  await form.pressButton("Address");
  await form.fillField("Search for an address", "High Street");
  await page.keyboard.press("Enter");
  await form
    .getButton(/High Street/)
    .first()
    .click();

  expect((await form.submitResponse()).answers.location).toMatchObject({ source: "search" });
});

import { expect } from "@playwright/test";
import { DEMO_FIELD_WORKER, DEMO_NEW_MEMBER } from "@/dev/demo/logins";
import {
  AGE_SURVEY,
  AREA_SURVEY,
  BARCODE_SURVEY,
  BILINGUAL_SURVEY,
  LOCATION_SURVEY,
  ONE_QUESTION_SURVEY,
  QUICK_CAPTURE_SURVEY,
  REPEAT_TABLE_SURVEY,
  SKIP_LOGIC_SURVEY,
} from "@/test/surveys";
import { failResponseInserts, listStoredAnswers } from "./support/database";
import { test } from "./support/fixtures";
import { submitRoadDefect } from "./support/road-defects";

test("acceptance 1: a member with no shared surveys sees the empty state", async ({ app }) => {
  await app.signIn(DEMO_NEW_MEMBER);

  await expect(app.getText("No surveys shared with you yet.")).toBeVisible();
});

test("acceptance 2: a response submitted offline survives a restart and is sent once on reconnection", async ({
  app,
  page,
}) => {
  await app.signIn(DEMO_FIELD_WORKER);
  await app.pressButton("Download Road defects");
  await app.getText("Downloaded").waitFor();
  await page.getByLabel("Airplane mode").check();
  await app.openSurvey("Road defects");
  await app.startResponse();
  await submitRoadDefect(app, "12 Harbour Street");
  await app.getText("Saved, will send when online").waitFor();

  await page.reload();
  await app.pressButton("Outbox, 1");
  await expect(app.getText("12 Harbour Street")).toBeVisible();
  expect(await listStoredAnswers(DEMO_FIELD_WORKER.email)).toEqual([]);

  await page.getByLabel("Airplane mode").uncheck();
  await page.getByRole("tab", { name: "Sent, 1" }).click({ timeout: 60_000 });
  await expect(app.getText("12 Harbour Street")).toBeVisible();
  expect(await listStoredAnswers(DEMO_FIELD_WORKER.email)).toEqual([
    {
      location: expect.objectContaining({ source: "gps" }),
      defect_type: "crack",
      street: "12 Harbour Street",
    },
  ]);
});

test("acceptance 3: a skipped question is hidden and absent from the submitted answers", async ({
  app,
  member,
  openNewResponse,
}) => {
  await openNewResponse(SKIP_LOGIC_SURVEY);
  await app.selectChoice("Yes");
  await app.fillField("Describe the damage", "Split trunk");

  await app.selectChoice("No");

  await expect(app.getText("Describe the damage")).toBeHidden();
  await app.pressButton("Submit");
  await app.getText("Response sent").waitFor();
  expect(await listStoredAnswers(member.email)).toEqual([{ is_damaged: "no" }]);
});

test("acceptance 4: a calculation follows the answers that it references", async ({
  app,
  page,
  openNewResponse,
}) => {
  await openNewResponse(AREA_SURVEY);
  const areaCard = page.getByRole("status");

  await app.fillField("Length", "2");
  await app.fillField("Width", "3");
  await expect(areaCard.getByText("6", { exact: true })).toBeVisible();

  await app.fillField("Width", "4.5");
  await expect(areaCard.getByText("9", { exact: true })).toBeVisible();
});

test("acceptance 5: a failing constraint blocks Submit and shows its message", async ({
  app,
  page,
  member,
  openNewResponse,
}) => {
  await openNewResponse(AGE_SURVEY);
  await app.fillField("Age", "150");
  await app.pressButton("Next");

  await app.pressButton("Submit");

  await expect(app.getText("Age must be less than 120.")).toBeVisible();
  await app.pressButton("Close form");
  await expect(page.getByRole("button", { name: "Drafts, 1" })).toBeVisible();
  expect(await listStoredAnswers(member.email)).toEqual([]);
});

test("acceptance 6: a point dragged to in the map picker shows with source map", async ({
  app,
  page,
  admin,
  openNewResponse,
}) => {
  const surveyId = await openNewResponse(LOCATION_SURVEY);
  await app.getText(/^GPS ready/).waitFor();
  await app.pressButton("Map");

  // At zoom 17, 100 dp are 0.001073° of longitude and, here, 0.000650° of latitude.
  await app.dragMap(-100, 100);
  await app.pressButton("Confirm");

  await expect(page.getByTestId("lat-figure")).toHaveText("52.73103");
  await expect(page.getByTestId("lon-figure")).toHaveText("−4.07804");
  await expect(app.getText("Source: map")).toBeVisible();
  await app.pressButton("Submit");
  await app.getText("Response sent").waitFor();
  const geopoint = { lat: 52.73103, lon: -4.078037, accuracyM: null, source: "map" };
  expect(await admin.listResponses(surveyId)).toMatchObject([
    { answers: { site_location: geopoint }, geometry: geopoint },
  ]);
});

test("acceptance 7: a scanned EAN-13 code is the 13-digit answer", async ({
  app,
  member,
  openNewResponse,
}) => {
  await openNewResponse(BARCODE_SURVEY);
  await app.pressCaptureButton("barcode");

  await app.showBarcodeToCamera("0012345678905");

  await expect(app.getText("0012345678905")).toBeVisible();
  await app.pressButton("Submit");
  await app.getText("Response sent").waitFor();
  expect(await listStoredAnswers(member.email)).toEqual([{ tag: "0012345678905" }]);
});

test("acceptance 8: a public response is sent without an account and is not under Sent after a restart", async ({
  app,
  page,
  admin,
  member,
  publishSurvey,
}) => {
  const surveyId = await publishSurvey(ONE_QUESTION_SURVEY);
  const { publicCode } = await admin.updateSurvey(surveyId, { access: "public" });
  await app.openPublicEntry();
  await app.openPublicCode(publicCode.toLowerCase());
  await app.fillField("Site name", "Mill pond");

  await app.pressButton("Submit");

  await expect(app.getText("Response sent")).toBeVisible();
  expect(await admin.listResponses(surveyId)).toMatchObject([
    { userId: null, answers: { site_name: "Mill pond" } },
  ]);
  await app.openPublicEntry();
  await app.getText("Site visit").waitFor();
  await expect(app.getText("Mill pond")).toBeHidden();
  await app.signIn(member);
  await app.openSurvey("Site visit");
  await page.getByRole("button", { name: "Sent, 0" }).click();
  await expect(app.getText("No sent responses on this device")).toBeVisible();
});

test("acceptance 9: switching to Spanish translates labels and falls back to English", async ({
  app,
  openNewResponse,
}) => {
  await openNewResponse(BILINGUAL_SURVEY);

  await app.pressButton("Language: English");
  await app.selectChoice("Español");

  await expect(app.getText("Nombre del sitio")).toBeVisible();
  await expect(app.getText("Site name")).toBeHidden();
  await expect(app.getText("Remarks")).toBeVisible();
});

test("acceptance 10: three taps in Quick capture give three outbox responses with geometry", async ({
  app,
  admin,
  openSurveyHome,
}) => {
  const surveyId = await openSurveyHome(QUICK_CAPTURE_SURVEY);
  await app.pressButton("Quick capture");

  for (let tapCount = 0; tapCount < 3; tapCount++) await app.pressButton(/^Pothole/);

  await expect(app.getText("3 in Outbox")).toBeVisible();
  await app.goBack();
  await expect(app.getText("3 with a location")).toBeVisible();
  await app.pressButton("Outbox, 3");
  await app.pressButton("Send all");
  await app.getText("Nothing waiting to send").waitFor();
  const response = { geometry: { lat: 52.73038, lon: -4.07911, accuracyM: 4, source: "gps" } };
  expect(await admin.listResponses(surveyId)).toMatchObject([response, response, response]);
});

test("acceptance 11: a response fails after three retries, and Retry sends it once the server recovers", async ({
  app,
  page,
  member,
  openNewResponse,
}) => {
  await page.clock.install();
  const endServerFault = await failResponseInserts(await openNewResponse(ONE_QUESTION_SURVEY));
  await app.fillField("Site name", "Mill pond");
  await app.pressButton("Submit");
  await app.getText("View Failed").click();

  for (const [index, delay] of ["00:30", "02:00", "10:00"].entries()) {
    await app.getText(`Retry ${index + 1} of 3`).waitFor();
    await page.clock.fastForward(delay);
  }

  await expect(app.getText("Not sent")).toBeVisible();
  await expect(app.getText("The server had a problem (error 500).")).toBeVisible();
  await endServerFault();
  await app.pressButton("Retry");
  await expect(page.getByRole("tab", { name: "Sent, 1" })).toBeVisible();
  expect(await listStoredAnswers(member.email)).toEqual([{ site_name: "Mill pond" }]);
});

test("acceptance 12: three rows of a table repeat are shown and saved as three entries", async ({
  app,
  page,
  member,
  openNewResponse,
}) => {
  await openNewResponse(REPEAT_TABLE_SURVEY);

  for (const diameter of ["42", "31", "18"]) {
    await app.pressButton("Add");
    await app.fillField("Diameter", diameter);
    await app.pressButton("Done");
  }

  await expect(app.getText("Diameter")).toHaveCount(1);
  await expect(page.getByRole("button", { name: /^Row/ })).toContainText(["42", "31", "18"]);
  await app.pressButton("Submit");
  await app.getText("Response sent").waitFor();
  expect(await listStoredAnswers(member.email)).toEqual([
    { stems: [42, 31, 18].map((diameter) => ({ id: expect.any(String), answers: { diameter } })) },
  ]);
});

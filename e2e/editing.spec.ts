import { expect } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { ONE_QUESTION_SURVEY, SITE_MEDIA_SURVEY } from "@/test/surveys";
import { AppDriver } from "./support/app-driver";
import { test } from "./support/fixtures";
import { createTreePhoto } from "./support/photos";

async function submitWithPhoto(app: AppDriver) {
  await app.fillField("Site name", "Mill pond");
  await app.pressButton("Next");
  await app.takePhoto(await createTreePhoto());
  await app.pressButton("Submit");
}

test("a replacement phone shows an earlier response with its photo and edits it", async ({
  app,
  admin,
  member,
  browser,
  openNewResponse,
}) => {
  const surveyId = await openNewResponse(SITE_MEDIA_SURVEY);
  await admin.updateSurvey(surveyId, { allowEdit: true });
  await submitWithPhoto(app);
  await app.getText("Response sent").waitFor();
  const newPhone = new AppDriver(await browser.newPage(), "en-GB");
  await newPhone.signIn(member);

  for (const name of [
    /^Sent today/,
    "Refresh from the server",
    /Mill pond/,
    /^View full screen/,
    "Close",
    "Edit",
  ]) {
    await newPhone.pressButton(name);
  }
  await newPhone.fillField("Site name", "Mill race");
  await newPhone.pressButton("Next");
  await newPhone.pressButton("Submit");

  await newPhone.getText("Response sent").waitFor();
  await newPhone.page.close();
  expect(await admin.listResponses(surveyId)).toMatchObject([
    { answers: { site_name: "Mill race" }, attachments: [{ isReceived: true }] },
  ]);
});

test("a response on a retired version arrives once, with its photo, on the new version", async ({
  app,
  admin,
  openNewResponse,
}) => {
  const surveyId = await openNewResponse(SITE_MEDIA_SURVEY);
  await admin.publishVersion(surveyId, buildDefinition(SITE_MEDIA_SURVEY));
  await admin.retireVersion(surveyId, 1);
  await submitWithPhoto(app);

  for (const name of [/View Failed/, "Start a new response", "Next", "Submit"]) await app.pressButton(name);

  await app.getText("Response sent").waitFor();
  expect(await admin.listResponses(surveyId)).toMatchObject([
    { surveyVersion: 2, answers: { site_name: "Mill pond" }, attachments: [{ isReceived: true }] },
  ]);
});

test("an edit of a response that an admin has deleted can be sent as a new one", async ({
  app,
  admin,
  member,
  publishSurvey,
}) => {
  const surveyId = await publishSurvey(ONE_QUESTION_SURVEY);
  await admin.updateSurvey(surveyId, { allowEdit: true });
  await app.signIn(member);
  await app.openSurvey("Site visit");
  await app.startResponse();
  await app.fillField("Site name", "Mill pond");
  await app.pressButton("Submit");
  await app.getText("Response sent").waitFor();
  const [{ id: deletedId }] = await admin.listResponses(surveyId);
  await admin.deleteResponse(surveyId, deletedId);
  for (const name of ["Back to survey", /Mill pond/, "Edit"]) await app.pressButton(name);
  await app.fillField("Site name", "Mill race");
  await app.pressButton("Submit");
  await app.getText("View Failed").click();

  await app.pressButton("Send as new");

  await expect
    .poll(() => admin.listResponses(surveyId))
    .toMatchObject([{ answers: { site_name: "Mill race" } }]);
});

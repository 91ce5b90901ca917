import { buildDefinition } from "@/dev/demo/survey-builder";
import { BLOCKING_NOTE_SURVEY } from "@/test/surveys";
import { SUBMISSION_URL } from "../website/web-form-fixtures";
import { buildPage, buildQuestion, LOCATION, MEDIA_QUESTIONS, REMARK } from "../website/web-form-surveys";
import { test } from "./web-form-fixtures";

const TITLE = "Park feedback";

test("a blocking note", async ({ form, page, captureScreen }) => {
  await form.openSurvey({ ...BLOCKING_NOTE_SURVEY, title: "Residents' survey" });
  await form.fillField("Years at this address", "40");
  await form.pressButton("Next");
  await page.getByRole("alert").waitFor();
  await captureScreen("form-blocking-note");
});

test("errors, typed coordinates and repeat cards", async ({ form, captureScreen }) => {
  const visit = buildQuestion("visit", "select_one", "How was your visit?", { choiceListId: "visit" });
  await form.openSurvey({
    title: TITLE,
    questions: [
      buildQuestion("benches", "repeat", "Benches"),
      buildQuestion("diameter", "integer", "Diameter", { parentRepeatId: "benches" }),
      ...buildPage(
        "page",
        [visit, LOCATION, REMARK].map((question) => ({ ...question, required: true })),
      ),
    ],
  });
  await captureScreen("form-repeat-empty");
  await form.addStem("42");
  await captureScreen("form-repeat-cards");
  await form.pressButton("Next");
  await form.pressButton("Submit");
  await form.pressButton(/coordinates/i);
  await form.waitUntilMapLoaded();
  await captureScreen("form-submit-refused");
});

test("a draft that is restored and carried over", async ({ form, page, admin, captureScreen }) => {
  await form.openSurvey({ title: TITLE, questions: [REMARK] });
  await form.fillField("Remark", "More benches near the pond, please.");
  await page.reload();
  await form.pressButton("Start over");
  await captureScreen("form-restored-start-over");
  await page.reload();

  const questions = buildPage("page", [REMARK, buildQuestion("age", "integer", "Age")]);
  await admin.publishVersion(form.surveyId, buildDefinition({ title: TITLE, questions }));
  await admin.retireVersion(form.surveyId, 1);
  await form.pressButton("Submit");
  await form.getField("Age").waitFor();
  await captureScreen("form-carried-over");
});

test("a response that had arrived, a closed survey and no connection", async ({
  form,
  page,
  admin,
  captureScreen,
}) => {
  await form.openSurvey({ title: TITLE, questions: [REMARK] });
  await form.dropNextReply(SUBMISSION_URL);
  await form.pressButton("Submit");
  await form.pressButton("Edit my answers");
  await form.fillField("Remark", "Litter");
  await form.pressButton("Submit");
  await form.getText("Your first response did arrive").waitFor();
  await captureScreen("form-already-received");
  await form.submitResponse("Keep the first one");

  await admin.updateSurvey(form.surveyId, { isClosed: true });
  await page.reload();
  await form.getText("This survey has closed").waitFor();
  await captureScreen("form-closed");

  await page.route("**/public/*", (route) => route.abort());
  await page.reload();
  await form.getText("No connection").waitFor();
  await captureScreen("form-offline");
});

test("signing and recording", async ({ form, captureScreen }) => {
  await form.openSurvey({ title: TITLE, questions: MEDIA_QUESTIONS });
  await form.pressButton("Tap to sign");
  await form.pressButton("Record audio");
  await form.getButton("Stop").waitFor();
  await captureScreen("form-signing-and-recording");
});

test("the barcode scanner, and a camera that fails", async ({ form, page, captureScreen }) => {
  await form.openSurvey({ title: TITLE, questions: [buildQuestion("tag", "barcode", "Bench tag")] });
  await form.pressButton("Scan barcode");
  await page.waitForFunction(() => document.querySelector("video")?.currentTime > 0);
  await captureScreen("form-scanner");
  await form.pressButton("Cancel");

  for (const [errorName, screenName] of [
    ["NotReadableError", "form-scanner-failed"],
    ["NotAllowedError", "form-scanner-denied"],
  ]) {
    await page.reload();
    await page.evaluate((name) => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("no stream", name));
    }, errorName);
    await form.pressButton("Scan barcode");
    await page
      .getByRole("status")
      .filter({ hasText: /camera/i })
      .waitFor();
    await captureScreen(screenName);
  }
});

test("location access is denied", async ({ form, context, captureScreen }) => {
  await context.grantPermissions([]);
  await form.openSurvey({ title: TITLE, questions: [LOCATION] });
  await form.pressButton("Use GPS");
  await form.getText("Location access is off").waitFor();
  await form.waitUntilMapLoaded();
  await captureScreen("form-location-denied");
});

test("the browser cannot store the draft", async ({ form, page, captureScreen }) => {
  await form.openSurvey({ title: TITLE, questions: [REMARK] });
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("the disk is full", "QuotaExceededError");
    };
  });
  await form.fillField("Remark", "Litter");
  await form.getText("Your latest answers are not saved").waitFor();
  await captureScreen("form-save-failed");
});

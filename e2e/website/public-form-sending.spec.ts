import { expect } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { SUBMISSION_URL, test, UPLOAD_URL, type WebFormDriver } from "./web-form-fixtures";
import { buildPage, buildQuestion, PHOTO, REMARK } from "./web-form-surveys";

const QUESTIONS = buildPage("page", [REMARK, PHOTO]);
const NEXT_VERSION = buildDefinition({
  questions: buildPage("page", [REMARK, PHOTO, buildQuestion("age", "integer", "Age")]),
});

async function submitUntilFailure(form: WebFormDriver) {
  await form.pressButton("Submit");
  await form.getText("Not sent yet").waitFor();
}

test.beforeEach(async ({ form }) => {
  await form.openSurvey({ questions: QUESTIONS });
  await form.fillField("Remark", "Litter");
});

test("a reload keeps the answers, also when the server cannot be reached", async ({ form, page }) => {
  await page.route("**/public/*", (route) => route.abort());

  await page.reload();

  await expect(form.getField("Remark")).toHaveValue("Litter");
});

test("deletes the local copy once it is sent", async ({ form }) => {
  await form.addPhoto();

  await form.submitResponse();

  expect(await form.listStoredValues()).toEqual([]);
});

test("sends by itself when the connection returns", async ({ form, context }) => {
  await context.setOffline(true);
  await submitUntilFailure(form);
  expect(await form.listAccessibilityViolations()).toEqual([]);

  await context.setOffline(false);

  await expect(form.getText("Response sent")).toBeVisible();
  expect(await form.listAnswers()).toEqual([{ remark: "Litter" }]);
});

test("a reload after a failed upload completes the response", async ({ form, page, admin }) => {
  await form.addPhoto();
  await page.route(UPLOAD_URL, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await submitUntilFailure(form);

  await page.reload();

  await form.getText("Response sent").waitFor();
  expect(await admin.listResponses(form.surveyId)).toMatchObject([{ attachments: [{ isReceived: true }] }]);
});

test("a stalled upload times out", async ({ form, page }) => {
  await form.addPhoto();
  await page.clock.install();
  const stalledUpload = new Promise((resolve) => page.route(UPLOAD_URL, resolve));
  await form.pressButton("Submit");
  await stalledUpload;

  await page.clock.fastForward("10:00");

  await expect(form.getText("Not sent yet")).toBeVisible();
});

test("a retry after a lost reply stores one response", async ({ form }) => {
  await form.dropNextReply(SUBMISSION_URL);
  await submitUntilFailure(form);

  await form.submitResponse("Try again");

  expect(await form.listAnswers()).toEqual([{ remark: "Litter" }]);
});

test("an edit after a lost reply replaces a response whose file had not arrived", async ({ form }) => {
  await form.addPhoto();
  await form.dropNextReply(SUBMISSION_URL);
  await submitUntilFailure(form);
  await form.pressButton("Edit my answers");
  await form.fillField("Remark", "Graffiti");

  await form.submitResponse();

  expect(await form.listAnswers()).toMatchObject([{ remark: "Graffiti" }]);
});

test("an edit of a response that had arrived can be sent as a new one", async ({ form }) => {
  await form.dropNextReply(SUBMISSION_URL);
  await submitUntilFailure(form);
  await form.pressButton("Edit my answers");
  await form.fillField("Remark", "Graffiti");
  await form.pressButton("Submit");

  await form.submitResponse("Send as a new response");

  expect(await form.listAnswers()).toEqual([{ remark: "Graffiti" }, { remark: "Litter" }]);
});

for (const [description, reply] of [
  ["a page", { contentType: "text/html", body: "<h1>Sign in</h1>" }],
  ["other JSON", { json: { missingAttachmentIds: [] } }],
]) {
  test(`a 200 with ${description} is not a receipt`, async ({ form, page }) => {
    await page.route(SUBMISSION_URL, (route) => route.fulfill(reply));

    await form.pressButton("Submit");

    await expect(form.getText(/This Wi-Fi may need you to sign in/)).toBeVisible();
  });
}

test("keeps the answers when the survey closes before Submit", async ({ form, admin }) => {
  await admin.updateSurvey(form.surveyId, { isClosed: true });
  await form.pressButton("Submit");
  await form.getText("This survey has closed").waitFor();

  await form.pressButton("Edit my answers");

  await expect(form.getField("Remark")).toHaveValue("Litter");
});

test("a draft stays on the version that it was started on", async ({ form, page, admin }) => {
  await admin.publishVersion(form.surveyId, NEXT_VERSION);
  await page.reload();

  expect(await form.submitResponse()).toMatchObject({ surveyVersion: 1 });
});

test("a retired version's answers and files are carried over", async ({ form, admin }) => {
  await form.addPhoto();
  await admin.publishVersion(form.surveyId, NEXT_VERSION);
  await admin.retireVersion(form.surveyId, 1);
  await form.pressButton("Submit");
  await form.fillField("Age", "40");

  expect(await form.submitResponse()).toMatchObject({
    surveyVersion: 2,
    answers: { remark: "Litter", age: 40 },
    attachments: [{ isReceived: true }],
  });
});

test("shows a failed local save, and still sends", async ({ form, page }) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("the quota is exceeded", "QuotaExceededError");
    };
  });

  await form.fillField("Remark", "Graffiti");

  await expect(form.getText("Your latest answers are not saved")).toBeVisible();
  expect((await form.submitResponse()).answers).toEqual({ remark: "Graffiti" });
});

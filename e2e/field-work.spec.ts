import { expect } from "@playwright/test";
import { groupOnOnePage, ONE_QUESTION_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";
import { listStoredAnswers } from "./support/database";
import { test } from "./support/fixtures";

/** The submission reaches the server and its reply is dropped. Ends on the Failed list. */
async function submitWithLostReply(app, siteName: string) {
  await app.page.route("**/responses", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.fillField("Site name", siteName);
  await app.pressButton("Submit");
  await app.getText("View Failed").click();
}

test("a draft reopens on its page with its answers after a restart", async ({
  app,
  page,
  openNewResponse,
}) => {
  await openNewResponse(TWO_PAGE_SURVEY);
  await app.fillField("Site name", "Mill pond");
  await app.pressButton("Next");
  await app.fillField("Remarks", "Gate is locked");
  await app.getText("Saved").waitFor();

  await page.reload();
  await app.pressButton("Drafts, 1");
  await app.getText("Mill pond").click();

  await expect(page.getByRole("textbox", { name: "Remarks" })).toHaveValue("Gate is locked");
});

test("a response whose reply was lost is stored once after Retry", async ({
  app,
  page,
  member,
  openNewResponse,
}) => {
  await openNewResponse(ONE_QUESTION_SURVEY);
  await submitWithLostReply(app, "Mill pond");

  await app.pressButton("Retry");

  await expect(page.getByRole("tab", { name: "Sent, 1" })).toBeVisible();
  expect(await listStoredAnswers(member.email)).toEqual([{ site_name: "Mill pond" }]);
});

test("an edit of a response that had already arrived can be sent as a new one", async ({
  app,
  page,
  member,
  openNewResponse,
}) => {
  await openNewResponse(ONE_QUESTION_SURVEY);
  await submitWithLostReply(app, "Mill pond");
  await app.pressButton("Edit");
  await app.fillField("Site name", "Mill race");
  await app.pressButton("Submit");
  await app.getText("View Failed").click();

  await app.pressButton("Send as new");

  await expect(page.getByRole("tab", { name: "Sent, 1" })).toBeVisible();
  expect(await listStoredAnswers(member.email)).toEqual([
    { site_name: "Mill pond" },
    { site_name: "Mill race" },
  ]);
});

test("a response started before the survey was unshared is still accepted", async ({
  app,
  admin,
  openNewResponse,
}) => {
  const surveyId = await openNewResponse(ONE_QUESTION_SURVEY);
  await app.fillField("Site name", "Mill pond");
  await admin.shareSurvey(surveyId, { userIds: [] });

  await app.pressButton("Submit");

  await expect(app.getText("Response sent")).toBeVisible();
});

test("long text in any script arrives unchanged", async ({ app, member, openNewResponse }) => {
  const siteName = `<b>'); drop table responses; -- {{count}} \${x} بئر 🌳`.repeat(100);
  await openNewResponse(ONE_QUESTION_SURVEY);
  await app.fillField("Site name", siteName);

  await app.pressButton("Submit");

  await app.getText("Response sent").waitFor();
  expect(await listStoredAnswers(member.email)).toEqual([{ site_name: siteName }]);
});

test("a refused Submit scrolls to the first error on a long page", async ({ app, openNewResponse }) => {
  const questions = Array.from({ length: 30 }, (_, index) => ({
    name: `item_${index}`,
    type: "text",
    required: index === 15,
    labels: { en: `Item ${index}` },
  }));
  await openNewResponse({ questions: groupOnOnePage(questions) });

  await app.pressButton("Submit");

  await expect(app.getText("This question needs an answer.")).toBeInViewport();
});

import type { Page } from "@playwright/test";
import { DesignerDriver } from "../support/designer-driver";
import { test as formTest, UPLOAD_URL } from "../website/web-form-fixtures";
import {
  ARABIC_FORM,
  buildPage,
  buildQuestion,
  CHOSEN_QUESTIONS,
  LOCATION,
  MEDIA_QUESTIONS,
  STEM_QUESTIONS,
  TYPED_QUESTIONS,
} from "../website/web-form-surveys";

const test = formTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  viewport: ({}, provide, { project }) => provide(project.use.viewport),
});

/** The whole page, without waiting for requests, since one state is an upload in progress. */
function capturePage(page: Page, name: string) {
  return page.screenshot({
    path: `screenshots/${test.info().project.name}/form-${name}.png`,
    fullPage: true,
    animations: "disabled",
  });
}

test("a short public form", async ({ form, page }) => {
  const visit = buildQuestion("visit", "select_one", "How was your visit?", {
    choiceListId: "visit",
    required: true,
  });
  const questions = buildPage("page", [
    visit,
    LOCATION,
    buildQuestion("remark", "text", "What could be better?"),
  ]);
  await form.openSurvey({ title: "Park feedback", languages: ["en", "es"], questions });
  await form.getText("Good").click();
  await form.pressButton("Address");
  await form.fillField("Search for an address", "High Street");
  await page.keyboard.press("Enter");
  await form
    .getButton(/High Street/)
    .first()
    .waitFor();
  await capturePage(page, "address-search");
  await form
    .getButton(/High Street/)
    .first()
    .click();
  await form.fillField("What could be better?", "More benches near the pond, please.");
  await page.waitForLoadState("networkidle");
  await capturePage(page, "location");
});

test("every question type, and sending", async ({ form, page }) => {
  await form.openSurvey({
    title: "Street tree inventory",
    questions: [...TYPED_QUESTIONS, ...CHOSEN_QUESTIONS, ...MEDIA_QUESTIONS, ...STEM_QUESTIONS],
  });
  await form.fillField("Length", "2");
  await form.fillField("Width", "150");
  await form.getText("Width must be less than 120.").waitFor();
  await capturePage(page, "typed");
  await form.fillField("Width", "4.5");
  await form.pressButton("Next");
  await form.getText("Wasps").click();
  await page.getByRole("radio", { name: "4 out of 5" }).check();
  await page.getByRole("slider").fill("3");
  await form.chooseOption("Neighbours", "Village 2");
  await capturePage(page, "choices");
  await page.keyboard.press("Escape");
  await form.pressButton("Next");
  await capturePage(page, "media-empty");
  await form.addPhoto();
  await form.recordAudio();
  await form.drawSignature();
  await capturePage(page, "media");
  await form.pressButton("Next");
  await form.addStem("42");
  await form.addStem("");
  await form.pressButton("Submit");
  await capturePage(page, "repeat-row");
  await form.fillField("Diameter", "31");
  await form.pressButton("Done");
  await capturePage(page, "repeat-table");
  const upload = new Promise((resolve) => page.route(UPLOAD_URL, resolve, { times: 1 }));
  await form.pressButton("Submit");
  const uploadRoute = await upload;
  await capturePage(page, "sending");
  await uploadRoute.abort();
  await form.getText("Not sent yet").waitFor();
  await capturePage(page, "not-sent");
  await form.submitResponse("Try again");
  await capturePage(page, "sent");
});

test("right to left, and an unknown code", async ({ form, page }) => {
  await form.openSurvey(ARABIC_FORM);
  await form.getField("Language").selectOption("ar");
  await capturePage(page, "right-to-left");
  await page.goto(`${process.env.SERVER_URL}/s/AAAAAAAAAA`);
  await form.getText("This link does not open a survey").waitFor();
  await capturePage(page, "unknown-code");
});

test("the designer's preview", async ({ form, page, adminLogin }) => {
  const designer = new DesignerDriver(form);
  await form.startSession(adminLogin);
  await form.publishSurvey({
    title: "Street tree inventory",
    languages: ["en", "es"],
    questions: [...TYPED_QUESTIONS, ...CHOSEN_QUESTIONS],
  });
  await designer.openSurvey(form.surveyId);
  await designer.selectQuestion("Width");
  await designer.showPane("Preview");
  await page
    .getByRole("region", { name: "Live preview" })
    .getByRole("textbox", { name: "Width" })
    .fill("150");
  await page.getByRole("alert").getByText("Width must be less than 120.").waitFor();
  await capturePage(page, "preview");
  await page.locator("label", { hasText: "Tablet" }).click();
  await capturePage(page, "preview-tablet");
});

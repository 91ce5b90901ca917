import { DesignerDriver } from "../support/designer-driver";
import { UPLOAD_URL } from "../website/web-form-fixtures";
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
import { test } from "./web-form-fixtures";

test("a short public form", async ({ form, page, captureScreen }) => {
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
  await form.waitUntilMapLoaded();
  await captureScreen("form-address-search");
  await form
    .getButton(/High Street/)
    .first()
    .click();
  await form.fillField("What could be better?", "More benches near the pond, please.");
  await form.waitUntilMapLoaded();
  await captureScreen("form-location");
});

test("every question type, and sending", async ({ form, page, captureScreen }) => {
  await form.openSurvey({
    title: "Street tree inventory",
    questions: [...TYPED_QUESTIONS, ...CHOSEN_QUESTIONS, ...MEDIA_QUESTIONS, ...STEM_QUESTIONS],
  });
  await form.fillField("Length", "2");
  await form.fillField("Width", "150");
  await form.getText("Width must be less than 120.").waitFor();
  await captureScreen("form-typed");
  await form.fillField("Width", "4.5");
  await form.pressButton("Next");
  await form.getText("Wasps").click();
  await page.getByRole("radio", { name: "4 out of 5" }).check();
  await page.getByRole("slider").fill("3");
  await form.chooseOption("Neighbours", "Village 2");
  await captureScreen("form-choices");
  await page.keyboard.press("Escape");
  await form.pressButton("Next");
  await captureScreen("form-media-empty");
  await form.addPhoto();
  await form.recordAudio();
  await form.drawSignature();
  await captureScreen("form-media");
  await form.pressButton("Next");
  await form.addStem("42");
  await form.addStem("");
  await form.pressButton("Submit");
  await captureScreen("form-repeat-row");
  await form.fillField("Diameter", "31");
  await form.pressButton("Done");
  await captureScreen("form-repeat-table");
  const upload = new Promise((resolve) => page.route(UPLOAD_URL, resolve, { times: 1 }));
  await form.pressButton("Submit");
  const uploadRoute = await upload;
  await captureScreen("form-sending");
  await uploadRoute.abort();
  await form.getText("Not sent yet").waitFor();
  await captureScreen("form-not-sent");
  await form.submitResponse("Try again");
  await captureScreen("form-sent");
});

test("right to left, and an unknown code", async ({ form, page, captureScreen }) => {
  await form.openSurvey(ARABIC_FORM);
  await form.getField("Language").selectOption("ar");
  await captureScreen("form-right-to-left");
  await page.goto(`${process.env.SERVER_URL}/s/AAAAAAAAAA`);
  await form.getText("This link does not open a survey").waitFor();
  await captureScreen("form-unknown-code");
});

test("the designer's preview", async ({ form, page, adminLogin, captureScreen }) => {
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
  await captureScreen("form-preview");
  await page.locator("label", { hasText: "Tablet" }).click();
  await captureScreen("form-preview-tablet");
});

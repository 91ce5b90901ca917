import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { WATER_POINT_INSPECTION } from "@/dev/demo/water-point-inspection";
import { ARABIC_SURVEY, BLOCKING_NOTE_SURVEY } from "@/test/surveys";
import { setQueryFault, SURVEY_QUERY_PATTERN } from "../support/device-faults";
import { test } from "./fixtures";

test("Form questions", async ({ app, page, openNewResponse, captureScreen }) => {
  const { t } = app;
  const goToNextPage = () => app.pressButton(t("form.next"));
  await openNewResponse(STREET_TREE_INVENTORY);
  await app.getText(t("form.selectOnePlaceholder")).click();
  await captureScreen("form-choice-sheet");
  await app.fillField(t("form.searchChoices"), "Baobab");
  await app.getText(t("common.noMatches.title")).waitFor();
  await captureScreen("form-choice-sheet-no-matches");
  await app.pressButton(t("common.clearSearch"));
  await page.getByRole("radio").nth(2).click();
  await goToNextPage();
  await captureScreen("form-date");
  await goToNextPage();
  await page.getByRole("radio").nth(1).click();
  await captureScreen("form-single-choice");

  await goToNextPage();
  for (const [index, text] of ["2", "4.5", "150"].entries())
    await page.getByRole("textbox").nth(index).fill(text);
  await page.getByRole("alert").waitFor();
  await captureScreen("form-page");

  await goToNextPage();
  await app.takeGpsFix();
  await goToNextPage();
  await captureScreen("form-repeat-empty");
  await app.pressButton(t("repeat.add"));
  for (const [rowIndex, cells] of [
    ["42", "11.5"],
    ["31", "9.0"],
    ["18", "6.5"],
  ].entries()) {
    for (const [index, text] of cells.entries()) await page.getByRole("textbox").nth(index).fill(text);
    await page
      .getByRole("radio")
      .nth(rowIndex % 2)
      .click();
    await captureScreen("form-repeat-row");
    await app.pressButton(t("repeat.addAnother"));
  }
  await app.pressButton(t("repeat.deleteRow"));
  await captureScreen("form-repeat-delete");
  await app.pressButton(t("common.delete"));
  await captureScreen("form-repeat-table");

  await goToNextPage();
  await goToNextPage();
  await page.getByRole("radio").first().click();
  await page.getByRole("checkbox").nth(0).click();
  await page.getByRole("checkbox").nth(1).click();
  await app.pressButton(t("form.today"));
  await captureScreen("form-multiple-choice");
  await goToNextPage();
  await captureScreen("form-text");

  await app.pressButton(t("form.menu"));
  await captureScreen("form-menu");
  await app.pressButton(t("form.actions.goToQuestion"));
  await captureScreen("form-go-to-question");
  await app.pressButton(t("common.close"));
  await app.pressButton(t("form.menu"));
  await app.pressButton(t("form.actions.discard"));
  await captureScreen("form-discard");
});

test("Form states", async ({ app, page, openNewResponse, captureScreen }) => {
  const { t } = app;
  await openNewResponse(WATER_POINT_INSPECTION);
  await app.pressButton(new RegExp(t("form.language")));
  await captureScreen("form-languages");
  await app.pressButton(t("common.close"));

  await app.pressButton(t("form.menu"));
  await app.pressButton(t("form.actions.goToQuestion"));
  await app.pressButton(t("form.submitNow"));
  await app.getText(t("form.errors.required")).waitFor();
  await captureScreen("form-submit-refused");

  await app.setSwitch("Storage full", true);
  await page.getByRole("textbox").fill("Harbour fountain");
  await app.getText(t("form.saveFailed.title")).waitFor();
  await captureScreen("form-autosave-failed");
  await app.pressButton(t("form.close"));
  await captureScreen("form-leave-unsaved");
  await app.pressButton(t("form.keepEditing"));
  await app.setSwitch("Storage full", false);

  await app.pressButton(t("form.next"));
  await app.pressButton(t("form.next"));
  await page.getByRole("radio").first().click();
  await app.pressButton(t("form.next"));
  await captureScreen("form-note");
  await app.pressButton(t("form.next"));
  await captureScreen("form-range-empty");
  await page.getByRole("slider").first().click();
  await captureScreen("form-range");

  await app.pressButton(t("form.next"));
  await app.pressButton(t("repeat.add"));
  await app.pressCaptureButton("barcode");
  await app.showBarcodeToCamera("AB-2027-0412");
  await captureScreen("form-datetime");
  await app.pressButton(t("repeat.add"));
  await page.getByRole("radio").first().click();
  await page.getByRole("textbox").fill("7.2");
  await app.pressButton(t("common.done"));
  await captureScreen("form-repeat-nested");
  await app.pressButton(t("repeat.addAnother"));
  await app.pressButton(t("common.done"));
  await captureScreen("form-repeat-cards");
  await app.pressButton(t("form.menu"));
  await app.pressButton(t("form.actions.saveDraft"));
  await captureScreen("survey-home-draft-saved");
});

test("Time and rating", async ({ app, page, openNewResponse, captureScreen }) => {
  await openNewResponse(PARK_FEEDBACK);
  await app.selectChoice("Millmead Park");
  await app.pressButton(app.t("form.now"));
  await page.getByRole("radio").nth(3).click();
  await captureScreen("form-time-and-rating");
});

test("Blocking note", async ({ app, openNewResponse, captureScreen }) => {
  await openNewResponse(BLOCKING_NOTE_SURVEY);
  await app.fillField("Years at this address", "40");
  await app.pressButton(app.t("form.next"));
  await captureScreen("form-blocking-note");
});

test("Right-to-left labels", async ({ page, openNewResponse, captureScreen }) => {
  await openNewResponse(ARABIC_SURVEY);
  await page.getByRole("textbox").fill("1204");
  await page.getByRole("radio").first().click();
  await captureScreen("form-right-to-left");
});

test("Form without questions", async ({ openNewResponse, captureScreen }) => {
  await openNewResponse({
    questions: [{ name: "site", type: "text", relevant: "1 = 2", labels: { en: "Site" } }],
  });
  await captureScreen("form-empty");
});

test("Form that does not open", async ({ app, page, openSurveyHome, captureScreen }) => {
  const { t } = app;
  await openSurveyHome(PARK_FEEDBACK);
  await app.getText(t("surveyHome.newResponse.title")).waitFor();
  await setQueryFault(page, SURVEY_QUERY_PATTERN, "failure");
  await app.pressButton(t("surveyHome.newResponse.title"));
  await app.getText(t("form.unavailable.failed.title")).waitFor();
  await captureScreen("form-unavailable");

  await app.pressButton(t("form.close"));
  await setQueryFault(page, SURVEY_QUERY_PATTERN, "no_reply");
  await app.pressButton(t("surveyHome.newResponse.title"));
  await captureScreen("form-loading");
});

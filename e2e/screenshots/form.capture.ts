import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { WATER_POINT_INSPECTION } from "@/dev/demo/water-point-inspection";
import { test } from "./fixtures";

test("Form questions", async ({ app, page, openNewResponse, captureScreen }) => {
  const { t } = app;
  const goToNextPage = () => app.pressButton(t("form.next"));
  await openNewResponse(STREET_TREE_INVENTORY);
  await app.getText(t("form.selectOnePlaceholder")).click();
  await captureScreen("form-choice-sheet");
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
  await page.getByRole("radio").first().click();
  await goToNextPage();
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
  await page.getByRole("radio").first().click();
  await app.pressButton(t("form.next"));
  await captureScreen("form-note");
  await app.pressButton(t("form.menu"));
  await app.pressButton(t("form.actions.saveDraft"));
  await captureScreen("survey-home-draft-saved");
});

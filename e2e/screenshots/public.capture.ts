import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { test } from "./fixtures";

test("Public entry", async ({ app, page, admin, captureScreen }) => {
  const { t } = app;
  const surveyId = await admin.publishSurvey(PARK_FEEDBACK, {});
  const { publicCode } = await admin.updateSurvey(surveyId, { access: "public" });
  await app.openPublicEntry();
  await captureScreen("public-entry");
  await app.openPublicCode("PARK2-7KM9X");
  await page.getByRole("alert").waitFor();
  await captureScreen("public-unknown-code");

  await app.setSwitch("Airplane mode", true);
  await app.openPublicCode(publicCode);
  await app.getText(t("errors.request.network")).waitFor();
  await captureScreen("public-offline");
  await app.setSwitch("Airplane mode", false);

  await app.openPublicCode(publicCode);
  await app.selectChoice("Millmead Park");
  await app.selectChoice(t("form.rating", { value: 4, maxValue: 5 }));
  await app.setSwitch("Airplane mode", true);
  for (const key of ["form.next", "form.next", "form.submit"]) await app.pressButton(t(key));
  await captureScreen("public-result-offline");
  await app.pressButton(t("common.done"));
  await app.getText(t("public.notKept")).scrollIntoViewIfNeeded();
  await captureScreen("public-unsent");

  await app.setSwitch("Airplane mode", false);
  await app.openPublicCode(publicCode);
  await app.selectChoice("Priory Fields");
  await app.selectChoice(t("form.rating", { value: 5, maxValue: 5 }));
  for (const key of ["form.next", "form.next", "form.submit"]) await app.pressButton(t(key));
  await app.getText(t("result.sent.title")).waitFor();
  await captureScreen("public-result-sent");
  await app.pressButton(t("common.done"));

  await app.openPublicCode(publicCode);
  await app.selectChoice("Priory Fields");
  await app.pressButton(t("form.close"));
  await app.getText(t("public.notKept")).scrollIntoViewIfNeeded();
  await captureScreen("public-draft");

  await admin.updateSurvey(surveyId, { isClosed: true });
  await app.openPublicCode(publicCode);
  await page.getByRole("alert").waitFor();
  await captureScreen("public-closed");
});

import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { test } from "./fixtures";

test("Settings", async ({ app, page, openNewResponse, captureScreen }) => {
  const { t } = app;
  const openSetting = (key) => app.pressButton(new RegExp(`^${t(key)}`));
  await openNewResponse(STREET_TREE_INVENTORY);
  await app.pressButton(t("form.close"));
  await app.goBack();
  await app.pressButton(t("settings.title"));
  await page.getByRole("switch", { name: t("settings.wifiOnly") }).click();
  await captureScreen("settings");

  for (const [name, key] of [
    ["language", "form.language"],
    ["theme", "settings.theme"],
    ["units", "settings.units"],
    ["accuracy", "settings.accuracy.title"],
  ]) {
    await openSetting(key);
    await captureScreen(`settings-${name}`);
    await app.pressButton(t("common.done"));
  }
  await openSetting("settings.clearData.title");
  await captureScreen("settings-clear-data");
  await app.pressButton(t("common.keep"));

  for (const scheme of ["blue", "green", "sunlight", "magenta"]) {
    await openSetting("settings.colorScheme");
    await app.selectChoice(new RegExp(`^${t(`settings.colorSchemes.${scheme}`)}`));
    await captureScreen(`settings-scheme-${scheme}`);
    await app.pressButton(t("common.done"));
    await app.goBack();
    await captureScreen(`my-surveys-${scheme}`);
    await app.openSurvey(STREET_TREE_INVENTORY.title);
    await captureScreen(`survey-home-${scheme}`);
    await app.goBack();
    await app.pressButton(t("settings.title"));
  }

  await openSetting("settings.textSize");
  await page.getByRole("radio").last().click();
  await app.pressButton(t("common.done"));
  await captureScreen("settings-text-size");
});

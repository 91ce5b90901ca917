import { buildDefinition } from "@/dev/demo/survey-builder";
import { REPEAT_TABLE_SURVEY } from "@/test/surveys";
import { test } from "./website-fixtures";

test("Live feeds", async ({ admin, site, page, request, captureScreen }) => {
  const definition = buildDefinition({ ...REPEAT_TABLE_SURVEY, languages: ["en", "es"] });
  const panel = page.getByRole("region", { name: "Live feeds" });
  const scrollToPanel = () => panel.evaluate((element) => element.scrollIntoView({ block: "end" }));
  await site.openPage(`/surveys/${await admin.publishSurvey(definition, {})}/integrations`);
  await site.getText("No keys yet").waitFor();
  await scrollToPanel();
  await captureScreen("feeds-empty");

  await site.pressButton("New key");
  await site.fillField("Name", "Planning office map");
  await page.getByRole("radio", { name: "Labels" }).check();
  await captureScreen("feeds-new-key");
  await site.pressDialogButton("Create key");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await captureScreen("feeds-created");

  await request.get(await page.getByRole("textbox", { name: "Feed address" }).inputValue());
  await site.pressButton("New key");
  await site.fillField("Name", "Monthly canopy report for the parks committee");
  await site.pressDialogButton("Create key");
  await page.getByRole("tab", { name: "Excel" }).click();
  await scrollToPanel();
  await captureScreen("feeds-excel");

  await page.reload();
  await site.fillField("Feed address", "https://example.org/feeds/abc");
  await page.getByRole("tab", { name: "R", exact: true }).click();
  await scrollToPanel();
  await captureScreen("feeds-invalid-address");

  await site.pressButton("Revoke Planning office map");
  await captureScreen("feeds-revoke");
});

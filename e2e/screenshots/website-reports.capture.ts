import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { captureDownload, uploadTemplate } from "../website/report-fixtures";
import { signInToDemoSurvey } from "../support/demo-survey";
import { test } from "./website-fixtures";

test("Reports", async ({ visitor, page, captureScreen }) => {
  const surveyId = await signInToDemoSurvey(visitor, STREET_TREE_INVENTORY.title);
  await visitor.openPage(`/surveys/${surveyId}/reports`);
  await uploadTemplate(visitor, "{speceis}", "{#if @map}", "{{submitted_by}}");
  await page.getByRole("list", { name: "Placeholders to correct" }).waitFor({ timeout: 60_000 });
  await captureScreen("report-issues");
  await visitor.pressDialogButton("Cancel");

  await uploadTemplate(visitor, "{@survey}");
  await visitor.getText(/is ready to use/).waitFor();
  await visitor.chooseOption("Template", "Starter summary");
  await captureDownload(visitor, () => visitor.pressButton("Create summary"));
  await page.getByRole("link", { name: "Download Starter summary" }).first().waitFor();
  await captureScreen("reports");

  await visitor.getText("Conditions, loops and sizes").click();
  await visitor.getText("{#repeat}…{/repeat}").scrollIntoViewIfNeeded();
  await captureScreen("report-placeholders");
});

import { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN } from "@/dev/demo/logins";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { createInspection } from "../website/response-detail-fixtures";
import { signInToDemoSurvey } from "../support/demo-survey";
import { test } from "./website-fixtures";

test("Response detail", async ({ site, page, admin, captureScreen }) => {
  const { id, editPath } = await createInspection(admin);
  await admin.editResponse(id, { visit: "fair", remark: "Leaning towards the road", stems: [] });
  await site.openPage(editPath);
  await site.fillField("Remark", "Leaning towards the school");
  await admin.editResponse(id, { tag: "T-05000" });
  await site.pressButton("Save changes");
  await site.getButton("Combine the changes").waitFor();
  await page.getByText("Not arrived yet").scrollIntoViewIfNeeded();
  await captureScreen("detail-edit-conflict");
  await page.getByRole("link", { name: "Cancel" }).click();
  await site.pressDialogButton("Discard changes");

  await site.pressButton("Show more");
  await site.pressButton("Delete");
  await site.pressButton("Delete response");
  await site.getButton("Restore").waitFor();
  await site.getText("Survey version 1").scrollIntoViewIfNeeded();
  await captureScreen("detail-history");

  await site.openPage((await createInspection(admin)).panelPath);
  await site.getText("Row 2 of 2").scrollIntoViewIfNeeded();
  await captureScreen("detail-nested");
  await site.pressButton("Enlarge: Photo");
  await captureScreen("detail-photo");
});

test("A demo response", async ({ visitor, page, captureScreen }, { project }) => {
  const demoAdmin = await AdminClient.signIn(process.env.SERVER_URL, DEMO_ADMIN);
  const surveyId = await signInToDemoSurvey(visitor, STREET_TREE_INVENTORY.title);
  const responses = await demoAdmin.listResponses(surveyId);
  const { id } = responses.find(({ attachments }) => attachments.every(({ isReceived }) => isReceived));

  await visitor.openPage(`/surveys/${surveyId}/responses?response=${id}`);
  await visitor.getText("Survey version 1").waitFor();
  await captureScreen("detail");
  await visitor.openPage(`/surveys/${surveyId}/responses/${id}/edit`);
  await visitor.getButton("Save changes").waitFor();
  await captureScreen("detail-edit");
  await visitor.openPage(`/surveys/${surveyId}/responses/${id}/print`);
  await visitor.getText("Response ID").waitFor();
  await captureScreen("detail-print");
  if (project.metadata.savesScreenshots) {
    await page.pdf({ path: `screenshots/${project.name}/detail-print.pdf`, format: "A4" });
  }
});

import { randomUUID } from "node:crypto";
import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { WATER_POINT_INSPECTION } from "@/dev/demo/water-point-inspection";
import { queryDatabase } from "@/dev/query-database";
import { DesignerDriver } from "../support/designer-driver";
import { test } from "./website-fixtures";

/** Submits road defects and spreads their arrival over the last 30 days. */
async function submitDefects(page, surveyId: string, responseCount: number) {
  const location = { lat: 52.73, lon: -4.08, accuracyM: 4, source: "gps" };
  const now = new Date().toISOString();
  for (let index = 0; index < responseCount; index++) {
    await page.request.post(`${process.env.SERVER_URL}/surveys/${surveyId}/responses`, {
      headers: { Origin: process.env.SERVER_URL },
      data: {
        id: randomUUID(),
        revisionId: randomUUID(),
        surveyVersion: 1,
        answers: { location, defect_type: "crack" },
        createdAt: now,
        submittedAt: now,
        attachments: [],
      },
    });
  }
  const statement =
    "update responses set received_at = now() - random() * interval '30 days' where survey_id = $1";
  await queryDatabase(process.env.DATABASE_URL, statement, [surveyId]);
}

test("Survey list", async ({ site, page, admin, member, captureScreen }) => {
  await site.openPage("/surveys");
  await captureScreen("surveys-empty");
  await site.pressButton("New survey");
  await captureScreen("surveys-new");

  const crew = await admin.createGroup({ name: "Field crew", memberIds: [member.id] });
  const treesId = await admin.publishSurvey(STREET_TREE_INVENTORY, { groupIds: [crew.id] });
  await admin.saveDraft(treesId, { ...STREET_TREE_INVENTORY, responseTitle: "" });
  await submitDefects(page, await admin.publishSurvey(ROAD_DEFECTS, { isOrganizationWide: true }), 120);
  await admin.updateSurvey(await admin.publishSurvey(WATER_POINT_INSPECTION, { userIds: [member.id] }), {
    isClosed: true,
  });
  const parkId = await admin.publishSurvey(PARK_FEEDBACK, { userIds: [member.id], groupIds: [crew.id] });
  await admin.updateSurvey(parkId, { access: "public" });
  await site.openPage("/surveys");
  await captureScreen("surveys");
  await site.chooseMenuItem("Actions for Road defects", "Delete");
  await captureScreen("surveys-delete");
  await site.pressDialogButton(/^Delete/);
  await page.getByRole("radiogroup", { name: "Status" }).getByText("Deleted").click();
  await captureScreen("surveys-deleted");
  await site.fillField("Search surveys", "bridges");
  await captureScreen("surveys-no-match");

  await site.openPage(`/surveys/${await new DesignerDriver(site).createSurvey(ROAD_DEFECTS)}/share`);
  await captureScreen("share-unpublished");

  await site.openPage(`/surveys/${parkId}/share`);
  await captureScreen("share");
  await site.pressButton("Reset link and code");
  await captureScreen("share-reset-link");
  await site.openPage(`/surveys/${parkId}/settings`);
  await captureScreen("survey-settings");
  await site.openPage("/surveys/unknown");
  await site.getText("Page not found").waitFor();
  await captureScreen("not-found");
});

test("Languages, publishing and versions", async ({ site, admin, captureScreen }) => {
  const [species, ...otherQuestions] = STREET_TREE_INVENTORY.questions;
  const surveyId = await admin.publishSurvey({ ...STREET_TREE_INVENTORY, languages: ["en"] }, {});
  await admin.publishVersion(surveyId, STREET_TREE_INVENTORY);
  async function openDraft(questions: object[]) {
    await admin.saveDraft(surveyId, { ...STREET_TREE_INVENTORY, questions });
    await site.openPage(`/surveys/${surveyId}/design`);
  }

  await openDraft([
    { ...species, type: "date", choiceListId: undefined, relevant: "${hight} > 2" },
    ...otherQuestions,
  ]);
  await site.pressButton("Publish version 3");
  await captureScreen("publish-problems");

  const girth = { id: "girth", name: "girth", type: "decimal", order: 3, labels: { en: "Trunk girth (cm)" } };
  await openDraft([{ ...species, hints: { en: "Check the bark." } }, girth, ...otherQuestions.slice(0, -1)]);
  await new DesignerDriver(site).openDialog("Languages");
  await captureScreen("languages");
  await site.pressDialogButton("Close");
  await site.pressButton("Publish version 3");
  await captureScreen("publish-changes");
  await site.pressDialogButton("Publish");
  await site.getText("Version 3 is published").waitFor();
  await captureScreen("publish-done");
  await site.pressDialogButton("Done");
  await new DesignerDriver(site).openDialog("Versions");
  await site.getButton("What changed").first().click();
  await site.getButton("Retire").first().click();
  await captureScreen("versions");
});

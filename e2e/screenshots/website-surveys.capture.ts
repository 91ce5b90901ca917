import { randomUUID } from "node:crypto";
import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { WATER_POINT_INSPECTION } from "@/dev/demo/water-point-inspection";
import { queryDatabase } from "@/dev/query-database";
import { DesignerDriver } from "../support/designer-driver";
import { createFailingWebhook, getPanel } from "../website/survey-panel-fixtures";
import { provideReceiver, type Receiver } from "../website/webhook-fixtures";
import { test as baseTest } from "./website-fixtures";

const GIRTH_QUESTION = {
  id: "girth",
  name: "girth",
  type: "decimal",
  order: 3,
  labels: { en: "Trunk girth (cm)" },
};
const STREETS = ["Market Street", "Harbour Road, outside the lifeboat station", "Mill Lane", "Priory Walk"];

const test = baseTest.extend<{ receiver: Receiver }>({ receiver: provideReceiver });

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
        answers: { location, defect_type: "crack", street: STREETS[index % STREETS.length] },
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

test("Survey list", async ({ site, page, admin, member, receiver, captureScreen }) => {
  await site.openPage("/surveys");
  await captureScreen("surveys-empty");
  await site.pressButton("New survey");
  await captureScreen("surveys-new");

  const crew = await admin.createGroup({ name: "Field crew", memberIds: [member.id] });
  const treesId = await admin.publishSurvey(STREET_TREE_INVENTORY, { groupIds: [crew.id] });
  await admin.saveDraft(treesId, {
    ...STREET_TREE_INVENTORY,
    questions: [...STREET_TREE_INVENTORY.questions, GIRTH_QUESTION],
  });
  const defectsId = await admin.publishSurvey(ROAD_DEFECTS, { isOrganizationWide: true });
  await submitDefects(page, defectsId, 120);
  await createFailingWebhook(page, defectsId, receiver);
  await admin.updateSurvey(await admin.publishSurvey(WATER_POINT_INSPECTION, { userIds: [member.id] }), {
    isClosed: true,
  });
  const parkId = await admin.publishSurvey(PARK_FEEDBACK, { userIds: [member.id], groupIds: [crew.id] });
  await admin.updateSurvey(parkId, { access: "public" });
  await site.openPage("/surveys");
  await getPanel(page, "Latest responses").getByRole("link").first().waitFor();
  await page.getByRole("link", { name: /^View log/ }).waitFor();
  await captureScreen("surveys");
  await getPanel(page, "Latest responses").scrollIntoViewIfNeeded();
  await captureScreen("surveys-latest-responses");
  await getPanel(page, "Needs attention").scrollIntoViewIfNeeded();
  await captureScreen("surveys-needs-attention");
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

test("Survey list states", async ({ site, page, admin, captureScreen }) => {
  await admin.publishSurvey(ROAD_DEFECTS, { isOrganizationWide: true });
  await site.openPage("/surveys");
  await site.getText("Nothing has arrived yet").waitFor();
  await site.getText("All is well").scrollIntoViewIfNeeded();
  await captureScreen("surveys-panels-empty");
  await site.pressButton("Access Any");
  await page.getByRole("menu").waitFor();
  await captureScreen("surveys-access-filter");

  for (let index = 0; index < 10; index++) await admin.publishSurvey(PARK_FEEDBACK, {});
  await page.route(`${process.env.SERVER_URL}/latest-responses`, (route) => route.abort());
  await site.openPage("/surveys");
  await site.getButton("Show all 10").waitFor();
  await site.getButton("Try again").scrollIntoViewIfNeeded();
  await captureScreen("surveys-panel-error");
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

  await openDraft([
    { ...species, hints: { en: "Check the bark." } },
    GIRTH_QUESTION,
    ...otherQuestions.slice(0, -1),
  ]);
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

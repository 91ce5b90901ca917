import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { BLOCKING_NOTE_SURVEY, ONE_QUESTION_SURVEY } from "@/test/surveys";
import { DesignerDriver } from "../support/designer-driver";
import { test } from "./website-fixtures";

test("designer: a published survey", async ({ site, admin, page, captureScreen }) => {
  const designer = new DesignerDriver(site);
  await designer.openSurvey(await admin.publishSurvey(STREET_TREE_INVENTORY, {}));
  await designer.selectQuestion("Tree pit length (m)");
  await designer.setLabel("Length of the tree pit (m)");
  await designer.getField("Message if the answer is not valid in Spanish").fill("");
  await designer.waitUntilSaved();
  await captureScreen("designer-number");

  await designer.showPane("Questions");
  await captureScreen("designer-outline");
  await site.pressButton("Add question");
  await captureScreen("designer-add-question");
  await site.pressDialogButton("Slider or rating");
  await designer.setLabel("How healthy are the leaves?");
  await designer.waitUntilSaved();
  await captureScreen("designer-range");

  await designer.selectQuestion("What condition is the tree in?");
  await captureScreen("designer-choices");
  await designer.selectQuestion("Measure each stem");
  await captureScreen("designer-repeat");
  await designer.showPane("Preview");
  await captureScreen("designer-preview");
  await designer.openSettings();
  await captureScreen("designer-settings");

  await designer.selectQuestion("Tree pit width (m)");
  await site.pressButton("Delete question");
  await designer.waitUntilSaved();
  await page.getByRole("button", { name: /problem/ }).waitFor();
  await captureScreen("designer-deleted");
});

test("designer: empty, offline and in conflict", async ({ site, admin, page, captureScreen }) => {
  const designer = new DesignerDriver(site);
  const definition = buildDefinition({ title: "Playground checks", questions: [] });
  const surveyId = await designer.createSurvey(definition);
  await designer.openSurvey(surveyId);
  await captureScreen("designer-empty");

  await site.pressButton("Text");
  await designer.setLabel("Playground name");
  await designer.waitUntilSaved();
  await page.context().setOffline(true);
  await designer.setLabel("Name of the playground");
  await site.getText("Not saved").waitFor();
  await captureScreen("designer-offline");
  await page.getByRole("link", { name: "Overview", exact: true }).click();
  await site.getButton("Stay here").waitFor();
  await captureScreen("designer-leave-unsaved");
  await site.pressDialogButton("Stay here");

  const draft = await admin.getDraft(surveyId);
  await admin.saveDraft(surveyId, {
    ...draft,
    questions: [{ ...draft.questions[0], labels: { en: "Which playground?" } }],
  });
  await page.context().setOffline(false);
  await page.getByRole("radio", { name: /Keep mine/ }).click();
  await captureScreen("designer-conflict");
});

test("designer: a blocking note and a search", async ({ site, captureScreen }) => {
  const designer = new DesignerDriver(site);
  const definition = buildDefinition({ ...BLOCKING_NOTE_SURVEY, title: "Residents' survey" });
  await designer.openSurvey(await designer.createSurvey(definition));
  await designer.outline.getByRole("treeitem", { name: /^Nobody can have lived/ }).click();
  await designer.getField("Message above the note in English").fill("These answers do not agree.");
  await designer.waitUntilSaved();
  await captureScreen("designer-blocking-note");

  await designer.showPane("Questions");
  await site.pressButton("Search questions");
  await site.fillField("Search questions", "postcode");
  await site.getText(/^No question matches/).waitFor();
  await captureScreen("designer-no-match");
});

test("designer: the dialogs of an unpublished survey", async ({ site, captureScreen }) => {
  const designer = new DesignerDriver(site);
  await designer.openSurvey(await designer.createSurvey(buildDefinition(ONE_QUESTION_SURVEY)));
  await designer.openDialog("Languages");
  await site.getText("This survey has one language").waitFor();
  await captureScreen("languages-single");
  await site.pressDialogButton("Close");

  await designer.openDialog("Versions");
  await site.getText("Nothing is published yet").waitFor();
  await captureScreen("versions-empty");
  await site.pressDialogButton("Close");

  await site.pressButton("Publish version 1");
  await site.getText("Publish this survey").waitFor();
  await captureScreen("publish-first");
});

import type { SurveyDefinition } from "@cairnfield/form-engine";
import { buildChoiceList, buildDefinition } from "@/dev/demo/survey-builder";
import { DesignerDriver } from "../support/designer-driver";
import { test as websiteTest } from "./fixtures";

export const TREE_SURVEY = buildDefinition({
  title: "Trees",
  languages: ["en", "es"],
  questions: [
    {
      name: "species",
      type: "select_one",
      choiceListId: "species",
      labels: { en: "Species", es: "Especie" },
    },
    { name: "size", type: "group", labels: { en: "Size" } },
    { name: "height", type: "decimal", parentGroupId: "size", labels: { en: "Height" } },
    { name: "girth", type: "decimal", parentGroupId: "size", labels: { en: "Girth" } },
    { name: "remarks", type: "text", relevant: "${height} > 10", labels: { en: "Remarks" } },
  ],
  choiceLists: [buildChoiceList("species", { oak: { en: "Oak" }, elm: { en: "Elm" } })],
});

interface Fixtures {
  /** The draft that `designer` opens. */
  definition: SurveyDefinition;
  /** An unpublished survey with `definition`. */
  surveyId: string;
  designer: DesignerDriver;
  /** Waits for the autosave, then reads the draft from the server. */
  getSavedDraft: () => Promise<SurveyDefinition>;
}

export const test = websiteTest.extend<Fixtures>({
  definition: [TREE_SURVEY, { option: true }],
  surveyId: async ({ site, definition }, provide) => {
    await provide(await new DesignerDriver(site).createSurvey(definition));
  },
  designer: async ({ site, surveyId }, provide) => {
    const designer = new DesignerDriver(site);
    await designer.openSurvey(surveyId);
    await provide(designer);
  },
  getSavedDraft: async ({ designer, admin, surveyId }, provide) => {
    await provide(async () => {
      await designer.waitUntilSaved();
      return admin.getDraft(surveyId);
    });
  },
});

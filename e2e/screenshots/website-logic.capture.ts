import { buildChoiceList, buildDefinition } from "@/dev/demo/survey-builder";
import { DesignerDriver } from "../support/designer-driver";
import { test } from "./website-fixtures";

const WARDS = ["Harbour", "Old Town", "Mill Lane", "Castle Hill", "Riverside"];

const DEFINITION = buildDefinition({
  title: "Street tree inventory",
  languages: ["en", "es"],
  questions: [
    { name: "district", type: "select_one", labels: { en: "District" }, choiceListId: "districts" },
    {
      name: "ward",
      type: "select_one",
      labels: { en: "Ward" },
      choiceListId: "wards",
      choiceFilter: "district = ${district}",
    },
    { name: "condition", type: "select_one", labels: { en: "Condition" }, choiceListId: "conditions" },
    { name: "girth", type: "decimal", labels: { en: "Trunk girth (cm)" } },
    {
      name: "diameter",
      type: "calculate",
      labels: { en: "Trunk diameter" },
      calculation: "round(${girth} div pi(), 1)",
    },
    {
      name: "crown_dieback",
      type: "integer",
      labels: { en: "Crown dieback (%)" },
      relevant: "${condition} = 'fair' or ${condition} = 'poor'",
      constraint: ". >= 0 and . <= 100",
    },
    {
      name: "due_date",
      type: "date",
      labels: { en: "Due date" },
      relevant: "${girth} * 2 > 100",
      constraint: ". >= today() and . < date('2030-01-01')",
      defaultValue: "today()",
    },
  ],
  choiceLists: [
    buildChoiceList("districts", { north: { en: "North" }, south: { en: "South" } }),
    buildChoiceList("conditions", { good: { en: "Good" }, fair: { en: "Fair" }, poor: { en: "Poor" } }),
    {
      id: "wards",
      items: WARDS.map((label, index) => ({
        value: label.toLowerCase().replace(" ", "_"),
        labels: { en: label },
        properties: { district: index < 3 ? "north" : "south" },
      })),
    },
  ],
});

test("logic and choice editors", async ({ site, admin, captureScreen }) => {
  const { page } = site;
  const designer = new DesignerDriver(site);
  const surveyId = await admin.publishSurvey(DEFINITION, {});

  /** Opens the page again, since a narrow window shows the outline only at first. */
  async function showSection(questionLabel: string, title: string) {
    await designer.openSurvey(surveyId);
    await designer.selectQuestion(questionLabel);
    await designer.editor
      .getByText(title, { exact: true })
      .last()
      .evaluate((heading) => {
        heading.style.scrollMarginTop = "120px";
        heading.scrollIntoView();
      });
  }

  await showSection("Crown dieback (%)", "Show only when");
  await captureScreen("logic-rules");
  await page.getByRole("combobox", { name: "Rule 1 question" }).first().click();
  await captureScreen("logic-question-list");

  await showSection("Due date", "Show only when");
  await captureScreen("logic-dates");

  await showSection("Ward", "Choices");
  await captureScreen("choices-cascade");
  await site.pressButton("Paste or import CSV");
  await site.fillField(
    "Choices",
    "name,label,label:es,district\nquay,Quay,Muelle,North\nharbour,Port,Puerto,North",
  );
  await captureScreen("choices-paste");
  await site.pressDialogButton("Continue");
  await page.getByRole("table", { name: "Preview" }).waitFor();
  await captureScreen("choices-import-preview");

  await showSection("Trunk diameter", "Calculation");
  await designer.setCalculation("${grith} div ");
  await page.keyboard.type("co");
  await page.getByRole("option").first().waitFor();
  await site.getText(/No question is named/).waitFor();
  await captureScreen("logic-expression");
});

import type { SurveyDefinition } from "@cairnfield/form-engine";
import { expect } from "@playwright/test";
import { buildChoiceList, buildDefinition } from "@/dev/demo/survey-builder";
import type { DesignerDriver } from "../support/designer-driver";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as designerTest } from "./designer-fixtures";

const REGIONS = buildChoiceList("regions", { n: { en: "North" }, s: { en: "South" } });
const OUTLINE = {
  languages: ["en", "es"],
  questions: [
    { name: "region", type: "select_one", labels: { en: "Region" }, choiceListId: "regions" },
    { name: "ferry", type: "text", labels: { en: "Ferry" }, relevant: "${region} = 'n'" },
  ],
  choiceLists: [REGIONS],
};

/** The designer opens the published `OUTLINE`, with Region selected. */
const test = designerTest.extend({
  surveyId: async ({ admin }, provide) => provide(await admin.publishSurvey(buildDefinition(OUTLINE), {})),
});

function listValues({ choiceLists }: SurveyDefinition) {
  return choiceLists.at(-1).items.map(({ value }) => value);
}

async function typeChoices(designer: DesignerDriver, labels: string[]) {
  await designer.getField("New choice").pressSequentially(labels.map((label) => `${label}\n`).join(""));
}

async function pasteChoices(site, text: string) {
  await site.pressButton("Paste or import CSV");
  await site.fillField("Choices", text);
  await site.pressDialogButton("Continue");
}

async function uploadChoices(site, text: string) {
  await site.pressButton("Paste or import CSV");
  const file = { name: "choices.csv", mimeType: "text/csv", buffer: Buffer.from(text) };
  await site.page.getByRole("dialog").locator("input[type=file]").setInputFiles(file);
}

test("choices are typed with Enter and translated", async ({ site, designer, getSavedDraft }) => {
  await designer.addQuestion("Single choice", "Species");

  await typeChoices(designer, ["Oak", MARKUP_TEXT]);
  await designer.getField("Choice 1 label").fill("Red oak");
  await site.chooseOption("Language of the choice labels", "Spanish");
  await designer.getField("Choice 1 label").fill("Roble");

  expect((await getSavedDraft()).choiceLists.at(-1).items).toEqual([
    { value: "red_oak", labels: { en: "Red oak", es: "Roble" } },
    { value: "img_src_x_onerror_alert_1", labels: { en: MARKUP_TEXT } },
  ]);
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("a choice that was typed without Enter is kept", async ({ designer, getSavedDraft }) => {
  await designer.getField("New choice").fill("East");

  await designer.selectQuestion("Ferry");

  expect(listValues(await getSavedDraft())).toEqual(["n", "s", "east"]);
});

test("a rule follows a changed stored value", async ({ site, designer, getSavedDraft }) => {
  await designer.getField("Choice 1 stored value").fill("north");
  await site.page.keyboard.press("Enter");

  await expect(site.getText("Responses that were already sent keep “n”.")).toBeVisible();
  expect((await getSavedDraft()).questions[1].relevant).toBe("${region} = 'north'");
});

test("deleting a choice that a rule names asks first", async ({ site, getSavedDraft }) => {
  await site.pressButton("Delete choice 1");
  await expect(site.getText(/This choice is used by “Ferry”/)).toBeVisible();

  await site.pressDialogButton("Delete choice");

  expect(listValues(await getSavedDraft())).toEqual(["s"]);
});

test("choices are reordered from the keyboard", async ({ site, designer, getSavedDraft }) => {
  await typeChoices(designer, ["East"]);

  await site.getButton("Move choice 1").press("ArrowDown");
  await site.page.keyboard.press("ArrowDown");

  expect(listValues(await getSavedDraft())).toEqual(["s", "east", "n"]);
});

test("choices are reordered by dragging", async ({ site, getSavedDraft }) => {
  await site.getButton("Move choice 1").dragTo(site.getButton("Move choice 2"), { steps: 8 });

  await expect.poll(async () => listValues(await getSavedDraft())).toEqual(["s", "n"]);
});

test("another question's list is reused, then separated", async ({ site, designer, getSavedDraft }) => {
  await designer.addQuestion("Multiple choice", "Visited");

  await site.pressButton("Reuse a list");
  await site.page.getByRole("option", { name: "Region" }).click();
  await expect(site.getText(/Shared with “Region”/)).toBeVisible();
  expect((await getSavedDraft()).choiceLists).toEqual([REGIONS]);
  await site.pressButton("Make a separate copy");
  await typeChoices(designer, ["East"]);

  expect((await getSavedDraft()).choiceLists.map(({ items }) => items.length)).toEqual([2, 3]);
});

test("a cascade is set up without an expression", async ({ site, designer, getSavedDraft }) => {
  await designer.addQuestion("Single choice", "Ward");
  await typeChoices(designer, ["Quay"]);

  await site.chooseOption("Filter 1 question", "Region");
  await expect(site.getText(/1 choice will not be offered/)).toBeVisible();
  await site.chooseOption("Choice 1 Region", "South");
  await typeChoices(designer, ["Mill"]);

  const { questions, choiceLists } = await getSavedDraft();
  expect(questions.find(({ name }) => name === "ward").choiceFilter).toBe("region = ${region}");
  expect(choiceLists.at(-1).items.map(({ properties }) => properties)).toEqual([
    { region: "s" },
    { region: "s" },
  ]);
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("pasted lines keep their commas and quotes", async ({ site, getSavedDraft }) => {
  await pasteChoices(site, `East, upper\n"Old" town, 5" pipe\n${MARKUP_TEXT}`);
  await expect(site.page.getByRole("cell", { name: MARKUP_TEXT })).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);

  await site.pressDialogButton("Import 3 choices");

  const labels = (await getSavedDraft()).choiceLists[0].items.map((choice) => choice.labels.en);
  expect(labels).toEqual(["North", "South", "East, upper", `"Old" town, 5" pipe`, MARKUP_TEXT]);
});

test("a spreadsheet's CSV becomes a translated cascade", async ({ site, designer, getSavedDraft }) => {
  await designer.addQuestion("Single choice", "Ward");

  await uploadChoices(
    site,
    "\uFEFFWards;;;\r\n;;;\r\nNAME;Label;label::Spanish (es);Area\r\nq;Quay;Muelle;North\r\n\r\nm;Mill;Molino;s\r\n",
  );
  await site.pressDialogButton("Import 2 choices");
  await site.chooseOption("Filter 1 question", "Region");

  const { questions, choiceLists } = await getSavedDraft();
  expect(questions.find(({ name }) => name === "ward").choiceFilter).toBe("area = ${region}");
  expect(choiceLists.at(-1).items).toEqual([
    { value: "q", labels: { en: "Quay", es: "Muelle" }, properties: { area: "n" } },
    { value: "m", labels: { en: "Mill", es: "Molino" }, properties: { area: "s" } },
  ]);
});

test("a column's role is corrected before replacing the list", async ({ site, getSavedDraft }) => {
  await pasteChoices(site, "North\tNorte\nEast\tEste");

  await site.chooseOption("Column 2", "Label in Spanish");
  await site.page.getByRole("radio", { name: "Replace the list" }).check();
  await site.pressDialogButton("Import 2 choices");

  expect((await getSavedDraft()).choiceLists[0].items).toEqual([
    { value: "n", labels: { en: "North", es: "Norte" } },
    { value: "east", labels: { en: "East", es: "Este" } },
  ]);
});

test("a file with a fault names its row and changes nothing", async ({ site, getSavedDraft }) => {
  await uploadChoices(site, "value,label\ne,East\ne,Estuary\n");

  await expect(site.getText("Row 3: “Estuary” repeats the stored value “e” of row 2.")).toBeVisible();
  await expect(site.getButton("Import 2 choices")).toBeDisabled();
  expect((await getSavedDraft()).choiceLists).toEqual([REGIONS]);
});

test("a list of 20,000 choices mounts only the rows in view", async ({ site, designer }) => {
  await uploadChoices(site, Array.from({ length: 20_000 }, (_item, index) => `Plot ${index + 1}`).join("\n"));
  await site.pressDialogButton("Import 20,000 choices");

  await site.page.getByRole("searchbox", { name: "Find a choice" }).fill("plot 15000");

  await expect(designer.getField("Choice 15002 label")).toHaveValue("Plot 15000");
  expect(await site.getButton(/^Delete choice/).count()).toBeLessThan(30);
});

test("a workbook that is chosen as CSV is refused with the way to save it", async ({ site, designer }) => {
  await designer.addQuestion("Single choice", "Packing");

  await uploadChoices(site, "PK\u0003\u0004\u0014\u0000");

  await expect(site.getText(/This is not a CSV file in UTF-8.*Save As/)).toBeVisible();
});

test("rows that were taken for a title are imported once headings are switched off", async ({
  site,
  designer,
}) => {
  await designer.addQuestion("Single choice", "Packing");

  await uploadChoices(site, "Box\n\nLabel\nTin\n");
  await expect(site.getText(/The table starts at row 3/)).toBeVisible();

  await site.page.getByLabel("The first row holds headings").uncheck();

  await expect(site.getButton("Import 3 choices")).toBeEnabled();
});

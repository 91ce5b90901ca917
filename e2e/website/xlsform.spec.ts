import { readFile, writeFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { DesignerDriver } from "../support/designer-driver";
import { MARKUP_TEXT, type WebsiteDriver } from "../support/website-driver";
import { test, TREE_SURVEY } from "./designer-fixtures";
import { captureDownload } from "./report-fixtures";
import { buildFile, buildTreeWorkbook, chooseFiles, dropFile } from "./xlsform-fixtures";

const SPECIES_ROW = ["select_one species", "species", "Species"];

async function openImport(site: WebsiteDriver) {
  await site.openPage("/surveys");
  await site.pressButton("Import XLSForm");
}

function getListItems({ page }: WebsiteDriver, name: string) {
  return page.getByRole("list", { name }).getByRole("listitem");
}

async function countSurveys({ page }: WebsiteDriver): Promise<number> {
  const reply = await page.request.get(`${process.env.SERVER_URL}/survey-overviews?timeZone=UTC`);
  return (await reply.json()).items.length;
}

test("imports a dropped workbook once its missing CSV file is added", async ({ site }) => {
  const designer = new DesignerDriver(site);
  await openImport(site);
  await dropFile(
    site,
    buildTreeWorkbook(SPECIES_ROW, [
      "calculate",
      "price",
      "",
      "pulldata('prices', 'price', 'name', ${species})",
    ]),
  );

  await chooseFiles(site, [buildFile("prices.csv", "name,price\noak,12\nelm,9\n")], "Add prices.csv");
  await site.getText("Ready to import").waitFor();
  expect(await site.listAccessibilityViolations()).toEqual([]);
  await site.pressDialogButton("Import");

  await expect.poll(() => designer.listRows()).toEqual(["Species", "price"]);
  await designer.openSettings();
  await expect(designer.editor.getByRole("group", { name: "Data tables" })).toContainText("2 rows");
});

test("a retry after a lost reply imports one survey", async ({ site, page }) => {
  await openImport(site);
  await chooseFiles(site, [buildTreeWorkbook(SPECIES_ROW)]);
  await site.dropNextReply(`${process.env.SERVER_URL}/surveys`);
  await site.pressDialogButton("Import");
  await site.getText("The survey was not saved").waitFor();

  await site.pressDialogButton("Import");

  await page.waitForURL(/design$/);
  expect(await countSurveys(site)).toBe(1);
});

test("lists errors as text and imports without the unsupported questions", async ({ site }) => {
  await openImport(site);

  await chooseFiles(site, [
    buildTreeWorkbook(SPECIES_ROW, ["geoshape", "crown", "Crown"], [MARKUP_TEXT, "bark", "Bark"]),
  ]);

  await expect(getListItems(site, "Errors")).toContainText([
    /Row 3 in survey.*geoshape/,
    /Row 4 in survey.*<img/,
  ]);
  expect(await site.listAccessibilityViolations()).toEqual([]);
  await site.pressDialogButton("Import without the 2 unsupported questions");
  await expect.poll(() => new DesignerDriver(site).listRows()).toEqual(["Species"]);
});

test("refuses a truncated workbook, and reads it again after it is corrected on disk", async ({
  site,
  page,
}, testInfo) => {
  const path = testInfo.outputPath("trees.xlsx");
  const { buffer } = buildTreeWorkbook(SPECIES_ROW);
  await writeFile(path, buffer.subarray(0, buffer.length / 2));
  await openImport(site);
  await chooseFiles(site, [path]);
  await expect(page.getByRole("alert")).toContainText(/damaged|incomplete/);

  await writeFile(path, buffer);
  await chooseFiles(site, [path]);

  await expect(site.getText("Ready to import")).toBeVisible();
});

test("creates one survey from a double click after a failed save", async ({ site, page }) => {
  await openImport(site);
  await chooseFiles(site, [buildTreeWorkbook(SPECIES_ROW)]);
  await page.route(`${process.env.SERVER_URL}/surveys`, (route) => route.abort(), { times: 1 });
  await site.pressDialogButton("Import");
  await expect(page.getByRole("alert")).toContainText("The survey was not saved");

  await site.getButton("Import").dblclick();

  await new DesignerDriver(site).waitUntilSaved();
  expect(await countSurveys(site)).toBe(1);
});

test("replaces the draft as one edit that keeps ids and can be undone", async ({ site, admin }) => {
  const designer = new DesignerDriver(site);
  const draft = { ...TREE_SURVEY, quickCaptureFieldId: "species" };
  const surveyId = await designer.createSurvey(draft);
  await site.openPage("/surveys");
  await site.chooseMenuItem("Actions for Trees", "Import next version");
  await chooseFiles(site, [buildTreeWorkbook(SPECIES_ROW, ["integer", "age", "Age"])]);
  await expect(getListItems(site, "Questions removed")).toHaveText(["size", "height", "girth", "remarks"]);
  expect(await site.listAccessibilityViolations()).toEqual([]);

  await site.pressDialogButton("Import");
  await expect
    .poll(() => admin.getDraft(surveyId))
    .toMatchObject({
      quickCaptureFieldId: "species",
      questions: [{ id: "species" }, { name: "age" }],
    });
  await site.pressButton("Undo");

  await expect.poll(() => admin.getDraft(surveyId)).toEqual(draft);
});

test("downloads a workbook that holds the draft's latest edit", async ({ site, designer }) => {
  await designer.setLabel("Kind of tree");

  const download = await captureDownload(site, () =>
    site.chooseMenuItem("More actions", "Download as XLSForm"),
  );

  await site.chooseMenuItem("More actions", "Import XLSForm");
  await chooseFiles(site, [buildFile(download.suggestedFilename(), await readFile(await download.path()))]);
  await expect(site.getText("The workbook has the same survey as the draft.")).toBeVisible();
});

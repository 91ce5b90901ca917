import type { Route } from "@playwright/test";
import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { DesignerDriver } from "../support/designer-driver";
import { buildFile, buildTreeWorkbook, buildWorkbook, chooseFiles } from "../website/xlsform-fixtures";
import { test } from "./website-fixtures";

const PRICES_CSV = buildFile("prices.csv", "name,price\nwell,12\ntap,9\n");
const SURVEY_ROWS = [
  ["type", "name", "label::English (en)", "label::العربية (ar)", "calculation", "relevant", "media::image"],
  ["start", "start"],
  ["select_one source", "source", "Water source", "مصدر المياه", "", "", "sources.png"],
  ["integer", "users", "Households that use it", "عدد الأسر"],
  ["calculate", "price", "", "", "pulldata('prices', 'price', 'name', ${source})"],
];
const FAULTY_ROWS = [
  ["geoshape", "catchment", "Catchment", "منطقة التجميع"],
  ["نص طويل", "remarks", "Remarks", "ملاحظات"],
  ["text", "fault", "What is broken?", "ما هو العطل؟", "", "${condition} = 'broken'"],
];

function buildWaterWorkbook(extraRows: string[][]) {
  const choices = [
    ["list_name", "name", "label::English (en)", "label::العربية (ar)"],
    ["source", "well", "Well", "بئر"],
    ["source", "tap", "Public tap", "صنبور عام"],
  ];
  const sheets = {
    survey: [...SURVEY_ROWS, ...extraRows],
    choices,
    settings: [["form_title"], ["Water points"]],
  };
  return buildWorkbook(sheets, "water-points.xlsx");
}

test("XLSForm as a new survey", async ({ site, page, captureScreen }) => {
  await site.openPage("/surveys");
  await site.pressButton("Import XLSForm");
  await captureScreen("xlsform-empty");

  await chooseFiles(site, [buildFile("water-points.xlsx", "PK"), buildFile("guide.pdf", "%PDF")]);
  await site.getText("The form could not be read").waitFor();
  await captureScreen("xlsform-refused");

  const heldRoute = new Promise<Route>(
    (resolve) => void page.route("**/xlsforms/convert", resolve, { times: 1 }),
  );
  await chooseFiles(site, [buildWaterWorkbook(FAULTY_ROWS)]);
  await site.getText("Reading the form…").waitFor();
  await captureScreen("xlsform-reading");
  await (await heldRoute).abort();
  await site.getButton("Try again").waitFor();
  await captureScreen("xlsform-offline");

  await site.pressButton("Try again");
  await site.getText("Has errors").waitFor();
  await captureScreen("xlsform-missing-file");
  await chooseFiles(site, [PRICES_CSV], "Add prices.csv");
  await site.getButton("Replace workbook").waitFor();
  await page.getByRole("list", { name: "Questions left out" }).scrollIntoViewIfNeeded();
  await captureScreen("xlsform-errors");

  await chooseFiles(site, [buildTreeWorkbook(["geoshape", "crown", "Crown"])]);
  await site.getText("There is no question that can be imported.").waitFor();
  await captureScreen("xlsform-nothing-left");

  await chooseFiles(site, [buildWaterWorkbook([])]);
  await site.getText("Ready to import").waitFor();
  await captureScreen("xlsform-ready");
  await page.route(`${process.env.SERVER_URL}/surveys`, (route) => route.abort(), { times: 1 });
  await site.pressDialogButton("Import");
  await site.getText("The survey was not saved").waitFor();
  await captureScreen("xlsform-not-saved");

  await site.pressDialogButton("Import");
  const designer = new DesignerDriver(site);
  await designer.waitUntilSaved();
  await page.reload();
  await designer.waitUntilSaved();
  await designer.selectQuestion("Water source");
  await captureScreen("xlsform-designer");
  await designer.openSettings();
  await designer.editor.getByRole("group", { name: "Data tables" }).scrollIntoViewIfNeeded();
  await captureScreen("xlsform-data-tables");
});

test("XLSForm as the next version", async ({ site, page, admin, captureScreen }) => {
  await new DesignerDriver(site).openSurvey(await admin.publishSurvey(ROAD_DEFECTS, {}));
  await site.pressButton("More actions");
  await captureScreen("xlsform-menu");
  await page.getByRole("menuitem", { name: "Import XLSForm" }).click();
  await captureScreen("xlsform-next-version-empty");

  await chooseFiles(site, [
    buildTreeWorkbook(["geopoint", "location", "Location"], ["integer", "age", "Age"]),
  ]);
  await page.getByRole("list", { name: "Questions removed" }).waitFor();
  await captureScreen("xlsform-next-version");
  await site.pressDialogButton("Cancel");

  await new DesignerDriver(site).openDialog("Versions");
  await page.route("**/xlsform?version=1", (route) => route.abort());
  await site.pressDialogButton("Download as XLSForm");
  await site.getText(/^The XLSForm was not downloaded/).waitFor();
  await captureScreen("xlsform-download-failed");
});

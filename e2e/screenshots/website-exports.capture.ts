import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { signInToDemoSurvey } from "../support/demo-survey";
import { test } from "./website-fixtures";

const EXPORT_TIMEOUT_MS = 120_000;

// These states pass too quickly, or too rarely, to be captured from a real export.
const UNFINISHED_STATES = [
  { format: "xlsx", status: "running", responseCount: 48_210, processedCount: 19_500 },
  { format: "geopackage", status: "failed", failure: "interrupted" },
];

test("Exports", async ({ visitor, page, captureScreen }) => {
  const surveyId = await signInToDemoSurvey(visitor, STREET_TREE_INVENTORY.title);
  await visitor.openPage(`/surveys/${surveyId}/responses`);
  await visitor.pressButton("Export");
  await page.getByRole("menuitem", { name: "Shapefile" }).hover();
  await captureScreen("export-menu");
  await page.getByRole("menuitem", { name: "Shapefile" }).click();
  await page.getByRole("radio", { name: "Labels" }).check();
  await visitor.chooseOption("Projection", /3857/);
  await captureScreen("export-options");

  const download = page.waitForEvent("download", { timeout: EXPORT_TIMEOUT_MS });
  await visitor.pressDialogButton("Export");
  await download;
  await page.getByRole("link", { name: "Download Shapefile" }).first().waitFor();
  await captureScreen("export-completed");

  const reply = await page.request.get(`${process.env.SERVER_URL}/surveys/${surveyId}/exports?kind=data`);
  // The newest export can be a running one of another variant, which shares the demo survey.
  const completed = (await reply.json()).items.find(({ status }) => status === "completed");
  const unfinished = UNFINISHED_STATES.map((state) => ({
    ...completed,
    sizeBytes: null,
    notices: [],
    ...state,
    id: state.format,
  }));
  await page.route("**/exports?kind=data", (route) =>
    route.fulfill({ json: { items: [...unfinished, completed] } }),
  );
  await page.reload();
  await visitor.chooseMenuItem("Export", "Recent exports");
  await visitor.getText("Try again").waitFor();
  await captureScreen("export-list");
});

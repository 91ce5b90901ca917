import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { WATER_POINT_INSPECTION } from "@/dev/demo/water-point-inspection";
import { signInToDemoSurvey } from "../support/demo-survey";
import { test } from "./website-fixtures";

async function openDemoOverview(visitor, title: string, filter = {}) {
  const surveyId = await signInToDemoSurvey(visitor, title);
  const search = new URLSearchParams({ filter: JSON.stringify(filter) });
  await visitor.openPage(`/surveys/${surveyId}/overview?${search}`);
}

test("Overview", async ({ visitor, page, captureScreen }) => {
  await openDemoOverview(visitor, STREET_TREE_INVENTORY.title, { period: { dayCount: 30 } });
  await visitor.getText(/^Average/).waitFor();
  await page.getByRole("region", { name: "Responses per day" }).hover();
  await captureScreen("overview");

  await visitor.pressButton(/^Show all \d+ questions/);
  await visitor.chooseMenuItem("Options for Tree pit width (m)", "Show as table");
  await visitor.getText("Answers by question").evaluate((title) => title.scrollIntoView());
  await captureScreen("overview-questions");
  await page.getByRole("article").last().scrollIntoViewIfNeeded();
  await captureScreen("overview-last-questions");

  await openDemoOverview(visitor, WATER_POINT_INSPECTION.title);
  await visitor.getText(/^Average/).waitFor();
  await captureScreen("overview-all-time");

  await openDemoOverview(visitor, WATER_POINT_INSPECTION.title, { search: "zeppelin" });
  await visitor.getText("No responses match").waitFor();
  await captureScreen("overview-no-match");
});

import { expect, type Page } from "@playwright/test";
import { test, TREE_SURVEY } from "./designer-fixtures";

function getPreview(page: Page) {
  return page.getByRole("region", { name: "Live preview" });
}

test("goes to the selected question and marks it", async ({ designer, page }) => {
  await designer.selectQuestion("Girth");

  await expect(getPreview(page).getByRole("textbox", { name: "Girth" })).toBeVisible();
  await expect(getPreview(page).getByText("Editing")).toBeVisible();
  expect(await designer.site.listAccessibilityViolations()).toEqual([]);
});

test("keeps a trial answer and the editor's focus while a label changes", async ({ designer, page }) => {
  await designer.selectQuestion("Height");
  await getPreview(page).getByRole("textbox", { name: "Height" }).fill("12");
  const labelField = designer.getField("Label in English");

  await labelField.fill("Height (m)");

  await expect(getPreview(page).getByRole("textbox", { name: "Height (m)" })).toHaveValue("12");
  await expect(labelField).toBeFocused();
});

test("says that skip logic hides the selected question", async ({ designer, page }) => {
  await designer.selectQuestion("Remarks");

  await expect(getPreview(page).getByText(/skip logic hides/)).toBeVisible();
});

test("selects a question that is clicked", async ({ designer, page }) => {
  await designer.selectQuestion("Height");
  await getPreview(page).getByRole("button", { name: "Next" }).click();

  await getPreview(page).getByRole("textbox", { name: "Girth" }).click();

  await expect(designer.getRow("Girth")).toHaveAttribute("aria-selected", "true");
});

test("Restart clears the trial answers", async ({ designer, page }) => {
  await designer.selectQuestion("Species");
  await getPreview(page).getByRole("radio", { name: "Oak" }).check();

  await designer.site.pressButton("Restart preview");

  await expect(getPreview(page).getByRole("radio", { name: "Oak" })).not.toBeChecked();
});

test("Submit validates and stores nothing", async ({ designer, page, admin, surveyId }) => {
  await designer.selectQuestion("Girth");

  await getPreview(page).getByRole("button", { name: "Submit" }).click();

  await expect(getPreview(page).getByText("These answers would be accepted")).toBeVisible();
  expect(await admin.listResponses(surveyId)).toEqual([]);
});

test("keeps the last working form while the survey has an error", async ({ designer, page }) => {
  await designer.selectQuestion("Height");

  await designer.setSkipLogic("${girth} >");

  await expect(getPreview(page).getByText(/last version that worked/)).toBeVisible();
  await expect(getPreview(page).getByRole("textbox", { name: "Height" })).toBeVisible();
});

test.describe("a survey with no question", () => {
  test.use({ definition: { ...TREE_SURVEY, questions: [] } });

  test("asks for one", async ({ designer }) => {
    await expect(
      getPreview(designer.site.page).getByText("Add a question, and you can try it here."),
    ).toBeVisible();
  });
});

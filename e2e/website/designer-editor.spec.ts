import { expect } from "@playwright/test";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { DesignerDriver } from "../support/designer-driver";
import { test, TREE_SURVEY } from "./designer-fixtures";

test("the name and its references follow the label", async ({ designer, getSavedDraft }) => {
  await designer.selectQuestion("Height");

  await designer.setLabel("Crown height (m)");

  await expect(designer.getField("Name")).toHaveValue("crown_height_m");
  expect((await getSavedDraft()).questions.at(-1).relevant).toBe("${crown_height_m} > 10");
});

test("a name typed by hand stops following the label", async ({ designer, getSavedDraft }) => {
  await designer.selectQuestion("Height");

  await designer.setName("h_m");
  await designer.setLabel("Crown height");

  expect((await getSavedDraft()).questions.at(-1).relevant).toBe("${h_m} > 10");
});

test("a name that is in use is refused", async ({ site, designer, getSavedDraft }) => {
  await designer.selectQuestion("Height");

  await designer.setName("girth");

  await expect(site.getText("Another question has this name.")).toBeVisible();
  expect(await getSavedDraft()).toEqual(TREE_SURVEY);
});

test("a published name stays, and the header counts the change", async ({ site, admin }) => {
  const designer = new DesignerDriver(site);
  await designer.openSurvey(await admin.publishSurvey(TREE_SURVEY, {}));
  await site.page.waitForLoadState("networkidle");

  await designer.setLabel("Kind of tree");

  await expect(site.getText("1 change since version 1")).toBeVisible();
  await expect(designer.getField("Name")).toHaveValue("species");
});

test("a missing translation is marked until it is typed", async ({ designer }) => {
  await designer.selectQuestion("Height");
  const mark = designer.editor.getByText("Not translated. Spanish readers will see the English text.");
  await expect(mark).toBeVisible();

  await designer.setLabel("Altura", "Spanish");

  await expect(mark).toBeHidden();
});

test("hints, messages and options are saved", async ({ site, page, designer, getSavedDraft }) => {
  await designer.selectQuestion("Remarks");

  await site.pressButton("Add hint");
  await page.keyboard.type("Be brief");
  await designer.setRequired();
  await designer.getField("Message if the answer is missing in English").fill("Say why");
  await designer.setConstraint("string-length(.) < 99");
  await designer.getField("Message if the answer is not valid in English").fill("Too long");
  await designer.getField("Default answer").fill("None");
  await page.getByRole("checkbox", { name: "Allow several lines" }).check();
  await page.getByRole("checkbox", { name: "Read-only" }).check();

  expect((await getSavedDraft()).questions.at(-1)).toMatchObject({
    hints: { en: "Be brief" },
    required: true,
    requiredMsg: { en: "Say why" },
    constraint: "string-length(.) < 99",
    constraintMsg: { en: "Too long" },
    defaultValue: "'None'",
    appearance: "multiline",
    readOnly: true,
  });
});

test("a calculation on an input question takes a trigger", async ({ site, designer, getSavedDraft }) => {
  await designer.selectQuestion("Girth");

  await site.pressButton("Add calculation");
  await expect(designer.getField("Calculation")).toBeFocused();
  await designer.setCalculation("${height} div 10");
  await designer.getField("Calculate only when this answer changes").fill("${height}");

  expect((await getSavedDraft()).questions[3]).toMatchObject({
    calculation: "${height} div 10",
    trigger: "${height}",
  });
});

test("a choice that becomes a slider loses its list and gains a scale", async ({
  site,
  designer,
  getSavedDraft,
}) => {
  await site.chooseOption("Type", "Slider or rating");
  await designer.getField("From").selectText();
  await designer.getField("From").pressSequentially("-1");
  await designer.getField("In steps of").selectText();
  await designer.getField("In steps of").pressSequentially("0.05");

  const { questions, choiceLists } = await getSavedDraft();
  expect(questions[0]).toMatchObject({ type: "range", range: { start: -1, end: 10, step: 0.05 } });
  expect(choiceLists).toEqual([]);
});

test("a group that becomes a repeat takes a row count", async ({ site, designer, getSavedDraft }) => {
  await designer.selectQuestion("Size");

  await site.chooseOption("Type", "Repeat");
  await designer.getField("Number of rows").fill("3");

  expect((await getSavedDraft()).questions.slice(1, 3)).toMatchObject([
    { type: "repeat", repeatCount: "3" },
    { parentRepeatId: "size" },
  ]);
});

test("the survey's settings are saved", async ({ site, designer, getSavedDraft }) => {
  await designer.openSettings();

  await site.fillField("Survey title", "Park trees");
  await designer.getField("Response title").fill("${species}");
  await site.chooseOption("Quick-capture question", "Species");

  await expect(site.page.getByRole("heading", { name: "Park trees", level: 1 })).toBeVisible();
  expect(await getSavedDraft()).toMatchObject({
    title: "Park trees",
    responseTitle: "${species}",
    quickCaptureFieldId: "species",
  });
});

test("one undo removes a typed phrase and returns to its question", async ({ page, designer }) => {
  await designer.selectQuestion("Girth");
  await designer.getField("Label in English").press("End");
  await page.keyboard.type(" at chest");
  await designer.selectQuestion("Species");

  await page.keyboard.press("ControlOrMeta+z");
  await expect(designer.getField("Label in English")).toHaveValue("Girth");
  await page.keyboard.press("ControlOrMeta+Shift+z");

  await expect(designer.getField("Label in English")).toHaveValue("Girth at chest");
});

test("a publishing problem leads to its field", async ({ site, page, designer }) => {
  await designer.selectQuestion("Remarks");
  await designer.setSkipLogic("${width} > 1");
  await designer.selectQuestion("Species");

  await site.pressButton("1 problem");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Remarks/ })
    .click();

  await expect(designer.getField("Show only when")).toBeFocused();
});

test("the preview shows the label that is being typed", async ({ page, designer }) => {
  await designer.selectQuestion("Girth");

  await designer.setLabel("Trunk girth");

  await expect(page.getByRole("region", { name: "Live preview" }).getByText("Trunk girth")).toBeVisible();
});

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in ${colorScheme}`, () => {
    test.use({ colorScheme, definition: STREET_TREE_INVENTORY });

    test("the editors have no accessibility violations", async ({ site, designer }) => {
      const violations = [];
      for (const label of ["What species is the tree?", "Tree pit area (m²)", "Measure each stem"]) {
        await designer.selectQuestion(label);
        violations.push(...(await site.listAccessibilityViolations()));
      }
      await designer.openSettings();
      violations.push(...(await site.listAccessibilityViolations()));

      expect(violations).toEqual([]);
    });
  });
}

test("a problem does not move the panes", async ({ site, admin }) => {
  const designer = new DesignerDriver(site);
  await designer.openSurvey(
    await admin.publishSurvey({ ...TREE_SURVEY, title: "Street tree inventory" }, {}),
  );
  await designer.selectQuestion("Girth");
  const expectedBox = await designer.editor.boundingBox();

  await designer.setConstraint("${unknown} > 1");
  await site.getButton("1 problem").waitFor();

  expect(await designer.editor.boundingBox()).toEqual(expectedBox);
});

test("a blocking note takes its own message", async ({ site, designer, getSavedDraft }) => {
  await designer.addQuestion("Note", "The girth is larger than the height.");
  await site.page.getByRole("checkbox", { name: "Block the form" }).check();

  await designer.getField("Message above the note in English").fill("Measure again.");

  expect((await getSavedDraft()).questions[1]).toMatchObject({
    blocking: true,
    constraintMsg: { en: "Measure again." },
  });
});

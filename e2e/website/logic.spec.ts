import { expect } from "@playwright/test";
import { buildChoiceList, buildDefinition } from "@/dev/demo/survey-builder";
import { DesignerDriver } from "../support/designer-driver";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as baseTest } from "./fixtures";

const QUESTIONS = [
  { name: "condition", type: "select_one", labels: { en: "Condition" }, choiceListId: "conditions" },
  { name: "dbh", type: "decimal", labels: { en: "Trunk girth" } },
  { name: "planted", type: "date", labels: { en: "Planted" } },
  { name: "markup", type: "text", labels: { en: MARKUP_TEXT } },
];
const CONDITIONS = buildChoiceList("conditions", {
  good: { en: "Good" },
  fair: { en: "Fair" },
  poor: { en: MARKUP_TEXT },
});

const test = baseTest.extend<{ openQuestion: (fields?: object) => Promise<() => Promise<object>> }>({
  /** Selects a last question that has `fields`. Resolves to a function that reads it from the stored draft. */
  openQuestion: async ({ site, admin }, provide) => {
    await provide(async (fields) => {
      const questions = [
        ...QUESTIONS,
        { name: "target", type: "decimal", labels: { en: "Target" }, ...fields },
      ];
      const surveyId = await admin.publishSurvey(
        buildDefinition({ questions, choiceLists: [CONDITIONS] }),
        {},
      );
      const designer = new DesignerDriver(site);
      await designer.openSurvey(surveyId);
      await designer.selectQuestion("Target");
      return async () => {
        await designer.waitUntilSaved();
        return (await admin.getDraft(surveyId)).questions.at(-1);
      };
    });
  },
});

function getSection(site, title: string) {
  return site.page.getByRole("group", { name: title, exact: true });
}

function addRule(site, title: string) {
  return getSection(site, title).getByRole("button", { name: "Add rule" }).click();
}

function switchMode(site, title: string, mode: string) {
  return getSection(site, title).getByText(mode, { exact: true }).click();
}

test("skip logic is built from rules, with labels shown as text", async ({ site, openQuestion }) => {
  const readQuestion = await openQuestion();

  await addRule(site, "Show only when");
  await site.chooseOption("Rule 1 question", "Condition");
  await site.chooseOption("Rule 1 value", MARKUP_TEXT);
  await addRule(site, "Show only when");
  await site.chooseOption("Rule 2 question", MARKUP_TEXT);
  await site.chooseOption("Rule 2 comparison", "contains");
  await site.fillField("Rule 2 value", "O'Neil");
  await site.chooseMenuItem("Rules are joined by and", /^or/);

  const relevant = "${condition} = 'poor' or contains(${markup}, \"O'Neil\")";
  await expect(getSection(site, "Show only when").getByRole("code")).toHaveText(relevant);
  await expect(site.page.getByRole("combobox", { name: "Rule 1 value" })).toHaveValue(MARKUP_TEXT);
  expect(await readQuestion()).toMatchObject({ relevant });
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("a constraint takes a negative decimal comma and another answer", async ({ site, openQuestion }) => {
  const readQuestion = await openQuestion();

  await addRule(site, "Accept only when");
  await site.page.getByRole("textbox", { name: "Rule 1 value" }).pressSequentially("-2,5");
  await addRule(site, "Accept only when");
  await site.chooseOption("Rule 2 comparison", "is less than");
  await site.getButton("Compare with another answer").last().click();
  await site.page.getByRole("combobox", { name: "Rule 2 value" }).fill("girth");
  await site.page.keyboard.press("Enter");

  expect(await readQuestion()).toMatchObject({ constraint: ". >= -2.5 and . < ${dbh}" });
});

test("an unfinished rule and a switch of mode leave the expression as written", async ({
  site,
  openQuestion,
}) => {
  const relevant = '(${condition}=="fair")';
  const readQuestion = await openQuestion({ relevant });
  await expect(site.page.getByRole("combobox", { name: "Rule 1 value" })).toHaveValue("Fair");

  await addRule(site, "Show only when");
  await site.chooseOption("Rule 2 question", "Planted");
  await expect(site.getText("This rule has no effect until it has a value.")).toBeVisible();
  await switchMode(site, "Show only when", "Expression");

  await expect(site.page.getByRole("textbox", { name: "Show only when" })).toHaveText(relevant);
  expect(await readQuestion()).toMatchObject({ relevant });
});

test("an expression that rules cannot hold opens as text and is kept", async ({ site, openQuestion }) => {
  const relevant = "${dbh} * 2 > 10";
  const readQuestion = await openQuestion({ relevant });
  await expect(site.page.getByRole("textbox", { name: "Show only when" })).toHaveText(relevant);

  await switchMode(site, "Show only when", "Rules");

  await expect(site.getText(/cannot be shown as rules/)).toBeVisible();
  expect(await readQuestion()).toMatchObject({ relevant });
});

test("undo restores a rule's earlier value", async ({ site, openQuestion }) => {
  await openQuestion({ relevant: "${condition} = 'fair'" });
  await site.chooseOption("Rule 1 value", "Good");

  await site.page.keyboard.press("Control+z");

  await expect(site.page.getByRole("combobox", { name: "Rule 1 value" })).toHaveValue("Fair");
});

test("a calculation is written with completion and the question list", async ({ site, openQuestion }) => {
  const readQuestion = await openQuestion({ type: "calculate", calculation: "1" });
  const field = site.page.getByRole("textbox", { name: "Calculation", exact: true });
  await field.clear();

  await field.pressSequentially("roun");
  await site.page.getByRole("option", { name: /^round/ }).click();
  await site.page.keyboard.type("girth");
  await site.page.getByRole("option", { name: /Trunk girth/ }).click();
  await site.page.keyboard.type(" * ");
  await site.pressButton("Insert question in Calculation");
  await site.page.getByRole("option", { name: MARKUP_TEXT }).click();
  await site.page.keyboard.type(", 1");

  await expect(site.getText("No errors")).toBeVisible();
  expect(await readQuestion()).toMatchObject({ calculation: "round(${dbh} * ${markup}, 1)" });
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("a mistake is underlined and explained", async ({ site, openQuestion }) => {
  await openQuestion({ type: "calculate", calculation: "1" });
  const field = site.page.getByRole("textbox", { name: "Calculation", exact: true });

  await field.fill("2 * ${hieght} + 1");

  await expect(field).toHaveAccessibleDescription("No question is named “hieght”.");
  await expect(field.locator("[class*=invalid]")).toHaveText("${hieght}");
  await expect(site.getText("No errors")).toBeHidden();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("the expression field follows the page's undo and lets Tab leave", async ({ site, openQuestion }) => {
  await openQuestion({ type: "calculate", calculation: "1" });
  const field = site.page.getByRole("textbox", { name: "Calculation", exact: true });
  await field.press("End");
  await site.page.keyboard.type(" + 2");
  await expect(field).toHaveText("1 + 2");

  await field.press("Control+z");
  await field.press("Tab");

  await expect(field).toHaveText("1");
  await expect(site.getButton("Insert question in Calculation")).toBeFocused();
});

test("a default is typed as a plain value", async ({ site, openQuestion }) => {
  const readQuestion = await openQuestion({ type: "text" });

  await site.fillField("Default answer", "St Mary's");

  expect(await readQuestion()).toMatchObject({ defaultValue: `"St Mary's"` });
});

test("a date's default is today", async ({ site, openQuestion }) => {
  const readQuestion = await openQuestion({ type: "date" });

  await site.page.getByRole("checkbox", { name: /^Today/ }).check();

  expect(await readQuestion()).toMatchObject({ defaultValue: "today()" });
});

test("a multiple choice's default is chosen by label", async ({ site, openQuestion }) => {
  const readQuestion = await openQuestion({ type: "select_multiple", choiceListId: "conditions" });

  await site.chooseOption("Default answer", "Good");
  await site.page.getByRole("option", { name: "Fair" }).click();

  expect(await readQuestion()).toMatchObject({ defaultValue: "'good fair'" });
});

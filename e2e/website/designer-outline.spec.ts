import { expect } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { MARKUP_TEXT } from "../support/website-driver";
import { test } from "./designer-fixtures";

test.describe("an empty survey", () => {
  test.use({ definition: buildDefinition({ questions: [] }) });

  test("is built with a page and a repeat, and published", async ({
    site,
    page,
    designer,
    getSavedDraft,
  }) => {
    expect(await site.listAccessibilityViolations()).toEqual([]);
    await site.pressButton("Whole number");
    await expect(designer.getField("Label in English")).toBeFocused();
    await page.keyboard.type("Tree count");
    await designer.addContainer("repeat", "Trees");
    await designer.addContainer("page", "Summary");
    await designer.addQuestion("Calculation", "Total");
    await designer.setCalculation("${tree_count} * 2");
    await designer.selectQuestion("Trees");
    await designer.addQuestion("Photo", "Crown");
    await designer.setSkipLogic("${tree_count} > 0");
    await designer.addQuestion("Note", "Nearly done", { isOutside: true });

    await site.pressButton("Publish version 1");
    await site.pressDialogButton("Publish");

    await expect(site.getText("Version 1 is published")).toBeVisible();
    const { questions } = await getSavedDraft();
    expect(questions).toMatchObject([
      { name: "tree_count", type: "integer", order: 1 },
      { name: "trees", type: "repeat", order: 2 },
      { name: "crown", parentRepeatId: questions[1].id, relevant: "${tree_count} > 0" },
      { name: "nearly_done", order: 3 },
      { name: "summary", type: "group", appearance: "field-list", order: 4 },
      { name: "total", parentGroupId: questions[4].id, calculation: "${tree_count} * 2" },
    ]);
  });
});

test("dragging a question onto a group moves it inside", async ({ designer, getSavedDraft }) => {
  await designer.dragRow("Remarks", "Size");

  await expect
    .poll(() => designer.listRows())
    .toEqual(["Species", "Size", "  Height", "  Girth", "  Remarks"]);
  expect((await getSavedDraft()).questions.at(-1)).toMatchObject({ parentGroupId: "size", order: 3 });
});

test("dragging a group moves its questions with it", async ({ designer }) => {
  await designer.dragRow("Size", "Species", { offsetY: -12 });

  await expect.poll(() => designer.listRows()).toEqual(["Size", "  Height", "  Girth", "Species", "Remarks"]);
});

test("the keyboard moves a question into a group and announces its position", async ({ page, designer }) => {
  for (const key of ["End", "Alt+ArrowRight", "Alt+ArrowUp"]) await designer.outline.press(key);

  await expect
    .poll(() => designer.listRows())
    .toEqual(["Species", "Size", "  Height", "  Remarks", "  Girth"]);
  await expect(page.locator("[aria-live]", { hasText: "Moved to position 2 of 3 in Size." })).toBeAttached();
});

test("collapsing a group hides its questions", async ({ designer }) => {
  await designer.getRow("Size").getByTitle("Collapse").click();

  await expect.poll(() => designer.listRows()).toEqual(["Species", "Size", "Remarks"]);
});

test("search lists the matches inside their groups", async ({ site, designer }) => {
  await site.pressButton("Search questions");
  await site.fillField("Search questions", "gir");

  await expect.poll(() => designer.listRows()).toEqual(["Size", "  Girth"]);
});

test("duplicating a group copies its questions under new names", async ({
  site,
  designer,
  getSavedDraft,
}) => {
  await designer.selectQuestion("Size");

  await site.pressButton("Duplicate group");

  const names = (await getSavedDraft()).questions.map(({ name }) => name);
  expect(names).toEqual(["species", "size", "height", "girth", "size_2", "height_2", "girth_2", "remarks"]);
});

test("deleting names what still refers to the question, and can be undone", async ({ site, designer }) => {
  await designer.selectQuestion("Height");

  await site.pressButton("Delete question");
  await expect(site.getText("“Height” was deleted. It is still used by “Remarks”.")).toBeVisible();
  await expect(designer.getRow("Remarks")).toHaveAccessibleDescription(/has a problem/);
  await site.pressButton("Undo delete");

  await expect(designer.getRow("Height")).toHaveAttribute("aria-selected", "true");
});

test("markup in a label is shown as text", async ({ site, designer }) => {
  await designer.selectQuestion("Height");

  await designer.setLabel(MARKUP_TEXT);
  await expect(designer.getRow(MARKUP_TEXT)).toContainText(MARKUP_TEXT);
  await expect(designer.editor.getByRole("heading", { name: MARKUP_TEXT })).toBeVisible();
  await site.pressButton("Delete question");

  await expect(site.page.getByText(`“${MARKUP_TEXT}” was deleted.`)).toBeVisible();
});

test("the type menu has no accessibility violations", async ({ site, designer }) => {
  await designer.selectQuestion("Height");

  await site.pressButton("Add question");

  await expect(site.getButton("Barcode")).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test.describe("a 360 px window", () => {
  test.use({ viewport: { width: 360, height: 740 } });

  test("adds a question without scrolling sideways", async ({ page, designer, getSavedDraft }) => {
    await designer.addQuestion("Signature", "Inspector");

    expect((await getSavedDraft()).questions[1]).toMatchObject({ name: "inspector", type: "signature" });
    expect(await page.getByRole("main").evaluate((main) => main.scrollWidth)).toBe(360);
  });
});

test.describe("1,000 questions", () => {
  const questions = Array.from({ length: 1000 }, (_, index) => ({
    name: `q${index}`,
    type: "text",
    labels: { en: `Question ${index}` },
  }));
  test.use({ definition: buildDefinition({ questions }) });

  test("mounts only the rows in view and reaches the last", async ({ designer }) => {
    await designer.outline.press("End");

    await expect(designer.getRow("Question 999")).toBeInViewport();
    expect((await designer.listRows()).length).toBeLessThan(60);
  });

  test("a drag scrolls the list and drops beyond the first screen", async ({
    page,
    designer,
    getSavedDraft,
  }) => {
    const { x, y, height } = await designer.outline.boundingBox();
    await designer.getRow("Question 0").hover();
    await page.mouse.down();
    await page.mouse.move(x + 100, y + height - 5, { steps: 5 });
    await expect.poll(() => designer.outline.evaluate((tree) => tree.scrollTop)).toBeGreaterThan(height);
    await page.mouse.move(x + 100, y + height / 2, { steps: 5 });
    await page.mouse.up();

    await expect(designer.getRow("Question 0")).toBeInViewport();
    await expect
      .poll(async () => (await getSavedDraft()).questions.findIndex(({ name }) => name === "q0"))
      .toBeGreaterThan(20);
  });
});

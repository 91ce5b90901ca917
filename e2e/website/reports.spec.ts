import { expect } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { submitAnswers } from "../support/responses";
import { test as baseTest } from "./fixtures";
import { captureDownload, chooseTemplateFile, readParagraphs, uploadTemplate } from "./report-fixtures";
import { buildQuestion } from "./web-form-surveys";

// The first upload starts a worker process.
const UPLOAD_TIMEOUT = { timeout: 60_000 };
const DEFINITION = buildDefinition({
  choiceLists: [],
  questions: [buildQuestion("tag", "text", "Tree tag")],
});

const test = baseTest.extend<{ survey: { path: string; responseIds: string[] } }>({
  survey: async ({ admin }, provide) => {
    const surveyId = await admin.publishSurvey(DEFINITION, {});
    const responseIds = [];
    for (const tag of ["بلوط", "elm"]) responseIds.push(await submitAnswers(admin, surveyId, { tag }));
    await provide({ path: `/surveys/${surveyId}`, responseIds });
  },
});

test("fills an uploaded template with the matching response", async ({ site, survey }) => {
  await site.openPage(`${survey.path}/reports?filter=${JSON.stringify({ search: "elm" })}`);
  await uploadTemplate(site, "Tree {tag}");
  await expect(site.getText("“Site notice” is ready to use.")).toBeVisible(UPLOAD_TIMEOUT);
  await expect(site.getText("1 matching response")).toBeVisible();

  const download = await captureDownload(site, () => site.pressButton("Create reports"));

  expect(await readParagraphs(download)).toEqual(["Tree elm"]);
  await expect(site.page.getByRole("link", { name: "Download Site notice" })).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("reports on the rows that were selected in the table", async ({ site, page, survey }) => {
  await site.openPage(`${survey.path}/responses`);
  await page.getByRole("checkbox", { name: "Select elm" }).check();
  await page.getByRole("link", { name: "Create reports" }).click();
  await site.getText("1 matching response").waitFor();

  const download = await captureDownload(site, () => site.pressButton("Create reports"));

  expect(await readParagraphs(download)).toContain("elm");
});

test("reports on every response once the selection is removed", async ({ site, page, survey }) => {
  await site.openPage(`${survey.path}/responses`);
  await page.getByRole("checkbox", { name: "Select elm" }).check();
  await page.getByRole("link", { name: "Create reports" }).click();

  await site.pressButton(/^Remove filter/);

  await expect(site.getText("2 responses")).toBeVisible();
});

test("lists every issue of a template with a suggestion", async ({ site, survey }) => {
  await site.openPage(`${survey.path}/reports`);

  await uploadTemplate(site, "{tga}", "{#if tag}");

  await expect(
    site.page.getByRole("list", { name: "Placeholders to correct" }).getByRole("listitem"),
  ).toHaveText([/^\{#if tag\}.*Add \{\/if\}/, /^\{tga\}.*Did you mean \{tag\}\?/], UPLOAD_TIMEOUT);
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("scrolls a template's issues into view in a short window", async ({ site, page, survey }) => {
  await page.setViewportSize({ width: 800, height: 400 });
  await site.openPage(`${survey.path}/reports`);

  await uploadTemplate(site, "{tga}");

  await expect(site.getText("1 placeholder to correct")).toBeInViewport(UPLOAD_TIMEOUT);
});

test("says that a PDF is not a template", async ({ site, survey }) => {
  await site.openPage(`${survey.path}/reports`);
  await site.pressButton("Upload template");

  await chooseTemplateFile(site, "notice.docx", Buffer.from("%PDF-1.7\n"));
  await site.pressDialogButton("Upload");

  await expect(site.getText(/^This is a PDF/)).toBeVisible(UPLOAD_TIMEOUT);
});

test("copies a placeholder that is found by its label", async ({ site, page, context, survey }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await site.openPage(`${survey.path}/reports`);

  await page.getByRole("searchbox", { name: "Search placeholders" }).fill("tree");
  await site.pressButton(/^Copy \{/);

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("{tag}");
});

test("downloads the open response's report under its title", async ({ site, survey }) => {
  await site.openPage(`${survey.path}/responses?response=${survey.responseIds[0]}`);

  const download = await captureDownload(site, () => site.pressButton("Create report"));

  expect(download.suggestedFilename()).toMatch(/^بلوط \d{4}-\d\d-\d\d\.docx$/);
  expect(await readParagraphs(download)).toEqual(expect.arrayContaining(["Tree tag", "بلوط"]));
});

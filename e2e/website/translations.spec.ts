import { expect } from "@playwright/test";
import { BILINGUAL_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as baseTest } from "./fixtures";

const test = baseTest.extend<{ openLanguages: (outline: object) => Promise<() => Promise<object>> }>({
  /** Resolves to a function that reads the stored draft. */
  openLanguages: async ({ site, admin, publishSurvey }, provide) => {
    await provide(async (outline) => {
      const surveyId = await publishSurvey(outline);
      await site.openPage(`/surveys/${surveyId}/design`);
      await site.pressButton("Languages");
      return () => admin.getDraft(surveyId);
    });
  },
});

test("a language is added and translated side by side", async ({ site, openLanguages }) => {
  const readDraft = await openLanguages(TWO_PAGE_SURVEY);
  await site.chooseOption("Add a language", /^Spanish/);
  await expect(site.getText("2 missing")).toBeVisible();

  await site.fillField("Spanish: site_name, label", MARKUP_TEXT);

  await expect(site.getText("1 missing")).toBeVisible();
  await expect.poll(readDraft).toMatchObject({
    languages: ["en", "es"],
    questions: [{ labels: { en: "Site name", es: MARKUP_TEXT } }, { labels: { en: "Remarks" } }],
  });
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("a missing text stays listed while it is typed", async ({ site, page, openLanguages }) => {
  await openLanguages(BILINGUAL_SURVEY);
  await page.getByRole("checkbox", { name: "Only what is missing" }).check();

  await page.getByRole("textbox", { name: /^Spanish: / }).pressSequentially("Notas");

  await expect(page.getByRole("textbox", { name: /^Spanish: / })).toHaveValue("Notas");
});

test("a new default language takes its missing texts from the previous one", async ({
  site,
  openLanguages,
}) => {
  const readDraft = await openLanguages(BILINGUAL_SURVEY);

  await site.chooseMenuItem("Actions for Spanish", "Make default");
  await site.pressButton("Make it the default");

  await expect.poll(readDraft).toMatchObject({
    defaultLang: "es",
    questions: [{}, { labels: { es: "Nombre del sitio" } }, { labels: { es: "Remarks" } }],
  });
});

test("confirming a removal keeps a change that arrived while the question was open", async ({
  site,
  page,
  admin,
  openLanguages,
}) => {
  const readDraft = await openLanguages(BILINGUAL_SURVEY);
  await site.chooseMenuItem("Actions for Spanish", "Remove");
  const [{ id }] = await admin.listSurveys();
  await admin.saveDraft(id, { ...(await readDraft()), title: "Renamed elsewhere" });
  await page.evaluate(() => window.dispatchEvent(new Event("visibilitychange")));
  await site.getText(/also changed elsewhere/).waitFor();

  await site.pressButton("Remove language");

  await expect.poll(readDraft).toMatchObject({ title: "Renamed elsewhere", languages: ["en"] });
});

test("a language can be removed", async ({ site, openLanguages }) => {
  const readDraft = await openLanguages(BILINGUAL_SURVEY);

  await site.chooseMenuItem("Actions for Spanish", "Remove");
  await site.pressButton("Remove language");

  await expect.poll(readDraft).toMatchObject({ languages: ["en"] });
});

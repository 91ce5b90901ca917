import { randomUUID } from "node:crypto";
import { test as baseTest, expect } from "@playwright/test";
import { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN, DEMO_FIELD_WORKER } from "@/dev/demo/logins";
import { buildDefinition, type SurveyOutline } from "@/dev/demo/survey-builder";
import { AppDriver } from "./app-driver";
import { collectPageErrors } from "./page-errors";

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

interface Fixtures {
  app: AppDriver;
  admin: AdminClient;
  /** A new member for each test, so that tests share no data. */
  member: { id: string; email: string; password: string };
  /** Publishes a survey with the organization's first web map for `member`. This and the next two resolve to its id. */
  publishSurvey: (outline: SurveyOutline) => Promise<string>;
  /** Also signs in and opens the survey. */
  openSurveyHome: (outline: SurveyOutline) => Promise<string>;
  /** Also starts a response. */
  openNewResponse: (outline: SurveyOutline) => Promise<string>;
}

export const test = baseTest.extend<Fixtures, { bundledPreview: undefined }>({
  // Metro bundles on the first request, which would otherwise count against the first test's timeout.
  bundledPreview: [
    async ({ browser }, provide) => {
      const page = await browser.newPage();
      page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);
      await page.goto(process.env.PREVIEW_URL);
      await page.getByRole("button").first().waitFor();
      await page.close();
      await provide(undefined);
    },
    { scope: "worker", timeout: FIRST_BUNDLE_TIMEOUT_MS },
  ],
  // Naming `bundledPreview` runs it first.
  app: async ({ page, locale, bundledPreview }, provide) => {
    const pageErrors = collectPageErrors(page);
    await provide(new AppDriver(page, locale));
    expect(pageErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  admin: async ({}, provide) => {
    await provide(await AdminClient.signIn(process.env.SERVER_URL, DEMO_ADMIN));
  },
  member: async ({ admin }, provide) => {
    const login = { ...DEMO_FIELD_WORKER, email: `worker.${randomUUID().slice(0, 6)}@alderbay.example` };
    const { id } = await admin.createMember(login);
    await provide({ ...login, id });
  },
  publishSurvey: async ({ admin, member }, provide) => {
    await provide(async (outline) => {
      const surveyId = await admin.publishSurvey(buildDefinition(outline), { userIds: [member.id] });
      const [demoMap] = await admin.listWebMaps();
      await admin.updateSurvey(surveyId, { webMapId: demoMap?.id });
      return surveyId;
    });
  },
  openSurveyHome: async ({ app, member, publishSurvey }, provide) => {
    await provide(async (outline) => {
      const surveyId = await publishSurvey(outline);
      await app.signIn(member);
      await app.openSurvey(buildDefinition(outline).title);
      return surveyId;
    });
  },
  openNewResponse: async ({ app, openSurveyHome }, provide) => {
    await provide(async (outline) => {
      const surveyId = await openSurveyHome(outline);
      await app.startResponse();
      return surveyId;
    });
  },
});

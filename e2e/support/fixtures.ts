import { randomUUID } from "node:crypto";
import { test as baseTest, expect } from "@playwright/test";
import { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN, DEMO_FIELD_WORKER } from "@/dev/demo/logins";
import { buildDefinition, type SurveyOutline } from "@/dev/demo/survey-builder";
import { AppDriver } from "./app-driver";

interface Fixtures {
  app: AppDriver;
  admin: AdminClient;
  /** A new member for each test, so that tests share no data. */
  member: { id: string; email: string; password: string };
  /** Publishes a survey for `member`, signs in and starts a response. Resolves to the survey's id. */
  openNewResponse: (outline: SurveyOutline) => Promise<string>;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page, locale }, provide) => {
    const pageErrors: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    page.on("console", (message) => {
      const isRequestLog = message.text().startsWith("Failed to load resource");
      if (message.type() === "error" && !isRequestLog) pageErrors.push(message.text());
    });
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
  openNewResponse: async ({ app, admin, member }, provide) => {
    await provide(async (outline) => {
      const definition = buildDefinition(outline);
      const surveyId = await admin.publishSurvey(definition, { userIds: [member.id] });
      await app.signIn(member);
      await app.openSurvey(definition.title);
      await app.startResponse();
      return surveyId;
    });
  },
});

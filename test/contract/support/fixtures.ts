import { randomUUID } from "node:crypto";
import { test as baseTest, expect, inject } from "vitest";
import type { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN, DEMO_FIELD_WORKER } from "@/dev/demo/logins";
import type { Schemas } from "@/dev/fake-server/messages";
import {
  buildPhotoSubmission,
  buildReceipt,
  buildSubmission,
  DEFINITION,
  PHOTO_CONTENT,
  SITE_PHOTO,
  TREE_PHOTO,
} from "./factories";
import { PhoneClient } from "./phone-client";
import { startFakeServer } from "./start-fake-server";
import { startRealServer } from "./start-real-server";

interface Fixtures {
  server: { baseUrl: string; admin: Partial<AdminClient>; addDemoMap: () => Promise<string> };
  /** Arranges a test's data. Only the phone clients' requests are under test. */
  admin: Partial<AdminClient>;
  anonymousPhone: PhoneClient;
  adminPhone: PhoneClient;
  /** A new member's for each test, so that tests share no data. */
  phone: PhoneClient;
  /** Another new member's. */
  colleaguePhone: PhoneClient;
  /** A survey that is shared with `phone`'s user alone. */
  surveyId: string;
  /** Makes the survey public. */
  publicCode: string;
  /** The demo web map, which is added once, with the demo addresses. */
  webMapId: string;
  /** Gives the survey the demo web map, and is that map as `phone` receives it. */
  surveyMap: Schemas["SurveyMap"];
  /** A complete response that `phone` has sent. */
  storedSubmission: Schemas["ResponseSubmission"];
  /** A response that `phone` has sent: `TREE_PHOTO` has arrived and `SITE_PHOTO` is missing. */
  photoSubmission: Schemas["ResponseSubmission"];
  /** Sends a submission with `publicCode` and no token. */
  submitAnonymously: (submission: Schemas["ResponseSubmission"]) => Promise<unknown>;
}

async function signInNewMember({ baseUrl, admin }: Fixtures["server"]) {
  const login = { ...DEMO_FIELD_WORKER, email: `${randomUUID()}@alderbay.example` };
  await admin.createMember(login);
  return PhoneClient.signIn(baseUrl, login);
}

export const test = baseTest.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = inject("serverKind") === "real" ? await startRealServer() : await startFakeServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: "worker" },
  ],
  admin: ({ server }, provide) => provide(server.admin),
  anonymousPhone: ({ server }, provide) => provide(new PhoneClient(server.baseUrl)),
  adminPhone: async ({ server }, provide) => provide(await PhoneClient.signIn(server.baseUrl, DEMO_ADMIN)),
  phone: async ({ server }, provide) => provide(await signInNewMember(server)),
  colleaguePhone: async ({ server }, provide) => provide(await signInNewMember(server)),
  surveyId: async ({ admin, phone }, provide) => {
    await provide(await admin.publishSurvey(DEFINITION, { userIds: [phone.user.id] }));
  },
  publicCode: async ({ admin, surveyId }, provide) => {
    await provide((await admin.updateSurvey(surveyId, { access: "public" })).publicCode);
  },
  webMapId: [
    async ({ server }, provide) => provide(await server.addDemoMap()),
    { scope: "worker", auto: true },
  ],
  surveyMap: async ({ admin, phone, surveyId, webMapId }, provide) => {
    await admin.updateSurvey(surveyId, { webMapId });
    await provide((await phone.get(`/surveys/${surveyId}/web-map`)).body);
  },
  storedSubmission: async ({ phone, surveyId }, provide) => {
    const submission = buildSubmission();
    expect(await phone.submitResponse(surveyId, submission)).toEqual(buildReceipt(201, submission));
    await provide(submission);
  },
  photoSubmission: async ({ phone, surveyId }, provide) => {
    const submission = buildPhotoSubmission([TREE_PHOTO, SITE_PHOTO]);
    await phone.submitResponse(surveyId, submission);
    expect((await phone.uploadFile(submission.id, TREE_PHOTO.id, PHOTO_CONTENT)).status).toBe(201);
    await provide(submission);
  },
  submitAnonymously: ({ anonymousPhone, surveyId, publicCode }, provide) =>
    provide((submission) => anonymousPhone.submitResponse(surveyId, { publicCode, ...submission })),
});

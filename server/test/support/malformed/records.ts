import { randomUUID } from "node:crypto";
import type { Question } from "@cairnfield/form-engine";
import type { Agent } from "supertest";
import type { ResponseSubmission } from "../../../src/modules/responses/schemas.ts";
import { declareFiles, PHOTO, uploadFile } from "../attachments.ts";
import { createExport, finishExport } from "../exports.ts";
import { buildDefinition, buildNewUser, buildQuestion } from "../factories.ts";
import { createFeed } from "../feeds.ts";
import type { Client } from "../fixtures.ts";
import { startXyzSource } from "../map-sources.ts";
import { createTemplate } from "../reports.ts";
import { createGroup, createPublishedSurvey, createResponse, enablePublicAccess } from "../requests.ts";
import { configureProvider } from "../sso.ts";
import {
  buildAddressCsv,
  buildXyzSource,
  createLayer,
  createWebMap,
  GEOJSON_SOURCE,
  uploadAddresses,
} from "../web-maps.ts";
import { createWebhook, listDeliveries } from "../webhooks.ts";
import { createLinkToken } from "../website-session.ts";

const QUESTIONS: Question[] = [
  buildQuestion("species", { type: "select_one", choiceListId: "species" }),
  buildQuestion("hazards", { type: "select_multiple", choiceListId: "species" }),
  buildQuestion("remarks"),
  buildQuestion("height", { type: "decimal", constraint: ". != 13" }),
  buildQuestion("planted_on", { type: "date" }),
  buildQuestion("checked_at", { type: "datetime" }),
  buildQuestion("location", { type: "geopoint" }),
  buildQuestion("photo", { type: "photo" }),
  buildQuestion("stems", { type: "repeat" }),
  buildQuestion("girth", { type: "integer", parentRepeatId: "stems" }),
];

export const QUESTION_NAMES = QUESTIONS.map(({ name }) => name);
export const GEOPOINT = { lat: 52.73, lon: -4.08, accuracyM: 5, source: "gps" } as const;

export const DEFINITION = buildDefinition({
  questions: QUESTIONS,
  choiceLists: [{ id: "species", items: [{ value: "oak", labels: { en: "Oak" } }] }],
});

export const ANSWERS: ResponseSubmission["answers"] = {
  species: "oak",
  hazards: ["oak"],
  remarks: "Leans north",
  height: 4.5,
  planted_on: "1987-10-16",
  checked_at: "2026-03-01T23:45:10.250+05:30",
  location: GEOPOINT,
  photo: PHOTO.id,
  stems: [{ id: randomUUID(), answers: { girth: 30 } }],
};

export function generateEmail(): string {
  return `${randomUUID()}@north.example`;
}

function memoizeValue<Value>(createValue: () => Promise<Value>): () => Promise<Value> {
  let value: Promise<Value> | undefined;
  return () => (value ??= createValue());
}

export type Records = ReturnType<typeof createRecords>;

/** Stored records for a request to refer to. Each is created on first use. */
export function createRecords(admin: Client, anonymous: Agent, runJobs: () => Promise<void>) {
  const getMockServer = memoizeValue(startXyzSource);
  const getWebMapId = memoizeValue(() => createWebMap(admin));
  const getSurveyId = memoizeValue(async () =>
    createPublishedSurvey(admin, { definition: DEFINITION, webMapId: await getWebMapId() }),
  );
  const getPublicCode = memoizeValue(async () => enablePublicAccess(admin, await getSurveyId()));
  /** Anonymous, so that either caller may upload its file. */
  const getResponse = memoizeValue(async () =>
    createResponse(anonymous, await getSurveyId(), {
      ...declareFiles(PHOTO),
      answers: ANSWERS,
      publicCode: await getPublicCode(),
    }),
  );
  const getCompleteResponse = memoizeValue(async () => {
    const response = await getResponse();
    await uploadFile(admin, response.id, PHOTO).expect(201);
    return response;
  });
  const getWebhook = memoizeValue(async () =>
    createWebhook(admin, await getSurveyId(), { url: `${(await getMockServer()).baseUrl}/hook` }),
  );
  const getUserId = memoizeValue(async () => {
    const newUser = buildNewUser({ email: generateEmail() });
    return (await admin.post("/users").send(newUser).expect(201)).body.id;
  });
  const getExportId = memoizeValue(async () => createExport(admin, await getSurveyId()));

  return {
    adminEmail: admin.user.email,
    orgId: admin.user.orgId,
    getMockServer,
    getWebMapId,
    getSurveyId,
    getAnsweredSurveyId: () => getResponse().then(getSurveyId),
    getPublicCode,
    getResponse,
    getCompleteResponse,
    getWebhook,
    getUserId,
    getExportId,
    getCompletedExport: memoizeValue(async () => finishExport(admin, runJobs, await getExportId())),
    createAddressList: memoizeValue(async () => {
      await uploadAddresses(admin, buildAddressCsv("1 Oak Street")).expect(200);
    }),
    getGroupId: memoizeValue(() => createGroup(admin)),
    getProvider: memoizeValue(() => configureProvider(admin)),
    getTemplateId: memoizeValue(async () => createTemplate(admin, await getSurveyId())),
    getFeed: memoizeValue(async () => {
      await getCompleteResponse();
      return createFeed(admin, await getSurveyId());
    }),
    getDelivery: memoizeValue(async () => {
      const webhook = await getWebhook();
      await getCompleteResponse();
      return (await listDeliveries(admin, webhook.id))[0];
    }),
    getTileLayer: memoizeValue(async () =>
      createLayer(admin, await getWebMapId(), buildXyzSource(await getMockServer()), { isPublic: true }),
    ),
    getFeatureLayer: memoizeValue(async () => createLayer(admin, await getWebMapId(), GEOJSON_SOURCE)),
    getPasswordLinkToken: memoizeValue(async () => createLinkToken(admin, await getUserId())),
  };
}

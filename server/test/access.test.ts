import { randomUUID } from "node:crypto";
import type { Agent, Response } from "supertest";
import { expect } from "vitest";
import { z } from "zod";
import openApiDocument from "../openapi.json" with { type: "json" };
import type { ResponseSubmission } from "../src/modules/responses/schemas.ts";
import { createTemplate, requestReport, TEMPLATE_FILE, uploadTemplate } from "./support/reports.ts";
import { declareFiles, PHOTO, uploadFile } from "./support/attachments.ts";
import { createExport } from "./support/exports.ts";
import { buildEdit, buildNewUser, buildSharing, buildSubmission, PASSWORD } from "./support/factories.ts";
import { createFeed, type TestFeed } from "./support/feeds.ts";
import { PUBLIC_URL, test as baseTest, type Client } from "./support/fixtures.ts";
import { DEFINITION } from "./support/public-surveys.ts";
import {
  createGroup,
  createPublishedSurvey,
  createResponse,
  enablePublicAccess,
  sendSubmission,
} from "./support/requests.ts";
import {
  authenticateAtProvider,
  CODE_VERIFIER,
  configureProvider,
  obtainSsoCode,
  sendCodeExchange,
  sendSsoStart,
} from "./support/sso.ts";
import {
  buildAddressCsv,
  createLayer,
  createWebMap,
  GEOJSON_SOURCE,
  TOWN_POSITION,
  uploadAddresses,
  uploadFeatures,
} from "./support/web-maps.ts";
import { createWebhook, listDeliveries, Receiver } from "./support/webhooks.ts";
import { createLinkToken, sendRedemption } from "./support/website-session.ts";
import { buildSpeciesWorkbook } from "./support/xlsform-files.ts";

/**
 * The statuses for an anonymous caller, another organization's admin, another member, the author and an admin.
 * The survey is public, allows edits and is shared with the author alone.
 */
const ACCESS_TABLE = [
  { statuses: [200, 200, 200, 200, 200], route: "GET /health" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /portal" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /public/{code}" },
  { statuses: [200, 200, 200, 200, 200], route: "POST /auth/login" },
  { statuses: [401, 204, 204, 204, 204], route: "POST /auth/logout" },
  { statuses: [200, 200, 200, 200, 200], route: "POST /auth/sso/start" },
  { statuses: [302, 302, 302, 302, 302], route: "GET /auth/sso/callback/{orgId}" },
  { statuses: [200, 200, 200, 200, 200], route: "POST /auth/sso/token" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /organization/sso" },
  { statuses: [401, 200, 403, 403, 200], route: "PUT /organization/sso" },
  { statuses: [401, 204, 403, 403, 204], route: "DELETE /organization/sso" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /users" },
  { statuses: [401, 201, 403, 403, 201], route: "POST /users" },
  { statuses: [200, 200, 200, 200, 200], route: "POST /auth/session" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /auth/session" },
  { statuses: [204, 204, 204, 204, 204], route: "DELETE /auth/session" },
  { statuses: [200, 200, 200, 200, 200], route: "POST /auth/session/sso" },
  { statuses: [200, 200, 200, 200, 200], route: "POST /auth/password-link" },
  { statuses: [200, 200, 200, 200, 200], route: "POST /auth/password-link/redeem" },
  { statuses: [401, 204, 204, 204, 204], route: "PUT /account/password" },
  { statuses: [401, 204, 403, 403, 204], route: "PATCH /organization" },
  { statuses: [401, 201, 403, 403, 201], route: "POST /users/invitations" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /users/{id}" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /users/{id}/password-link" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /users/{id}/tokens" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /groups" },
  { statuses: [401, 201, 403, 403, 201], route: "POST /groups" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /groups/{id}" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /groups/{id}" },
  { statuses: [401, 200, 200, 200, 200], route: "GET /surveys" },
  { statuses: [401, 201, 403, 403, 201], route: "POST /surveys" },
  { statuses: [401, 404, 404, 200, 200], route: "GET /surveys/{id}" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /surveys/{id}" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /surveys/{id}" },
  { statuses: [401, 404, 403, 403, 204], route: "POST /surveys/{id}/restore" },
  { statuses: [401, 404, 403, 403, 201], route: "POST /surveys/{id}/duplicate" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/public-code" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /survey-overviews" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /survey-overviews/{id}" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /latest-responses" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /survey-alerts" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/published-questions" },
  { statuses: [401, 200, 403, 403, 200], route: "POST /tables/parse" },
  { statuses: [401, 200, 403, 403, 200], route: "POST /xlsforms/convert" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/xlsform" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/sharing" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/draft" },
  { statuses: [401, 404, 403, 403, 200], route: "PUT /surveys/{id}/draft" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/versions" },
  { statuses: [401, 404, 403, 403, 201], route: "POST /surveys/{id}/versions" },
  { statuses: [401, 404, 404, 200, 200], route: "GET /surveys/{id}/versions/{version}" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /surveys/{id}/versions/{version}" },
  { statuses: [401, 404, 200, 200, 200], route: "GET /surveys/{id}/responses" },
  { statuses: [401, 404, 403, 201, 201], route: "POST /surveys/{id}/responses" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/responses/delete" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/responses/restore" },
  { statuses: [401, 404, 404, 200, 200], route: "GET /responses/{id}" },
  { statuses: [401, 404, 404, 201, 201], route: "PUT /responses/{id}" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /responses/{id}/history" },
  { statuses: [404, 404, 404, 200, 200], route: "POST /responses/{id}/attachments" },
  { statuses: [401, 404, 404, 200, 200], route: "GET /responses/{id}/attachments/{attachmentId}" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/dataset" },
  { statuses: [401, 404, 403, 403, 202], route: "POST /surveys/{id}/exports" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/exports" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /exports/{id}" },
  // The scenario's export is still pending, so the one caller who may use it gets a conflict.
  { statuses: [401, 404, 403, 403, 409], route: "GET /exports/{id}/file" },
  { statuses: [401, 404, 403, 403, 409], route: "POST /exports/{id}/retry" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /exports/{id}" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/report-placeholders" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/report-templates" },
  { statuses: [401, 404, 403, 403, 201], route: "POST /surveys/{id}/report-templates" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /surveys/{id}/report-templates/{templateId}" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /surveys/{id}/report-templates/{templateId}" },
  { statuses: [401, 404, 403, 403, 200], route: "PUT /surveys/{id}/report-templates/{templateId}/file" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/report-templates/{templateId}/file" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /responses/{id}/report" },
  { statuses: [401, 404, 403, 403, 202], route: "POST /surveys/{id}/reports" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/response-totals" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/question-summaries" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/map-summary" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/map-points" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/response-count" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/response-rows" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/response-authors" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /surveys/{id}/choice-search" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/feed-keys" },
  { statuses: [401, 404, 403, 403, 201], route: "POST /surveys/{id}/feed-keys" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /surveys/{id}/feed-keys/{keyId}" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}/api" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}/conformance" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}/collections" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}/collections/{collectionId}" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}/collections/{collectionId}/schema" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}/collections/{collectionId}/schema.xsd" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}/collections/{collectionId}/items" },
  {
    statuses: [200, 200, 200, 200, 200],
    route: "GET /feeds/{key}/collections/{collectionId}/items/{featureId}",
  },
  { statuses: [200, 200, 200, 200, 200], route: "GET /feeds/{key}/tables/{tableName}.csv" },
  {
    statuses: [200, 200, 200, 200, 200],
    route: "GET /feeds/{key}/attachments/{responseId}/{attachmentId}.{extension}",
  },
  { statuses: [401, 404, 403, 403, 200], route: "GET /surveys/{id}/webhooks" },
  { statuses: [401, 404, 403, 403, 201], route: "POST /surveys/{id}/webhooks" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /webhooks/{id}" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /webhooks/{id}" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /webhooks/{id}/secret" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /webhooks/{id}/secret" },
  { statuses: [401, 404, 403, 403, 201], route: "POST /webhooks/{id}/test" },
  { statuses: [401, 404, 403, 403, 200], route: "POST /webhooks/{id}/retry" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /webhooks/{id}/deliveries" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /webhooks/{id}/deliveries/{deliveryId}" },
  { statuses: [401, 404, 403, 403, 201], route: "POST /webhooks/{id}/deliveries/{deliveryId}/attempts" },
  { statuses: [200, 200, 200, 200, 200], route: "GET /public/{code}/web-map" },
  { statuses: [401, 404, 404, 200, 200], route: "GET /surveys/{id}/web-map" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /projections/{wkid}" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /projections" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /default-layer" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /web-maps" },
  { statuses: [401, 201, 403, 403, 201], route: "POST /web-maps" },
  { statuses: [401, 404, 403, 403, 200], route: "GET /web-maps/{id}" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /web-maps/{id}" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /web-maps/{id}" },
  { statuses: [401, 404, 403, 403, 201], route: "POST /web-maps/{id}/layers" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /layers/{id}" },
  { statuses: [401, 404, 403, 403, 204], route: "DELETE /layers/{id}" },
  { statuses: [401, 404, 403, 403, 200], route: "PUT /layers/{id}/features" },
  { statuses: [401, 404, 204, 204, 204], route: "GET /layers/{id}/tiles/{z}/{x}/{y}" },
  { statuses: [401, 200, 403, 403, 200], route: "GET /addresses" },
  { statuses: [401, 200, 403, 403, 200], route: "PUT /addresses" },
  { statuses: [401, 404, 403, 403, 200], route: "PATCH /addresses" },
  { statuses: [401, 204, 403, 403, 204], route: "DELETE /addresses" },
  { statuses: [401, 200, 200, 200, 200], route: "GET /geocode" },
];

const methodSchema = z.enum(["get", "post", "put", "patch", "delete"]);

interface Scenario {
  admin: Client;
  author: Client;
  groupId: string;
  surveyId: string;
  publicCode: string;
  feed: TestFeed;
  webMapId: string;
  layerId: string;
  webhookId: string;
  deliveryId: string;
  exportId: string;
  templateId: string;
  /** The author's response, whose `PHOTO` is received. */
  response: ResponseSubmission;
  providerSettings: object;
}

const REQUEST_BODIES: Record<string, object> = {
  "POST /auth/login": { email: "member@north.example", password: PASSWORD },
  "POST /auth/session": { email: "member@north.example", password: PASSWORD },
  "PUT /account/password": { currentPassword: PASSWORD, newPassword: PASSWORD },
  "PATCH /organization": { name: "Renamed" },
  "POST /surveys/{id}/feed-keys": { name: "GIS office" },
  "PATCH /users/{id}": { displayName: "Renamed" },
  "POST /surveys/{id}/duplicate": { title: "Copy" },
  "POST /surveys/{id}/responses/delete": { responseIds: [] },
  "POST /surveys/{id}/responses/restore": { responseIds: [] },
  "POST /groups": { name: "Crew", memberIds: [] },
  "PATCH /groups/{id}": { name: "Renamed" },
  "POST /surveys": { definition: DEFINITION },
  "PATCH /surveys/{id}": { isClosed: true },
  "PUT /surveys/{id}/draft": { definition: DEFINITION },
  "PATCH /surveys/{id}/versions/{version}": { isRetired: false },
  "POST /web-maps": { title: "Town", projectionWkid: 27700 },
  "PATCH /web-maps/{id}": { title: "Renamed" },
  "POST /web-maps/{id}/layers": { title: "Wards", source: GEOJSON_SOURCE },
  "PATCH /layers/{id}": { title: "Renamed" },
  "POST /surveys/{id}/reports": { templateId: "starter_summary" },
  "PATCH /surveys/{id}/report-templates/{templateId}": { name: "Renamed" },
  "POST /surveys/{id}/exports": { format: "csv" },
  "POST /surveys/{id}/webhooks": { url: "https://hooks.example.org", events: ["add"] },
  "PATCH /webhooks/{id}": { isPaused: true },
  "PATCH /addresses": { isPublic: true },
  "POST /surveys/{id}/response-totals": {},
  "POST /surveys/{id}/question-summaries": { questions: [] },
  "POST /surveys/{id}/map-summary": {},
  "POST /surveys/{id}/map-points": { area: { west: 0, south: 0, east: 1, north: 1 }, zoom: 5 },
  "POST /surveys/{id}/response-count": { filter: {} },
  "POST /surveys/{id}/response-rows": { filter: {}, columnNames: [] },
  "POST /surveys/{id}/choice-search": {
    questionName: DEFINITION.questions[0].name,
    search: "",
    selectedValues: [],
  },
};

/** The routes whose valid request is not a constant. */
const REQUEST_SENDERS: Record<string, (caller: Agent, scenario: Scenario) => Promise<Response>> = {
  "POST /auth/sso/start": (caller, { author }) => sendSsoStart(caller, author.user.email),
  "GET /auth/sso/callback/{orgId}": async (caller, { author }) =>
    caller.get(await authenticateAtProvider(caller, author.user.email)),
  "POST /auth/sso/token": async (caller, { author }) =>
    sendCodeExchange(caller, await obtainSsoCode(caller, author.user.email)),
  "POST /auth/session/sso": async (caller, { author }) => {
    const code = await obtainSsoCode(caller, author.user.email);
    return caller
      .post("/auth/session/sso")
      .set("Origin", PUBLIC_URL)
      .send({ code, codeVerifier: CODE_VERIFIER });
  },
  "POST /auth/password-link": async (caller, { admin, author }) => {
    const token = await createLinkToken(admin, author.user.id);
    return caller.post("/auth/password-link").send({ token });
  },
  "POST /auth/password-link/redeem": async (caller, { admin, author }) =>
    sendRedemption(caller, await createLinkToken(admin, author.user.id)),
  "POST /users/invitations": (caller) =>
    caller.post("/users/invitations").send(buildNewUser({ email: `${randomUUID()}@example.org` })),
  "POST /tables/parse": (caller) =>
    caller.post("/tables/parse").attach("file", Buffer.from("Oak"), "list.csv"),
  "POST /xlsforms/convert": (caller) =>
    caller.post("/xlsforms/convert").attach("file", buildSpeciesWorkbook(), "trees.xlsx"),
  "GET /projections": (caller) => caller.get("/projections?q=27700"),
  "PUT /organization/sso": (caller, { providerSettings }) =>
    caller.put("/organization/sso").send(providerSettings),
  "POST /users": (caller) =>
    caller.post("/users").send(buildNewUser({ email: `${randomUUID()}@example.org` })),
  "POST /surveys/{id}/responses": (caller, { surveyId }) =>
    sendSubmission(caller, surveyId, buildSubmission()),
  "POST /responses/{id}/attachments": (caller, { response }) => uploadFile(caller, response.id, PHOTO),
  "PUT /layers/{id}/features": (caller, { layerId }) =>
    uploadFeatures(caller, layerId, { type: "Point", coordinates: TOWN_POSITION }),
  "PUT /addresses": (caller) => uploadAddresses(caller, buildAddressCsv("1 Mill Road")),
  "GET /surveys/{id}/report-placeholders": (caller, { surveyId }) =>
    caller.get(`/surveys/${surveyId}/report-placeholders?kind=response`),
  "POST /surveys/{id}/report-templates": (caller, { surveyId }) =>
    uploadTemplate(caller, surveyId, TEMPLATE_FILE),
  "PUT /surveys/{id}/report-templates/{templateId}/file": (caller, { surveyId, templateId }) =>
    caller
      .put(`/surveys/${surveyId}/report-templates/${templateId}/file`)
      .attach("file", TEMPLATE_FILE, "template.docx"),
  "GET /responses/{id}/report": (caller, { response, templateId }) =>
    requestReport(caller, response.id, { templateId }),
  "GET /geocode": (caller) => caller.get("/geocode?q=mill"),
  "PUT /responses/{id}": async (caller, { author, response }) => {
    const { body: current } = await author.get(`/responses/${response.id}`);
    const edit = buildEdit(response, { attachments: [], baseRevisionIds: [current.revisionId] });
    return caller.put(`/responses/${response.id}`).send(edit);
  },
};

function sendRequest(route: string, caller: Agent, scenario: Scenario): Promise<Response> {
  if (route in REQUEST_SENDERS) return REQUEST_SENDERS[route](caller, scenario);
  const [method, pathTemplate] = route.split(" ");
  const path = pathTemplate
    .replace("/groups/{id}", `/groups/${scenario.groupId}`)
    .replace("/users/{id}", `/users/${scenario.author.user.id}`)
    .replace("/survey-overviews/{id}", `/survey-overviews/${scenario.surveyId}`)
    .replace("/surveys/{id}", `/surveys/${scenario.surveyId}`)
    .replace("/responses/{id}", `/responses/${scenario.response.id}`)
    .replace("/web-maps/{id}", `/web-maps/${scenario.webMapId}`)
    .replace("/layers/{id}", `/layers/${scenario.layerId}`)
    .replace("/exports/{id}", `/exports/${scenario.exportId}`)
    .replace("/webhooks/{id}", `/webhooks/${scenario.webhookId}`)
    .replace("{deliveryId}", scenario.deliveryId)
    .replace("{z}/{x}/{y}", "0/0/0")
    .replace("{templateId}", scenario.templateId)
    .replace("{wkid}", "27700")
    .replace("/feed-keys/{keyId}", `/feed-keys/${scenario.feed.keyId}`)
    .replace("/feeds/{key}", scenario.feed.path)
    .replace(/\{(collectionId|tableName)\}/, "responses")
    .replace(/\{(featureId|responseId)\}/, scenario.response.id)
    .replace("{extension}", "jpg")
    .replace("{attachmentId}", PHOTO.id)
    .replace("{code}", scenario.publicCode)
    .replace("{version}", "1");
  return caller[methodSchema.parse(method.toLowerCase())](path)
    .set("Origin", PUBLIC_URL)
    .send(REQUEST_BODIES[route]);
}

const test = baseTest.extend<{ scenario: Scenario }>({
  scenario: async ({ admin, member }, provide) => {
    const sharing = buildSharing({ userIds: [member.user.id] });
    const surveyId = await createPublishedSurvey(admin, { definition: DEFINITION, allowEdit: true, sharing });
    const publicCode = await enablePublicAccess(admin, surveyId);
    const response = await createResponse(member, surveyId, declareFiles(PHOTO));
    const { id: webhookId } = await createWebhook(admin, surveyId, { url: (await Receiver.start()).url });
    await uploadFile(member, response.id, PHOTO).expect(201);
    const [{ id: deliveryId }] = await listDeliveries(admin, webhookId);
    const groupId = await createGroup(admin);
    const { settings: providerSettings } = await configureProvider(admin);
    const webMapId = await createWebMap(admin);
    const { id: layerId } = await createLayer(admin, webMapId, GEOJSON_SOURCE);
    await uploadAddresses(admin, buildAddressCsv("1 Mill Road")).expect(200);
    await provide({
      admin,
      author: member,
      groupId,
      surveyId,
      publicCode,
      feed: await createFeed(admin, surveyId),
      webMapId,
      layerId,
      webhookId,
      deliveryId,
      templateId: await createTemplate(admin, surveyId),
      exportId: await createExport(admin, surveyId),
      response,
      providerSettings,
    });
  },
});

test("ACCESS_TABLE has one row for each route in openapi.json", () => {
  const documentedRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(ACCESS_TABLE.map(({ route }) => route).toSorted()).toEqual(documentedRoutes.toSorted());
});

test.for(ACCESS_TABLE)(
  "$route answers each caller with its status",
  async (
    { route, statuses: expectedStatuses },
    { scenario, anonymous, otherOrgAdmin, otherMember, admin },
  ) => {
    const statuses: number[] = [];

    // The least privileged go first, so that no 404 comes from a record that the admin has deleted.
    for (const caller of [anonymous, otherOrgAdmin, otherMember, scenario.author, admin]) {
      statuses.push((await sendRequest(route, caller, scenario)).status);
    }

    expect(statuses).toEqual(expectedStatuses);
  },
);

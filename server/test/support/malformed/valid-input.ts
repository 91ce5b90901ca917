import { randomUUID } from "node:crypto";
import { APP_REDIRECT_URI } from "../../../src/modules/sso/schemas.ts";
import { PHOTO } from "../attachments.ts";
import { PASSWORD } from "../factories.ts";
import { START_TIME } from "../fake-clock.ts";
import { TEMPLATE_FILE } from "../reports.ts";
import { CODE_CHALLENGE, CODE_VERIFIER } from "../sso.ts";
import { buildXyzSource, TOWN_POSITION } from "../web-maps.ts";
import { buildSpeciesWorkbook, SPECIES_CSV } from "../xlsform-files.ts";
import { resolveReference, type JsonSchema, type Operation } from "./operations.ts";
import type { PickItem } from "./random.ts";
import { ANSWERS, DEFINITION, generateEmail, GEOPOINT, QUESTION_NAMES, type Records } from "./records.ts";

export interface Input {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

type ValueFactory = (records: Records, pickItem: PickItem) => unknown;

const AREA = { west: -5, south: 52, east: -4, north: 53 };
const WORKBOOK_FILE = new File([buildSpeciesWorkbook()], "trees.xlsx");
const POINT_GEOJSON = JSON.stringify({ type: "Point", coordinates: TOWN_POSITION });

/**
 * The values that a schema alone cannot give. A key is `OPERATION_ID.FIELD`, `FIELD`, or for the path
 * parameter `id` the path's first segment. Undefined omits the field. Every URL is a mock server's.
 */
const VALUE_FACTORIES: Record<string, ValueFactory> = {
  "/exports": (records) => records.getExportId(),
  "/groups": (records) => records.getGroupId(),
  "/layers": async (records) => (await records.getTileLayer()).id,
  "/responses": async (records) => (await records.getCompleteResponse()).id,
  "/survey-overviews": (records) => records.getSurveyId(),
  "/surveys": (records) => records.getAnsweredSurveyId(),
  "/users": (records) => records.getUserId(),
  "/web-maps": (records) => records.getWebMapId(),
  "/webhooks": async (records) => (await records.getWebhook()).id,

  attachmentId: () => PHOTO.id,
  deliveryId: async (records) => (await records.getDelivery()).id,
  featureId: async (records) => (await records.getResponse()).id,
  groupIds: async (records) => [await records.getGroupId()],
  key: async (records) => (await records.getFeed()).secret,
  keyId: async (records) => (await records.getFeed()).keyId,
  layerIds: async (records) => [(await records.getTileLayer()).id],
  memberIds: async (records) => [await records.getUserId()],
  orgId: (records) => records.orgId,
  publicCode: (records) => records.getPublicCode(),
  responseId: async (records) => (await records.getResponse()).id,
  responseIds: async (records) => [(await records.getResponse()).id],
  templateId: (records) => records.getTemplateId(),
  token: (records) => records.getPasswordLinkToken(),
  url: async (records) => buildXyzSource(await records.getMockServer()).url,
  userIds: async (records) => [await records.getUserId()],
  webMapId: (records) => records.getWebMapId(),

  area: () => AREA,
  bbox: () => Object.values(AREA).join(),
  bookmarks: () => [{ name: "Centre", xmin: 250_000, ymin: 310_000, xmax: 270_000, ymax: 320_000 }],
  codeChallenge: () => CODE_CHALLENGE,
  codeVerifier: () => CODE_VERIFIER,
  collectionId: () => "responses",
  color: () => "#1D4ED8",
  colorQuestionName: () => "species",
  columnNames: () => ["species"],
  currentPassword: () => PASSWORD,
  cursor: () => undefined,
  datetime: () => `${START_TIME}/..`,
  definition: () => DEFINITION,
  email: (records) => records.adminEmail,
  extension: () => "jpg",
  file: () => new File([TEMPLATE_FILE], "template.docx"),
  geometry: () => GEOPOINT,
  language: () => "en",
  newPassword: () => PASSWORD,
  password: () => PASSWORD,
  projectionWkid: () => 27700,
  questionName: (_records, pickItem) => pickItem(QUESTION_NAMES),
  redirectUri: () => APP_REDIRECT_URI,
  tableName: () => "responses",
  timeZone: () => "America/Lima",
  wkid: () => 27700,

  "convertXlsform.file": () => [WORKBOOK_FILE, new File([SPECIES_CSV], "species.csv")],
  "createReportExport.filter": async (records) => ({ responseIds: [(await records.getResponse()).id] }),
  "createUser.email": generateEmail,
  "downloadExport.id": async (records) => (await records.getCompletedExport()).id,
  "editResponse.answers": () => ANSWERS,
  "editResponse.attachments": () => [PHOTO.declaration],
  "editResponse.baseRevisionIds": async (records) => [(await records.getResponse()).revisionId],
  "editResponse.id": async (records) => (await records.getResponse()).id,
  "getPublicSurvey.code": (records) => records.getPublicCode(),
  "getPublicSurveyMap.code": (records) => records.getPublicCode(),
  "getResponseHistory.before": () => 2,
  "inviteUser.email": generateEmail,
  "parseTable.file": () => new File([SPECIES_CSV], "species.csv"),
  "replaceAddresses.file": () => new File(["label,x,y\n1 Oak Street,259642,316736"], "addresses.csv"),
  "replaceIdentityProvider.issuerUrl": async (records) => (await records.getProvider()).settings.issuerUrl,
  "replaceLayerFeatures.file": () => new File([POINT_GEOJSON], "features.geojson"),
  "replaceLayerFeatures.id": async (records) => (await records.getFeatureLayer()).id,
  "searchAddresses.q": (records) => records.createAddressList().then(() => "oak"),
  "startSingleSignOn.email": (records) => records.getProvider().then(() => records.adminEmail),
  "submitResponse.answers": () => ANSWERS,
  "submitResponse.attachments": () => [PHOTO.declaration],
  "updateAddressList.isPublic": (records) => records.createAddressList().then(() => true),
  "uploadAttachment.file": () => new File([PHOTO.content], "photo.jpg"),
  "uploadAttachment.id": async (records) => (await records.getResponse()).id,
};

function generateString({ format }: JsonSchema): string {
  if (format === "uuid") return randomUUID();
  return format === "date-time" ? START_TIME : "oak";
}

/** Includes every optional field. `pickItem` chooses among an enumeration's values and a union's members. */
export async function generateValidInput(
  { operationId, path, inputSchema }: Operation,
  records: Records,
  pickItem: PickItem,
): Promise<Input> {
  function findFactory(parentName: string, name: string): ValueFactory | undefined {
    const key = parentName === "params" && name === "id" ? `/${path.split("/")[1]}` : name;
    return VALUE_FACTORIES[`${operationId}.${name}`] ?? VALUE_FACTORIES[key];
  }

  async function generateObject({ properties = {} }: JsonSchema, objectName: string): Promise<object> {
    const entries = [];
    for (const [name, schema] of Object.entries(properties)) {
      const createValue = findFactory(objectName, name);
      entries.push([
        name,
        await (createValue ? createValue(records, pickItem) : generateValue(schema, name)),
      ]);
    }
    return Object.fromEntries(entries);
  }

  async function generateValue(reference: JsonSchema, name: string): Promise<unknown> {
    const schema = resolveReference(reference);
    const members = schema.anyOf ?? schema.oneOf;
    if (members) return generateValue(pickItem(members), name);
    if (schema.enum) return pickItem(schema.enum);
    if (schema.const !== undefined) return schema.const;
    switch (schema.type) {
      case "object":
        return generateObject(schema, name);
      case "array":
        return [await generateValue(schema.items ?? {}, name)];
      case "string":
        return generateString(schema);
      case "boolean":
        return pickItem([false, true]);
      case "null":
        return null;
      default:
        return Math.max(1, schema.minimum ?? 1);
    }
  }

  return (await generateObject(inputSchema, "input")) as Input;
}

import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request, type ClientRequest, type OutgoingHttpHeaders } from "node:http";
import { buffer, json } from "node:stream/consumers";
import { brotliCompressSync, deflateSync, gzipSync } from "node:zlib";
import { MAX_RESPONSE_BYTES } from "@cairnfield/form-engine";
import type { Test } from "supertest";
import { describe, expect, onTestFinished } from "vitest";
import { ZipFile } from "yazl";
import { getMaxBodyBytes } from "../src/http/route.ts";
import { MAX_IMPORT_BYTES } from "../src/imports/limits.ts";
import { MAX_DEFINITION_BYTES } from "../src/modules/surveys/limits.ts";
import { routes } from "../src/routes.ts";
import { BYTES_PER_MEGABYTE } from "../src/units.ts";
import { test } from "./support/capped-server.ts";
import { buildNestedArrays, buildRepeatedElements } from "./support/dense-json.ts";
import { readZip } from "./support/exports.ts";
import { buildDefinition, buildSubmission } from "./support/factories.ts";
import { PUBLIC_URL, type Client } from "./support/fixtures.ts";
import { createTemplate, TEMPLATE_FILE, uploadTemplate } from "./support/reports.ts";
import { countByStatus, createPublishedSurvey, runInParallel } from "./support/requests.ts";
import {
  createLayer,
  createWebMap,
  GEOJSON_SOURCE,
  uploadAddresses,
  uploadFeatures,
} from "./support/web-maps.ts";
import { buildSpeciesWorkbook } from "./support/xlsform-files.ts";

const MAX_UNPACKED_BYTES = 250 * BYTES_PER_MEGABYTE;
const RESPONSES_PATH = `/surveys/${randomUUID()}/responses`;

function buildTooLargeProblem(maxBytes: number): object {
  return { status: 413, detail: expect.stringContaining(`exceeds the limit of ${maxBytes} bytes`) };
}

/** Sends only the headers. Without a Content-Length, the body is chunked. */
function startRequest(
  admin: Client,
  method: string,
  path: string,
  headers?: OutgoingHttpHeaders,
): ClientRequest {
  const clientRequest = request(admin.baseUrl + path, {
    method,
    headers: {
      Authorization: `Bearer ${admin.token}`,
      Origin: PUBLIC_URL,
      "Content-Type": "application/json",
      ...headers,
    },
  });
  onTestFinished(() => void clientRequest.destroy());
  clientRequest.flushHeaders();
  return clientRequest;
}

async function readReply(clientRequest: ClientRequest): Promise<unknown> {
  const [reply] = await once(clientRequest, "response");
  return json(reply);
}

describe("the size of a JSON body", () => {
  test("every route refuses a Content-Length past its limit before the body arrives", async ({ admin }) => {
    const jsonRoutes = routes.filter((route) => route.request.shape.body);

    const problems = await Promise.all(
      jsonRoutes.map((route) => {
        const path = route.path.replaceAll(/:\w+/g, randomUUID());
        return readReply(
          startRequest(admin, route.method, path, { "Content-Length": getMaxBodyBytes(route) + 1 }),
        );
      }),
    );

    expect(jsonRoutes).not.toEqual([]);
    expect(problems).toMatchObject(jsonRoutes.map((route) => buildTooLargeProblem(getMaxBodyBytes(route))));
  });

  test("accepts a response of exactly MAX_RESPONSE_BYTES", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin);
    const body = JSON.stringify(buildSubmission()).padEnd(MAX_RESPONSE_BYTES);

    const reply = await admin.post(`/surveys/${surveyId}/responses`).type("json").send(body);

    expect(reply.status).toBe(201);
  });

  test("accepts a definition of exactly MAX_DEFINITION_BYTES", async ({ admin }) => {
    const body = JSON.stringify({ definition: buildDefinition() }).padEnd(MAX_DEFINITION_BYTES);

    const reply = await admin.post("/surveys").type("json").send(body);

    expect(reply.status).toBe(201);
  });

  test("refuses a chunked body at its first byte past the limit, before it ends", async ({ admin }) => {
    const clientRequest = startRequest(admin, "post", RESPONSES_PATH);

    clientRequest.write(" ".repeat(MAX_RESPONSE_BYTES + 1));

    expect(await readReply(clientRequest)).toMatchObject(buildTooLargeProblem(MAX_RESPONSE_BYTES));
  });

  test("lets a refused client send its whole body before it reads the reply", async ({ admin }) => {
    const clientRequest = startRequest(admin, "post", RESPONSES_PATH);
    const replyEvent = once(clientRequest, "response");

    await once(clientRequest.end(Buffer.alloc(6 * MAX_RESPONSE_BYTES, " ")), "finish");

    const [reply] = await replyEvent;
    expect(await json(reply)).toMatchObject(buildTooLargeProblem(MAX_RESPONSE_BYTES));
  });
});

describe.for([
  { encoding: "gzip", compressBody: gzipSync },
  { encoding: "deflate", compressBody: deflateSync },
  { encoding: "br", compressBody: brotliCompressSync },
])("a JSON body in $encoding", ({ encoding, compressBody }) => {
  test("is accepted", async ({ admin }) => {
    const clientRequest = startRequest(admin, "post", "/groups", { "Content-Encoding": encoding });

    clientRequest.end(compressBody(JSON.stringify({ name: "Añasco", memberIds: [] })));

    expect(await readReply(clientRequest)).toMatchObject({ name: "Añasco" });
  });

  test("is refused when it expands past the limit", async ({ admin }) => {
    const clientRequest = startRequest(admin, "post", RESPONSES_PATH, { "Content-Encoding": encoding });

    clientRequest.end(compressBody(" ".repeat(MAX_RESPONSE_BYTES + 1)));

    expect(await readReply(clientRequest)).toMatchObject(buildTooLargeProblem(MAX_RESPONSE_BYTES));
  });
});

describe("dense JSON within the size limit", () => {
  test.for([
    { name: "nested arrays", buildJson: buildNestedArrays, cause: "MAX_JSON_DEPTH 64" },
    {
      name: "empty objects",
      buildJson: (sizeBytes: number) => buildRepeatedElements("{}", sizeBytes),
      cause: "arrays and objects exceeds the limit of 2000000",
    },
    {
      name: "zeros in one array",
      buildJson: (sizeBytes: number) => `[${"0,".repeat(sizeBytes / 2 - 2)}0]`,
      cause: "entry count exceeds the limit of 2000000",
    },
  ])("refuses 50 MB of $name", async ({ buildJson, cause }, { admin }) => {
    const reply = await admin.post("/surveys").type("json").send(buildJson(MAX_DEFINITION_BYTES));

    expect(reply).toMatchObject({ status: 422, body: { detail: expect.stringContaining(cause) } });
  });

  test("answers 12 anonymous 5 MB bodies sent at once", async ({ anonymous }) => {
    const values = Array(250_000).fill("a");
    const answers = { a: values, b: values, c: values, d: values, e: values };
    const body = JSON.stringify(buildSubmission({ answers, publicCode: "ABCDEFGHJK" }));

    const replies = await runInParallel(12, () => anonymous.post(RESPONSES_PATH).type("json").send(body));

    expect(countByStatus(replies)).toEqual({ 404: 12 });
  });
});

/** Adds an entry that no reader uses to a ZIP archive. */
async function addPaddingEntry(
  content: Buffer,
  paddingBytes: number,
  compressionLevel: number,
): Promise<Buffer> {
  const archive = new ZipFile();
  for (const [path, entry] of Object.entries(await readZip(content))) archive.addBuffer(entry, path);
  archive.addBuffer(Buffer.alloc(paddingBytes), "padding.bin", { compressionLevel });
  archive.end();
  return buffer(archive.outputStream);
}

async function padArchive(content: Buffer, sizeBytes: number): Promise<Buffer> {
  const { length: unpaddedBytes } = await addPaddingEntry(content, 0, 0);
  return addPaddingEntry(content, sizeBytes - unpaddedBytes, 0);
}

async function padUnpackedArchive(content: Buffer, unpackedBytes: number): Promise<Buffer> {
  const { length: unpaddedBytes } = Buffer.concat(Object.values(await readZip(content)));
  return addPaddingEntry(content, unpackedBytes - unpaddedBytes, 1);
}

function uploadWorkbook(admin: Client, content: Buffer): Test {
  return admin.post("/xlsforms/convert").attach("file", content, "trees.xlsx");
}

function buildCsv(sizeBytes: number): Buffer {
  return Buffer.from("label,lat,lon,note\n1 Oak Street,52.73,-4.08,".padEnd(sizeBytes, "a"));
}

const IMPORTS: { name: string; uploadFile(admin: Client, sizeBytes: number): Promise<Test> | Test }[] = [
  {
    name: "a workbook",
    uploadFile: async (admin, sizeBytes) =>
      uploadWorkbook(admin, await padArchive(buildSpeciesWorkbook(), sizeBytes)),
  },
  {
    name: "a new template",
    uploadFile: async (admin, sizeBytes) =>
      uploadTemplate(admin, await createPublishedSurvey(admin), await padArchive(TEMPLATE_FILE, sizeBytes)),
  },
  {
    name: "a template's replacement",
    async uploadFile(admin, sizeBytes) {
      const surveyId = await createPublishedSurvey(admin);
      const path = `/surveys/${surveyId}/report-templates/${await createTemplate(admin, surveyId)}/file`;
      const content = await padArchive(TEMPLATE_FILE, sizeBytes);
      return admin.put(path).attach("file", content, "template.docx");
    },
  },
  {
    name: "a table",
    uploadFile: (admin, sizeBytes) =>
      admin.post("/tables/parse").attach("file", buildCsv(sizeBytes), "list.csv"),
  },
  { name: "an address list", uploadFile: (admin, sizeBytes) => uploadAddresses(admin, buildCsv(sizeBytes)) },
  {
    name: "GeoJSON",
    async uploadFile(admin, sizeBytes) {
      const layer = await createLayer(admin, await createWebMap(admin), GEOJSON_SOURCE);
      return uploadFeatures(admin, layer.id, '{"type":"Point","coordinates":[-4,52]}'.padEnd(sizeBytes));
    },
  },
];

describe.for(IMPORTS)("the size of $name", ({ uploadFile }) => {
  test("is accepted at MAX_IMPORT_BYTES", async ({ admin }) => {
    const reply = await uploadFile(admin, MAX_IMPORT_BYTES);

    expect(reply.ok, reply.body.detail).toBe(true);
  });

  test("is refused one byte past it", async ({ admin }) => {
    const reply = await uploadFile(admin, MAX_IMPORT_BYTES + 1);

    expect(reply.body).toMatchObject(buildTooLargeProblem(MAX_IMPORT_BYTES));
  });
});

describe("the unpacked size of a workbook", () => {
  test("is accepted at 250 MB", async ({ admin }) => {
    const workbook = await padUnpackedArchive(buildSpeciesWorkbook(), MAX_UNPACKED_BYTES);

    expect(await uploadWorkbook(admin, workbook)).toMatchObject({ status: 200 });
  });

  test("is refused one byte past it", async ({ admin }) => {
    const workbook = await padUnpackedArchive(buildSpeciesWorkbook(), MAX_UNPACKED_BYTES + 1);

    expect(await uploadWorkbook(admin, workbook)).toMatchObject({
      status: 422,
      body: { detail: expect.stringContaining("exceeds 250 MB unpacked") },
    });
  });
});

import { execFile } from "node:child_process";
import { createServer } from "node:http";
import { promisify } from "node:util";
import type { Answers } from "@cairnfield/form-engine";
import { expect } from "vitest";
import { createApp } from "../../src/app.ts";
import type { RowFeature } from "../../src/modules/datasets/feature.ts";
import {
  COMPLETE_SUBMISSION,
  EDGE_CASE_DEFECT_ROWS,
  EDGE_CASE_DEFINITION,
  EDGE_CASE_FILES,
  EDGE_CASE_LOCATION,
  EDGE_CASE_SCALAR_ANSWERS,
  EDGE_CASE_STEM_POINT,
  EDGE_CASE_STEM_ROWS,
  UNLOCATED_SUBMISSION,
} from "../support/edge-case-survey.ts";
import { MINUTE_MS } from "../support/fake-clock.ts";
import { createFeed } from "../support/feeds.ts";
import { test as baseTest } from "../support/fixtures.ts";
import { getBaseUrl, listenOnLoopback } from "../support/loopback-server.ts";
import { createPublishedSurvey, createResponse } from "../support/requests.ts";

/** From these, a client would infer no geometry, 32-bit integers for both numbers, and text for the rest. */
const FIRST_PAGE_ANSWERS: Answers = { depth: 3, large_count: 1 };

/** Opens the feed with one feature on a page. */
async function runGdal(program: string, feedUrl: string, ...args: string[]): Promise<string> {
  const openArgs = ["-oo", "PAGE_SIZE=1", `OAPIF:${feedUrl}`];
  const outputArgs = program === "ogr2ogr" ? ["-f", "GeoJSON", "/vsistdout/"] : ["-ro"];
  const { stdout, stderr } = await promisify(execFile)(program, [...outputArgs, ...openArgs, ...args]);
  expect(stderr).toBe("");
  return stdout;
}

async function readLayer(feedUrl: string, layerName: string, ...args: string[]): Promise<RowFeature[]> {
  return JSON.parse(await runGdal("ogr2ogr", feedUrl, layerName, ...args)).features;
}

const test = baseTest.extend<{ feedUrl: string }>({
  feedUrl: async ({ admin, clock, dependencies }, provide) => {
    const surveyId = await createPublishedSurvey(admin, { definition: EDGE_CASE_DEFINITION });
    await createResponse(admin, surveyId, { answers: FIRST_PAGE_ANSWERS });
    clock.advanceTime(MINUTE_MS);
    await createResponse(admin, surveyId, COMPLETE_SUBMISSION);
    await createResponse(admin, surveyId, UNLOCATED_SUBMISSION);

    // GDAL follows links, so PUBLIC_URL must be the address that the server listens on.
    const server = await listenOnLoopback(createServer());
    const config = { ...dependencies.config, PUBLIC_URL: getBaseUrl(server) };
    server.on("request", createApp({ ...dependencies, config }));
    await provide(config.PUBLIC_URL + (await createFeed(admin, surveyId)).path);
    server.close().closeAllConnections();
  },
});

test("ogrinfo takes the geometry and field types from the schema, not the first page", async ({
  feedUrl,
}) => {
  const summary = await runGdal("ogrinfo", feedUrl, "-so", "responses");

  expect(summary.split("\n").map((line) => line.replace(" (0.0)", ""))).toEqual(
    expect.arrayContaining([
      "Geometry: Point",
      "Feature Count: 3",
      "Extent: (-0.127586, 51.507218) - (-0.127586, 51.507218)",
      "depth: Real",
      "large_count: Integer64",
      "household_income: Real",
      "planted_on: Date",
      "visit_time: Time",
      "checked_at: DateTime",
      "tag: String",
    ]),
  );
});

test("ogr2ogr reads every answer from every page", async ({ feedUrl }) => {
  const { Owner, depth, ...answers } = EDGE_CASE_SCALAR_ANSWERS;
  const { lat, lon, accuracyM } = EDGE_CASE_LOCATION;

  const features = await readLayer(feedUrl, "responses");

  expect(features).toMatchObject([
    { geometry: null, properties: FIRST_PAGE_ANSWERS },
    {
      geometry: { coordinates: [lon, lat] },
      properties: {
        ...answers,
        Owner_2: Owner,
        // GDAL's GeoJSON writer rounds it. The next test compares the value that was read.
        depth: expect.closeTo(depth, 15),
        visit_time: `${answers.visit_time}:00`,
        hazards: "wires road",
        location_lat: lat,
        location_lon: lon,
        location_accuracy_m: accuracyM,
        photo: `attachments/${COMPLETE_SUBMISSION.id}/${EDGE_CASE_FILES[0].id}.jpg`,
      },
    },
    { geometry: null, properties: UNLOCATED_SUBMISSION.answers },
  ]);
});

test("ogr2ogr reads a decimal to its last digit", async ({ feedUrl }) => {
  const condition = `depth = ${EDGE_CASE_SCALAR_ANSWERS.depth} and depth <> -0.3`;

  const features = await readLayer(feedUrl, "responses", "-where", condition);

  expect(features).toMatchObject([{ properties: { response_id: COMPLETE_SUBMISSION.id } }]);
});

test("ogr2ogr reads a repeat's rows with their own points", async ({ feedUrl }) => {
  const { lat, lon } = EDGE_CASE_STEM_POINT;

  expect(await readLayer(feedUrl, "stems")).toMatchObject([
    {
      geometry: { coordinates: [lon, lat] },
      properties: { response_id: COMPLETE_SUBMISSION.id, girth: 1.25 },
    },
    { geometry: null, properties: { response_id: COMPLETE_SUBMISSION.id, girth: 3 } },
  ]);
});

test("ogr2ogr reads a nested repeat's rows with their parent's id", async ({ feedUrl }) => {
  const parentRowId = `${COMPLETE_SUBMISSION.id}_${EDGE_CASE_STEM_ROWS[0].id}`;

  expect(await readLayer(feedUrl, "defects")).toMatchObject(
    EDGE_CASE_DEFECT_ROWS.map(({ answers }) => ({ properties: { ...answers, parent_row_id: parentRowId } })),
  );
});

test("ogr2ogr reads the response in a spatial filter", async ({ feedUrl }) => {
  const features = await readLayer(feedUrl, "responses", "-spat", "-1", "51", "0", "52");

  expect(features).toMatchObject([{ properties: { response_id: COMPLETE_SUBMISSION.id } }]);
});

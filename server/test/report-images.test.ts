import sharp from "sharp";
import { expect } from "vitest";
import { buildFile, declareFiles, PHOTO, uploadFile, type TestFile } from "./support/attachments.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { test as baseTest, type Client } from "./support/fixtures.ts";
import { createImage, startSource, startXyzSource } from "./support/map-sources.ts";
import { createTemplate, readReport, runReportExport } from "./support/reports.ts";
import { createPublishedSurvey, createResponse, updateSurvey } from "./support/requests.ts";
import { buildXyzSource, createLayer, createWebMap, locatePosition } from "./support/web-maps.ts";
import { buildParagraphs, readWordFile, type WordContent, type WordPicture } from "./support/word-files.ts";

const LOCATION = { lat: 52.73, lon: -4.08, accuracyM: 5, source: "gps" } as const;
const QUESTIONS = (["photo", "signature", "audio", "geopoint"] as const).map((type) =>
  buildQuestion(type, { type }),
);
const RGB = { teal: [0, 128, 128], marker: [184, 20, 124], background: [247, 243, 245] };
const JPEG_TOLERANCE = 12;

const test = baseTest.extend<{ surveyId: string; webMapId: string }>({
  surveyId: async ({ admin }, provide) =>
    provide(await createPublishedSurvey(admin, { definition: buildDefinition({ questions: QUESTIONS }) })),
  webMapId: async ({ admin, surveyId }, provide) => {
    const webMapId = await createWebMap(admin);
    await updateSurvey(admin, surveyId, { webMapId });
    await provide(webMapId);
  },
});

async function renderFileReport(
  admin: Client,
  surveyId: string,
  file: TestFile,
  text: string,
): Promise<WordContent> {
  const { id } = await createResponse(admin, surveyId, declareFiles(file));
  await uploadFile(admin, id, file).expect(201);
  return readReport(admin, id, { templateId: await createTemplate(admin, surveyId, buildParagraphs(text)) });
}

async function renderReportMap(admin: Client, surveyId: string): Promise<WordPicture> {
  const { id } = await createResponse(admin, surveyId, { answers: { geopoint: LOCATION } });
  const templateId = await createTemplate(admin, surveyId, buildParagraphs("{@map}"));
  return (await readReport(admin, id, { templateId })).pictures[0];
}

async function expectColor(
  { content }: WordPicture,
  [left, top]: number[],
  expectedRgb: number[],
): Promise<void> {
  const rgb = await sharp(content).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  const differences = expectedRgb.map((value, index) => Math.abs(value - rgb[index]));
  expect(Math.max(...differences), `pixel is ${[...rgb].join()}`).toBeLessThan(JPEG_TOLERANCE);
}

test("turns a photo upright, keeps its proportions and downsizes it", async ({ admin, surveyId }) => {
  const content = await sharp({ create: { width: 2000, height: 1000, channels: 3, background: "teal" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { pictures } = await renderFileReport(admin, surveyId, buildFile({ content }), "{photo:10cm}");

  expect(pictures).toMatchObject([{ widthCm: 5, heightCm: 10 }]);
  expect(await sharp(pictures[0].content).metadata()).toMatchObject({ width: 400, height: 800 });
});

test("converts a WebP photo, which Word cannot show", async ({ admin, surveyId }) => {
  const photo = buildFile({ content: await createImage("webp"), mime: "image/webp" });

  const { pictures } = await renderFileReport(admin, surveyId, photo, "{photo}");

  expect((await sharp(pictures[0].content).metadata()).format).toBe("jpeg");
});

test("shows a transparent signature on white", async ({ admin, surveyId }) => {
  const create = { width: 300, height: 100, channels: 4, background: "transparent" } as const;
  const content = await sharp({ create }).png().toBuffer();

  const { pictures } = await renderFileReport(
    admin,
    surveyId,
    buildFile({ content, kind: "signature", mime: "image/png" }),
    "{signature}",
  );

  expect(pictures).toMatchObject([{ widthCm: 6, heightCm: 2 }]);
  await expectColor(pictures[0], [10, 10], [255, 255, 255]);
});

test("says that a photo cannot be decoded", async ({ admin, surveyId }) => {
  const { paragraphs } = await renderFileReport(admin, surveyId, PHOTO, "{photo}");

  expect(paragraphs).toEqual(["[This photo could not be read]"]);
});

test("says in the report and its export that a photo has not arrived", async ({
  admin,
  surveyId,
  runJobs,
}) => {
  await createResponse(admin, surveyId, declareFiles(PHOTO));

  const { content, notices } = await runReportExport(admin, runJobs, surveyId);

  expect((await readWordFile(content)).paragraphs).toContain("[This photo has not arrived from the device]");
  expect(notices).toMatchObject([
    { message: expect.stringContaining("have not arrived or could not be read: 1") },
  ]);
});

test("draws a marker and the attribution on the survey's base layer", async ({
  admin,
  surveyId,
  webMapId,
}) => {
  const settings = { isBaseLayer: true, attribution: "© Town <GIS> & co" };
  await createLayer(admin, webMapId, buildXyzSource(await startXyzSource()), settings);

  const map = await renderReportMap(admin, surveyId);

  expect(map.description).toBe("Map. © Town <GIS> & co");
  await expectColor(map, [10, 10], RGB.teal);
  await expectColor(map, [512, 226], RGB.marker);
});

test.for([17, 14])(
  "centres the map on the response when a layer ends at zoom %i",
  async (maxZoom, { admin, surveyId, webMapId }) => {
    const { tilePath, pixel } = locatePosition([LOCATION.lon, LOCATION.lat], maxZoom);
    const dot = `<svg width="256" height="256"><circle cx="${pixel[0]}" cy="${pixel[1]}" r="10" fill="teal"/></svg>`;
    const body = await sharp(Buffer.from(dot)).png().toBuffer();
    const source = await startSource(({ pathname }) =>
      pathname === `/${tilePath}.png` ? { body } : { status: 404 },
    );
    await createLayer(admin, webMapId, buildXyzSource(source), { maxZoom });

    const map = await renderReportMap(admin, surveyId);

    await expectColor(map, [512, 246], RGB.teal);
    await expectColor(map, [700, 246], RGB.background);
  },
);

test("applies a layer's opacity and leaves out a hidden layer", async ({ admin, surveyId, webMapId }) => {
  const source = buildXyzSource(await startXyzSource());
  await createLayer(admin, webMapId, source, { isBaseLayer: true, opacity: 0.5 });
  await createLayer(admin, webMapId, source, { visible: false });

  await expectColor(await renderReportMap(admin, surveyId), [10, 10], [124, 186, 187]);
});

test("draws a plain map for a survey with no layers", async ({ admin, surveyId }) => {
  const map = await renderReportMap(admin, surveyId);

  await expectColor(map, [700, 246], RGB.background);
  await expectColor(map, [512, 226], RGB.marker);
});

test("draws a plain map that names a layer whose source fails", async ({ admin, surveyId, webMapId }) => {
  const source = await startXyzSource();
  await createLayer(admin, webMapId, buildXyzSource(source), { isBaseLayer: true, attribution: "© Town" });
  source.createReply = () => ({ status: 500 });

  const map = await renderReportMap(admin, surveyId);

  expect(map.description).toBe("Map. Streets could not be loaded");
  await expectColor(map, [512, 226], RGB.marker);
});

test.for([
  { lat: 90, lon: 180 },
  { lat: -90, lon: -180 },
])("draws a map at $lat, $lon", async (position, { admin, surveyId, webMapId }) => {
  await createLayer(admin, webMapId, buildXyzSource(await startXyzSource()));
  const { id } = await createResponse(admin, surveyId, {
    answers: { geopoint: { ...LOCATION, ...position } },
  });

  const { pictures } = await readReport(admin, id);

  await expectColor(pictures[0], [512, 226], RGB.marker);
});

test("fits a summary's map to the matching responses", async ({ admin, surveyId, runJobs }) => {
  await createResponse(admin, surveyId, { answers: {} });
  for (const lon of [-45, 45]) {
    await createResponse(admin, surveyId, { answers: { geopoint: { ...LOCATION, lon } } });
  }

  const { content } = await runReportExport(admin, runJobs, surveyId, { templateId: "starter_summary" });

  const [map] = (await readWordFile(content)).pictures;
  await expectColor(map, [256, 240], RGB.marker);
  await expectColor(map, [768, 240], RGB.marker);
});

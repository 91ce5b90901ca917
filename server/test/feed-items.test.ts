import type { Answers, Geopoint, RepeatRow } from "@cairnfield/form-engine";
import { describe, expect } from "vitest";
import { buildDefinition, buildQuestion, buildRepeatRow } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS } from "./support/fake-clock.ts";
import { createFeed, findLinkPath, readPages } from "./support/feeds.ts";
import { test as baseTest } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse, deleteResponse } from "./support/requests.ts";

const DEFINITION = buildDefinition({
  questions: [
    buildQuestion("tag"),
    buildQuestion("height", { type: "decimal" }),
    buildQuestion("location", { type: "geopoint" }),
    buildQuestion("stems", { type: "repeat" }),
    buildQuestion("stem_tag", { parentRepeatId: "stems" }),
    buildQuestion("base", { type: "geopoint", parentRepeatId: "stems" }),
    buildQuestion("crown", { type: "geopoint", parentRepeatId: "stems" }),
    buildQuestion("defects", { type: "repeat", parentRepeatId: "stems" }),
    buildQuestion("defect_tag", { parentRepeatId: "defects" }),
  ],
});

function buildPoint(lon: number, lat: number): Geopoint {
  return { lon, lat, accuracyM: null, source: "map" };
}

function buildRows(...answerSets: Answers[]): RepeatRow[] {
  return answerSets.map(buildRepeatRow);
}

interface Fixtures {
  surveyId: string;
  collectionsPath: string;
  /** Stores one response a day from `START_TIME`, and returns their ids. */
  submitResponses: (...answerSets: Answers[]) => Promise<string[]>;
  /** Follows `next` links from a path below the collections, and returns the tags on each page. */
  readTags: (path: string) => Promise<unknown[][]>;
}

const test = baseTest.extend<Fixtures>({
  surveyId: async ({ admin }, provide) =>
    provide(await createPublishedSurvey(admin, { definition: DEFINITION })),
  collectionsPath: async ({ admin, surveyId }, provide) =>
    provide(`${(await createFeed(admin, surveyId)).path}/collections`),
  submitResponses: ({ admin, surveyId, clock }, provide) =>
    provide(async (...answerSets) => {
      const ids: string[] = [];
      for (const answers of answerSets) {
        ids.push((await createResponse(admin, surveyId, { answers })).id);
        clock.advanceTime(DAY_MS);
      }
      return ids;
    }),
  readTags: ({ anonymous, collectionsPath }, provide) =>
    provide(async (path) => {
      const pages = await readPages(anonymous, `${collectionsPath}/${path}`);
      return pages.map((page) =>
        page.map(({ properties }) => properties.tag ?? properties.stem_tag ?? properties.defect_tag),
      );
    }),
});

describe("paging", () => {
  test("pages oldest first, with no next link on a full last page", async ({ submitResponses, readTags }) => {
    await submitResponses({ tag: "a" }, { tag: "b" }, { tag: "c" }, { tag: "d" });

    expect(await readTags("responses/items?limit=2")).toEqual([
      ["a", "b"],
      ["c", "d"],
    ]);
  });

  test("skips no response when one on an earlier page is deleted", async ({
    admin,
    surveyId,
    collectionsPath,
    submitResponses,
  }) => {
    const [firstId, secondId] = await submitResponses({ tag: "a" }, { tag: "b" });
    const { body: firstPage } = await admin.get(`${collectionsPath}/responses/items?limit=1`);
    await deleteResponse(admin, surveyId, firstId);

    const pages = await readPages(admin, findLinkPath(firstPage.links, "next") ?? "");

    expect(pages).toMatchObject([[{ id: secondId }]]);
  });

  test("starts at an offset, and continues by cursor", async ({ submitResponses, readTags }) => {
    await submitResponses({ tag: "a" }, { tag: "b" }, { tag: "c" }, { tag: "d" });

    expect(await readTags("responses/items?limit=2&offset=1&f=json")).toEqual([["b", "c"], ["d"]]);
  });

  test("continues from the previous page's end for the next offset", async ({
    admin,
    surveyId,
    collectionsPath,
    submitResponses,
    readTags,
  }) => {
    const [firstId] = await submitResponses({ tag: "a" }, { tag: "b" }, { tag: "c" });
    await admin.get(`${collectionsPath}/responses/items?limit=1&offset=0`).expect(200);
    await deleteResponse(admin, surveyId, firstId);

    expect(await readTags("responses/items?offset=1")).toEqual([["b", "c"]]);
  });

  test("counts an offset from the start a minute after the previous page", async ({
    admin,
    surveyId,
    clock,
    submitResponses,
    readTags,
  }) => {
    const [firstId] = await submitResponses({ tag: "a" }, { tag: "b" }, { tag: "c" });
    await readTags("responses/items?limit=1");
    await deleteResponse(admin, surveyId, firstId);

    clock.advanceTime(MINUTE_MS);

    expect(await readTags("responses/items?offset=1")).toEqual([["c"]]);
  });

  test("does not continue from a page with another filter", async ({ submitResponses, readTags }) => {
    await submitResponses({ tag: "a" }, { tag: "b" }, { tag: "c" });
    await readTags("responses/items?limit=1&datetime=2026-03-03/..");

    expect(await readTags("responses/items?offset=1")).toEqual([["b", "c"]]);
  });

  test("accepts a limit above the maximum", async ({ submitResponses, readTags }) => {
    await submitResponses({ tag: "a" });

    expect(await readTags("responses/items?limit=1000000")).toEqual([["a"]]);
  });

  test("fills a page that takes several batches", async ({ submitResponses, readTags }) => {
    const tags = Array.from({ length: 1_200 }, (_, index) => String(index));
    await submitResponses({ stems: buildRows(...tags.map((tag) => ({ stem_tag: tag }))) });

    expect(await readTags("stems/items?limit=1100")).toEqual([tags.slice(0, 1_100), tags.slice(1_100)]);
  });

  test("pages a repeat within a response and past responses with no rows", async ({
    submitResponses,
    readTags,
  }) => {
    const stems = buildRows({ stem_tag: "a" }, { stem_tag: "b" }, { stem_tag: "c" });
    await submitResponses({}, { stems }, {}, { stems: buildRows({ stem_tag: "d" }, { stem_tag: "e" }) }, {});

    expect(await readTags("stems/items?limit=2")).toEqual([["a", "b"], ["c", "d"], ["e"]]);
  });

  test("pages a nested repeat across its parent rows from an offset", async ({
    submitResponses,
    readTags,
  }) => {
    const stems = buildRows(
      { defects: buildRows({ defect_tag: "a" }, { defect_tag: "b" }) },
      { stem_tag: "sound" },
      { defects: buildRows({ defect_tag: "c" }, { defect_tag: "d" }) },
    );
    await submitResponses({ stems });

    expect(await readTags("defects/items?limit=2&offset=1")).toEqual([["b", "c"], ["d"]]);
  });

  test("omits another survey's responses", async ({ admin, readTags }) => {
    await createResponse(admin, await createPublishedSurvey(admin));

    expect(await readTags("responses/items")).toEqual([[]]);
  });
});

describe("bbox", () => {
  const ANSWER_SETS: Answers[] = [
    { tag: "unlocated" },
    { tag: "north", location: buildPoint(5, 10) },
    { tag: "dateline", location: buildPoint(179.5, 5) },
    { tag: "south", location: buildPoint(0, 0.1) },
    { tag: "polar", location: buildPoint(5, 80) },
  ];

  test.for([
    { query: "bbox=0,0.1,5,10", expectedTags: ["south", "north", "unlocated"] },
    { query: "bbox=0,0.1,-100,5,10,100", expectedTags: ["south", "north", "unlocated"] },
    { query: "bbox=170,0,-170,10", expectedTags: ["dateline", "unlocated"] },
    { query: "bbox=-200,-100,200,100&offset=2", expectedTags: ["north", "polar", "unlocated"] },
    { query: "bbox=0,0,5,10&datetime=2026-03-03", expectedTags: ["north"] },
  ])("selects $expectedTags for $query", async ({ query, expectedTags }, { submitResponses, readTags }) => {
    await submitResponses(...ANSWER_SETS);

    expect((await readTags(`responses/items?limit=1&${query}`)).flat()).toEqual(expectedTags);
  });

  test("pages through responses that share a position or have none", async ({
    submitResponses,
    readTags,
  }) => {
    const location = buildPoint(1, 1);
    await submitResponses({ tag: "a", location }, { tag: "b", location }, { tag: "c" }, { tag: "d" });

    const tags = (await readTags("responses/items?limit=1&bbox=0,0,2,2")).flat();

    expect(tags.toSorted()).toEqual(["a", "b", "c", "d"]);
  });

  test.for([
    { bbox: "-1e-7,0,2,2", expectedTags: ["base inside", "crown inside", "unlocated"] },
    { bbox: "170,0,-170,2", expectedTags: ["base outside", "crown outside", "unlocated"] },
  ])(
    "selects a repeat's rows in $bbox by their first point",
    async ({ bbox, expectedTags }, { submitResponses, readTags }) => {
      const [inside, outside] = [buildPoint(1, 1), buildPoint(-175, 1)];
      const stems = buildRows(
        { stem_tag: "base outside", base: outside, crown: inside },
        { stem_tag: "base inside", base: inside, crown: outside },
        { stem_tag: "crown outside", crown: outside },
        { stem_tag: "crown inside", crown: inside },
        { stem_tag: "unlocated" },
      );
      await submitResponses({ location: buildPoint(50, 50), stems });

      expect((await readTags(`stems/items?limit=2&bbox=${bbox}`)).flat()).toEqual(expectedTags);
    },
  );
});

test.for([
  { datetime: "2026-03-03T13:00:00+01:00", expectedTags: ["3rd"] },
  { datetime: "2026-03-02/2026-03-03", expectedTags: ["2nd", "3rd"] },
  { datetime: "../2026-03-03T12:00:00Z", expectedTags: ["2nd", "3rd"] },
  { datetime: "2026-03-03T12:00:00.001Z/", expectedTags: ["4th"] },
  { datetime: "0000-01-01T00:00:00Z/9999-12-31T23:59:59Z", expectedTags: ["2nd", "3rd", "4th"] },
])(
  "selects $expectedTags for datetime $datetime",
  async ({ datetime, expectedTags }, { submitResponses, readTags }) => {
    await submitResponses({ tag: "2nd" }, { tag: "3rd" }, { tag: "4th" });

    expect((await readTags(`responses/items?limit=1&datetime=${datetime}`)).flat()).toEqual(expectedTags);
  },
);

test.for([
  "tag=a",
  "f=html",
  "cursor=abc",
  "offset=-1",
  "offset=1e30",
  "limit=0",
  "limit=1.5",
  "limit=1&limit=2",
  "bbox=1,2,3",
  "bbox=0,5,1,4",
  "bbox=0,0,,1",
  "bbox=0,0,Infinity,1",
  "datetime=today",
  "datetime=../..",
  "datetime=2026-02-30",
  "datetime=2026-03-04/2026-03-03",
])("refuses the query %s with 400", async (query, { anonymous, collectionsPath }) => {
  const reply = await anonymous.get(`${collectionsPath}/responses/items?${query}`);

  expect(reply.status).toBe(400);
});

describe("features", () => {
  test("gives a response with no location a null geometry and every property", async ({
    anonymous,
    collectionsPath,
    submitResponses,
  }) => {
    await submitResponses({ tag: "a" });

    const { body: page } = await anonymous.get(`${collectionsPath}/responses/items`);

    expect(page).toMatchObject({
      numberReturned: 1,
      features: [{ geometry: null, properties: { tag: "a", height: null, location_lat: null } }],
    });
  });

  test("writes a whole decimal with a fraction, and an integer without", async ({
    anonymous,
    collectionsPath,
    submitResponses,
  }) => {
    await submitResponses({ height: 3 });

    const { text } = await anonymous.get(`${collectionsPath}/responses/items`);

    expect(text).toContain('"height":3.0,');
    expect(text).toContain('"survey_version":1,');
  });

  test.for(["responses", "stems"])(
    "gets a feature of %s by its id",
    async (tableName, { anonymous, collectionsPath, submitResponses }) => {
      await submitResponses({
        location: buildPoint(1, 2),
        stems: buildRows({ stem_tag: "a" }, { stem_tag: "b" }),
      });
      const itemsPath = `${collectionsPath}/${tableName}/items`;
      const expectedFeature = (await anonymous.get(itemsPath)).body.features.at(-1);

      const { body: feature } = await anonymous.get(`${itemsPath}/${expectedFeature.id}`).expect(200);

      expect(feature).toEqual({ ...expectedFeature, links: expect.any(Array) });
    },
  );

  test("finds no feature for a malformed id", async ({ admin, collectionsPath }) => {
    const reply = await admin.get(`${collectionsPath}/responses/items/1`);

    expect(reply.status).toBe(404);
  });

  test("finds no feature for another table's id", async ({ admin, collectionsPath, submitResponses }) => {
    const [responseId] = await submitResponses({ stems: buildRows({ stem_tag: "a" }) });

    const reply = await admin.get(`${collectionsPath}/stems/items/${responseId}`);

    expect(reply.status).toBe(404);
  });

  test("finds no feature for another survey's id", async ({ admin, collectionsPath }) => {
    const { id } = await createResponse(admin, await createPublishedSurvey(admin));

    const reply = await admin.get(`${collectionsPath}/responses/items/${id}`);

    expect(reply.status).toBe(404);
  });
});

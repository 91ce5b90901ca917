import type { Agent } from "supertest";
import { describe, expect } from "vitest";
import { BYTES_PER_MEGABYTE } from "../src/units.ts";
import { START_TIME } from "./support/fake-clock.ts";
import { buildAddressCsv, test, uploadAddresses } from "./support/web-maps.ts";

const ADDRESS_CSV = buildAddressCsv(
  "120 High Street",
  "Flat 12, 3 High Street",
  "12 Highfield Road",
  "12 High Street",
  "2 High Street",
  "7 Rue de l'Église",
  "9 Große Straße",
  "1 St John's Close",
  "5 улица Ленина",
);

async function searchLabels(client: Agent, query: string): Promise<string[]> {
  const { body: results } = await client.get("/geocode").query({ q: query }).expect(200);
  return results.map(({ label }: { label: string }) => label);
}

describe("PUT /addresses", () => {
  test("refuses a file over 25 MB", async ({ admin }) => {
    const reply = await uploadAddresses(admin, Buffer.alloc(26 * BYTES_PER_MEGABYTE));

    expect(reply).toMatchObject({ status: 413, body: { code: "payload_too_large" } });
  });

  test.for([
    { fault: "a bad row", file: "label,lat,lon\n1 New Road,52,-4\n2 New Road,north,-4" },
    { fault: "a truncated row", file: "label,lat,lon,note\n1 New Road,52,-4,\n2 New Road,52,-4" },
    { fault: "another format", file: '{"type": "FeatureCollection", "features": []}' },
  ])("keeps the old list after a file with $fault", async ({ file }, { admin }) => {
    await uploadAddresses(admin, buildAddressCsv("1 Old Road")).expect(200);

    const reply = await uploadAddresses(admin, file);

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_file" } });
    expect(await searchLabels(admin, "road")).toEqual(["1 Old Road"]);
  });

  test("replaces the old list", async ({ admin }) => {
    await uploadAddresses(admin, buildAddressCsv("1 Old Road", "2 Old Road")).expect(200);

    const reply = await uploadAddresses(admin, buildAddressCsv("1 New Road"));

    expect(reply.body).toEqual({ count: 1, isPublic: false, updatedAt: START_TIME });
    expect(await searchLabels(admin, "road")).toEqual(["1 New Road"]);
  });

  test("leaves one whole list after parallel uploads", async ({ admin }) => {
    await Promise.all(
      ["1 Old Road", "1 New Road"].map((label) => uploadAddresses(admin, buildAddressCsv(label)).expect(200)),
    );

    expect(await searchLabels(admin, "road")).toHaveLength(1);
  });

  test("converts projected coordinates", async ({ admin }) => {
    await uploadAddresses(admin, "label;easting;northing\nHarbour;259642,375;316736,32", {
      wkid: 27700,
    }).expect(200);

    const reply = await admin.get("/geocode?q=harbour");

    expect(reply.body).toEqual([
      { label: "Harbour", lat: expect.closeTo(52.73, 5), lon: expect.closeTo(-4.08, 5) },
    ]);
  });

  test.for([
    { csv: 'label,x,y\nHarbour,"259,642","316,736"', cause: 'row 2: x "259,642" is ambiguous' },
    { csv: "label,x,y\nHarbour,259642,9316736", cause: "row 2: x 259642, y 9316736 is outside the area" },
    { csv: buildAddressCsv("Harbour"), cause: "needs the columns x and y" },
  ])("refuses a projected file with: $cause", async ({ csv, cause }, { admin }) => {
    const reply = await uploadAddresses(admin, csv, { wkid: 27700 });

    expect(reply.body.detail).toContain(cause);
  });
});

test("DELETE /addresses leaves nothing to search", async ({ admin }) => {
  await uploadAddresses(admin, ADDRESS_CSV).expect(200);

  await admin.delete("/addresses").expect(204);

  expect((await admin.get("/addresses")).body).toEqual({ count: 0, isPublic: false, updatedAt: null });
  expect(await searchLabels(admin, "high")).toEqual([]);
});

describe("GET /geocode", () => {
  test.for([
    { query: "12 high st", labels: ["12 High Street", "Flat 12, 3 High Street", "120 High Street"] },
    { query: "street HIGH, 2", labels: ["2 High Street"] },
    { query: "highf", labels: ["12 Highfield Road"] },
    { query: "eglise", labels: ["7 Rue de l'Église"] },
    { query: "grosse strasse", labels: ["9 Große Straße"] },
    { query: "st johns", labels: ["1 St John's Close"] },
    { query: "ЛЕНИН", labels: ["5 улица Ленина"] },
    { query: "igh", labels: [] },
    { query: "% _ * \\ \u0000", labels: [] },
    { query: "2 & high:* | !street';--", labels: ["2 High Street"] },
  ])("answers $query", async ({ query, labels }, { admin }) => {
    await uploadAddresses(admin, ADDRESS_CSV).expect(200);

    expect(await searchLabels(admin, query)).toEqual(labels);
  });

  test("lists the first 10 matches by house number", async ({ admin }) => {
    const labels = Array.from({ length: 30 }, (_, index) => `${index + 1} Mill Road`);
    await uploadAddresses(admin, buildAddressCsv(...labels.toReversed())).expect(200);

    expect(await searchLabels(admin, "mill")).toEqual(labels.slice(0, 10));
  });

  test("does not search another organization's list", async ({ admin, otherOrgAdmin }) => {
    await uploadAddresses(admin, buildAddressCsv("1 North Road")).expect(200);
    await uploadAddresses(otherOrgAdmin, buildAddressCsv("1 South Road", "2 South Road")).expect(200);

    expect(await searchLabels(admin, "road")).toEqual(["1 North Road"]);
  });

  test.for([
    { isPublic: false, resultCount: 0 },
    { isPublic: true, resultCount: 1 },
  ])(
    "gives a public code $resultCount results when isPublic is $isPublic",
    async ({ isPublic, resultCount }, { admin, anonymous, publicCode }) => {
      await uploadAddresses(admin, ADDRESS_CSV).expect(200);
      await admin.patch("/addresses").send({ isPublic }).expect(200);

      const { body: results } = await anonymous.get("/geocode").query({ q: "highfield", publicCode });
      const { body: surveyMap } = await anonymous.get(`/public/${publicCode}/web-map`);

      expect(results).toHaveLength(resultCount);
      expect(surveyMap.hasAddressSearch).toBe(isPublic);
    },
  );
});

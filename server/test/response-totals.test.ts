import type { Geopoint } from "@cairnfield/form-engine";
import { sql } from "drizzle-orm";
import { describe, expect } from "vitest";
import { responses } from "../src/db/schema/responses.ts";
import type { ResponseTotals, TotalsRequest } from "../src/modules/dashboards/schemas.ts";
import { countBlockedQueries } from "./support/databases.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import { test, type Client } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse, enablePublicAccess } from "./support/requests.ts";

async function getTotals(
  admin: Client,
  surveyId: string,
  request: Partial<TotalsRequest> = {},
): Promise<ResponseTotals> {
  const reply = await admin.post(`/surveys/${surveyId}/response-totals`).send(request).expect(200);
  return reply.body;
}

function listActiveDays({ days }: ResponseTotals): ResponseTotals["days"] {
  return days.filter(({ count }) => count > 0);
}

test("a survey with no responses has 14 empty days", async ({ admin }) => {
  const totals = await getTotals(admin, await createPublishedSurvey(admin));

  expect(totals).toEqual({
    matchingCount: 0,
    totalCount: 0,
    previousCount: null,
    todayCount: 0,
    latestReceivedAt: null,
    contributorCount: 0,
    anonymousCount: 0,
    medianAccuracyM: null,
    days: Array(14).fill({ date: expect.any(String), count: 0 }),
    implausibleDateCount: 0,
  });
});

test("totalCount ignores the filter", async ({ admin }) => {
  const surveyId = await createPublishedSurvey(admin);
  await createResponse(admin, surveyId, { answers: { species: "oak" } });
  await createResponse(admin, surveyId, { answers: { species: "elm" } });

  const totals = await getTotals(admin, surveyId, { filter: { search: "elm" } });

  expect(totals).toMatchObject({
    matchingCount: 1,
    totalCount: 2,
    todayCount: 1,
    latestReceivedAt: START_TIME,
  });
});

test("a deleted response is not counted", async ({ admin, database }) => {
  const surveyId = await createPublishedSurvey(admin);
  await createResponse(admin, surveyId);
  await database.update(responses).set({ deletedAt: new Date(START_TIME) });

  expect(await getTotals(admin, surveyId)).toMatchObject({ matchingCount: 0, totalCount: 0 });
});

test("each member is one contributor, and anonymous authors are none", async ({
  admin,
  member,
  anonymous,
}) => {
  const surveyId = await createPublishedSurvey(admin);
  await createResponse(anonymous, surveyId, { publicCode: await enablePublicAccess(admin, surveyId) });
  for (const author of [admin, member, member]) await createResponse(author, surveyId);

  expect(await getTotals(admin, surveyId)).toMatchObject({ contributorCount: 2, anonymousCount: 1 });
});

test("the median accuracy leaves out locations that GPS did not give", async ({ admin }) => {
  const definition = buildDefinition({ questions: [buildQuestion("location", { type: "geopoint" })] });
  const surveyId = await createPublishedSurvey(admin, { definition });
  for (const accuracyM of [3, 4, null]) {
    const location: Geopoint = { lat: 1, lon: 2, accuracyM, source: accuracyM === null ? "map" : "gps" };
    await createResponse(admin, surveyId, { answers: { location } });
  }

  expect(await getTotals(admin, surveyId)).toMatchObject({ medianAccuracyM: 3.5 });
});

test("previousCount covers as long a time before the period as has passed in it", async ({
  admin,
  clock,
}) => {
  const surveyId = await createPublishedSurvey(admin);
  for (let dayIndex = 0; dayIndex < 5; dayIndex++) {
    await createResponse(admin, surveyId);
    clock.advanceTime(DAY_MS);
  }

  const filter = { from: "2026-03-05T12:00:00Z", before: "2026-04-01T00:00:00Z" };
  const totals = await getTotals(admin, surveyId, { filter });

  expect(totals).toMatchObject({ matchingCount: 2, previousCount: 2, totalCount: 5 });
});

describe("days", () => {
  test.for([
    { timeZone: "Pacific/Pago_Pago", date: "2026-03-02" },
    { timeZone: "Pacific/Kiritimati", date: "2026-03-03" },
  ])("follow the time zone $timeZone", async ({ timeZone, date }, { admin }) => {
    const surveyId = await createPublishedSurvey(admin);
    await createResponse(admin, surveyId);

    const totals = await getTotals(admin, surveyId, { timeZone });

    expect(totals.days.at(-1)).toEqual({ date, count: 1 });
  });

  test("start at midnight again after daylight saving time skipped one", async ({ admin, clock }) => {
    const surveyId = await createPublishedSurvey(admin);
    // 00:30 on 9 March in Havana, where 8 March started at 01:00.
    clock.advanceTime(7 * DAY_MS - 450 * MINUTE_MS);
    await createResponse(admin, surveyId);

    const filter = { from: "2026-03-08T01:00:00-04:00" };
    const totals = await getTotals(admin, surveyId, { filter, timeZone: "America/Havana" });

    expect(totals.days).toEqual([
      { date: "2026-03-08", count: 0 },
      { date: "2026-03-09", count: 1 },
    ]);
  });

  test("follow the filter's dateField", async ({ admin, clock }) => {
    const surveyId = await createPublishedSurvey(admin);
    clock.advanceTime(3 * DAY_MS);
    await createResponse(admin, surveyId, { createdAt: "2026-03-03T08:00:00Z" });

    const totals = await getTotals(admin, surveyId, { filter: { dateField: "started" } });

    expect(listActiveDays(totals)).toEqual([{ date: "2026-03-03", count: 1 }]);
  });

  test.for(["1970-01-01T00:00:00Z", "2099-01-01T00:00:00Z"])(
    "omit a response whose createdAt is %s",
    async (createdAt, { admin }) => {
      const surveyId = await createPublishedSurvey(admin);
      await createResponse(admin, surveyId, { createdAt });

      const totals = await getTotals(admin, surveyId, { filter: { dateField: "started" } });

      expect(totals).toMatchObject({ matchingCount: 1, implausibleDateCount: 1, days: { length: 14 } });
    },
  );

  test("span from a year before the survey to today at most", async ({ admin }) => {
    const filter = { from: "1000-01-01T00:00:00Z", before: "9999-01-01T00:00:00Z" };

    const { days } = await getTotals(admin, await createPublishedSurvey(admin), { filter });

    expect([days[0].date, days.at(-1)?.date]).toEqual(["2025-03-01", "2026-03-02"]);
  });

  test("are none for a period in the future", async ({ admin }) => {
    const filter = { from: "2030-01-01T00:00:00Z" };

    const totals = await getTotals(admin, await createPublishedSurvey(admin), { filter });

    expect(totals).toMatchObject({ days: [], previousCount: null });
  });
});

test("an unknown time zone is refused", async ({ admin }) => {
  const surveyId = await createPublishedSurvey(admin);

  const reply = await admin.post(`/surveys/${surveyId}/response-totals`).send({ timeZone: "Moon/Base" });

  expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
});

test("slow aggregates leave the pool's other connections to other requests", async ({
  admin,
  database,
  pool,
}) => {
  const surveyId = await createPublishedSurvey(admin);

  const pendingTotals = await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${responses}`);
    const requests = Array.from({ length: 12 }, () => getTotals(admin, surveyId));
    await expect.poll(() => countBlockedQueries(pool), { timeout: 30_000 }).toBeGreaterThanOrEqual(3);

    await admin.get("/groups").expect(200);

    expect(await countBlockedQueries(pool)).toBe(3);
    return requests;
  });
  await Promise.all(pendingTotals);
});

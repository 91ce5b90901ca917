import { randomUUID } from "node:crypto";
import type { Answers, Geopoint } from "@cairnfield/form-engine";
import fc from "fast-check";
import { expect } from "vitest";
import type { Database } from "../src/db/database.ts";
import { responses } from "../src/db/schema/responses.ts";
import type { QuestionSummary, ResponseTotals } from "../src/modules/dashboards/schemas.ts";
import type { ResponseFilter } from "../src/modules/datasets/schemas.ts";
import { listSummaries } from "./support/dashboards.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { DAY_MS, START_TIME } from "./support/fake-clock.ts";
import { test } from "./support/fixtures.ts";
import { createPublishedSurvey } from "./support/requests.ts";

const PARAMETERS = { seed: 7, numRuns: 40 };
const CHOICE_VALUES = ["oak", "elm", "007"];
const FILTER: ResponseFilter = {
  answers: [{ questionName: "species", operator: "is_none_of", values: ["elm"] }],
};

const DEFINITION = buildDefinition({
  questions: [
    buildQuestion("species", { type: "select_one", choiceListId: "trees" }),
    buildQuestion("remarks"),
    buildQuestion("height", { type: "decimal" }),
    buildQuestion("planted_on", { type: "date" }),
    buildQuestion("stems", { type: "repeat" }),
    buildQuestion("neighbours", { type: "select_multiple", choiceListId: "trees", parentRepeatId: "stems" }),
    buildQuestion("cuts", { type: "repeat", parentRepeatId: "stems" }),
    buildQuestion("depth", { type: "integer", parentRepeatId: "cuts" }),
  ],
  choiceLists: [{ id: "trees", items: CHOICE_VALUES.map((value) => ({ value, labels: { en: value } })) }],
});

function buildRowsArbitrary<Row>(answers: fc.Arbitrary<Row>): fc.Arbitrary<{ id: string; answers: Row }[]> {
  return fc.array(fc.record({ id: fc.uuid(), answers }), { minLength: 1, maxLength: 3 });
}

const OPTIONAL = { requiredKeys: [] };
const cutArbitrary = fc.record({ depth: fc.integer({ min: -30, max: 300 }) }, OPTIONAL);
const stemArbitrary = fc.record(
  {
    neighbours: fc.shuffledSubarray(CHOICE_VALUES, { minLength: 1 }),
    cuts: buildRowsArbitrary(cutArbitrary),
  },
  OPTIONAL,
);
const answersArbitrary = fc.record(
  {
    species: fc.constantFrom(...CHOICE_VALUES),
    remarks: fc.oneof(fc.constantFrom("ok", "OK", '["oak"]', "شجرة"), fc.string({ minLength: 1 })),
    height: fc.integer({ min: -99_999, max: 99_999 }).map((thousandths) => thousandths / 1000),
    planted_on: fc
      .date({ min: new Date("1900-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
    stems: buildRowsArbitrary(stemArbitrary),
  },
  OPTIONAL,
);
const samplesArbitrary = fc.array(
  fc.record({
    answers: answersArbitrary,
    accuracyM: fc.option(fc.nat(200).map((quarters) => quarters / 4)),
    ageMs: fc.nat(20 * DAY_MS),
  }),
  { maxLength: 60, size: "max" },
);

type Sample = typeof samplesArbitrary extends fc.Arbitrary<(infer Item)[]> ? Item : never;

function getReceivedAt({ ageMs }: Sample): Date {
  return new Date(Date.parse(START_TIME) - ageMs);
}

/** Replaces the stored responses, and returns the samples that match `FILTER`. */
async function storeSamples(database: Database, surveyId: string, samples: Sample[]): Promise<Sample[]> {
  await database.delete(responses);
  const rows = samples.map((sample) => {
    const time = getReceivedAt(sample);
    const geometry: Geopoint = { lat: 1, lon: 2, accuracyM: sample.accuracyM, source: "gps" };
    const answers: Answers = JSON.parse(JSON.stringify(sample.answers));
    const times = { createdAt: time, receivedAt: time, revisedAt: time, submittedAt: START_TIME };
    return {
      id: randomUUID(),
      revisionId: randomUUID(),
      surveyId,
      surveyVersion: 1,
      answers,
      geometry,
      ...times,
    };
  });
  if (rows.length > 0) await database.insert(responses).values(rows);
  return samples.filter(({ answers }) => answers.species !== "elm");
}

function getMedian(values: number[]): number {
  const sorted = values.toSorted((left, right) => left - right);
  return (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;
}

function countValues(values: string[]): Map<string, number> {
  return new Map(values.map((value) => [value, values.filter((other) => other === value).length]));
}

function describeFrequencies(answers: (string | string[])[], listedCount: number): object {
  const values = answers.flat();
  const ranked = [...countValues(values)].sort(
    ([leftValue, leftCount], [rightValue, rightCount]) =>
      rightCount - leftCount || (leftValue < rightValue ? -1 : 1),
  );
  return {
    answeredCount: answers.length,
    counts: ranked.slice(0, listedCount),
    otherCount: ranked.slice(listedCount).reduce((total, [, count]) => total + count, 0),
  };
}

function describeNumbers(values: number[]): object {
  return {
    answeredCount: values.length,
    min: Math.min(...values),
    median: expect.closeTo(getMedian(values), 9),
    mean: expect.closeTo(values.reduce((total, value) => total + value) / values.length, 9),
    max: Math.max(...values),
  };
}

/** Checks the counts of a summary, and that its bins hold every answer once. */
function expectSummaryOf(
  summary: QuestionSummary,
  answers: (string | string[] | number | undefined)[],
): void {
  const numbers = answers.filter((answer) => typeof answer === "number");
  const texts = answers.filter((answer) => answer !== undefined && typeof answer !== "number");
  expect(summary.kind === "count").toBe(numbers.length + texts.length === 0);
  if (summary.kind === "frequencies") {
    const counts = summary.items.filter(({ count }) => count > 0).map(({ value, count }) => [value, count]);
    expect({ ...summary, counts }).toMatchObject(describeFrequencies(texts, 10));
  }
  if (summary.kind === "numbers") {
    const groups = summary.bins.map(({ from, before }) =>
      numbers.filter((value) => value >= from && value < before),
    );
    expect(summary).toMatchObject({
      ...describeNumbers(numbers),
      bins: groups.map(({ length }) => ({ count: length })),
    });
    expect(groups.flat()).toHaveLength(numbers.length);
  }
  if (summary.kind === "periods") {
    const dates = texts.flat().toSorted();
    const groups = summary.bins.map(({ first, last }) =>
      dates.filter((date) => date >= first && date <= last),
    );
    expect(summary).toMatchObject({
      earliest: dates[0],
      latest: dates.at(-1),
      bins: groups.map(({ length }) => ({ count: length })),
    });
    expect(groups.flat()).toEqual(dates);
  }
}

test("each question's summary equals one computed in JavaScript", async ({ admin, database }) => {
  const surveyId = await createPublishedSurvey(admin, { definition: DEFINITION });

  const property = fc.asyncProperty(samplesArbitrary, async (samples) => {
    const roots = (await storeSamples(database, surveyId, samples)).map(({ answers }) => answers);
    const stems = roots.flatMap((root) => root.stems ?? []).map(({ answers }) => answers);
    const cuts = stems.flatMap((stem) => stem.cuts ?? []).map(({ answers }) => answers);
    const answersByName = {
      species: roots.map((root) => root.species),
      "cuts.depth": cuts.map((cut) => cut.depth),
      remarks: roots.map((root) => root.remarks),
      height: roots.map((root) => root.height),
      planted_on: roots.map((root) => root.planted_on),
      "stems.neighbours": stems.map((stem) => stem.neighbours),
    };

    const summaries = await listSummaries(admin, surveyId, Object.keys(answersByName), { filter: FILTER });

    for (const [index, answers] of Object.values(answersByName).entries())
      expectSummaryOf(summaries[index], answers);
  });

  await fc.assert(property, PARAMETERS);
});

test("the totals equal those computed in JavaScript", async ({ admin, database }) => {
  const surveyId = await createPublishedSurvey(admin, { definition: DEFINITION });
  const timeZoneArbitrary = fc.constantFrom("UTC", "Asia/Kathmandu", "America/Vancouver", "Pacific/Auckland");

  const property = fc.asyncProperty(samplesArbitrary, timeZoneArbitrary, async (samples, timeZone) => {
    const matches = await storeSamples(database, surveyId, samples);
    const dateFormat = new Intl.DateTimeFormat("sv", { timeZone });
    const countsByDate = countValues(matches.map((sample) => dateFormat.format(getReceivedAt(sample))));
    const accuracies = matches.flatMap(({ accuracyM }) => accuracyM ?? []);

    const reply = await admin.post(`/surveys/${surveyId}/response-totals`).send({ filter: FILTER, timeZone });

    const totals: ResponseTotals = reply.body;
    const activeDays = totals.days.filter(({ count }) => count > 0);
    expect(new Map(activeDays.map(({ date, count }) => [date, count]))).toEqual(countsByDate);
    expect(totals).toMatchObject({
      matchingCount: matches.length,
      totalCount: samples.length,
      todayCount: countsByDate.get(dateFormat.format(new Date(START_TIME))) ?? 0,
      medianAccuracyM: accuracies.length === 0 ? null : getMedian(accuracies),
      implausibleDateCount: 0,
    });
  });

  await fc.assert(property, PARAMETERS);
});
